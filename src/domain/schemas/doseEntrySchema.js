import { z } from 'zod';
import { addDays, getDatePart } from '../dates';
import { MAX_FUTURE_DOSE_DAYS } from '../limits';
import {
  dateField,
  doseField,
  idField,
  instantField,
  makeOptional,
  noteField,
  unusedField,
} from './fields';

/** @param {string} now Local date-time. */
export function createDoseEntrySchema(now) {
  const today = getDatePart(now);
  const latestSkipDate = addDays(today, MAX_FUTURE_DOSE_DAYS);
  const pastDateField = dateField.refine(date => date <= today, 'doseInFuture');
  const skipDateField = dateField.refine(
    date => date <= latestSkipDate,
    'skipTooFarAhead',
  );
  const createVariant = (status, date, takenMg) =>
    z.object({
      id: idField,
      date,
      status: z.literal(status),
      takenMg,
      plannedMg: makeOptional(doseField),
      note: noteField,
      updatedAt: instantField,
    });

  return z.discriminatedUnion('status', [
    createVariant('taken', pastDateField, doseField),
    createVariant('missed', pastDateField, unusedField),
    createVariant('skipped', skipDateField, unusedField),
  ]);
}
