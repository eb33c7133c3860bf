import { StyleSheet } from 'react-native';
import { radius } from '../../config/theme';
import { useColors } from '../../context/ThemeContext';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * @param {Object} props
 * @param {string} props.icon
 * @param {string} props.label Spoken by screen readers.
 * @param {function(): void} props.onPress
 * @param {string} [props.color] A key of the theme's colours.
 * @param {string} [props.fill] A key of the theme's colours.
 * @param {boolean} [props.isDisabled]
 */
export default function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  fill = 'transparent',
  isDisabled = false,
  style,
}) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isDisabled && styles.disabled,
        { backgroundColor: colors[fill] },
        style,
      ]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  disabled: { opacity: 0.4 },
});
