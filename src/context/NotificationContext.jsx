import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useSelector } from 'react-redux';
import useForegroundEffect from '../hooks/useForegroundEffect';
import createNotificationScheduler from '../notifications/createNotificationScheduler';
import { selectLastInrDate, selectReminders } from '../store/selectors';
import { useLocale } from './LocaleContext';
import { useServices } from './ServicesContext';
import { useShowToast } from './ToastContext';

const NotificationContext = createContext(null);

const INITIAL_STATUS = {
  areNotificationsAllowed: true,
  areExactAlarmsAllowed: true,
  hasFailed: false,
};

/**
 * `{areNotificationsAllowed, areExactAlarmsAllowed, hasFailed, synchronize,
 * requestPermission, cancelAll}`
 */
export function useNotifications() {
  return useContext(NotificationContext);
}

/** Synchronizes at start, on return to the foreground, and when an input of the schedule changes. */
export function NotificationProvider({ children }) {
  const { notifications } = useServices();
  const { t } = useLocale();
  const showToast = useShowToast();
  const reminders = useSelector(selectReminders);
  const lastInrDate = useSelector(selectLastInrDate);
  const [scheduler] = useState(() =>
    createNotificationScheduler(notifications),
  );
  const [status, setStatus] = useState(INITIAL_STATUS);
  // Incremented to synchronize again with unchanged inputs.
  const [requestCount, setRequestCount] = useState(0);

  const synchronize = useCallback(() => setRequestCount(n => n + 1), []);
  useForegroundEffect(synchronize);

  useEffect(() => {
    let isCurrent = true;
    async function applySchedule() {
      const [permissions, schedule] = await Promise.allSettled([
        notifications.getPermissions(),
        scheduler.synchronize({ reminders, lastInrDate, t }),
      ]);
      if (!isCurrent) {
        return;
      }
      const nextStatus = {
        ...INITIAL_STATUS,
        ...permissions.value,
        hasFailed: schedule.status === 'rejected' && reminders.length > 0,
      };
      setStatus(nextStatus);
      // iOS may refuse to schedule without permission, which has its own banner.
      if (nextStatus.hasFailed && nextStatus.areNotificationsAllowed) {
        showToast({ message: t('reminders.failedMessage'), isWarning: true });
      }
    }
    applySchedule();
    return () => {
      isCurrent = false;
    };
  }, [
    notifications,
    scheduler,
    reminders,
    lastInrDate,
    t,
    showToast,
    requestCount,
  ]);

  const value = useMemo(
    () => ({
      ...status,
      synchronize,
      // Whatever the outcome, the synchronization reads the resulting permissions.
      requestPermission: () =>
        notifications.requestPermission().then(synchronize, synchronize),
      cancelAll: scheduler.cancelAll,
    }),
    [notifications, scheduler, status, synchronize],
  );

  return <NotificationContext value={value}>{children}</NotificationContext>;
}
