import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import ScreenFrame from './ScreenFrame';

/** A ScreenFrame whose content scrolls. */
export default function Screen({ contentStyle, children, ...frameProps }) {
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
});
