import { useWatch } from 'react-hook-form';
import NumberField from '../../components/forms/NumberField';
import { useLocale } from '../../context/LocaleContext';
import { parseDecimal } from '../../domain/parseDecimal';
import { joinDetails } from '../../i18n/createFormatters';

/** Names the plan as the origin of the amount for as long as the two agree. */
export default function PlannedAmountField({ control, prescription, onEdit }) {
  const { t, formatDate } = useLocale();
  const { value } = parseDecimal(useWatch({ control, name: 'plannedMg' }));
  const { plan, plannedMg } = prescription;

  return (
    <NumberField
      control={control}
      name="plannedMg"
      rules={{ onChange: onEdit }}
      label={t('dose.planned')}
      unit={t('common.mg')}
      hint={joinDetails(
        value === 0 && t('doseStatus.noDosePlanned'),
        value === plannedMg &&
          t('dose.plannedOrigin', { date: formatDate(plan.startDate) }),
      )}
    />
  );
}
