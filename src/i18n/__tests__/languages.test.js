import { findSupportedLanguage, LANGUAGES } from '../languages';

test('the eight languages are listed under their own names', () => {
  const names = Object.entries(LANGUAGES).map(([code, { name }]) => [
    code,
    name,
  ]);

  expect(names).toEqual([
    ['en', 'English'],
    ['es', 'Español'],
    ['de', 'Deutsch'],
    ['fr', 'Français'],
    ['it', 'Italiano'],
    ['nl', 'Nederlands'],
    ['pl', 'Polski'],
    ['pt', 'Português'],
  ]);
});

test.each(Object.keys(LANGUAGES))(
  '%s is registered with its own file',
  code => {
    expect(LANGUAGES[code].translation).toBe(
      require(`../locales/${code}.json`),
    );
  },
);

describe('findSupportedLanguage', () => {
  test('returns the most preferred language', () => {
    expect(findSupportedLanguage(['pl', 'de', 'en'])).toBe('pl');
  });

  test('skips an unsupported language', () => {
    expect(findSupportedLanguage(['ca', 'es'])).toBe('es');
  });

  test('returns English when no language is supported', () => {
    expect(findSupportedLanguage(['ja', 'ko'])).toBe('en');
  });

  test('returns English for an empty list', () => {
    expect(findSupportedLanguage([])).toBe('en');
  });
});
