import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { greatest, min } from 'd3-array';
import { listDoseDays } from '../domain/doseEntries';
import {
  findApplicablePlan,
  isResultNewerThanPlans,
  listPlansFrom,
} from '../domain/dosePlans';
import { getResultDate } from '../domain/inrResults';
import { summarizePeriod } from '../domain/periodSummary';
import { getReminderState } from '../domain/reminderSchedule';
import { doseEntryAdapter } from './slices/doseEntriesSlice';
import { inrResultAdapter } from './slices/inrResultsSlice';

export const selectProfile = state => state.profile;
export const selectRangePeriods = state => state.rangePeriods;
export const selectDosePlans = state => state.dosePlans;
export const selectReminders = state => state.reminders;

const selectResultsByYear = state => state.inrResultsByYear;
const selectEntriesByYear = state => state.doseEntriesByYear;
const selectMedicationName = state => state.profile?.medicationName;

// A `dateRange` argument is memoized by its dates, not by its identity.
const getStartDate = (state, dateRange) => dateRange.startDate;
const getEndDate = (state, dateRange) => dateRange.endDate;

export const selectLatestResult = createSelector(
  selectResultsByYear,
  inrResultAdapter.findLast,
);

export function selectLastInrDate(state) {
  const result = selectLatestResult(state);
  return result ? getResultDate(result) : null;
}

const findLastCreated = results =>
  greatest(results, result => result.createdAt);
const findLastCreatedInYear = weakMapMemoize(findLastCreated);

/** The result that was entered last, which need not be the latest. */
export const selectLastCreatedResult = createSelector(
  selectResultsByYear,
  resultsByYear =>
    findLastCreated(
      Object.values(resultsByYear)
        .map(results => findLastCreatedInYear(results))
        .filter(Boolean),
    ),
);

export const selectHasDoseEntries = state =>
  doseEntryAdapter.findFirst(state.doseEntriesByYear) !== undefined;

export const selectDoseEntry = (state, date) =>
  doseEntryAdapter.findOnDate(state.doseEntriesByYear, date);

/** Undefined when there is no result and no dose entry. */
export const selectEarliestDate = createSelector(
  [selectResultsByYear, selectEntriesByYear],
  (resultsByYear, entriesByYear) => {
    const result = inrResultAdapter.findFirst(resultsByYear);
    const entry = doseEntryAdapter.findFirst(entriesByYear);
    return min([result && getResultDate(result), entry?.date]);
  },
);

/** `(state, dateRange)`: the results in the range and the nearest one on each side. */
const selectResultsAround = createSelector(
  [selectResultsByYear, getStartDate, getEndDate],
  (resultsByYear, startDate, endDate) =>
    [
      inrResultAdapter.findBefore(resultsByYear, startDate),
      ...inrResultAdapter.listInRange(resultsByYear, { startDate, endDate }),
      inrResultAdapter.findAfter(resultsByYear, endDate),
    ].filter(Boolean),
);

const selectDoseEntries = createSelector(
  [selectEntriesByYear, getStartDate, getEndDate],
  (entriesByYear, startDate, endDate) =>
    doseEntryAdapter.listInRange(entriesByYear, { startDate, endDate }),
);

/** `(state, dateRange)`; see `summarizePeriod`. */
export const selectPeriodSummary = createSelector(
  [
    selectResultsAround,
    selectDoseEntries,
    selectRangePeriods,
    getStartDate,
    getEndDate,
  ],
  (results, doseEntries, rangePeriods, startDate, endDate) =>
    summarizePeriod({
      results,
      doseEntries,
      rangePeriods,
      dateRange: { startDate, endDate },
    }),
);

/** `(state, dateRange)`; see `listDoseDays`. */
export const selectDoseDays = createSelector(
  [
    selectDoseEntries,
    selectDosePlans,
    selectMedicationName,
    getStartDate,
    getEndDate,
  ],
  (doseEntries, dosePlans, medicationName, startDate, endDate) =>
    listDoseDays({
      dateRange: { startDate, endDate },
      doseEntries,
      dosePlans,
      medicationName,
    }),
);

/** Today's plan, if the latest result is newer than that plan and every upcoming one. */
export function selectPlanToConfirm(state, today) {
  const dosePlans = selectDosePlans(state);
  const result = selectLatestResult(state);
  return result &&
    isResultNewerThanPlans(result, listPlansFrom(dosePlans, today))
    ? findApplicablePlan(dosePlans, today, selectMedicationName(state))
    : undefined;
}

function createNewestSelector(selectRecordsByYear, adapter) {
  return createSelector(
    [
      selectRecordsByYear,
      getStartDate,
      getEndDate,
      (state, dateRange, limit) => limit,
    ],
    (recordsByYear, startDate, endDate, limit) =>
      adapter.listNewest(recordsByYear, { startDate, endDate }, limit),
  );
}

/** `(state, dateRange, limit)` */
export const selectNewestResults = createNewestSelector(
  selectResultsByYear,
  inrResultAdapter,
);

/** `(state, dateRange, limit)` */
export const selectNewestDoseEntries = createNewestSelector(
  selectEntriesByYear,
  doseEntryAdapter,
);

/** `(state, now)`; see `getReminderState`. */
export const selectReminderStates = createSelector(
  [selectReminders, selectLastInrDate, (state, now) => now],
  (reminders, lastInrDate, now) =>
    reminders.map(reminder => getReminderState(reminder, lastInrDate, now)),
);
