import fc from 'fast-check';
import assertProperty from '../../../test/fixtures/assertProperty';
import { parseDecimal } from '../parseDecimal';

test.each([
  ['2.5', 2.5],
  ['2,5', 2.5],
  [',5', 0.5],
  ['.5', 0.5],
  ['02.50', 2.5],
  ['0', 0],
  ['  2,5 ', 2.5],
  ['\u00A02.5\n', 2.5],
  ['2, 5', 2.5],
  ['\u200E2.5\u200F', 2.5],
  ['٢٫٥', 2.5],
  ['۲٫۵', 2.5],
  ['２．５', 2.5],
])('%j is %d', (text, expected) => {
  expect(parseDecimal(text).value).toBe(expected);
});

test.each([
  ['', 'numberRequired'],
  ['   ', 'numberRequired'],
  ['2.5.1', 'multipleSeparators'],
  ['1,000.5', 'multipleSeparators'],
  ['2,,5', 'multipleSeparators'],
  ['1e1', 'notANumber'],
  ['0x10', 'notANumber'],
  ['Infinity', 'notANumber'],
  ['2 5', 'notANumber'],
  ['2.5 mg', 'notANumber'],
  ['2-3', 'notANumber'],
  ['2½', 'notANumber'],
  ['>8', 'notANumber'],
  ['-2', 'negativeNumber'],
  ['\u22122', 'negativeNumber'],
  ['2.', 'missingDecimalDigit'],
  [',', 'missingDecimalDigit'],
  ['2.456', 'tooManyDecimals'],
  ['2,500', 'tooManyDecimals'],
])('%j is refused as %s', (text, error) => {
  expect(parseDecimal(text)).toEqual({ error });
});

test('every two-place decimal parses exactly, with either separator and any padding', () => {
  assertProperty(
    fc.nat(20000),
    fc.constantFrom('.', ','),
    fc.constantFrom('', ' ', '\t', '\u00A0'),
    (hundredths, separator, padding) => {
      const digits = String(hundredths).padStart(3, '0');
      const text = digits.slice(0, -2) + separator + digits.slice(-2);

      expect(parseDecimal(padding + text + padding)).toEqual({
        value: hundredths / 100,
        decimalPlaces: 2,
      });
    },
  );
});

test('accepted text keeps every digit and the position of its separator', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom(...'0123456789.,- e'),
    maxLength: 6,
  });

  assertProperty(textArbitrary, text => {
    const { value, error } = parseDecimal(text);
    fc.pre(error === undefined);

    expect(value).toBe(Number(text.replaceAll(' ', '').replace(',', '.')));
  });
});

test('a letter anywhere in a number is refused', () => {
  assertProperty(fc.stringMatching(/^[\d.,]*[a-zA-Z][\d.,]*$/), text => {
    expect(parseDecimal(text)).toEqual({ error: 'notANumber' });
  });
});
