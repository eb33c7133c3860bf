import { expect, test } from '@playwright/test';
import { range } from 'd3-array';
import { addDays } from '../../src/domain/dates';
import { getResultDate } from '../../src/domain/inrResults';
import { LANGUAGES } from '../../src/i18n/languages';
import createReport from '../../src/report/createReport';
import { buildProfile, buildResult, buildState } from '../builders';
import createLocale from '../createLocale';
import openApp from './openApp';
import {
  forceWideFont,
  listOverflows,
  listWrappedNumbers,
  printPages,
} from './reportPrinting';
import {
  createWidestRecords,
  createYearRecords,
  TODAY,
  YEAR,
} from './reportRecords';

const COUNTRY_BY_PAPER = { A4: 'GB', Letter: 'US' };
const BLANK_CHART =
  'data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg"/>';
const DISCLAIMER =
  'Melilot supports professional medical advice and does not replace it.';

const DATE = String.raw`(\d{1,2} [A-Z][a-z]+ \d{4})`;
const RESULT_ROW = new RegExp(`${DATE}, 09:00 2\\.5 In range`, 'g');
const WEEK_ROW = new RegExp(`${DATE} 5 `, 'g');
const DOSE_NOTE_ROW = new RegExp(`${DATE} Dose\\d`, 'g');

const listRowDates = (text, rowPattern) =>
  [...text.matchAll(rowPattern)].map(match => match[1]);

/** Removes what printing adds to a note: line wraps, and the marks of its line breaks. */
const removeSeparators = text => text.replace(/[\s·]/g, '');

/** Loads the report of a year of `records` into `page`. @returns {Promise<number>} Its page count. */
async function loadReport(page, records, locale = createLocale()) {
  const { html, pageCount } = createReport(buildState(records), {
    dateRange: YEAR,
    options: { includesDoses: true, includesNotes: true },
    today: TODAY,
    chartDataUri: BLANK_CHART,
    locale,
  });
  await page.setContent(html);
  return pageCount;
}

async function printSharedReport(page) {
  const html = await page.getByTitle('Report preview').getAttribute('srcdoc');
  const reportPage = await page.context().newPage();
  await reportPage.setContent(html);
  return printPages(reportPage);
}

test.describe('a printed year of doses with 500-character notes', () => {
  // The tests share one print, so they run in one worker.
  test.describe.configure({ mode: 'default' });

  const records = createYearRecords();
  const { formatDate } = createLocale();
  let expectedPageCount;
  let pageTexts;

  test.beforeAll(async ({ browser }) => {
    const page = await browser.newPage();
    expectedPageCount = await loadReport(page, records);
    pageTexts = await printPages(page);
    await page.close();
  });

  test('has the page count that pagination calculated', () => {
    expect(pageTexts).toHaveLength(expectedPageCount);
  });

  test('has every result once, newest first', () => {
    expect(listRowDates(pageTexts.join(' '), RESULT_ROW)).toEqual(
      records.results.map(result => formatDate(getResultDate(result))),
    );
  });

  test('has every week once, newest first', () => {
    expect(listRowDates(pageTexts.join(' '), WEEK_ROW)).toEqual(
      range(53).map(index => formatDate(addDays('2027-01-04', -7 * index))),
    );
  });

  test('has the row of every dose note once, newest first', () => {
    expect(listRowDates(pageTexts.join(' '), DOSE_NOTE_ROW)).toEqual(
      records.doseEntries.map(entry => formatDate(entry.date)),
    );
  });

  test('has every note whole, on one page', () => {
    const compactPages = pageTexts.map(removeSeparators);
    const countPages = note =>
      compactPages.filter(text => text.includes(note)).length;
    const notes = [...records.results, ...records.doseEntries].map(({ note }) =>
      removeSeparators(note),
    );
    expect(notes.filter(note => countPages(note) !== 1)).toEqual([]);
  });

  test('has the heading, the disclaimer and the page number on every page', () => {
    pageTexts.forEach((text, index) => {
      expect(text).toContain(
        'Anticoagulation report 11 Jan 2026 – 10 Jan 2027',
      );
      expect(text).toContain(DISCLAIMER);
      expect(text).toContain(`Page ${index + 1} of ${pageTexts.length}`);
    });
  });

  for (const [rowPattern, header] of [
    [RESULT_ROW, 'INR results Date INR Status Target PT, s Source Note'],
    [WEEK_ROW, 'Doses taken, mg Week of Mon Tue Wed Thu Fri Sat Sun Total'],
    [DOSE_NOTE_ROW, 'Dose notes Date Note'],
  ]) {
    test(`repeats "${header}" on every page with its rows`, () => {
      const tablePages = pageTexts.filter(text => text.match(rowPattern));
      expect(tablePages.length).toBeGreaterThan(1);
      expect(tablePages.filter(text => !text.includes(header))).toEqual([]);
    });
  }
});

for (const [paper, countryCode] of Object.entries(COUNTRY_BY_PAPER)) {
  test.describe(`with a wide font on ${paper}`, () => {
    test('a year of long notes prints on the calculated page count', async ({
      page,
    }) => {
      const locale = createLocale({ language: 'de', countryCode });
      const pageCount = await loadReport(page, createYearRecords(), locale);
      await forceWideFont(page);
      expect(await printPages(page)).toHaveLength(pageCount);
    });

    test('the widest values fit in every language', async ({ page }) => {
      for (const language of Object.keys(LANGUAGES)) {
        const locale = createLocale({
          language,
          countryCode,
          uses24HourClock: false,
        });
        // Four plans are listed on page 1; twelve get their own table.
        for (const planCount of [4, 12]) {
          await loadReport(page, createWidestRecords({ planCount }), locale);
          await forceWideFont(page);
          const variant = `${language}, ${planCount} plans`;
          expect(await listOverflows(page), variant).toEqual([]);
          expect(await listWrappedNumbers(page), variant).toEqual([]);
        }
      }
    });
  });
}

test('markup in a name and a note prints as text', async ({ page }) => {
  const displayName = '<b>Ada</b> & "Co"';
  const note = '</td></table><script>document.body.remove()</script><!--';
  await loadReport(page, {
    profile: buildProfile({ displayName }),
    results: [buildResult({ note })],
  });
  const [text] = await printPages(page);
  expect(text).toContain(displayName);
  expect(removeSeparators(text)).toContain(note);
});

test('the Content-Security-Policy blocks a script in the page', async ({
  page,
}) => {
  await loadReport(page, { results: [buildResult()] });
  await page.evaluate(() => {
    const script = document.createElement('script');
    script.textContent = 'document.title = "Executed"';
    document.body.append(script);
  });
  expect(await page.title()).toBe('Anticoagulation report');
});

test.describe('from the Export screen', () => {
  test('the report shows the captured chart', async ({ page }) => {
    const app = await openApp(page, { scenario: 'typical' });
    await app.pressButton('export.title');
    await app.pressButton('export.share');
    const chart = page
      .getByTitle('Report preview')
      .contentFrame()
      .getByRole('img', { name: 'INR and doses' });
    await expect
      .poll(() => chart.evaluate(image => image.naturalWidth))
      .toBeGreaterThan(0);
  });

  test('thirty years print on the page count that the progress text gives', async ({
    page,
  }) => {
    test.slow();
    const app = await openApp(page, {
      scenario: 'longHistory',
      failureMode: 'slowPdf',
    });
    await app.pressButton('export.title');
    await app.selectOption('period.all');
    // The progress text is transient, so the wait for it starts before the press.
    const progress = page.getByRole('button', { name: /Creating \d+ pages/ });
    const [progressText] = await Promise.all([
      progress.textContent(),
      app.pressButton('export.share'),
    ]);

    const pageTexts = await printSharedReport(page);
    expect(progressText).toContain(`Creating ${pageTexts.length} pages`);
    expect(pageTexts[0]).toMatch(/Jan 1997 – 10 Jan 2027/);
  });
});
