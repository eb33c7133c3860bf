import LanguageList from '../../components/common/LanguageList';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import { useLocale } from '../../context/LocaleContext';
import useCommit from '../../hooks/useCommit';
import { profileUpdated } from '../../store/slices/profileSlice';

export default function LanguageScreen({ navigation }) {
  const { t } = useLocale();
  const commit = useCommit();

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('settings.language')}
          onBack={navigation.goBack}
        />
      }
    >
      <LanguageList
        onSelect={language => commit(profileUpdated({ language }))}
      />
    </Screen>
  );
}
