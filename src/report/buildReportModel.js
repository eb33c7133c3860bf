import { groups, sum } from 'd3-array';
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekday,
  getWeekStart,
} from '../domain/dates';
import { listPlansFrom } from '../domain/dosePlans';

const RECENT_MISSED_COUNT = 5;

export function hasReportData({ tests, doseEntries }, { includesDoses }) {
  return tests.count > 0 || (includesDoses && doseEntries.length > 0);
}

export function countReportNotes(summary, { includesDoses }) {
  const records = [
    ...summary.classifiedResults.map(({ result }) => result),
    ...(includesDoses ? summary.doseEntries : []),
  ];
  return records.filter(record => record.note !== null).length;
}

/** The plans in force during `dateRange` and those that start after `today`, with their ends. */
function listReportPlans(dosePlans, dateRange, today) {
  return listPlansFrom(dosePlans, dateRange.startDate)
    .map((plan, index, plans) => ({
      plan,
      endDate: plans[index + 1]
        ? addDays(plans[index + 1].startDate, -1)
        : null,
      isUpcoming: plan.startDate > today,
    }))
    .filter(
      ({ plan, isUpcoming }) =>
        isUpcoming || plan.startDate <= dateRange.endDate,
    );
}

/**
 * Newest first, back to the week of the first entry. `days` has one element for each weekday,
 * undefined for a day outside the period.
 */
function listDoseWeeks(doseDays) {
  const leadingDayCount = getWeekday(doseDays[0].date) - 1;
  const weeks = groups(doseDays, (day, index) =>
    Math.floor((index + leadingDayCount) / DAYS_PER_WEEK),
  ).map(([weekIndex, days]) => ({
    startDate: getWeekStart(days[0].date),
    days: weekIndex === 0 ? [...Array(leadingDayCount), ...days] : days,
    hasEntry: days.some(day => day.entry),
    totalMg: sum(days, day => day.entry?.takenMg),
    knownDayCount: days.filter(day => day.status !== 'notLogged').length,
  }));
  const firstIndex = weeks.findIndex(week => week.hasEntry);
  return firstIndex === -1 ? [] : weeks.slice(firstIndex).reverse();
}

function buildDoseModel({ summary, doseDays, dosePlans, today, options }) {
  const countDays = status =>
    doseDays.filter(day => day.status === status).length;
  const newestEntries = [...summary.doseEntries].reverse();

  return {
    plans: listReportPlans(dosePlans, summary.dateRange, today),
    counts: {
      ...summary.doseCounts,
      notLogged: countDays('notLogged'),
      noDosePlanned: countDays('noDosePlanned'),
    },
    recentMissedDates: newestEntries
      .filter(entry => entry.status === 'missed')
      .slice(0, RECENT_MISSED_COUNT)
      .map(entry => entry.date),
    weeks: listDoseWeeks(doseDays),
    notedEntries: options.includesNotes
      ? newestEntries.filter(entry => entry.note !== null)
      : [],
  };
}

/**
 * What the report says, before any language or layout. What an option leaves out is absent
 * here, so no section can print it.
 *
 * @param {Object} input
 * @param {Object} input.profile
 * @param {Object} input.summary From `summarizePeriod`.
 * @param {Array} input.doseDays From `listDoseDays`, for the same date range.
 * @param {Array} input.dosePlans
 * @param {string} input.today
 * @param {{includesDoses: boolean, includesNotes: boolean}} input.options
 */
export default function buildReportModel(input) {
  const { profile, summary, today, options } = input;
  const { classifiedResults, doseEntries, doseCounts, ...figures } = summary;

  return {
    profile,
    today,
    figures,
    results: classifiedResults
      .map(({ result, target, rangeStatus }) => ({
        ...result,
        note: options.includesNotes ? result.note : null,
        target,
        rangeStatus,
      }))
      .reverse(),
    doses: options.includesDoses ? buildDoseModel(input) : null,
  };
}
