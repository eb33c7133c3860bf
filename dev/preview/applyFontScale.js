import { typography } from '../../src/config/theme';

// react-native-web marks its text elements with `dir`.
const TEXT_SELECTOR = '#app [dir="auto"], #app input, #app textarea';

function scaleElement(element, fontScale) {
  const style = getComputedStyle(element);
  const fontSize = parseFloat(style.fontSize);
  const lineHeight = parseFloat(style.lineHeight);
  // An input has no line height of its own.
  const variant = Object.values(typography).find(
    candidate =>
      candidate.fontFamily === style.fontFamily &&
      candidate.fontSize === fontSize &&
      (!lineHeight || candidate.lineHeight === lineHeight),
  );
  const scale = Math.min(fontScale, variant?.maxScale ?? fontScale);
  element.style.fontSize = `${fontSize * scale}px`;
  element.style.lineHeight = lineHeight ? `${lineHeight * scale}px` : '';
}

/** Approximates the system's text size, which react-native-web does not have. */
export default function applyFontScale(fontScale) {
  if (fontScale === 1) {
    return;
  }
  const scaledElements = new WeakSet();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll(TEXT_SELECTOR)) {
      const isIcon = element.style.fontFamily === 'MaterialDesignIcons';
      if (!isIcon && !scaledElements.has(element)) {
        scaledElements.add(element);
        scaleElement(element, fontScale);
      }
    }
  }).observe(document.body, { childList: true, subtree: true });
}
