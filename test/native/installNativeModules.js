import { createAsyncStorageModule } from './modules/asyncStorage';
import { createFileSystemModule } from './modules/fileSystem';
import { createHtmlToPdfModule } from './modules/htmlToPdf';
import { createNotifeeModule } from './modules/notifee';
import {
  createHapticFeedbackModule,
  createLocalizeModule,
  createRandomValuesModule,
  createShareModule,
  createViewShotModule,
} from './modules/statelessModules';

export const PLATFORMS = ['android', 'ios'];

const PLATFORM_MODULE_PATH = 'react-native/Libraries/Utilities/Platform';

/**
 * Resets the module registry, selects `platform` and registers a mock of every
 * native module that the adapters use. Libraries read `Platform.OS` at import,
 * so `require` the code under test after this call.
 *
 * @returns The mocks, keyed by native module name.
 */
export function installNativeModules(platform) {
  jest.resetModules();
  jest.doMock(PLATFORM_MODULE_PATH, () =>
    jest.requireActual(`${PLATFORM_MODULE_PATH}.${platform}.js`),
  );

  const fileSystemModule = createFileSystemModule();
  const nativeModules = {
    HtmlToPdf: createHtmlToPdfModule(platform, fileSystemModule),
    NotifeeApiModule: createNotifeeModule(platform),
    ReactNativeFs: fileSystemModule,
    RNAsyncStorage: createAsyncStorageModule(),
    RNGetRandomValues: createRandomValuesModule(),
    RNHapticFeedback: createHapticFeedbackModule(),
    RNLocalize: createLocalizeModule(),
    RNShare: createShareModule(),
    RNViewShot: createViewShotModule(),
  };
  Object.assign(require('react-native').NativeModules, nativeModules);
  return nativeModules;
}
