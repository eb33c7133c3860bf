import { screen } from '@testing-library/react-native';
import {
  buildDoseEntry,
  buildDosePlan,
  buildProfile,
  buildResult,
} from '../builders';
import { FAKE_FILE_PATH } from '../fakes/createFakePdf';
import { FAKE_CHART_DATA_URI } from '../fakes/createFakeServices';
import { dispatchEvents, startApp } from './helpers/app';
import {
  doubleTapButton,
  enterText,
  getButton,
  listErrors,
  openTab,
  pickDate,
  pressButton,
  pressButtons,
  pressControl,
  queryHeading,
} from './helpers/controls';

const buildRecords = () => ({
  results: [
    buildResult({ measuredAt: '2026-12-20T09:00', inr: 2.15 }),
    buildResult({ inr: 2.65, note: 'Started antibiotics' }),
  ],
  doseEntries: [buildDoseEntry({ takenMg: 3.75, note: 'Taken late' })],
  dosePlans: [buildDosePlan({ dosesMg: [6.25] })],
});

async function openExport(options) {
  const services = await startApp({ ...buildRecords(), ...options });
  await pressButton('Export report');
  return services;
}

/** Makes `pdf.createFile` pending. @returns A function that completes it. */
function suspendRendering(pdf) {
  let resolveFile;
  pdf.createFile = () => new Promise(resolve => (resolveFile = resolve));
  return () => dispatchEvents(() => resolveFile(FAKE_FILE_PATH));
}

describe('content', () => {
  test('by default the report has 90 days, the chart, doses and notes', async () => {
    const { pdf } = await openExport();

    await pressButton('Share PDF');

    const [{ html }] = pdf.files;
    expect(html).toContain('13 Oct 2026 – 10 Jan 2027');
    expect(html).toContain(FAKE_CHART_DATA_URI);
    expect(html).toContain('3.75');
    expect(html).toContain('Started antibiotics');
    expect(html).toContain('Taken late');
  });

  test('without the dose log, it has no dose figure or dose note', async () => {
    const { pdf } = await openExport();

    await pressControl('switch', /^Include dose log/);
    await pressButton('Share PDF');

    const reportText = pdf.files[0].html
      .split('<body>')[1]
      .replace(/<[^>]*>/g, ' ');
    expect(reportText).not.toMatch(/3\.75|6\.25|Taken late|Doses taken/);
    expect(reportText).toContain('Started antibiotics');
  });

  test('without notes, it has no note', async () => {
    const { pdf } = await openExport();

    await pressControl('switch', /^Include notes/);
    await pressButton('Share PDF');

    expect(pdf.files[0].html).not.toMatch(/Started antibiotics|Taken late/);
  });

  test('custom dates include their last day in full, and no later note', async () => {
    const { pdf } = await openExport({
      results: [
        buildResult({ measuredAt: '2026-12-31T23:59', note: 'Last minute' }),
        buildResult({ measuredAt: '2027-01-01T00:00', note: 'Next day' }),
      ],
    });

    await pickDate('To', '2026-12-31');
    await pressButton('Share PDF');

    expect(pdf.files[0].html).toContain('Last minute');
    expect(pdf.files[0].html).not.toContain('Next day');
  });

  test('a name is offered when the profile has none, and is printed escaped', async () => {
    const { pdf } = await openExport();

    await enterText('Your name on the report (optional)', 'Test <Patient>');
    await pressButton('Share PDF');

    expect(pdf.files[0].html).toContain('Test &lt;Patient&gt;');
  });

  test('the name of the profile is printed without a question', async () => {
    const { pdf } = await openExport({
      profile: buildProfile({ displayName: 'Test Patient' }),
    });

    await pressButton('Share PDF');

    expect(screen.queryByLabelText(/^Your name/)).toBeNull();
    expect(pdf.files[0].html).toContain('Test Patient');
  });

  test.each([
    ['US', { width: 612, height: 792 }],
    ['DE', { width: 595, height: 842 }],
  ])('in the country %s the paper is %j', async (countryCode, paper) => {
    const { pdf } = await openExport({ deviceLocale: { countryCode } });

    await pressButton('Share PDF');

    expect(pdf.files).toMatchObject([{ paper }]);
  });
});

describe('states', () => {
  test('Trends opens the Export screen too', async () => {
    await startApp();

    await openTab('Trends');
    await pressButton('Report');

    expect(queryHeading('Export report')).toBeOnTheScreen();
  });

  test('the preview shows the days that its TTR covers', async () => {
    await openExport();

    expect(screen.getByText(/19 days counted/)).toBeOnTheScreen();
  });

  test('doses alone are data only while the dose log is included', async () => {
    await openExport({ results: [] });
    expect(getButton('Share PDF')).toBeEnabled();

    await pressControl('switch', /^Include dose log/);

    expect(queryHeading('No data in this period.')).toBeOnTheScreen();
    expect(getButton('Share PDF')).toBeDisabled();
  });

  test('progress shows until the file exists', async () => {
    const { pdf, sharing } = await openExport();
    const finishRendering = suspendRendering(pdf);

    await pressButton('Share PDF');
    expect(getButton(/^Creating \d+ page/)).toBeBusy();
    await finishRendering();

    expect(getButton('Share PDF')).not.toBeBusy();
    expect(sharing.sharePdf).toHaveBeenCalledTimes(1);
  });

  test('leaving during rendering opens no share sheet', async () => {
    const { pdf, sharing } = await openExport();
    const finishRendering = suspendRendering(pdf);

    await pressButtons('Share PDF', 'Back');
    await finishRendering();

    expect(sharing.sharePdf).not.toHaveBeenCalled();
  });

  test('a double tap creates one file', async () => {
    const { pdf } = await openExport();

    await doubleTapButton('Share PDF');

    expect(pdf.files).toHaveLength(1);
  });

  test('a failed render shows an error, which a successful attempt clears', async () => {
    const { pdf, sharing } = await openExport();
    pdf.failsRendering = true;
    await pressButton('Share PDF');
    expect(listErrors()).toEqual(['Could not create report – try again.']);

    pdf.failsRendering = false;
    await pressButton('Share PDF');

    expect(listErrors()).toEqual([]);
    expect(sharing.sharePdf).toHaveBeenCalledTimes(1);
  });

  test('a failed chart capture shows the error and creates no file', async () => {
    const { pdf, viewCapture } = await openExport();
    viewCapture.captureDataUri.mockRejectedValue(
      new Error('Injected capture failure'),
    );

    await pressButton('Share PDF');

    expect(listErrors()).toEqual(['Could not create report – try again.']);
    expect(pdf.files).toEqual([]);
  });
});
