import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import ListGroup from '../../components/common/ListGroup';
import Row from '../../components/common/Row';
import AmountStepper from '../../components/forms/AmountStepper';
import FieldMessage from '../../components/forms/FieldMessage';
import { spacing } from '../../config/theme';
import { useLocale } from '../../context/LocaleContext';
import { addDays, WEEKDAYS } from '../../domain/dates';
import { getWeeklyTotalMg } from '../../domain/dosePlans';
import { doseField } from '../../domain/schemas/fields';
import useFieldController from '../../hooks/useFieldController';
import { describeAmount } from '../../i18n/describeRecords';
import useTabletHint from './useTabletHint';

const LIST_ROWS_BY_PATTERN = {
  daily: (startDate, { t }) => [{ label: t('plan.everyDay') }],
  alternating: (startDate, { t, formatWeekdayDate }) =>
    [t('plan.firstDay'), t('plan.secondDay')].map((label, index) => ({
      label,
      dateText: formatWeekdayDate(addDays(startDate, index)),
    })),
  weekly: (startDate, { formatWeekdayName }) =>
    WEEKDAYS.map(weekday => ({ label: formatWeekdayName(weekday) })),
};

function DoseRow({ control, index, label, dateText }) {
  const { t } = useLocale();
  const { field, errorText } = useFieldController(control, `dosesMg.${index}`);
  const tabletHint = useTabletHint(field.value);
  const isZero = doseField.safeParse(field.value).data === 0;
  const hint = isZero ? t('doseStatus.noDosePlanned') : tabletHint;

  return (
    <View style={styles.doseRow}>
      <Row justify="space-between" gap="xs">
        <View style={styles.labels}>
          <AppText variant="bodyStrong">{label}</AppText>
          {dateText && (
            <AppText variant="caption" color="textSecondary">
              {dateText}
            </AppText>
          )}
        </View>
        <AmountStepper
          field={field}
          label={label}
          hasError={Boolean(errorText)}
          variant="value"
          style={styles.stepper}
        />
      </Row>
      {/* Below the row: beside the label, a changing hint would move the buttons. */}
      {hint && (
        <AppText variant="legend" color="textSecondary" style={styles.hint}>
          {hint}
        </AppText>
      )}
      <FieldMessage errorText={errorText} />
    </View>
  );
}

/** One amount for each day of the chosen pattern, and their weekly total once all are valid. */
export default function PlanDoseFields({ control }) {
  const locale = useLocale();
  const [pattern, startDate, amountTexts] = useWatch({
    control,
    name: ['pattern', 'startDate', 'dosesMg'],
  });
  const rows = LIST_ROWS_BY_PATTERN[pattern](startDate, locale);
  const { success, data: dosesMg } = doseField
    .array()
    .safeParse(amountTexts.slice(0, rows.length));
  const totalMg = success ? getWeeklyTotalMg({ pattern, dosesMg }) : null;

  return (
    <>
      <ListGroup>
        {rows.map((row, index) => (
          <DoseRow key={index} control={control} index={index} {...row} />
        ))}
      </ListGroup>
      {totalMg !== null && (
        <Row accessible justify="space-between" style={styles.total}>
          <AppText variant="label" color="textSecondary">
            {locale.t('plan.weeklyTotal')}
          </AppText>
          <AppText variant="heading">{describeAmount(totalMg, locale)}</AppText>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  doseRow: { gap: 2, paddingVertical: 6, paddingHorizontal: 14 },
  // Takes the spare width while the stepper shares its line.
  labels: { flexGrow: 1000, minWidth: 96, maxWidth: '100%' },
  stepper: { flexGrow: 1 },
  hint: { marginTop: -spacing.sm, pointerEvents: 'none' },
  total: { paddingHorizontal: spacing.xs },
});
