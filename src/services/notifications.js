import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { subscribeToPresses } from './notificationPresses';

// Android fixes a channel's sound and importance at creation. Changing either needs a new id.
const CHANNEL_IDS = { dose: 'dose-reminders', test: 'test-reminders' };

const REPEAT_FREQUENCIES = {
  daily: RepeatFrequency.DAILY,
  weekly: RepeatFrequency.WEEKLY,
};

// A drawable in android/app/src/main/res.
const SMALL_ICON = 'ic_notification';

async function getPermissions() {
  const settings = await notifee.getNotificationSettings();
  const channelBlockedFlags = await Promise.all(
    Object.values(CHANNEL_IDS).map(id => notifee.isChannelBlocked(id)),
  );
  return {
    areNotificationsAllowed:
      settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
      !channelBlockedFlags.includes(true),
    areExactAlarmsAllowed:
      settings.android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

async function requestPermission() {
  await notifee.requestPermission();
}

function getRepeat({ repeatFrequency }) {
  const repeats = Object.keys(REPEAT_FREQUENCIES);
  return (
    repeats.find(repeat => REPEAT_FREQUENCIES[repeat] === repeatFrequency) ??
    null
  );
}

/**
 * Returns the stored triggers. A repeating trigger keeps its first `timestamp`
 * after it fires. Android keeps a trigger whose alarm a force stop has cancelled;
 * scheduling it again restores the alarm.
 */
async function getScheduled() {
  const entries = await notifee.getTriggerNotifications();
  return entries.map(({ notification, trigger }) => ({
    id: notification.id,
    reminderType: notification.data.reminderType,
    timestamp: trigger.timestamp,
    repeat: getRepeat(trigger),
    title: notification.title,
    body: notification.body,
  }));
}

// Without the permission, an exact alarm type resolves and schedules nothing.
async function getAlarmType() {
  const { areExactAlarmsAllowed } = await getPermissions();
  return areExactAlarmsAllowed
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

/**
 * Schedules a notification, replacing any trigger with the same `id`.
 *
 * @param {object} options
 * @param {string} options.id
 * @param {'dose'|'test'} options.reminderType
 * @param {number} options.timestamp Epoch milliseconds, in the future.
 * @param {'daily'|'weekly'|null} options.repeat
 * @param {string} options.title
 * @param {string} options.body
 * @param {string} options.channelName Translated text, shown in Android's settings.
 */
async function schedule({
  id,
  reminderType,
  timestamp,
  repeat,
  title,
  body,
  channelName,
}) {
  // Notifee's own validation accepts NaN.
  if (!Number.isFinite(timestamp)) {
    throw new Error(`timestamp must be a finite number, got ${timestamp}`);
  }

  const channelId = CHANNEL_IDS[reminderType];
  await notifee.createChannel({
    id: channelId,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });

  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { reminderType },
      android: {
        channelId,
        category: AndroidCategory.REMINDER,
        smallIcon: SMALL_ICON,
        pressAction: { id: 'default' },
        // Android 7 has no channels and reads these two from the notification.
        importance: AndroidImportance.HIGH,
        sound: 'default',
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      repeatFrequency: REPEAT_FREQUENCIES[repeat],
      alarmManager: { type: await getAlarmType() },
    },
  );
}

async function cancel(id) {
  await notifee.cancelTriggerNotification(id);
}

/** Cancels every scheduled notification and removes every displayed one. */
function cancelAll() {
  return notifee.cancelAllNotifications();
}

function openSettings() {
  // `openNotificationSettings` does nothing on iOS.
  return Platform.OS === 'ios'
    ? Linking.openSettings()
    : notifee.openNotificationSettings();
}

function openExactAlarmSettings() {
  return notifee.openAlarmPermissionSettings();
}

export default {
  getPermissions,
  requestPermission,
  getScheduled,
  schedule,
  cancel,
  cancelAll,
  openSettings,
  openExactAlarmSettings,
  subscribeToPresses,
};
