import { configure } from '@testing-library/react-native';
import { Platform, ReactNativeVersion } from 'react-native';

// Hermes has no Intl.PluralRules, so the tests depend on the app's polyfill too.
delete Intl.PluralRules;

// The preset reports version 1000, for which React Navigation uses a deprecated API and warns.
const { major, minor, patch } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The first render on a cold transform cache exceeds the default of 1000 ms.
configure({ asyncUtilTimeout: 15000 });
