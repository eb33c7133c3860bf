import { ascending } from 'd3-array';
import { getDatePart } from './dates';
import { parseDecimal } from './parseDecimal';
import { getRangePeriod, getRangeStatus } from './rangePeriods';

export const INR_SOURCES = ['lab', 'clinic', 'home'];

/** The user confirms any INR above this value. */
const INR_CONFIRMATION_THRESHOLD = 5;

export function getResultDate(result) {
  return getDatePart(result.measuredAt);
}

export function compareResults(first, second) {
  return (
    ascending(first.measuredAt, second.measuredAt) ||
    ascending(first.createdAt, second.createdAt)
  );
}

/** The `target` in force on the date of `result`, and the `rangeStatus` against it. */
export function classifyResult(result, rangePeriods) {
  const target = getRangePeriod(rangePeriods, getResultDate(result));
  return { result, target, rangeStatus: getRangeStatus(result.inr, target) };
}

/**
 * Whether more digits could still change `rangeStatus`: "2" may be on its way to "2.6". Digits
 * only raise a value, so a high one stays high.
 */
export function isProvisionallyLow(inrText, rangeStatus) {
  return rangeStatus === 'low' && parseDecimal(inrText).decimalPlaces === 0;
}

/**
 * Why the user must confirm a typed INR: it is very high, or it is low and the form has not
 * shown its warning.
 *
 * @returns {'high' | 'low' | null}
 */
export function getConfirmationReason(inrText, rangeStatus) {
  if (parseDecimal(inrText).value > INR_CONFIRMATION_THRESHOLD) {
    return 'high';
  }
  return isProvisionallyLow(inrText, rangeStatus) ? 'low' : null;
}
