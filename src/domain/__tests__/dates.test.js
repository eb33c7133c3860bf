import {
  addDays,
  addMonths,
  countDaysBetween,
  getWeekday,
  getWeekStart,
  splitDateTime,
  toLocalDateTime,
  toLocalInstant,
} from '../dates';

describe.each(['Europe/Berlin', 'America/Santiago', 'Pacific/Kiritimati'])(
  'in %s',
  timeZone => {
    beforeEach(() => setTimeZone(timeZone));

    test.each([
      ['2027-03-27', 2, '2027-03-29'],
      ['2027-10-30', 2, '2027-11-01'],
      ['2028-02-28', 1, '2028-02-29'],
      ['2027-01-01', -1, '2026-12-31'],
    ])('%s plus %i days is %s', (date, dayCount, expected) => {
      expect(addDays(date, dayCount)).toBe(expected);
    });

    test('a span across a daylight-saving change has whole days', () => {
      expect(countDaysBetween('2027-03-01', '2027-05-01')).toBe(61);
    });
  },
);

test('adding months to a 31st stops at the end of a shorter month', () => {
  expect(addMonths('2027-08-31', -6)).toBe('2027-02-28');
});

test.each([
  ['2027-01-04', 1],
  ['2027-01-10', 7],
  ['1950-01-02', 1],
])('the weekday of %s is %i', (date, expected) => {
  expect(getWeekday(date)).toBe(expected);
});

test('the week of a Sunday starts on the Monday before it', () => {
  expect(getWeekStart('2027-01-03')).toBe('2026-12-28');
});

test('a date-time with an empty date splits into an empty date and its time', () => {
  expect(splitDateTime('T09:30')).toEqual({ date: '', time: '09:30' });
});

test.each([
  ['Europe/Berlin', '2027-01-10T00:30'],
  ['America/New_York', '2027-01-09T18:30'],
])('23:30 UTC in %s is %s', (timeZone, expected) => {
  setTimeZone(timeZone);

  expect(toLocalDateTime('2027-01-09T23:30:59.000Z')).toBe(expected);
});

test.each([
  ['a skipped time moves forward', '2027-03-28T02:30', '2027-03-28T01:30Z'],
  ['a repeated time is the first', '2027-10-31T02:30', '2027-10-31T00:30Z'],
])('toLocalInstant: %s', (name, dateTime, expected) => {
  expect(toLocalInstant(dateTime)).toEqual(new Date(expected));
});
