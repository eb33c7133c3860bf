import { markup } from '../markup';
import { REPORT_CHART } from '../reportStyles';
import { createHeading, STATUS_SYMBOLS } from './createSection';

function renderLegend({ hasResults, hasDoses }, t) {
  const resultItems = Object.entries(STATUS_SYMBOLS)
    .reverse()
    .map(([status, symbol]) => [status, symbol, t(`rangeStatus.${status}`)]);
  const doseItems = [
    ['taken', '', t('doseStatus.taken')],
    ['missed', '●', t('doseStatus.missed')],
    ['skipped', '', t('doseStatus.skipped')],
  ];
  const items = [
    ['target', '', t('chart.target')],
    ...(hasResults ? resultItems : []),
    ...(hasDoses ? doseItems : []),
  ];
  return items.map(
    ([className, symbol, label]) =>
      markup`<div><i class="${className}">${symbol}</i>${label}</div>`,
  );
}

/** @param {string} chartDataUri The captured chart. */
export default function createChartSection(model, chartDataUri, { t }, width) {
  const hasResults = model.results.length > 0;
  const hasDoses = model.doses?.weeks.length > 0;
  const title = hasDoses ? t('report.chart') : t('report.chartWithoutDoses');
  const heading = createHeading(title, width);
  const { drawing, printWidth } = REPORT_CHART;
  const height = Math.round((printWidth * drawing.height) / drawing.width);

  return {
    headingHeight: heading.height,
    rows: [
      {
        height,
        content: markup`<img src="${chartDataUri}" width="${printWidth}" height="${height}" alt="${title}"><div class="legend small">${renderLegend({ hasResults, hasDoses }, t)}</div>`,
      },
    ],
    render: contents =>
      markup`${heading.content}<div class="chart">${contents}</div>`,
  };
}
