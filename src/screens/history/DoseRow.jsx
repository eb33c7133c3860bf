import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import IconCircle from '../../components/common/IconCircle';
import Quantity from '../../components/common/Quantity';
import { DOSE_STATUS_APPEARANCE } from '../../config/icons';
import { useLocale } from '../../context/LocaleContext';
import { joinDetails } from '../../i18n/createFormatters';
import { describeAmount } from '../../i18n/describeRecords';
import { ROUTES } from '../../navigation/routes';
import HistoryRow from './HistoryRow';

function describeOutcome({ status, takenMg, plannedMg }, { t, formatNumber }) {
  if (status === 'taken' && takenMg === plannedMg) {
    return t('dose.takenAsPlanned');
  }
  return joinDetails(
    t(`doseStatus.${status}`),
    plannedMg === 0 && t('doseStatus.noDosePlanned'),
    plannedMg > 0 &&
      t('dose.amountPlanned', { amount: formatNumber(plannedMg) }),
  );
}

function DoseRow({ record: entry }) {
  const navigation = useNavigation();
  const locale = useLocale();
  const isTaken = entry.status === 'taken';

  return (
    <HistoryRow
      date={entry.date}
      details={describeOutcome(entry, locale)}
      note={entry.note}
      hasChevron
      spokenValue={isTaken && describeAmount(entry.takenMg, locale)}
      leading={
        <IconCircle {...DOSE_STATUS_APPEARANCE[entry.status]} size={36} />
      }
      trailing={
        isTaken && (
          <Quantity
            variant="value"
            value={locale.formatNumber(entry.takenMg)}
            caption={locale.t('common.mg')}
          />
        )
      }
      onPress={() => navigation.navigate(ROUTES.doseForm, { entry })}
    />
  );
}

export default memo(DoseRow);
