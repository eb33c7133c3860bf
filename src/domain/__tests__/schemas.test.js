import {
  buildDoseEntry,
  buildDosePlan,
  buildProfile,
  buildReminder,
  buildResult,
} from '../../../test/builders';
import { createDoseEntrySchema } from '../schemas/doseEntrySchema';
import { dosePlanSchema } from '../schemas/dosePlanSchema';
import { createInrResultSchema } from '../schemas/inrResultSchema';
import { profileSchema } from '../schemas/profileSchema';
import { createReminderSchema } from '../schemas/reminderSchema';
import { targetRangeSchema } from '../schemas/targetRangeSchema';

const NOW = '2027-01-10T12:00';

/**
 * Tests `schema` with one field of `record` replaced. A row of `accepted` is
 * `[field, input, storedValue]`; a row of `refused` is `[field, input, error]`.
 */
function testFields(schema, record, { accepted, refused }) {
  test.each(accepted)('%s %j is stored as %j', (field, input, expected) => {
    const parsedRecord = schema.parse({ ...record, [field]: input });

    expect(parsedRecord[field]).toEqual(expected);
  });

  test.each(refused)('%s %j has the one error %s', (field, input, message) => {
    const { error } = schema.safeParse({ ...record, [field]: input });

    expect(error?.issues).toMatchObject([
      { message, path: expect.arrayContaining([field]) },
    ]);
  });
}

describe('InrResult', () => {
  testFields(createInrResultSchema(NOW), buildResult(), {
    accepted: [
      ['inr', ',5', 0.5],
      ['inr', ' 2,45 ', 2.45],
      ['inr', '15.0', 15],
      ['ptSeconds', '5', 5],
      ['ptSeconds', '200', 200],
      ['ptSeconds', ' ', null],
      ['measuredAt', NOW, NOW],
      ['measuredAt', '1950-01-01T00:00', '1950-01-01T00:00'],
    ],
    refused: [
      ['inr', '0.49', 'inrOutOfRange'],
      ['inr', '15.01', 'inrOutOfRange'],
      ['inr', '20', 'inrOutOfRange'],
      ['inr', '', 'numberRequired'],
      ['inr', null, 'numberRequired'],
      ['inr', 2.456, 'tooManyDecimals'],
      ['ptSeconds', '4.99', 'ptOutOfRange'],
      ['ptSeconds', '200.01', 'ptOutOfRange'],
      ['ptSeconds', '12 s', 'notANumber'],
      ['measuredAt', '2027-01-10T12:01', 'resultInFuture'],
      ['measuredAt', '1949-12-31T23:59', 'dateTooEarly'],
      ['measuredAt', 'T09:00', 'dateRequired'],
      ['measuredAt', '2026-02-30T09:00', 'dateRequired'],
      ['measuredAt', '2026-02-01T09:00:00', 'dateRequired'],
      ['measuredAt', '2026-02-01T09:00Z', 'dateRequired'],
    ],
  });

  test('an unknown source is refused', () => {
    const result = buildResult({ source: 'pharmacy' });

    expect(createInrResultSchema(NOW).safeParse(result).success).toBe(false);
  });
});

describe('a taken DoseEntry', () => {
  testFields(createDoseEntrySchema(NOW), buildDoseEntry(), {
    accepted: [
      ['takenMg', '0', 0],
      ['takenMg', '2,75', 2.75],
      ['takenMg', '50', 50],
      ['plannedMg', '', null],
      ['plannedMg', 0, 0],
      ['date', '2027-01-10', '2027-01-10'],
    ],
    refused: [
      ['takenMg', '', 'numberRequired'],
      ['takenMg', null, 'numberRequired'],
      ['takenMg', '50.25', 'doseOutOfRange'],
      ['takenMg', '2.6', 'doseStep'],
      ['takenMg', '-2', 'negativeNumber'],
      ['plannedMg', '0.1', 'doseStep'],
      ['date', '2027-01-11', 'doseInFuture'],
      ['date', '1949-12-31', 'dateTooEarly'],
      ['date', '2026-02-29', 'dateRequired'],
    ],
  });
});

describe('a missed DoseEntry', () => {
  testFields(createDoseEntrySchema(NOW), buildDoseEntry({ status: 'missed' }), {
    accepted: [['takenMg', '5', null]],
    refused: [['date', '2027-01-11', 'doseInFuture']],
  });
});

describe('a skipped DoseEntry', () => {
  const entry = buildDoseEntry({ status: 'skipped' });

  testFields(createDoseEntrySchema(NOW), entry, {
    accepted: [
      ['takenMg', 'abc', null],
      ['date', '2027-02-09', '2027-02-09'],
    ],
    refused: [['date', '2027-02-10', 'skipTooFarAhead']],
  });
});

describe('DosePlan', () => {
  testFields(dosePlanSchema, buildDosePlan(), {
    accepted: [
      ['dosesMg', ['7,5'], [7.5]],
      ['startDate', '2030-01-01', '2030-01-01'],
    ],
    refused: [
      ['dosesMg', [''], 'numberRequired'],
      ['dosesMg', ['51'], 'doseOutOfRange'],
    ],
  });

  test.each([
    ['daily', [5, 5]],
    ['alternating', [5]],
    ['weekly', [5, 5, 5, 5, 5, 5]],
  ])('a %s plan with the amounts %j is refused', (pattern, dosesMg) => {
    const plan = buildDosePlan({ pattern, dosesMg });

    expect(dosePlanSchema.safeParse(plan).success).toBe(false);
  });
});

describe('Profile', () => {
  testFields(profileSchema, buildProfile(), {
    accepted: [
      ['tabletMg', '0,01', 0.01],
      ['tabletMg', '50', 50],
      ['displayName', '  ', null],
    ],
    refused: [
      ['tabletMg', '0', 'tabletOutOfRange'],
      ['tabletMg', '50.01', 'tabletOutOfRange'],
      ['tabletMg', '', 'numberRequired'],
      ['medicationName', ' \n', 'medicationRequired'],
    ],
  });
});

describe('a target range of 2.0 to 3.0', () => {
  testFields(
    targetRangeSchema,
    { id: 'target', low: 2, high: 3 },
    {
      accepted: [
        ['low', '1,0', 1],
        ['high', '5', 5],
      ],
      refused: [
        ['low', '0.99', 'boundOutOfRange'],
        ['low', '', 'numberRequired'],
        ['high', '5.01', 'boundOutOfRange'],
        ['high', '2', 'boundsReversed'],
        ['high', '1.5', 'boundsReversed'],
      ],
    },
  );
});

describe('a dose Reminder', () => {
  testFields(createReminderSchema(NOW), buildReminder(), {
    accepted: [
      ['weekdays', [5, 1, 5], [1, 5]],
      ['weekdays', [1, 2, 3, 4, 5, 6, 7], null],
      ['intervalDays', '14', null],
      ['title', ' ', ''],
    ],
    refused: [['weekdays', [], 'weekdayRequired']],
  });

  test.each(['24:00', '8:00', '08:00:00'])('the time %s is refused', time => {
    const reminder = buildReminder({ time });

    expect(createReminderSchema(NOW).safeParse(reminder).success).toBe(false);
  });
});

describe('a test Reminder at 12:00', () => {
  const reminder = buildReminder({
    type: 'test',
    time: '12:00',
    nextDate: '2027-01-11',
  });

  testFields(createReminderSchema(NOW), reminder, {
    accepted: [
      ['intervalDays', '1', 1],
      ['intervalDays', '180', 180],
      ['weekdays', [1], null],
    ],
    refused: [
      ['intervalDays', '0', 'intervalOutOfRange'],
      ['intervalDays', '181', 'intervalOutOfRange'],
      ['intervalDays', '1,5', 'intervalOutOfRange'],
      ['intervalDays', '', 'numberRequired'],
      ['nextDate', '2027-01-10', 'reminderInPast'],
      ['nextDate', '', 'dateRequired'],
    ],
  });

  test('an interval may keep a nextDate in the past', () => {
    const overdue = { ...reminder, intervalDays: 7, nextDate: '2026-01-01' };

    expect(createReminderSchema(NOW).parse(overdue).nextDate).toBe(
      '2026-01-01',
    );
  });
});
