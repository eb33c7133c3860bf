import DateField from '../../components/forms/DateField';
import { useToday } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import useFieldController from '../../hooks/useFieldController';

export default function OneOffDateField({ control }) {
  const { t } = useLocale();
  const today = useToday();
  const { field, errorText } = useFieldController(control, 'nextDate');

  return (
    <DateField
      label={t('common.date')}
      value={field.value}
      minDate={today}
      errorText={errorText}
      onChange={field.onChange}
    />
  );
}
