import { screen } from '@testing-library/react-native';
import { buildDoseEntry, buildResult } from '../builders';
import {
  advanceClock,
  readRecords,
  restartApp,
  returnToForeground,
  startApp,
  TODAY,
  YESTERDAY,
} from './helpers/app';
import {
  enterText,
  getButton,
  listResultRows,
  logInr,
  openTab,
  pressButton,
  queryButton,
} from './helpers/controls';
import { buildWeeklyPlan } from './helpers/records';

const MINUTE_MS = 60000;

test('at midnight, Home moves to the new day and its planned dose', async () => {
  await startApp({
    now: `${YESTERDAY}T23:59`,
    dosePlans: [buildWeeklyPlan()],
    doseEntries: [buildDoseEntry({ date: YESTERDAY })],
  });
  expect(queryButton('Mark as taken')).toBeNull();

  await advanceClock(MINUTE_MS);

  expect(screen.getByText(/^Sunday,? 10 January$/)).toBeOnTheScreen();
  expect(screen.getByText('2.5')).toBeOnTheScreen();
  expect(getButton('Mark as taken')).toBeOnTheScreen();
});

test('after days in the background, Mark as taken logs the current day', async () => {
  const services = await startApp({ dosePlans: [buildWeeklyPlan()] });

  await returnToForeground('2027-01-12T19:00');
  await pressButton('Mark as taken');

  expect((await readRecords(services)).doseEntries).toMatchObject([
    { date: '2027-01-12', takenMg: 5 },
  ]);
});

describe('a form that was left open in the background', () => {
  const RETURN_TIME = '2027-01-12T19:00';

  test('an untouched Log INR takes the current date and time', async () => {
    const services = await startApp();
    await pressButton('Log INR');

    await returnToForeground(RETURN_TIME);
    await enterText('INR result', '2.4');
    await pressButton('Save result');

    expect((await readRecords(services)).results).toMatchObject([
      { measuredAt: RETURN_TIME },
    ]);
  });

  test('a changed Log INR keeps its date and input', async () => {
    const services = await startApp();
    await pressButton('Log INR');
    await enterText('INR result', '2.4');

    await returnToForeground(RETURN_TIME);
    await pressButton('Save result');

    expect((await readRecords(services)).results).toMatchObject([
      { inr: 2.4, measuredAt: `${TODAY}T09:30` },
    ]);
  });

  test('an untouched Log dose takes the current day and its amounts', async () => {
    const services = await startApp({ dosePlans: [buildWeeklyPlan()] });
    await pressButton('Log dose');

    await returnToForeground(RETURN_TIME);
    await pressButton('Save dose');

    expect((await readRecords(services)).doseEntries).toMatchObject([
      { date: '2027-01-12', plannedMg: 5, takenMg: 5 },
    ]);
  });

  test('Log dose for a chosen day keeps that day', async () => {
    const services = await startApp({ dosePlans: [buildWeeklyPlan()] });
    await pressButton(/ 9 January: Not logged/);

    await returnToForeground(RETURN_TIME);
    await pressButton('Save dose');

    expect((await readRecords(services)).doseEntries).toMatchObject([
      { date: YESTERDAY, takenMg: 7.5 },
    ]);
  });

  test('an edited result keeps its date', async () => {
    const result = buildResult();
    const services = await startApp({ results: [result] });
    await openTab('History');
    await pressButton(/^INR 2\.5/);

    await returnToForeground(RETURN_TIME);
    await pressButton('Save result');

    expect((await readRecords(services)).results).toMatchObject([
      { measuredAt: result.measuredAt },
    ]);
  });
});

test('90 days includes the whole 89th day before today, until midnight', async () => {
  await startApp({
    now: `${TODAY}T23:59`,
    results: [
      buildResult({ measuredAt: '2026-10-12T23:59', inr: 4 }),
      buildResult({ measuredAt: '2026-10-13T00:00', inr: 4 }),
      buildResult({ measuredAt: `${TODAY}T23:59`, inr: 2.5 }),
    ],
  });
  await openTab('Trends');
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();

  await advanceClock(MINUTE_MS);

  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
});

test('after travel across time zones, a result keeps its date and time', async () => {
  const services = await startApp({ now: `${TODAY}T00:20` });
  await logInr('2.4');

  setTimeZone('America/Los_Angeles');
  await restartApp(services);
  await openTab('History');

  expect(listResultRows()).toEqual([
    'INR 2.4, In range, 10 Jan 2027, 00:20 · Lab',
  ]);
});

test('on a US device, dates start with the month and times have 12 hours', async () => {
  await startApp({
    deviceLocale: { countryCode: 'US', uses24HourClock: false },
    results: [buildResult({ measuredAt: '2027-01-08T16:05' })],
  });

  await openTab('History');

  expect(getButton(/Jan 8, 2027, 4:05\sPM/)).toBeOnTheScreen();
});
