import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// A named database writes `setMany` as one transaction; the default export does not on iOS.
const { getAllKeys, getMany, setMany, clear } = createAsyncStorage('melilot');

export default { getAllKeys, getMany, setMany, clear };
