import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';

/**
 * Lays children out side by side, and wraps them when large text leaves no room.
 *
 * @param {Object} props Also takes the props of View.
 * @param {string} [props.align] `alignItems`
 * @param {string} [props.justify] `justifyContent`
 * @param {string} [props.gap] A key of `spacing`.
 */
export default function Row({
  align = 'center',
  justify = 'flex-start',
  gap = 'sm',
  style,
  ...viewProps
}) {
  return (
    <View
      style={[
        styles.row,
        { alignItems: align, justifyContent: justify, gap: spacing[gap] },
        style,
      ]}
      {...viewProps}
    />
  );
}

/** Style for each of two children that share a Row equally until one needs more room. */
export const halfWidth = { flexGrow: 1, minWidth: '47%', maxWidth: '100%' };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
});
