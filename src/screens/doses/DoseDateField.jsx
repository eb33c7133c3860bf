import { useState } from 'react';
import { useSelector } from 'react-redux';
import Banner from '../../components/common/Banner';
import ChoiceGroup from '../../components/forms/ChoiceGroup';
import WallClockPicker from '../../components/forms/WallClockPicker';
import { useNow, useToday } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import { addDays } from '../../domain/dates';
import { isAfterMidnight } from '../../domain/doseEntries';
import { MAX_FUTURE_DOSE_DAYS } from '../../domain/limits';
import useFieldController from '../../hooks/useFieldController';
import { selectDoseEntry } from '../../store/selectors';

const OTHER_DAY = 'otherDay';

export default function DoseDateField({ control, isNewEntry, onChange }) {
  const { t, formatDay } = useLocale();
  const now = useNow();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const { field, errorText } = useFieldController(control, 'date');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isYesterdayLogged = useSelector(
    state => selectDoseEntry(state, yesterday) !== undefined,
  );

  const date = field.value;
  const isOtherDay = date !== today && date !== yesterday;
  const mayBeYesterday =
    isNewEntry && date === today && isAfterMidnight(now) && !isYesterdayLogged;

  return (
    <>
      <ChoiceGroup
        label={t('common.date')}
        errorText={errorText}
        options={[
          { value: today, label: t('common.today') },
          { value: yesterday, label: t('common.yesterday') },
          {
            value: OTHER_DAY,
            label: isOtherDay ? formatDay(date, today) : t('dose.otherDay'),
            icon: 'calendar-blank-outline',
          },
        ]}
        value={isOtherDay ? OTHER_DAY : date}
        onChange={value =>
          value === OTHER_DAY ? setIsPickerOpen(true) : onChange(value)
        }
      />
      {mayBeYesterday && (
        <Banner
          tone="low"
          icon="weather-night"
          message={t('dose.afterMidnight')}
        />
      )}
      {isPickerOpen && (
        <WallClockPicker
          mode="date"
          title={t('common.date')}
          value={date}
          maxDate={addDays(today, MAX_FUTURE_DOSE_DAYS)}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
