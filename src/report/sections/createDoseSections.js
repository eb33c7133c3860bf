import { DAYS_PER_WEEK, WEEKDAYS } from '../../domain/dates';
import { NO_VALUE } from '../../i18n/describeRecords';
import {
  createLine,
  createTableSection,
  flattenNote,
  measureColumn,
} from './createSection';

const TOTAL_COLUMN_WIDTH = 90;

/** Fewer weeks than this at the foot of a page are too few to show a pattern. */
const MIN_START_WEEK_COUNT = 5;

function createOutcomeLine({ status, entry }, { t, formatNumber }) {
  switch (status) {
    case 'taken':
      return createLine(formatNumber(entry.takenMg));
    case 'notLogged':
      return createLine(NO_VALUE, 'body', 'secondary');
    case 'missed':
      return createLine(t('doseStatus.missed'), 'smallStrong', 'missed');
    case 'skipped':
      return createLine(t('doseStatus.skipped'), 'smallStrong');
    default:
      return createLine(t('doseStatus.noDosePlanned'), 'small', 'secondary');
  }
}

function listDayLines(day, locale) {
  if (day === undefined) {
    return [];
  }
  const { entry, plannedMg } = day;
  const differsFromPlan =
    entry && plannedMg !== null && plannedMg !== entry.takenMg;
  return [
    createOutcomeLine(day, locale),
    ...(differsFromPlan
      ? [
          createLine(
            `(${locale.formatNumber(plannedMg)})`,
            'small',
            'secondary',
          ),
        ]
      : []),
  ];
}

function listTotalLines({ totalMg, knownDayCount, hasEntry }, locale) {
  const { t, formatNumber } = locale;
  const total = createLine(
    hasEntry ? formatNumber(totalMg) : NO_VALUE,
    'strong',
  );
  if (knownDayCount === DAYS_PER_WEEK) {
    return [total];
  }
  const coverage = t('report.partialWeek', { days: knownDayCount });
  return [total, createLine(coverage, 'small', 'secondary')];
}

function createWeeksSection(weeks, locale, width) {
  const { t, formatDate, formatWeekday } = locale;
  const dateLabel = t('report.columns.week');
  const dateLines = weeks.map(week => createLine(formatDate(week.startDate)));
  const dateWidth = measureColumn(dateLabel, dateLines);
  const dayWidth = (width - dateWidth - TOTAL_COLUMN_WIDTH) / DAYS_PER_WEEK;

  return createTableSection({
    title: t('report.doses'),
    columns: [
      { label: dateLabel, width: dateWidth },
      ...WEEKDAYS.map(day => ({ label: formatWeekday(day), width: dayWidth })),
      { label: t('report.columns.total'), width: TOTAL_COLUMN_WIDTH },
    ],
    rows: weeks.map((week, index) => ({
      cells: [
        [dateLines[index]],
        ...WEEKDAYS.map(day => listDayLines(week.days[day - 1], locale)),
        listTotalLines(week, locale),
      ],
    })),
    footnote: t('report.doseKey'),
    minStartRowCount: MIN_START_WEEK_COUNT,
  });
}

function createNotesSection(entries, { t, formatDate }, width) {
  const dateLabel = t('report.columns.date');
  const dateLines = entries.map(entry => createLine(formatDate(entry.date)));
  const dateWidth = measureColumn(dateLabel, dateLines);

  return createTableSection({
    title: t('report.doseNotes'),
    columns: [
      { label: dateLabel, width: dateWidth },
      { label: t('report.columns.note'), width: width - dateWidth },
    ],
    rows: entries.map(({ note }, index) => ({
      cells: [[dateLines[index]], [createLine(flattenNote(note))]],
    })),
  });
}

/** One row a week, then the dated notes. None when the dose log is left out. */
export default function createDoseSections({ doses }, locale, width) {
  return doses
    ? [
        createWeeksSection(doses.weeks, locale, width),
        createNotesSection(doses.notedEntries, locale, width),
      ]
    : [];
}
