import { memo } from 'react';
import { G, Path } from 'react-native-svg';
import { fonts } from '../../config/theme';
import { useLocale } from '../../context/LocaleContext';
import ChartLabel from './ChartLabel';
import { createCirclePath, createRectanglesPath } from './geometry/paths';

const MARK_RADIUS = 2.6;

// Each status has its own row, since one week or month can have both.
const MISSED_OFFSET = 6;
const SKIPPED_OFFSET = 14;

function DoseLayer({ geometry: { doses, fontSize }, colors }) {
  const { t, formatNumber } = useLocale();
  const { top, bottom } = doses.plot;
  const labelProps = { x: 0, fontSize, colors };
  const createMarksPath = (positions, offset) =>
    positions
      .map(x => createCirclePath(x, bottom + offset, MARK_RADIUS))
      .join('');

  return (
    <G>
      <ChartLabel
        {...labelProps}
        y={top - fontSize * 1.2}
        fontFamily={fonts.semiBold}
      >
        {t(`chart.doseAxis.${doses.unit}`)}
      </ChartLabel>
      <ChartLabel {...labelProps} y={top + 2}>
        {formatNumber(doses.maxMg)}
      </ChartLabel>
      <ChartLabel {...labelProps} y={bottom - 2}>
        {formatNumber(0)}
      </ChartLabel>
      <Path d={createRectanglesPath(doses.bars)} fill={colors.doseBar} />
      <Path
        d={createMarksPath(doses.missedPositions, MISSED_OFFSET)}
        fill={colors.high}
      />
      <Path
        d={createMarksPath(doses.skippedPositions, SKIPPED_OFFSET)}
        fill="none"
        stroke={colors.textSecondary}
        strokeWidth={1.2}
      />
    </G>
  );
}

export default memo(DoseLayer);
