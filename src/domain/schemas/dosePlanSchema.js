import { z } from 'zod';
import { DOSE_COUNT_BY_PATTERN, PLAN_PATTERNS } from '../dosePlans';
import {
  dateField,
  doseField,
  idField,
  instantField,
  medicationNameField,
} from './fields';

export const dosePlanSchema = z
  .object({
    id: idField,
    startDate: dateField,
    pattern: z.enum(PLAN_PATTERNS),
    dosesMg: z.array(doseField),
    medicationName: medicationNameField,
    updatedAt: instantField,
  })
  .refine(
    ({ pattern, dosesMg }) => dosesMg.length === DOSE_COUNT_BY_PATTERN[pattern],
    'The length of dosesMg does not match pattern',
  );
