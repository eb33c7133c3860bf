/** Every function takes `dosePlans` sorted by `startDate`. */
import { bisector, sum } from 'd3-array';
import { listDates } from './dateRanges';
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
  toLocalDateTime,
} from './dates';

export const DOSE_COUNT_BY_PATTERN = { daily: 1, alternating: 2, weekly: 7 };
export const PLAN_PATTERNS = Object.keys(DOSE_COUNT_BY_PATTERN);

const startDateBisector = bisector(plan => plan.startDate);

export function isSameMedication(firstName, secondName) {
  return firstName.toLowerCase() === secondName.toLowerCase();
}

/** The latest plan that starts on or before `date`, for any medication. */
export function findPlan(dosePlans, date) {
  return dosePlans[startDateBisector.right(dosePlans, date) - 1];
}

/** The plan in force on `date`, unless it is for another medication than `medicationName`. */
export function findApplicablePlan(dosePlans, date, medicationName) {
  const plan = findPlan(dosePlans, date);
  return plan && isSameMedication(plan.medicationName, medicationName)
    ? plan
    : undefined;
}

/** The plan in force on `date`, if any, and all later plans. */
export function listPlansFrom(dosePlans, date) {
  const planInForce = findPlan(dosePlans, date);
  return dosePlans.filter(
    plan => plan === planInForce || plan.startDate > date,
  );
}

/** @param {string} date On or after `plan.startDate`. */
export function getPlannedMg({ pattern, dosesMg, startDate }, date) {
  const index =
    pattern === 'weekly'
      ? getWeekday(date) - 1
      : countDaysBetween(startDate, date) % dosesMg.length;
  return dosesMg[index];
}

/** The seven days of `plan` that begin at `startDate`. */
export function listPlanWeek(plan, startDate) {
  const endDate = addDays(startDate, DAYS_PER_WEEK - 1);
  return listDates({ startDate, endDate }).map(date => ({
    date,
    plannedMg: getPlannedMg(plan, date),
  }));
}

/** Null for an alternating plan, whose total differs from one week to the next. */
export function getWeeklyTotalMg({ pattern, dosesMg }) {
  return pattern === 'alternating'
    ? null
    : (sum(dosesMg) * DAYS_PER_WEEK) / dosesMg.length;
}

/** The `dosesMg` of a plan that starts on `date` and gives the same amounts as `plan`. */
export function getDosesStartingOn(plan, date) {
  return plan.pattern === 'alternating'
    ? [getPlannedMg(plan, date), getPlannedMg(plan, addDays(date, 1))]
    : plan.dosesMg;
}

/** Whether `result` is newer than the last save or confirmation of each of `plans`. */
export function isResultNewerThanPlans(result, plans) {
  // measuredAt has no seconds, so updatedAt decides within the same minute.
  return plans.every(
    plan =>
      result.measuredAt >= toLocalDateTime(plan.updatedAt) &&
      result.updatedAt > plan.updatedAt,
  );
}
