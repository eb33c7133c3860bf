import createFormatters, {
  capitalizeText,
  joinDetails,
  joinSpoken,
} from '../createFormatters';

function buildFormatters(overrides) {
  return createFormatters({
    language: 'en',
    countryCode: 'GB',
    uses24HourClock: true,
    ...overrides,
  });
}

describe('numbers', () => {
  test.each([
    [2, '2.0'],
    [2.5, '2.5'],
    [2.55, '2.55'],
    [10, '10.0'],
  ])('INR %d is "%s"', (inr, expected) => {
    expect(buildFormatters().formatInr(inr)).toBe(expected);
  });

  test.each([
    [0.5, '0.5'],
    [5, '5'],
    [7.25, '7.25'],
    [10, '10'],
  ])('dose %d is "%s"', (doseMg, expected) => {
    expect(buildFormatters().formatNumber(doseMg)).toBe(expected);
  });

  test.each(['es', 'de', 'fr', 'it', 'nl', 'pl', 'pt'])(
    '%s has a decimal comma, even in the US',
    language => {
      const { formatInr, formatNumber } = buildFormatters({
        language,
        countryCode: 'US',
      });

      expect([formatInr(2.5), formatNumber(0.25)]).toEqual(['2,5', '0,25']);
    },
  );

  test('English has a decimal point, even in Germany', () => {
    expect(buildFormatters({ countryCode: 'DE' }).formatInr(2.5)).toBe('2.5');
  });

  test('a number has no group separator', () => {
    expect(buildFormatters({ language: 'de' }).formatNumber(1250)).toBe('1250');
  });

  test.each([
    ['en', '75%'],
    ['de', '75\u00A0%'],
  ])('a percentage in %s is "%s"', (language, expected) => {
    expect(buildFormatters({ language }).formatPercent(75)).toBe(expected);
  });

  test('a target shows both bounds as INR values', () => {
    expect(buildFormatters().formatTarget({ low: 2, high: 3.5 })).toBe(
      '2.0–3.5',
    );
  });

  test.each([
    [0.25, '¼'],
    [0.5, '½'],
    [1, '1'],
    [1.5, '1½'],
    [2.75, '2¾'],
  ])('%d in quarters is "%s"', (count, expected) => {
    expect(buildFormatters().formatQuarters(count)).toBe(expected);
  });
});

describe('dates', () => {
  test.each([
    ['en', 'GB', '8 Jan 2027'],
    ['es', 'ES', '8 ene 2027'],
    ['de', 'DE', '8. Jan. 2027'],
    ['fr', 'FR', '8 janv. 2027'],
    ['it', 'IT', '8 gen 2027'],
    ['nl', 'NL', '8 jan 2027'],
    ['pl', 'PL', '8 sty 2027'],
    ['pt', 'BR', '8 de jan. de 2027'],
    ['pt', 'PT', '8 de jan. de 2027'],
  ])('%s-%s shows the month as a word', (language, countryCode, expected) => {
    const { formatDate } = buildFormatters({ language, countryCode });

    expect(formatDate('2027-01-08')).toBe(expected);
  });

  test.each([
    ['US', 'Jan 8, 2027'],
    ['CA', 'Jan 8, 2027'],
    ['AU', '8 Jan 2027'],
    ['DE', '8 Jan 2027'],
  ])('English in %s has the order "%s"', (countryCode, expected) => {
    const { formatDate } = buildFormatters({ countryCode });

    expect(formatDate('2027-01-08')).toBe(expected);
  });

  test('a short date 180 days from today has no year', () => {
    expect(buildFormatters().formatShortDate('2026-07-12', '2027-01-08')).toBe(
      '12 Jul',
    );
  });

  test.each([
    ['before', '2026-07-11', '11 Jul 2026'],
    ['after', '2027-07-08', '8 Jul 2027'],
  ])('a short date 181 days %s today has its year', (_, date, expected) => {
    expect(buildFormatters().formatShortDate(date, '2027-01-08')).toBe(
      expected,
    );
  });

  test('a day near today has its weekday', () => {
    const { formatDay } = buildFormatters({ countryCode: 'US' });

    expect(formatDay('2027-01-04', '2027-01-08')).toBe('Mon, Jan 4');
  });

  test('a date range shows both dates in full', () => {
    const range = { startDate: '2026-12-01', endDate: '2027-01-08' };

    expect(buildFormatters().formatDateRange(range)).toBe(
      '1 Dec 2026 – 8 Jan 2027',
    );
  });

  test('weekday 1 is Monday and 7 is Sunday, even in the US', () => {
    const { formatWeekday } = buildFormatters({ countryCode: 'US' });

    expect([formatWeekday(1), formatWeekday(7)]).toEqual(['Mon', 'Sun']);
  });

  test('a weekday name starts with a capital letter', () => {
    const { formatWeekdayName } = buildFormatters({ language: 'pl' });

    expect(formatWeekdayName(3)).toBe('Środa');
  });
});

describe('times', () => {
  test('a 24-hour clock shows the time as it is stored', () => {
    expect(buildFormatters().formatTime('19:05')).toBe('19:05');
  });

  test.each([
    ['US', '19:05', /^7:05\sPM$/],
    ['US', '00:20', /^12:20\sAM$/],
    ['US', '12:00', /^12:00\sPM$/],
    ['GB', '19:05', /^7:05\spm$/],
    ['GB', '00:20', /^12:20\sam$/],
    ['GB', '12:00', /^12:00\spm$/],
  ])('a 12-hour clock in %s shows %s as %s', (countryCode, time, expected) => {
    const { formatTime } = buildFormatters({
      countryCode,
      uses24HourClock: false,
    });

    expect(formatTime(time)).toMatch(expected);
  });

  test.each(['es', 'de', 'fr', 'it', 'nl', 'pl', 'pt'])(
    'a 12-hour clock in %s shows noon as hour 12',
    language => {
      const { formatTime } = buildFormatters({
        language,
        uses24HourClock: false,
      });

      expect(formatTime('12:30')).toMatch(/^12:30\s/);
    },
  );
});

describe.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kathmandu'])(
  'in the time zone %s',
  timeZone => {
    beforeEach(() => setTimeZone(timeZone));

    test.each(['2027-01-01', '2027-01-01T00:00', '2027-01-01T23:59'])(
      '%s keeps its date',
      date => {
        expect(buildFormatters().formatDate(date)).toBe('1 Jan 2027');
      },
    );

    test('a time keeps its hour and minute', () => {
      const { formatTime } = buildFormatters({
        countryCode: 'US',
        uses24HourClock: false,
      });

      expect(formatTime('19:05')).toMatch(/^7:05\sPM$/);
    });
  },
);

describe('text', () => {
  test('joinDetails leaves out empty details', () => {
    expect(joinDetails('Lab', null, '', false, 'PT')).toBe('Lab · PT');
  });

  test('joinSpoken leaves out empty parts', () => {
    expect(joinSpoken('Lab', null, '', false, 'PT')).toBe('Lab, PT');
  });

  test('capitalizeText changes only the first letter', () => {
    expect(capitalizeText('último INR')).toBe('Último INR');
  });
});
