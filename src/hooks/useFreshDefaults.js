import { useFormState } from 'react-hook-form';
import useForegroundEffect from './useForegroundEffect';

/**
 * Resets an unchanged form to `createValues()` on return to the foreground, so that a form left
 * open for days does not store the date on which it was opened.
 */
export default function useFreshDefaults(form, createValues) {
  const { isDirty } = useFormState({ control: form.control });

  useForegroundEffect(() => {
    if (!isDirty) {
      form.reset(createValues());
    }
  });
}
