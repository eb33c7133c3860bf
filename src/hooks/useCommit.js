import { useStore } from 'react-redux';
import { useLocale } from '../context/LocaleContext';
import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';
import useTrackEvent from './useTrackEvent';

/**
 * @returns {function(Object, Object=): Promise<boolean>} `commit(action, successToast)` stores
 *   the change, tells the user the outcome, and resolves to whether it was stored.
 */
export default function useCommit() {
  const store = useStore();
  const { haptics } = useServices();
  const { t } = useLocale();
  const showToast = useShowToast();
  const trackEvent = useTrackEvent();

  return async function commit(action, successToast = null) {
    try {
      await store.commitAction(action);
    } catch (error) {
      const code = error.code === 'valueTooLarge' ? error.code : 'saveFailed';
      showToast({ message: t(`errors.${code}`), isWarning: true });
      return false;
    }
    showToast(successToast);
    haptics.triggerSaveFeedback();
    trackEvent(action.type);
    return true;
  };
}
