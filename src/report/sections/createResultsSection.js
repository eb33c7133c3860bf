import { sum } from 'd3-array';
import { getTimePart } from '../../domain/dates';
import { getResultDate } from '../../domain/inrResults';
import {
  createLine,
  createTableSection,
  fitsCell,
  flattenNote,
  STATUS_SYMBOLS,
} from './createSection';

const COLUMN_WIDTHS = {
  date: 160,
  inr: 48,
  status: 104,
  target: 72,
  pt: 48,
  source: 104,
};

/** A longer note goes below its row, across the whole table. */
const MAX_INLINE_NOTE_LINE_COUNT = 2;

function listCells(result, locale) {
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
  ].map(line => [line]);
}

export default function createResultsSection(model, locale, width) {
  const { t } = locale;
  const noteWidth = width - sum(Object.values(COLUMN_WIDTHS));

  function createRow(result) {
    const note = flattenNote(result.note ?? '');
    const isInline = fitsCell(note, noteWidth, MAX_INLINE_NOTE_LINE_COUNT);
    return {
      cells: [...listCells(result, locale), isInline ? [createLine(note)] : []],
      wideLines: isInline ? null : [createLine(note, 'body', 'secondary')],
    };
  }

  return createTableSection({
    title: t('report.results'),
    columns: [
      ...Object.entries(COLUMN_WIDTHS).map(([key, columnWidth]) => ({
        label: t(`report.columns.${key}`),
        width: columnWidth,
      })),
      {
        label: model.includesNotes ? t('report.columns.note') : '',
        width: noteWidth,
      },
    ],
    rows: model.results.map(createRow),
  });
}
