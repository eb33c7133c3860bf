/**
 * A section is `{headingHeight, rows, minStartRowCount, render}`: `rows` are
 * `{height, content}`, and `render(contents)` gives the markup of the rows that share a page.
 * Heights are upper estimates in CSS pixels.
 */
import { max, sum } from 'd3-array';
import { markup } from '../markup';
import { countLines, measureHeight, measureWidth } from '../measureText';
import { SIZES, TEXT_STYLES } from '../reportStyles';

const CELL_INSET = 2 * SIZES.cellPaddingX;

export const STATUS_SYMBOLS = { low: '▼', inRange: '●', high: '▲' };

/** One paragraph. `style` is a key of TEXT_STYLES, and `color` a class of the style sheet. */
export function createLine(text, style = 'body', color = '') {
  return { text, style, color };
}

export function measureLines(lines, width) {
  return sum(lines, ({ text, style }) =>
    measureHeight(text, width, TEXT_STYLES[style]),
  );
}

export function renderLines(lines) {
  return lines.map(
    ({ text, style, color }) =>
      markup`<p class="${style} ${color}">${text}</p>`,
  );
}

/** A note on one line, so that its line breaks cannot make a row taller than a page. */
export function flattenNote(note) {
  return note.replace(/\s*\n\s*/g, ' · ').replace(/\s+/g, ' ');
}

export function fitsCell(text, columnWidth, maxLineCount) {
  return (
    countLines(text, columnWidth - CELL_INSET, TEXT_STYLES.body) <= maxLineCount
  );
}

export function measureLineWidth({ text, style }) {
  return Math.ceil(measureWidth(text, TEXT_STYLES[style]));
}

const createColumnLabel = label =>
  createLine(label, 'smallStrong', 'secondary');

/** The width at which neither `label` nor any of `lines` wraps. */
export function measureColumn(label, lines) {
  return (
    max([createColumnLabel(label), ...lines], measureLineWidth) + CELL_INSET
  );
}

export function createHeading(title, width) {
  return {
    height:
      SIZES.blockGap +
      measureHeight(title, width, TEXT_STYLES.heading) +
      SIZES.headingGap,
    content: markup`<h2 class="heading">${title}</h2>`,
  };
}

/** Rows that bring their own markup, one gap below what precedes them. */
export function createBlockSection(rows) {
  return {
    headingHeight: SIZES.blockGap,
    rows,
    render: contents => markup`<div class="block">${contents}</div>`,
  };
}

function measureCells(cells, columnWidths) {
  const textHeight = max(cells, (lines, index) =>
    measureLines(lines, columnWidths[index] - CELL_INSET),
  );
  return textHeight + 2 * SIZES.cellPaddingY + SIZES.border;
}

function createTableRow({ cells, wideLines }, columnWidths) {
  const height = measureCells(cells, columnWidths);
  const cellMarkup = cells.map(lines => markup`<td>${renderLines(lines)}</td>`);
  if (!wideLines) {
    return { height, content: markup`<tr>${cellMarkup}</tr>` };
  }
  return {
    height: height + measureCells([wideLines], [sum(columnWidths)]),
    content: markup`<tr class="continued">${cellMarkup}</tr><tr><td colspan="${cells.length}">${renderLines(wideLines)}</td></tr>`,
  };
}

/**
 * @param {Object} table
 * @param {string} table.title
 * @param {Array<{label: string, width: number}>} table.columns
 * @param {Array<{cells: Array, wideLines: ?Array}>} table.rows A cell is an array of lines.
 *   `wideLines` span the table below their row, on the same page.
 * @param {string} [table.footnote] Repeated below the table on each page.
 * @param {number} [table.minStartRowCount] See `paginateReport`.
 */
export function createTableSection({
  title,
  columns,
  rows,
  footnote,
  minStartRowCount,
}) {
  const columnWidths = columns.map(column => column.width);
  const tableWidth = sum(columnWidths);
  const heading = createHeading(title, tableWidth);
  const labels = columns.map(({ label }) => [createColumnLabel(label)]);
  const footnoteLines = footnote
    ? [createLine(footnote, 'small', 'secondary')]
    : [];
  const head = markup`<thead><tr>${labels.map(
    (lines, index) =>
      markup`<th style="width: ${columnWidths[index]}px">${renderLines(lines)}</th>`,
  )}</tr></thead>`;

  return {
    headingHeight:
      heading.height +
      measureCells(labels, columnWidths) +
      (footnote ? SIZES.blockGap + measureLines(footnoteLines, tableWidth) : 0),
    rows: rows.map(row => createTableRow(row, columnWidths)),
    minStartRowCount,
    render: contents =>
      markup`${heading.content}<table>${head}<tbody>${contents}</tbody></table>${
        footnote &&
        markup`<div class="block">${renderLines(footnoteLines)}</div>`
      }`,
  };
}
