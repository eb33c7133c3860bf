import { max, sum } from 'd3-array';
import { getResultDate } from '../../domain/inrResults';
import {
  describeDaysCounted,
  describeDaysExcluded,
  describeTestsInRange,
  NO_VALUE,
} from '../../i18n/describeRecords';
import { markup } from '../markup';
import { SIZES, TEXT_STYLES } from '../reportStyles';
import {
  createBlockSection,
  createLine,
  measureLines,
  measureLineWidth,
  renderLines,
  STATUS_SYMBOLS,
} from './createSection';

const TTR_TILE_WIDTH = 288;
const SMALL_TILE_COUNT = 3;
const TILE_INSET = 2 * (SIZES.tilePadding + SIZES.border);
const TTR_TEXT_WIDTH = TTR_TILE_WIDTH - TILE_INSET;

// The three shares wrap onto a second line in some languages.
const SHARES_HEIGHT = SIZES.shareBarHeight + 2 * TEXT_STYLES.small.lineHeight;

const createLabel = text => createLine(text, 'smallStrong', 'secondary');
const createCaption = text => createLine(text, 'small', 'secondary');

/** The parts of a tile, like the tile itself, are `{height, content}`. */
function createTextPart(lines, width) {
  return { height: measureLines(lines, width), content: renderLines(lines) };
}

function createTile(width, parts) {
  return {
    height: TILE_INSET + sum(parts, part => part.height),
    content: markup`<div class="tile" style="width: ${width}px">${parts.map(part => part.content)}</div>`,
  };
}

function createSharesPart(rangeShares, { t, formatPercent }) {
  const shares = Object.entries(rangeShares);
  const segments = shares
    .filter(([, percent]) => percent > 0)
    .map(
      ([status, percent]) =>
        markup`<div class="${status}" style="flex-grow: ${percent}"></div>`,
    );
  const labels = shares.map(([status, percent]) => {
    const label = t(`ttr.share.${status}`, { percent: formatPercent(percent) });
    return markup`<div><span class="${status}">${STATUS_SYMBOLS[status]}</span> ${label}</div>`;
  });
  return {
    height: SHARES_HEIGHT,
    content: markup`<div class="shareBar">${segments}</div><div class="shares small">${labels}</div>`,
  };
}

/** The percentage, with the days that it covers on the same baseline. */
function createTtrFigurePart(figures, locale) {
  const figure = createLine(
    locale.formatPercent(figures.ttr.ttrPercent),
    'figure',
  );
  const caption = createCaption(describeDaysCounted(figures, locale));
  const captionWidth =
    TTR_TEXT_WIDTH - measureLineWidth(figure) - SIZES.tileGap;
  const wrappedHeight =
    measureLines([caption], captionWidth) - TEXT_STYLES.small.lineHeight;
  return {
    height: TEXT_STYLES.figure.lineHeight + wrappedHeight,
    content: markup`<div class="figureRow">${renderLines([figure, caption])}</div>`,
  };
}

function createTtrTile(figures, locale) {
  const { t } = locale;
  const { rangeShares } = figures;
  const excludedText = describeDaysExcluded(figures, locale);
  const createPart = line => createTextPart([line], TTR_TEXT_WIDTH);

  const parts = [
    createPart(createLabel(t('report.ttr'))),
    rangeShares
      ? createTtrFigurePart(figures, locale)
      : createPart(createLine(t('ttr.needTwoResults'), 'strong')),
    excludedText && createPart(createCaption(excludedText)),
    rangeShares && createSharesPart(rangeShares, locale),
  ];
  return createTile(TTR_TILE_WIDTH, parts.filter(Boolean));
}

/** A figure that could wrap, such as the target "2.25–3.25", gets a smaller font. */
function createSmallTile(width, label, figure, captionLines) {
  const textWidth = width - TILE_INSET;
  const fits = measureLineWidth(createLine(figure, 'figure')) <= textWidth;
  const lines = [
    createLabel(label),
    createLine(figure, fits ? 'figure' : 'narrowFigure'),
    ...captionLines,
  ];
  return createTile(width, [createTextPart(lines, textWidth)]);
}

function listLatestCaptions(latest, { t, formatDate }) {
  if (!latest) {
    return [createCaption(t('trends.noTests'))];
  }
  const { rangeStatus } = latest;
  const statusText = `${STATUS_SYMBOLS[rangeStatus]} ${t(`rangeStatus.${rangeStatus}`)}`;
  return [
    createCaption(formatDate(getResultDate(latest))),
    createLine(statusText, 'smallStrong', rangeStatus),
  ];
}

/** The four headline figures. */
export default function createTilesSection(
  { figures, results },
  locale,
  width,
) {
  const { t, formatDate, formatInr, formatTarget } = locale;
  const tileWidth = (width - TTR_TILE_WIDTH) / SMALL_TILE_COUNT - SIZES.tileGap;
  const target = figures.targetSegments.at(-1);
  const targetDates =
    figures.targetSegments.length === 1
      ? t('report.wholePeriod')
      : t('report.since', { date: formatDate(target.startDate) });
  const tests = describeTestsInRange(figures, locale);
  const [latest] = results;

  const tiles = [
    createTtrTile(figures, locale),
    createSmallTile(tileWidth, t('report.target'), formatTarget(target), [
      createCaption(targetDates),
    ]),
    createSmallTile(tileWidth, t('trends.testsInRange'), tests.percent, [
      createCaption(tests.count),
    ]),
    createSmallTile(
      tileWidth,
      t('home.latestInr'),
      latest ? formatInr(latest.inr) : NO_VALUE,
      listLatestCaptions(latest, locale),
    ),
  ];

  return createBlockSection([
    {
      height: max(tiles, tile => tile.height),
      content: markup`<div class="tiles">${tiles.map(tile => tile.content)}</div>`,
    },
  ]);
}
