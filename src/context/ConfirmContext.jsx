import { createContext, useCallback, useContext, useState } from 'react';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import Dialog from '../components/common/Dialog';
import { useLocale } from './LocaleContext';

const ConfirmContext = createContext(null);

/**
 * @returns {function(Object): Promise<boolean>} `requestConfirmation({title, message, content,
 *   confirmLabel, cancelLabel, isDestructive})` resolves to whether the user confirmed.
 */
export function useRequestConfirmation() {
  return useContext(ConfirmContext);
}

export function ConfirmProvider({ children }) {
  const { t } = useLocale();
  const [request, setRequest] = useState(null);
  const requestConfirmation = useCallback(
    options =>
      new Promise(resolve =>
        setRequest(previousRequest => {
          previousRequest?.resolve(false);
          return { ...options, resolve };
        }),
      ),
    [],
  );

  function settleRequest(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && (
        <Dialog
          title={request.title}
          onDismiss={() => settleRequest(false)}
          actions={
            <>
              <Button
                label={request.confirmLabel}
                variant={request.isDestructive ? 'destructive' : 'primary'}
                onPress={() => settleRequest(true)}
              />
              <Button
                label={request.cancelLabel ?? t('common.cancel')}
                variant="text"
                onPress={() => settleRequest(false)}
              />
            </>
          }
        >
          <AppText>{request.message}</AppText>
          {request.content}
        </Dialog>
      )}
    </ConfirmContext>
  );
}
