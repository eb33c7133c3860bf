export const INR_LIMITS = { min: 0.5, max: 15 };
export const PT_SECONDS_LIMITS = { min: 5, max: 200 };
export const DOSE_MG_LIMITS = { min: 0, max: 50 };
export const TABLET_MG_LIMITS = { min: 0.01, max: 50 };
export const TARGET_BOUND_LIMITS = { min: 1, max: 5 };
export const INTERVAL_DAYS_LIMITS = { min: 1, max: 180 };

export const DOSE_STEP_MG = 0.25;
export const MAX_NOTE_LENGTH = 500;
export const MAX_NAME_LENGTH = 60;
export const MAX_FUTURE_DOSE_DAYS = 30;
export const EARLIEST_DATE = '1950-01-01';

/** At 6 triggers each, this stays under the 64 pending notifications that iOS keeps. */
export const MAX_REMINDER_COUNT = 10;
