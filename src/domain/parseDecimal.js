const MAX_DECIMAL_PLACES = 2;

// Arabic-Indic, Persian and full-width digits. Each block starts at a multiple of 16.
const NON_LATIN_DIGIT = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;
// Point, comma, Arabic decimal separator, Arabic comma, full-width comma and full-width point.
const SEPARATOR = /[.,\u066B\u060C\uFF0C\uFF0E]/;
const DIRECTION_MARK = /[\u200E\u200F]/g;

function splitAtSeparator(text) {
  return text
    .replace(DIRECTION_MARK, '')
    .replace(NON_LATIN_DIGIT, digit => digit.charCodeAt(0) % 16)
    .split(SEPARATOR)
    .map(part => part.trim());
}

/**
 * Parses a non-negative decimal number as a person types it. Never rounds.
 *
 * @param {string} text
 * @returns {{value: number, decimalPlaces: number} | {error: string}} `error` is a key of
 *   `errors` in the locale files.
 */
export function parseDecimal(text) {
  const parts = splitAtSeparator(text);
  const [integerPart, fractionPart] = parts;

  if (parts.length === 1 && integerPart === '') {
    return { error: 'numberRequired' };
  }
  if (/^[-\u2212]/.test(integerPart)) {
    return { error: 'negativeNumber' };
  }
  if (parts.some(part => /\D/.test(part))) {
    return { error: 'notANumber' };
  }
  if (parts.length > 2) {
    return { error: 'multipleSeparators' };
  }
  if (fractionPart === '') {
    return { error: 'missingDecimalDigit' };
  }
  const decimalPlaces = fractionPart?.length ?? 0;
  if (decimalPlaces > MAX_DECIMAL_PLACES) {
    return { error: 'tooManyDecimals' };
  }
  return { value: Number(parts.join('.')), decimalPlaces };
}
