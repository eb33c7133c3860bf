import { DOMParser } from '@xmldom/xmldom';
import { buildState } from '../../../test/builders';
import createLocale from '../../../test/createLocale';
import createReport from '../createReport';

export const TODAY = '2027-01-10';

/** Monday to Sunday, two weeks. */
export const DATE_RANGE = { startDate: '2026-12-28', endDate: TODAY };

export const CHART_DATA_URI = 'data:image/png;base64,AAAA';

const listElements = (parent, tagName) => [
  ...parent.getElementsByTagName(tagName),
];

const readText = element =>
  listElements(element, 'p')
    .map(paragraph => paragraph.textContent)
    .join(' ');

/** The cell texts of each body row, from all tables that follow the heading `title`. */
function listTableRows(document, title) {
  return listElements(document, 'table')
    .filter(table => table.previousSibling.textContent === title)
    .flatMap(table => listElements(table.lastChild, 'tr'))
    .map(row => listElements(row, 'td').map(readText));
}

/** The report of `records` (see `buildState`), with readers for its parsed HTML. */
export default function createTestReport(
  records,
  { dateRange = DATE_RANGE, language, countryCode, ...options } = {},
) {
  const report = createReport(buildState(records), {
    dateRange,
    options: { includesDoses: true, includesNotes: true, ...options },
    today: TODAY,
    chartDataUri: CHART_DATA_URI,
    locale: createLocale({ language, countryCode }),
  });
  const document = new DOMParser().parseFromString(report.html, 'text/html');

  return {
    ...report,
    pageTexts: listElements(document, 'section').map(readText),
    listElements: tagName => listElements(document, tagName),
    listRows: title => listTableRows(document, title),
  };
}
