import { listDates } from './dateRanges';
import { getDatePart, getTimePart, toLocalDateTime } from './dates';
import { findApplicablePlan, getPlannedMg } from './dosePlans';
import { DOSE_MG_LIMITS, DOSE_STEP_MG } from './limits';

export const DOSE_STATUSES = ['taken', 'missed', 'skipped'];

/** Until this time, a dose that the user confirms may be yesterday's. */
const AFTER_MIDNIGHT_END_TIME = '04:00';

const QUARTERS_PER_TABLET = 4;

export const getEntryDate = entry => entry.date;

/**
 * One element for each date of `dateRange`.
 *
 * @returns {Array<{date, entry, plan, plannedMg, status}>} `status` is the entry's, or
 *   `noDosePlanned` or `notLogged` without one. `plannedMg` is the entry's if there is one.
 */
export function listDoseDays({
  dateRange,
  doseEntries,
  dosePlans,
  medicationName,
}) {
  const entryByDate = new Map(doseEntries.map(entry => [entry.date, entry]));

  return listDates(dateRange).map(date => {
    const entry = entryByDate.get(date);
    const plan = findApplicablePlan(dosePlans, date, medicationName);
    if (entry) {
      const { plannedMg, status } = entry;
      return { date, entry, plan, plannedMg, status };
    }
    const plannedMg = plan ? getPlannedMg(plan, date) : null;
    const status = plannedMg === 0 ? 'noDosePlanned' : 'notLogged';
    return { date, entry, plan, plannedMg, status };
  });
}

export function isAfterMidnight(now) {
  return getTimePart(now) < AFTER_MIDNIGHT_END_TIME;
}

/**
 * Whether Home shows yesterday's dose above today's. The row stays once it is logged, so that
 * a double tap cannot land on today's button.
 */
export function shouldShowYesterday({ entry, status }, now) {
  const isLoggedToday =
    entry !== undefined &&
    getDatePart(toLocalDateTime(entry.updatedAt)) === getDatePart(now);
  return isAfterMidnight(now) && (status === 'notLogged' || isLoggedToday);
}

/** Whether `takenMg` is large enough against `plannedMg` to be a typing error. */
export function needsAmountConfirmation({ takenMg, plannedMg }) {
  return plannedMg > 0 && takenMg >= 2 * plannedMg;
}

/**
 * @returns {?number} Null unless all tablets have one strength and `doseMg` is a positive
 *   whole number of quarter tablets.
 */
export function countTablets(doseMg, { tabletMg, hasSingleTabletStrength }) {
  // Hundredths of a milligram are integers, so the remainder is exact.
  const dividend = Math.round(doseMg * 100) * QUARTERS_PER_TABLET;
  const divisor = Math.round(tabletMg * 100);
  return hasSingleTabletStrength && dividend > 0 && dividend % divisor === 0
    ? dividend / divisor / QUARTERS_PER_TABLET
    : null;
}

/**
 * The next valid dose above (`direction` 1) or below (-1) `doseMg`, within the limits.
 */
export function stepDose(doseMg, direction) {
  const stepCount = doseMg / DOSE_STEP_MG;
  const nextStepCount =
    direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  const { min, max } = DOSE_MG_LIMITS;
  return Math.min(max, Math.max(min, nextStepCount * DOSE_STEP_MG));
}
