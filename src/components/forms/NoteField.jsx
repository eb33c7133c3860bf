import { useLocale } from '../../context/LocaleContext';
import TextField from './TextField';

export default function NoteField({ control, placeholder }) {
  const { t } = useLocale();
  return (
    <TextField
      control={control}
      name="note"
      label={t('common.note')}
      placeholder={placeholder}
      variant="body"
      multiline
    />
  );
}
