import { useState } from 'react';
import Button from '../../components/common/Button';
import Dialog from '../../components/common/Dialog';
import LanguageList from '../../components/common/LanguageList';
import { useLocale } from '../../context/LocaleContext';
import { LANGUAGES } from '../../i18n/languages';

/** Changes the language before a profile exists to store it. */
export default function LanguageButton() {
  const { t, language, changeLanguage } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  const { name } = LANGUAGES[language];

  function selectLanguage(code) {
    changeLanguage(code);
    closeDialog();
  }

  return (
    <>
      <Button
        label={name}
        spokenLabel={t('common.labelledValue', {
          label: t('settings.language'),
          value: name,
        })}
        icon="translate"
        trailingIcon="chevron-down"
        variant="tonal"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t('settings.language')}
          onDismiss={closeDialog}
          actions={
            <Button
              label={t('common.cancel')}
              variant="text"
              onPress={closeDialog}
            />
          }
        >
          <LanguageList onSelect={selectLanguage} />
        </Dialog>
      )}
    </>
  );
}
