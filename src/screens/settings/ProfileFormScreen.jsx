import { useSelector } from 'react-redux';
import FormScreen from '../../components/forms/FormScreen';
import MedicationFields from '../../components/forms/MedicationFields';
import TextField from '../../components/forms/TextField';
import { useLocale } from '../../context/LocaleContext';
import { profileSchema } from '../../domain/schemas/profileSchema';
import useRecordEditor from '../../hooks/useRecordEditor';
import useSchemaForm from '../../hooks/useSchemaForm';
import { selectProfile } from '../../store/selectors';
import { profileUpdated } from '../../store/slices/profileSlice';

export default function ProfileFormScreen() {
  const { t, formatNumber } = useLocale();
  const profile = useSelector(selectProfile);
  const form = useSchemaForm({
    defaultValues: {
      ...profile,
      displayName: profile.displayName ?? '',
      tabletMg: formatNumber(profile.tabletMg),
    },
    createSchema: () => profileSchema,
  });
  const editor = useRecordEditor(form, record =>
    editor.commitAndClose(profileUpdated(record), {
      message: t('profile.saved'),
    }),
  );

  return (
    <FormScreen
      title={t('profile.title')}
      submitLabel={t('profile.save')}
      control={form.control}
      editor={editor}
    >
      <TextField
        control={form.control}
        name="displayName"
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        icon="account-outline"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <MedicationFields control={form.control} />
    </FormScreen>
  );
}
