const EVENT_NAME = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT_NAME = 'app.notifee.notification-event-background';

// Values of Notifee's enums, which cannot be imported before this mock exists.
const AUTHORIZED = 1;
const SETTING_ENABLED = 1;
const NOTIFICATION_TYPE_TRIGGER = 2;

/**
 * Mock of NotifeeApiModule, with only the methods that `platform` implements.
 * It receives payloads after Notifee's JavaScript layer has validated them.
 */
export function createNotifeeModule(platform) {
  const state = {
    authorizationStatus: AUTHORIZED,
    alarmSetting: SETTING_ENABLED,
    blockedChannelIds: [],
    channels: new Map(),
    triggers: new Map(),
    displayedIds: new Set(),
  };

  async function getSettings() {
    const { authorizationStatus, alarmSetting } = state;
    return platform === 'android'
      ? { authorizationStatus, android: { alarm: alarmSetting } }
      : { authorizationStatus, ios: { authorizationStatus } };
  }

  const commonMethods = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getNotificationSettings: jest.fn(getSettings),
    requestPermission: jest.fn(getSettings),
    getInitialNotification: jest.fn(async () => null),
    getTriggerNotifications: jest.fn(async () => [...state.triggers.values()]),
    createTriggerNotification: jest.fn(async (notification, trigger) => {
      state.triggers.set(notification.id, { notification, trigger });
    }),
    cancelAllNotifications: jest.fn(async () => {
      state.triggers.clear();
      state.displayedIds.clear();
    }),
  };

  const androidMethods = {
    ANDROID_API_LEVEL: 36,
    createChannel: jest.fn(async channel => {
      state.channels.set(channel.id, channel);
    }),
    isChannelBlocked: jest.fn(async id => state.blockedChannelIds.includes(id)),
    cancelAllNotificationsWithIds: jest.fn(async (ids, notificationType) => {
      ids.forEach(id => state.triggers.delete(id));
      if (notificationType !== NOTIFICATION_TYPE_TRIGGER) {
        ids.forEach(id => state.displayedIds.delete(id));
      }
    }),
    openNotificationSettings: jest.fn(async () => {}),
    openAlarmPermissionSettings: jest.fn(async () => {}),
  };

  const iosMethods = {
    cancelTriggerNotification: jest.fn(async id => {
      state.triggers.delete(id);
    }),
  };

  return {
    state,
    ...commonMethods,
    ...(platform === 'android' ? androidMethods : iosMethods),
  };
}

export function emitForegroundEvent(event) {
  require('react-native').DeviceEventEmitter.emit(EVENT_NAME, event);
}

export function emitBackgroundEvent(event) {
  const { AppRegistry, DeviceEventEmitter, Platform } = require('react-native');
  if (Platform.OS === 'android') {
    const taskId = 1;
    AppRegistry.startHeadlessTask(taskId, EVENT_NAME, event);
  } else {
    DeviceEventEmitter.emit(IOS_BACKGROUND_EVENT_NAME, event);
  }
}
