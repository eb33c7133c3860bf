import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useRequestConfirmation } from '../context/ConfirmContext';
import { useLocale } from '../context/LocaleContext';
import { useShowToast } from '../context/ToastContext';
import useCommit from './useCommit';
import useExclusiveTask from './useExclusiveTask';

/**
 * The life cycle of a form screen: it saves once, closes only after the write has succeeded,
 * and asks before it discards changes.
 *
 * @param {Object} form From `useSchemaForm`.
 * @param {function(Object): Promise<void>} saveRecord Receives the validated record.
 */
export default function useRecordEditor(form, saveRecord) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const commit = useCommit();
  const showToast = useShowToast();
  const requestConfirmation = useRequestConfirmation();
  const { isDirty } = useFormState({ control: form.control });
  const [runTask] = useExclusiveTask();
  const [isSaving, setIsSaving] = useState(false);
  const isFinishedRef = useRef(false);

  // An earlier toast would cover the fields, and its action belongs to another screen.
  useEffect(() => showToast(null), [showToast]);

  usePreventRemove(isDirty || isSaving, async ({ data }) => {
    if (isSaving && !isFinishedRef.current) {
      return;
    }
    const canLeave =
      isFinishedRef.current ||
      (await requestConfirmation({
        title: t('form.discardTitle'),
        message: t('form.discardMessage'),
        confirmLabel: t('form.discard'),
        cancelLabel: t('form.keepEditing'),
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  /** Leaves the screen without the discard question. */
  function finishEditing(navigate = () => navigation.goBack()) {
    isFinishedRef.current = true;
    navigate();
  }

  /** Resolves to whether the change was stored. */
  async function commitAndClose(action, successToast) {
    setIsSaving(true);
    const isStored = await commit(action, successToast);
    setIsSaving(false);
    if (isStored) {
      finishEditing();
    }
    return isStored;
  }

  // The screen stays mounted, and can be tapped, during its closing animation.
  const runUnlessFinished = task => isFinishedRef.current || runTask(task);

  const submitForm = () =>
    runUnlessFinished(
      form.handleSubmit(record => {
        // The keyboard would hide a dialog or the error toast.
        Keyboard.dismiss();
        return saveRecord(record);
      }),
    );

  const deleteRecord = ({ title, message, action, successMessage }) =>
    runUnlessFinished(async () => {
      const isConfirmed = await requestConfirmation({
        title,
        message,
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await commitAndClose(action, { message: successMessage });
      }
    });

  return { isSaving, submitForm, deleteRecord, commitAndClose, finishEditing };
}
