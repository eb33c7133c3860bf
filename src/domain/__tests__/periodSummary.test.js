import {
  buildDoseEntry,
  buildRangePeriod,
  buildResult,
} from '../../../test/builders';
import { summarizePeriod } from '../periodSummary';

const MARCH = { startDate: '2026-03-01', endDate: '2026-03-31' };

function summarizeMarch(inrByDateTime, overrides) {
  return summarizePeriod({
    results: Object.entries(inrByDateTime).map(([measuredAt, inr]) =>
      buildResult({ measuredAt, inr }),
    ),
    doseEntries: [],
    rangePeriods: [buildRangePeriod()],
    dateRange: MARCH,
    ...overrides,
  });
}

test('the tests of the period include its first and last minute only', () => {
  const { tests } = summarizeMarch({
    '2026-02-28T23:59': 1.1,
    '2026-03-01T00:00': 1.9,
    '2026-03-10T09:00': 2.5,
    '2026-03-31T23:59': 3,
    '2026-04-01T00:00': 4.9,
  });

  expect(tests).toMatchObject({
    count: 3,
    inRangeCount: 2,
    inRangePercent: 67,
    lowest: { inr: 1.9 },
    highest: { inr: 3 },
  });
});

test('a period without tests has no percentage of tests in range', () => {
  expect(summarizeMarch({}).tests.inRangePercent).toBeNull();
});

test('one result inside the period and one before it give a TTR', () => {
  const summary = summarizeMarch({
    '2026-02-20T00:00': 2.2,
    '2026-03-11T00:00': 2.8,
  });

  expect(summary).toMatchObject({ ttr: { ttrPercent: 100 }, daysCounted: 10 });
});

test('results outside the period that bound a counted pair are named', () => {
  const { boundaryResults } = summarizeMarch({
    '2026-02-20T09:00': 2.2,
    '2026-03-11T09:00': 2.5,
    '2026-04-05T09:00': 2.8,
  });

  expect(boundaryResults.map(({ inr }) => inr)).toEqual([2.2, 2.8]);
});

test('a result before the period that bounds an excluded pair is not named', () => {
  const { boundaryResults } = summarizeMarch({
    '2025-12-01T09:00': 2.2,
    '2026-03-11T09:00': 2.5,
    '2026-03-21T09:00': 2.8,
  });

  expect(boundaryResults).toEqual([]);
});

test('an excluded gap has the dates of both of its results', () => {
  const { excludedGaps } = summarizeMarch({
    '2025-12-01T09:00': 2.2,
    '2026-03-11T09:00': 2.5,
  });

  expect(excludedGaps).toEqual([
    { startDate: '2025-12-01', endDate: '2026-03-11' },
  ]);
});

test('doses are counted by status, with 0 for an absent status', () => {
  const doseEntries = ['taken', 'missed', 'taken'].map(status =>
    buildDoseEntry({ status }),
  );

  const { doseCounts } = summarizeMarch({}, { doseEntries });

  expect(doseCounts).toEqual({ taken: 2, missed: 1, skipped: 0 });
});
