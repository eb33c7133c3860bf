import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { radius, sizes, spacing } from '../../config/theme';
import { useLocale } from '../../context/LocaleContext';
import { useAppTheme } from '../../context/ThemeContext';
import useAnnouncement from '../../hooks/useAnnouncement';
import AppText from './AppText';
import IconButton from './IconButton';
import IconText from './IconText';
import Row from './Row';
import Touchable from './Touchable';

const BRIEF_DURATION_MS = 6000;
const LONG_DURATION_MS = 12000;

/** Clears the tab bar and the buttons that are pinned above it. */
const BOTTOM_OFFSET = 136;

/**
 * @param {Object} props
 * @param {string} props.message
 * @param {boolean} [props.isWarning]
 * @param {{label: string, onPress: function}} [props.action]
 * @param {function(): void} props.onDismiss
 */
export default function Toast({ message, isWarning, action, onDismiss }) {
  const { t } = useLocale();
  const { colors, paperTheme } = useAppTheme();
  useAnnouncement(message);

  function handleActionPress() {
    onDismiss();
    action.onPress();
  }

  return (
    <Snackbar
      visible
      theme={paperTheme}
      duration={isWarning || action ? LONG_DURATION_MS : BRIEF_DURATION_MS}
      onDismiss={onDismiss}
      // useAnnouncement speaks on both platforms; a live region would repeat it on Android.
      accessibilityLiveRegion="none"
      wrapperStyle={styles.wrapper}
      contentStyle={styles.content}
      style={[styles.snackbar, { backgroundColor: colors.toast }]}
    >
      <View role="alert" style={styles.layout}>
        <Row justify="flex-end" style={styles.body}>
          <IconText
            icon={isWarning ? 'alert-circle-outline' : 'check-circle-outline'}
            variant="notice"
            color="onToast"
            style={styles.message}
          >
            {message}
          </IconText>
          {action && (
            <Touchable onPress={handleActionPress} style={styles.action}>
              <AppText variant="button" color="toastAction">
                {action.label}
              </AppText>
            </Touchable>
          )}
        </Row>
        <IconButton
          icon="close"
          label={t('common.dismiss')}
          color="onToast"
          onPress={onDismiss}
        />
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: {
    bottom: BOTTOM_OFFSET,
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
  },
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radius.field },
  content: { marginVertical: spacing.xs, marginLeft: 14, marginRight: 0 },
  layout: { flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1, rowGap: 0 },
  message: { flexGrow: 1, flexBasis: 180, paddingVertical: spacing.sm },
  action: { justifyContent: 'center', paddingHorizontal: spacing.xs },
});
