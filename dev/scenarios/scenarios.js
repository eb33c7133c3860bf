import { range } from 'd3-array';
import { addDays, getWeekday, WEEKDAYS } from '../../src/domain/dates';
import { MAX_NOTE_LENGTH, MAX_REMINDER_COUNT } from '../../src/domain/limits';
import {
  buildDosePlan,
  buildRangePeriod,
  buildReminder,
  buildState,
} from '../../test/builders';
import createLongRecords from './createLongRecords';
import createTypicalRecords, {
  createPastResult,
  createPlannedEntry,
} from './createTypicalRecords';

const LONG_NOTE =
  'Started a course of antibiotics and ate more greens than usual. '
    .repeat(8)
    .slice(0, MAX_NOTE_LENGTH)
    .trim();

/** A scenario made of the typical records and the overrides of `getChanges(records, today)`. */
const modifyTypical = getChanges => today => {
  const records = createTypicalRecords(today);
  return buildState({ ...records, ...getChanges(records, today) });
};

/** `inrByDaysAgo` maps a number of days before today to an INR. */
const listResults = (today, inrByDaysAgo) =>
  Object.entries(inrByDaysAgo).map(([daysAgo, inr]) =>
    createPastResult(today, { daysAgo, inr }),
  );

const addLatestResult = inr =>
  modifyTypical(({ results }, today) => ({
    results: [...results, ...listResults(today, { 1: inr })],
  }));

const logTodayAs = status =>
  modifyTypical(({ doseEntries, dosePlans }, today) => ({
    doseEntries: [
      ...doseEntries,
      createPlannedEntry(dosePlans[0], today, status),
    ],
  }));

/** Each scenario maps today's date to the state that is stored. */
export const SCENARIOS = {
  empty: today =>
    buildState({ rangePeriods: [buildRangePeriod({ startDate: today })] }),
  typical: modifyTypical(() => ({})),
  longHistory: today => buildState(createLongRecords(today, { yearCount: 30 })),

  oneResult: today => buildState({ results: listResults(today, { 1: 2.4 }) }),
  lowResult: addLatestResult(1.6),
  highResult: addLatestResult(3.8),
  highestResult: addLatestResult(15),
  onlyGap: today =>
    buildState({ results: listResults(today, { 75: 2.2, 5: 2.8 }) }),
  partlyExcluded: modifyTypical((records, today) => ({
    results: listResults(today, { 88: 2.2, 80: 2.6, 16: 3.4, 9: 2.8, 2: 2.4 }),
  })),
  targetChange: modifyTypical(({ rangePeriods }, today) => ({
    rangePeriods: [
      { ...rangePeriods[0], endDate: addDays(today, -41) },
      buildRangePeriod({ low: 2.5, high: 3.5, startDate: addDays(today, -40) }),
    ],
  })),
  longNotes: modifyTypical(({ results, doseEntries }) => ({
    results: results.map(result => ({ ...result, note: LONG_NOTE })),
    doseEntries: doseEntries.map(entry => ({ ...entry, note: LONG_NOTE })),
  })),

  dosesOnly: modifyTypical(() => ({ results: [], reminders: [] })),
  doseTaken: logTodayAs('taken'),
  doseMissed: logTodayAs('missed'),
  doseSkipped: logTodayAs('skipped'),
  yesterdayNotLogged: modifyTypical(({ doseEntries }) => ({
    doseEntries: doseEntries.slice(1),
  })),
  noPlan: modifyTypical(() => ({ dosePlans: [] })),
  noDoseToday: modifyTypical(({ dosePlans: [plan] }, today) => ({
    dosePlans: [
      {
        ...plan,
        dosesMg: WEEKDAYS.map(day => (day === getWeekday(today) ? 0 : 5)),
      },
    ],
  })),
  upcomingPlan: modifyTypical(({ dosePlans }, today) => ({
    dosePlans: [
      ...dosePlans,
      buildDosePlan({
        startDate: addDays(today, 2),
        pattern: 'alternating',
        dosesMg: [5, 2.5],
      }),
    ],
  })),
  otherMedication: modifyTypical(({ profile }) => ({
    profile: { ...profile, medicationName: 'Acenocoumarol', tabletMg: 4 },
  })),

  testOverdue: modifyTypical(({ results, reminders }, today) => ({
    results: results.slice(0, -2),
    reminders: [
      ...reminders,
      buildReminder({ time: '08:00', weekdays: [1, 3, 5] }),
      buildReminder({
        type: 'test',
        time: '11:00',
        nextDate: addDays(today, -9),
      }),
    ],
  })),
  reminderLimit: modifyTypical(() => ({
    reminders: range(MAX_REMINDER_COUNT).map(index =>
      buildReminder({ time: `${10 + index}:00` }),
    ),
  })),
};
