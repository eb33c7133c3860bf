import { useSelector } from 'react-redux';
import { useLocale } from '../../context/LocaleContext';
import { doseField } from '../../domain/schemas/fields';
import { describeTablets } from '../../i18n/describeRecords';
import { selectProfile } from '../../store/selectors';

/** The tablet count of a typed amount, or null. */
export default function useTabletHint(amountText) {
  const locale = useLocale();
  const profile = useSelector(selectProfile);
  const { success, data: doseMg } = doseField.safeParse(amountText);
  return success ? describeTablets(doseMg, profile, locale) : null;
}
