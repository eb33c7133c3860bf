import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useColors } from '../../context/ThemeContext';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import BareInput from './BareInput';
import Field from './Field';
import getBoxStyle from './getBoxStyle';

/**
 * An outlined, labelled text input. Other props go to BareInput.
 *
 * @param {Object} props
 * @param {string} props.label
 * @param {string} [props.hint]
 * @param {string} [props.errorText]
 * @param {boolean} [props.hasError] Marks the box when its error is shown elsewhere.
 * @param {string} [props.icon]
 * @param {string} [props.unit]
 */
export default function TextBox({
  label,
  hint,
  errorText,
  hasError = Boolean(errorText),
  icon,
  unit,
  style,
  inputStyle,
  onBlur,
  ...inputProps
}) {
  const colors = useColors();
  const [isActive, setIsActive] = useState(false);

  return (
    <Field label={label} hint={hint} errorText={errorText} style={style}>
      <View style={getBoxStyle(colors, { isActive, hasError })}>
        {icon && <Icon name={icon} color="textSecondary" size={22} />}
        <BareInput
          aria-label={label}
          accessibilityHint={unit}
          onFocus={() => setIsActive(true)}
          onBlur={() => {
            setIsActive(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            inputStyle,
          ]}
          {...inputProps}
        />
        {unit && (
          <AppText aria-hidden color="textSecondary" style={styles.unit}>
            {unit}
          </AppText>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, alignSelf: 'stretch' },
  multiline: {
    maxHeight: 200,
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
    textAlignVertical: 'top',
  },
  unit: { flexShrink: 0 },
});
