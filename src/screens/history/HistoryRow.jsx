import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Icon from '../../components/common/Icon';
import IconText from '../../components/common/IconText';
import Row from '../../components/common/Row';
import Touchable from '../../components/common/Touchable';
import { spacing } from '../../config/theme';
import { useLocale } from '../../context/LocaleContext';
import { joinSpoken } from '../../i18n/createFormatters';

const NOTE_LINE_COUNT = 2;

/**
 * The layout that results and doses share. A long note is cut off; the form shows all of it.
 *
 * @param {Object} props
 * @param {string} props.date
 * @param {string} props.details
 * @param {?string} props.note
 * @param {boolean} [props.hasChevron]
 * @param {string} props.spokenValue What `leading` and `trailing` say.
 */
export default function HistoryRow({
  date,
  details,
  note,
  spokenValue,
  leading,
  trailing,
  hasChevron = false,
  onPress,
}) {
  const { formatDate, formatWeekdayDate } = useLocale();

  return (
    <Touchable
      aria-label={joinSpoken(spokenValue, formatDate(date), details, note)}
      onPress={onPress}
      style={styles.touchable}
    >
      <View style={styles.line}>
        <Row justify="flex-end" gap="md" style={styles.row}>
          {leading}
          <View style={styles.text}>
            <AppText variant="bodyStrong">{formatWeekdayDate(date)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {details}
            </AppText>
          </View>
          {trailing}
        </Row>
        {hasChevron && <Icon name="chevron-right" color="outline" />}
      </View>
      {note && (
        <IconText
          icon="note-text-outline"
          iconSize={16}
          numberOfLines={NOTE_LINE_COUNT}
        >
          {note}
        </IconText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchable: { gap: spacing.xs, paddingVertical: 9, paddingHorizontal: 14 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  row: { flex: 1, rowGap: spacing.xs },
  // With less room than the basis, `trailing` moves below the text.
  text: { flexGrow: 1, flexBasis: 110 },
});
