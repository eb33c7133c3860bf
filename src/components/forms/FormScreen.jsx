import { useNavigation } from '@react-navigation/native';
import Button from '../common/Button';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import SubmitFooter from './SubmitFooter';

/**
 * @param {Object} props
 * @param {string} props.title
 * @param {string} props.submitLabel
 * @param {Object} props.control From `useSchemaForm`.
 * @param {Object} props.editor From `useRecordEditor`.
 * @param {Object} [props.deletion] `label`, and the options of `editor.deleteRecord`.
 */
export default function FormScreen({
  title,
  submitLabel,
  control,
  editor,
  deletion,
  children,
}) {
  const navigation = useNavigation();

  return (
    <Screen
      header={<ScreenHeader title={title} onClose={navigation.goBack} />}
      footer={
        <SubmitFooter
          control={control}
          label={submitLabel}
          isBusy={editor.isSaving}
          onSubmit={editor.submitForm}
        />
      }
    >
      {children}
      {deletion && (
        <Button
          label={deletion.label}
          icon="trash-can-outline"
          variant="destructiveText"
          onPress={() => editor.deleteRecord(deletion)}
        />
      )}
    </Screen>
  );
}
