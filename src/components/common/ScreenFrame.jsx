import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../config/theme';
import { useColors } from '../../context/ThemeContext';

/**
 * Keeps a screen clear of the system bars and the keyboard, with `footer` pinned at its bottom.
 *
 * @param {Object} props
 * @param {React.ReactNode} [props.header]
 * @param {React.ReactNode} [props.footer]
 * @param {boolean} [props.hasFooterDivider] Marks the edge at which content is cut off.
 * @param {string} [props.statusBarFill] A key of the theme's colours.
 */
export default function ScreenFrame({
  header,
  footer,
  hasFooterDivider = false,
  statusBarFill = 'background',
  children,
}) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so that space is not added twice.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View
        style={{ height: insets.top, backgroundColor: colors[statusBarFill] }}
      />
      <View
        style={[
          styles.column,
          {
            paddingLeft: insets.left,
            paddingRight: insets.right,
            paddingBottom: bottomInset,
          },
        ]}
      >
        {header}
        <View style={styles.fill}>{children}</View>
        {footer && (
          <View
            style={[
              styles.footer,
              {
                borderColor: hasFooterDivider
                  ? colors.divider
                  : colors.transparent,
              },
            ]}
          >
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
  },
  footer: {
    borderTopWidth: 1,
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
