import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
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
  const route = useRoute();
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

  // The action names this route, because a notification tap may have opened another above it.
  const dispatchOnRoute = action =>
    navigation.dispatch({
      ...action,
      source: route.key,
      target: navigation.getState().key,
    });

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
      dispatchOnRoute(data.action);
    }
  });

  /** Pops or replaces this form without the discard question. */
  function finishEditing(stackAction = StackActions.pop()) {
    isFinishedRef.current = true;
    dispatchOnRoute(stackAction);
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

  /** `keepsChanges`: the record is not the one in the form, so a changed form stays open. */
  const deleteRecord = ({
    title,
    message,
    action,
    successMessage,
    keepsChanges,
  }) =>
    runUnlessFinished(async () => {
      const isConfirmed = await requestConfirmation({
        title,
        message,
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        const commitDeletion =
          keepsChanges && isDirty ? commit : commitAndClose;
        await commitDeletion(action, { message: successMessage });
      }
    });

  return { isSaving, submitForm, deleteRecord, commitAndClose, finishEditing };
}
