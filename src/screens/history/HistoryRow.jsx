import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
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
 * @param {number} props.minTextWidth With less room than this, `trailing` moves below the text.
 * @param {string} props.spokenValue What `leading` and `trailing` say.
 */
export default function HistoryRow({
  date,
  details,
  note,
  spokenValue,
  leading,
  trailing,
  minTextWidth,
  onPress,
}) {
  const { formatDate, formatWeekdayDate } = useLocale();

  return (
    <Touchable
      aria-label={joinSpoken(spokenValue, formatDate(date), details, note)}
      onPress={onPress}
      style={styles.touchable}
    >
      <Row justify="flex-end" gap="md" style={styles.row}>
        {leading}
        <View style={[styles.text, { flexBasis: minTextWidth }]}>
          <AppText variant="bodyStrong">{formatWeekdayDate(date)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {details}
          </AppText>
        </View>
        {trailing}
      </Row>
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
  row: { rowGap: spacing.xs },
  text: { flexGrow: 1 },
});
