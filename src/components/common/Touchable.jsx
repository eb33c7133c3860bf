import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { sizes } from '../../config/theme';
import { useColors } from '../../context/ThemeContext';

/** The base of every control: a role, a minimum touch target and pressed feedback. */
export default function Touchable({
  role = 'button',
  style,
  children,
  ...pressableProps
}) {
  const colors = useColors();
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      style={[styles.touchable, style]}
      {...pressableProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  touchable: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
  },
});
