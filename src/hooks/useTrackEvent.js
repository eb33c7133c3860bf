import { useStore } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { selectProfile } from '../store/selectors';

/** @returns {function(string): void} Passes a fixed event name on, unless the user opted out. */
export default function useTrackEvent() {
  const store = useStore();
  const { analytics } = useServices();

  return function trackEvent(eventName) {
    if (selectProfile(store.getState())?.analyticsEnabled) {
      analytics.track(eventName);
    }
  };
}
