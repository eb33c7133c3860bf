import { useState } from 'react';
import { Keyboard } from 'react-native';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import TextBox from '../../components/forms/TextBox';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import useExclusiveTask from '../../hooks/useExclusiveTask';

const normalizeWord = text => text.trim().normalize('NFC').toLowerCase();

/**
 * The typed confirmation. It needs no store, so the load error screen can use it too.
 *
 * @param {Object} props
 * @param {function(): Promise} props.deleteRecords Deletes the notifications and the records.
 * @param {function(): void} props.onBack
 */
export default function DeleteAllDataForm({ deleteRecords, onBack }) {
  const { t } = useLocale();
  const { pdf } = useServices();
  const showToast = useShowToast();
  const [runTask, isDeleting] = useExclusiveTask();
  const [typedWord, setTypedWord] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const word = t('deleteAll.word');
  const isConfirmed = normalizeWord(typedWord) === normalizeWord(word);

  async function deleteAllData() {
    setIsSubmitted(true);
    if (!isConfirmed) {
      return;
    }
    Keyboard.dismiss();
    try {
      await pdf.deleteFiles();
      await deleteRecords();
      showToast({ message: t('deleteAll.deleted') });
    } catch {
      showToast({ message: t('deleteAll.failed'), isWarning: true });
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('deleteAll.title')} onBack={onBack} />}
      footer={
        <Button
          label={t('deleteAll.confirm')}
          icon="trash-can-outline"
          variant="destructive"
          isBusy={isDeleting}
          onPress={() => runTask(deleteAllData)}
        />
      }
    >
      <Banner
        tone="high"
        icon="alert-outline"
        title={t('deleteAll.warning')}
        message={t('deleteAll.message')}
      />
      <TextBox
        label={t('deleteAll.prompt', { word })}
        errorText={
          isSubmitted && !isConfirmed && t('deleteAll.wordMismatch', { word })
        }
        value={typedWord}
        onChangeText={setTypedWord}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Screen>
  );
}
