/**
 * Arithmetic on wall-clock strings: dates are `YYYY-MM-DD`, times `HH:mm` and date-times
 * `YYYY-MM-DDTHH:mm`. They sort as strings. They are parsed as UTC, so that neither the
 * device's time zone nor daylight saving changes a result.
 */
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

export const MINUTES_PER_DAY = 24 * 60;
export const MILLISECONDS_PER_MINUTE = 60 * 1000;
export const DAYS_PER_WEEK = 7;

/** ISO 8601 weekday numbers, Monday first. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const EPOCH_WEEKDAY = 4;
const MILLISECONDS_PER_DAY = MINUTES_PER_DAY * MILLISECONDS_PER_MINUTE;

export const getYearPart = date => date.slice(0, 4);
export const getMonthPart = date => date.slice(0, 7);
export const getDatePart = dateTime => dateTime.slice(0, 10);
export const getTimePart = dateTime => dateTime.slice(11, 16);
export const joinDateTime = (date, time) => `${date}T${time}`;

/** The inverse of `joinDateTime`, also for a form value whose date is still empty. */
export function splitDateTime(dateTime) {
  const [date, time] = dateTime.split('T');
  return { date, time };
}

/** Minutes from 1970-01-01T00:00 to a date or date-time. */
export function toEpochMinute(dateOrDateTime) {
  return dayjs.utc(dateOrDateTime).valueOf() / MILLISECONDS_PER_MINUTE;
}

/** Days from 1970-01-01 to `date`. */
export function toEpochDay(date) {
  return toEpochMinute(date) / MINUTES_PER_DAY;
}

export function fromEpochDay(epochDay) {
  return getDatePart(new Date(epochDay * MILLISECONDS_PER_DAY).toISOString());
}

export function addDays(date, dayCount) {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

export function addMonths(date, monthCount) {
  return getDatePart(dayjs.utc(date).add(monthCount, 'month').toISOString());
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

/** @returns {number} 1 for Monday to 7 for Sunday. */
export function getWeekday(date) {
  const offset = (toEpochDay(date) + EPOCH_WEEKDAY - 1) % DAYS_PER_WEEK;
  return ((offset + DAYS_PER_WEEK) % DAYS_PER_WEEK) + 1;
}

export function getWeekStart(date) {
  return addDays(date, 1 - getWeekday(date));
}

export function getMonthStart(date) {
  return `${getMonthPart(date)}-01`;
}

/** The wall-clock date-time of an instant, in the device's time zone. */
export function toLocalDateTime(instant) {
  return dayjs(instant).format('YYYY-MM-DDTHH:mm');
}

/**
 * The instant at which the device's clock shows `dateTime`. A time that daylight saving skips
 * moves forward, and a time that it repeats resolves to the first occurrence.
 */
export function toLocalInstant(dateTime) {
  return dayjs(dateTime).toDate();
}
