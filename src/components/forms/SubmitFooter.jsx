import { useFormState } from 'react-hook-form';
import { useLocale } from '../../context/LocaleContext';
import AppText from '../common/AppText';
import Button from '../common/Button';

/** The submit button, with a pointer to field errors, which may be scrolled out of view. */
export default function SubmitFooter({ control, label, isBusy, onSubmit }) {
  const { t } = useLocale();
  const { errors } = useFormState({ control });

  return (
    <>
      {Object.keys(errors).length > 0 && (
        <AppText variant="notice" color="high" isCentered>
          {t('form.checkFields')}
        </AppText>
      )}
      <Button label={label} isBusy={isBusy} onPress={onSubmit} />
    </>
  );
}
