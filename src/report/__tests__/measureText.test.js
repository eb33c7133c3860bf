import { countLines, measureHeight, measureWidth } from '../measureText';

const STYLE = { fontSize: 10, lineHeight: 14, isBold: false };

// "W" is 1 em wide, so ten fill a line.
const LINE_WIDTH = 100;
const createWord = length => 'W'.repeat(length);

test('gives empty text one line', () => {
  expect(countLines('', LINE_WIDTH, STYLE)).toBe(1);
});

test('keeps text on one line at its measured width', () => {
  const text = '27 Dec 2026, 09:00';
  expect(countLines(text, Math.ceil(measureWidth(text, STYLE)), STYLE)).toBe(1);
});

test('moves a word that does not fit to the next line', () => {
  const text = Array(3).fill(createWord(6)).join(' ');
  expect(countLines(text, LINE_WIDTH, STYLE)).toBe(3);
});

test('breaks a word that is wider than a line', () => {
  expect(countLines(createWord(25), LINE_WIDTH, STYLE)).toBe(3);
});

test('allows for a line break after each hyphen of a long word', () => {
  const text = Array(6).fill(createWord(6)).join('-');
  expect(countLines(text, LINE_WIDTH, STYLE)).toBe(6);
});

test('measures bold text as wider', () => {
  expect(
    countLines(createWord(10), LINE_WIDTH, { ...STYLE, isBold: true }),
  ).toBe(2);
});

test.each(['薬', '💊', 'Щ'])(
  'measures %s as wider than any Latin letter',
  character => {
    expect(measureWidth(character, STYLE)).toBeGreaterThan(
      measureWidth('W', STYLE),
    );
  },
);

test('multiplies the line count by the line height', () => {
  expect(measureHeight(createWord(25), LINE_WIDTH, STYLE)).toBe(42);
});
