/**
 * Field schemas accept both what a user typed and what they produce themselves, so a form and
 * the store share one schema. Every error that a user can cause is a key of `errors` in the
 * locale files.
 */
import { z } from 'zod';
import {
  DOSE_MG_LIMITS,
  DOSE_STEP_MG,
  EARLIEST_DATE,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '../limits';
import { parseDecimal } from '../parseDecimal';

// Hermes interprets generated code, so zod's compiled parsers cost more than they save.
z.config({ jitless: true });

// Control characters other than a line feed, and unpaired surrogates.
const UNSUPPORTED_CHARACTER = /(?!\n)[\p{Cc}\p{Cs}]/u;

function cleanText(text) {
  // A tab becomes a space, since removing it would join the numbers on either side.
  const characters = [...text.replace(/\r\n?/g, '\n').replace(/\t/g, ' ')];
  // Babel's version of the pattern also matches the character before an unpaired surrogate,
  // so each character is tested alone.
  return characters
    .filter(character => !UNSUPPORTED_CHARACTER.test(character))
    .join('')
    .normalize('NFC')
    .trim();
}

const hasMaxLength = maxLength => text => [...text].length <= maxLength;
const isBlank = value =>
  value === null || (typeof value === 'string' && cleanText(value) === '');

/** Blank input becomes null. */
export function makeOptional(field) {
  return z.preprocess(
    value => (isBlank(value) ? null : value),
    field.nullable(),
  );
}

export function createDecimalField({ min, max }, outOfRangeError) {
  return z
    .union([z.string(), z.number()], 'numberRequired')
    .transform((input, context) => {
      const { value, error } = parseDecimal(String(input));
      const message =
        error ?? (value < min || value > max ? outOfRangeError : undefined);
      if (message) {
        context.issues.push({ code: 'custom', message, input });
        return z.NEVER;
      }
      return value;
    });
}

export const idField = z.string().min(1);
export const instantField = z.iso.datetime();
export const timeField = z.iso.time({ precision: -1 });

export const dateField = z.iso
  .date({ error: 'dateRequired', abort: true })
  .refine(date => date >= EARLIEST_DATE, 'dateTooEarly');

export const dateTimeField = z.iso
  .datetime({ local: true, precision: -1, error: 'dateRequired', abort: true })
  // `local: true` also accepts a UTC instant, which is not a wall-clock time.
  .refine(dateTime => !dateTime.endsWith('Z'), 'dateRequired')
  .refine(dateTime => dateTime >= EARLIEST_DATE, 'dateTooEarly');

export const doseField = createDecimalField(
  DOSE_MG_LIMITS,
  'doseOutOfRange',
).refine(doseMg => doseMg % DOSE_STEP_MG === 0, 'doseStep');

export const nameField = z
  .string()
  .transform(text => cleanText(text).replace(/\s+/g, ' '))
  .refine(hasMaxLength(MAX_NAME_LENGTH), 'nameTooLong');

export const medicationNameField = nameField.refine(
  name => name !== '',
  'medicationRequired',
);

export const noteField = makeOptional(
  z
    .string()
    .transform(cleanText)
    .refine(hasMaxLength(MAX_NOTE_LENGTH), 'noteTooLong'),
);

/** Discards its input: the field does not apply to this kind of record. */
export const unusedField = z
  .unknown()
  .optional()
  .transform(() => null);
