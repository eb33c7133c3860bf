import { pairs } from 'd3-array';
import { buildDoseEntry } from '../../../../../test/builders';
import { getPeriodDateRange, listDates } from '../../../../domain/dateRanges';
import calculateTestGeometry, {
  listResults,
  TODAY,
} from './calculateTestGeometry';

const getDateRange = period => getPeriodDateRange(period, TODAY, '2020-01-15');

/** A number is the amount taken, and a string is a status. */
const listEntries = outcomeByDate =>
  Object.entries(outcomeByDate).map(([date, outcome]) =>
    buildDoseEntry(
      typeof outcome === 'number'
        ? { date, takenMg: outcome }
        : { date, status: outcome },
    ),
  );

const calculateDoses = (doseEntries, period) =>
  calculateTestGeometry({ doseEntries }, { dateRange: getDateRange(period) })
    .doses;

/** The amounts that the axis shows for the bars. */
const readAmounts = ({ bars, maxMg, plot }) =>
  bars.map(bar =>
    Number(((bar.height / (plot.bottom - plot.top)) * maxMg).toFixed(6)),
  );

const getCenter = bar => bar.x + bar.width / 2;

test('is absent without entries', () => {
  expect(calculateTestGeometry({}).doses).toBeNull();
});

test('is absent when includesDoses is false', () => {
  const geometry = calculateTestGeometry(
    { doseEntries: [buildDoseEntry()] },
    { includesDoses: false },
  );
  expect(geometry.doses).toBeNull();
});

test.each([
  ['days30', 'day'],
  ['days90', 'day'],
  ['months6', 'week'],
  ['year1', 'week'],
  ['all', 'month'],
])('the period %s has one bar a %s', (period, unit) => {
  expect(calculateDoses([buildDoseEntry()], period).unit).toBe(unit);
});

test('a daily bar shows the amount taken', () => {
  const entries = listEntries({
    '2027-01-04': 7.5,
    '2027-01-05': 'missed',
    '2027-01-06': 0.25,
  });
  expect(readAmounts(calculateDoses(entries, 'days30'))).toEqual([7.5, 0.25]);
});

test('a weekly bar averages the logged days from Monday to Sunday', () => {
  const entries = listEntries({
    '2026-12-28': 2,
    '2027-01-03': 4,
    '2027-01-04': 8,
  });
  expect(readAmounts(calculateDoses(entries, 'year1'))).toEqual([3, 8]);
});

test('a monthly bar averages the logged days of a calendar month', () => {
  const entries = listEntries({
    '2026-12-01': 2,
    '2026-12-31': 4,
    '2027-01-01': 8,
  });
  expect(readAmounts(calculateDoses(entries, 'all'))).toEqual([3, 8]);
});

test('an average counts missed and skipped days as 0 mg', () => {
  const entries = listEntries({
    '2027-01-04': 6,
    '2027-01-05': 'missed',
    '2027-01-06': 'skipped',
  });
  expect(readAmounts(calculateDoses(entries, 'year1'))).toEqual([2]);
});

test('the axis has a scale when no dose was taken', () => {
  const doses = calculateDoses(
    listEntries({ '2027-01-05': 'missed' }),
    'days30',
  );
  expect(doses).toMatchObject({ maxMg: 1, bars: [] });
});

test('a bar is centred under a result at noon of its day', () => {
  const { inr, doses } = calculateTestGeometry({
    results: listResults({ '2027-01-05T12:00': 2.5 }),
    doseEntries: listEntries({ '2027-01-05': 5 }),
  });
  expect(getCenter(doses.bars[0])).toBeCloseTo(inr.points[0].x);
});

test('missed and skipped days have separate marks at their dates', () => {
  const taken = calculateDoses(
    listEntries({ '2027-01-04': 5, '2027-01-05': 5, '2027-01-06': 5 }),
    'days90',
  );
  const marked = calculateDoses(
    listEntries({
      '2027-01-04': 'missed',
      '2027-01-05': 'missed',
      '2027-01-06': 'skipped',
    }),
    'days90',
  );
  const [first, second, third] = taken.bars.map(bar =>
    expect.closeTo(getCenter(bar)),
  );
  expect(marked).toMatchObject({
    missedPositions: [first, second],
    skippedPositions: [third],
  });
});

test('each of two consecutive weeks with a missed dose has a mark', () => {
  const entries = listEntries({
    '2026-12-28': 'missed',
    '2027-01-04': 'missed',
  });
  expect(calculateDoses(entries, 'year1').missedPositions).toHaveLength(2);
});

test('the marks of months that would overlap merge', () => {
  const entries = listEntries({
    '2026-11-15': 'missed',
    '2026-12-15': 'missed',
  });
  expect(calculateDoses(entries, 'all').missedPositions).toHaveLength(1);
});

test.each(['days30', 'days90', 'months6', 'year1', 'all'])(
  'the bars of %s stay in the plot and do not overlap',
  period => {
    const entries = listDates(getDateRange(period)).map(date =>
      buildDoseEntry({ date }),
    );
    const { bars, plot } = calculateDoses(entries, period);
    const edges = [
      plot.left,
      ...bars.flatMap(({ x, width }) => [x, x + width]),
      plot.right,
    ];
    const distances = pairs(edges, (left, right) => right - left);
    expect(Math.min(...distances)).toBeGreaterThan(-1e-9);
  },
);

test('a one-day range has one narrow bar in the middle', () => {
  const { doses, plot } = calculateTestGeometry(
    { doseEntries: listEntries({ [TODAY]: 5 }) },
    { dateRange: { startDate: TODAY, endDate: TODAY } },
  );
  expect(doses.bars).toMatchObject([{ width: 14 }]);
  expect(getCenter(doses.bars[0])).toBeCloseTo((plot.left + plot.right) / 2);
});
