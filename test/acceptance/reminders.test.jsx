import { screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import { buildReminder } from '../builders';
import {
  advanceClock,
  listScheduledTimes,
  readRecords,
  startApp,
  TODAY,
} from './helpers/app';
import {
  enterText,
  getButton,
  listErrors,
  logInr,
  openTab,
  pickDate,
  pickTime,
  pressButton,
  pressButtons,
  pressControl,
  selectRadio,
} from './helpers/controls';
import { buildResults } from './helpers/records';

const buildIntervalReminder = overrides =>
  buildReminder({
    type: 'test',
    time: '09:00',
    intervalDays: 14,
    nextDate: '2027-01-15',
    ...overrides,
  });

async function openReminders(records) {
  const services = await startApp(records);
  await openTab('Reminders');
  return services;
}

describe('dose reminders', () => {
  test('chosen weekdays each get a weekly trigger', async () => {
    const services = await openReminders();

    await pressButton('Add reminder');
    await selectRadio('Chosen days');
    await pressControl('checkbox', 'Monday');
    await pressControl('checkbox', 'Sunday');
    await pressButton('Save reminder');

    expect(listScheduledTimes(services)).toEqual([
      `${TODAY}T18:00`,
      '2027-01-11T18:00',
    ]);
    const [{ notificationIds }] = (await readRecords(services)).reminders;
    expect(
      notificationIds.map(
        id => services.notifications.scheduled.get(id).repeat,
      ),
    ).toEqual(['weekly', 'weekly']);
  });

  test('changing 16:00 to 17:50 leaves only 17:50', async () => {
    const services = await openReminders({
      reminders: [buildReminder({ time: '16:00' })],
    });

    await pressButton(/^Dose, 16:00/);
    await pickTime('17:50');
    await pressButton('Save reminder');

    expect(listScheduledTimes(services)).toEqual([`${TODAY}T17:50`]);
  });

  test('the toggle cancels the notification and schedules it again', async () => {
    const services = await openReminders({ reminders: [buildReminder()] });

    await pressControl('switch', 'Dose, 19:00');
    expect(listScheduledTimes(services)).toEqual([]);
    await pressControl('switch', 'Dose, 19:00');

    expect(listScheduledTimes(services)).toEqual([`${TODAY}T19:00`]);
  });

  test('deleting one cancels only its own notification', async () => {
    const services = await openReminders({
      reminders: [buildReminder({ time: '16:00' }), buildReminder()],
    });

    await pressButtons(/^Dose, 16:00/, 'Delete reminder', 'Delete');

    expect(listScheduledTimes(services)).toEqual([`${TODAY}T19:00`]);
  });

  test('Home shows the enabled reminder that rings next', async () => {
    await startApp({
      reminders: [
        buildReminder({ time: '08:00' }),
        buildReminder({ time: '12:00', enabled: false }),
        buildReminder({ time: '19:00', title: 'Evening' }),
      ],
    });

    expect(getButton('Next reminder, 19:00, Evening, Today')).toBeOnTheScreen();
  });

  test('the tenth reminder can be added, and no eleventh', async () => {
    await openReminders({ reminders: range(9).map(() => buildReminder()) });

    await pressButtons('Add reminder', 'Save reminder');

    expect(screen.getByText('You have 10 reminders')).toBeOnTheScreen();
    expect(getButton('Add reminder')).toBeDisabled();
  });
});

describe('a repeating test reminder', () => {
  const buildRecords = () => ({
    reminders: [buildIntervalReminder()],
    results: buildResults({ '2027-01-02': 2.2, '2027-01-06': 2.6 }),
  });

  test('with no result, counts from the day on which it is saved', async () => {
    const services = await openReminders();

    await pressButton('Add reminder');
    await selectRadio('INR test');
    await selectRadio('Repeating');
    await enterText('Days between tests', '7');
    await pressButton('Save reminder');

    expect(listScheduledTimes(services).slice(0, 2)).toEqual([
      '2027-01-17T09:00',
      '2027-01-24T09:00',
    ]);
  });

  test('follows a result that is added', async () => {
    const services = await startApp(buildRecords());
    expect(listScheduledTimes(services)[0]).toBe('2027-01-20T09:00');

    await logInr('2.4');

    expect(listScheduledTimes(services)[0]).toBe('2027-01-24T09:00');
    expect(listScheduledTimes(services)).toHaveLength(6);
  });

  test('follows the latest result when its date is edited', async () => {
    const services = await startApp(buildRecords());

    await openTab('History');
    await pressButton(/^INR 2\.6/);
    await pickDate('Date', '2027-01-04');
    await pressButton('Save result');

    expect(listScheduledTimes(services)[0]).toBe('2027-01-18T09:00');
  });

  test('follows the previous result when the latest is deleted', async () => {
    const services = await startApp(buildRecords());

    await openTab('History');
    await pressButtons(/^INR 2\.6/, 'Delete result', 'Delete');

    expect(listScheduledTimes(services)[0]).toBe('2027-01-16T09:00');
  });

  test('once overdue, says so and keeps ringing', async () => {
    const services = await startApp({
      reminders: [buildIntervalReminder()],
      results: buildResults({ '2026-12-20': 2.4 }),
    });

    expect(getButton(/^Next reminder, Overdue/)).toBeOnTheScreen();
    await openTab('Reminders');
    expect(screen.getByText('Overdue since 3 Jan')).toBeOnTheScreen();
    expect(listScheduledTimes(services)[0]).toBe('2027-01-17T09:00');
  });
});

describe('a one-off test reminder', () => {
  test('is rejected for a time that has passed', async () => {
    const { storage } = await openReminders();

    await pressButton('Add reminder');
    await selectRadio('INR test');
    await pickDate('Date', TODAY);
    await pressButton('Save reminder');

    expect(listErrors()).toEqual(['Choose a date and time in the future.']);
    expect(storage.writes).toEqual([]);
  });

  test('shows as past once its time has passed', async () => {
    await openReminders({
      reminders: [
        buildReminder({ type: 'test', nextDate: TODAY, time: '09:31' }),
      ],
    });
    expect(screen.queryByText('Past')).toBeNull();

    await advanceClock(60000);

    expect(screen.getByText('Past')).toBeOnTheScreen();
  });
});
