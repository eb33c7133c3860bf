import { StyleSheet, View } from 'react-native';
import { radius } from '../../config/theme';
import { useColors } from '../../context/ThemeContext';

/**
 * The look of a switch, for use inside a Touchable with the role `switch`. The platform's own
 * switch cannot grow to the minimum touch target.
 */
export default function SwitchIndicator({ isOn }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        { backgroundColor: isOn ? colors.primary : colors.outline },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: radius.round },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 26, height: 26, borderRadius: radius.round },
});
