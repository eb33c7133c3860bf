import createLocale from '../../../test/createLocale';
import describeError from '../describeError';
import { LANGUAGES } from '../languages';

const ERROR_CODES = Object.keys(LANGUAGES.en.translation.errors);

test.each(Object.keys(LANGUAGES))(
  'every error code in %s gives text without an unfilled placeholder',
  language => {
    const locale = createLocale({ language });

    const texts = ERROR_CODES.map(code => describeError(code, locale));

    expect(texts.filter(text => /^errors\.|[{}]/.test(text))).toEqual([]);
  },
);

test.each([
  ['inrOutOfRange', /\b0\.5 and 15\.0\b/],
  ['boundOutOfRange', /\b1\.0 and 5\.0\b/],
  ['ptOutOfRange', /\b5 and 200 seconds/],
  ['doseOutOfRange', /\b0 (and|to) 50 mg/],
  ['tabletOutOfRange', /\b50 mg/],
  ['intervalOutOfRange', /\b1 to 180\b/],
  ['doseStep', /\b0\.25 mg/],
  ['nameTooLong', /\b60 characters/],
  ['noteTooLong', /\b500 characters/],
  ['skipTooFarAhead', /\b30 days/],
  ['dateTooEarly', /\b1 Jan 1950\b/],
])('%s names its limit', (code, expected) => {
  expect(describeError(code, createLocale())).toMatch(expected);
});

test.each([
  ['inrOutOfRange', '0,5 und 15,0'],
  ['boundOutOfRange', '1,0 und 5,0'],
  ['doseStep', '0,25 mg'],
])('%s has a decimal comma in German', (code, expected) => {
  const locale = createLocale({ language: 'de' });

  expect(describeError(code, locale)).toContain(expected);
});
