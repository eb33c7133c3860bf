import { screen } from '@testing-library/react-native';
import { LANGUAGES } from '../../src/i18n/languages';
import { buildReminder } from '../builders';
import { FAKE_FILE_PATH } from '../fakes/createFakePdf';
import {
  createSeededServices,
  readRecords,
  renderApp,
  startApp,
} from './helpers/app';
import {
  deleteAllData,
  getButton,
  openTab,
  pickTime,
  pressButton,
  pressButtons,
  queryHeading,
  selectRadio,
} from './helpers/controls';
import { buildResults } from './helpers/records';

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
