import { useState } from 'react';
import Button from '../../components/common/Button';
import Dialog from '../../components/common/Dialog';
import DateRangeFields from '../../components/forms/DateRangeFields';
import { useLocale } from '../../context/LocaleContext';

function describeSelection({ period, dateRange }, { t, formatDateRange }) {
  if (period === null) {
    return formatDateRange(dateRange);
  }
  return period === 'all' ? t('history.allDates') : t(`period.${period}`);
}

/** @param {{selection: Object}} props From `useDateRangeSelection`. */
export default function DateFilter({ selection }) {
  const locale = useLocale();
  const { t } = locale;
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  const label = describeSelection(selection, locale);

  return (
    <>
      <Button
        label={label}
        spokenLabel={t('common.labelledValue', {
          label: t('history.filterTitle'),
          value: label,
        })}
        icon="calendar-range-outline"
        variant="tonal"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t('history.filterTitle')}
          onDismiss={closeDialog}
          actions={<Button label={t('common.done')} onPress={closeDialog} />}
        >
          <DateRangeFields selection={selection} />
        </Dialog>
      )}
    </>
  );
}
