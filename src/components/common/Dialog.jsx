import { useEffect } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing } from '../../config/theme';
import { useLocale } from '../../context/LocaleContext';
import { useOverlay } from '../../context/OverlayContext';
import { useAppTheme } from '../../context/ThemeContext';
import useAnnouncement from '../../hooks/useAnnouncement';
import AppText from './AppText';

const DIALOG_RADIUS = radius.card + spacing.sm;

/**
 * Open for as long as it is mounted. Its content renders in a portal, outside the navigation
 * and store providers.
 *
 * @param {Object} props
 * @param {string} props.title
 * @param {function(): void} props.onDismiss Called for the backdrop and Android's back button.
 * @param {React.ReactNode} props.actions
 */
export default function Dialog({ title, onDismiss, actions, children }) {
  const { t } = useLocale();
  const { colors, paperTheme } = useAppTheme();
  // On iOS, Paper's container does not pass its own height limit on to its content.
  const { top, bottom } = useSafeAreaInsets();
  const maxHeight =
    useWindowDimensions().height - top - bottom - 2 * spacing.lg;
  useOverlay();
  useAnnouncement(title);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Modal
        visible
        theme={paperTheme}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.close')}
        style={styles.wrapper}
        contentContainerStyle={styles.container}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[
            styles.dialog,
            { maxHeight, backgroundColor: colors.surface },
          ]}
        >
          <ScrollView contentContainerStyle={styles.content}>
            <AppText role="heading" variant="subtitle">
              {title}
            </AppText>
            {children}
            <View style={styles.actions}>{actions}</View>
          </ScrollView>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { padding: spacing.lg },
  container: { flexShrink: 1, borderRadius: DIALOG_RADIUS },
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    borderRadius: DIALOG_RADIUS,
  },
  content: { gap: spacing.md, padding: 20, paddingBottom: spacing.lg },
  actions: { gap: spacing.xs, marginTop: spacing.xs },
});
