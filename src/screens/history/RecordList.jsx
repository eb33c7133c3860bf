import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Divider from '../../components/common/Divider';
import EmptyState from '../../components/common/EmptyState';
import SectionTitle from '../../components/common/SectionTitle';
import { radius, spacing } from '../../config/theme';
import { useLocale } from '../../context/LocaleContext';
import { useColors } from '../../context/ThemeContext';
import { ALL_DATES } from '../../domain/dateRanges';
import { getMonthPart } from '../../domain/dates';
import { getEntryDate } from '../../domain/doseEntries';
import { getResultDate } from '../../domain/inrResults';
import { capitalizeText } from '../../i18n/createFormatters';
import { ROUTES } from '../../navigation/routes';
import {
  selectNewestDoseEntries,
  selectNewestResults,
} from '../../store/selectors';
import DoseRow from './DoseRow';
import ResultRow from './ResultRow';

const PAGE_SIZE = 50;

const LIST_BY_KIND = {
  inr: {
    selectRecords: selectNewestResults,
    getDate: getResultDate,
    RecordRow: ResultRow,
    icon: 'water-outline',
    logKey: 'inr.log',
    formRoute: ROUTES.inrForm,
  },
  doses: {
    selectRecords: selectNewestDoseEntries,
    getDate: getEntryDate,
    RecordRow: DoseRow,
    icon: 'pill',
    logKey: 'dose.log',
    formRoute: ROUTES.doseForm,
  },
};

export const RECORD_KINDS = Object.keys(LIST_BY_KIND);

/**
 * The newest records, grouped by month. It reads one more page each time its end comes near.
 *
 * @param {Object} props
 * @param {string} props.kind One of RECORD_KINDS.
 * @param {?Object} props.filter A date range, or null for all dates.
 * @param {function(): void} props.onClearFilter
 */
export default function RecordList({ kind, filter, onClearFilter }) {
  const navigation = useNavigation();
  const { t, formatMonthYear } = useLocale();
  const colors = useColors();
  const { selectRecords, getDate, RecordRow, icon, logKey, formRoute } =
    LIST_BY_KIND[kind];
  const [limit, setLimit] = useState(PAGE_SIZE);
  const records = useSelector(state =>
    selectRecords(state, filter ?? ALL_DATES, limit),
  );

  const getMonth = index =>
    records[index] && getMonthPart(getDate(records[index]));

  function renderItem({ item, index }) {
    const isFirstOfMonth = getMonth(index) !== getMonth(index - 1);
    const isLastOfMonth = getMonth(index) !== getMonth(index + 1);
    return (
      <View style={isLastOfMonth && styles.monthEnd}>
        {isFirstOfMonth && (
          <SectionTitle
            title={capitalizeText(formatMonthYear(getDate(item)))}
          />
        )}
        <View
          style={[
            styles.row,
            isFirstOfMonth && styles.firstRow,
            isLastOfMonth && styles.lastRow,
            { backgroundColor: colors.surface },
          ]}
        >
          <RecordRow record={item} />
          {!isLastOfMonth && <Divider style={styles.divider} />}
        </View>
      </View>
    );
  }

  const emptyStateProps = filter
    ? {
        icon: 'calendar-search',
        title: t('history.noMatchTitle'),
        message: t('history.noMatchMessage'),
        action: { label: t('history.showAll'), onPress: onClearFilter },
      }
    : {
        icon,
        title: t(`history.empty.${kind}.title`),
        message: t(`history.empty.${kind}.message`),
        action: {
          label: t(logKey),
          onPress: () => navigation.navigate(formRoute),
        },
      };

  return (
    <FlatList
      data={records}
      renderItem={renderItem}
      ListEmptyComponent={<EmptyState {...emptyStateProps} />}
      onEndReached={() => setLimit(records.length + PAGE_SIZE)}
      onEndReachedThreshold={1}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
  monthEnd: { paddingBottom: spacing.md },
  row: { overflow: 'hidden' },
  firstRow: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { marginHorizontal: spacing.lg },
});
