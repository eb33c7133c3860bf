import createLocale from '../createLocale';

/** A Sunday evening in the time zone of playwright.config.js. */
const DEFAULT_NOW = '2027-01-10T18:05:00Z';

/**
 * Opens the preview at a fixed time.
 *
 * @param {Object} page Playwright's page.
 * @param {Object} options `now` (null for the real clock), and the preview's query parameters.
 * @returns A driver that finds controls by role and by the locale key of their label.
 */
export default async function openApp(page, { now = DEFAULT_NOW, ...query }) {
  const { language = 'en' } = query;
  const { t } = createLocale({ language });
  if (now) {
    await page.clock.setFixedTime(now);
  }
  await page.goto(`/?${new URLSearchParams({ language, ...query })}`);

  const findByName = (role, name) => page.getByRole(role, { name }).first();
  const findControl = (role, key, values) => findByName(role, t(key, values));

  const app = {
    page,
    t,
    findControl,
    findText: (key, values) =>
      page.getByText(t(key, values)).filter({ visible: true }).first(),
    pressButton: (key, values) => findControl('button', key, values).click(),
    pressRow: name => findByName('button', name).click(),
    openTab: key => findControl('tab', `tabs.${key}`).click(),
    selectOption: key => findControl('radio', key).click(),
    fillField: (key, text) => findControl('textbox', key).fill(text),
    async fillPicker(text) {
      const dialog = page.getByRole('dialog').last();
      await dialog.locator('input').fill(text);
      await dialog.getByRole('button', { name: t('common.done') }).click();
    },
    async openSetting(key) {
      await app.pressButton('settings.title');
      await app.pressButton(key);
    },
  };
  return app;
}
