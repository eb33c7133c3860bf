import { StyleSheet } from 'react-native';
import AppText from './AppText';
import Row from './Row';

/**
 * A number with smaller text on its baseline. The number never wraps.
 *
 * @param {Object} props
 * @param {string} props.value
 * @param {string} [props.unit]
 * @param {string} [props.caption]
 * @param {string} [props.variant] The typography of `value`.
 */
export default function Quantity({ value, unit, caption, variant = 'title' }) {
  return (
    <Row align="baseline" style={styles.row}>
      <AppText variant={variant} style={styles.value}>
        {value}
      </AppText>
      {unit && <AppText variant="bodyStrong">{unit}</AppText>}
      {caption && (
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 6, rowGap: 0 },
  value: { flexShrink: 0 },
});
