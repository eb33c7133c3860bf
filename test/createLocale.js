import createFormatters from '../src/i18n/createFormatters';
import createI18n from '../src/i18n/createI18n';

/** What `useLocale` returns, for code that runs outside React. */
export default function createLocale({
  language = 'en',
  countryCode = 'GB',
  uses24HourClock = true,
} = {}) {
  return {
    t: createI18n(language).t,
    language,
    countryCode,
    ...createFormatters({ language, countryCode, uses24HourClock }),
  };
}
