import { StyleSheet } from 'react-native';
import { radius, spacing, TONES } from '../../config/theme';
import { useColors } from '../../context/ThemeContext';
import IconText from './IconText';

/**
 * A status as a word, a shape and a colour.
 *
 * @param {Object} props
 * @param {string} props.label
 * @param {string} props.icon
 * @param {string} props.tone A key of TONES.
 */
export default function Badge({ label, icon, tone }) {
  const colors = useColors();
  const { text, container } = TONES[tone];

  return (
    <IconText
      icon={icon}
      iconSize={18}
      variant="label"
      color={text}
      style={[styles.badge, { backgroundColor: colors[container] }]}
    >
      {label}
    </IconText>
  );
}

const styles = StyleSheet.create({
  badge: {
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.round,
  },
});
