import {
  buildDoseEntry,
  buildDosePlan,
  buildProfile,
  buildResult,
} from '../../../test/builders';
import createTestReport, { CHART_DATA_URI } from './createTestReport';

const RECORDS = {
  profile: buildProfile({ displayName: 'Test Patient', tabletMg: 3.75 }),
  results: [buildResult({ note: 'Result remark' })],
  doseEntries: [
    buildDoseEntry({ takenMg: 6.25, plannedMg: 8.75, note: 'Dose remark' }),
  ],
  dosePlans: [buildDosePlan({ dosesMg: [8.75] })],
};

const readText = options =>
  createTestReport(RECORDS, options).listElements('body')[0].textContent;

describe('options', () => {
  const DOSE_PATTERNS = [
    /3\.75/,
    /6\.25/,
    /8\.75/,
    /mg/,
    /dose/i,
    /taken/i,
    /missed/i,
    /Plan/,
  ];
  const NOTE_PATTERNS = [/Result remark/, /Dose remark/, /note/i];

  test.each(DOSE_PATTERNS)('prints %s only with the dose log', pattern => {
    expect(readText({ includesDoses: true })).toMatch(pattern);
    expect(readText({ includesDoses: false })).not.toMatch(pattern);
  });

  test.each(NOTE_PATTERNS)('prints %s only with notes', pattern => {
    expect(readText({ includesNotes: true })).toMatch(pattern);
    expect(readText({ includesNotes: false })).not.toMatch(pattern);
  });

  test('keeps the notes of results without the dose log', () => {
    expect(readText({ includesDoses: false })).toContain('Result remark');
  });
});

describe('user text', () => {
  const TEXT = `<script>"A" & 'B' &lt;</script>`;
  const LONG_TEXT = TEXT.repeat(10);

  test.each([
    [
      'the display name',
      TEXT,
      { profile: buildProfile({ displayName: TEXT }) },
    ],
    [
      'the medication',
      TEXT,
      { profile: buildProfile({ medicationName: TEXT }) },
    ],
    [
      "a plan's medication",
      TEXT,
      { dosePlans: [buildDosePlan({ medicationName: TEXT })] },
    ],
    ['a short result note', TEXT, { results: [buildResult({ note: TEXT })] }],
    [
      'a long result note',
      LONG_TEXT,
      { results: [buildResult({ note: LONG_TEXT })] },
    ],
    ['a dose note', TEXT, { doseEntries: [buildDoseEntry({ note: TEXT })] }],
  ])('markup in %s stays text', (field, text, records) => {
    const report = createTestReport(records);
    expect(report.listElements('script')).toEqual([]);
    expect(report.pageTexts.join(' ')).toContain(text);
  });

  test('placeholder syntax in the medication stays text', () => {
    const medicationName = '{{amount}} $t(report.title) $&';
    const report = createTestReport({
      profile: buildProfile({ medicationName }),
    });
    expect(report.pageTexts[0]).toContain(`${medicationName} · 5 mg tablets`);
  });
});

test('the Content-Security-Policy allows only inline styles and data images', () => {
  const policy = createTestReport(RECORDS)
    .listElements('meta')
    .find(
      meta => meta.getAttribute('http-equiv') === 'Content-Security-Policy',
    );
  expect(policy.getAttribute('content').split('; ')).toEqual([
    "default-src 'none'",
    "style-src 'unsafe-inline'",
    'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ]);
});

test('the only image is the captured chart', () => {
  const images = createTestReport(RECORDS).listElements('img');
  expect(images.map(image => image.getAttribute('src'))).toEqual([
    CHART_DATA_URI,
  ]);
});

test("the file name has the date and not the patient's name", () => {
  expect(createTestReport(RECORDS).fileName).toBe('melilot-report-2027-01-10');
});

test('the style sheet and the renderer get the same paper', () => {
  const { html, paper } = createTestReport(RECORDS, { countryCode: 'US' });
  expect(paper).toEqual({ width: 612, height: 792, margin: 36 });
  expect(html).toContain('@page { size: 612pt 792pt; margin: 36pt; }');
});

test('headings and numbers follow the language', () => {
  const text = readText({ language: 'de' });
  expect(text).toContain('Bericht zur Antikoagulation');
  expect(text).toContain('6,25');
});
