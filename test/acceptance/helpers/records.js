import { range } from 'd3-array';
import { addDays } from '../../../src/domain/dates';
import { buildDoseEntry, buildDosePlan, buildResult } from '../../builders';
import { TODAY } from './app';

const THIRTY_YEARS_DAY_COUNT = 30 * 365;
const TEST_INTERVAL_DAYS = 14;

/** One result at 09:00 on each date of `inrByDate`. */
export function buildResults(inrByDate) {
  return Object.entries(inrByDate).map(([date, inr]) =>
    buildResult({ inr, measuredAt: `${date}T09:00` }),
  );
}

/** A dose on every day and a result every two weeks, up to today. */
export function buildThirtyYears() {
  const statuses = [...Array(18).fill('taken'), 'missed', 'skipped'];
  const inrValues = [2.4, 1.7, 2.8, 3.6, 2.1];
  const dates = range(THIRTY_YEARS_DAY_COUNT).map(age => addDays(TODAY, -age));
  return {
    doseEntries: dates.map((date, index) =>
      buildDoseEntry({ date, status: statuses[index % statuses.length] }),
    ),
    results: dates
      .filter((date, index) => index % TEST_INTERVAL_DAYS === 0)
      .map((date, index) =>
        buildResult({
          measuredAt: `${date}T09:00`,
          inr: inrValues[index % inrValues.length],
        }),
      ),
  };
}

/** Starts on a Monday. Today, a Sunday, is 2.5 mg; yesterday is 7.5 mg; Friday is 0 mg. */
export function buildWeeklyPlan() {
  return buildDosePlan({
    startDate: '2026-12-28',
    pattern: 'weekly',
    dosesMg: [5, 5, 5, 5, 0, 7.5, 2.5],
  });
}
