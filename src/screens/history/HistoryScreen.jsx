import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ScreenFrame from '../../components/common/ScreenFrame';
import ScreenHeader from '../../components/common/ScreenHeader';
import SegmentedControl from '../../components/common/SegmentedControl';
import { spacing } from '../../config/theme';
import { useLocale } from '../../context/LocaleContext';
import useDateRangeSelection from '../../hooks/useDateRangeSelection';
import DateFilter from './DateFilter';
import RecordList, { RECORD_KINDS } from './RecordList';

export default function HistoryScreen() {
  const { t } = useLocale();
  const [kind, setKind] = useState(RECORD_KINDS[0]);
  const selection = useDateRangeSelection('all');
  const filter = selection.period === 'all' ? null : selection.dateRange;

  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={t('tabs.history')}
          action={<DateFilter selection={selection} />}
        />
      }
    >
      <View style={styles.control}>
        <SegmentedControl
          label={t('history.listLabel')}
          options={RECORD_KINDS.map(value => ({
            value,
            label: t(`history.${value}`),
          }))}
          value={kind}
          onChange={setKind}
        />
      </View>
      <RecordList
        // Another list starts at its top, with its first page.
        key={[kind, filter?.startDate, filter?.endDate].join()}
        kind={kind}
        filter={filter}
        onClearFilter={() => selection.selectPeriod('all')}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  control: { paddingVertical: spacing.xs, paddingHorizontal: spacing.lg },
});
