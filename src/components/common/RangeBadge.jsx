import { RANGE_STATUS_ICONS } from '../../config/icons';
import { useLocale } from '../../context/LocaleContext';
import Badge from './Badge';

export default function RangeBadge({ rangeStatus }) {
  const { t } = useLocale();
  return (
    <Badge
      label={t(`rangeStatus.${rangeStatus}`)}
      icon={RANGE_STATUS_ICONS[rangeStatus]}
      tone={rangeStatus}
    />
  );
}
