/**
 * Runs in the browser. Describes each visible element that is wider than its space, each word or
 * number that is split across lines, and each control that is smaller than `minTargetSize`.
 */
export default function findLayoutFaults(minTargetSize) {
  const TOLERANCE_PX = 1;
  const CONTROL_SELECTOR =
    'input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';
  const app = document.getElementById('app');

  const describe = (fault, element) =>
    `${fault}: ${element.ariaLabel ?? element.textContent.slice(0, 60)}`;
  const listVisible = selector =>
    [...app.querySelectorAll(selector)].filter(element =>
      element.checkVisibility({ visibilityProperty: true }),
    );

  function isOverflowing(element) {
    const { left, right } = element.getBoundingClientRect();
    const parent = element.parentElement.getBoundingClientRect();
    return (
      left < Math.max(0, parent.left) - TOLERANCE_PX ||
      right > Math.min(window.innerWidth, parent.right) + TOLERANCE_PX ||
      element.scrollWidth > element.clientWidth + TOLERANCE_PX
    );
  }

  function hasBrokenWord(element) {
    const text = element.firstChild;
    return [...(text?.data ?? '').matchAll(/\d+[.,:]\d+|[\p{L}\d]+/gu)].some(
      match => {
        const range = document.createRange();
        range.setStart(text, match.index);
        range.setEnd(text, match.index + match[0].length);
        const lineTops = [...range.getClientRects()].map(({ top }) => top);
        return new Set(lineTops).size > 1;
      },
    );
  }

  function isTooSmall(element) {
    const { width, height } = element.getBoundingClientRect();
    return Math.min(width, height) < minTargetSize - TOLERANCE_PX / 2;
  }

  const isOffScreen = element => {
    const { left, right } = element.getBoundingClientRect();
    return left < -TOLERANCE_PX || right > window.innerWidth + TOLERANCE_PX;
  };

  // react-native-web marks its text elements with `dir`.
  const texts = listVisible(
    '[dir=auto]:not(input, textarea), input[inputmode]',
  );
  const controls = listVisible(CONTROL_SELECTOR);
  return [
    ...texts.filter(isOverflowing).map(text => describe('overflow', text)),
    ...texts.filter(hasBrokenWord).map(text => describe('broken word', text)),
    ...controls.filter(isOffScreen).map(item => describe('off screen', item)),
    ...controls.filter(isTooSmall).map(item => describe('small', item)),
  ];
}
