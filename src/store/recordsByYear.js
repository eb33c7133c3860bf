/**
 * Results and doses are held as `{[year]: records}`, each array sorted and frozen. A change
 * replaces only the arrays of the years that it touches, and a query reads only the years that
 * it needs, so neither depends on the length of the history.
 */
import { ALL_DATES, isInDateRange } from '../domain/dateRanges';
import { getYearPart } from '../domain/dates';

const listYears = recordsByYear => Object.keys(recordsByYear).sort();

// Immer does not descend into a frozen array.
function replaceYear(recordsByYear, year, records) {
  return { ...recordsByYear, [year]: Object.freeze(records) };
}

/**
 * @param {Object} definition
 * @param {function(Object): string} definition.getDate
 * @param {function(Object, Object): number} definition.compare
 * @returns Pure functions whose first parameter is `recordsByYear`.
 */
export function createYearAdapter({ getDate, compare }) {
  const getYear = record => getYearPart(getDate(record));

  function findRecord(recordsByYear, year, predicate) {
    return recordsByYear[year]?.find(predicate);
  }

  function hasRecord(recordsByYear, record) {
    const hasSameId = ({ id }) => id === record.id;
    return Boolean(findRecord(recordsByYear, getYear(record), hasSameId));
  }

  function findOnDate(recordsByYear, date) {
    const isOnDate = record => getDate(record) === date;
    return findRecord(recordsByYear, getYearPart(date), isOnDate);
  }

  function removeRecord(recordsByYear, record) {
    if (!hasRecord(recordsByYear, record)) {
      return recordsByYear;
    }
    const year = getYear(record);
    const records = recordsByYear[year].filter(({ id }) => id !== record.id);
    return replaceYear(recordsByYear, year, records);
  }

  function upsertRecord(recordsByYear, record) {
    const year = getYear(record);
    const others = removeRecord(recordsByYear, record)[year] ?? [];
    return replaceYear(recordsByYear, year, [...others, record].sort(compare));
  }

  function listYearsInRange(recordsByYear, { startDate, endDate }) {
    return listYears(recordsByYear).filter(
      year => year >= getYearPart(startDate) && year <= getYearPart(endDate),
    );
  }

  function filterYear(recordsByYear, year, dateRange) {
    return recordsByYear[year].filter(record =>
      isInDateRange(getDate(record), dateRange),
    );
  }

  /** Oldest first. */
  function listInRange(recordsByYear, dateRange) {
    return listYearsInRange(recordsByYear, dateRange).flatMap(year =>
      filterYear(recordsByYear, year, dateRange),
    );
  }

  /** At most `limit` records, newest first. */
  function listNewest(recordsByYear, dateRange, limit) {
    let records = [];
    for (const year of listYearsInRange(recordsByYear, dateRange).reverse()) {
      if (records.length >= limit) {
        break;
      }
      records = records.concat(
        filterYear(recordsByYear, year, dateRange).reverse(),
      );
    }
    return records.slice(0, limit);
  }

  /** The last record dated before `date`. */
  function findBefore(recordsByYear, date) {
    const isBefore = record => getDate(record) < date;
    const year = listYears(recordsByYear).findLast(
      candidate =>
        candidate <= getYearPart(date) &&
        recordsByYear[candidate].some(isBefore),
    );
    return recordsByYear[year]?.findLast(isBefore);
  }

  /** The first record dated after `date`. */
  function findAfter(recordsByYear, date) {
    const isAfter = record => getDate(record) > date;
    const year = listYears(recordsByYear).find(
      candidate =>
        candidate >= getYearPart(date) &&
        recordsByYear[candidate].some(isAfter),
    );
    return recordsByYear[year]?.find(isAfter);
  }

  return {
    hasRecord,
    findOnDate,
    removeRecord,
    upsertRecord,
    listInRange,
    listNewest,
    findBefore,
    findAfter,
    findFirst: recordsByYear => findAfter(recordsByYear, ALL_DATES.startDate),
    findLast: recordsByYear => findBefore(recordsByYear, ALL_DATES.endDate),
  };
}
