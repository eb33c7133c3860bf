import { v4 as createId } from 'uuid';
import { addDays } from '../../domain/dates';
import { getRecurrence } from '../../domain/reminderSchedule';
import { intervalDaysField } from '../../domain/schemas/reminderSchema';

export const RECURRENCES_BY_TYPE = {
  dose: ['daily', 'weekdays'],
  test: ['once', 'interval'],
};

export const DEFAULT_TIME_BY_TYPE = { dose: '18:00', test: '09:00' };

/** The form holds the fields of every recurrence, so that switching between them loses none. */
export function toFormValues(reminder, today) {
  const type = reminder?.type ?? 'dose';
  const recurrence = reminder ? getRecurrence(reminder) : 'daily';
  return {
    id: reminder?.id ?? createId(),
    type,
    recurrence,
    title: reminder?.title ?? '',
    time: reminder?.time ?? DEFAULT_TIME_BY_TYPE[type],
    weekdays: reminder?.weekdays ?? [],
    intervalDays: String(reminder?.intervalDays ?? ''),
    nextDate: recurrence === 'once' ? reminder.nextDate : addDays(today, 1),
  };
}

/** The due date of a repeating test while there is no result; unchanged with its interval. */
function getFallbackDate(intervalText, previousRecord, today) {
  const intervalDays = intervalDaysField.safeParse(intervalText).data ?? 0;
  return previousRecord?.intervalDays === intervalDays
    ? previousRecord.nextDate
    : addDays(today, intervalDays);
}

/** Saving switches a reminder on: whoever edits one expects it to ring. */
export function toReminder({ recurrence, ...values }, previousRecord, today) {
  const isInterval = recurrence === 'interval';
  return {
    ...values,
    enabled: true,
    weekdays: recurrence === 'weekdays' ? values.weekdays : null,
    intervalDays: isInterval ? values.intervalDays : null,
    nextDate: isInterval
      ? getFallbackDate(values.intervalDays, previousRecord, today)
      : values.nextDate,
  };
}
