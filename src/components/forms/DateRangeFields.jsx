import { max, min } from 'd3-array';
import { useToday } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import PeriodControl from '../common/PeriodControl';
import Row, { halfWidth } from '../common/Row';
import DateField from './DateField';

/** The periods and the two dates of `selection`, which comes from `useDateRangeSelection`. */
export default function DateRangeFields({ selection }) {
  const { t, formatDate } = useLocale();
  const today = useToday();
  const { period, dateRange, selectPeriod, selectDateRange } = selection;
  const { startDate, endDate } = dateRange;

  // Moving one end past the other takes the other end along.
  const setStartDate = date =>
    selectDateRange({ startDate: date, endDate: max([date, endDate]) });
  const setEndDate = date =>
    selectDateRange({ startDate: min([date, startDate]), endDate: date });

  const renderDateField = (label, value, onChange) => (
    <DateField
      label={label}
      value={value}
      text={formatDate(value)}
      maxDate={today}
      onChange={onChange}
      style={halfWidth}
    />
  );

  return (
    <>
      <PeriodControl period={period} onChange={selectPeriod} />
      <Row gap="md">
        {renderDateField(t('common.from'), startDate, setStartDate)}
        {renderDateField(t('common.to'), endDate, setEndDate)}
      </Row>
    </>
  );
}
