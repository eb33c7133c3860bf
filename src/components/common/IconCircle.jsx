import { StyleSheet, View } from 'react-native';
import { radius, TONES } from '../../config/theme';
import { useColors } from '../../context/ThemeContext';
import Icon from './Icon';

/**
 * @param {Object} props
 * @param {string} [props.icon] Without one, the circle is an empty dashed outline.
 * @param {string} [props.tone] A key of TONES.
 * @param {number} [props.size]
 */
export default function IconCircle({ icon, tone = 'inRange', size = 44 }) {
  const colors = useColors();
  const appearance = icon
    ? { backgroundColor: colors[TONES[tone].container] }
    : [styles.empty, { borderColor: colors.outline }];

  return (
    <View style={[styles.circle, { width: size, height: size }, appearance]}>
      {icon && (
        <Icon
          name={icon}
          color={TONES[tone].text}
          size={Math.round(size * 0.52)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  empty: { borderWidth: 2, borderStyle: 'dashed' },
});
