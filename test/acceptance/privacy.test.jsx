import { screen } from '@testing-library/react-native';
import { LANGUAGES } from '../../src/i18n/languages';
import { buildProfile, buildReminder } from '../builders';
import createFakeServices from '../fakes/createFakeServices';
import {
  dispatchEvents,
  readRecords,
  renderApp,
  startApp,
} from './helpers/app';
import {
  completeOnboarding,
  deleteAllData,
  enterText,
  listErrors,
  logInr,
  pressButton,
  pressButtons,
  pressControl,
  queryHeading,
} from './helpers/controls';
import { buildResults, buildWeeklyPlan } from './helpers/records';

async function openSettings(records) {
  const services = await startApp({
    results: buildResults({ '2027-01-08': 2.4 }),
    reminders: [buildReminder()],
    ...records,
  });
  await pressButton('Settings');
  return services;
}

test('Settings says that records live on this phone only', async () => {
  await openSettings();

  expect(
    screen.getByText(/on this phone only.*Export a report to keep a copy/),
  ).toBeOnTheScreen();
});

test('Settings shows the disclaimer with the date of acceptance', async () => {
  await openSettings();

  await pressButton('Medical disclaimer');

  expect(screen.getByText(/It does not replace it/)).toBeOnTheScreen();
  expect(
    screen.getByText('You accepted this on 1 Jan 2026.'),
  ).toBeOnTheScreen();
});

describe('Delete all data', () => {
  test('another word than the confirmation word deletes nothing', async () => {
    const services = await openSettings();

    await deleteAllData('DELET');

    expect(listErrors()).toEqual(['Type the word DELETE to continue.']);
    expect((await readRecords(services)).results).toHaveLength(1);
    expect(services.notifications.scheduled.size).toBe(1);
  });

  test('the confirmation word is in the language of the user, in any letter case', async () => {
    const { settings, deleteAll } = LANGUAGES.de.translation;
    const { storage } = await startApp({
      profile: buildProfile({ language: 'de' }),
    });

    await pressButtons(settings.title, deleteAll.title);
    await enterText(new RegExp(deleteAll.word), deleteAll.word.toLowerCase());
    await pressButton(deleteAll.confirm);

    expect(storage.values).toEqual({});
  });

  test('generated reports are deleted too', async () => {
    const { pdf } = await openSettings();
    pdf.files = [{ fileName: 'melilot-report-2027-01-10' }];

    await deleteAllData();

    expect(pdf.files).toEqual([]);
  });

  test('a write that is still pending brings nothing back', async () => {
    const { storage } = await openSettings();
    const { setMany } = storage;
    let finishWrite;
    storage.setMany = values =>
      new Promise(resolve => (finishWrite = () => resolve(setMany(values))));
    await pressControl('switch', /^Anonymous usage/);

    await deleteAllData();
    await dispatchEvents(finishWrite);

    expect(queryHeading('Welcome to Melilot')).toBeOnTheScreen();
    expect(storage.values).toEqual({});
  });

  test('a new diary starts without any earlier record', async () => {
    const services = await openSettings({ dosePlans: [buildWeeklyPlan()] });

    await deleteAllData();
    await completeOnboarding();

    expect(queryHeading(/^No results yet/)).toBeOnTheScreen();
    expect(await readRecords(services)).toMatchObject({
      results: [],
      dosePlans: [],
      reminders: [],
    });
  });

  test.each([
    ['storage', 'failsWrites'],
    ['notifications', 'failsCancelling'],
    ['pdf', 'failsDeleting'],
  ])(
    'a failure of %s is reported, and records and reminders remain',
    async (serviceName, failureFlag) => {
      const services = await openSettings();
      services[serviceName][failureFlag] = true;

      await deleteAllData();

      expect(
        screen.getByText('Could not delete all data – try again.'),
      ).toBeOnTheScreen();
      expect((await readRecords(services)).results).toHaveLength(1);
      expect(services.notifications.scheduled.size).toBe(1);
    },
  );
});

describe('analytics', () => {
  test('it is on after onboarding', async () => {
    await renderApp(createFakeServices());

    await completeOnboarding();
    await pressButton('Settings');

    expect(
      screen.getByRole('switch', { name: /^Anonymous usage/ }),
    ).toBeChecked();
  });

  test('only fixed event names are passed', async () => {
    const { analytics } = await startApp({ dosePlans: [buildWeeklyPlan()] });

    await logInr('4.2');
    await pressButtons('Mark as taken', 'Export report', 'Share PDF');

    expect(analytics.calls).toEqual([
      ['inrResults/saved'],
      ['doseEntries/saved'],
      ['report/exported'],
    ]);
  });

  test('after opting out, no event is passed', async () => {
    const { analytics, sharing } = await openSettings();

    await pressControl('switch', /^Anonymous usage/);
    await pressButton('Back');
    await logInr('2.6');
    await pressButtons('Export report', 'Share PDF');

    expect(sharing.sharePdf).toHaveBeenCalled();
    expect(analytics.calls).toEqual([]);
  });
});
