import { z } from 'zod';
import { INR_SOURCES } from '../inrResults';
import { INR_LIMITS, PT_SECONDS_LIMITS } from '../limits';
import {
  createDecimalField,
  dateTimeField,
  idField,
  instantField,
  makeOptional,
  noteField,
} from './fields';

export const inrField = createDecimalField(INR_LIMITS, 'inrOutOfRange');

/** @param {string} now Local date-time. */
export function createInrResultSchema(now) {
  return z.object({
    id: idField,
    inr: inrField,
    measuredAt: dateTimeField.refine(value => value <= now, 'resultInFuture'),
    ptSeconds: makeOptional(
      createDecimalField(PT_SECONDS_LIMITS, 'ptOutOfRange'),
    ),
    source: z.enum(INR_SOURCES),
    note: noteField,
    createdAt: instantField,
    updatedAt: instantField,
  });
}
