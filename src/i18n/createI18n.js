// Hermes has no Intl.PluralRules; without it i18next applies English rules to every language.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { DEFAULT_LANGUAGE, LANGUAGES } from './languages';

export default function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: Object.fromEntries(
      Object.entries(LANGUAGES).map(([code, { translation }]) => [
        code,
        { translation },
      ]),
    ),
    initAsync: false,
    // Screens render plain text. The report escapes every string itself.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter.add('lowercase', text => text.toLowerCase());
  return i18n;
}
