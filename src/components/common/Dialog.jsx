import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { radius, spacing } from '../../config/theme';
import { useLocale } from '../../context/LocaleContext';
import { useOverlay } from '../../context/OverlayContext';
import { useAppTheme } from '../../context/ThemeContext';
import useAnnouncement from '../../hooks/useAnnouncement';
import AppText from './AppText';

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
        contentContainerStyle={[
          styles.surface,
          { backgroundColor: colors.surface },
        ]}
      >
        <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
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
  wrapper: { alignItems: 'center', padding: spacing.lg },
  surface: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    borderRadius: radius.card + spacing.sm,
  },
  dialog: { flexShrink: 1 },
  content: { gap: spacing.md, padding: 20, paddingBottom: spacing.lg },
  actions: { gap: spacing.xs, marginTop: spacing.xs },
});
