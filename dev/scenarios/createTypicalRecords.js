import { range } from 'd3-array';
import { addDays, joinDateTime, toLocalInstant } from '../../src/domain/dates';
import { getPlannedMg } from '../../src/domain/dosePlans';
import {
  buildDoseEntry,
  buildDosePlan,
  buildProfile,
  buildRangePeriod,
  buildReminder,
  buildResult,
} from '../../test/builders';

const HISTORY_DAYS = 104;

const RESULTS = [
  { daysAgo: 98, inr: 2.3 },
  { daysAgo: 84, inr: 2.6 },
  {
    daysAgo: 70,
    inr: 3.4,
    source: 'lab',
    ptSeconds: 38.2,
    note: 'On antibiotics',
  },
  { daysAgo: 63, inr: 2.9 },
  { daysAgo: 49, inr: 2.5 },
  { daysAgo: 35, inr: 1.7, source: 'clinic', note: 'Away, missed two doses' },
  { daysAgo: 28, inr: 2.1 },
  { daysAgo: 14, inr: 2.7 },
  { daysAgo: 2, inr: 2.4 },
];

const STATUS_BY_DAYS_AGO = {
  4: 'missed',
  37: 'missed',
  38: 'missed',
  70: 'skipped',
};

/** A result at 09:00, `daysAgo` days before `today`, that was entered straight away. */
export function createPastResult(today, { daysAgo, ...fields }) {
  const measuredAt = joinDateTime(addDays(today, -daysAgo), '09:00');
  const instant = toLocalInstant(measuredAt).toISOString();
  return buildResult({
    measuredAt,
    source: 'home',
    createdAt: instant,
    updatedAt: instant,
    ...fields,
  });
}

/** An entry with the amount that `plan` gives for `date`. */
export function createPlannedEntry(plan, date, status = 'taken') {
  const plannedMg = getPlannedMg(plan, date);
  const takenMg = status === 'taken' ? plannedMg : null;
  return buildDoseEntry({ date, status, plannedMg, takenMg });
}

/** Fifteen weeks of a diary with a weekday plan. Today's dose is not logged. */
export default function createTypicalRecords(today) {
  const startDate = addDays(today, -HISTORY_DAYS);
  const plan = buildDosePlan({
    startDate,
    pattern: 'weekly',
    dosesMg: [7.5, 5, 7.5, 5, 7.5, 5, 5],
    updatedAt: toLocalInstant(addDays(today, -1)).toISOString(),
  });

  return {
    profile: buildProfile({ hasSingleTabletStrength: true }),
    rangePeriods: [buildRangePeriod({ startDate })],
    dosePlans: [plan],
    results: RESULTS.map(result => createPastResult(today, result)),
    doseEntries: range(1, HISTORY_DAYS + 1).map(daysAgo =>
      createPlannedEntry(
        plan,
        addDays(today, -daysAgo),
        STATUS_BY_DAYS_AGO[daysAgo],
      ),
    ),
    reminders: [
      buildReminder({ title: 'Evening dose' }),
      buildReminder({
        type: 'test',
        title: 'Home test',
        time: '09:00',
        intervalDays: 14,
        nextDate: addDays(today, 14),
      }),
      buildReminder({
        type: 'test',
        title: 'Clinic check-up',
        time: '10:30',
        nextDate: addDays(today, 51),
        enabled: false,
      }),
    ],
  };
}
