import { extent, pairs, range } from 'd3-array';
import createLongRecords from '../../../../../dev/scenarios/createLongRecords';
import { buildDoseEntry, buildRangePeriod } from '../../../../../test/builders';
import { getPeriodDateRange } from '../../../../domain/dateRanges';
import calculateTestGeometry, {
  listResults,
  TODAY,
} from './calculateTestGeometry';

/** The INR that the axis shows at `y`. */
function readInr({ axisTicks: [first, second] }, y) {
  return (
    first.value +
    ((y - first.y) / (second.y - first.y)) * (second.value - first.value)
  );
}

describe('axis', () => {
  // 0.5 to 15.
  const INR_VALUES = range(0.5, 15.5, 0.5);

  test.each([
    { low: 2, high: 3 },
    { low: 1, high: 1.1 },
    { low: 4.9, high: 5 },
  ])('contains every result and the band $low to $high', target => {
    for (const inr of INR_VALUES) {
      const geometry = calculateTestGeometry({
        rangePeriods: [buildRangePeriod(target)],
        results: listResults({ '2027-01-02T09:00': inr }),
      });
      const {
        points: [point],
        bands: [band],
      } = geometry.inr;
      const [top, bottom] = extent([point.y, band.y, band.y + band.height]);
      expect(top).toBeGreaterThan(geometry.plot.top);
      expect(bottom).toBeLessThan(geometry.plot.bottom);
    }
  });

  test('keeps its labels apart at the largest font size', () => {
    const fontSize = 15.6;
    for (const inr of INR_VALUES) {
      const geometry = calculateTestGeometry(
        {
          results: listResults({ '2027-01-02T09:00': inr }),
          doseEntries: [buildDoseEntry()],
        },
        { fontSize },
      );
      const distances = pairs(
        geometry.inr.axisTicks,
        (lower, upper) => lower.y - upper.y,
      );
      expect(Math.min(...distances)).toBeGreaterThanOrEqual(fontSize);
    }
  });

  test('positions INR 0.5 and 15 at their values', () => {
    const { inr } = calculateTestGeometry({
      results: listResults({ '2027-01-02T09:00': 0.5, '2027-01-08T09:00': 15 }),
    });
    expect(inr.points.map(({ y }) => readInr(inr, y))).toEqual([
      expect.closeTo(0.5),
      expect.closeTo(15),
    ]);
  });

  test('contains a line that enters from a high result before the period', () => {
    const { inr, plot } = calculateTestGeometry({
      results: listResults({ '2026-12-31T09:00': 12, '2027-01-08T09:00': 2.5 }),
    });
    expect(inr.lineSegments[0][0].y).toBeGreaterThan(plot.top);
  });
});

describe('line', () => {
  const YEAR = { dateRange: getPeriodDateRange('year1', TODAY) };

  test('joins results 56 days apart and breaks between results 57 days apart', () => {
    const { inr } = calculateTestGeometry(
      {
        results: listResults({
          '2026-06-01T09:00': 2,
          '2026-07-27T18:00': 3,
          '2026-09-22T09:00': 2,
          '2026-10-01T09:00': 3,
        }),
      },
      YEAR,
    );
    const [first, second, third, fourth] = inr.points.map(({ x, y }) => ({
      x,
      y,
    }));
    expect(inr.lineSegments).toEqual([
      [first, second],
      [third, fourth],
    ]);
  });

  test("is clipped to the period's ends at the interpolated values", () => {
    const { inr, plot } = calculateTestGeometry({
      results: listResults({ '2026-12-27T00:00': 2, '2027-01-16T00:00': 4 }),
    });
    const ends = inr.lineSegments
      .flat()
      .map(({ x, y }) => [x, readInr(inr, y)]);
    expect(ends).toEqual([
      [plot.left, expect.closeTo(2.5)],
      [expect.closeTo(plot.right), expect.closeTo(3.5)],
    ]);
  });

  test('does not extend beyond a single result', () => {
    const { inr } = calculateTestGeometry({
      results: listResults({ '2027-01-05T09:00': 2.5 }),
    });
    expect(inr.lineSegments).toEqual([]);
  });
});

test('the band steps at the start of the day of a target change', () => {
  const { inr, plot } = calculateTestGeometry({
    rangePeriods: [
      buildRangePeriod({ endDate: '2027-01-05' }),
      buildRangePeriod({ low: 2.5, high: 3.5, startDate: '2027-01-06' }),
    ],
  });
  const middle = (plot.left + plot.right) / 2;
  const bounds = inr.bands.map(({ x, y, width, height }) => [
    x,
    x + width,
    readInr(inr, y + height),
    readInr(inr, y),
  ]);
  expect(bounds).toEqual(
    [
      [plot.left, middle, 2, 3],
      [middle, plot.right, 2.5, 3.5],
    ].map(values => values.map(value => expect.closeTo(value))),
  );
});

test('a one-day range positions a result by its time', () => {
  const { inr, plot } = calculateTestGeometry(
    { results: listResults({ '2027-01-10T12:00': 2.5 }) },
    { dateRange: { startDate: TODAY, endDate: TODAY } },
  );
  expect(inr.points[0].x).toBeCloseTo((plot.left + plot.right) / 2);
});

describe('markers', () => {
  test('show every result when there is room', () => {
    const { inr } = calculateTestGeometry({
      results: listResults({
        '2027-01-05T09:00': 2,
        '2027-01-05T10:00': 2.5,
        '2027-01-05T11:00': 3,
      }),
    });
    expect(inr.markers).toHaveLength(3);
  });

  describe('over thirty years', () => {
    const records = createLongRecords(TODAY, { yearCount: 30 });
    const { inr } = calculateTestGeometry(records, {
      dateRange: { startDate: '1997-01-01', endDate: TODAY },
    });

    test('thin out, while every result stays selectable', () => {
      expect(inr.markers.length).toBeLessThan(50);
      expect(inr.points).toHaveLength(records.results.length);
    });

    test('keep the lowest and the highest result', () => {
      expect(extent(inr.markers, marker => marker.result.inr)).toEqual(
        extent(records.results, result => result.inr),
      );
    });
  });
});
