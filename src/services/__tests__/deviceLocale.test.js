import {
  installNativeModules,
  PLATFORMS,
} from '../../../test/native/installNativeModules';

describe.each(PLATFORMS)('deviceLocale on %s', platform => {
  let nativeModule;
  let deviceLocale;

  beforeEach(() => {
    nativeModule = installNativeModules(platform).RNLocalize;
    deviceLocale = require('../deviceLocale').default;
  });

  test('getLanguageCodes lists each language once, in order of preference', () => {
    nativeModule.getLocales.mockReturnValue([
      { languageCode: 'de', countryCode: 'CH' },
      { languageCode: 'en', countryCode: 'GB' },
      { languageCode: 'de', countryCode: 'DE' },
    ]);

    expect(deviceLocale.getLanguageCodes()).toEqual(['de', 'en']);
  });

  test('getCountryCode returns the region of the device', () => {
    nativeModule.getCountry.mockReturnValue('MX');

    expect(deviceLocale.getCountryCode()).toBe('MX');
  });

  test('uses24HourClock returns the clock setting of the device', () => {
    nativeModule.uses24HourClock.mockReturnValue(false);

    expect(deviceLocale.uses24HourClock()).toBe(false);
  });
});
