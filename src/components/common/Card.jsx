import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../config/theme';
import { useColors } from '../../context/ThemeContext';
import Touchable from './Touchable';

/** A raised surface. With `onPress` the whole card is one button. */
export default function Card({ style, ...props }) {
  const colors = useColors();
  const Container = props.onPress ? Touchable : View;

  return (
    <Container
      style={[
        styles.card,
        {
          backgroundColor: colors.surface,
          boxShadow: `0 1px 4px ${colors.shadow}`,
        },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: spacing.lg, gap: spacing.sm },
});
