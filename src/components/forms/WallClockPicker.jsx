import { useToday } from '../../context/ClockContext';
import { useServices } from '../../context/ServicesContext';
import { clampDate } from '../../domain/dateRanges';
import {
  getDatePart,
  getTimePart,
  joinDateTime,
  toLocalDateTime,
  toLocalInstant,
} from '../../domain/dates';
import { EARLIEST_DATE } from '../../domain/limits';

// Times are picked on a day on which no time zone changes its clocks, so that every time exists.
const REFERENCE_DATE = '2024-01-10';

const toInstant = (date, time) => toLocalInstant(joinDateTime(date, time));

/**
 * The platform's picker, for wall-clock strings. Open for as long as it is mounted.
 *
 * @param {Object} props
 * @param {'date' | 'time'} props.mode
 * @param {string} props.title
 * @param {string} props.value A date, which may be empty, or a time.
 * @param {string} [props.minDate]
 * @param {string} [props.maxDate]
 * @param {function(string): void} props.onChange
 * @param {function(): void} props.onClose
 */
export default function WallClockPicker({
  mode,
  title,
  value,
  minDate = EARLIEST_DATE,
  maxDate,
  onChange,
  onClose,
}) {
  const { DateTimePicker } = useServices();
  const today = useToday();

  const modeProps =
    mode === 'time'
      ? { value: toInstant(REFERENCE_DATE, value) }
      : {
          value: toInstant(
            clampDate(value || today, minDate, maxDate),
            '12:00',
          ),
          minimumDate: toInstant(minDate, '00:00'),
          maximumDate: maxDate && toInstant(maxDate, '23:59'),
        };

  function handleConfirm(instant) {
    const getPart = mode === 'time' ? getTimePart : getDatePart;
    onClose();
    onChange(getPart(toLocalDateTime(instant)));
  }

  return (
    <DateTimePicker
      mode={mode}
      title={title}
      onConfirm={handleConfirm}
      onCancel={onClose}
      {...modeProps}
    />
  );
}
