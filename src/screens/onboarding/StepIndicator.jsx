import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../config/theme';
import { useLocale } from '../../context/LocaleContext';
import { useColors } from '../../context/ThemeContext';

const STEPS = [1, 2];

export default function StepIndicator({ step }) {
  const { t } = useLocale();
  const colors = useColors();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('onboarding.step', { step, total: STEPS.length })}
      style={styles.row}
    >
      {STEPS.map(number => (
        <View
          key={number}
          style={[
            styles.bar,
            {
              backgroundColor: number <= step ? colors.primary : colors.divider,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 6,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  bar: { flex: 1, height: 4, borderRadius: radius.round },
});
