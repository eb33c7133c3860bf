import { least } from 'd3-array';
import { memo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import TrendChart from '../../components/charts/TrendChart';
import useChartGeometry from '../../components/charts/useChartGeometry';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import RangeBadge from '../../components/common/RangeBadge';
import Row from '../../components/common/Row';
import { typography } from '../../config/theme';
import { useToday } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import { useColors } from '../../context/ThemeContext';
import { getResultDate } from '../../domain/inrResults';
import { joinDetails } from '../../i18n/createFormatters';
import ChartLegend from './ChartLegend';

const CHART_HEIGHT = 236;
const AXIS_FONT_SIZE = typography.legend.fontSize;
const MAX_AXIS_FONT_SCALE = 1.3;

/** The width on a typical phone, used until the card has been measured. */
const INITIAL_WIDTH = 326;

// Lets the vertical position choose between results that share a column of the chart.
const VERTICAL_DISTANCE_WEIGHT = 0.1;

function SelectedResult({ point: { result, rangeStatus } }) {
  const { t, formatDay, formatInr } = useLocale();
  const today = useToday();

  return (
    <View accessible>
      <AppText variant="label" color="textSecondary">
        {joinDetails(
          formatDay(getResultDate(result), today),
          t(`source.${result.source}`),
        )}
      </AppText>
      <Row justify="space-between">
        <AppText variant="value">
          {t('common.inrValue', { value: formatInr(result.inr) })}
        </AppText>
        <RangeBadge rangeStatus={rangeStatus} />
      </Row>
    </View>
  );
}

function ChartCard({ summary }) {
  const { t } = useLocale();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const [selectedId, setSelectedId] = useState(null);
  const geometry = useChartGeometry({
    summary,
    includesDoses: true,
    width,
    height: CHART_HEIGHT,
    // SVG text does not follow the system's text size by itself.
    fontSize: AXIS_FONT_SIZE * Math.min(fontScale, MAX_AXIS_FONT_SCALE),
  });
  const { points } = geometry.inr;
  const selectedPoint =
    points.find(point => point.result.id === selectedId) ?? points.at(-1);

  function selectNearestResult({ nativeEvent: { locationX, locationY } }) {
    const nearestPoint = least(points, ({ x, y }) =>
      Math.hypot(x - locationX, (y - locationY) * VERTICAL_DISTANCE_WEIGHT),
    );
    setSelectedId(nearestPoint.result.id);
  }

  // A hidden tab reports a width of 0.
  const updateWidth = ({ nativeEvent: { layout } }) =>
    layout.width > 0 && setWidth(layout.width);

  return (
    <Card>
      {selectedPoint ? (
        <SelectedResult point={selectedPoint} />
      ) : (
        <AppText variant="bodyStrong" color="textSecondary">
          {t('trends.noResultsInPeriod')}
        </AppText>
      )}
      <View
        onLayout={updateWidth}
        // The chart does not block the native responder, so a vertical drag still scrolls.
        onStartShouldSetResponder={() => points.length > 0}
        onResponderGrant={selectNearestResult}
        onResponderMove={selectNearestResult}
        onResponderRelease={selectNearestResult}
      >
        <TrendChart
          summary={summary}
          geometry={geometry}
          colors={colors}
          selectedPoint={selectedPoint}
        />
      </View>
      <ChartLegend hasDoses={geometry.doses !== null} />
      {geometry.doses && geometry.doses.unit !== 'day' && (
        <AppText variant="legend" color="textSecondary" isCentered>
          {t('chart.averageNote')}
        </AppText>
      )}
    </Card>
  );
}

export default memo(ChartCard);
