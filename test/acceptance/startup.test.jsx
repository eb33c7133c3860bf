import { screen } from '@testing-library/react-native';
import { LANGUAGES } from '../../src/i18n/languages';
import { buildProfile, buildReminder } from '../builders';
import {
  advanceClock,
  createSeededServices,
  pressBackButton,
  renderApp,
  restartApp,
  startApp,
} from './helpers/app';
import {
  deleteAllData,
  getButton,
  logInr,
  pressButton,
  pressButtons,
  queryHeading,
} from './helpers/controls';
import { buildResults, buildWeeklyPlan } from './helpers/records';

const LOAD_ERROR_TITLE = 'Your records could not be opened';

/** @param {function(Object): void} damageStorage Receives the storage fake before the start. */
async function startWithStorage(damageStorage) {
  const services = await createSeededServices({
    results: buildResults({ '2027-01-08': 2.4 }),
    reminders: [buildReminder()],
  });
  damageStorage(services.storage);
  return renderApp(services);
}

const failReads = storage => (storage.failsReads = true);
const truncateResults = ({ values }) => (values['inrResults:2027'] = '[{"id":');
const removeResults = ({ values }) => delete values['inrResults:2027'];

test('a restart keeps what was logged', async () => {
  const services = await startApp({ dosePlans: [buildWeeklyPlan()] });
  await logInr('2.4');
  await pressButton('Mark as taken');

  await restartApp(services);

  expect(screen.getByLabelText(/^Latest INR 2\.4/)).toBeOnTheScreen();
  expect(getButton('Today: Taken, 2.5 mg')).toBeOnTheScreen();
});

test('a start uses the language of the profile, not of the device', async () => {
  await startApp({ profile: buildProfile({ language: 'de' }) });

  expect(getButton(LANGUAGES.de.translation.inr.log)).toBeOnTheScreen();
});

test('a start deletes the reports of earlier runs', async () => {
  const services = await createSeededServices();
  services.pdf.files = [{ fileName: 'melilot-report-2027-01-01' }];

  await renderApp(services);

  expect(services.pdf.files).toEqual([]);
});

test('a slow read stays on the launch screen and writes nothing', async () => {
  const { storage } = await startWithStorage(slowStorage => {
    slowStorage.getMany = () => new Promise(() => {});
  });

  await advanceClock(10 * 60000);

  expect(screen.getByLabelText('Opening your diary')).toBeOnTheScreen();
  expect(storage.writes).toEqual([]);
});

test.each([
  ['a failed read', failReads],
  ['a truncated value', truncateResults],
  ['a missing key', removeResults],
])(
  '%s shows the error screen and writes nothing',
  async (name, damageStorage) => {
    const { storage } = await startWithStorage(damageStorage);

    await pressButton('Retry');

    expect(queryHeading(LOAD_ERROR_TITLE)).toBeOnTheScreen();
    expect(storage.writes).toEqual([]);
  },
);

test('data from a newer version asks for an update and writes nothing', async () => {
  const { storage } = await startWithStorage(({ values }) => {
    values._persist = JSON.stringify({ version: 999, keys: [] });
  });

  expect(queryHeading('Please update Melilot')).toBeOnTheScreen();
  expect(storage.writes).toEqual([]);
});

test('Retry opens the records once they can be read', async () => {
  const { storage } = await startWithStorage(failReads);

  storage.failsReads = false;
  await pressButton('Retry');

  expect(screen.getByLabelText(/^Latest INR 2\.4/)).toBeOnTheScreen();
});

test('a load error leaves the pending notifications alone', async () => {
  const services = await startApp({ reminders: [buildReminder()] });

  services.storage.failsReads = true;
  await restartApp(services);

  expect(queryHeading(LOAD_ERROR_TITLE)).toBeOnTheScreen();
  expect(services.notifications.scheduled.size).toBe(1);
});

test('Delete all data on the error screen leads to onboarding', async () => {
  const { storage } = await startWithStorage(truncateResults);

  await deleteAllData();

  expect(queryHeading('Welcome to Melilot')).toBeOnTheScreen();
  expect(storage.values).toEqual({});
});

test('the back button returns from the typed confirmation to the error screen', async () => {
  await startWithStorage(failReads);
  await pressButton('Delete all data');

  await pressBackButton();

  expect(queryHeading(LOAD_ERROR_TITLE)).toBeOnTheScreen();
});

test('a render error shows an error screen, whose Retry reopens the records', async () => {
  const services = await createSeededServices({
    results: buildResults({ '2027-01-08': 2.4 }),
  });
  services.DateTimePicker = () => {
    throw new Error('Injected render failure');
  };
  await renderApp(services);

  // React logs every error that a boundary catches.
  console.error.mockImplementation(() => {});
  await pressButtons('Log INR', /^Date: /);
  console.error.mockClear();
  expect(queryHeading('Something went wrong')).toBeOnTheScreen();
  await pressButton('Retry');

  expect(screen.getByLabelText(/^Latest INR 2\.4/)).toBeOnTheScreen();
});
