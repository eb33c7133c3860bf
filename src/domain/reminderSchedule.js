import { least, range } from 'd3-array';
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getDatePart,
  getWeekday,
  joinDateTime,
  toLocalDateTime,
  toLocalInstant,
} from './dates';

export const REMINDER_TYPES = ['dose', 'test'];

/** The platforms cannot repeat every N days from a date, so each occurrence is a trigger. */
const TEST_OCCURRENCE_COUNT = 6;

/** @returns {'daily' | 'weekdays' | 'once' | 'interval'} */
export function getRecurrence({ type, weekdays, intervalDays }) {
  if (type === 'dose') {
    return weekdays === null ? 'daily' : 'weekdays';
  }
  return intervalDays === null ? 'once' : 'interval';
}

/** The date on which a test reminder is first due. */
export function getDueDate({ intervalDays, nextDate }, lastInrDate) {
  return intervalDays !== null && lastInrDate
    ? addDays(lastInrDate, intervalDays)
    : nextDate;
}

function createOccurrence(date, time) {
  const timestamp = toLocalInstant(joinDateTime(date, time)).getTime();
  return { date, timestamp };
}

/** The smallest index for which `firstDate + index * stepDays` at `time` is in the future. */
function findNextIndex({ firstDate, stepDays, time }, { today, nowTimestamp }) {
  const elapsedDays = countDaysBetween(firstDate, today);
  const index = Math.max(0, Math.ceil(elapsedDays / stepDays));
  const date = addDays(firstDate, index * stepDays);
  return createOccurrence(date, time).timestamp > nowTimestamp
    ? index
    : index + 1;
}

function listNextOccurrences(series, clock, count) {
  const nextIndex = findNextIndex(series, clock);
  return range(nextIndex, nextIndex + count).map(index => ({
    index,
    ...createOccurrence(
      addDays(series.firstDate, index * series.stepDays),
      series.time,
    ),
  }));
}

/**
 * For each recurrence: `listKeys` names its triggers, and `listTriggers` gives the future ones.
 */
const SCHEDULE_BY_RECURRENCE = {
  daily: {
    listKeys: () => ['daily'],
    listTriggers: ({ time }, clock) => {
      const series = { firstDate: clock.today, stepDays: 1, time };
      const [next] = listNextOccurrences(series, clock, 1);
      return [{ ...next, key: 'daily', repeat: 'daily' }];
    },
  },
  weekdays: {
    listKeys: ({ weekdays }) => weekdays,
    listTriggers: ({ time, weekdays }, clock) =>
      weekdays.map(weekday => {
        const series = {
          firstDate: addDays(clock.today, weekday - getWeekday(clock.today)),
          stepDays: DAYS_PER_WEEK,
          time,
        };
        const [next] = listNextOccurrences(series, clock, 1);
        return { ...next, key: weekday, repeat: 'weekly' };
      }),
  },
  once: {
    listKeys: () => ['once'],
    listTriggers: ({ nextDate, time }, clock) =>
      [
        { ...createOccurrence(nextDate, time), key: 'once', repeat: null },
      ].filter(trigger => trigger.timestamp > clock.nowTimestamp),
  },
  interval: {
    listKeys: () => range(TEST_OCCURRENCE_COUNT),
    listTriggers: (reminder, clock, lastInrDate) => {
      const series = {
        firstDate: getDueDate(reminder, lastInrDate),
        stepDays: reminder.intervalDays,
        time: reminder.time,
      };
      // An occurrence keeps its key as time passes; only the key of a past one is reused.
      return listNextOccurrences(series, clock, TEST_OCCURRENCE_COUNT).map(
        next => ({
          ...next,
          key: next.index % TEST_OCCURRENCE_COUNT,
          repeat: null,
        }),
      );
    },
  },
};

const getSchedule = reminder => SCHEDULE_BY_RECURRENCE[getRecurrence(reminder)];
const toNotificationId = (reminder, key) => `${reminder.id}:${key}`;

export function listNotificationIds(reminder) {
  const keys = reminder.enabled ? getSchedule(reminder).listKeys(reminder) : [];
  return keys.map(key => toNotificationId(reminder, key));
}

/**
 * The future triggers of `reminder` in the device's time zone, whether or not it is enabled.
 *
 * @returns {Array<{id: string, date: string, timestamp: number, repeat: ?string}>}
 */
export function listTriggers(reminder, lastInrDate, nowTimestamp) {
  const today = getDatePart(toLocalDateTime(nowTimestamp));
  return getSchedule(reminder)
    .listTriggers(reminder, { today, nowTimestamp }, lastInrDate)
    .map(({ key, date, timestamp, repeat }) => ({
      id: toNotificationId(reminder, key),
      date,
      timestamp,
      repeat,
    }));
}

/**
 * @param {string} now Local date-time.
 * @returns {{reminder, status: 'off' | 'past' | 'overdue' | 'upcoming', dueDate: ?string,
 *   nextTrigger: ?Object}} `dueDate` is null for a dose reminder.
 */
export function getReminderState(reminder, lastInrDate, now) {
  const triggers = listTriggers(
    reminder,
    lastInrDate,
    toLocalInstant(now).getTime(),
  );
  const nextTrigger = least(triggers, trigger => trigger.timestamp);
  const dueDate =
    reminder.type === 'test' ? getDueDate(reminder, lastInrDate) : null;

  let status = 'upcoming';
  if (!nextTrigger) {
    status = 'past';
  } else if (!reminder.enabled) {
    status = 'off';
  } else if (dueDate !== null && dueDate < getDatePart(now)) {
    status = 'overdue';
  }
  return { reminder, status, dueDate, nextTrigger };
}

/** Of results of `getReminderState`: an overdue test, or else the reminder that rings next. */
export function findMostUrgentReminder(reminderStates) {
  return (
    reminderStates.find(({ status }) => status === 'overdue') ??
    least(
      reminderStates.filter(({ status }) => status === 'upcoming'),
      ({ nextTrigger }) => nextTrigger.timestamp,
    )
  );
}
