import { extent, greatest, groups, least, nice, ticks } from 'd3-array';
import { toEpochMinute } from '../../../domain/dates';
import { interpolateInr, toMinuteInterval } from '../../../domain/resultPairs';

const AXIS_PADDING_INR = 0.2;
const AXIS_TICK_COUNT = 4;

/** With less width than this for each result, the markers are thinned out. */
const MIN_MARKER_SPACING = 10;
const MARKER_BUCKET_WIDTH = 16;

const getInr = point => point.result.inr;

/** Whole INR values that enclose every one of `values`. */
function listAxisValues(values) {
  const [minInr, maxInr] = extent(values);
  const start = Math.floor(minInr - AXIS_PADDING_INR);
  const stop = Math.ceil(maxInr + AXIS_PADDING_INR);
  const tickCount = Math.min(AXIS_TICK_COUNT, stop - start);
  return ticks(...nice(start, stop, tickCount), tickCount);
}

/** Keeps the lowest and the highest point of each bucket, so that no extreme is hidden. */
function thinPoints(points) {
  return groups(points, ({ x }) => Math.floor(x / MARKER_BUCKET_WIDTH)).flatMap(
    ([, bucket]) => [
      ...new Set([least(bucket, getInr), greatest(bucket, getInr)]),
    ],
  );
}

/**
 * @param {Object} summary From `summarizePeriod`.
 * @param {Object} plot `{left, right, top, bottom}`
 * @param {function(number): number} toX
 */
export default function calculateInrLayer(summary, plot, toX) {
  const { classifiedResults, countedPairs, targetSegments } = summary;

  // The line covers exactly the time that TTR counts, clipped to the period.
  const lineEnds = countedPairs.map(pair =>
    [pair.startMinute, pair.endMinute].map(minute => ({
      minute,
      inr: interpolateInr(pair, minute),
    })),
  );
  const axisValues = listAxisValues([
    ...classifiedResults.map(getInr),
    ...lineEnds.flat().map(({ inr }) => inr),
    ...targetSegments.flatMap(({ low, high }) => [low, high]),
  ]);
  const [minInr, maxInr] = extent(axisValues);
  const toY = inr =>
    plot.bottom -
    ((inr - minInr) / (maxInr - minInr)) * (plot.bottom - plot.top);

  const points = classifiedResults.map(classified => ({
    ...classified,
    x: toX(toEpochMinute(classified.result.measuredAt)),
    y: toY(classified.result.inr),
  }));
  const isDense = points.length * MIN_MARKER_SPACING > plot.right - plot.left;

  return {
    axisTicks: axisValues.map(value => ({ value, y: toY(value) })),
    bands: targetSegments.map(segment => {
      const { startMinute, endMinute } = toMinuteInterval(segment);
      return {
        x: toX(startMinute),
        y: toY(segment.high),
        width: toX(endMinute) - toX(startMinute),
        height: toY(segment.low) - toY(segment.high),
      };
    }),
    lineSegments: lineEnds.map(ends =>
      ends.map(({ minute, inr }) => ({ x: toX(minute), y: toY(inr) })),
    ),
    points,
    markers: isDense ? thinPoints(points) : points,
    isDense,
  };
}
