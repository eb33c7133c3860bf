import 'intl-pluralrules';
import { LANGUAGES } from '../languages';
import flattenTranslation, { PLURAL_SUFFIX } from './flattenTranslation';

const ENGLISH_TEXTS = flattenTranslation(LANGUAGES.en.translation);
const SOFT_HYPHEN = '\u00AD';
const MAX_TODAY_SHORT_LENGTH = 6;

/** The English keys, with the plural forms of `language` in place of the English ones. */
function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = Object.keys(ENGLISH_TEXTS).flatMap(key =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map(form => key.replace(PLURAL_SUFFIX, `_${form}`))
      : [key],
  );
  return [...new Set(keys)];
}

/** A plural form that English lacks corresponds to the English `other`. */
function getEnglishText(key) {
  return (
    ENGLISH_TEXTS[key] ?? ENGLISH_TEXTS[key.replace(PLURAL_SUFFIX, '_other')]
  );
}

/** The placeholder names without their formats: "{{medication, lowercase}}" gives "medication". */
function listPlaceholders(text) {
  const matches = text.matchAll(/{{(\w+)(, \w+)?}}/g);
  return Array.from(matches, match => match[1]).sort();
}

describe.each(Object.keys(LANGUAGES))('%s', language => {
  const { translation } = LANGUAGES[language];
  const texts = flattenTranslation(translation);
  const keys = Object.keys(texts);
  const expectedKeys = listExpectedKeys(language);

  test('lacks no key or plural form', () => {
    expect(expectedKeys.filter(key => !keys.includes(key))).toEqual([]);
  });

  test('has no extra key or plural form', () => {
    expect(keys.filter(key => !expectedKeys.includes(key))).toEqual([]);
  });

  test('has no blank text', () => {
    expect(keys.filter(key => texts[key].trim() === '')).toEqual([]);
  });

  test('has no soft hyphen', () => {
    expect(keys.filter(key => texts[key].includes(SOFT_HYPHEN))).toEqual([]);
  });

  test('has different words for missed and skipped', () => {
    const { missed, skipped } = translation.doseStatus;

    expect(missed).not.toBe(skipped);
  });

  test.each(['taken', 'missed', 'skipped'])(
    'counts %s doses with the word of that status',
    status => {
      const statusText = translation.doseStatus[status].toLowerCase();

      expect(texts[`trends.${status}Count_one`]).toContain(statusText);
    },
  );

  test('has no INR, amount or placeholder in a notification', () => {
    const { dose, test: inrTest } = translation.notification;
    const shownTexts = [dose.title, dose.body, inrTest.title, inrTest.body];

    expect(shownTexts.join(' ')).not.toMatch(/\bINR\b|\bmg\b|\d|{{/);
  });

  test('has a deletion word of uppercase ASCII letters', () => {
    expect(translation.deleteAll.word).toMatch(/^[A-Z]+$/);
  });

  test('has a word for today that fits the week strip', () => {
    expect(translation.home.todayShort.length).toBeLessThanOrEqual(
      MAX_TODAY_SHORT_LENGTH,
    );
  });
});

test.each(Object.keys(LANGUAGES).filter(language => language !== 'en'))(
  '%s has the placeholders of the English texts',
  language => {
    const texts = flattenTranslation(LANGUAGES[language].translation);
    const keys = listExpectedKeys(language).filter(key => key in texts);
    const mapPlaceholders = getText =>
      Object.fromEntries(
        keys.map(key => [key, listPlaceholders(getText(key))]),
      );

    expect(mapPlaceholders(key => texts[key])).toEqual(
      mapPlaceholders(getEnglishText),
    );
  },
);
