import { buildDosePlan, buildResult } from '../../../test/builders';
import { addDays } from '../dates';
import {
  findApplicablePlan,
  findPlan,
  getDosesStartingOn,
  getPlannedMg,
  getWeeklyTotalMg,
  isResultNewerThanPlans,
  listPlansFrom,
  listPlanWeek,
} from '../dosePlans';

const pastPlan = buildDosePlan({ startDate: '2026-01-01' });
const currentPlan = buildDosePlan({ startDate: '2026-09-28' });
const upcomingPlan = buildDosePlan({ startDate: '2027-02-01' });
const dosePlans = [pastPlan, currentPlan, upcomingPlan];

const alternatingPlan = buildDosePlan({
  startDate: '2027-03-27',
  pattern: 'alternating',
  dosesMg: [5, 2.5],
});
const weeklyPlan = buildDosePlan({
  startDate: '2027-01-06',
  pattern: 'weekly',
  dosesMg: [1, 2, 3, 4, 5, 6, 7],
});

describe('the plan for a date', () => {
  test.each([
    ['before every plan there is none', '2025-12-31', undefined],
    ['a plan lasts until the next starts', '2026-09-27', pastPlan],
    ['a plan applies on its start date', '2026-09-28', currentPlan],
    ['the last plan has no end', '2040-01-01', upcomingPlan],
  ])('%s', (name, date, expected) => {
    expect(findPlan(dosePlans, date)).toBe(expected);
  });

  test('a plan for another medication does not apply', () => {
    expect(
      findApplicablePlan(dosePlans, '2027-01-10', 'Acenocoumarol'),
    ).toBeUndefined();
  });

  test('an older plan does not return when the medication changes back', () => {
    const plans = [pastPlan, { ...currentPlan, medicationName: 'Fluindione' }];

    expect(findApplicablePlan(plans, '2027-01-10', 'Warfarin')).toBeUndefined();
  });

  test('the letter case of the medication does not matter', () => {
    expect(findApplicablePlan(dosePlans, '2027-01-10', 'WARFARIN')).toBe(
      currentPlan,
    );
  });

  test('listPlansFrom gives the current and upcoming plans', () => {
    expect(listPlansFrom(dosePlans, '2027-01-10')).toEqual([
      currentPlan,
      upcomingPlan,
    ]);
  });
});

describe('amounts', () => {
  const listAmounts = plan =>
    listPlanWeek(plan, plan.startDate).map(day => day.plannedMg);

  test('a daily plan gives one amount on every day', () => {
    expect(listAmounts(currentPlan)).toEqual([5, 5, 5, 5, 5, 5, 5]);
  });

  test('alternating doses count from the start date, across a clock change', () => {
    expect(listAmounts(alternatingPlan)).toEqual([5, 2.5, 5, 2.5, 5, 2.5, 5]);
  });

  test('a weekly plan that starts on a Wednesday is still Monday first', () => {
    expect(listAmounts(weeklyPlan)).toEqual([3, 4, 5, 6, 7, 1, 2]);
  });

  test('an alternating plan restarted an odd number of days later keeps its amounts', () => {
    const startDate = addDays(alternatingPlan.startDate, 5);
    const dosesMg = getDosesStartingOn(alternatingPlan, startDate);
    const restartedPlan = { ...alternatingPlan, startDate, dosesMg };

    expect(getPlannedMg(restartedPlan, '2027-05-01')).toBe(
      getPlannedMg(alternatingPlan, '2027-05-01'),
    );
  });

  test.each([
    ['daily', 35, currentPlan],
    ['weekly', 28, weeklyPlan],
    ['alternating', null, alternatingPlan],
  ])('the weekly total of the %s plan is %s', (pattern, expected, plan) => {
    expect(getWeeklyTotalMg(plan)).toBe(expected);
  });
});

describe('against a plan saved at 10:00:30 local time', () => {
  const plan = buildDosePlan({ updatedAt: '2027-01-10T09:00:30.000Z' });

  test.each([
    ['a later result is newer', '2027-01-10T11:00', '10:00:05', true],
    [
      'a past result entered later is not',
      '2026-12-01T09:00',
      '10:00:05',
      false,
    ],
    [
      'a result saved 10 s later is newer',
      '2027-01-10T10:00',
      '09:00:40',
      true,
    ],
    [
      'a result saved 10 s earlier is not',
      '2027-01-10T10:00',
      '09:00:20',
      false,
    ],
  ])('%s', (name, measuredAt, utcTime, expected) => {
    const updatedAt = `2027-01-10T${utcTime}.000Z`;
    const result = buildResult({ measuredAt, updatedAt });

    expect(isResultNewerThanPlans(result, [plan])).toBe(expected);
  });
});
