import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import ShareBar from '../../components/charts/ShareBar';
import AppText from '../../components/common/AppText';
import StatTile from '../../components/common/StatTile';
import { useLocale } from '../../context/LocaleContext';
import { DEFAULT_PERIOD } from '../../domain/dateRanges';
import { usePeriodDateRange } from '../../hooks/useDateRangeSelection';
import { joinSpoken } from '../../i18n/createFormatters';
import { describeDaysExcluded } from '../../i18n/describeRecords';
import { ROUTES } from '../../navigation/routes';
import { selectPeriodSummary } from '../../store/selectors';

/** Opens Trends, which shows the days that the figure covers. */
function TtrTile() {
  const navigation = useNavigation();
  const locale = useLocale();
  const { t, formatPercent } = locale;
  const dateRange = usePeriodDateRange(DEFAULT_PERIOD);
  const summary = useSelector(state => selectPeriodSummary(state, dateRange));
  const { ttr, rangeShares } = summary;
  const figure = rangeShares
    ? formatPercent(ttr.ttrPercent)
    : t('ttr.needTwoResults');
  const reason = !rangeShares && describeDaysExcluded(summary, locale);

  return (
    <StatTile
      label={t('home.timeInRange')}
      spokenLabel={joinSpoken(
        t('home.timeInRange'),
        figure,
        reason,
        t('home.ttrPeriod'),
      )}
      onPress={() =>
        navigation.navigate(ROUTES.trends, { period: DEFAULT_PERIOD })
      }
    >
      <AppText variant={rangeShares ? 'title' : 'body'}>{figure}</AppText>
      {rangeShares && <ShareBar shares={rangeShares} />}
      {reason && <AppText variant="caption">{reason}</AppText>}
      <AppText variant="caption" color="textSecondary">
        {t('home.ttrPeriod')}
      </AppText>
    </StatTile>
  );
}

export default memo(TtrTile);
