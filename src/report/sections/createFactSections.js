import { max } from 'd3-array';
import { getDoseChartUnit } from '../../domain/dateRanges';
import { getTimePart } from '../../domain/dates';
import { getResultDate } from '../../domain/inrResults';
import { MAX_PAIR_GAP_DAYS } from '../../domain/resultPairs';
import { joinDetails } from '../../i18n/createFormatters';
import { markup } from '../markup';
import { SIZES } from '../reportStyles';
import {
  createBlockSection,
  createLine,
  createTableSection,
  measureLines,
  measureLineWidth,
  renderLines,
} from './createSection';
import { listPlanFacts, listTargetFacts } from './treatmentFacts';

/** With more targets and plans than this, page 1 keeps only the latest. */
const MAX_TREATMENT_FACT_COUNT = 6;

const TREATMENT_LABEL_WIDTH = 260;

function listDoseFacts({ counts, recentMissedDates }, { t, formatDate }) {
  const countText = joinDetails(
    t('trends.takenCount', { count: counts.taken }),
    t('trends.missedCount', { count: counts.missed }),
    t('trends.skippedCount', { count: counts.skipped }),
    t('report.notLoggedCount', { count: counts.notLogged }),
    counts.noDosePlanned > 0 &&
      t('report.noDosePlannedCount', { count: counts.noDosePlanned }),
  );
  return [
    { label: t('trends.doses'), text: countText },
    recentMissedDates.length > 0 && {
      label: t('report.recentMissed'),
      text: joinDetails(...recentMissedDates.map(date => formatDate(date))),
    },
  ];
}

function createExtremesFact({ lowest, highest }, { t, formatDate, formatInr }) {
  return {
    label: t('report.extremes'),
    text: t('report.extremeValues', {
      lowest: formatInr(lowest.inr),
      lowestDate: formatDate(getResultDate(lowest)),
      highest: formatInr(highest.inr),
      highestDate: formatDate(getResultDate(highest)),
    }),
  };
}

/** The method, and the results outside the period that a clinician needs to reproduce the TTR. */
function createMethodRow({ figures, doses }, locale, width) {
  const { boundaryResults, dateRange } = figures;
  const { t, formatDate, formatInr, formatTime } = locale;
  const sentences = boundaryResults.map(result => {
    const isEarlier = getResultDate(result) < dateRange.startDate;
    return t(isEarlier ? 'report.earlierResult' : 'report.laterResult', {
      date: t('common.dayAndTime', {
        day: formatDate(getResultDate(result)),
        time: formatTime(getTimePart(result.measuredAt)),
      }),
      value: formatInr(result.inr),
    });
  });
  if (doses?.weeks.length > 0 && getDoseChartUnit(dateRange) !== 'day') {
    sentences.push(t('chart.averageNote'));
  }
  const method = t('report.method', { maxDays: MAX_PAIR_GAP_DAYS });
  const label = createLine(t('report.methodLabel'), 'smallStrong', 'secondary');
  const text = createLine(
    [method, ...sentences].join(' '),
    'small',
    'secondary',
  );
  return {
    height: measureLines(
      [text],
      width - measureLineWidth(label) - SIZES.tileGap,
    ),
    content: markup`<div class="method">${renderLines([label, text])}</div>`,
  };
}

const createFactLabel = label => createLine(label, 'label', 'secondary');

/** Rows whose labels share one column, as wide as the longest of them. */
function listFactRows(facts, width) {
  const labelWidth = Math.min(
    TREATMENT_LABEL_WIDTH,
    max(facts, ({ label }) => measureLineWidth(createFactLabel(label))),
  );
  return facts.map(({ label, text }) => {
    const labelLines = [createFactLabel(label)];
    const textLines = [createLine(text)];
    return {
      height:
        2 * SIZES.factPadding +
        Math.max(
          measureLines(labelLines, labelWidth),
          measureLines(textLines, width - labelWidth - SIZES.tileGap),
        ),
      content: markup`<div class="fact"><div style="width: ${labelWidth}px">${renderLines(labelLines)}</div><div>${renderLines(textLines)}</div></div>`,
    };
  });
}

/**
 * @returns {{facts: Object, method: Object, treatmentHistory: Object}} The facts and the method of
 *   page 1, and the table of all targets and plans, which has rows only when they do not all
 *   fit among the facts.
 */
export default function createFactSections(model, locale, width) {
  const { t } = locale;
  const { figures, doses } = model;
  const planFacts = listPlanFacts(model, locale);
  // A single target is already in its tile.
  const targetFacts =
    figures.targetSegments.length > 1 ? listTargetFacts(model, locale) : [];
  const treatmentFacts = [...planFacts, ...targetFacts];
  const isAbridged = treatmentFacts.length > MAX_TREATMENT_FACT_COUNT;
  const abridgedFacts = [
    planFacts.findLast(fact => fact.isUpcoming),
    planFacts.find(fact => !fact.isUpcoming),
    { label: t('report.treatmentHistory'), text: t('report.listedLater') },
  ];

  const facts = [
    ...(isAbridged ? abridgedFacts : treatmentFacts),
    ...(doses ? listDoseFacts(doses, locale) : []),
    figures.tests.count > 0 && createExtremesFact(figures.tests, locale),
  ].filter(Boolean);

  return {
    facts: createBlockSection(listFactRows(facts, width)),
    method: createBlockSection([createMethodRow(model, locale, width)]),
    treatmentHistory: createTableSection({
      title: t('report.treatmentHistory'),
      columns: [
        { label: t('report.columns.period'), width: TREATMENT_LABEL_WIDTH },
        {
          label: t('report.columns.details'),
          width: width - TREATMENT_LABEL_WIDTH,
        },
      ],
      rows: (isAbridged ? treatmentFacts : []).map(({ label, text }) => ({
        cells: [[createLine(label)], [createLine(text)]],
      })),
    }),
  };
}
