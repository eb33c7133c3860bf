import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../config/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

export default function Checkbox({
  label,
  isChecked,
  onChange,
  variant = 'body',
  style,
}) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.checkbox, style]}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isChecked ? 'primary' : 'textSecondary'}
        size={28}
      />
      <AppText variant={variant}>{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
  },
});
