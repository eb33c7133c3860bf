import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import it from './locales/it.json';
import nl from './locales/nl.json';
import pl from './locales/pl.json';
import pt from './locales/pt.json';

export const DEFAULT_LANGUAGE = 'en';

/** `name` is the language's name for itself, so it is never translated. */
export const LANGUAGES = {
  en: { name: 'English', translation: en },
  es: { name: 'Español', translation: es },
  de: { name: 'Deutsch', translation: de },
  fr: { name: 'Français', translation: fr },
  it: { name: 'Italiano', translation: it },
  nl: { name: 'Nederlands', translation: nl },
  pl: { name: 'Polski', translation: pl },
  pt: { name: 'Português', translation: pt },
};

/** The first supported language of `languageCodes`, which are in order of preference. */
export function findSupportedLanguage(languageCodes) {
  return languageCodes.find(code => code in LANGUAGES) ?? DEFAULT_LANGUAGE;
}
