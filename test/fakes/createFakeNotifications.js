/**
 * The notifications service in memory. `scheduled` maps ids to pending notifications, and
 * `pressNotification` simulates a tap.
 */
export default function createFakeNotifications() {
  const listeners = new Set();
  const notifications = {
    scheduled: new Map(),
    areNotificationsAllowed: true,
    areExactAlarmsAllowed: true,
    failsScheduling: false,
    failsCancelling: false,
    permissionRequestCount: 0,
    openedSettings: [],

    async getPermissions() {
      const { areNotificationsAllowed, areExactAlarmsAllowed } = notifications;
      return { areNotificationsAllowed, areExactAlarmsAllowed };
    },

    async requestPermission() {
      notifications.permissionRequestCount += 1;
    },

    async getScheduled() {
      return [...notifications.scheduled.values()];
    },

    async schedule(notification) {
      if (notifications.failsScheduling) {
        throw new Error('Injected scheduling failure');
      }
      if (!(notification.timestamp > Date.now())) {
        throw new Error(
          `timestamp ${notification.timestamp} is not in the future`,
        );
      }
      notifications.scheduled.set(notification.id, notification);
    },

    async cancel(id) {
      notifications.scheduled.delete(id);
    },

    async cancelAll() {
      if (notifications.failsCancelling) {
        throw new Error('Injected cancellation failure');
      }
      notifications.scheduled.clear();
    },

    async openSettings() {
      notifications.openedSettings.push('notifications');
    },

    async openExactAlarmSettings() {
      notifications.openedSettings.push('exactAlarms');
    },

    subscribeToPresses(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    pressNotification(reminderType) {
      listeners.forEach(listener => listener(reminderType));
    },
  };
  return notifications;
}
