import { buildDoseEntry, buildDosePlan } from '../../../test/builders';
import {
  countTablets,
  listDoseDays,
  needsAmountConfirmation,
  shouldShowYesterday,
  stepDose,
} from '../doseEntries';

describe('listDoseDays', () => {
  const date = '2027-01-08';

  function getDoseDay(overrides) {
    const [doseDay] = listDoseDays({
      dateRange: { startDate: date, endDate: date },
      doseEntries: [],
      dosePlans: [buildDosePlan({ dosesMg: [5] })],
      medicationName: 'Warfarin',
      ...overrides,
    });
    return doseDay;
  }

  test('a day without an entry is not logged, and has the amount of the plan', () => {
    expect(getDoseDay()).toMatchObject({ status: 'notLogged', plannedMg: 5 });
  });

  test('a 0 mg day without an entry has no dose planned', () => {
    const dosePlans = [buildDosePlan({ dosesMg: [0] })];

    expect(getDoseDay({ dosePlans }).status).toBe('noDosePlanned');
  });

  test('without a plan, no amount is guessed', () => {
    expect(getDoseDay({ dosePlans: [] }).plannedMg).toBeNull();
  });

  test('a plan for another medication gives no amount', () => {
    expect(getDoseDay({ medicationName: 'Fluindione' }).plannedMg).toBeNull();
  });

  test('an entry keeps the planned amount that it was saved with', () => {
    const entry = buildDoseEntry({ date, status: 'missed', plannedMg: 7.5 });

    expect(getDoseDay({ doseEntries: [entry] })).toMatchObject({
      status: 'missed',
      plannedMg: 7.5,
    });
  });
});

describe('shouldShowYesterday', () => {
  const createLoggedDay = updatedAt => ({
    status: 'taken',
    entry: buildDoseEntry({ date: '2027-01-09', updatedAt }),
  });

  test.each([
    ['00:00', true],
    ['03:59', true],
    ['04:00', false],
    ['23:59', false],
  ])('with yesterday not logged, at %s: %s', (time, expected) => {
    const doseDay = { status: 'notLogged' };

    expect(shouldShowYesterday(doseDay, `2027-01-10T${time}`)).toBe(expected);
  });

  test('a dose logged before midnight is not shown', () => {
    const doseDay = createLoggedDay('2027-01-09T22:50:00.000Z');

    expect(shouldShowYesterday(doseDay, '2027-01-10T00:20')).toBe(false);
  });

  test('a dose logged after midnight stays shown', () => {
    const doseDay = createLoggedDay('2027-01-09T23:20:00.000Z');

    expect(shouldShowYesterday(doseDay, '2027-01-10T00:20')).toBe(true);
  });

  test('a day with no dose planned is not shown', () => {
    const doseDay = { status: 'noDosePlanned' };

    expect(shouldShowYesterday(doseDay, '2027-01-10T00:20')).toBe(false);
  });
});

test.each([
  [10, 5, true],
  [9.75, 5, false],
  [5, 0, false],
  [5, null, false],
  [null, 5, false],
])(
  '%s mg taken against %s mg planned needs confirmation: %s',
  (takenMg, plannedMg, expected) => {
    expect(needsAmountConfirmation({ takenMg, plannedMg })).toBe(expected);
  },
);

describe('countTablets', () => {
  test.each([
    [7.5, 5, 1.5],
    [1.25, 5, 0.25],
    [1.5, 0.3, 5],
    [6, 5, null],
    [0, 5, null],
  ])('%d mg in tablets of %d mg is %s', (doseMg, tabletMg, expected) => {
    const profile = { tabletMg, hasSingleTabletStrength: true };

    expect(countTablets(doseMg, profile)).toBe(expected);
  });

  test('with tablets of several strengths there is no count', () => {
    const profile = { tabletMg: 5, hasSingleTabletStrength: false };

    expect(countTablets(5, profile)).toBeNull();
  });
});

test.each([
  [5, 1, 5.25],
  [5, -1, 4.75],
  [5.1, 1, 5.25],
  [5.1, -1, 5],
  [0, -1, 0],
  [50, 1, 50],
  [99, -1, 50],
])('stepping %d mg by %i gives %d mg', (doseMg, direction, expected) => {
  expect(stepDose(doseMg, direction)).toBe(expected);
});
