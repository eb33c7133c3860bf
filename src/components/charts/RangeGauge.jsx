import { StyleSheet, View } from 'react-native';
import { radius, spacing, TONES } from '../../config/theme';
import { useLocale } from '../../context/LocaleContext';
import { useColors } from '../../context/ThemeContext';
import { getRangeStatus } from '../../domain/rangePeriods';
import AppText from '../common/AppText';

const MARKER_SIZE = 22;
const TRACK_COLORS = ['lowTrack', 'inRange', 'highTrack'];

/** The target fills the middle third; a value beyond the outer thirds stays at the end. */
function getMarkerPercent(inr, { low, high }) {
  const fraction = (1 + (inr - low) / (high - low)) / 3;
  return Math.min(0.97, Math.max(0.03, fraction)) * 100;
}

/** Where `inr`, if given, lies against `target`. */
export default function RangeGauge({ inr, target }) {
  const { t, formatTarget } = useLocale();
  const colors = useColors();

  return (
    <View style={styles.gauge}>
      <View style={styles.track}>
        {TRACK_COLORS.map(color => (
          <View
            key={color}
            style={[styles.segment, { backgroundColor: colors[color] }]}
          />
        ))}
        {inr !== undefined && (
          <View
            style={[
              styles.marker,
              {
                left: `${getMarkerPercent(inr, target)}%`,
                backgroundColor: colors.surface,
                borderColor: colors[TONES[getRangeStatus(inr, target)].marker],
              },
            ]}
          />
        )}
      </View>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('common.targetValue', { range: formatTarget(target) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { gap: 2, alignSelf: 'stretch' },
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    height: MARKER_SIZE,
  },
  segment: { flex: 1, height: spacing.sm, borderRadius: radius.round },
  marker: {
    position: 'absolute',
    top: 0,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 4,
    borderRadius: radius.round,
  },
});
