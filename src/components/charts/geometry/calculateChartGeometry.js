import calculateDoseLayer from './doseLayer';
import calculateInrLayer from './inrLayer';
import { createTimeScale, estimateLabelWidth, listTimeTicks } from './timeAxis';

const WIDEST_AXIS_LABEL = '15.0';
const RIGHT_MARGIN = 8;
const DOSE_HEIGHT_FRACTION = 0.14;
const DOSE_MARKS_HEIGHT = 20;

/**
 * Every position of the trend chart, in points from its top left corner.
 *
 * @param {Object} input
 * @param {Object} input.summary From `summarizePeriod`.
 * @param {boolean} input.includesDoses
 * @param {number} input.width
 * @param {number} input.height
 * @param {number} input.fontSize
 * @param {Object} input.locale Formats the labels of the time axis.
 */
export default function calculateChartGeometry({
  summary,
  includesDoses,
  width,
  height,
  fontSize,
  locale,
}) {
  const { dateRange, doseEntries } = summary;
  const columns = {
    left: estimateLabelWidth(WIDEST_AXIS_LABEL, fontSize) + 6,
    right: width - RIGHT_MARGIN,
  };
  const toX = createTimeScale(dateRange, columns);
  const timeAxisTop = height - fontSize * 1.5;

  const doseBottom = timeAxisTop - DOSE_MARKS_HEIGHT;
  const dosePlot = {
    ...columns,
    top: doseBottom - height * DOSE_HEIGHT_FRACTION,
    bottom: doseBottom,
  };
  const hasDoses = includesDoses && doseEntries.length > 0;
  const plot = {
    ...columns,
    top: fontSize * 0.8,
    // The doses' title takes the space between the two plots.
    bottom: hasDoses ? dosePlot.top - fontSize * 3 : timeAxisTop - fontSize / 2,
  };

  return {
    width,
    height,
    fontSize,
    plot,
    timeAxisTop,
    timeTicks: listTimeTicks({ dateRange, plot, width, fontSize, locale }),
    inr: calculateInrLayer(summary, plot, toX),
    doses: hasDoses ? calculateDoseLayer(summary, dosePlot, toX) : null,
  };
}
