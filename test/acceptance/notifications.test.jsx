import { screen } from '@testing-library/react-native';
import { LANGUAGES } from '../../src/i18n/languages';
import { buildDosePlan, buildReminder, buildResult } from '../builders';
import {
  createSeededServices,
  listScheduledTimes,
  pressNotification,
  readRecords,
  renderApp,
  returnToForeground,
  startApp,
  TODAY,
} from './helpers/app';
import {
  enterText,
  getField,
  logInr,
  openTab,
  pressButton,
  pressButtons,
  queryHeading,
  selectRadio,
} from './helpers/controls';

/** @param {Object} notificationState Properties of the notifications fake. */
async function openRemindersWith(notificationState) {
  const services = await createSeededServices({ reminders: [buildReminder()] });
  Object.assign(services.notifications, notificationState);
  await renderApp(services);
  await openTab('Reminders');
  return services;
}

describe('permissions', () => {
  test('permission is requested when the first reminder is saved, and not before', async () => {
    const { notifications } = await startApp();
    await openTab('Reminders');
    await pressButton('Add reminder');
    expect(notifications.permissionRequestCount).toBe(0);

    await pressButton('Save reminder');

    expect(notifications.permissionRequestCount).toBe(1);
  });

  test('the banner opens system settings and clears on return with permission', async () => {
    const { notifications } = await openRemindersWith({
      areNotificationsAllowed: false,
    });
    await pressButton('Open settings');
    expect(notifications.openedSettings).toEqual(['notifications']);

    notifications.areNotificationsAllowed = true;
    await returnToForeground();

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  test('without exact alarms, reminders are scheduled and a notice says they may be late', async () => {
    const { notifications } = await openRemindersWith({
      areExactAlarmsAllowed: false,
    });

    await pressButton('Open settings');

    expect(screen.getByText('Reminders may be late')).toBeOnTheScreen();
    expect(notifications.openedSettings).toEqual(['exactAlarms']);
    expect(notifications.scheduled.size).toBe(1);
  });
});

describe('synchronization', () => {
  test('a scheduling failure keeps the saved reminder and tells the user', async () => {
    const services = await startApp();
    services.notifications.failsScheduling = true;

    await openTab('Reminders');
    await pressButtons('Add reminder', 'Save reminder');

    expect(screen.getByText('Reminders may not ring')).toBeOnTheScreen();
    expect((await readRecords(services)).reminders).toHaveLength(1);
  });

  test('a scheduling failure without permission is explained only as the missing permission', async () => {
    await openRemindersWith({
      failsScheduling: true,
      areNotificationsAllowed: false,
    });

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(screen.queryByText(/could not schedule/)).toBeNull();
  });

  test('Try again after a scheduling failure schedules the reminder', async () => {
    const { notifications } = await openRemindersWith({
      failsScheduling: true,
    });

    notifications.failsScheduling = false;
    await pressButton('Try again');

    expect(notifications.scheduled.size).toBe(1);
    expect(screen.queryByText('Reminders may not ring')).toBeNull();
  });

  test('a start schedules the reminders and writes nothing', async () => {
    const services = await startApp({ reminders: [buildReminder()] });

    expect(listScheduledTimes(services)).toEqual([`${TODAY}T19:00`]);
    expect(services.storage.writes).toEqual([]);
  });

  test('on return in another time zone, a reminder keeps its wall-clock time', async () => {
    const services = await startApp({ reminders: [buildReminder()] });

    setTimeZone('America/New_York');
    await returnToForeground();

    expect(listScheduledTimes(services)).toEqual([`${TODAY}T19:00`]);
  });

  test('a language change translates the pending notifications', async () => {
    const { notifications } = await startApp({ reminders: [buildReminder()] });

    await pressButtons('Settings', /^Language/);
    await selectRadio('Deutsch');

    const { title, body } = LANGUAGES.de.translation.notification.dose;
    expect(await notifications.getScheduled()).toMatchObject([{ title, body }]);
  });

  test('a notification contains no title, medication, amount or INR of the user', async () => {
    const { notifications } = await startApp({
      reminders: [buildReminder({ title: 'Heart valve' })],
      dosePlans: [buildDosePlan()],
      results: [buildResult()],
    });

    const [{ title, body, channelName }] = await notifications.getScheduled();

    expect([title, body, channelName].join()).not.toMatch(
      /heart valve|warfarin|\d|take/i,
    );
  });
});

describe('tapping a notification', () => {
  test.each([
    ['dose', 'Log dose'],
    ['test', 'Log INR'],
  ])('of the type %s opens %s', async (reminderType, heading) => {
    const services = await startApp();

    await pressNotification(services, reminderType);

    expect(queryHeading(heading)).toBeOnTheScreen();
  });

  test('keeps the input of another open form', async () => {
    const services = await startApp();
    await pressButton('Log INR');
    await enterText('INR result', '2.4');

    await pressNotification(services, 'dose');
    await pressButton('Close');

    expect(getField('INR result')).toHaveDisplayValue('2.4');
  });

  test('during a confirmation, confirming closes the saved form and not the new one', async () => {
    const services = await startApp();
    await logInr('6.0');

    await pressNotification(services, 'dose');
    await pressButton('Yes, save 6.0');
    expect(queryHeading('Log dose')).toBeOnTheScreen();
    await pressButton('Close');

    expect(screen.getByLabelText(/^Latest INR 6\.0/)).toBeOnTheScreen();
  });

  test('during the discard question, Discard closes the changed form and not the new one', async () => {
    const services = await startApp();
    await pressButton('Log INR');
    await enterText('INR result', '2.4');
    await pressButton('Close');

    await pressNotification(services, 'dose');
    await pressButton('Discard');

    expect(queryHeading('Log dose')).toBeOnTheScreen();
  });
});
