/** The report's style sheet, and the sizes in it that pagination depends on, in CSS pixels. */
import { lightColors as colors } from '../config/theme';
import { markup } from './markup';

export const TEXT_STYLES = {
  title: { fontSize: 20, lineHeight: 24, isBold: true },
  heading: { fontSize: 14, lineHeight: 18, isBold: true },
  figure: { fontSize: 22, lineHeight: 28, isBold: true },
  narrowFigure: { fontSize: 16, lineHeight: 28, isBold: true },
  body: { fontSize: 12, lineHeight: 16, isBold: false },
  strong: { fontSize: 12, lineHeight: 16, isBold: true },
  label: { fontSize: 10, lineHeight: 16, isBold: true },
  small: { fontSize: 10, lineHeight: 13, isBold: false },
  smallStrong: { fontSize: 10, lineHeight: 13, isBold: true },
};

export const SIZES = {
  logo: 42,
  headerGap: 12,
  headerPadding: 10,
  headerBorder: 2,
  footerPadding: 8,
  footerInfoWidth: 150,
  blockGap: 12,
  headingGap: 4,
  tilePadding: 9,
  tileGap: 8,
  shareBarHeight: 16,
  factPadding: 1,
  cellPaddingX: 4,
  cellPaddingY: 3,
  border: 1,
};

/** The chart is drawn at `drawing` size, captured, and printed `printWidth` wide. */
export const REPORT_CHART = {
  drawing: { width: 460, height: 210, fontSize: 11 },
  printWidth: 580,
};

const renderTextStyles = () =>
  Object.entries(TEXT_STYLES).map(
    ([name, { fontSize, lineHeight, isBold }]) =>
      markup`.${name} { font-size: ${fontSize}px; line-height: ${lineHeight}px; font-weight: ${isBold ? 700 : 400}; }`,
  );

// The fixed page width makes iOS, which scales content to fit, print at the same size as Android.
export function renderStyleSheet(paper, contentSize) {
  return markup`
@page { size: ${paper.width}pt ${paper.height}pt; margin: ${paper.margin}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font-family: -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; word-break: break-word; }
${renderTextStyles()}
.secondary { color: ${colors.textSecondary}; }
.low { color: ${colors.low}; }
.inRange { color: ${colors.inRange}; }
.high, .missed { color: ${colors.high}; }
.page { display: flex; flex-direction: column; width: ${contentSize.width}px; min-height: ${contentSize.height}px; }
.page + .page { page-break-before: always; }
main { flex-grow: 1; }
header { display: flex; align-items: center; gap: ${SIZES.headerGap}px; padding-bottom: ${SIZES.headerPadding}px; border-bottom: ${SIZES.headerBorder}px solid ${colors.primary}; }
header svg { flex: none; }
header > div { flex: 1; }
header > div:last-child, footer > div:last-child { text-align: right; }
footer { display: flex; padding-top: ${SIZES.footerPadding}px; border-top: ${SIZES.border}px solid ${colors.divider}; }
footer > div:first-child { flex: 1; }
footer > div:last-child { width: ${SIZES.footerInfoWidth}px; }
.block, h2 { padding-top: ${SIZES.blockGap}px; }
h2 { padding-bottom: ${SIZES.headingGap}px; }
.tiles { display: flex; gap: ${SIZES.tileGap}px; }
.tile { padding: ${SIZES.tilePadding}px; border: ${SIZES.border}px solid ${colors.divider}; border-radius: 10px; }
.shareBar { display: flex; align-items: center; gap: 2px; height: ${SIZES.shareBarHeight}px; }
.shareBar div { height: 7px; min-width: 3px; border-radius: 4px; }
.shareBar .low { background: ${colors.lowMarker}; }
.shareBar .inRange { background: ${colors.inRange}; }
.shareBar .high { background: ${colors.high}; }
.figureRow { display: flex; align-items: baseline; gap: ${SIZES.tileGap}px; }
.figureRow .figure { flex: none; }
.shares { display: flex; flex-wrap: wrap; justify-content: space-between; column-gap: 6px; }
.fact, .method { display: flex; gap: ${SIZES.tileGap}px; }
.fact { padding: ${SIZES.factPadding}px 0; }
.fact > :first-child, .method > :first-child { flex: none; }
.chart { display: flex; align-items: center; gap: ${SIZES.blockGap}px; }
.legend div { display: flex; align-items: center; gap: 6px; padding: 2px 0; }
.legend i { flex: none; width: 12px; font-style: normal; text-align: center; }
.legend .target { height: 10px; background: ${colors.targetBand}; }
.legend .skipped { width: 7px; height: 7px; margin: 0 2.5px; border: 1px solid ${colors.textSecondary}; border-radius: 50%; }
.legend .taken { height: 10px; border: solid ${colors.surface}; border-width: 0 3px; background: ${colors.doseBar}; }
table { width: 100%; border-spacing: 0; table-layout: fixed; }
th, td { padding: ${SIZES.cellPaddingY}px ${SIZES.cellPaddingX}px; text-align: left; vertical-align: top; border-bottom: ${SIZES.border}px solid ${colors.divider}; }
th { vertical-align: bottom; border-color: ${colors.text}; }
.continued td { border-color: transparent; padding-bottom: 0; }
`;
}
