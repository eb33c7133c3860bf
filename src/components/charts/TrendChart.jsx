import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { TONES } from '../../config/theme';
import { useLocale } from '../../context/LocaleContext';
import ChartLabel from './ChartLabel';
import DoseLayer from './DoseLayer';
import { createMarkerPath } from './geometry/paths';
import InrLayer from './InrLayer';

function describeChart({ dateRange, classifiedResults, tests }, locale) {
  const { t, formatDateRange, formatInr } = locale;
  const dates = formatDateRange(dateRange);
  if (tests.count === 0) {
    return t('chart.summaryWithoutResults', { dates });
  }
  return t('chart.summary', {
    dates,
    count: tests.count,
    lowest: formatInr(tests.lowest.inr),
    highest: formatInr(tests.highest.inr),
    latest: formatInr(classifiedResults.at(-1).result.inr),
  });
}

function Selection({ point, geometry, colors }) {
  const { x, y, rangeStatus } = point;
  const color = colors[TONES[rangeStatus].marker];
  return (
    <G>
      <Line
        x1={x}
        x2={x}
        y1={0}
        y2={geometry.doses?.plot.bottom ?? geometry.plot.bottom}
        stroke={colors.outline}
        strokeDasharray="3 3"
      />
      <Circle cx={x} cy={y} r={11} fill={color} fillOpacity={0.2} />
      <Path
        d={createMarkerPath(point, 5.5)}
        fill={color}
        stroke={colors.surface}
      />
    </G>
  );
}

/**
 * INR and doses on one time axis, for the screen and for the report.
 *
 * @param {Object} props
 * @param {Object} props.summary From `summarizePeriod`.
 * @param {Object} props.geometry From `calculateChartGeometry`. The drawing scales to the
 *   width of its container.
 * @param {Object} props.colors A palette of the theme.
 * @param {Object} [props.selectedPoint] An element of `geometry.inr.points`.
 */
export default function TrendChart({
  summary,
  geometry,
  colors,
  selectedPoint,
}) {
  const locale = useLocale();
  const { width, height, fontSize, timeAxisTop } = geometry;

  return (
    <View
      accessible
      role="img"
      aria-label={describeChart(summary, locale)}
      style={[styles.chart, { aspectRatio: width / height }]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <InrLayer geometry={geometry} colors={colors} />
        {geometry.doses && <DoseLayer geometry={geometry} colors={colors} />}
        {geometry.timeTicks.map(({ x, label }) => (
          <ChartLabel
            key={x}
            x={x}
            y={timeAxisTop + fontSize * 0.7}
            textAnchor="middle"
            fontSize={fontSize}
            colors={colors}
          >
            {label}
          </ChartLabel>
        ))}
        {selectedPoint && (
          <Selection
            point={selectedPoint}
            geometry={geometry}
            colors={colors}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // Touches go to the parent, so that their location is relative to the chart.
  chart: { width: '100%', pointerEvents: 'none' },
});
