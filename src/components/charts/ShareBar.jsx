import { StyleSheet, View } from 'react-native';
import { radius, spacing, TONES } from '../../config/theme';
import { useColors } from '../../context/ThemeContext';

/** @param {{shares: {low: number, inRange: number, high: number}}} props */
export default function ShareBar({ shares }) {
  const colors = useColors();
  return (
    <View style={styles.bar}>
      {Object.entries(shares)
        .filter(([, percent]) => percent > 0)
        .map(([rangeStatus, percent]) => (
          <View
            key={rangeStatus}
            style={[
              styles.segment,
              {
                flexGrow: percent,
                backgroundColor: colors[TONES[rangeStatus].marker],
              },
            ]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, marginVertical: 2 },
  segment: { height: spacing.sm, minWidth: 4, borderRadius: radius.round },
});
