import { getCountry, getLocales, uses24HourClock } from 'react-native-localize';

/** Returns the device's language codes in order of preference, without duplicates. */
function getLanguageCodes() {
  return [...new Set(getLocales().map(locale => locale.languageCode))];
}

export default {
  getLanguageCodes,
  getCountryCode: getCountry,
  uses24HourClock,
};
