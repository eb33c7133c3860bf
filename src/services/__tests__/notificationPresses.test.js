import {
  installNativeModules,
  PLATFORMS,
} from '../../../test/native/installNativeModules';
import {
  emitBackgroundEvent,
  emitForegroundEvent,
} from '../../../test/native/modules/notifee';

const DOSE_PRESS = {
  notification: { id: 'reminder-1', data: { reminderType: 'dose' } },
  pressAction: { id: 'default' },
};
const TEST_PRESS = {
  notification: { id: 'reminder-2', data: { reminderType: 'test' } },
  pressAction: { id: 'default' },
};

describe.each(PLATFORMS)('notification presses on %s', platform => {
  let EventType;
  let listener;
  let subscribeToPresses;

  beforeEach(() => {
    jest.useFakeTimers();
    listener = jest.fn();
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  async function launchApp({ initialNotification = null } = {}) {
    const { NotifeeApiModule } = installNativeModules(platform);
    NotifeeApiModule.getInitialNotification.mockResolvedValue(
      initialNotification,
    );
    EventType = require('@notifee/react-native').EventType;
    subscribeToPresses = require('../notifications').default.subscribeToPresses;
    await require('../notificationPresses').registerPressHandlers();
  }

  function createPressEvent(detail) {
    return { type: EventType.PRESS, detail };
  }

  test.each([
    ['foreground', emitForegroundEvent],
    ['background', emitBackgroundEvent],
  ])('a %s press reaches the listener once', async (appState, emitEvent) => {
    await launchApp();
    subscribeToPresses(listener);

    emitEvent(createPressEvent(TEST_PRESS));

    expect(listener.mock.calls).toEqual([['test']]);
  });

  test('a press before the subscription is delivered on subscription', async () => {
    await launchApp();
    emitBackgroundEvent(createPressEvent(DOSE_PRESS));

    subscribeToPresses(listener);

    expect(listener.mock.calls).toEqual([['dose']]);
  });

  test('a launching press is delivered on subscription', async () => {
    await launchApp({ initialNotification: DOSE_PRESS });

    subscribeToPresses(listener);

    expect(listener.mock.calls).toEqual([['dose']]);
  });

  test('a launching press that also arrives as an event is delivered once', async () => {
    await launchApp({ initialNotification: DOSE_PRESS });
    subscribeToPresses(listener);

    jest.advanceTimersByTime(2000);
    emitForegroundEvent(createPressEvent(DOSE_PRESS));

    expect(listener.mock.calls).toEqual([['dose']]);
  });

  test('an initial notification replayed without a pressAction is ignored', async () => {
    await launchApp({
      initialNotification: { notification: DOSE_PRESS.notification },
    });

    subscribeToPresses(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  test('a second subscription does not repeat a delivered press', async () => {
    await launchApp({ initialNotification: DOSE_PRESS });
    const unsubscribe = subscribeToPresses(() => {});
    unsubscribe();

    subscribeToPresses(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  test('a repeating notification pressed on two days is delivered twice', async () => {
    await launchApp();
    subscribeToPresses(listener);

    emitBackgroundEvent(createPressEvent(DOSE_PRESS));
    jest.advanceTimersByTime(24 * 60 * 60 * 1000);
    emitBackgroundEvent(createPressEvent(DOSE_PRESS));

    expect(listener.mock.calls).toEqual([['dose'], ['dose']]);
  });

  test('presses of two notifications in quick succession are both delivered', async () => {
    await launchApp();
    subscribeToPresses(listener);

    emitForegroundEvent(createPressEvent(DOSE_PRESS));
    emitForegroundEvent(createPressEvent(TEST_PRESS));

    expect(listener.mock.calls).toEqual([['dose'], ['test']]);
  });

  test.each(['DELIVERED', 'DISMISSED'])('a %s event is ignored', async type => {
    await launchApp();
    subscribeToPresses(listener);

    emitForegroundEvent({ type: EventType[type], detail: DOSE_PRESS });

    expect(listener).not.toHaveBeenCalled();
  });

  test('an unsubscribed listener is not called', async () => {
    await launchApp();
    const unsubscribe = subscribeToPresses(listener);
    unsubscribe();

    emitForegroundEvent(createPressEvent(DOSE_PRESS));

    expect(listener).not.toHaveBeenCalled();
  });
});
