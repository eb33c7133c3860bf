import { max, mean } from 'd3-array';
import { getDoseChartUnit } from '../../../domain/dateRanges';
import {
  addDays,
  addMonths,
  getMonthStart,
  getWeekStart,
  toEpochMinute,
} from '../../../domain/dates';

const BUCKET_BY_UNIT = {
  day: { getStart: date => date, getNextStart: start => addDays(start, 1) },
  week: { getStart: getWeekStart, getNextStart: start => addDays(start, 7) },
  month: {
    getStart: getMonthStart,
    getNextStart: start => addMonths(start, 1),
  },
};

const MAX_BAR_WIDTH = 14;
const BAR_FILL_FRACTION = 0.72;

/** Narrower slots are filled completely, since a gap would be less than a pixel. */
const MIN_GAPPED_SLOT_WIDTH = 2;

/** Marks of months that are closer than this merge into one. */
const MIN_MARK_SPACING = 8;

/** Groups sorted entries, with date arithmetic once per bucket rather than once per entry. */
function listBuckets(doseEntries, { getStart, getNextStart }) {
  const buckets = [];
  for (const entry of doseEntries) {
    if (buckets.length === 0 || entry.date >= buckets.at(-1).nextStart) {
      const start = getStart(entry.date);
      buckets.push({ start, nextStart: getNextStart(start), entries: [] });
    }
    buckets.at(-1).entries.push(entry);
  }
  return buckets;
}

function listMarkPositions(slots, status, minSpacing) {
  const positions = [];
  for (const { center, entries } of slots) {
    const hasRoom = center - (positions.at(-1) ?? -Infinity) >= minSpacing;
    if (hasRoom && entries.some(entry => entry.status === status)) {
      positions.push(center);
    }
  }
  return positions;
}

/**
 * One bar for each day, week or month: the mean dose of its logged days, in which a missed or
 * skipped day counts as 0 mg.
 *
 * @param {Object} summary From `summarizePeriod`.
 * @param {Object} plot `{left, right, top, bottom}`
 * @param {function(number): number} toX
 */
export default function calculateDoseLayer(summary, plot, toX) {
  const unit = getDoseChartUnit(summary.dateRange);
  const slots = listBuckets(summary.doseEntries, BUCKET_BY_UNIT[unit]).map(
    ({ start, nextStart, entries }) => {
      const left = Math.max(plot.left, toX(toEpochMinute(start)));
      const right = Math.min(plot.right, toX(toEpochMinute(nextStart)));
      return {
        center: (left + right) / 2,
        slotWidth: right - left,
        entries,
        meanMg: mean(entries, entry => entry.takenMg ?? 0),
      };
    },
  );
  // A multiple of 0.5 mg keeps the axis label short.
  const maxMg = Math.ceil(max(slots, slot => slot.meanMg) * 2) / 2 || 1;
  const markSpacing = unit === 'month' ? MIN_MARK_SPACING : 0;

  return {
    plot,
    unit,
    maxMg,
    bars: slots
      .filter(({ meanMg }) => meanMg > 0)
      .map(({ center, slotWidth, meanMg }) => {
        const width =
          slotWidth < MIN_GAPPED_SLOT_WIDTH
            ? slotWidth
            : Math.min(MAX_BAR_WIDTH, slotWidth * BAR_FILL_FRACTION);
        const height = (meanMg / maxMg) * (plot.bottom - plot.top);
        return {
          x: center - width / 2,
          y: plot.bottom - height,
          width,
          height,
        };
      }),
    missedPositions: listMarkPositions(slots, 'missed', markSpacing),
    skippedPositions: listMarkPositions(slots, 'skipped', markSpacing),
  };
}
