import { fireEvent, screen } from '@testing-library/react-native';
import { addDays } from '../../src/domain/dates';
import { buildDoseEntry, buildResult } from '../builders';
import { dispatchEvents, startApp, TODAY } from './helpers/app';
import {
  enterText,
  getRadio,
  openTab,
  pressButton,
  pressButtons,
  selectRadio,
} from './helpers/controls';
import { buildResults, buildThirtyYears } from './helpers/records';

const MAX_SVG_ELEMENT_COUNT = 400;
const PERIOD_LABELS = ['30 days', '90 days', '6 months', '1 year', 'All'];

const getChart = () => screen.getByRole('img', { name: /^Chart for/ });

async function openTrends(records) {
  await startApp(records);
  await openTab('Trends');
}

function touchChart(eventName, locationX) {
  return dispatchEvents(() =>
    fireEvent(getChart(), eventName, {
      nativeEvent: { locationX, locationY: 80 },
    }),
  );
}

describe('periods', () => {
  test('each period counts the tests from its first day', async () => {
    await openTrends({
      results: buildResults({
        '2026-01-10': 2.5,
        '2026-01-11': 2.5,
        '2026-07-10': 2.5,
        '2026-07-11': 2.5,
        '2026-10-12': 2.5,
        '2026-10-13': 2.5,
        '2026-12-11': 2.5,
        '2026-12-12': 2.5,
      }),
    });
    const testCounts = [];

    for (const label of PERIOD_LABELS) {
      await selectRadio(label);
      testCounts.push(screen.getByText(/^\d+ of \d+$/).props.children);
    }

    expect(testCounts).toEqual([
      '1 of 1',
      '3 of 3',
      '5 of 5',
      '7 of 7',
      '8 of 8',
    ]);
  });

  test('the Home tile opens 90 days, whatever was selected before', async () => {
    await openTrends({ results: [buildResult()] });
    await selectRadio('1 year');

    await openTab('Home');
    await pressButton(/^Time in range/);

    expect(getRadio('90 days')).toBeChecked();
  });

  test('with 30 years of records, the chart has at most 400 SVG elements in each', async () => {
    await openTrends(buildThirtyYears());

    for (const label of PERIOD_LABELS) {
      await selectRadio(label);
      const elementCount = getChart().findAll(({ type }) =>
        /^RNSVG/.test(type),
      ).length;
      expect(elementCount).toBeGreaterThan(0);
      expect(elementCount).toBeLessThanOrEqual(MAX_SVG_ELEMENT_COUNT);
    }
  });
});

describe('the chart', () => {
  const results = buildResults({
    '2026-10-20': 1.6,
    '2026-12-01': 15,
    '2027-01-08': 2.4,
  });

  test('selects the latest result at first, then the one nearest to a touch or drag', async () => {
    await openTrends({ results });
    expect(screen.getByText('INR 2.4')).toBeOnTheScreen();

    await touchChart('responderGrant', 0);
    expect(screen.getByText('INR 1.6')).toBeOnTheScreen();
    await touchChart('responderMove', 190);

    expect(screen.getByText('INR 15.0')).toBeOnTheScreen();
    expect(screen.getByText(/1 Dec · Lab$/)).toBeOnTheScreen();
    expect(screen.getByText('High')).toBeOnTheScreen();
  });

  test('has a spoken summary', async () => {
    await openTrends({ results });

    expect(getChart()).toHaveAccessibleName(
      /3 INR results, from 1\.6 to 15\.0\. The latest is 2\.4\./,
    );
  });
});

describe('figures', () => {
  const results = buildResults({ '2026-12-30': 2, '2027-01-09': 4 });

  test.each([
    ['no result', []],
    ['one result', [buildResult()]],
  ])('with %s there is no TTR', async (name, fewResults) => {
    await openTrends({ results: fewResults });

    expect(
      screen.getByText('Need at least two results for TTR.'),
    ).toBeOnTheScreen();
  });

  test('with doses only, each status is counted', async () => {
    await openTrends({
      doseEntries: ['taken', 'taken', 'missed', 'skipped'].map((status, age) =>
        buildDoseEntry({ date: addDays(TODAY, -age), status }),
      ),
    });

    expect(
      screen.getByLabelText('Doses, 2 taken, 1 missed · 1 skipped'),
    ).toBeOnTheScreen();
    expect(getChart()).toBeOnTheScreen();
  });

  test('two results of one day cover "less than a day"', async () => {
    await openTrends({
      results: [buildResult(), buildResult({ measuredAt: '2027-01-08T17:00' })],
    });

    expect(screen.getByText('of less than a day counted')).toBeOnTheScreen();
  });

  test('a result before the period is one of the two that TTR needs', async () => {
    await openTrends({
      results: [
        buildResult({ measuredAt: '2026-12-02T00:00', inr: 1 }),
        buildResult({ measuredAt: '2026-12-22T00:00', inr: 3 }),
      ],
    });

    await selectRadio('30 days');

    expect(screen.getByText('100% in range')).toBeOnTheScreen();
    expect(screen.getByText('of 10 days counted')).toBeOnTheScreen();
  });

  test('editing a result updates the TTR at once', async () => {
    await openTrends({ results });

    await openTab('History');
    await pressButton(/^INR 4\.0/);
    await enterText('INR result', '3.25');
    await pressButton('Save result');
    await openTab('Trends');

    expect(screen.getByText('80% in range')).toBeOnTheScreen();
  });

  test('correcting the target updates the shares at once', async () => {
    await openTrends({ results });

    await openTab('Home');
    await pressButtons('Settings', /^Target range/, /^Entered incorrectly/);
    await enterText('Low', '2.5');
    await pressButtons('Save range', 'Back', 'Back');
    await openTab('Trends');

    for (const share of ['25% low', '25% in range', '50% high']) {
      expect(screen.getByText(share)).toBeOnTheScreen();
    }
  });

  test('the method screen lists the gaps of the period, and not one of 56 days', async () => {
    await openTrends({
      results: buildResults({
        '2026-03-01': 2.5,
        '2026-08-01': 2.5,
        '2026-11-01': 2.5,
        '2026-12-27': 2.5,
      }),
    });

    await pressButton('How this is calculated');

    expect(screen.getAllByText(/days between tests$/)).toHaveLength(1);
    expect(screen.getByText('1 Aug 2026 – 1 Nov 2026')).toBeOnTheScreen();
    expect(screen.getByText('92 days between tests')).toBeOnTheScreen();
  });
});
