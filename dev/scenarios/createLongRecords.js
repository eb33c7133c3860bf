import { range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';
import { addDays } from '../../src/domain/dates';
import { findPlan } from '../../src/domain/dosePlans';
import { buildDosePlan, buildRangePeriod } from '../../test/builders';
import createTypicalRecords, {
  createPastResult,
  createPlannedEntry,
} from './createTypicalRecords';

const DAYS_PER_YEAR = 365;
const PLAN_DURATION_DAYS = 200;
const TARGET_DURATION_DAYS = 8 * DAYS_PER_YEAR;
const GAP_INTERVAL_DAYS = 1300;
const GAP_OFFSET_DAYS = 230;
const GAP_DURATION_DAYS = 75;

const TARGETS = [
  { low: 2, high: 3 },
  { low: 2.5, high: 3.5 },
];
const WEEKLY_DOSES_MG = [
  [7.5, 5, 7.5, 5, 7.5, 5, 5],
  [5, 5, 7.5, 5, 5, 5, 5],
  [5, 2.5, 5, 5, 5, 2.5, 5],
];

const getTarget = daysAgo =>
  TARGETS[Math.floor(daysAgo / TARGET_DURATION_DAYS) % TARGETS.length];

function isInGap(daysAgo) {
  const offset = (daysAgo % GAP_INTERVAL_DAYS) - GAP_OFFSET_DAYS;
  return offset >= 0 && offset < GAP_DURATION_DAYS;
}

/** `{index, startDate, endDate}` of consecutive spans of `durationDays`; index 0 ends today. */
function listSpans(today, dayCount, durationDays) {
  return range(Math.ceil((dayCount + 1) / durationDays))
    .map(index => ({
      index,
      startDate: addDays(today, 1 - (index + 1) * durationDays),
      endDate: index === 0 ? null : addDays(today, -index * durationDays),
    }))
    .reverse();
}

function pickStatus(random) {
  const value = random();
  if (value < 0.015) {
    return 'missed';
  }
  return value < 0.02 ? 'skipped' : 'taken';
}

/**
 * Daily doses and weekly results with gaps, plan changes and target changes. The same `seed`
 * gives the same values.
 *
 * @param {string} today
 * @param {{yearCount: number, seed: number}} options
 */
export default function createLongRecords(today, { yearCount, seed = 1 }) {
  const dayCount = yearCount * DAYS_PER_YEAR;
  const random = randomLcg(seed);
  const getDeviation = randomNormal.source(random)(0, 0.45);
  const typicalRecords = createTypicalRecords(today);

  const dosePlans = listSpans(today, dayCount, PLAN_DURATION_DAYS).map(
    ({ index, startDate }) =>
      buildDosePlan({
        startDate,
        pattern: 'weekly',
        dosesMg: WEEKLY_DOSES_MG[index % WEEKLY_DOSES_MG.length],
        updatedAt: typicalRecords.dosePlans[0].updatedAt,
      }),
  );

  function createResult(daysAgo) {
    const { low, high } = getTarget(daysAgo);
    const spike = random() < 0.01 ? 3 * random() : 0;
    const inr = Math.max(0.9, (low + high) / 2 + getDeviation() + spike);
    return createPastResult(today, { daysAgo, inr: Math.round(inr * 10) / 10 });
  }

  function createEntry(daysAgo) {
    const date = addDays(today, -daysAgo);
    return createPlannedEntry(
      findPlan(dosePlans, date),
      date,
      pickStatus(random),
    );
  }

  const isLogged = daysAgo => !isInGap(daysAgo);
  return {
    ...typicalRecords,
    dosePlans,
    rangePeriods: listSpans(today, dayCount, TARGET_DURATION_DAYS).map(
      ({ index, ...dates }) =>
        buildRangePeriod({ ...dates, ...TARGETS[index % TARGETS.length] }),
    ),
    results: range(2, dayCount, 7).filter(isLogged).map(createResult),
    doseEntries: range(1, dayCount).filter(isLogged).map(createEntry),
  };
}
