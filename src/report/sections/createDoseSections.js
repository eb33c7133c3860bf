import { DAYS_PER_WEEK, WEEKDAYS } from '../../domain/dates';
import { NO_VALUE } from '../../i18n/describeRecords';
import { createLine, createTableSection, flattenNote } from './createSection';

const DATE_COLUMN_WIDTH = 104;
const TOTAL_COLUMN_WIDTH = 82;

function createOutcomeLine({ status, entry }, { t, formatNumber }) {
  switch (status) {
    case 'taken':
      return createLine(formatNumber(entry.takenMg));
    case 'notLogged':
      return createLine(NO_VALUE, 'body', 'secondary');
    case 'missed':
      return createLine(t('doseStatus.missed'), 'smallStrong', 'missed');
    default:
      return createLine(t(`doseStatus.${status}`), 'small');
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
  const dayWidth =
    (width - DATE_COLUMN_WIDTH - TOTAL_COLUMN_WIDTH) / DAYS_PER_WEEK;

  return createTableSection({
    title: t('report.doses'),
    columns: [
      { label: t('report.columns.week'), width: DATE_COLUMN_WIDTH },
      ...WEEKDAYS.map(day => ({ label: formatWeekday(day), width: dayWidth })),
      { label: t('report.columns.total'), width: TOTAL_COLUMN_WIDTH },
    ],
    rows: weeks.map(week => ({
      cells: [
        [createLine(formatDate(week.startDate))],
        ...WEEKDAYS.map(day => listDayLines(week.days[day - 1], locale)),
        listTotalLines(week, locale),
      ],
    })),
    footnote: t('report.doseKey'),
  });
}

function createNotesSection(entries, { t, formatDate }, width) {
  return createTableSection({
    title: t('report.doseNotes'),
    columns: [
      { label: t('report.columns.date'), width: DATE_COLUMN_WIDTH },
      { label: t('report.columns.note'), width: width - DATE_COLUMN_WIDTH },
    ],
    rows: entries.map(({ date, note }) => ({
      cells: [[createLine(formatDate(date))], [createLine(flattenNote(note))]],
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
