import { sum } from 'd3-array';
import { getTimePart } from '../../domain/dates';
import { getResultDate } from '../../domain/inrResults';
import {
  createLine,
  createTableSection,
  fitsCell,
  flattenNote,
  measureColumn,
  STATUS_SYMBOLS,
} from './createSection';

const COLUMN_KEYS = ['date', 'inr', 'status', 'target', 'pt', 'source'];
const MIN_NOTE_WIDTH = 80;

/** Beside a note column, the other columns are at most this much wider than their text. */
const MAX_COLUMN_SCALE = 1.15;

/** A longer note goes below its row, across the whole table. */
const MAX_INLINE_NOTE_LINE_COUNT = 2;

/** One line for each of COLUMN_KEYS. */
function listLines(result, locale) {
  const { t, formatDate, formatInr, formatNumber, formatTarget, formatTime } =
    locale;
  const { rangeStatus, ptSeconds } = result;
  const statusText = t(`rangeStatus.${rangeStatus}`);
  return [
    createLine(
      t('common.dayAndTime', {
        day: formatDate(getResultDate(result)),
        time: formatTime(getTimePart(result.measuredAt)),
      }),
    ),
    createLine(formatInr(result.inr), 'strong'),
    rangeStatus === 'inRange'
      ? createLine(statusText, 'body', rangeStatus)
      : createLine(
          `${STATUS_SYMBOLS[rangeStatus]} ${statusText}`,
          'strong',
          rangeStatus,
        ),
    createLine(formatTarget(result.target)),
    createLine(ptSeconds === null ? '' : formatNumber(ptSeconds)),
    createLine(t(`source.${result.source}`)),
  ];
}

/** Columns in proportion to their text, so that a row takes one line in every language. */
function listColumns(lineRows, hasNotes, t, width) {
  const labels = COLUMN_KEYS.map(key => t(`report.columns.${key}`));
  const textWidths = labels.map((label, index) =>
    measureColumn(
      label,
      lineRows.map(lines => lines[index]),
    ),
  );
  const scale = hasNotes
    ? Math.min(MAX_COLUMN_SCALE, (width - MIN_NOTE_WIDTH) / sum(textWidths))
    : width / sum(textWidths);
  const columns = labels.map((label, index) => ({
    label,
    width: Math.floor(textWidths[index] * scale),
  }));
  const noteColumn = {
    label: t('report.columns.note'),
    width: width - sum(columns, column => column.width),
  };
  return hasNotes ? [...columns, noteColumn] : columns;
}

function createNotedRow(cells, note, noteWidth) {
  const text = flattenNote(note ?? '');
  return fitsCell(text, noteWidth, MAX_INLINE_NOTE_LINE_COUNT)
    ? { cells: [...cells, [createLine(text)]] }
    : {
        cells: [...cells, []],
        wideLines: [createLine(text, 'body', 'secondary')],
      };
}

export default function createResultsSection({ results }, locale, width) {
  const { t } = locale;
  const hasNotes = results.some(result => result.note !== null);
  const lineRows = results.map(result => listLines(result, locale));
  const columns = listColumns(lineRows, hasNotes, t, width);

  return createTableSection({
    title: t('report.results'),
    columns,
    rows: results.map(({ note }, index) => {
      const cells = lineRows[index].map(line => [line]);
      return hasNotes
        ? createNotedRow(cells, note, columns.at(-1).width)
        : { cells };
    }),
  });
}
