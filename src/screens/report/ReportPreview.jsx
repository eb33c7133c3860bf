import { StyleSheet, View } from 'react-native';
import TrendChart from '../../components/charts/TrendChart';
import useChartGeometry from '../../components/charts/useChartGeometry';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import Row from '../../components/common/Row';
import { lightColors, radius, spacing } from '../../config/theme';
import { useLocale } from '../../context/LocaleContext';
import { joinDetails } from '../../i18n/createFormatters';
import {
  describeDaysCounted,
  describeDaysExcluded,
} from '../../i18n/describeRecords';
import { REPORT_CHART } from '../../report/reportStyles';

/** The chart as it will be printed, in light colours in both themes. `chartRef` is captured. */
export default function ReportPreview({ summary, includesDoses, chartRef }) {
  const locale = useLocale();
  const { t, formatPercent } = locale;
  const { ttrPercent } = summary.ttr;
  const geometry = useChartGeometry({
    summary,
    includesDoses,
    ...REPORT_CHART.drawing,
  });

  return (
    <Card>
      <Row justify="space-between" style={styles.header}>
        <AppText role="heading" variant="heading">
          {t('export.inThisReport')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {joinDetails(
            t('export.resultCount', { count: summary.tests.count }),
            ttrPercent !== null &&
              t('export.ttrValue', { percent: formatPercent(ttrPercent) }),
          )}
        </AppText>
      </Row>
      {ttrPercent !== null && (
        <AppText
          variant="caption"
          color="textSecondary"
          style={styles.coverage}
        >
          {joinDetails(
            describeDaysCounted(summary, locale),
            describeDaysExcluded(summary, locale),
          )}
        </AppText>
      )}
      <View style={styles.paper}>
        <View ref={chartRef} collapsable={false} style={styles.capture}>
          <TrendChart
            summary={summary}
            geometry={geometry}
            colors={lightColors}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { rowGap: 0 },
  coverage: { marginTop: -spacing.sm, textAlign: 'right' },
  paper: {
    marginHorizontal: -spacing.sm,
    marginBottom: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: lightColors.surface,
  },
  capture: { backgroundColor: lightColors.surface },
});
