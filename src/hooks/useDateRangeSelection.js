import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { useToday } from '../context/ClockContext';
import { getPeriodDateRange } from '../domain/dateRanges';
import { selectEarliestDate } from '../store/selectors';

/** The date range of `period`, which follows the clock and the earliest record. */
export function usePeriodDateRange(period) {
  const today = useToday();
  const earliestDate = useSelector(selectEarliestDate);
  return useMemo(
    () => getPeriodDateRange(period, today, earliestDate),
    [period, today, earliestDate],
  );
}

/** Either a period or custom dates. `period` is null while custom dates apply. */
export default function useDateRangeSelection(initialPeriod) {
  const [period, setPeriod] = useState(initialPeriod);
  const [customDateRange, setCustomDateRange] = useState(null);
  const periodDateRange = usePeriodDateRange(period);

  return {
    period: customDateRange ? null : period,
    dateRange: customDateRange ?? periodDateRange,
    selectPeriod(nextPeriod) {
      setPeriod(nextPeriod);
      setCustomDateRange(null);
    },
    selectDateRange: setCustomDateRange,
  };
}
