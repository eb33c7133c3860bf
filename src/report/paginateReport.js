import { sum } from 'd3-array';

/** The height of rows that must follow the first heading of `section` on its page. */
function getStartHeight({ rows, minStartRowCount = 1 }) {
  return sum(rows.slice(0, minStartRowCount), row => row.height);
}

/**
 * Distributes the rows of `sections` over pages, in order. A section repeats its heading on
 * each page that it reaches, and its heading never stands without a row. It starts on a new
 * page when its first `minStartRowCount` rows do not fit on the current one.
 *
 * @param {Array<{headingHeight: number, rows: Array<{height: number}>, minStartRowCount: ?number}>} sections
 * @param {number} pageHeight The height between a page's header and footer.
 * @returns {Array<Array<{section: Object, rows: Array}>>} The parts on each page.
 */
export default function paginateReport(sections, pageHeight) {
  const pages = [[]];
  let remainingHeight = pageHeight;

  for (const section of sections) {
    let part = null;
    for (const row of section.rows) {
      const requiredHeight = part
        ? row.height
        : section.headingHeight + getStartHeight(section);
      if (requiredHeight > remainingHeight && pages.at(-1).length > 0) {
        pages.push([]);
        remainingHeight = pageHeight;
        part = null;
      }
      if (!part) {
        part = { section, rows: [] };
        pages.at(-1).push(part);
        remainingHeight -= section.headingHeight;
      }
      part.rows.push(row);
      remainingHeight -= row.height;
    }
  }
  return pages;
}
