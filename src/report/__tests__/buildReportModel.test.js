import {
  buildDoseEntry,
  buildDosePlan,
  buildResult,
  buildState,
} from '../../../test/builders';
import { listDates } from '../../domain/dateRanges';
import { selectDoseDays, selectPeriodSummary } from '../../store/selectors';
import buildReportModel, {
  countReportNotes,
  hasReportData,
} from '../buildReportModel';
import { DATE_RANGE, TODAY } from './createTestReport';

const summarize = records =>
  selectPeriodSummary(buildState(records), DATE_RANGE);

function buildModel(records, { dateRange = DATE_RANGE, ...options } = {}) {
  const state = buildState(records);
  return buildReportModel({
    profile: state.profile,
    summary: selectPeriodSummary(state, dateRange),
    doseDays: selectDoseDays(state, dateRange),
    dosePlans: state.dosePlans,
    today: TODAY,
    options: { includesDoses: true, includesNotes: true, ...options },
  });
}

describe('hasReportData', () => {
  test('is true with a result', () => {
    const summary = summarize({ results: [buildResult()] });
    expect(hasReportData(summary, { includesDoses: false })).toBe(true);
  });

  test.each([true, false])(
    'is %s with only doses and that includesDoses',
    includesDoses => {
      const summary = summarize({ doseEntries: [buildDoseEntry()] });
      expect(hasReportData(summary, { includesDoses })).toBe(includesDoses);
    },
  );

  test('is false when every record is outside the date range', () => {
    const summary = summarize({
      results: [buildResult({ measuredAt: '2026-12-27T23:59' })],
      doseEntries: [buildDoseEntry({ date: '2026-12-27' })],
    });
    expect(hasReportData(summary, { includesDoses: true })).toBe(false);
  });
});

test.each([
  [2, true],
  [1, false],
])(
  'countReportNotes is %i when includesDoses is %s',
  (expected, includesDoses) => {
    const summary = summarize({
      results: [buildResult({ note: 'A' }), buildResult()],
      doseEntries: [buildDoseEntry({ note: 'B' })],
    });
    expect(countReportNotes(summary, { includesDoses })).toBe(expected);
  },
);

describe('plans', () => {
  const listPlans = (startDates, options) =>
    buildModel(
      { dosePlans: startDates.map(startDate => buildDosePlan({ startDate })) },
      options,
    ).doses.plans.map(({ plan, endDate, isUpcoming }) => [
      plan.startDate,
      endDate,
      isUpcoming,
    ]);

  test('lists those in force and the upcoming one, each ending before the next', () => {
    expect(
      listPlans(['2026-06-01', '2026-12-01', '2027-01-05', '2027-01-12']),
    ).toEqual([
      ['2026-12-01', '2027-01-04', false],
      ['2027-01-05', '2027-01-11', false],
      ['2027-01-12', null, true],
    ]);
  });

  test('omits a past plan that started after the date range', () => {
    const dateRange = { startDate: '2026-12-01', endDate: '2026-12-31' };
    expect(listPlans(['2026-12-01', '2027-01-05'], { dateRange })).toEqual([
      ['2026-12-01', '2027-01-04', false],
    ]);
  });
});

describe('doses', () => {
  test('counts each day under exactly one status', () => {
    const { doses } = buildModel({
      dosePlans: [
        buildDosePlan({ pattern: 'weekly', dosesMg: [5, 5, 5, 5, 5, 5, 0] }),
      ],
      doseEntries: [
        buildDoseEntry({ date: '2027-01-04' }),
        buildDoseEntry({ date: '2027-01-05', status: 'missed' }),
        buildDoseEntry({ date: '2027-01-06', status: 'skipped' }),
      ],
    });
    expect(doses.counts).toEqual({
      taken: 1,
      missed: 1,
      skipped: 1,
      noDosePlanned: 2,
      notLogged: 9,
    });
  });

  test('dates the five most recent missed doses, newest first', () => {
    const doseEntries = listDates(DATE_RANGE).map(date =>
      buildDoseEntry({ date, status: 'missed' }),
    );
    expect(buildModel({ doseEntries }).doses.recentMissedDates).toEqual([
      '2027-01-10',
      '2027-01-09',
      '2027-01-08',
      '2027-01-07',
      '2027-01-06',
    ]);
  });

  test('lists weeks newest first, back to the week of the first entry', () => {
    const { doses } = buildModel(
      { doseEntries: [buildDoseEntry({ date: '2026-12-27' })] },
      { dateRange: { startDate: '2026-11-01', endDate: TODAY } },
    );
    expect(doses.weeks.map(week => week.startDate)).toEqual([
      '2027-01-04',
      '2026-12-28',
      '2026-12-21',
    ]);
  });

  test('has no weeks without entries', () => {
    expect(buildModel({ results: [buildResult()] }).doses.weeks).toEqual([]);
  });
});
