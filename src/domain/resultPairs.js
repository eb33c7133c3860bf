import { pairs } from 'd3-array';
import { MINUTES_PER_DAY, toEpochMinute } from './dates';
import { compareResults } from './inrResults';

/** A pair whose calendar dates are further apart than this is excluded from TTR. */
export const MAX_PAIR_GAP_DAYS = 56;

const toDayIndex = point => Math.floor(point.minute / MINUTES_PER_DAY);

/** `dateRange` as a half-open interval of epoch minutes, including its last day in full. */
export function toMinuteInterval({ startDate, endDate }) {
  return {
    startMinute: toEpochMinute(startDate),
    endMinute: toEpochMinute(endDate) + MINUTES_PER_DAY,
  };
}

/**
 * Lists the pairs of consecutive results that span some time inside `dateRange`.
 *
 * @returns {Array<{first, second, startMinute, endMinute, isExcluded}>} `first` and `second`
 *   are `{result, minute}`; `startMinute` and `endMinute` are clipped to `dateRange`.
 */
export function listResultPairs(results, dateRange) {
  const interval = toMinuteInterval(dateRange);
  const points = [...results]
    .sort(compareResults)
    .map(result => ({ result, minute: toEpochMinute(result.measuredAt) }));

  return pairs(points, (first, second) => ({
    first,
    second,
    isExcluded: toDayIndex(second) - toDayIndex(first) > MAX_PAIR_GAP_DAYS,
    startMinute: Math.max(first.minute, interval.startMinute),
    endMinute: Math.min(second.minute, interval.endMinute),
  })).filter(pair => pair.endMinute > pair.startMinute);
}

/** The INR at `minute` on the straight line between the two results of `pair`. */
export function interpolateInr({ first, second }, minute) {
  const fraction = (minute - first.minute) / (second.minute - first.minute);
  return first.result.inr + (second.result.inr - first.result.inr) * fraction;
}
