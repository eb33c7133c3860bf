import { screen } from '@testing-library/react-native';
import { buildRangePeriod } from '../builders';
import { readRecords, startApp, TODAY, YESTERDAY } from './helpers/app';
import {
  enterText,
  listErrors,
  listResultRows,
  openTab,
  pickDate,
  pressButton,
  pressButtons,
} from './helpers/controls';
import { buildResults } from './helpers/records';

const buildTargetHistory = () => [
  buildRangePeriod({ startDate: '2026-06-01', endDate: '2026-12-31' }),
  buildRangePeriod({ startDate: '2027-01-01', low: 2.5, high: 3.5 }),
];

async function openTargetScreen(records) {
  const services = await startApp(records);
  await pressButtons('Settings', /^Target range/);
  return services;
}

async function saveTarget(rowName, low, high) {
  await pressButton(rowName);
  await enterText('Low', low);
  await enterText('High', high);
  await pressButton('Save range');
}

test('a change closes the current period yesterday and opens one today', async () => {
  const services = await openTargetScreen();

  await saveTarget(/^Changed from today/, '2,5', '3,5');

  expect((await readRecords(services)).rangePeriods).toMatchObject([
    { low: 2, high: 3, endDate: YESTERDAY },
    { low: 2.5, high: 3.5, startDate: TODAY, endDate: null },
  ]);
});

test('a second change on one day replaces the period of that day', async () => {
  const services = await openTargetScreen({
    rangePeriods: [
      buildRangePeriod({ endDate: YESTERDAY }),
      buildRangePeriod({ startDate: TODAY, low: 2.5, high: 3.5 }),
    ],
  });

  await saveTarget(/^Changed from today/, '3', '4');

  expect((await readRecords(services)).rangePeriods).toMatchObject([
    { low: 2, high: 3 },
    { low: 3, high: 4, startDate: TODAY },
  ]);
});

test('a change on the day of onboarding keeps the first target for earlier results', async () => {
  await openTargetScreen({
    rangePeriods: [buildRangePeriod({ startDate: TODAY })],
    results: buildResults({ [YESTERDAY]: 2.2, [TODAY]: 2.2 }),
  });

  await saveTarget(/^Changed from today/, '2.5', '3.5');
  await pressButtons('Back', 'Back');
  await openTab('History');

  expect(listResultRows()).toEqual([
    expect.stringContaining('Low, 10 Jan 2027'),
    expect.stringContaining('In range, 9 Jan 2027'),
  ]);
});

test('saving unchanged bounds creates no period', async () => {
  const rangePeriods = [buildRangePeriod()];
  const services = await openTargetScreen({ rangePeriods });

  await pressButtons(/^Changed from today/, 'Save range');

  expect((await readRecords(services)).rangePeriods).toEqual(rangePeriods);
});

test('correcting a past period changes it in place', async () => {
  const [pastPeriod, currentPeriod] = buildTargetHistory();
  const services = await openTargetScreen({
    rangePeriods: [pastPeriod, currentPeriod],
  });

  await saveTarget(/Until 31 Dec 2026/, '1.5', '2.5');

  expect((await readRecords(services)).rangePeriods).toEqual([
    { ...pastPeriod, low: 1.5, high: 2.5 },
    currentPeriod,
  ]);
});

test.each([
  ['0.9', '3'],
  ['2', '5.1'],
])(
  'the bounds %s and %s are rejected for exceeding 1.0 to 5.0',
  async (low, high) => {
    const { storage } = await openTargetScreen();

    await saveTarget(/^Changed from today/, low, high);

    expect(listErrors()).toEqual(['Enter a value between 1.0 and 5.0.']);
    expect(storage.writes).toEqual([]);
  },
);

test('a badge uses the range of its date, and the earliest range before that', async () => {
  await startApp({
    rangePeriods: buildTargetHistory(),
    results: buildResults({
      '2025-03-01': 2.2,
      '2026-12-31': 2.2,
      '2027-01-01': 2.2,
    }),
  });

  await openTab('History');

  expect(listResultRows()).toEqual([
    expect.stringContaining('Low, 1 Jan 2027'),
    expect.stringContaining('In range, 31 Dec 2026'),
    expect.stringContaining('In range, 1 Mar 2025'),
  ]);
});

test('the warning in the INR form follows the range of the chosen date', async () => {
  await startApp({ rangePeriods: buildTargetHistory() });
  await pressButton('Log INR');
  await enterText('INR result', '3.2');
  expect(screen.queryByText('Above your target range')).toBeNull();

  await pickDate('Date', '2026-12-31');

  expect(screen.getByText('Above your target range')).toBeOnTheScreen();
});
