import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { sizes } from '../../src/config/theme';
import findLayoutFaults from './findLayoutFaults';
import {
  LARGE_GERMAN_TEXT,
  openState,
  SCREEN_STATES,
  SMALL_PHONE,
} from './states';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const listLayoutFaults = page =>
  page.evaluate(findLayoutFaults, sizes.touchTarget);

async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .include('#app')
    .withTags(WCAG_TAGS)
    // Phones scroll by touch, not with a focused scroll view.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}`),
  );
}

for (const [name, state] of Object.entries(SCREEN_STATES)) {
  test(`${name} is accessible in both themes`, async ({ page }) => {
    await openState(page, state);

    await expect.poll(() => listLayoutFaults(page)).toEqual([]);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await expect.poll(() => listAxeViolations(page)).toEqual([]);
    }
  });

  test(`${name} fits a small phone with large German text`, async ({
    page,
  }) => {
    await page.setViewportSize(SMALL_PHONE);
    await openState(page, state, LARGE_GERMAN_TEXT);

    await expect.poll(() => listLayoutFaults(page)).toEqual([]);
  });
}
