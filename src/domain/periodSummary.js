import { greatest, least, rollup, sum } from 'd3-array';
import { isInDateRange } from './dateRanges';
import { MINUTES_PER_DAY } from './dates';
import { classifyResult, getResultDate } from './inrResults';
import { listTargetSegments } from './rangePeriods';
import { listResultPairs } from './resultPairs';
import { calculatePairsTtr, getRangeShares, roundHalfUp } from './ttr';

function summarizeTests(classifiedResults) {
  const count = classifiedResults.length;
  const inRangeCount = classifiedResults.filter(
    ({ rangeStatus }) => rangeStatus === 'inRange',
  ).length;
  return {
    count,
    inRangeCount,
    inRangePercent: count ? roundHalfUp((inRangeCount / count) * 100) : null,
    lowest: least(classifiedResults, ({ result }) => result.inr)?.result,
    highest: greatest(classifiedResults, ({ result }) => result.inr)?.result,
  };
}

function countDoses(doseEntries) {
  const countByStatus = rollup(
    doseEntries,
    entries => entries.length,
    entry => entry.status,
  );
  return {
    taken: 0,
    missed: 0,
    skipped: 0,
    ...Object.fromEntries(countByStatus),
  };
}

/**
 * Every figure that Home, Trends and the report show for a date range.
 *
 * @param {Object} input
 * @param {Array} input.results Sorted: those in `dateRange` and the nearest on each side.
 * @param {Array} input.doseEntries Sorted: those in `dateRange`.
 * @param {Array} input.rangePeriods Sorted.
 * @param {{startDate: string, endDate: string}} input.dateRange
 */
export function summarizePeriod({
  results,
  doseEntries,
  rangePeriods,
  dateRange,
}) {
  const isInPeriod = result => isInDateRange(getResultDate(result), dateRange);
  const classifiedResults = results
    .filter(isInPeriod)
    .map(result => classifyResult(result, rangePeriods));
  const resultPairs = listResultPairs(results, dateRange);
  const countedPairs = resultPairs.filter(pair => !pair.isExcluded);
  const ttr = calculatePairsTtr(resultPairs, rangePeriods, dateRange);

  return {
    dateRange,
    classifiedResults,
    doseEntries,
    targetSegments: listTargetSegments(rangePeriods, dateRange),
    countedPairs,
    ttr,
    rangeShares: getRangeShares(ttr),
    daysCounted:
      sum(countedPairs, pair => pair.endMinute - pair.startMinute) /
      MINUTES_PER_DAY,
    excludedGaps: resultPairs
      .filter(pair => pair.isExcluded)
      .map(({ first, second }) => ({
        startDate: getResultDate(first.result),
        endDate: getResultDate(second.result),
      })),
    // Results outside the date range on which the TTR depends.
    boundaryResults: [countedPairs[0]?.first, countedPairs.at(-1)?.second]
      .map(point => point?.result)
      .filter(result => result && !isInPeriod(result)),
    tests: summarizeTests(classifiedResults),
    doseCounts: countDoses(doseEntries),
  };
}
