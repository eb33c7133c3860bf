import { max, min, range } from 'd3-array';
import {
  addDays,
  addMonths,
  countDaysBetween,
  fromEpochDay,
  toEpochDay,
} from './dates';

const MAX_DAILY_DAY_COUNT = 100;
const MAX_WEEKLY_DAY_COUNT = 700;

const START_DATE_BY_PERIOD = {
  days30: ({ today }) => addDays(today, -29),
  days90: ({ today }) => addDays(today, -89),
  months6: ({ today }) => addDays(addMonths(today, -6), 1),
  year1: ({ today }) => addDays(addMonths(today, -12), 1),
  all: ({ today, earliestDate }) =>
    earliestDate && earliestDate < today ? earliestDate : today,
};

export const PERIODS = Object.keys(START_DATE_BY_PERIOD);
export const DEFAULT_PERIOD = 'days90';

/** Unlike the period `all`, this includes the future days that are logged as skipped. */
export const ALL_DATES = { startDate: '0000-01-01', endDate: '9999-12-31' };

/**
 * @param {string} period One of PERIODS.
 * @param {string} today
 * @param {?string} [earliestDate] Date of the first record; only the period `all` uses it.
 * @returns {{startDate: string, endDate: string}} Both ends inclusive.
 */
export function getPeriodDateRange(period, today, earliestDate) {
  const startDate = START_DATE_BY_PERIOD[period]({ today, earliestDate });
  return { startDate, endDate: today };
}

export function isInDateRange(date, { startDate, endDate }) {
  return date >= startDate && date <= endDate;
}

export function listDates({ startDate, endDate }) {
  return range(toEpochDay(startDate), toEpochDay(endDate) + 1).map(
    fromEpochDay,
  );
}

/** @param {string} [maxDate] Undefined for no upper limit. */
export function clampDate(date, minDate, maxDate) {
  return min([max([date, minDate]), maxDate]);
}

/** @returns {'day' | 'week' | 'month'} What one dose bar stands for in a chart of the range. */
export function getDoseChartUnit({ startDate, endDate }) {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  if (dayCount <= MAX_DAILY_DAY_COUNT) {
    return 'day';
  }
  return dayCount <= MAX_WEEKLY_DAY_COUNT ? 'week' : 'month';
}
