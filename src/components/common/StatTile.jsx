import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import AppText from './AppText';
import Card from './Card';
import { halfWidth } from './Row';

/**
 * A half-width card that screen readers read as one phrase.
 *
 * @param {Object} props
 * @param {string} props.label
 * @param {string} props.spokenLabel
 * @param {function(): void} [props.onPress]
 */
export default function StatTile({ label, spokenLabel, onPress, children }) {
  return (
    <Card
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={spokenLabel}
      onPress={onPress}
      style={[halfWidth, styles.tile]}
    >
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 2, paddingVertical: 14, paddingRight: spacing.md },
});
