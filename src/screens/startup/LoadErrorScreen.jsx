import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';
import Button from '../../components/common/Button';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import DeleteAllDataForm from '../settings/DeleteAllDataForm';
import ErrorScreen from './ErrorScreen';

export default function LoadErrorScreen({ error, onRetry }) {
  const { t } = useLocale();
  const { storage, notifications } = useServices();
  const [isDeleting, setIsDeleting] = useState(false);

  // No navigator exists yet to handle Android's back button.
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        setIsDeleting(false);
        return isDeleting;
      },
    );
    return () => subscription.remove();
  }, [isDeleting]);

  async function deleteRecords() {
    await notifications.cancelAll();
    await storage.clear();
    onRetry();
  }

  if (isDeleting) {
    return (
      <DeleteAllDataForm
        deleteRecords={deleteRecords}
        onBack={() => setIsDeleting(false)}
      />
    );
  }
  return (
    <ErrorScreen
      kind={error?.code === 'newerVersion' ? 'newerVersion' : 'loadError'}
      onRetry={onRetry}
    >
      <Button
        label={t('deleteAll.title')}
        variant="destructiveText"
        isCompact
        onPress={() => setIsDeleting(true)}
      />
    </ErrorScreen>
  );
}
