import { groups } from 'd3-array';
import { memo } from 'react';
import { G, Line, Path } from 'react-native-svg';
import { TONES } from '../../config/theme';
import { useLocale } from '../../context/LocaleContext';
import ChartLabel from './ChartLabel';
import {
  createLinePath,
  createMarkerPath,
  createRectanglesPath,
} from './geometry/paths';

const REGULAR_SIZES = { lineWidth: 2, markerRadius: 4.5 };
const DENSE_SIZES = { lineWidth: 1, markerRadius: 3.2 };

function InrLayer({ geometry: { plot, inr, fontSize }, colors }) {
  const { formatInr } = useLocale();
  const { lineWidth, markerRadius } = inr.isDense ? DENSE_SIZES : REGULAR_SIZES;

  return (
    <G>
      <Path d={createRectanglesPath(inr.bands)} fill={colors.targetBand} />
      {inr.axisTicks.map(({ value, y }) => (
        <G key={value}>
          <Line
            x1={plot.left}
            x2={plot.right}
            y1={y}
            y2={y}
            stroke={colors.divider}
          />
          <ChartLabel x={0} y={y} fontSize={fontSize} colors={colors}>
            {formatInr(value)}
          </ChartLabel>
        </G>
      ))}
      <Path
        d={createLinePath(inr.lineSegments)}
        fill="none"
        stroke={colors.primary}
        strokeOpacity={inr.isDense ? 0.75 : 1}
        strokeWidth={lineWidth}
        strokeLinejoin="round"
      />
      {groups(inr.markers, marker => marker.rangeStatus).map(
        ([rangeStatus, markers]) => (
          <Path
            key={rangeStatus}
            d={markers
              .map(point => createMarkerPath(point, markerRadius))
              .join('')}
            fill={colors[TONES[rangeStatus].marker]}
            stroke={colors.surface}
          />
        ),
      )}
    </G>
  );
}

export default memo(InrLayer);
