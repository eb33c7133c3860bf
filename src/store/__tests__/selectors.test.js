import {
  buildDoseEntry,
  buildDosePlan,
  buildProfile,
  buildReminder,
  buildResult,
  buildState,
} from '../../../test/builders';
import assertProperty from '../../../test/fixtures/assertProperty';
import {
  historyArbitrary,
  toTtrInput,
} from '../../../test/fixtures/ttrArbitraries';
import { ALL_DATES } from '../../domain/dateRanges';
import { calculateTtr } from '../../domain/ttr';
import { diaryReducer } from '../diaryReducer';
import {
  selectEarliestDate,
  selectLastCreatedResult,
  selectLatestResult,
  selectNewestDoseEntries,
  selectPeriodSummary,
  selectPlanToConfirm,
  selectReminderStates,
} from '../selectors';
import { dosePlanConfirmed } from '../slices/dosePlansSlice';
import { inrResultDeleted } from '../slices/inrResultsSlice';

const buildResultOn = (date, overrides) =>
  buildResult({ measuredAt: `${date}T09:00`, ...overrides });

describe('selectPeriodSummary', () => {
  const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

  test('agrees with calculateTtr over the full history', () => {
    assertProperty(historyArbitrary.map(toTtrInput), input => {
      const { results, rangePeriods, ...dateRange } = input;
      const state = buildState({ results, rangePeriods });

      expect(selectPeriodSummary(state, dateRange).ttr).toEqual(
        calculateTtr(input),
      );
    });
  });

  test('finds the previous result behind an emptied year', () => {
    const results = ['2023-05-01', '2026-12-20', '2027-01-11'].map(date =>
      buildResultOn(date),
    );
    const state = diaryReducer(
      buildState({ results }),
      inrResultDeleted(results[1]),
    );

    expect(selectPeriodSummary(state, JANUARY).excludedGaps).toEqual([
      { startDate: '2023-05-01', endDate: '2027-01-11' },
    ]);
  });

  test('gives a new TTR after a result is deleted', () => {
    const results = [
      buildResultOn('2027-01-01', { inr: 2 }),
      buildResultOn('2027-01-05', { inr: 4 }),
      buildResultOn('2027-01-09', { inr: 3 }),
    ];
    const state = buildState({ results });
    expect(selectPeriodSummary(state, JANUARY).ttr.ttrPercent).toBe(25);

    const nextState = diaryReducer(state, inrResultDeleted(results[1]));

    expect(selectPeriodSummary(nextState, JANUARY).ttr.ttrPercent).toBe(100);
  });

  test('returns the same object for an equal date range', () => {
    const state = buildState({ results: [buildResult()] });

    expect(selectPeriodSummary(state, { ...JANUARY })).toBe(
      selectPeriodSummary(state, { ...JANUARY }),
    );
  });

  test('reads no year beyond the nearest results', () => {
    const state = buildState({
      results: [buildResultOn('2026-12-20'), buildResultOn('2027-01-11')],
    });
    // Reading a field of this record would throw.
    state.inrResultsByYear[2025] = [null];
    state.doseEntriesByYear[2026] = [null];

    expect(selectPeriodSummary(state, JANUARY).ttr.ttrPercent).toBe(100);
  });
});

describe('with a past result entered last', () => {
  const latest = buildResultOn('2027-01-08', {
    createdAt: '2027-01-08T09:00:00.000Z',
  });
  const past = buildResultOn('2025-03-01', {
    createdAt: '2027-01-09T09:00:00.000Z',
  });
  const reminders = [
    buildReminder({ type: 'test', intervalDays: 14, nextDate: '2027-02-01' }),
  ];
  const state = buildState({ results: [latest, past], reminders });
  const getDueDate = currentState =>
    selectReminderStates(currentState, '2027-01-10T12:00')[0].dueDate;

  test('the latest result is the one measured last', () => {
    expect(selectLatestResult(state)).toBe(latest);
  });

  test('the last created result is the past one', () => {
    expect(selectLastCreatedResult(state)).toBe(past);
  });

  test('a repeating test is due from the latest result', () => {
    expect(getDueDate(state)).toBe('2027-01-22');
  });

  test('deleting the latest result moves the due date back', () => {
    const nextState = diaryReducer(state, inrResultDeleted(latest));

    expect(getDueDate(nextState)).toBe('2025-03-15');
  });
});

describe('selectEarliestDate', () => {
  test('is undefined without records', () => {
    expect(selectEarliestDate(buildState())).toBeUndefined();
  });

  test('is the first date of either record type', () => {
    const state = buildState({
      results: [buildResultOn('2026-02-01')],
      doseEntries: [buildDoseEntry({ date: '2025-12-31' })],
    });

    expect(selectEarliestDate(state)).toBe('2025-12-31');
  });
});

describe('selectNewestDoseEntries', () => {
  const dates = ['2025-06-01', '2026-12-30', '2026-12-31', '2027-01-01'];
  const state = buildState({
    doseEntries: dates.map(date => buildDoseEntry({ date })),
  });
  const listNewestDates = (dateRange, limit) =>
    selectNewestDoseEntries(state, dateRange, limit).map(({ date }) => date);

  test('lists up to the limit across years, newest first', () => {
    expect(listNewestDates(ALL_DATES, 2)).toEqual(['2027-01-01', '2026-12-31']);
  });

  test('includes both ends of the date range', () => {
    const dateRange = { startDate: '2025-06-01', endDate: '2026-12-30' };

    expect(listNewestDates(dateRange, 50)).toEqual([
      '2026-12-30',
      '2025-06-01',
    ]);
  });
});

describe('selectPlanToConfirm after an in-range result', () => {
  const today = '2027-01-10';
  const laterInstant = '2027-01-09T08:00:00.000Z';
  const plan = buildDosePlan({ updatedAt: '2026-09-28T08:00:00.000Z' });
  const records = {
    dosePlans: [plan],
    results: [
      buildResultOn('2027-01-08', { updatedAt: '2027-01-08T08:05:00.000Z' }),
    ],
  };

  test('is the older plan', () => {
    expect(selectPlanToConfirm(buildState(records), today)).toBe(plan);
  });

  test('is undefined once the plan is confirmed', () => {
    const action = dosePlanConfirmed({ id: plan.id, updatedAt: laterInstant });
    const state = diaryReducer(buildState(records), action);

    expect(selectPlanToConfirm(state, today)).toBeUndefined();
  });

  test('is undefined once an upcoming plan is entered', () => {
    const upcomingPlan = buildDosePlan({
      startDate: '2027-01-12',
      updatedAt: laterInstant,
    });
    const state = buildState({ ...records, dosePlans: [plan, upcomingPlan] });

    expect(selectPlanToConfirm(state, today)).toBeUndefined();
  });

  test('is undefined when the plan is for another medication', () => {
    const profile = buildProfile({ medicationName: 'Acenocoumarol' });

    expect(
      selectPlanToConfirm(buildState({ ...records, profile }), today),
    ).toBeUndefined();
  });
});
