import {
  buildDoseEntry,
  buildDosePlan,
  buildProfile,
  buildReminder,
} from '../../../test/builders';
import createLocale from '../../../test/createLocale';
import {
  describeAmount,
  describeDay,
  describeDaysCounted,
  describeDaysExcluded,
  describeDoseEntry,
  describeMedication,
  describePlan,
  describePlanDoses,
  describeReminderTitle,
  describeTablets,
  describeTestsInRange,
  describeWeeklyTotal,
} from '../describeRecords';

const locale = createLocale({ countryCode: 'US' });

test.each([
  ['2027-01-06', 'Wed, Jan 6'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-08', 'Today'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-10', 'Sun, Jan 10'],
])('describeDay on 2027-01-08 gives %s as "%s"', (date, expected) => {
  expect(describeDay(date, '2027-01-08', locale)).toBe(expected);
});

test('describeAmount has the separator of the language', () => {
  expect(describeAmount(0.5, createLocale({ language: 'de' }))).toBe('0,5 mg');
});

test('describeMedication names the medication and the tablet strength', () => {
  expect(describeMedication(buildProfile({ tabletMg: 2.5 }), locale)).toBe(
    'Warfarin · 2.5 mg tablets',
  );
});

describe('describeTablets', () => {
  const profile = buildProfile({ tabletMg: 5, hasSingleTabletStrength: true });

  test.each([
    ['en', 2.5, '½ tablet of 5 mg'],
    ['en', 5, '1 tablet of 5 mg'],
    ['en', 7.5, '1½ tablets of 5 mg'],
    ['fr', 7.5, '1½ comprimé de 5 mg'],
    ['pl', 2.5, '½ tabl. po 5 mg'],
    ['pl', 7.5, '1½ tabletki po 5 mg'],
    ['pl', 25, '5 tabletek po 5 mg'],
  ])('in %s gives %d mg as "%s"', (language, doseMg, expected) => {
    expect(describeTablets(doseMg, profile, createLocale({ language }))).toBe(
      expected,
    );
  });

  test('returns null for a dose that is not a whole number of quarters', () => {
    expect(describeTablets(3, profile, locale)).toBeNull();
  });

  test('returns null when the tablets have several strengths', () => {
    const mixedProfile = { ...profile, hasSingleTabletStrength: false };

    expect(describeTablets(5, mixedProfile, locale)).toBeNull();
  });
});

describe('describeDoseEntry', () => {
  test.each([
    [7.5, 'Taken, 7.5 mg'],
    [0, 'Taken, 0 mg'],
  ])('shows the taken amount %d', (takenMg, expected) => {
    expect(describeDoseEntry(buildDoseEntry({ takenMg }), locale)).toBe(
      expected,
    );
  });

  test.each([
    ['missed', 'Missed'],
    ['skipped', 'Skipped'],
  ])('shows no amount for a %s dose', (status, expected) => {
    expect(describeDoseEntry(buildDoseEntry({ status }), locale)).toBe(
      expected,
    );
  });
});

describe('plans', () => {
  const dailyPlan = buildDosePlan({ dosesMg: [5] });
  const alternatingPlan = buildDosePlan({
    pattern: 'alternating',
    dosesMg: [5, 2.5],
  });
  const weeklyPlan = buildDosePlan({
    pattern: 'weekly',
    dosesMg: [7.5, 5, 7.5, 5, 7.5, 5, 5],
  });

  test('describePlanDoses gives the dose of a daily plan', () => {
    expect(describePlanDoses(dailyPlan, locale)).toBe('5 mg every day');
  });

  test('describePlanDoses gives alternating doses in order', () => {
    expect(describePlanDoses(alternatingPlan, locale)).toMatch(
      /^5 mg\D+2\.5 mg/,
    );
  });

  test('describePlanDoses groups weekdays by dose', () => {
    expect(describePlanDoses(weeklyPlan, locale)).toBe(
      '7.5 mg Mon, Wed, Fri; 5 mg Tue, Thu, Sat, Sun',
    );
  });

  test('describeWeeklyTotal sums a weekly plan', () => {
    expect(describeWeeklyTotal(weeklyPlan, locale)).toBe('42.5 mg a week');
  });

  test('describeWeeklyTotal returns null for an alternating plan', () => {
    expect(describeWeeklyTotal(alternatingPlan, locale)).toBeNull();
  });

  test('describePlan joins the medication, doses and weekly total', () => {
    expect(describePlan(dailyPlan, locale)).toBe(
      'Warfarin · 5 mg every day · 35 mg a week',
    );
  });
});

test.each([
  [0.9, 'of less than a day counted'],
  [1, 'of 1 day counted'],
  [83.6, 'of 84 days counted'],
])('describeDaysCounted gives %d as "%s"', (daysCounted, expected) => {
  expect(describeDaysCounted({ daysCounted }, locale)).toBe(expected);
});

test.each([
  [0, null],
  [0.4, 'Less than a day left out: tests over 56 days apart'],
  [1, '1 day left out: tests over 56 days apart'],
  [59.6, '60 days left out: tests over 56 days apart'],
])('describeDaysExcluded gives %d as %p', (daysExcluded, expected) => {
  expect(describeDaysExcluded({ ttr: { daysExcluded } }, locale)).toBe(
    expected,
  );
});

describe('describeTestsInRange', () => {
  test('gives the percentage and the count', () => {
    const tests = { count: 8, inRangeCount: 6, inRangePercent: 75 };

    expect(describeTestsInRange({ tests }, locale)).toEqual({
      percent: '75%',
      count: '6 of 8',
    });
  });

  test('gives no percentage without tests', () => {
    const tests = { count: 0, inRangeCount: 0, inRangePercent: null };

    expect(describeTestsInRange({ tests }, locale)).toEqual({
      percent: '–',
      count: 'No tests',
    });
  });
});

describe('describeReminderTitle', () => {
  test('returns the title that the user entered', () => {
    const reminder = buildReminder({ title: 'After dinner' });

    expect(describeReminderTitle(reminder, locale)).toBe('After dinner');
  });

  test('returns the name of the type when the title is empty', () => {
    const reminder = buildReminder({ title: '', type: 'dose' });

    expect(describeReminderTitle(reminder, locale)).toBe('Dose');
  });
});
