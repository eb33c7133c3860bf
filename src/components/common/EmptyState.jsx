import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import IconCircle from './IconCircle';

/**
 * @param {Object} props
 * @param {string} props.title
 * @param {string} props.message
 * @param {string} [props.icon]
 * @param {string} [props.tone] The tone of the icon.
 * @param {React.ReactNode} [props.illustration] Replaces the icon.
 * @param {{label: string, onPress: function}} [props.action]
 */
export default function EmptyState({
  title,
  message,
  icon,
  tone,
  illustration = <IconCircle icon={icon} tone={tone} size={72} />,
  action,
}) {
  return (
    <Card style={styles.card}>
      {illustration}
      <AppText
        role="heading"
        variant="subtitle"
        isCentered
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {action && (
        <Button {...action} variant="tonal" isCompact style={styles.action} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    paddingTop: spacing.xxl,
    paddingBottom: spacing.xl,
  },
  title: { marginTop: spacing.sm, paddingHorizontal: spacing.lg },
  action: { marginTop: spacing.sm },
});
