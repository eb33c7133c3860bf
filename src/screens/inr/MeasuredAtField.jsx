import Row, { halfWidth } from '../../components/common/Row';
import DateField from '../../components/forms/DateField';
import Field from '../../components/forms/Field';
import TimeField from '../../components/forms/TimeField';
import { useToday } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import { joinDateTime, splitDateTime } from '../../domain/dates';
import useFieldController from '../../hooks/useFieldController';

/** Separate date and time boxes, because Android has no picker for both. */
export default function MeasuredAtField({ control }) {
  const { t } = useLocale();
  const today = useToday();
  const { field, errorText } = useFieldController(control, 'measuredAt');
  const { date, time } = splitDateTime(field.value);
  const hasError = Boolean(errorText);

  return (
    <Field errorText={errorText}>
      <Row gap="md">
        <DateField
          label={t('common.date')}
          value={date}
          maxDate={today}
          hasError={hasError}
          onChange={nextDate => field.onChange(joinDateTime(nextDate, time))}
          style={halfWidth}
        />
        <TimeField
          value={time}
          hasError={hasError && date !== ''}
          onChange={nextTime => field.onChange(joinDateTime(date, nextTime))}
          style={halfWidth}
        />
      </Row>
    </Field>
  );
}
