import { range } from 'd3-array';
import { getPeriodDateRange, listDates } from '../../src/domain/dateRanges';
import { addDays } from '../../src/domain/dates';
import { MAX_NOTE_LENGTH } from '../../src/domain/limits';
import {
  buildDoseEntry,
  buildDosePlan,
  buildProfile,
  buildRangePeriod,
  buildResult,
} from '../builders';

export const TODAY = '2027-01-10';
export const YEAR = getPeriodDateRange('year1', TODAY);

/** Prose, then the kinds of text whose height is hardest to estimate. */
const NOTE_PATTERNS = [
  'Started a course of antibiotics and ate more greens than usual. ',
  'unbroken',
  'Line\n',
  'W',
  'WWWW MMMM @@@@ ',
  'Щ',
  `${'W'.repeat(30)}-`,
];

/** A note of `length` characters that starts with the unique `label`. */
function createNote(label, index, length = MAX_NOTE_LENGTH) {
  const pattern = NOTE_PATTERNS[index % NOTE_PATTERNS.length];
  return `${label} `.padEnd(length - 1, pattern).concat('.');
}

/** A year of daily 5 mg doses and weekly results, newest first, each with the longest note. */
export function createYearRecords() {
  const dates = listDates(YEAR).reverse();
  return {
    results: dates
      .filter((date, index) => index % 7 === 0)
      .map((date, index) =>
        buildResult({
          measuredAt: `${date}T09:00`,
          note: createNote(`Result${date}`, index),
        }),
      ),
    doseEntries: dates.map((date, index) =>
      buildDoseEntry({ date, note: createNote(`Dose${date}`, index) }),
    ),
  };
}

/** A year with the widest value of every field, and notes of many lengths. */
export function createWidestRecords({ planCount }) {
  const name = 'W'.repeat(60);
  const getDate = daysAgo => addDays(TODAY, -daysAgo);
  const getNote = index =>
    index % 3 === 0
      ? null
      : createNote('W', index, 3 + ((index * index) % 498));

  return {
    profile: buildProfile({
      displayName: name,
      medicationName: name,
      tabletMg: 12.25,
    }),
    rangePeriods: [
      buildRangePeriod({ endDate: getDate(101) }),
      buildRangePeriod({ low: 2.25, high: 3.25, startDate: getDate(100) }),
    ],
    dosePlans: range(planCount, 0, -1).map(index =>
      buildDosePlan({
        startDate: getDate(index * 20 - 25),
        pattern: 'weekly',
        dosesMg: [10.25, 11.25, 12.25, 13.25, 14.25, 15.25, 0],
        medicationName: name,
      }),
    ),
    // The result before the year is named, and the pair across days 99 to 300 is excluded.
    results: [...range(0, 100, 3), 300, 340, 370].map((daysAgo, index) =>
      buildResult({
        measuredAt: `${getDate(daysAgo)}T22:58`,
        inr: [14.25, 0.55, 2.55][index % 3],
        ptSeconds: 188.8,
        source: ['lab', 'clinic', 'home'][index % 3],
        note: getNote(index),
      }),
    ),
    doseEntries: range(365)
      .filter(daysAgo => daysAgo % 4 > 0)
      .map(daysAgo => {
        const status = ['taken', 'missed', 'skipped'][daysAgo % 3];
        return buildDoseEntry({
          date: getDate(daysAgo),
          status,
          takenMg: status === 'taken' ? 49.75 : null,
          plannedMg: 48.75,
          note: daysAgo < 60 ? getNote(daysAgo) : null,
        });
      }),
  };
}
