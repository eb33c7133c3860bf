import { z } from 'zod';
import { joinDateTime, WEEKDAYS } from '../dates';
import { INTERVAL_DAYS_LIMITS } from '../limits';
import { getRecurrence } from '../reminderSchedule';
import {
  createDecimalField,
  dateField,
  idField,
  nameField,
  timeField,
  unusedField,
} from './fields';

const commonFields = {
  id: idField,
  // An empty title stands for the default name of the type, in the current language.
  title: nameField,
  time: timeField,
  enabled: z.boolean(),
};

// Null means every day, which all seven weekdays are too.
const weekdaysField = z
  .array(z.literal(WEEKDAYS))
  .min(1, 'weekdayRequired')
  .transform(weekdays => WEEKDAYS.filter(day => weekdays.includes(day)))
  .transform(weekdays => (weekdays.length < WEEKDAYS.length ? weekdays : null))
  .nullable();

export const intervalDaysField = createDecimalField(
  INTERVAL_DAYS_LIMITS,
  'intervalOutOfRange',
).refine(Number.isInteger, 'intervalOutOfRange');

/**
 * A Reminder without `notificationIds`, which the store derives.
 *
 * @param {string} now Local date-time.
 */
export function createReminderSchema(now) {
  const isOneOffInPast = reminder =>
    getRecurrence(reminder) === 'once' &&
    joinDateTime(reminder.nextDate, reminder.time) <= now;

  return z
    .discriminatedUnion('type', [
      z.object({
        ...commonFields,
        type: z.literal('dose'),
        weekdays: weekdaysField,
        intervalDays: unusedField,
        nextDate: unusedField,
      }),
      z.object({
        ...commonFields,
        type: z.literal('test'),
        weekdays: unusedField,
        intervalDays: intervalDaysField.nullable(),
        nextDate: dateField,
      }),
    ])
    .refine(reminder => !isOneOffInPast(reminder), {
      path: ['nextDate'],
      error: 'reminderInPast',
    });
}
