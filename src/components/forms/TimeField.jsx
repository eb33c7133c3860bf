import { useLocale } from '../../context/LocaleContext';
import PickerBox from './PickerBox';

export default function TimeField(props) {
  const { t, formatTime } = useLocale();
  return (
    <PickerBox
      mode="time"
      label={t('common.time')}
      text={formatTime(props.value)}
      {...props}
    />
  );
}
