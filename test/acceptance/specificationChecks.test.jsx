import { screen } from '@testing-library/react-native';
import { LANGUAGES } from '../../src/i18n/languages';
import { buildDoseEntry, buildReminder } from '../builders';
import { FAKE_FILE_PATH } from '../fakes/createFakePdf';
import createFakeServices from '../fakes/createFakeServices';
import {
  createSeededServices,
  readRecords,
  renderApp,
  startApp,
  TODAY,
} from './helpers/app';
import {
  completeOnboarding,
  deleteAllData,
  enterText,
  getButton,
  listResultRows,
  logInr,
  openTab,
  pickTime,
  pressButton,
  pressButtons,
  queryHeading,
  selectRadio,
} from './helpers/controls';
import { buildResults } from './helpers/records';

describe('check 1, first launch', () => {
  test('continuing without accepting the disclaimer is blocked', async () => {
    await renderApp(createFakeServices());

    await pressButton('Continue');

    expect(screen.getByText('Tick the box to continue.')).toBeOnTheScreen();
    expect(queryHeading('Your treatment')).toBeNull();
  });

  test('accepting and saving 2.0–3.0 leads to an empty Home', async () => {
    const services = await renderApp(createFakeServices());

    await completeOnboarding();

    expect(
      queryHeading('No results yet – log your first INR.'),
    ).toBeOnTheScreen();
    expect(await readRecords(services)).toMatchObject({
      profile: { medicationName: 'Warfarin', tabletMg: 5 },
      rangePeriods: [{ low: 2, high: 3, endDate: null }],
    });
  });
});

test('check 2, logging a result: 2.4 is in range on Home and the only row in History', async () => {
  await startApp();

  await logInr('2.4');

  expect(
    screen.getByLabelText(/^Latest INR 2\.4, In range, Today/),
  ).toBeOnTheScreen();
  await openTab('History');
  expect(listResultRows()).toEqual([
    'INR 2.4, In range, 10 Jan 2027, 09:30 · Lab',
  ]);
});

describe('check 3, input validation', () => {
  test('INR 20 is rejected with a range error', async () => {
    const { storage } = await startApp();

    await logInr('20');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'INR must be between 0.5 and 15.0.',
    );
    expect(storage.writes).toEqual([]);
  });

  test('INR 6.0 is saved only after a confirmation', async () => {
    const services = await startApp();

    await logInr('6.0');
    expect(queryHeading('Is INR 6.0 correct?')).toBeOnTheScreen();
    expect(services.storage.writes).toEqual([]);

    await pressButton('Yes, save 6.0');
    expect((await readRecords(services)).results).toMatchObject([{ inr: 6 }]);
  });
});

test('check 4, TTR calculation: 2.0 to 4.0 over 10 days is 50% on Home and Trends', async () => {
  await startApp({
    results: buildResults({ '2026-12-30': 2, '2027-01-09': 4 }),
  });

  expect(getButton(/^Time in range, 50%/)).toBeOnTheScreen();
  await openTab('Trends');
  expect(screen.getByText('of 10 days counted')).toBeOnTheScreen();
  expect(screen.getByText('50% in range')).toBeOnTheScreen();
});

test('check 5, gap exclusion: two results 70 days apart give an excluded gap and no TTR', async () => {
  await startApp({
    results: buildResults({ '2026-10-30': 2.4, '2027-01-08': 2.6 }),
  });

  await openTab('Trends');

  expect(
    screen.getByText('Need at least two results for TTR.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('70 days left out: tests over 56 days apart'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/% in range/)).toBeNull();
});

test('check 6, duplicate dose: a second dose today offers the existing entry, and one remains', async () => {
  const entry = buildDoseEntry({ date: TODAY, takenMg: 5 });
  const services = await startApp({ doseEntries: [entry] });

  await pressButton('Log dose');
  await enterText('Dose taken', '2.5');
  await pressButtons('Save dose', 'Edit existing entry');

  expect(queryHeading('Edit dose')).toBeOnTheScreen();
  expect((await readRecords(services)).doseEntries).toEqual([entry]);
});

test('check 7, editing and deleting: deleting the middle of 3 results leaves 2 and a new TTR', async () => {
  await startApp({
    results: buildResults({
      '2026-12-20': 2,
      '2026-12-30': 4,
      '2027-01-09': 2,
    }),
  });
  await openTab('Trends');
  expect(screen.getByText('50% in range')).toBeOnTheScreen();

  await openTab('History');
  await pressButtons(/^INR 4\.0, High/, 'Delete result', 'Delete');

  expect(listResultRows()).toHaveLength(2);
  await openTab('Trends');
  expect(screen.getByText('100% in range')).toBeOnTheScreen();
  await openTab('Home');
  expect(getButton(/^Time in range, 100%/)).toBeOnTheScreen();
});

test('check 8, notification permission: when denied, a reminder is saved and a banner shows', async () => {
  const services = await createSeededServices();
  services.notifications.areNotificationsAllowed = false;
  await renderApp(services);

  await openTab('Reminders');
  await pressButton('Add reminder');
  await pickTime('08:00');
  await pressButton('Save reminder');

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect((await readRecords(services)).reminders).toMatchObject([
    { type: 'dose', time: '08:00', weekdays: null, enabled: true },
  ]);
});

test('check 9, offline export: the shared PDF has the table, TTR, range and disclaimer', async () => {
  const { pdf, sharing } = await startApp({
    results: buildResults({
      '2026-11-30': 2.15,
      '2026-12-10': 2.35,
      '2026-12-20': 2.5,
      '2026-12-30': 3.5,
      '2027-01-09': 2.5,
    }),
  });

  await pressButtons('Export report', 'Share PDF');

  expect(sharing.sharePdf).toHaveBeenCalledWith(
    expect.objectContaining({ filePath: FAKE_FILE_PATH }),
  );
  const [{ html }] = pdf.files;
  const resultsTable = html.slice(html.indexOf('INR results'));
  ['2.15', '2.35', '2.5', '3.5'].forEach(inr =>
    expect(resultsTable).toContain(inr),
  );
  expect(html).toContain('75%');
  expect(html).toContain('2.0–3.0');
  expect(html).toContain('supports professional medical advice');
  expect(html).not.toMatch(/(src|href)="(?!data:)/);
});

test('check 10, empty export: a range with no data says so and produces no PDF', async () => {
  const { pdf } = await startApp({
    results: buildResults({ '2026-01-05': 2.4 }),
  });

  await pressButtons('Export report', 'Share PDF');

  expect(queryHeading('No data in this period.')).toBeOnTheScreen();
  expect(pdf.files).toEqual([]);
});

describe('check 11, language', () => {
  async function switchToGerman() {
    const services = await startApp({
      results: buildResults({ '2027-01-08': 2.4 }),
    });
    await pressButtons('Settings', /^Language/);
    await selectRadio('Deutsch');
    const german = LANGUAGES.de.translation;
    await pressButtons(german.common.back, german.common.back);
    return { ...services, german };
  }

  test('after a switch to German, every tab is in German', async () => {
    const { german } = await switchToGerman();

    expect(getButton(german.inr.log)).toBeOnTheScreen();
    expect(screen.getByText('2,4')).toBeOnTheScreen();
    await openTab(german.tabs.history);
    expect(queryHeading('Januar 2027')).toBeOnTheScreen();
    await openTab(german.tabs.trends);
    expect(queryHeading(german.ttr.title)).toBeOnTheScreen();
    await openTab(german.tabs.reminders);
    expect(queryHeading(german.reminders.emptyTitle)).toBeOnTheScreen();
  });

  test('after a switch to German, the PDF headings are in German', async () => {
    const { german, pdf } = await switchToGerman();

    await pressButtons(german.export.title, german.export.share);

    const [{ html }] = pdf.files;
    expect(html).toContain(german.report.title);
    expect(html).toContain(german.report.results);
    expect(html).not.toMatch(/Anticoagulation report|INR results/);
  });
});

test('check 12, delete all data: onboarding returns and no notification is scheduled', async () => {
  const { notifications, storage } = await startApp({
    results: buildResults({ '2027-01-08': 2.4 }),
    reminders: [buildReminder()],
  });
  expect(notifications.scheduled.size).toBe(1);

  await pressButton('Settings');
  await deleteAllData();

  expect(queryHeading('Welcome to Melilot')).toBeOnTheScreen();
  expect(notifications.scheduled.size).toBe(0);
  expect(storage.values).toEqual({});
});
