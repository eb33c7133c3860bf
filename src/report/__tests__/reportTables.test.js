import {
  buildDoseEntry,
  buildDosePlan,
  buildRangePeriod,
  buildResult,
} from '../../../test/builders';
import { listDates } from '../../domain/dateRanges';
import createTestReport from './createTestReport';

const WEEK = { startDate: '2027-01-04', endDate: '2027-01-10' };

const listEntries = dateRange =>
  listDates(dateRange).map(date => buildDoseEntry({ date }));

describe('INR results', () => {
  const listRows = records => createTestReport(records).listRows('INR results');

  test('lists each result newest first, against the target of its date', () => {
    const rows = listRows({
      rangePeriods: [
        buildRangePeriod({ endDate: '2027-01-03' }),
        buildRangePeriod({ low: 2.5, high: 3.5, startDate: '2027-01-04' }),
      ],
      results: [
        buildResult({
          measuredAt: '2027-01-03T08:30',
          inr: 2.25,
          ptSeconds: 26.5,
        }),
        buildResult({
          measuredAt: '2027-01-04T17:00',
          inr: 2.25,
          source: 'home',
        }),
      ],
    });
    expect(rows).toEqual([
      ['4 Jan 2027, 17:00', '2.25', '▼ Low', '2.5–3.5', '', 'Home meter'],
      ['3 Jan 2027, 08:30', '2.25', 'In range', '2.0–3.0', '26.5', 'Lab'],
    ]);
  });

  test('puts a short note in the last column, with its line breaks marked', () => {
    const [row] = listRows({
      results: [buildResult({ note: 'Cold\n\nFever' })],
    });
    expect(row.at(-1)).toBe('Cold · Fever');
  });

  test('puts a long note below its row', () => {
    const note = 'W'.repeat(500);
    const [row, noteRow] = listRows({ results: [buildResult({ note })] });
    expect([row.at(-1), noteRow]).toEqual(['', [note]]);
  });
});

describe('dose weeks', () => {
  const listRows = (records, dateRange = WEEK) =>
    createTestReport(records, { dateRange }).listRows('Doses taken, mg');

  test('totals a fully logged week', () => {
    expect(listRows({ doseEntries: listEntries(WEEK) })).toEqual([
      ['4 Jan 2027', '5', '5', '5', '5', '5', '5', '5', '35'],
    ]);
  });

  test('says how many days the total of a partly logged week covers', () => {
    const [row] = listRows({ doseEntries: listEntries(WEEK).slice(0, 6) });
    expect(row.slice(-2)).toEqual(['–', '30 (6 of 7 days)']);
  });

  test('leaves the days outside the date range blank and out of the total', () => {
    const dateRange = { startDate: '2027-01-06', endDate: '2027-01-08' };
    expect(listRows({ doseEntries: listEntries(WEEK) }, dateRange)).toEqual([
      ['4 Jan 2027', '', '', '5', '5', '5', '', '', '15 (3 of 7 days)'],
    ]);
  });

  test('gives a week without entries no total, rather than 0', () => {
    const [row] = listRows(
      { doseEntries: [buildDoseEntry({ date: '2026-12-28' })] },
      { ...WEEK, startDate: '2026-12-28' },
    );
    expect(row.at(-1)).toBe('– (0 of 7 days)');
  });

  test('counts a day with no dose planned as known', () => {
    const [row] = listRows({
      dosePlans: [
        buildDosePlan({ pattern: 'weekly', dosesMg: [5, 5, 5, 5, 5, 5, 0] }),
      ],
      doseEntries: listEntries(WEEK).slice(0, 6),
    });
    expect(row.slice(-2)).toEqual(['No dose planned', '30']);
  });

  test.each([
    ['Missed (5)', { status: 'missed' }],
    ['Skipped (5)', { status: 'skipped' }],
    ['Missed', { status: 'missed', plannedMg: null }],
    ['2.5 (5)', { takenMg: 2.5 }],
    ['2.5 (0)', { takenMg: 2.5, plannedMg: 0 }],
    ['0.25', { takenMg: 0.25, plannedMg: null }],
  ])('prints "%s" for %j', (expected, fields) => {
    const [[, monday]] = listRows({
      doseEntries: [buildDoseEntry({ date: WEEK.startDate, ...fields })],
    });
    expect(monday).toBe(expected);
  });
});

test('lists dose notes with their dates, newest first', () => {
  const report = createTestReport({
    doseEntries: [
      buildDoseEntry({ date: '2027-01-04', note: 'Late' }),
      buildDoseEntry({ date: '2027-01-05' }),
      buildDoseEntry({ date: '2027-01-06', note: 'Dentist' }),
    ],
  });
  expect(report.listRows('Dose notes')).toEqual([
    ['6 Jan 2027', 'Dentist'],
    ['4 Jan 2027', 'Late'],
  ]);
});
