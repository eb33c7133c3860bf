/**
 * Upper estimates of text size. The report uses the system's sans-serif font, which JavaScript
 * cannot measure, so the widths are those of a wide font (DejaVu Sans), in em.
 */
import { sum } from 'd3-array';

const CHARACTER_CLASSES = [
  { pattern: /[ .,:;'’|·ijlI]/, width: 0.34 },
  { pattern: /[!()/frt-]/, width: 0.43 },
  { pattern: /[mwMW@%#&<>=+~^©®±×÷¼½¾ŴŵæŒœÆ▲▼]/, width: 1 },
  { pattern: /[A-ZÀ-ÞĄĆĘŃŹŻ]/, width: 0.79 },
  // The rest of the Latin script, the narrow space of "9:00 AM" and the en dash.
  { pattern: /[ -\u017F\u202F–]/, width: 0.64 },
];
const OTHER_WIDTH = 1.4;
const BOLD_FACTOR = 1.14;

/** The parts of a word between which a renderer may break a line, as after a hyphen. */
const WORD_PART = /[\p{L}\p{N}]+[^\p{L}\p{N}]?|./gu;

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

const measureEm = text => sum(text, getCharacterWidth);

const getEmSize = ({ fontSize, isBold }) =>
  fontSize * (isBold ? BOLD_FACTOR : 1);

/** The width of `text` on one line, in pixels. */
export function measureWidth(text, textStyle) {
  return measureEm(text) * getEmSize(textStyle);
}

/** The number of lines of `text` in a box of `width` pixels. A word wider than the box breaks. */
export function countLines(text, width, textStyle) {
  const lineWidth = width / getEmSize(textStyle);
  let lineCount = 1;
  let usedWidth = 0;

  function breakLineUnlessFitting(nextWidth) {
    if (usedWidth > 0 && usedWidth + nextWidth > lineWidth) {
      lineCount += 1;
      usedWidth = 0;
    }
  }

  function addWordPart(part) {
    breakLineUnlessFitting(measureEm(part));
    for (const character of part) {
      breakLineUnlessFitting(getCharacterWidth(character));
      usedWidth += getCharacterWidth(character);
    }
  }

  for (const word of text.split(' ')) {
    const wordWidth = measureEm(word);
    breakLineUnlessFitting(wordWidth);
    if (wordWidth > lineWidth) {
      word.match(WORD_PART).forEach(addWordPart);
    } else {
      usedWidth += wordWidth;
    }
    usedWidth += getCharacterWidth(' ');
  }
  return lineCount;
}

/** @param {Object} textStyle `{fontSize, lineHeight, isBold}` */
export function measureHeight(text, width, textStyle) {
  return countLines(text, width, textStyle) * textStyle.lineHeight;
}
