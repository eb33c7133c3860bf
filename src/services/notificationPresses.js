import notifee, { EventType } from '@notifee/react-native';

// A press that launches the app can arrive both as an event and as the initial notification.
const DUPLICATE_INTERVAL_MS = 10000;

const listeners = new Set();
let previousPress = null;
let pendingReminderType = null;

function handlePress({ id, data }) {
  const timestamp = Date.now();
  const isDuplicate =
    previousPress?.id === id &&
    timestamp - previousPress.timestamp < DUPLICATE_INTERVAL_MS;
  if (isDuplicate) {
    return;
  }
  previousPress = { id, timestamp };

  if (listeners.size === 0) {
    pendingReminderType = data.reminderType;
  }
  listeners.forEach(listener => listener(data.reminderType));
}

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) {
    handlePress(detail.notification);
  }
}

/** Starts receiving notification presses. The entry point calls it once. */
export async function registerPressHandlers() {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  // When Android restores the app from Recents, it replays the notification
  // of the original launch, without a `pressAction`.
  const initialNotification = await notifee.getInitialNotification();
  if (initialNotification?.pressAction) {
    handlePress(initialNotification.notification);
  }
}

/**
 * Calls `listener(reminderType)` once per press, and returns the unsubscribe function.
 * The latest press that had no listener is delivered during this call.
 */
export function subscribeToPresses(listener) {
  listeners.add(listener);

  if (pendingReminderType !== null) {
    const reminderType = pendingReminderType;
    pendingReminderType = null;
    listener(reminderType);
  }

  return () => {
    listeners.delete(listener);
  };
}
