import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/common/AppText';
import RangeBadge from '../../components/common/RangeBadge';
import { useLocale } from '../../context/LocaleContext';
import { getTimePart } from '../../domain/dates';
import { classifyResult, getResultDate } from '../../domain/inrResults';
import { joinDetails, joinSpoken } from '../../i18n/createFormatters';
import { ROUTES } from '../../navigation/routes';
import { selectRangePeriods } from '../../store/selectors';
import HistoryRow from './HistoryRow';

function ResultRow({ record: result }) {
  const navigation = useNavigation();
  const { t, formatInr, formatNumber, formatTime } = useLocale();
  const rangePeriods = useSelector(selectRangePeriods);
  const { rangeStatus } = classifyResult(result, rangePeriods);
  const value = formatInr(result.inr);

  return (
    <HistoryRow
      date={getResultDate(result)}
      details={joinDetails(
        formatTime(getTimePart(result.measuredAt)),
        t(`source.${result.source}`),
        result.ptSeconds !== null &&
          t('history.pt', { value: formatNumber(result.ptSeconds) }),
      )}
      note={result.note}
      spokenValue={joinSpoken(
        t('common.inrValue', { value }),
        t(`rangeStatus.${rangeStatus}`),
      )}
      leading={
        <AppText variant="value" style={styles.value}>
          {value}
        </AppText>
      }
      trailing={<RangeBadge rangeStatus={rangeStatus} />}
      onPress={() => navigation.navigate(ROUTES.inrForm, { result })}
    />
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 48 },
});

export default memo(ResultRow);
