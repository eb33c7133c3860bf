import {
  clampDate,
  getPeriodDateRange,
  isInDateRange,
  listDates,
} from '../dateRanges';

const TODAY = '2027-01-10';

test.each([
  ['days30', '2026-12-12'],
  ['days90', '2026-10-13'],
  ['months6', '2026-07-11'],
  ['year1', '2026-01-11'],
  ['all', '2019-05-04'],
])('the period %s runs from %s to today', (period, startDate) => {
  expect(getPeriodDateRange(period, TODAY, '2019-05-04')).toEqual({
    startDate,
    endDate: TODAY,
  });
});

test.each([
  ['no record', undefined],
  ['only a future record', '2027-01-15'],
])('with %s, the period all starts today', (name, earliestDate) => {
  expect(getPeriodDateRange('all', TODAY, earliestDate).startDate).toBe(TODAY);
});

test.each([
  ['2026-12-31', false],
  ['2027-01-01', true],
  ['2027-01-10', true],
  ['2027-01-11', false],
])('%s is in 1 to 10 January: %s', (date, expected) => {
  const dateRange = { startDate: '2027-01-01', endDate: '2027-01-10' };

  expect(isInDateRange(date, dateRange)).toBe(expected);
});

test('listDates includes both ends and a leap day', () => {
  const dateRange = { startDate: '2028-02-28', endDate: '2028-03-01' };

  expect(listDates(dateRange)).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});

test.each([
  ['2026-12-01', '2027-01-31', '2027-01-01'],
  ['2027-01-15', '2027-01-31', '2027-01-15'],
  ['2027-06-01', '2027-01-31', '2027-01-31'],
  ['2027-06-01', undefined, '2027-06-01'],
])('%s clamped from 1 January to %s is %s', (date, maxDate, expected) => {
  expect(clampDate(date, '2027-01-01', maxDate)).toBe(expected);
});
