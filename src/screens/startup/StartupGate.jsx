import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { useLocale } from '../../context/LocaleContext';
import { NotificationProvider } from '../../context/NotificationContext';
import { useServices } from '../../context/ServicesContext';
import createStore from '../../store/createStore';
import loadState from '../../store/persistence/loadState';
import { selectProfile } from '../../store/selectors';
import LaunchScreen from './LaunchScreen';
import LoadErrorScreen from './LoadErrorScreen';
import ProfileGate from './ProfileGate';

/** Creates the store only after a complete read, so a failed read can never lead to a write. */
export default function StartupGate() {
  const { storage, pdf } = useServices();
  const { changeLanguage } = useLocale();
  const [outcome, setOutcome] = useState(null);
  const isLoading = outcome === null;

  useEffect(() => {
    async function loadStore() {
      const state = await loadState(storage);
      const profile = selectProfile(state);
      if (profile) {
        await changeLanguage(profile.language);
      }
      return createStore(storage, state);
    }
    if (isLoading) {
      loadStore().then(
        store => setOutcome({ store }),
        error => setOutcome({ error }),
      );
    }
  }, [changeLanguage, isLoading, storage]);

  // Another app may read a shared report at any time, so it is deleted at the next start.
  // After a failure, the start after that deletes it.
  useEffect(() => {
    pdf.deleteFiles().catch(() => {});
  }, [pdf]);

  if (isLoading) {
    return <LaunchScreen />;
  }
  if (!outcome.store) {
    return (
      <LoadErrorScreen error={outcome.error} onRetry={() => setOutcome(null)} />
    );
  }
  return (
    <Provider store={outcome.store}>
      <NotificationProvider>
        <ProfileGate />
      </NotificationProvider>
    </Provider>
  );
}
