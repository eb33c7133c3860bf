import {
  DOSE_MG_LIMITS,
  DOSE_STEP_MG,
  EARLIEST_DATE,
  INR_LIMITS,
  INTERVAL_DAYS_LIMITS,
  MAX_FUTURE_DOSE_DAYS,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  PT_SECONDS_LIMITS,
  TABLET_MG_LIMITS,
  TARGET_BOUND_LIMITS,
} from '../domain/limits';

function formatLimits({ min, max }, format) {
  return { min: format(min), max: format(max) };
}

const PARAMETERS_BY_CODE = {
  inrOutOfRange: ({ formatInr }) => formatLimits(INR_LIMITS, formatInr),
  boundOutOfRange: ({ formatInr }) =>
    formatLimits(TARGET_BOUND_LIMITS, formatInr),
  ptOutOfRange: () => PT_SECONDS_LIMITS,
  doseOutOfRange: () => DOSE_MG_LIMITS,
  tabletOutOfRange: () => TABLET_MG_LIMITS,
  intervalOutOfRange: () => INTERVAL_DAYS_LIMITS,
  doseStep: ({ formatNumber }) => ({ step: formatNumber(DOSE_STEP_MG) }),
  nameTooLong: () => ({ max: MAX_NAME_LENGTH }),
  noteTooLong: () => ({ max: MAX_NOTE_LENGTH }),
  skipTooFarAhead: () => ({ max: MAX_FUTURE_DOSE_DAYS }),
  dateTooEarly: ({ formatDate }) => ({ date: formatDate(EARLIEST_DATE) }),
};

/** @param {string} code The message of a schema issue. */
export default function describeError(code, locale) {
  return locale.t(`errors.${code}`, PARAMETERS_BY_CODE[code]?.(locale));
}
