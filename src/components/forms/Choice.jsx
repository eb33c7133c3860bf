import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import { useColors } from '../../context/ThemeContext';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import getBoxStyle from './getBoxStyle';

/** One outlined option. `role` is `radio`, or `checkbox` where several can be selected. */
export default function Choice({
  role = 'radio',
  label,
  spokenLabel = label,
  icon,
  isSelected,
  onPress,
  style,
}) {
  const colors = useColors();
  const color = isSelected ? 'primary' : 'text';
  const boxStyle = getBoxStyle(colors, { isActive: isSelected });

  return (
    <Touchable
      role={role}
      aria-label={spokenLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        boxStyle,
        styles.choice,
        { paddingHorizontal: 9 - boxStyle.borderWidth },
        isSelected && { backgroundColor: colors.primaryContainer },
        style,
      ]}
    >
      {icon && <Icon name={icon} color={color} size={20} />}
      <AppText variant="bodyMedium" color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
});
