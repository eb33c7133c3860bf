import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  addDays,
  countDaysBetween,
  joinDateTime,
  MILLISECONDS_PER_MINUTE,
  toEpochMinute,
} from '../domain/dates';

const MONTH_FIRST_COUNTRIES = ['US', 'CA', 'PH', 'PR'];
const MAX_YEARLESS_DAYS = 180;
const REFERENCE_MONDAY = '2024-01-01';
const FRACTION_BY_QUARTER_COUNT = ['', '¼', '½', '¾'];

/**
 * Only English orders a date differently by region. Other regional variants are avoided, since
 * some of them (pt-PT) print a short month as a number.
 */
function getDateLocale(language, countryCode) {
  if (language !== 'en') {
    return language;
  }
  return MONTH_FIRST_COUNTRIES.includes(countryCode) ? 'en-US' : 'en-GB';
}

/** Joins independent details into one line, leaving out the empty ones. */
export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}

/** Joins the parts of an accessibility label, leaving out the empty ones. */
export function joinSpoken(...parts) {
  return parts.filter(Boolean).join(', ');
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Formatters for numbers and for the wall-clock strings of domain/dates. */
export default function createFormatters({
  language,
  countryCode,
  uses24HourClock,
}) {
  const dateLocale = getDateLocale(language, countryCode);

  // On Hermes every Intl call crosses into the operating system, and values repeat often.
  function createNumberFormatter(options) {
    const format = new Intl.NumberFormat(language, {
      useGrouping: false,
      ...options,
    });
    return weakMapMemoize(value => format.format(value));
  }

  function createDateFormatter(options) {
    const getFormat = weakMapMemoize(
      () =>
        new Intl.DateTimeFormat(dateLocale, { timeZone: 'UTC', ...options }),
    );
    return date =>
      getFormat().format(toEpochMinute(date) * MILLISECONDS_PER_MINUTE);
  }

  const formatInr = createNumberFormatter({
    minimumFractionDigits: 1,
    maximumFractionDigits: 2,
  });
  const formatFraction = createNumberFormatter({ style: 'percent' });

  const dayMonth = { day: 'numeric', month: 'short' };
  const formatDayMonth = createDateFormatter(dayMonth);
  const formatDate = createDateFormatter({ ...dayMonth, year: 'numeric' });
  const formatWeekdayDate = createDateFormatter({
    ...dayMonth,
    weekday: 'short',
  });
  const format12HourTime = createDateFormatter({
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: 'h12',
  });
  const formatShortWeekday = createDateFormatter({ weekday: 'short' });
  const formatLongWeekday = createDateFormatter({ weekday: 'long' });

  const getReferenceDate = weekday => addDays(REFERENCE_MONDAY, weekday - 1);
  const addYearUnlessNear = format => (date, today) =>
    Math.abs(countDaysBetween(date, today)) <= MAX_YEARLESS_DAYS
      ? format(date)
      : formatDate(date);

  return {
    dateLocale,
    uses24HourClock,

    formatInr,
    formatNumber: createNumberFormatter({ maximumFractionDigits: 2 }),
    formatPercent: percent => formatFraction(percent / 100),
    formatTarget: ({ low, high }) => `${formatInr(low)}–${formatInr(high)}`,
    /** `count` is a multiple of 0.25: 1.5 gives "1½". */
    formatQuarters: count =>
      `${Math.floor(count) || ''}${FRACTION_BY_QUARTER_COUNT[(count % 1) * 4]}`,

    formatDate,
    formatDayMonth,
    formatWeekdayDate,
    /** `(date, today)`: "28 Sep", or "28 Sep 2026" when far from today. */
    formatShortDate: addYearUnlessNear(formatDayMonth),
    /** `(date, today)`: "Fri 8 Jan", or "8 Jan 2026" when far from today. */
    formatDay: addYearUnlessNear(formatWeekdayDate),
    formatLongDate: createDateFormatter({
      weekday: 'long',
      day: 'numeric',
      month: 'long',
    }),
    formatDateRange: ({ startDate, endDate }) =>
      `${formatDate(startDate)} – ${formatDate(endDate)}`,
    formatMonth: createDateFormatter({ month: 'short' }),
    formatMonthYear: createDateFormatter({ month: 'long', year: 'numeric' }),
    formatTime: time =>
      uses24HourClock
        ? time
        : format12HourTime(joinDateTime(REFERENCE_MONDAY, time)),
    /** `weekday` is 1 for Monday to 7 for Sunday. */
    formatWeekday: weekday => formatShortWeekday(getReferenceDate(weekday)),
    formatWeekdayName: weekday =>
      capitalizeText(formatLongWeekday(getReferenceDate(weekday))),
  };
}
