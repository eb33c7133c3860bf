import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../config/theme';
import { useColors } from '../../context/ThemeContext';
import AppText from './AppText';
import Row from './Row';
import Touchable from './Touchable';

/**
 * @param {Object} props
 * @param {string} props.label Names the group for screen readers.
 * @param {Array<{value: string, label: string}>} props.options
 * @param {?string} props.value
 * @param {function(string): void} props.onChange
 */
export default function SegmentedControl({ label, options, value, onChange }) {
  const colors = useColors();

  return (
    <Row
      role="radiogroup"
      aria-label={label}
      align="stretch"
      style={[styles.track, { backgroundColor: colors.divider }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              options.length === 2 && styles.half,
              { borderColor: colors.divider },
              isSelected && { backgroundColor: colors.surface },
            ]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'primary' : 'textSecondary'}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { gap: 0, borderRadius: radius.card, overflow: 'hidden' },
  // The border has the track's colour, so the touch target spans the track's full height.
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 3,
    borderRadius: radius.card,
  },
  half: { minWidth: '49%' },
});
