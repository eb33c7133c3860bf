import { installNativeModules } from '../../../test/native/installNativeModules';

const LIBRARY_DIRECTORY =
  '../../../node_modules/@react-native-community/datetimepicker/src';
const ANDROID_MODULE_NAMES = [
  'DateTimePickerAndroid',
  'picker',
  'datepicker',
  'timepicker',
];
const ANDROID_NATIVE_MODULE_NAMES = [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
];

const VALUE = new Date('2027-01-10T12:00');
const PICKED_VALUE = new Date('2026-12-24T12:00');
const MINIMUM_DATE = new Date('1950-01-01T00:00');
const MAXIMUM_DATE = new Date('2027-01-10T23:59');

// Required after `installNativeModules`, so that it shares one React with the adapter.
let testingLibrary;

/** Jest resolves platform extensions for iOS only, so the library's files are selected here. */
function selectPlatform(platform) {
  installNativeModules(platform);
  for (const moduleName of ANDROID_MODULE_NAMES) {
    const modulePath = `${LIBRARY_DIRECTORY}/${moduleName}`;
    jest.doMock(
      modulePath,
      () =>
        jest.requireActual(
          platform === 'android' ? `${modulePath}.android.js` : modulePath,
        ),
      { virtual: true },
    );
  }
}

/** @returns The picker's callbacks, and `updateProps` to render it with other props. */
async function renderPicker(props, deviceLocale) {
  testingLibrary = require('@testing-library/react-native/pure');
  const {
    default: createFakeServices,
  } = require('../../../test/fakes/createFakeServices');
  const { LocaleProvider } = require('../../context/LocaleContext');
  const { OverlayProvider } = require('../../context/OverlayContext');
  const { ServicesContext } = require('../../context/ServicesContext');
  const { ThemeProvider } = require('../../context/ThemeContext');
  const { default: DateTimePicker } = require('../DateTimePicker');

  const services = createFakeServices(deviceLocale);
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  const createTree = overrides => (
    <ServicesContext value={services}>
      <LocaleProvider>
        <ThemeProvider>
          <OverlayProvider>
            <DateTimePicker
              mode="date"
              title="Date"
              value={VALUE}
              {...callbacks}
              {...props}
              {...overrides}
            />
          </OverlayProvider>
        </ThemeProvider>
      </LocaleProvider>
    </ServicesContext>
  );
  const { rerenderAsync } = await testingLibrary.renderAsync(createTree());
  return {
    ...callbacks,
    updateProps: overrides => rerenderAsync(createTree(overrides)),
  };
}

beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = true;
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
});

afterEach(() => testingLibrary.cleanupAsync());

describe('on android', () => {
  let nativeModules;
  let nativeDialog;

  const closeDialog = result =>
    testingLibrary.act(async () => nativeDialog.resolve(result));

  beforeEach(() => {
    selectPlatform('android');
    const openDialog = () =>
      new Promise((resolve, reject) => {
        nativeDialog = { resolve, reject };
      });
    nativeModules = require('react-native').NativeModules;
    for (const moduleName of ANDROID_NATIVE_MODULE_NAMES) {
      nativeModules[moduleName] = {
        open: jest.fn(openDialog),
        dismiss: jest.fn(async () => true),
      };
    }
  });

  test('a date dialog opens with its limits, Monday first and labelled buttons', async () => {
    await renderPicker({
      minimumDate: MINIMUM_DATE,
      maximumDate: MAXIMUM_DATE,
    });

    expect(nativeModules.RNCDatePicker.open.mock.calls).toMatchObject([
      [
        {
          value: VALUE.getTime(),
          minimumDate: MINIMUM_DATE.getTime(),
          maximumDate: MAXIMUM_DATE.getTime(),
          firstDayOfWeek: 1,
          dialogButtons: {
            positive: { label: 'Done' },
            negative: { label: 'Cancel' },
          },
        },
      ],
    ]);
  });

  test.each([true, false])(
    'a time dialog follows uses24HourClock = %s',
    async uses24HourClock => {
      await renderPicker({ mode: 'time' }, { uses24HourClock });

      expect(nativeModules.RNCTimePicker.open).toHaveBeenCalledWith(
        expect.objectContaining({ is24Hour: uses24HourClock }),
      );
    },
  );

  test.each(['date', 'time'])('a picked %s is confirmed', async mode => {
    const { onConfirm, onCancel } = await renderPicker({ mode });

    await closeDialog({
      action: `${mode}SetAction`,
      timestamp: PICKED_VALUE.getTime(),
    });

    expect(onConfirm.mock.calls).toEqual([[PICKED_VALUE]]);
    expect(onCancel).not.toHaveBeenCalled();
  });

  test('dismissing the dialog cancels', async () => {
    const { onConfirm, onCancel } = await renderPicker();

    await closeDialog({ action: 'dismissedAction' });

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });

  test('a dialog that cannot open cancels', async () => {
    const { onCancel } = await renderPicker();

    await testingLibrary.act(async () =>
      nativeDialog.reject(new Error('E_NO_ACTIVITY')),
    );

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('a new callback receives the result, and does not reopen the dialog', async () => {
    const { updateProps } = await renderPicker();
    const onConfirm = jest.fn();

    await updateProps({ onConfirm });
    await closeDialog({
      action: 'dateSetAction',
      timestamp: PICKED_VALUE.getTime(),
    });

    expect(nativeModules.RNCDatePicker.open).toHaveBeenCalledTimes(1);
    expect(onConfirm).toHaveBeenCalledWith(PICKED_VALUE);
  });
});

describe('on ios', () => {
  const getSpinner = () =>
    testingLibrary.screen.UNSAFE_getByType('RNDateTimePicker');

  const pressButton = name =>
    testingLibrary.fireEventAsync.press(
      testingLibrary.screen.getByRole('button', { name }),
    );

  const spinTo = date =>
    testingLibrary.fireEventAsync(getSpinner(), 'change', {
      nativeEvent: { timestamp: date.getTime() },
    });

  beforeEach(() => {
    selectPlatform('ios');
  });

  test('a date spinner has its limits and the date order of the region', async () => {
    await renderPicker(
      { minimumDate: MINIMUM_DATE, maximumDate: MAXIMUM_DATE },
      { countryCode: 'US' },
    );

    expect(getSpinner().props).toMatchObject({
      mode: 'date',
      displayIOS: 'spinner',
      locale: 'en-US',
      date: VALUE.getTime(),
      minimumDate: MINIMUM_DATE.getTime(),
      maximumDate: MAXIMUM_DATE.getTime(),
    });
  });

  test('a time spinner keeps the locale of the device', async () => {
    await renderPicker({ mode: 'time' });

    expect(getSpinner().props).toMatchObject({
      mode: 'time',
      locale: undefined,
    });
  });

  test('a spun value is confirmed only by Done', async () => {
    const { onConfirm } = await renderPicker();

    await spinTo(PICKED_VALUE);
    expect(onConfirm).not.toHaveBeenCalled();
    await pressButton('Done');

    expect(onConfirm.mock.calls).toEqual([[PICKED_VALUE]]);
  });

  test('Done without spinning confirms the initial value', async () => {
    const { onConfirm } = await renderPicker();

    await pressButton('Done');

    expect(onConfirm.mock.calls).toEqual([[VALUE]]);
  });

  test('Cancel discards a spun value', async () => {
    const { onConfirm, onCancel } = await renderPicker();

    await spinTo(PICKED_VALUE);
    await pressButton('Cancel');

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
