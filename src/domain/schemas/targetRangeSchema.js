import { z } from 'zod';
import { TARGET_BOUND_LIMITS } from '../limits';
import { createDecimalField, idField } from './fields';

const boundField = createDecimalField(TARGET_BOUND_LIMITS, 'boundOutOfRange');

/** The part of a RangePeriod that the user enters; its dates come from the clock. */
export const targetRangeSchema = z
  .object({ id: idField, low: boundField, high: boundField })
  .refine(({ low, high }) => low < high, {
    path: ['high'],
    error: 'boundsReversed',
  });
