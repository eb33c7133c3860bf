import { useSelector } from 'react-redux';
import AppText from '../../components/common/AppText';
import DisclaimerCard from '../../components/common/DisclaimerCard';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import { useLocale } from '../../context/LocaleContext';
import { toLocalDateTime } from '../../domain/dates';
import { selectProfile } from '../../store/selectors';

export default function DisclaimerScreen({ navigation }) {
  const { t, formatDate } = useLocale();
  const { disclaimerAcceptedAt } = useSelector(selectProfile);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('disclaimer.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <DisclaimerCard title={t('disclaimer.heading')} />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('disclaimer.acceptedOn', {
          date: formatDate(toLocalDateTime(disclaimerAcceptedAt)),
        })}
      </AppText>
    </Screen>
  );
}
