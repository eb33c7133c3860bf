import { useToday } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import { describeDay } from '../../i18n/describeRecords';
import PickerBox from './PickerBox';

/** A PickerBox for a date. An empty `value` asks the user to choose one. */
export default function DateField(props) {
  const locale = useLocale();
  const today = useToday();
  const text = props.value
    ? describeDay(props.value, today, locale)
    : locale.t('common.chooseDate');

  return <PickerBox mode="date" text={text} {...props} />;
}
