/** The dates to which `period` applies. The earliest period has no start. */
export default function describePeriodDates(period, rangePeriods, locale) {
  const { t, formatDate, formatDateRange } = locale;
  const isEarliest = period.id === rangePeriods[0].id;

  if (period.endDate === null) {
    return isEarliest
      ? t('history.allDates')
      : t('target.from', { date: formatDate(period.startDate) });
  }
  return isEarliest
    ? t('target.until', { date: formatDate(period.endDate) })
    : formatDateRange(period);
}
