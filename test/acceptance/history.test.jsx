import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import { FlatList } from 'react-native';
import { addDays } from '../../src/domain/dates';
import { LANGUAGES } from '../../src/i18n/languages';
import { buildDoseEntry, buildProfile, buildResult } from '../builders';
import { dispatchEvents, readRecords, startApp, TODAY } from './helpers/app';
import {
  enterText,
  listDoseRows,
  listResultRows,
  openTab,
  pickDate,
  pressButton,
  pressButtons,
  queryHeading,
  selectRadio,
} from './helpers/controls';
import { buildResults, buildThirtyYears } from './helpers/records';

const MAX_MOUNTED_ROW_COUNT = 60;

async function openHistory(records) {
  const services = await startApp(records);
  await openTab('History');
  return services;
}

const getList = () => screen.UNSAFE_getByType(FlatList);

// The test renderer has no layout, so the list cannot detect its end by itself.
const reachListEnd = () =>
  dispatchEvents(() => fireEvent(getList(), 'endReached'));

test('results are newest first across years, and two of one day are both kept', async () => {
  await openHistory({
    results: [
      buildResult({ measuredAt: '2026-12-31T09:00', inr: 1.8 }),
      buildResult({ measuredAt: '2027-01-08T08:00', inr: 3.25 }),
      buildResult({ measuredAt: '2027-01-08T17:00', inr: 3, ptSeconds: 34.5 }),
    ],
  });

  expect(listResultRows()).toEqual([
    'INR 3.0, In range, 8 Jan 2027, 17:00 · Lab · PT 34.5 s',
    'INR 3.25, High, 8 Jan 2027, 08:00 · Lab',
    'INR 1.8, Low, 31 Dec 2026, 09:00 · Lab',
  ]);
});

test('doses are newest first, including a pause in the future', async () => {
  await openHistory({
    doseEntries: [
      buildDoseEntry({ date: '2027-01-07', takenMg: 0.5 }),
      buildDoseEntry({ date: '2027-01-08', status: 'missed' }),
      buildDoseEntry({ date: '2027-01-20', status: 'skipped' }),
    ],
  });

  await selectRadio('Doses');

  expect(listDoseRows()).toEqual([
    '20 Jan 2027, Skipped · 5 mg planned',
    '8 Jan 2027, Missed · 5 mg planned',
    '0.5 mg, 7 Jan 2027, Taken · 5 mg planned',
  ]);
});

test('an edit changes the result in place and keeps its other fields', async () => {
  const result = buildResult({
    ptSeconds: 30,
    source: 'home',
    note: 'Fasting',
  });
  const services = await openHistory({ results: [result] });

  await pressButton(/^INR 2\.5/);
  await enterText('INR result', '2.9');
  await pressButton('Save result');

  expect(listResultRows()).toEqual([expect.stringContaining('INR 2.9')]);
  expect((await readRecords(services)).results).toEqual([
    { ...result, inr: 2.9, updatedAt: expect.stringContaining(TODAY) },
  ]);
});

test('in German, an unchanged edit keeps the decimals of the result', async () => {
  const { tabs, inr } = LANGUAGES.de.translation;
  const services = await startApp({
    profile: buildProfile({ language: 'de' }),
    results: [buildResult({ inr: 2.55, ptSeconds: 28.5 })],
  });

  await openTab(tabs.history);
  await pressButtons(/^INR 2,55/, inr.save);

  expect((await readRecords(services)).results).toMatchObject([
    { inr: 2.55, ptSeconds: 28.5, updatedAt: expect.stringContaining(TODAY) },
  ]);
});

test('cancelling the delete dialog keeps the result', async () => {
  const { storage } = await openHistory({ results: [buildResult()] });

  await pressButtons(/^INR 2\.5/, 'Delete result', 'Cancel');

  expect(queryHeading('Edit result')).toBeOnTheScreen();
  expect(storage.writes).toEqual([]);
});

test('deleting the only dose leaves the empty state', async () => {
  await openHistory({ doseEntries: [buildDoseEntry()] });

  await selectRadio('Doses');
  await pressButtons(/^5 mg, 8 Jan 2027/, 'Delete dose', 'Delete');

  expect(queryHeading('No doses yet')).toBeOnTheScreen();
});

test('the filter includes both of its dates', async () => {
  await openHistory({
    results: buildResults({
      '2026-11-30': 2.1,
      '2026-12-01': 2.2,
      '2026-12-31': 2.3,
      '2027-01-01': 2.4,
    }),
  });

  await pressButton(/^Filter by date/);
  await pickDate('From', '2026-12-01');
  await pickDate('To', '2026-12-31');
  await pressButton('Done');

  expect(listResultRows()).toEqual([
    expect.stringContaining('INR 2.3'),
    expect.stringContaining('INR 2.2'),
  ]);
});

test('a filter without matches says so and offers all dates', async () => {
  await openHistory({ results: buildResults({ '2026-06-01': 2.4 }) });

  await pressButton(/^Filter by date/);
  await selectRadio('30 days');
  await pressButton('Done');
  expect(queryHeading('Nothing in these dates')).toBeOnTheScreen();
  await pressButton('Show all dates');

  expect(listResultRows()).toHaveLength(1);
});

test('with 30 years of records, each list mounts at most 60 rows', async () => {
  await openHistory(buildThirtyYears());
  const resultRowCount = listResultRows().length;
  await selectRadio('Doses');
  const doseRowCount = listDoseRows().length;

  for (const rowCount of [resultRowCount, doseRowCount]) {
    expect(rowCount).toBeGreaterThan(0);
    expect(rowCount).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
  }
});

test('reaching the end loads further pages until every dose is listed once', async () => {
  const doseEntries = range(120).map(age =>
    buildDoseEntry({ date: addDays(TODAY, -age) }),
  );
  await openHistory({ doseEntries });
  await selectRadio('Doses');
  expect(getList().props.data.length).toBeLessThan(doseEntries.length);

  await reachListEnd();
  await reachListEnd();

  expect(getList().props.data).toEqual(doseEntries);
});
