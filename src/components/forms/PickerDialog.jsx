import { useLocale } from '../../context/LocaleContext';
import Button from '../common/Button';
import Dialog from '../common/Dialog';

/** Hosts a date or time picker that has no dialog of its own. */
export default function PickerDialog({ title, onConfirm, onCancel, children }) {
  const { t } = useLocale();

  return (
    <Dialog
      title={title}
      onDismiss={onCancel}
      actions={
        <>
          <Button label={t('common.done')} onPress={onConfirm} />
          <Button
            label={t('common.cancel')}
            variant="text"
            onPress={onCancel}
          />
        </>
      }
    >
      {children}
    </Dialog>
  );
}
