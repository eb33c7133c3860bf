import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import RangeGauge from '../../components/charts/RangeGauge';
import AppText from '../../components/common/AppText';
import Banner from '../../components/common/Banner';
import Card from '../../components/common/Card';
import RangeBadge from '../../components/common/RangeBadge';
import Row from '../../components/common/Row';
import { spacing } from '../../config/theme';
import { useToday } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import { countDaysBetween, getTimePart } from '../../domain/dates';
import { classifyResult, getResultDate } from '../../domain/inrResults';
import { joinDetails } from '../../i18n/createFormatters';
import { describeDay } from '../../i18n/describeRecords';
import { selectRangePeriods } from '../../store/selectors';

function describeResultAge(result, today, locale) {
  const { t, formatTime } = locale;
  const date = getResultDate(result);
  const day = describeDay(date, today, locale);
  const ageDays = countDaysBetween(date, today);
  return ageDays > 1
    ? joinDetails(day, t('common.daysAgo', { count: ageDays }))
    : t('common.dayAndTime', {
        day,
        time: formatTime(getTimePart(result.measuredAt)),
      });
}

function LatestInrCard({ result }) {
  const locale = useLocale();
  const { t, formatInr } = locale;
  const today = useToday();
  const rangePeriods = useSelector(selectRangePeriods);
  const { target, rangeStatus } = classifyResult(result, rangePeriods);
  const age = describeResultAge(result, today, locale);

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="group"
        aria-label={t('home.latestInrSummary', {
          value: formatInr(result.inr),
          status: t(`rangeStatus.${rangeStatus}`),
          date: age,
        })}
      >
        <Row justify="space-between" style={styles.row}>
          <AppText variant="label" color="textSecondary">
            {t('home.latestInr')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {age}
          </AppText>
        </Row>
        <Row justify="space-between" style={styles.row}>
          <AppText variant="display">{formatInr(result.inr)}</AppText>
          <RangeBadge rangeStatus={rangeStatus} />
        </Row>
      </View>
      <RangeGauge inr={result.inr} target={target} />
      {rangeStatus !== 'inRange' && (
        <Banner
          tone={rangeStatus}
          icon="alert-circle-outline"
          message={t('inr.contactCareTeam')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  row: { rowGap: 0, columnGap: spacing.md },
});

export default memo(LatestInrCard);
