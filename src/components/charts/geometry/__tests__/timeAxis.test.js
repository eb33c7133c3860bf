import { pairs } from 'd3-array';
import fc from 'fast-check';
import createLocale from '../../../../../test/createLocale';
import { getPeriodDateRange, PERIODS } from '../../../../domain/dateRanges';
import { addDays } from '../../../../domain/dates';
import { LANGUAGES } from '../../../../i18n/languages';
import { estimateLabelWidth } from '../timeAxis';
import calculateTestGeometry, {
  listResults,
  TODAY,
} from './calculateTestGeometry';

const listLabels = (dateRange, overrides) =>
  calculateTestGeometry({}, { dateRange, ...overrides }).timeTicks.map(
    tick => tick.label,
  );

const dateRangeArbitrary = fc
  .tuple(
    fc.integer({ min: 0, max: 365 }).map(dayCount => addDays(TODAY, dayCount)),
    fc.constantFrom(...PERIODS),
    // The length of the period `all`: days, months or decades.
    fc.oneof(...[30, 1000, 20000].map(max => fc.nat({ max }))),
  )
  .map(([today, period, dayCount]) =>
    getPeriodDateRange(period, today, addDays(today, -dayCount)),
  );

const chartArbitrary = fc.record({
  dateRange: dateRangeArbitrary,
  width: fc.integer({ min: 256, max: 460 }),
  fontSize: fc.constantFrom(11, 12, 13.8, 15.6),
});

test.each([
  ['days30', ['14 Dec', '21 Dec', '28 Dec', '4 Jan']],
  ['days90', ['Nov', 'Dec', 'Jan']],
  ['months6', ['Aug', 'Sept', 'Oct', 'Nov', 'Dec', 'Jan']],
  ['year1', ['Mar', 'May', 'Jul', 'Sept', 'Nov', '2027']],
  ['all', ['2000', '2005', '2010', '2015', '2020', '2025']],
])('the period %s has the labels %j', (period, expected) => {
  expect(listLabels(getPeriodDateRange(period, TODAY, '1997-01-18'))).toEqual(
    expected,
  );
});

test('a one-day range is labelled with its full date', () => {
  expect(listLabels({ startDate: TODAY, endDate: TODAY })).toEqual([
    '10 Jan 2027',
  ]);
});

test('a range without room for two labels is labelled with its middle date', () => {
  const dateRange = { startDate: '2026-12-22', endDate: '2027-01-03' };
  expect(listLabels(dateRange, { width: 256, fontSize: 15.6 })).toEqual([
    '28 Dec 2026',
  ]);
});

test('a tick is at noon of its date', () => {
  const { timeTicks, inr } = calculateTestGeometry(
    { results: listResults({ '2026-12-21T12:00': 2.5 }) },
    { dateRange: getPeriodDateRange('days30', TODAY) },
  );
  expect(timeTicks.find(tick => tick.label === '21 Dec').x).toBeCloseTo(
    inr.points[0].x,
  );
});

test.each(Object.keys(LANGUAGES))(
  'labels in %s exist, stay in the chart and do not overlap',
  language => {
    const locale = createLocale({ language });
    fc.assert(
      fc.property(chartArbitrary, chart => {
        const { timeTicks } = calculateTestGeometry({}, { ...chart, locale });
        const labelEdges = timeTicks.flatMap(({ x, label }) => {
          const halfWidth = estimateLabelWidth(label, chart.fontSize) / 2;
          return [x - halfWidth, x + halfWidth];
        });
        const distances = pairs(
          [0, ...labelEdges, chart.width],
          (left, right) => right - left,
        );
        expect(timeTicks).not.toHaveLength(0);
        expect(Math.min(...distances)).toBeGreaterThanOrEqual(0);
      }),
      { numRuns: 200, seed: 1 },
    );
  },
);
