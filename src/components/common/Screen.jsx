import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import useFocusedInputReveal from '../../hooks/useFocusedInputReveal';
import ScreenFrame from './ScreenFrame';

/** A ScreenFrame whose content scrolls. */
export default function Screen({ contentStyle, children, ...frameProps }) {
  const { scrollViewProps, revealInput } = useFocusedInputReveal();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);

  function handleLayout({ nativeEvent: { layout } }) {
    setViewportHeight(layout.height);
    revealInput(layout.height);
  }

  return (
    <ScreenFrame
      {...frameProps}
      hasFooterDivider={contentHeight > viewportHeight + spacing.sm}
    >
      <ScrollView
        {...scrollViewProps}
        keyboardShouldPersistTaps="handled"
        onLayout={handleLayout}
        onContentSizeChange={(width, height) => setContentHeight(height)}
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
