import { createContext, useCallback, useContext, useState } from 'react';
import Toast from '../components/common/Toast';

const ToastContext = createContext(null);

/**
 * @returns {function(?Object): void} `showToast({message, isWarning, action: {label, onPress}})`
 *   replaces the current toast; `showToast(null)` hides it.
 */
export function useShowToast() {
  return useContext(ToastContext);
}

export function ToastProvider({ children }) {
  const [{ toast, key }, setState] = useState({ toast: null, key: 0 });
  const showToast = useCallback(
    nextToast => setState(state => ({ toast: nextToast, key: state.key + 1 })),
    [],
  );

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Toast key={key} {...toast} onDismiss={() => showToast(null)} />
      )}
    </ToastContext>
  );
}
