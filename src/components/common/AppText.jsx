import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { typography } from '../../config/theme';
import { useColors } from '../../context/ThemeContext';

/**
 * @param {Object} props Also takes the props of Text.
 * @param {string} [props.variant] A key of `typography`.
 * @param {string} [props.color] A key of the theme's colours.
 * @param {boolean} [props.isCentered]
 */
function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}) {
  const colors = useColors();
  const { maxScale, ...textStyle } = typography[variant];

  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[
        styles.text,
        textStyle,
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});

export default memo(AppText);
