const LETTER_COUNTRIES = ['US', 'CA', 'MX'];
const MARGIN = 36;
const PIXELS_PER_POINT = 96 / 72;

/** Keeps a full page from spilling onto another when a renderer rounds differently. */
const PAGE_SLACK_PX = 16;

/** @returns {{width: number, height: number, margin: number}} In points. */
export function getPaper(countryCode) {
  return LETTER_COUNTRIES.includes(countryCode)
    ? { width: 612, height: 792, margin: MARGIN }
    : { width: 595, height: 842, margin: MARGIN };
}

/** The area inside the margins, in CSS pixels. */
export function getContentSize({ width, height, margin }) {
  return {
    width: Math.floor((width - 2 * margin) * PIXELS_PER_POINT),
    height:
      Math.floor((height - 2 * margin) * PIXELS_PER_POINT) - PAGE_SLACK_PX,
  };
}
