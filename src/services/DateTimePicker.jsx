import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import PickerDialog from '../components/forms/PickerDialog';
import { useLocale } from '../context/LocaleContext';
import { useAppTheme } from '../context/ThemeContext';

const MONDAY = 1;

function AndroidPicker({ title, onConfirm, onCancel, ...pickerProps }) {
  const { t, uses24HourClock } = useLocale();
  const handleValueChange = useEffectEvent(onConfirm);
  const handleDismiss = useEffectEvent(onCancel);

  // The library's component would reopen the dialog whenever a callback's identity changes.
  const openDialog = useEffectEvent(() => {
    Keyboard.dismiss();
    DateTimePickerAndroid.open({
      ...pickerProps,
      is24Hour: uses24HourClock,
      firstDayOfWeek: MONDAY,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (event, date) => handleValueChange(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
  });
  useEffect(() => openDialog(), []);

  return null;
}

function IosPicker({ title, value, onConfirm, onCancel, ...pickerProps }) {
  const { dateLocale } = useLocale();
  const { isDark } = useAppTheme();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <PickerDialog
      title={title}
      onConfirm={() => onConfirm(selectedValue)}
      onCancel={onCancel}
    >
      <NativeDateTimePicker
        {...pickerProps}
        // Only the spinner follows `locale`. Times keep the device's 12 or 24 hours.
        display="spinner"
        locale={pickerProps.mode === 'date' ? dateLocale : undefined}
        themeVariant={isDark ? 'dark' : 'light'}
        value={selectedValue}
        onValueChange={(event, date) => setSelectedValue(date)}
        style={styles.spinner}
      />
    </PickerDialog>
  );
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});

/**
 * Open for as long as it is mounted. Props: `mode` ('date' or 'time'), `title`, `value`,
 * `minimumDate`, `maximumDate`, `onConfirm(date)` and `onCancel()`.
 */
export default Platform.select({ android: AndroidPicker, ios: IosPicker });
