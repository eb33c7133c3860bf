import { range } from 'd3-array';
import createTypicalRecords from '../../../dev/scenarios/createTypicalRecords';
import {
  buildDosePlan,
  buildRangePeriod,
  buildResult,
} from '../../../test/builders';
import { getPeriodDateRange } from '../../domain/dateRanges';
import { addDays } from '../../domain/dates';
import { LANGUAGES } from '../../i18n/languages';
import createTestReport, { TODAY } from './createTestReport';

const DAYS_90 = getPeriodDateRange('days90', TODAY);

const createTypicalReport = options =>
  createTestReport(createTypicalRecords(TODAY), {
    dateRange: DAYS_90,
    ...options,
  });

const readFirstPage = (records, options) =>
  createTestReport(records, options).pageTexts[0];

describe('page 1 of a typical diary', () => {
  test.each([
    'Anticoagulation report 13 Oct 2026 – 10 Jan 2027',
    'Warfarin · 5 mg tablets',
    '74% of 87 days counted',
    'Target INR 2.0–3.0 Whole period',
    'Tests in range 75% 6 of 8',
    'Latest INR 2.4 8 Jan 2027 ● In range',
    'Warfarin · 7.5 mg Mon, Wed, Fri; 5 mg Tue, Thu, Sat, Sun · 42.5 mg a week',
    '85 taken · 3 missed · 1 skipped · 1 not logged',
    'Most recently missed 6 Jan 2027 · 4 Dec 2026 · 3 Dec 2026',
    'Lowest 1.7 (6 Dec 2026), highest 3.4 (1 Nov 2026)',
    'earlier result of 4 Oct 2026, 09:00 (INR 2.3)',
  ])('says "%s"', text => {
    expect(createTypicalReport().pageTexts[0]).toContain(text);
  });

  test('has the low, in-range and high shares', () => {
    const shares = createTypicalReport()
      .listElements('div')
      .find(element => element.getAttribute('class') === 'shares small');
    expect([...shares.childNodes].map(share => share.textContent)).toEqual([
      '▼ 12% low',
      '● 74% in range',
      '▲ 14% high',
    ]);
  });

  describe.each(['GB', 'US'])('in %s', countryCode => {
    test.each(Object.keys(LANGUAGES))(
      'has all eight results, and one more page follows (%s)',
      language => {
        const report = createTypicalReport({ language, countryCode });
        const [firstTableBody] = report.listElements('tbody');
        expect(firstTableBody.childNodes).toHaveLength(8);
        expect(report.pageCount).toBe(2);
      },
    );
  });
});

describe('TTR', () => {
  test('names a later result on which it depends', () => {
    const results = [
      buildResult({ measuredAt: '2026-12-20T09:00' }),
      buildResult({ measuredAt: '2027-01-08T09:00', inr: 3.25 }),
    ];
    const dateRange = { startDate: '2026-12-01', endDate: '2026-12-31' };
    expect(readFirstPage({ results }, { dateRange })).toContain(
      'later result of 8 Jan 2027, 09:00 (INR 3.25)',
    );
  });

  test('gives the reason instead of a figure when the only pair is excluded', () => {
    const results = ['2026-10-27T09:00', '2027-01-05T09:00'].map(measuredAt =>
      buildResult({ measuredAt }),
    );
    expect(readFirstPage({ results }, { dateRange: DAYS_90 })).toContain(
      'Need at least two results for TTR. 70 days left out',
    );
  });
});

describe('targets and plans', () => {
  test('dates each target of the period', () => {
    const rangePeriods = [
      buildRangePeriod({ endDate: '2027-01-03' }),
      buildRangePeriod({ low: 2.5, high: 3.5, startDate: '2027-01-04' }),
    ];
    expect(readFirstPage({ rangePeriods })).toContain(
      'Target 4 Jan 2027 – 10 Jan 2027 2.5–3.5 Target 28 Dec 2026 – 3 Jan 2027 2.0–3.0',
    );
  });

  test('names the date and the medication of an upcoming plan', () => {
    const dosePlans = [
      buildDosePlan({
        startDate: '2027-01-12',
        medicationName: 'Acenocoumarol',
      }),
    ];
    expect(readFirstPage({ dosePlans })).toContain(
      'Upcoming plan from 12 Jan 2027 Acenocoumarol',
    );
  });

  describe('with too many plans for page 1', () => {
    const dosePlans = range(10).map(index =>
      buildDosePlan({
        startDate: addDays('2027-01-01', index),
        dosesMg: [index + 1],
      }),
    );

    test('keeps the latest on page 1', () => {
      expect(readFirstPage({ dosePlans })).toMatch(
        /Plan from 10 Jan 2027 Warfarin · 10 mg.*The full list is at the end/,
      );
    });

    test('lists all of them in a table', () => {
      expect(
        createTestReport({ dosePlans }).listRows('Targets and plans'),
      ).toHaveLength(10);
    });
  });
});

describe('the note on averaged dose bars', () => {
  const NOTE = 'Averages include logged days only.';

  test('is printed for a year, whose bars are weekly', () => {
    const dateRange = getPeriodDateRange('year1', TODAY);

    expect(createTypicalReport({ dateRange }).pageTexts[0]).toContain(NOTE);
  });

  test('is absent for 90 days, whose bars are daily', () => {
    expect(createTypicalReport().pageTexts[0]).not.toContain(NOTE);
  });
});
