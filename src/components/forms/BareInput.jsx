import { StyleSheet, TextInput } from 'react-native';
import { sizes, typography } from '../../config/theme';
import { useColors } from '../../context/ThemeContext';

/** TextInput props for a number. The return key type adds a Done bar to the iOS decimal pad. */
export const DECIMAL_INPUT_PROPS = {
  inputMode: 'decimal',
  returnKeyType: 'done',
  selectTextOnFocus: true,
  autoCorrect: false,
};

/** A TextInput in the app's typography, with no outline. */
export default function BareInput({ variant = 'lead', style, ...inputProps }) {
  const colors = useColors();
  // lineHeight is left out: on iOS it shifts the text of a single-line input.
  const { fontFamily, fontSize, maxScale } = typography[variant];

  return (
    <TextInput
      autoComplete="off"
      maxFontSizeMultiplier={maxScale}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      underlineColorAndroid={colors.transparent}
      style={[
        styles.input,
        { fontFamily, fontSize, color: colors.text },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    padding: 0,
  },
});
