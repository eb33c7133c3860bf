import { StyleSheet } from 'react-native';
import Row from '../../components/common/Row';
import Choice from '../../components/forms/Choice';
import Field from '../../components/forms/Field';
import { useLocale } from '../../context/LocaleContext';
import { WEEKDAYS } from '../../domain/dates';
import useFieldController from '../../hooks/useFieldController';

export default function WeekdaysField({ control }) {
  const { t, formatWeekday, formatWeekdayName } = useLocale();
  const { field, errorText } = useFieldController(control, 'weekdays');
  const isSelected = weekday => field.value.includes(weekday);
  const toggleWeekday = weekday =>
    field.onChange(
      WEEKDAYS.filter(day =>
        day === weekday ? !isSelected(day) : isSelected(day),
      ),
    );

  return (
    <Field label={t('reminders.weekdays')} errorText={errorText}>
      <Row role="group" aria-label={t('reminders.weekdays')}>
        {WEEKDAYS.map(weekday => (
          <Choice
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday)}
            spokenLabel={formatWeekdayName(weekday)}
            icon={isSelected(weekday) ? 'check' : undefined}
            isSelected={isSelected(weekday)}
            onPress={() => toggleWeekday(weekday)}
            style={styles.weekday}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  weekday: { flexGrow: 0, minWidth: 83 },
});
