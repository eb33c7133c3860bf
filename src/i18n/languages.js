import de from './locales/de.json';
import en from './locales/en.json';

export const DEFAULT_LANGUAGE = 'en';

/** `name` is the language's name for itself, so it is never translated. */
export const LANGUAGES = {
  en: { name: 'English', translation: en },
  de: { name: 'Deutsch', translation: de },
};

/** The first supported language of `languageCodes`, which are in order of preference. */
export function findSupportedLanguage(languageCodes) {
  return languageCodes.find(code => code in LANGUAGES) ?? DEFAULT_LANGUAGE;
}
