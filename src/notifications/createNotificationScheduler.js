import {
  DAYS_PER_WEEK,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_DAY,
} from '../domain/dates';
import createTaskQueue from '../utils/createTaskQueue';
import listExpectedNotifications from './listExpectedNotifications';

/** An inexact Android alarm can still be pending this long after it came due. */
const LATE_DELIVERY_WINDOW_MS = 120 * MILLISECONDS_PER_MINUTE;

const DAY_MS = MINUTES_PER_DAY * MILLISECONDS_PER_MINUTE;
const REPEAT_INTERVAL_MS = { daily: DAY_MS, weekly: DAYS_PER_WEEK * DAY_MS };

const COMPARED_FIELDS = ['id', 'repeat', 'title', 'body'];

/** A pending trigger that repeats still reports the timestamp of its first occurrence. */
function deliversNotification(pending, notification) {
  const elapsedMs = notification.timestamp - pending.timestamp;
  const isOccurrence = pending.repeat
    ? elapsedMs >= 0 && elapsedMs % REPEAT_INTERVAL_MS[pending.repeat] === 0
    : elapsedMs === 0;
  return (
    isOccurrence &&
    COMPARED_FIELDS.every(field => pending[field] === notification[field])
  );
}

/** Ids of unchanged notifications that came due recently; replacing one would silence it. */
function listLateIds(scheduled, input, nowTimestamp) {
  return listExpectedNotifications(
    input,
    nowTimestamp - LATE_DELIVERY_WINDOW_MS,
  )
    .filter(notification => notification.timestamp <= nowTimestamp)
    .filter(due =>
      scheduled.some(pending => deliversNotification(pending, due)),
    )
    .map(notification => notification.id);
}

/**
 * Makes the device's pending notifications match the reminders, one operation at a time.
 *
 * @param {Object} notifications The notifications service.
 */
export default function createNotificationScheduler(notifications) {
  const enqueue = createTaskQueue();

  async function applySchedule(input) {
    const scheduled = await notifications.getScheduled();
    const nowTimestamp = Date.now();
    const expected = listExpectedNotifications(input, nowTimestamp);
    const lateIds = listLateIds(scheduled, input, nowTimestamp);
    const keptIds = new Set([...lateIds, ...expected.map(({ id }) => id)]);

    // Unchanged notifications are scheduled again, because Android keeps a trigger listed
    // after a force stop has cancelled its alarm. One failure does not stop the others.
    const outcomes = await Promise.allSettled([
      ...scheduled
        .filter(({ id }) => !keptIds.has(id))
        .map(({ id }) => notifications.cancel(id)),
      ...expected
        .filter(({ id }) => !lateIds.includes(id))
        .map(notification => notifications.schedule(notification)),
    ]);
    const failure = outcomes.find(({ status }) => status === 'rejected');
    if (failure) {
      throw failure.reason;
    }
  }

  return {
    /** @param {Object} input See `listExpectedNotifications`. */
    synchronize: input => enqueue(() => applySchedule(input)),
    cancelAll: () => enqueue(() => notifications.cancelAll()),
  };
}
