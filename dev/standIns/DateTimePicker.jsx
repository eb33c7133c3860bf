import { useState } from 'react';
import PickerDialog from '../../src/components/forms/PickerDialog';
import {
  joinDateTime,
  splitDateTime,
  toLocalDateTime,
  toLocalInstant,
} from '../../src/domain/dates';

const splitInstant = instant => splitDateTime(toLocalDateTime(instant));

/** The browser's date or time input, with the props of src/services/DateTimePicker. */
export default function DateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  const [input, setInput] = useState(null);
  const parts = splitInstant(value);

  function confirmValue() {
    if (input.reportValidity()) {
      const { date, time } = { ...parts, [mode]: input.value };
      onConfirm(toLocalInstant(joinDateTime(date, time)));
    }
  }

  return (
    <PickerDialog title={title} onConfirm={confirmValue} onCancel={onCancel}>
      <input
        ref={setInput}
        className="pickerInput"
        aria-label={title}
        type={mode}
        required
        defaultValue={parts[mode]}
        min={minimumDate && splitInstant(minimumDate).date}
        max={maximumDate && splitInstant(maximumDate).date}
      />
    </PickerDialog>
  );
}
