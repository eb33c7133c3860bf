import { markup } from './markup';
import paginateReport from './paginateReport';
import { getContentSize } from './paper';
import { renderStyleSheet } from './reportStyles';
import createChartSection from './sections/createChartSection';
import createDoseSections from './sections/createDoseSections';
import createFactSections from './sections/createFactSections';
import createPageFrame from './sections/createPageFrame';
import createResultsSection from './sections/createResultsSection';
import createTilesSection from './sections/createTilesSection';

// The PDF renderer would otherwise run scripts and load remote resources.
const CONTENT_SECURITY_POLICY = markup`default-src 'none'; style-src 'unsafe-inline'; img-src data:; base-uri 'none'; form-action 'none'`;

/**
 * The report as a document with explicit pages, because iOS repeats neither headers nor footers.
 *
 * @param {Object} input
 * @param {Object} input.model From `buildReportModel`.
 * @param {string} input.chartDataUri
 * @param {Object} input.paper From `getPaper`.
 * @param {Object} input.locale `{t, language, ...formatters}`
 * @returns {{html: string, pageCount: number}}
 */
export default function renderReportHtml({
  model,
  chartDataUri,
  paper,
  locale,
}) {
  const contentSize = getContentSize(paper);
  const { width, height } = contentSize;
  const frame = createPageFrame(model, locale, width);
  const { facts, method, treatmentHistory } = createFactSections(
    model,
    locale,
    width,
  );
  const pages = paginateReport(
    [
      createTilesSection(model, locale, width),
      facts,
      createChartSection(model, chartDataUri, locale, width),
      method,
      createResultsSection(model, locale, width),
      ...createDoseSections(model, locale, width),
      treatmentHistory,
    ],
    height - frame.height,
  );

  const renderPart = ({ section, rows }) =>
    section.render(rows.map(row => row.content));
  const body = pages.map((parts, index) =>
    frame.renderPage(parts.map(renderPart), index + 1, pages.length),
  );

  const { text } = markup`<!DOCTYPE html>
<html lang="${locale.language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=${width}">
<title>${locale.t('report.title')}</title>
<style>${renderStyleSheet(paper, contentSize)}</style>
</head>
<body>${body}</body>
</html>`;
  return { html: text, pageCount: pages.length };
}
