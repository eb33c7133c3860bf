import { DIARY_STATES } from './diaryStates';
import { FORM_STATES } from './formStates';
import { REMINDER_STATES } from './reminderStates';
import { SETTINGS_STATES } from './settingsStates';
import { STARTUP_STATES } from './startupStates';
import openApp from '../openApp';

/**
 * Every state of every screen, for the layout checks and the screenshots. A state has:
 *
 * - `options` for `openApp`; the scenario defaults to `typical`
 * - `navigate(app)`, the steps that lead to it, if any
 * - `text`, the arguments of `findText` for a text that proves it has been reached, or
 *   `findProof(app)`, a locator
 */
export const SCREEN_STATES = {
  ...STARTUP_STATES,
  ...DIARY_STATES,
  ...FORM_STATES,
  ...REMINDER_STATES,
  ...SETTINGS_STATES,
};

export const SMALL_PHONE = { width: 320, height: 568 };
export const LARGE_GERMAN_TEXT = { language: 'de', fontScale: 2 };

export async function openState(page, state, extraOptions) {
  const options = { scenario: 'typical', ...state.options, ...extraOptions };
  const app = await openApp(page, options);
  await state.navigate?.(app);
  const proof = state.findProof?.(app) ?? app.findText(...[state.text].flat());
  await proof.waitFor();
  await page.mouse.move(0, 0);
  await page.evaluate(() => document.fonts.ready);
}
