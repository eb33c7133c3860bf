import { TextInput } from 'react-native';
import {
  getDatePart,
  joinDateTime,
  toLocalDateTime,
  toLocalInstant,
} from '../../src/domain/dates';

/** Confirms the date or time that a test types into it, if the picker's limits allow it. */
export default function FakeDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
}) {
  function confirmText(text) {
    const instant = toLocalInstant(
      mode === 'date'
        ? joinDateTime(text, '12:00')
        : joinDateTime(getDatePart(toLocalDateTime(value)), text),
    );
    if (instant < minimumDate || instant > maximumDate) {
      throw new Error(`The picker does not offer ${text}`);
    }
    onConfirm(instant);
  }

  return <TextInput testID={`${mode}-picker`} onChangeText={confirmText} />;
}
