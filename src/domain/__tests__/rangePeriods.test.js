import { buildRangePeriod } from '../../../test/builders';
import {
  changeTargetRange,
  getRangePeriod,
  getRangeStatus,
  listTargetSegments,
} from '../rangePeriods';

const TODAY = '2027-01-01';
const original = buildRangePeriod({ startDate: '2026-03-01' });
const closedOriginal = { ...original, endDate: '2026-12-31' };
const changed = buildRangePeriod({ low: 2.5, high: 3.5, startDate: TODAY });
const rangePeriods = [closedOriginal, changed];

test.each([
  [1.99, 'low'],
  [2, 'inRange'],
  [3, 'inRange'],
  [3.01, 'high'],
])('against 2.0 to 3.0, %d is %s', (inr, expected) => {
  expect(getRangeStatus(inr, { low: 2, high: 3 })).toBe(expected);
});

describe('getRangePeriod', () => {
  test('a period applies until the next one starts', () => {
    expect(getRangePeriod(rangePeriods, '2026-12-31')).toBe(closedOriginal);
  });

  test('a period applies on its start date', () => {
    expect(getRangePeriod(rangePeriods, TODAY)).toBe(changed);
  });

  test('the earliest period applies to all earlier dates', () => {
    expect(getRangePeriod(rangePeriods, '2010-01-01')).toBe(closedOriginal);
  });
});

describe('listTargetSegments', () => {
  test('a change on the last day splits the date range there', () => {
    const dateRange = { startDate: '2020-01-01', endDate: TODAY };

    expect(listTargetSegments(rangePeriods, dateRange)).toEqual([
      { low: 2, high: 3, startDate: '2020-01-01', endDate: '2026-12-31' },
      { low: 2.5, high: 3.5, startDate: TODAY, endDate: TODAY },
    ]);
  });

  test('a date range before every period has the earliest target', () => {
    const dateRange = { startDate: '2020-01-01', endDate: '2020-02-01' };

    expect(listTargetSegments(rangePeriods, dateRange)).toEqual([
      { low: 2, high: 3, ...dateRange },
    ]);
  });
});

describe('changeTargetRange', () => {
  const newBounds = { id: 'new', low: 3, high: 4 };
  const newPeriod = { ...newBounds, startDate: TODAY, endDate: null };

  test('a change closes the current period yesterday and opens one today', () => {
    expect(changeTargetRange([original], newBounds, TODAY)).toEqual([
      closedOriginal,
      newPeriod,
    ]);
  });

  test('unchanged bounds create no period', () => {
    const bounds = { id: 'new', low: 2, high: 3 };

    expect(changeTargetRange([original], bounds, TODAY)).toEqual([original]);
  });

  test("a second change on one day replaces that day's period", () => {
    expect(changeTargetRange(rangePeriods, newBounds, TODAY)).toEqual([
      closedOriginal,
      newPeriod,
    ]);
  });

  test('changing back on the same day reopens the previous period', () => {
    const bounds = { id: 'new', low: 2, high: 3 };

    expect(changeTargetRange(rangePeriods, bounds, TODAY)).toEqual([original]);
  });

  test('a change on the day of onboarding keeps the first target for earlier dates', () => {
    const { endDate: yesterday } = closedOriginal;

    expect(changeTargetRange([changed], newBounds, TODAY)).toEqual([
      { ...changed, startDate: yesterday, endDate: yesterday },
      newPeriod,
    ]);
  });

  test('a change after travel back to yesterday leaves the periods in order', () => {
    expect(changeTargetRange(rangePeriods, newBounds, '2026-12-31')).toEqual([
      { ...original, endDate: '2026-12-30' },
      { ...newPeriod, startDate: '2026-12-31' },
    ]);
  });
});
