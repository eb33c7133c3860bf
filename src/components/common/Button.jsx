import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, sizes, spacing } from '../../config/theme';
import { useColors } from '../../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', text: 'onPrimary' },
  secondary: { fill: 'surface', text: 'primary', border: 'primary' },
  tonal: { fill: 'primaryContainer', text: 'primary' },
  text: { fill: 'transparent', text: 'primary' },
  destructive: { fill: 'high', text: 'onPrimary' },
  destructiveText: { fill: 'transparent', text: 'high' },
  disabled: { fill: 'divider', text: 'textSecondary' },
};

/**
 * @param {Object} props
 * @param {string} props.label
 * @param {function(): void} props.onPress
 * @param {string} [props.variant] A key of VARIANTS.
 * @param {string} [props.icon]
 * @param {string} [props.trailingIcon]
 * @param {string} [props.spokenLabel] Replaces `label` for screen readers.
 * @param {boolean} [props.isCompact]
 * @param {boolean} [props.isBusy]
 * @param {boolean} [props.isDisabled]
 */
export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  spokenLabel = label,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  style,
}) {
  const colors = useColors();
  const appearance = VARIANTS[isDisabled ? 'disabled' : variant];
  const { fill, text, border = 'transparent' } = appearance;
  const iconSize = isCompact ? 20 : 24;

  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isBusy && <Icon name={icon} color={text} size={iconSize} />}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'button'}
        color={text}
        isCentered
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={text} size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
    borderWidth: 1.5,
  },
  regular: {
    minHeight: sizes.control,
    paddingHorizontal: 6,
    borderRadius: radius.card,
  },
  compact: { paddingHorizontal: spacing.md, borderRadius: radius.field },
});
