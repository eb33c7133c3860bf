/** Saves every screen state to screenshots/<variant>/, and its whole scrolling length to full/. */
import { test } from '@playwright/test';
import {
  LARGE_GERMAN_TEXT,
  openState,
  SCREEN_STATES,
  SMALL_PHONE,
} from '../../test/e2e/states';

const VARIANTS = {
  light: { browser: { colorScheme: 'light' } },
  dark: { browser: { colorScheme: 'dark' } },
  'large-german': {
    browser: { viewport: SMALL_PHONE },
    options: LARGE_GERMAN_TEXT,
  },
};

const MAX_FULL_HEIGHT = 2400;

/** Runs in the browser: how much of the visible screen is scrolled out of view. */
function measureHiddenHeight() {
  const heights = [...document.querySelectorAll('#app div')]
    .filter(element => getComputedStyle(element).overflowY === 'auto')
    .filter(element => !element.closest('[aria-hidden=true]'))
    .map(element => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...heights);
}

const saveScreenshot = (page, path) =>
  page.screenshot({ path, animations: 'disabled' });

for (const [variant, { browser, options }] of Object.entries(VARIANTS)) {
  test.describe(variant, () => {
    test.use(browser);

    for (const [name, state] of Object.entries(SCREEN_STATES)) {
      test(name, async ({ page }) => {
        await openState(page, state, options);
        await saveScreenshot(page, `screenshots/${variant}/${name}.png`);

        const { width, height } = page.viewportSize();
        const fullHeight = height + (await page.evaluate(measureHiddenHeight));
        await page.setViewportSize({
          width,
          height: Math.min(fullHeight, MAX_FULL_HEIGHT),
        });
        await saveScreenshot(page, `screenshots/${variant}/full/${name}.png`);
      });
    }
  });
}
