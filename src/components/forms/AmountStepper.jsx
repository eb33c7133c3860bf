import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useLocale } from '../../context/LocaleContext';
import { useColors } from '../../context/ThemeContext';
import { stepDose } from '../../domain/doseEntries';
import { parseDecimal } from '../../domain/parseDecimal';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import BareInput, { DECIMAL_INPUT_PROPS } from './BareInput';

/**
 * A dose in milligrams that can be typed or stepped.
 *
 * @param {Object} props
 * @param {Object} props.field From `useFieldController`.
 * @param {string} props.label
 * @param {boolean} props.hasError
 * @param {string} props.variant The typography of the amount.
 */
export default function AmountStepper({
  field,
  label,
  hasError,
  variant,
  style,
}) {
  const { t, formatNumber } = useLocale();
  const colors = useColors();
  const idleColor = field.value === '' ? colors.outline : colors.transparent;

  function renderStepButton(icon, labelKey, direction) {
    const { value: doseMg = 0 } = parseDecimal(field.value);
    return (
      <IconButton
        icon={icon}
        label={t(labelKey, { label })}
        color="primary"
        fill="primaryContainer"
        onPress={() =>
          field.onChange(formatNumber(stepDose(doseMg, direction)))
        }
      />
    );
  }

  return (
    <View style={[styles.stepper, style]}>
      {renderStepButton('minus', 'form.decrease', -1)}
      <View style={styles.amount}>
        <BareInput
          {...DECIMAL_INPUT_PROPS}
          ref={field.ref}
          aria-label={label}
          accessibilityHint={t('common.mg')}
          variant={variant}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          style={[
            styles.input,
            { borderColor: hasError ? colors.high : idleColor },
          ]}
        />
        <AppText
          aria-hidden
          variant="label"
          color="textSecondary"
          style={styles.unit}
        >
          {t('common.mg')}
        </AppText>
      </View>
      {renderStepButton('plus', 'form.increase', 1)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  amount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spacing.xs,
    minWidth: 92,
  },
  input: { maxWidth: '100%', textAlign: 'center', borderBottomWidth: 2 },
  unit: { flexShrink: 0 },
});
