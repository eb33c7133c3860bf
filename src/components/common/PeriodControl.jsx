import { useLocale } from '../../context/LocaleContext';
import { PERIODS } from '../../domain/dateRanges';
import SegmentedControl from './SegmentedControl';

export default function PeriodControl({ period, onChange }) {
  const { t } = useLocale();
  return (
    <SegmentedControl
      label={t('period.label')}
      options={PERIODS.map(value => ({ value, label: t(`period.${value}`) }))}
      value={period}
      onChange={onChange}
    />
  );
}
