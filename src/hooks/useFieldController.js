import { useController } from 'react-hook-form';
import { useLocale } from '../context/LocaleContext';
import describeError from '../i18n/describeError';

/**
 * react-hook-form's `field`, with its error as text in the user's language.
 *
 * @param {Object} control
 * @param {string} name
 * @param {Object} [rules] `useController`'s options that apply beside a schema: `deps`, `onChange`.
 */
export default function useFieldController(control, name, rules) {
  const locale = useLocale();
  const { field, fieldState } = useController({ control, name, rules });
  const code = fieldState.error?.message;
  return { field, errorText: code && describeError(code, locale) };
}
