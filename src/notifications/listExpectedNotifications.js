import { listTriggers } from '../domain/reminderSchedule';

/**
 * The notifications that should be pending at `nowTimestamp`. Their text depends only on the
 * reminder's type, so nothing that the user typed reaches the lock screen.
 *
 * @param {Object} input
 * @param {Array} input.reminders
 * @param {?string} input.lastInrDate
 * @param {function} input.t Translates into the user's language.
 * @param {number} nowTimestamp
 */
export default function listExpectedNotifications(
  { reminders, lastInrDate, t },
  nowTimestamp,
) {
  return reminders
    .filter(reminder => reminder.enabled)
    .flatMap(reminder =>
      listTriggers(reminder, lastInrDate, nowTimestamp).map(
        ({ id, timestamp, repeat }) => ({
          id,
          reminderType: reminder.type,
          timestamp,
          repeat,
          title: t(`notification.${reminder.type}.title`),
          body: t(`notification.${reminder.type}.body`),
          channelName: t(`notification.${reminder.type}.channel`),
        }),
      ),
    );
}
