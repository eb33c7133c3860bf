import { combineReducers } from '@reduxjs/toolkit';
import RuleError from '../domain/RuleError';
import doseEntriesByYear from './slices/doseEntriesSlice';
import dosePlans from './slices/dosePlansSlice';
import inrResultsByYear from './slices/inrResultsSlice';
import profile, { onboardingCompleted } from './slices/profileSlice';
import rangePeriods from './slices/rangePeriodsSlice';
import reminders from './slices/remindersSlice';

const combinedReducer = combineReducers({
  profile,
  rangePeriods,
  dosePlans,
  reminders,
  inrResultsByYear,
  doseEntriesByYear,
});

export const EMPTY_STATE = combinedReducer(undefined, { type: 'diary/init' });

/** @throws {RuleError|ZodError} When `action` breaks a rule or carries an invalid record. */
export function diaryReducer(state, action) {
  if (state.profile === null && !onboardingCompleted.match(action)) {
    throw new RuleError('profileMissing', `${action.type} needs a profile`);
  }
  return combinedReducer(state, action);
}
