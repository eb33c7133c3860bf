import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import AppText from './AppText';
import Icon from './Icon';

/** A line of text after an icon. Other props go to AppText. */
export default function IconText({
  icon,
  color = 'textSecondary',
  iconColor = color,
  iconSize = 20,
  variant = 'caption',
  style,
  ...textProps
}) {
  return (
    <View style={[styles.row, style]}>
      <Icon name={icon} color={iconColor} size={iconSize} />
      <AppText variant={variant} color={color} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
  },
});
