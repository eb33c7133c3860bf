/**
 * Upper estimates of text size. The report uses the system's sans-serif font, which JavaScript
 * cannot measure, so the widths are those of a wide font (DejaVu Sans), in em.
 */
const CHARACTER_CLASSES = [
  { pattern: /[ .,:;'’!|·ijlI]/, width: 0.34 },
  { pattern: /[()/frt-]/, width: 0.43 },
  { pattern: /[mwMW@%#&<>=+~^ÆæŒœ]/, width: 1 },
  { pattern: /[A-ZÀ-Þ]/, width: 0.79 },
  // The rest of the Latin script, and the en dash.
  { pattern: /[ -\u017F–]/, width: 0.64 },
];
const OTHER_WIDTH = 1.4;
const BOLD_FACTOR = 1.14;

const widthByCharacter = new Map();

function getCharacterWidth(character) {
  if (!widthByCharacter.has(character)) {
    const match = CHARACTER_CLASSES.find(({ pattern }) =>
      pattern.test(character),
    );
    widthByCharacter.set(character, match?.width ?? OTHER_WIDTH);
  }
  return widthByCharacter.get(character);
}

function measureWord(word) {
  let width = 0;
  for (const character of word) {
    width += getCharacterWidth(character);
  }
  return width;
}

/** The number of lines of `text` in a box of `width` pixels. A word wider than the box breaks. */
export function countLines(text, width, { fontSize, isBold }) {
  const lineWidth = width / (fontSize * (isBold ? BOLD_FACTOR : 1));
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of text.split(' ')) {
    const wordWidth = measureWord(word);
    if (usedWidth > 0 && usedWidth + wordWidth > lineWidth) {
      lineCount += 1;
      usedWidth = 0;
    }
    usedWidth += wordWidth;
    while (usedWidth > lineWidth) {
      // A line can end up to one character short of its width.
      lineCount += 1;
      usedWidth -= lineWidth - OTHER_WIDTH;
    }
    usedWidth += getCharacterWidth(' ');
  }
  return lineCount;
}

/** @param {Object} textStyle `{fontSize, lineHeight, isBold}` */
export function measureHeight(text, width, textStyle) {
  return countLines(text, width, textStyle) * textStyle.lineHeight;
}
