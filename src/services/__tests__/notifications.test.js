import { existsSync } from 'node:fs';
import {
  installNativeModules,
  PLATFORMS,
} from '../../../test/native/installNativeModules';

const REQUEST = {
  id: 'reminder-1',
  reminderType: 'dose',
  timestamp: Date.now() + 24 * 60 * 60 * 1000,
  repeat: 'daily',
  title: 'Dose reminder',
  body: 'Open Melilot to check today.',
  channelName: 'Dose reminders',
};

let nativeModule;
let state;
let notifications;
let notifeeExports;

function loadAdapter(platform) {
  nativeModule = installNativeModules(platform).NotifeeApiModule;
  state = nativeModule.state;
  notifications = require('../notifications').default;
  notifeeExports = require('@notifee/react-native');
}

async function scheduleAndGetPayload(overrides) {
  await notifications.schedule({ ...REQUEST, ...overrides });
  return state.triggers.get(REQUEST.id);
}

describe.each(PLATFORMS)('notifications on %s', platform => {
  beforeEach(() => loadAdapter(platform));

  test.each([
    ['NOT_DETERMINED', false],
    ['DENIED', false],
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
  ])('status %s gives areNotificationsAllowed %s', async (status, expected) => {
    state.authorizationStatus = notifeeExports.AuthorizationStatus[status];

    expect(await notifications.getPermissions()).toEqual({
      areNotificationsAllowed: expected,
      areExactAlarmsAllowed: true,
    });
  });

  test('requestPermission asks the system once', async () => {
    await notifications.requestPermission();

    expect(nativeModule.requestPermission).toHaveBeenCalledTimes(1);
  });

  test.each(['daily', 'weekly', null])(
    'getScheduled returns what was scheduled with repeat %s',
    async repeat => {
      const { channelName, ...expected } = { ...REQUEST, repeat };

      await notifications.schedule({ ...expected, channelName });

      expect(await notifications.getScheduled()).toEqual([expected]);
    },
  );

  test.each([
    ['daily', 'DAILY'],
    ['weekly', 'WEEKLY'],
    [null, 'NONE'],
  ])('repeat %s schedules frequency %s', async (repeat, frequency) => {
    const { trigger } = await scheduleAndGetPayload({ repeat });

    expect(trigger.repeatFrequency).toBe(
      notifeeExports.RepeatFrequency[frequency],
    );
  });

  test('schedule replaces the trigger that has the same id', async () => {
    const timestamp = REQUEST.timestamp + 60000;
    await notifications.schedule(REQUEST);

    await notifications.schedule({ ...REQUEST, timestamp });

    expect(await notifications.getScheduled()).toMatchObject([{ timestamp }]);
  });

  test('the notification has the default sound', async () => {
    const { notification } = await scheduleAndGetPayload();

    expect(notification[platform].sound).toBe('default');
  });

  test.each([Date.UTC(2020, 0), NaN])(
    'schedule rejects timestamp %d without throwing',
    async timestamp => {
      const promise = notifications.schedule({ ...REQUEST, timestamp });

      await expect(promise).rejects.toThrow('timestamp');
    },
  );

  test('schedule rejects when the native call fails', async () => {
    nativeModule.createTriggerNotification.mockRejectedValue(
      new Error('alarm limit'),
    );

    await expect(notifications.schedule(REQUEST)).rejects.toThrow(
      'alarm limit',
    );
  });

  test('cancel removes only the trigger with the given id', async () => {
    await notifications.schedule(REQUEST);
    await notifications.schedule({ ...REQUEST, id: 'reminder-2' });

    await notifications.cancel(REQUEST.id);

    expect([...state.triggers.keys()]).toEqual(['reminder-2']);
  });

  test('cancelAll removes scheduled and displayed notifications', async () => {
    await notifications.schedule(REQUEST);
    state.displayedIds.add('reminder-2');

    await notifications.cancelAll();

    expect([...state.triggers.keys(), ...state.displayedIds]).toEqual([]);
  });
});

describe('notifications on android only', () => {
  beforeEach(() => loadAdapter('android'));

  test('the channel has the given name, high importance and a sound', async () => {
    const { notification } = await scheduleAndGetPayload();

    expect(state.channels.get(notification.android.channelId)).toMatchObject({
      name: 'Dose reminders',
      importance: notifeeExports.AndroidImportance.HIGH,
      sound: 'default',
    });
  });

  test('each reminder type has its own channel', async () => {
    await notifications.schedule(REQUEST);
    await notifications.schedule({ ...REQUEST, reminderType: 'test' });

    expect(state.channels.size).toBe(2);
  });

  test.each(['dose', 'test'])(
    'a blocked %s channel counts as not allowed',
    async reminderType => {
      const { notification } = await scheduleAndGetPayload({ reminderType });
      state.blockedChannelIds = [notification.android.channelId];

      expect(await notifications.getPermissions()).toMatchObject({
        areNotificationsAllowed: false,
      });
    },
  );

  test('a disabled alarm setting gives areExactAlarmsAllowed false', async () => {
    state.alarmSetting = notifeeExports.AndroidNotificationSetting.DISABLED;

    expect(await notifications.getPermissions()).toEqual({
      areNotificationsAllowed: true,
      areExactAlarmsAllowed: false,
    });
  });

  test.each([
    ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('alarm setting %s schedules type %s', async (setting, alarmType) => {
    state.alarmSetting = notifeeExports.AndroidNotificationSetting[setting];

    const { trigger } = await scheduleAndGetPayload();

    expect(trigger.alarmManager.type).toBe(notifeeExports.AlarmType[alarmType]);
  });

  test('pressing the notification launches the app', async () => {
    const { notification } = await scheduleAndGetPayload();

    expect(notification.android.pressAction.launchActivity).toBe('default');
  });

  test('the small icon is a drawable of the Android project', async () => {
    const { notification } = await scheduleAndGetPayload();

    const iconPath = `android/app/src/main/res/drawable/${notification.android.smallIcon}.xml`;
    expect(existsSync(iconPath)).toBe(true);
  });

  test('openSettings opens the notification settings', async () => {
    await notifications.openSettings();

    expect(nativeModule.openNotificationSettings).toHaveBeenCalledTimes(1);
  });

  test('openExactAlarmSettings opens the alarm settings', async () => {
    await notifications.openExactAlarmSettings();

    expect(nativeModule.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
  });
});

test('openSettings on ios opens the settings of the app', async () => {
  loadAdapter('ios');

  await notifications.openSettings();

  expect(require('react-native').Linking.openSettings).toHaveBeenCalledTimes(1);
});
