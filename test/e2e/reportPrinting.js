import { extractText } from 'unpdf';

/** The font whose widths src/report/measureText.js assumes. */
const WIDE_FONT = 'DejaVu Sans';

/** @returns {Promise<string[]>} The text of each printed page, with white space collapsed. */
export async function printPages(page) {
  const pdf = await page.pdf({ preferCSSPageSize: true });
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map(pageText => pageText.replace(/\s+/g, ' '));
}

/** Rejects when the font is not installed, since a narrower fallback would prove nothing. */
export async function forceWideFont(page) {
  await page.evaluate(
    family =>
      new window.FontFace(family, `local("${family}")`).load().catch(() => {
        throw new Error(`The font ${family} is not installed`);
      }),
    WIDE_FONT,
  );
  await page.addStyleTag({ content: `body { font-family: "${WIDE_FONT}"; }` });
}

/** Describes each page that is taller than its paper allows, and each text wider than its box. */
export function listOverflows(page) {
  return page.locator('.page').evaluateAll(pages =>
    pages.flatMap((element, index) => {
      const excessHeight =
        element.offsetHeight - parseFloat(getComputedStyle(element).minHeight);
      const wideTexts = [...element.querySelectorAll('p, .legend, .shares')]
        .filter(child => child.scrollWidth > child.clientWidth)
        .map(child => `Page ${index + 1}: "${child.textContent}" is too wide`);
      return excessHeight > 0
        ? [`Page ${index + 1} is ${excessHeight} px too tall`, ...wideTexts]
        : wideTexts;
    }),
  );
}

/** The numbers and ranges of numbers that are set on more than one line. */
export function listWrappedNumbers(page) {
  return page.locator('p').evaluateAll(paragraphs =>
    paragraphs
      .filter(paragraph => /^[\d.,–()%\s]+$/.test(paragraph.textContent))
      .filter(
        paragraph =>
          paragraph.offsetHeight >
          parseFloat(getComputedStyle(paragraph).lineHeight),
      )
      .map(paragraph => paragraph.textContent),
  );
}
