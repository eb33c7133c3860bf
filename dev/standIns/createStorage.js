import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import injectFailure from './injectFailure';

/** AsyncStorage's browser build, on IndexedDB. */
export const browserStorage = createAsyncStorage('melilot-preview');

export default function createStorage(failureMode) {
  return {
    getAllKeys: injectFailure(failureMode, 'read', () =>
      browserStorage.getAllKeys(),
    ),
    getMany: keys => browserStorage.getMany(keys),
    setMany: injectFailure(failureMode, 'write', values =>
      browserStorage.setMany(values),
    ),
    clear: injectFailure(failureMode, 'write', () => browserStorage.clear()),
  };
}
