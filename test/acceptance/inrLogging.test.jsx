import { screen } from '@testing-library/react-native';
import { buildRangePeriod, buildResult } from '../builders';
import {
  readRecords,
  returnToForeground,
  startApp,
  TODAY,
} from './helpers/app';
import {
  enterText,
  getButton,
  getField,
  getRadio,
  listErrors,
  logInr,
  openTab,
  pickDate,
  pickTime,
  pressButton,
  queryButton,
  queryHeading,
  selectRadio,
} from './helpers/controls';
import { buildResults } from './helpers/records';

async function openInrForm(records) {
  const services = await startApp(records);
  await pressButton('Log INR');
  return services;
}

async function logPastResult() {
  const services = await openInrForm();
  await enterText('INR result', '2.4');
  await pickDate('Date', '2026-12-15');
  await pressButton('Save result');
  return services;
}

describe('a new result', () => {
  test('opens with focus on the value', async () => {
    await openInrForm();

    expect(getField('INR result')).toHaveProp('autoFocus', true);
  });

  test('defaults to the source that was entered last, even for an older date', async () => {
    await openInrForm({
      results: [
        buildResult({ source: 'clinic' }),
        buildResult({
          source: 'home',
          measuredAt: '2025-05-01T09:00',
          createdAt: '2027-01-09T10:00:00.000Z',
        }),
      ],
    });

    expect(getRadio('Home meter')).toBeChecked();
  });

  test('stores every field as entered', async () => {
    const services = await openInrForm();

    await enterText('INR result', ' 2,55 ');
    await pickTime('07:45');
    await selectRadio('Clinic');
    await enterText('PT (optional)', '28,5');
    await enterText('Note (optional)', 'Antibiotic\u0007s\nday 2');
    await pressButton('Save result');

    expect((await readRecords(services)).results).toMatchObject([
      {
        inr: 2.55,
        measuredAt: `${TODAY}T07:45`,
        source: 'clinic',
        ptSeconds: 28.5,
        note: 'Antibiotics\nday 2',
      },
    ]);
  });

  test('is rejected with a time in the future', async () => {
    const { storage } = await openInrForm();

    await enterText('INR result', '2.4');
    await pickTime('09:31');
    await pressButton('Save result');

    expect(listErrors()).toEqual([
      'The date and time cannot be in the future.',
    ]);
    expect(storage.writes).toEqual([]);
  });

  test('returns to the screen that opened it, with a toast', async () => {
    await startApp();
    await openTab('History');

    await logInr('2.4');

    expect(queryHeading('History')).toBeOnTheScreen();
    expect(screen.getByText('INR 2.4 saved')).toBeOnTheScreen();
  });
});

describe('the out-of-range warning', () => {
  test('waits until the value is complete', async () => {
    await openInrForm({
      rangePeriods: [buildRangePeriod({ low: 2.5, high: 3.5 })],
    });

    for (const incompleteText of ['2', '2.']) {
      await enterText('INR result', incompleteText);
      expect(screen.queryByText('Below your target range')).toBeNull();
    }
    await enterText('INR result', '2.1');

    expect(screen.getByText('Below your target range')).toBeOnTheScreen();
    expect(
      screen.getByText('Please contact your care team.'),
    ).toBeOnTheScreen();
  });

  test('shows before saving a low whole number', async () => {
    const { storage } = await startApp();

    await logInr('1');

    expect(
      screen.getByText(/below your target range.*care team/),
    ).toBeOnTheScreen();
    expect(storage.writes).toEqual([]);
  });

  test('stays on Home until a newer result is in range', async () => {
    await startApp({ results: buildResults({ '2027-01-08': 3.01 }) });
    expect(
      screen.getByText('Please contact your care team.'),
    ).toBeOnTheScreen();

    await logInr('3.0');

    expect(screen.queryByText('Please contact your care team.')).toBeNull();
  });
});

describe('the confirmation of a very high result', () => {
  test('is not requested for exactly 5.0', async () => {
    const services = await startApp();

    await logInr('5.0');

    expect((await readRecords(services)).results).toMatchObject([{ inr: 5 }]);
  });

  test('keeps the input and stores nothing when declined', async () => {
    const { storage } = await startApp();
    await logInr('5.01');

    await pressButton('Change it');

    expect(getField('INR result')).toHaveDisplayValue('5.01');
    expect(storage.writes).toEqual([]);
  });
});

describe('Add another past result', () => {
  test('is not offered after a result for today', async () => {
    await startApp();

    await logInr('2.4');

    expect(screen.getByText('INR 2.4 saved')).toBeOnTheScreen();
    expect(queryButton('Add another past result')).toBeNull();
  });

  test('opens a form that cannot be saved without a date', async () => {
    const services = await logPastResult();

    await pressButton('Add another past result');
    await enterText('INR result', '2.8');
    await pressButton('Save result');

    expect(listErrors()).toEqual(['Choose a date.']);
    expect((await readRecords(services)).results).toHaveLength(1);
  });

  test('keeps the date empty on return to the foreground', async () => {
    await logPastResult();
    await pressButton('Add another past result');

    await returnToForeground(`${TODAY}T11:00`);

    expect(getButton('Date: Choose a date')).toBeOnTheScreen();
  });

  test('adds a second record instead of replacing the first', async () => {
    const services = await logPastResult();

    await pressButton('Add another past result');
    await enterText('INR result', '2.8');
    await pickDate('Date', '2026-12-01');
    await pressButton('Save result');

    expect((await readRecords(services)).results).toMatchObject([
      { inr: 2.8, measuredAt: expect.stringContaining('2026-12-01') },
      { inr: 2.4, measuredAt: expect.stringContaining('2026-12-15') },
    ]);
  });
});
