/**
 * Distributes the rows of `sections` over pages, in order. A section repeats its heading on
 * each page that it reaches, and its heading never stands without a row.
 *
 * @param {Array<{headingHeight: number, rows: Array<{height: number}>}>} sections
 * @param {number} pageHeight The height between a page's header and footer.
 * @returns {Array<Array<{section: Object, rows: Array}>>} The parts on each page.
 */
export default function paginateReport(sections, pageHeight) {
  const pages = [[]];
  let remainingHeight = pageHeight;

  for (const section of sections) {
    let part = null;
    for (const row of section.rows) {
      const requiredHeight = row.height + (part ? 0 : section.headingHeight);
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
