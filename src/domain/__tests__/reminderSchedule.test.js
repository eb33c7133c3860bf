import fc from 'fast-check';
import { buildReminder } from '../../../test/builders';
import assertProperty from '../../../test/fixtures/assertProperty';
import { toLocalDateTime, toLocalInstant, WEEKDAYS } from '../dates';
import {
  findMostUrgentReminder,
  getReminderState,
  listNotificationIds,
  listTriggers,
} from '../reminderSchedule';

/** A Sunday. */
const NOW = '2027-01-10T12:00';

const buildTestReminder = overrides =>
  buildReminder({
    type: 'test',
    time: '09:00',
    nextDate: '2027-01-20',
    ...overrides,
  });

const listTriggersAt = (now, reminder, lastInrDate = null) =>
  listTriggers(reminder, lastInrDate, toLocalInstant(now).getTime());
const listLocalTimes = (...args) =>
  listTriggersAt(...args).map(({ timestamp }) => toLocalDateTime(timestamp));

describe('a dose reminder', () => {
  test.each([
    ['12:01', '2027-01-10T12:01'],
    ['12:00', '2027-01-11T12:00'],
    ['00:00', '2027-01-11T00:00'],
  ])('at noon, a daily %s next rings at %s', (time, expected) => {
    expect(listLocalTimes(NOW, buildReminder({ time }))).toEqual([expected]);
  });

  test('every day is one trigger that repeats daily', () => {
    expect(listTriggersAt(NOW, buildReminder())).toMatchObject([
      { repeat: 'daily' },
    ]);
  });

  test.each([
    ['2027-01-13T07:00', ['2027-01-18', '2027-01-13', '2027-01-17']],
    ['2027-01-13T09:00', ['2027-01-18', '2027-01-20', '2027-01-17']],
  ])('at %s, each weekday repeats from its next 08:00', (now, dates) => {
    const reminder = buildReminder({ time: '08:00', weekdays: [1, 3, 7] });

    expect(listTriggersAt(now, reminder)).toMatchObject(
      dates.map(date => ({ date, repeat: 'weekly' })),
    );
  });
});

describe('a test reminder', () => {
  test('a one-off rings once, whatever the last INR date', () => {
    expect(listLocalTimes(NOW, buildTestReminder(), '2027-01-08')).toEqual([
      '2027-01-20T09:00',
    ]);
  });

  test('a one-off in the past has no trigger', () => {
    expect(listTriggersAt('2027-01-20T09:00', buildTestReminder())).toEqual([]);
  });

  test('an interval has six occurrences from the last INR date, at one local time', () => {
    const reminder = buildTestReminder({ intervalDays: 28 });

    expect(listLocalTimes(NOW, reminder, '2027-01-08')).toEqual([
      '2027-02-05T09:00',
      '2027-03-05T09:00',
      '2027-04-02T09:00',
      '2027-04-30T09:00',
      '2027-05-28T09:00',
      '2027-06-25T09:00',
    ]);
  });

  test('with no result, an interval starts on nextDate', () => {
    const reminder = buildTestReminder({ intervalDays: 14 });

    expect(listLocalTimes(NOW, reminder)[0]).toBe('2027-01-20T09:00');
  });

  test('an overdue interval keeps ringing in steps from its due date', () => {
    const reminder = buildTestReminder({ intervalDays: 14 });

    expect(listLocalTimes(NOW, reminder, '2026-12-01').slice(0, 2)).toEqual([
      '2027-01-12T09:00',
      '2027-01-26T09:00',
    ]);
  });

  test('later occurrences keep their ids when the first has passed', () => {
    const reminder = buildTestReminder({ intervalDays: 14 });

    const earlierTriggers = listTriggersAt(NOW, reminder);
    const laterTriggers = listTriggersAt('2027-01-21T12:00', reminder);

    expect(laterTriggers.slice(0, 5)).toEqual(earlierTriggers.slice(1));
  });
});

describe('any repeating reminder at any time', () => {
  const time = fc.constantFrom('00:00', '02:30', '09:00', '23:59');
  const weekdays = fc.option(
    fc.subarray(WEEKDAYS, { minLength: 1, maxLength: 6 }),
  );
  const intervalDays = fc.integer({ min: 1, max: 180 });
  const reminderArbitrary = fc.oneof(
    fc.record({ time, weekdays }).map(buildReminder),
    fc.record({ time, intervalDays }).map(buildTestReminder),
  );

  const assertTriggers = checkTriggers =>
    assertProperty(
      reminderArbitrary,
      fc.constantFrom(null, '2020-02-29', '2027-01-08'),
      fc.integer({ min: Date.UTC(2027, 0, 10), max: Date.UTC(2029, 0, 1) }),
      (reminder, lastInrDate, nowTimestamp) => {
        const triggers = listTriggers(reminder, lastInrDate, nowTimestamp);
        checkTriggers({ triggers, reminder, nowTimestamp });
      },
    );

  test('has at most 6 triggers', () => {
    assertTriggers(({ triggers }) => {
      expect(triggers.length).toBeLessThanOrEqual(6);
    });
  });

  test('has only future triggers', () => {
    assertTriggers(({ triggers, nowTimestamp }) => {
      const timestamps = triggers.map(({ timestamp }) => timestamp);
      expect(Math.min(...timestamps)).toBeGreaterThan(nowTimestamp);
    });
  });

  test('has one trigger for each of its notificationIds', () => {
    assertTriggers(({ triggers, reminder }) => {
      expect(triggers.map(({ id }) => id).sort()).toEqual(
        [...new Set(reminder.notificationIds)].sort(),
      );
    });
  });
});

test('a disabled reminder has no notification ids', () => {
  expect(listNotificationIds(buildReminder({ enabled: false }))).toEqual([]);
});

describe('getReminderState', () => {
  test.each([
    ['a future one-off', 'upcoming', {}],
    ['an earlier one-off', 'past', { nextDate: '2027-01-10' }],
    ['an interval that was due this morning', 'upcoming', { intervalDays: 9 }],
    ['an interval that was due yesterday', 'overdue', { intervalDays: 8 }],
    ['a disabled interval', 'off', { intervalDays: 8, enabled: false }],
  ])('%s is %s', (name, expected, overrides) => {
    const reminder = buildTestReminder(overrides);

    expect(getReminderState(reminder, '2027-01-01', NOW).status).toBe(expected);
  });
});

describe('findMostUrgentReminder', () => {
  const evening = buildReminder({ time: '19:00' });
  const findReminder = reminders =>
    findMostUrgentReminder(
      reminders.map(reminder => getReminderState(reminder, '2027-01-01', NOW)),
    )?.reminder;

  test('the enabled reminder that rings next comes first', () => {
    const morning = buildReminder({ time: '08:00' });
    const disabled = buildReminder({ time: '13:00', enabled: false });

    expect(findReminder([morning, disabled, evening])).toBe(evening);
  });

  test('an overdue test comes before it', () => {
    const overdue = buildTestReminder({ intervalDays: 7 });

    expect(findReminder([evening, overdue])).toBe(overdue);
  });
});
