import { range } from 'd3-array';
import {
  buildDoseEntry,
  buildDosePlan,
  buildProfile,
  buildRangePeriod,
  buildReminder,
  buildResult,
  buildState,
} from '../../../test/builders';
import { diaryReducer, EMPTY_STATE } from '../diaryReducer';
import { doseEntryDeleted, doseEntrySaved } from '../slices/doseEntriesSlice';
import { inrResultDeleted, inrResultSaved } from '../slices/inrResultsSlice';
import { onboardingCompleted, profileUpdated } from '../slices/profileSlice';
import { rangePeriodCorrected } from '../slices/rangePeriodsSlice';
import {
  dosePlanConfirmed,
  dosePlanDeleted,
  dosePlanSaved,
} from '../slices/dosePlansSlice';
import {
  reminderDeleted,
  reminderSaved,
  reminderToggled,
} from '../slices/remindersSlice';

const now = '2027-01-10T12:00';
const today = '2027-01-10';
const targetRange = { id: 'target', low: '2,5', high: '3.5' };
const onboarding = onboardingCompleted({
  profile: buildProfile(),
  targetRange,
  today,
});

const applyActions = (records, ...actions) =>
  actions.reduce(diaryReducer, buildState(records));
const matchRuleError = code => expect.objectContaining({ code });

describe('rules', () => {
  test('no record is saved without a profile', () => {
    const action = inrResultSaved({ record: buildResult(), now });

    expect(() => diaryReducer(EMPTY_STATE, action)).toThrow(
      matchRuleError('profileMissing'),
    );
  });

  test('onboarding cannot replace a profile', () => {
    expect(() => applyActions({}, onboarding)).toThrow(
      matchRuleError('profileExists'),
    );
  });

  const result = buildResult();
  const reminder = buildReminder();

  test.each([
    inrResultSaved({ record: result, previousRecord: result, now }),
    inrResultDeleted(result),
    doseEntryDeleted(buildDoseEntry()),
    dosePlanConfirmed({ id: 'unknown' }),
    dosePlanDeleted('unknown'),
    rangePeriodCorrected(targetRange),
    reminderSaved({ record: reminder, previousRecord: reminder, now }),
    reminderToggled({ id: 'unknown', enabled: true }),
    reminderDeleted('unknown'),
  ])('$type of an unknown id is refused', action => {
    expect(() => applyActions({}, action)).toThrow(matchRuleError('unknownId'));
  });

  test.each([
    [
      'inrOutOfRange',
      inrResultSaved({ record: buildResult({ inr: 20 }), now }),
    ],
    [
      'doseStep',
      doseEntrySaved({ record: buildDoseEntry({ takenMg: 5.1 }), now }),
    ],
    ['doseOutOfRange', dosePlanSaved(buildDosePlan({ dosesMg: [51] }))],
    ['tabletOutOfRange', profileUpdated({ tabletMg: 0 })],
    ['boundsReversed', rangePeriodCorrected({ ...targetRange, high: 2 })],
    [
      'weekdayRequired',
      reminderSaved({ record: { ...reminder, weekdays: [] }, now }),
    ],
  ])('a record with the error %s is refused', (error, action) => {
    expect(() => applyActions({}, action)).toThrow(error);
  });
});

test('onboarding opens the first range period today', () => {
  expect(diaryReducer(EMPTY_STATE, onboarding).rangePeriods).toEqual([
    { id: 'target', low: 2.5, high: 3.5, startDate: today, endDate: null },
  ]);
});

test('a correction changes the bounds of a past period and nothing else', () => {
  const past = buildRangePeriod({ id: 'target', endDate: '2026-05-31' });
  const current = buildRangePeriod({ startDate: '2026-06-01' });

  const state = applyActions(
    { rangePeriods: [past, current] },
    rangePeriodCorrected(targetRange),
  );

  expect(state.rangePeriods).toEqual([
    { ...past, low: 2.5, high: 3.5 },
    current,
  ]);
});

test('a result that is saved twice is stored once', () => {
  const action = inrResultSaved({ record: buildResult(), now });

  expect(applyActions({}, action, action).inrResultsByYear[2027]).toHaveLength(
    1,
  );
});

describe('dose entries', () => {
  const entry = buildDoseEntry({ date: '2027-01-08' });
  const otherEntry = buildDoseEntry({ date: '2026-12-31' });
  const records = { doseEntries: [entry, otherEntry] };

  test.each([
    ['a new entry', buildDoseEntry({ date: entry.date }), undefined],
    ['a moved entry', { ...otherEntry, date: entry.date }, otherEntry],
  ])('%s on a date that has one is refused', (name, record, previousRecord) => {
    const action = doseEntrySaved({ record, previousRecord, now });

    expect(() => applyActions(records, action)).toThrow(
      matchRuleError('duplicateDoseDate'),
    );
  });

  test('an entry that is saved again does not conflict with itself', () => {
    const state = applyActions(records, doseEntrySaved({ record: entry, now }));

    expect(state.doseEntriesByYear[2027]).toEqual([entry]);
  });
});

describe('dose plans', () => {
  const plan = buildDosePlan({ startDate: '2026-09-28' });
  const listPlansAfter = action =>
    applyActions({ dosePlans: [plan] }, action).dosePlans;

  test('a plan with the same start date replaces the stored one', () => {
    const newPlan = buildDosePlan({ startDate: plan.startDate, dosesMg: [2] });

    expect(listPlansAfter(dosePlanSaved(newPlan))).toEqual([newPlan]);
  });

  test('a plan with an earlier start date goes before the stored one', () => {
    const newPlan = buildDosePlan({ startDate: '2026-01-01' });

    expect(listPlansAfter(dosePlanSaved(newPlan))).toEqual([newPlan, plan]);
  });

  test('a confirmation changes only updatedAt', () => {
    const updatedAt = '2027-01-10T11:00:00.000Z';

    expect(
      listPlansAfter(dosePlanConfirmed({ id: plan.id, updatedAt })),
    ).toEqual([{ ...plan, updatedAt }]);
  });

  test('a deleted plan is gone', () => {
    expect(listPlansAfter(dosePlanDeleted(plan.id))).toEqual([]);
  });
});

describe('reminders', () => {
  const reminders = range(10).map(index => buildReminder({ id: `r${index}` }));
  const listRemindersAfter = action =>
    applyActions({ reminders }, action).reminders;

  test('an eleventh reminder is refused', () => {
    const action = reminderSaved({ record: buildReminder(), now });

    expect(() => listRemindersAfter(action)).toThrow(
      matchRuleError('tooManyReminders'),
    );
  });

  test('an edit at the limit is saved, with its new notificationIds', () => {
    const record = { ...reminders[0], weekdays: [2, 4] };

    const [reminder] = listRemindersAfter(reminderSaved({ record, now }));

    expect(reminder.notificationIds).toEqual(['r0:2', 'r0:4']);
  });

  test('switching a reminder off empties its notificationIds', () => {
    const [reminder] = listRemindersAfter(
      reminderToggled({ id: 'r0', enabled: false }),
    );

    expect(reminder).toMatchObject({ enabled: false, notificationIds: [] });
  });

  test('a deletion leaves the other reminders', () => {
    expect(listRemindersAfter(reminderDeleted('r0'))).toEqual(
      reminders.slice(1),
    );
  });
});
