import { name as appName } from '../../app.json';
import en from '../../src/i18n/locales/en.json';
import { installNativeModules, PLATFORMS } from './installNativeModules';
import { emitBackgroundEvent } from './modules/notifee';
import { readText } from './readProjectFile';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

// On a cold cache, the first test transforms the whole app and every native library.
jest.setTimeout(180000);

test('the random values polyfill is the first import of index.js', () => {
  const [firstImport] = readText('index.js').match(/^import .*$/m);

  expect(firstImport).toBe("import 'react-native-get-random-values';");
});

describe.each(PLATFORMS)('index.js on %s', platform => {
  let nativeModules;
  let testingLibrary;

  beforeEach(() => {
    jest.useFakeTimers();
    // Hermes has no crypto. Without the hook, the polyfill assumes a remote
    // debugger and bypasses its native module.
    delete global.crypto;
    global.nativeCallSyncHook = jest.fn();

    nativeModules = installNativeModules(platform);
    // The reset undoes the version that setupTests.js sets.
    const { Platform, ReactNativeVersion } = require('react-native');
    const { major, minor, patch } = ReactNativeVersion;
    Object.assign(Platform.constants.reactNativeVersion, {
      major,
      minor,
      patch,
    });

    // Required after the registry reset, so that it shares React with the app.
    testingLibrary = require('@testing-library/react-native/pure');
    testingLibrary.configure({ asyncUtilTimeout: 15000 });
  });

  afterEach(async () => {
    await testingLibrary.cleanupAsync();
    jest.useRealTimers();
  });

  /** Runs index.js and returns the component that it registers under `appName`. */
  function loadRootComponent() {
    const { AppRegistry } = require('react-native');
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    require('../../index');
    const [, getComponent] = registerComponent.mock.calls.find(
      ([name]) => name === appName,
    );
    return getComponent();
  }

  async function pressControl(role, name) {
    const { screen, userEvent } = testingLibrary;
    await userEvent.press(await screen.findByRole(role, { name }));
  }

  async function enterText(label, text) {
    const { fireEventAsync, screen } = testingLibrary;
    const input = await screen.findByLabelText(label);
    await fireEventAsync.changeText(input, text);
  }

  async function onboardAndLogInr(Root, value) {
    await testingLibrary.renderAsync(<Root />);
    await pressControl('checkbox', en.onboarding.accept);
    await pressControl('button', en.onboarding.continue);
    await enterText(en.medication.label, 'Warfarin');
    await enterText(en.medication.tabletStrength, '5');
    await pressControl('button', en.onboarding.start);
    await pressControl('button', en.inr.log);
    await enterText(en.inr.value, value);
    await pressControl('button', en.inr.save);
    await testingLibrary.screen.findByText(`INR ${value} saved`);
  }

  test('a logged INR reaches the native database with a random id', async () => {
    await onboardAndLogInr(loadRootComponent(), '2.4');

    const database = nativeModules.RNAsyncStorage.databases.get('melilot');
    const storedJson = database.get(`inrResults:${new Date().getFullYear()}`);
    expect(JSON.parse(storedJson)).toMatchObject([
      { inr: 2.4, id: expect.stringMatching(UUID_PATTERN) },
    ]);
    expect(nativeModules.RNGetRandomValues.getRandomBase64).toHaveBeenCalled();
  });

  test('a logged INR is on Home when the app starts again', async () => {
    const Root = loadRootComponent();
    await onboardAndLogInr(Root, '2.4');
    await testingLibrary.cleanupAsync();

    const { findByLabelText } = await testingLibrary.renderAsync(<Root />);

    expect(await findByLabelText(/^Latest INR 2\.4, /)).toBeTruthy();
  });

  test('pressing a test reminder opens the INR form', async () => {
    await onboardAndLogInr(loadRootComponent(), '2.4');
    const { act, screen, waitFor } = testingLibrary;
    const querySaveButton = () =>
      screen.queryByRole('button', { name: en.inr.save });
    await waitFor(() => expect(querySaveButton()).toBeNull());

    await act(async () =>
      emitBackgroundEvent({
        type: require('@notifee/react-native').EventType.PRESS,
        detail: {
          notification: { id: 'reminder-1', data: { reminderType: 'test' } },
        },
      }),
    );

    await waitFor(() => expect(querySaveButton()).not.toBeNull());
  });
});
