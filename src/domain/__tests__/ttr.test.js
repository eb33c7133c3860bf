import { buildRangePeriod, buildResult } from '../../../test/builders';
import ttrCases from '../../../test/fixtures/ttrCases.json';
import { calculateTtr, getRangeShares } from '../ttr';

function calculateForDates(inrByDate, startDate, endDate) {
  const results = Object.entries(inrByDate).map(([date, inr]) =>
    buildResult({ measuredAt: `${date}T09:00`, inr }),
  );
  const rangePeriods = [buildRangePeriod({ low: 2, high: 3 })];
  return calculateTtr({ results, rangePeriods, startDate, endDate });
}

describe('calculateTtr', () => {
  test.each(ttrCases)('gives the exact figures: $name', ttrCase => {
    const { input, expected } = ttrCase;

    expect(calculateTtr(input)).toEqual({
      ttrPercent: expected.ttrPercent,
      daysBelowRange: expect.closeTo(expected.daysBelowRange, 5),
      daysInRange: expect.closeTo(expected.daysInRange, 5),
      daysAboveRange: expect.closeTo(expected.daysAboveRange, 5),
      daysExcluded: expect.closeTo(expected.daysExcluded, 5),
    });
  });

  test('a period between two results counts all of its days', () => {
    const inrByDate = { '2026-03-01': 2.2, '2026-03-31': 2.8 };

    const ttr = calculateForDates(inrByDate, '2026-03-10', '2026-03-12');

    expect(ttr).toMatchObject({ ttrPercent: 100, daysInRange: 3 });
  });

  test('two results in one minute count no time', () => {
    const ttr = calculateTtr({
      results: [buildResult({ inr: 2 }), buildResult({ inr: 4 })],
      rangePeriods: [buildRangePeriod()],
      startDate: '2027-01-01',
      endDate: '2027-01-31',
    });

    expect(ttr.ttrPercent).toBeNull();
  });
});

describe('the worked example of docs/ttr.md', () => {
  const ttr = calculateForDates(
    {
      '2026-01-05': 2.4,
      '2026-01-19': 2.8,
      '2026-01-29': 3.3,
      '2026-02-13': 1.8,
      '2026-02-23': 2.3,
      '2026-04-27': 2.6,
    },
    '2026-01-01',
    '2026-04-30',
  );

  test('has 34 of 49 days in range, and 63 days excluded', () => {
    expect(ttr).toEqual({
      ttrPercent: 69,
      daysBelowRange: expect.closeTo(6, 9),
      daysInRange: expect.closeTo(34, 9),
      daysAboveRange: expect.closeTo(9, 9),
      daysExcluded: 63,
    });
  });

  test('has shares of 12, 69 and 19 percent', () => {
    expect(getRangeShares(ttr)).toEqual({ low: 12, inRange: 69, high: 19 });
  });
});

describe('getRangeShares', () => {
  test('three equal parts sum to 100', () => {
    const ttr = { ttrPercent: 33, daysBelowRange: 4, daysAboveRange: 4 };

    expect(getRangeShares(ttr)).toEqual({ low: 34, inRange: 33, high: 33 });
  });

  test('with no time out of range, the other shares are 0', () => {
    const ttr = { ttrPercent: 100, daysBelowRange: 0, daysAboveRange: 0 };

    expect(getRangeShares(ttr)).toEqual({ low: 0, inRange: 100, high: 0 });
  });

  test('without a TTR there are no shares', () => {
    const ttr = { ttrPercent: null, daysBelowRange: 0, daysAboveRange: 0 };

    expect(getRangeShares(ttr)).toBeNull();
  });
});
