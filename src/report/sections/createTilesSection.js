import { max } from 'd3-array';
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
  renderLines,
  STATUS_SYMBOLS,
} from './createSection';

const TTR_TILE_WIDTH = 290;
const SMALL_TILE_COUNT = 3;
const TILE_INSET = 2 * (SIZES.tilePadding + SIZES.border);

// The three shares wrap onto a second line in some languages.
const SHARES_HEIGHT = SIZES.shareBarHeight + 2 * TEXT_STYLES.small.lineHeight;

const createLabel = text => createLine(text, 'smallStrong', 'secondary');
const createCaption = text => createLine(text, 'small', 'secondary');

function createTile(width, lines, shares = { height: 0, content: null }) {
  return {
    height:
      TILE_INSET + measureLines(lines, width - TILE_INSET) + shares.height,
    content: markup`<div class="tile" style="width: ${width}px">${renderLines(lines)}${shares.content}</div>`,
  };
}

function renderShares(rangeShares, { t, formatPercent }) {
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
  return markup`<div class="shareBar">${segments}</div><div class="shares small">${labels}</div>`;
}

function createTtrTile(figures, locale) {
  const { t, formatPercent } = locale;
  const label = createLabel(t('report.ttr'));
  const excludedText = describeDaysExcluded(figures, locale);
  const excludedLines = excludedText ? [createCaption(excludedText)] : [];

  if (!figures.rangeShares) {
    const message = createLine(t('ttr.needTwoResults'));
    return createTile(TTR_TILE_WIDTH, [label, message, ...excludedLines]);
  }
  const lines = [
    label,
    createLine(formatPercent(figures.ttr.ttrPercent), 'figure'),
    createCaption(describeDaysCounted(figures, locale)),
    ...excludedLines,
  ];
  return createTile(TTR_TILE_WIDTH, lines, {
    height: SHARES_HEIGHT,
    content: renderShares(figures.rangeShares, locale),
  });
}

/** The four headline figures. */
export default function createTilesSection(
  { figures, results },
  locale,
  width,
) {
  const { t, formatDate, formatInr, formatTarget } = locale;
  const tileWidth = (width - TTR_TILE_WIDTH) / SMALL_TILE_COUNT - SIZES.tileGap;
  const createSmallTile = (label, figure, caption) =>
    createTile(tileWidth, [
      createLabel(label),
      createLine(figure, 'figure'),
      createCaption(caption),
    ]);

  const target = figures.targetSegments.at(-1);
  const tests = describeTestsInRange(figures, locale);
  const [latest] = results;
  const tiles = [
    createTtrTile(figures, locale),
    createSmallTile(
      t('report.target'),
      formatTarget(target),
      figures.targetSegments.length === 1
        ? t('report.wholePeriod')
        : t('report.since', { date: formatDate(target.startDate) }),
    ),
    createSmallTile(t('trends.testsInRange'), tests.percent, tests.count),
    createSmallTile(
      t('home.latestInr'),
      latest ? formatInr(latest.inr) : NO_VALUE,
      latest ? formatDate(getResultDate(latest)) : t('trends.noTests'),
    ),
  ];

  return createBlockSection([
    {
      height: max(tiles, tile => tile.height),
      content: markup`<div class="tiles">${tiles.map(tile => tile.content)}</div>`,
    },
  ]);
}
