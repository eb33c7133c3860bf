import { StyleSheet, View } from 'react-native';
import { radius, spacing, TONES } from '../../config/theme';
import { useColors } from '../../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * @param {Object} props
 * @param {string} props.tone A key of TONES.
 * @param {string} props.icon
 * @param {string} [props.title]
 * @param {string} props.message
 * @param {{label: string, onPress: function}} [props.action]
 */
export default function Banner({ tone, icon, title, message, action }) {
  const colors = useColors();
  const { text, container } = TONES[tone];

  return (
    <View style={[styles.banner, { backgroundColor: colors[container] }]}>
      <Icon name={icon} color={text} />
      <View style={styles.content}>
        {title && (
          <AppText variant="bodyStrong" color={text}>
            {title}
          </AppText>
        )}
        <AppText>{message}</AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="bodyStrong" color={text} style={styles.link}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.field,
  },
  content: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginBottom: -spacing.sm,
  },
  link: { textDecorationLine: 'underline' },
});
