import { LOGO_SHAPE } from '../../config/logoShape';
import { logoColors } from '../../config/theme';
import { describeMedication } from '../../i18n/describeRecords';
import { markup } from '../markup';
import { SIZES } from '../reportStyles';
import { createLine, measureLines, renderLines } from './createSection';

function renderLogo() {
  const { size, cornerRadius, leafPath, leaves } = LOGO_SHAPE;
  const leafMarkup = leaves.map(
    ({ transform, fill }) =>
      markup`<path d="${leafPath}" transform="${transform}" fill="${fill}"/>`,
  );
  return markup`<svg width="${SIZES.logo}" height="${SIZES.logo}" viewBox="0 0 ${size} ${size}"><rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${logoColors.tile}"/>${leafMarkup}</svg>`;
}

function createHeader({ profile, figures, doses }, locale, width) {
  const titleLines = [
    createLine(locale.t('report.title'), 'title'),
    createLine(locale.formatDateRange(figures.dateRange), 'body', 'secondary'),
  ];
  // The tablet strength is a dose figure too.
  const medication = doses
    ? describeMedication(profile, locale)
    : profile.medicationName;
  const patientLines = [
    ...(profile.displayName
      ? [createLine(profile.displayName, 'heading')]
      : []),
    createLine(medication, 'body', 'secondary'),
  ];
  const columnWidth = (width - SIZES.logo) / 2 - SIZES.headerGap;

  return {
    height:
      SIZES.headerPadding +
      SIZES.headerBorder +
      Math.max(
        SIZES.logo,
        measureLines(titleLines, columnWidth),
        measureLines(patientLines, columnWidth),
      ),
    content: markup`<header>${renderLogo()}<div>${renderLines(titleLines)}</div><div>${renderLines(patientLines)}</div></header>`,
  };
}

/**
 * The header and the footer that every page repeats.
 *
 * @returns {{height: number, renderPage: function(Object, number, number): Object}}
 *   `renderPage(content, pageNumber, pageCount)`
 */
export default function createPageFrame(model, locale, width) {
  const { t, formatDate } = locale;
  const header = createHeader(model, locale, width);
  const createFooterLine = text => createLine(text, 'small', 'secondary');
  const disclaimerLines = [createFooterLine(t('report.disclaimer'))];
  const createdText = t('report.created', { date: formatDate(model.today) });
  const listInfoLines = (page, total) =>
    [createdText, t('report.page', { page, total })].map(createFooterLine);

  const footerHeight =
    SIZES.blockGap +
    SIZES.border +
    SIZES.footerPadding +
    Math.max(
      measureLines(disclaimerLines, width - SIZES.footerInfoWidth),
      measureLines(listInfoLines(1, 1), SIZES.footerInfoWidth),
    );

  return {
    height: header.height + footerHeight,
    renderPage: (content, pageNumber, pageCount) =>
      markup`<section class="page">${header.content}<main>${content}</main><footer><div>${renderLines(disclaimerLines)}</div><div>${renderLines(listInfoLines(pageNumber, pageCount))}</div></footer></section>`,
  };
}
