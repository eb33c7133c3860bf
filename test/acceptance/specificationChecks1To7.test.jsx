import { screen } from '@testing-library/react-native';
import { buildDoseEntry } from '../builders';
import createFakeServices from '../fakes/createFakeServices';
import { readRecords, renderApp, startApp, TODAY } from './helpers/app';
import {
  completeOnboarding,
  enterText,
  getButton,
  listResultRows,
  logInr,
  openTab,
  pressButton,
  pressButtons,
  queryHeading,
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
      'Enter an INR between 0.5 and 15.0.',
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
