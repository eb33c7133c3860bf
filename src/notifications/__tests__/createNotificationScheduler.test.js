import { buildReminder } from '../../../test/builders';
import createFakeNotifications from '../../../test/fakes/createFakeNotifications';
import { toLocalDateTime } from '../../domain/dates';
import createNotificationScheduler from '../createNotificationScheduler';

const daily = buildReminder({ time: '16:00' });
const oneOff = buildReminder({
  type: 'test',
  time: '16:00',
  nextDate: '2027-01-10',
});
const interval = buildReminder({ ...oneOff, id: 'interval', intervalDays: 14 });

let notifications;
let scheduler;

beforeEach(() => {
  jest.useFakeTimers();
  notifications = createFakeNotifications();
  scheduler = createNotificationScheduler(notifications);
});

afterEach(() => jest.useRealTimers());

/** @param {string} now A local date-time, or an instant. */
function synchronizeAt(now, reminders, overrides) {
  jest.setSystemTime(new Date(now));
  const t = key => key;
  return scheduler.synchronize({
    reminders,
    lastInrDate: null,
    t,
    ...overrides,
  });
}

const listScheduled = () => [...notifications.scheduled.values()];
const listLocalTimes = () =>
  listScheduled()
    .map(({ timestamp }) => toLocalDateTime(timestamp))
    .sort();

describe('after a change', () => {
  const now = '2027-01-10T12:00';

  test('from 16:00 to 17:50, only 17:50 remains', async () => {
    await synchronizeAt(now, [daily]);

    await synchronizeAt(now, [{ ...daily, time: '17:50' }]);

    expect(listLocalTimes()).toEqual(['2027-01-10T17:50']);
  });

  test('from daily to one weekday, only that weekday remains', async () => {
    await synchronizeAt(now, [daily]);

    await synchronizeAt(now, [{ ...daily, weekdays: [2] }]);

    expect(listLocalTimes()).toEqual(['2027-01-12T16:00']);
  });

  test('of the last INR date, a repeating test follows it', async () => {
    await synchronizeAt(now, [interval]);

    await synchronizeAt(now, [interval], { lastInrDate: '2027-01-09' });

    expect(listLocalTimes()[0]).toBe('2027-01-23T16:00');
  });

  test('of language, the text follows it', async () => {
    await synchronizeAt(now, [daily]);

    await synchronizeAt(now, [daily], { t: () => 'Erinnerung' });

    expect(listScheduled()).toMatchObject([{ title: 'Erinnerung' }]);
  });

  test('of time zone, the wall-clock time stays', async () => {
    await synchronizeAt('2027-01-10T12:00Z', [daily]);
    setTimeZone('America/New_York');

    await synchronizeAt('2027-01-10T20:00Z', [daily]);

    expect(listScheduled()).toMatchObject([
      { timestamp: Date.parse('2027-01-10T21:00Z') },
    ]);
  });

  test('that deletes a reminder, only the others remain', async () => {
    await synchronizeAt(now, [daily, interval]);

    await synchronizeAt(now, [daily]);

    expect([...notifications.scheduled.keys()]).toEqual(daily.notificationIds);
  });
});

describe('a daily 02:30 in Berlin', () => {
  const reminders = [buildReminder({ time: '02:30' })];

  test('has one notification on 28 March 2027, when that time does not exist', async () => {
    await synchronizeAt('2027-03-27T12:00', reminders);

    expect(listLocalTimes()).toEqual(['2027-03-28T03:30']);
  });

  test('is at 02:30 again after the next synchronization', async () => {
    await synchronizeAt('2027-03-27T12:00', reminders);

    await synchronizeAt('2027-03-28T12:00', reminders);

    expect(listLocalTimes()).toEqual(['2027-03-29T02:30']);
  });

  test('does not ring again in the repeated hour of 31 October 2027', async () => {
    await synchronizeAt('2027-10-31T02:15+01:00', reminders);

    expect(listLocalTimes()).toEqual(['2027-11-01T02:30']);
  });
});

test.each([
  ['2027-03-26', '2027-03-28T17:30', '2027-03-29T16:00'],
  ['2027-10-29', '2027-10-31T17:30', '2027-11-01T16:00'],
])(
  'a repeat from %s that a clock change has shifted is put right',
  async (date, now, expected) => {
    await synchronizeAt(`${date}T12:00`, [daily]);

    await synchronizeAt(now, [daily]);

    expect(listLocalTimes()).toEqual([expected]);
  },
);

describe('a trigger that came due at 16:00 and is still pending', () => {
  test.each([
    ['daily', daily],
    ['weekly', buildReminder({ time: '16:00', weekdays: [7] })],
    ['one-off', oneOff],
    ['interval', interval],
  ])('is left alone at 17:59: %s', async (name, reminder) => {
    await synchronizeAt('2027-01-01T12:00', [reminder]);
    const pendingNotifications = listScheduled();

    await synchronizeAt('2027-01-10T17:59', [reminder]);

    expect(listScheduled()).toEqual(pendingNotifications);
  });

  test.each([
    ['moves to the next day at 18:01', '18:01', daily, ['2027-01-11T16:00']],
    [
      'is replaced when its time changed',
      '16:30',
      { ...daily, time: '16:15' },
      ['2027-01-11T16:15'],
    ],
    [
      'is cancelled when switched off',
      '16:30',
      { ...daily, enabled: false },
      [],
    ],
  ])('%s', async (name, time, reminder, expected) => {
    await synchronizeAt('2027-01-10T12:00', [daily]);

    await synchronizeAt(`2027-01-10T${time}`, [reminder]);

    expect(listLocalTimes()).toEqual(expected);
  });
});

test('an interval occurrence that has rung is followed by six more', async () => {
  await synchronizeAt('2027-01-10T12:00', [interval]);
  notifications.scheduled.delete(interval.notificationIds[0]);

  await synchronizeAt('2027-01-10T16:05', [interval]);

  expect(listLocalTimes()).toHaveLength(6);
  expect(listLocalTimes()[0]).toBe('2027-01-24T16:00');
});

test('an unchanged trigger is scheduled again, since a force stop cancels alarms', async () => {
  await synchronizeAt('2027-01-10T12:00', [daily]);
  const schedule = jest.spyOn(notifications, 'schedule');

  await synchronizeAt('2027-01-10T13:00', [daily]);

  expect(schedule).toHaveBeenCalledTimes(1);
});

test('one failure rejects, and the other notifications are scheduled', async () => {
  jest
    .spyOn(notifications, 'schedule')
    .mockRejectedValueOnce(new Error('Alarm failure'));

  await expect(
    synchronizeAt('2027-01-10T12:00', [daily, oneOff]),
  ).rejects.toThrow('Alarm failure');
  expect([...notifications.scheduled.keys()]).toEqual(oneOff.notificationIds);
});

test('cancelAll also removes what a pending synchronization schedules', async () => {
  await Promise.all([
    synchronizeAt('2027-01-10T12:00', [daily]),
    scheduler.cancelAll(),
  ]);

  expect(listScheduled()).toEqual([]);
});
