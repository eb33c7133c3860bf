import { useSelector } from 'react-redux';
import NumberField from '../../components/forms/NumberField';
import { useLocale } from '../../context/LocaleContext';
import { getDueDate } from '../../domain/reminderSchedule';
import { intervalDaysField } from '../../domain/schemas/reminderSchema';
import { selectLastInrDate } from '../../store/selectors';

/** The days between tests, with the due date that follows for `draft`, the unsaved reminder. */
export default function IntervalField({ control, draft }) {
  const { t, formatDate } = useLocale();
  const lastInrDate = useSelector(selectLastInrDate);
  const { success, data } = intervalDaysField.safeParse(draft.intervalDays);
  const dueDate =
    success && getDueDate({ ...draft, intervalDays: data }, lastInrDate);
  const hintKey = lastInrDate
    ? 'reminders.intervalFromResult'
    : 'reminders.intervalFromToday';

  return (
    <NumberField
      control={control}
      name="intervalDays"
      label={t('reminders.interval')}
      inputMode="numeric"
      hint={dueDate && t(hintKey, { date: formatDate(dueDate) })}
    />
  );
}
