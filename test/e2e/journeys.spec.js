import { expect, test } from '@playwright/test';
import openApp from './openApp';

async function completeOnboarding(app) {
  await app.findControl('checkbox', 'onboarding.accept').click();
  await app.pressButton('onboarding.continue');
  await app.selectOption('medication.warfarin');
  await app.fillField('medication.tabletStrength', '5');
  await app.pressButton('onboarding.start');
}

async function saveResult(app, { inr, date }) {
  await app.fillField('inr.value', inr);
  if (date) {
    await app.pressRow(/^Date:/);
    await app.fillPicker(date);
  }
  await app.pressButton('inr.save');
}

const findTtrTile = app => app.findControl('button', 'home.timeInRange');

test('a new user logs results, corrects one, and has the right TTR after a reload', async ({
  page,
}) => {
  const app = await openApp(page, {});
  await completeOnboarding(app);
  await app.pressButton('inr.log');
  await saveResult(app, { inr: '2,0', date: '2026-12-21' });
  await app.pressButton('inr.addAnother');
  await saveResult(app, { inr: '3', date: '2026-12-31' });
  await expect(findTtrTile(app)).toContainText('100%');

  await app.openTab('history');
  await app.pressRow(/^INR 3\.0/);
  await saveResult(app, { inr: '4.0' });
  await expect(page.getByRole('button', { name: /^INR 4\.0/ })).toBeVisible();
  await page.reload();

  await expect(findTtrTile(app)).toContainText('50%');
});

test('a new plan lets one tap log the dose, which survives a reload', async ({
  page,
}) => {
  const app = await openApp(page, { scenario: 'empty' });
  await app.pressButton('home.addPlan');
  await app.fillField('plan.everyDay', '3,75');
  await app.pressButton('plan.save');
  await app.pressButton('plan.reviewConfirm');
  await app.pressButton('home.markAsTaken');
  await expect(app.findText('common.undo')).toBeVisible();
  await page.reload();

  await expect(
    page.getByRole('button', { name: 'Today: Taken, 3.75 mg' }),
  ).toBeVisible();
});

test('a chosen language survives a reload', async ({ page }) => {
  const app = await openApp(page, { scenario: 'typical' });
  await app.openSetting('settings.language');
  await page.getByRole('radio', { name: 'Polski' }).click();
  await expect(page.getByRole('heading', { name: 'Język' })).toBeVisible();
  await page.reload();

  await expect(page.getByText('2,4', { exact: true })).toBeVisible();
});

test('deleted data stays deleted after a reload', async ({ page }) => {
  const app = await openApp(page, { scenario: 'typical' });
  await app.openSetting('deleteAll.title');
  await page.getByRole('textbox').fill(' delete ');
  await app.pressButton('deleteAll.confirm');
  await expect(app.findText('deleteAll.deleted')).toBeVisible();
  await page.reload();

  await expect(app.findText('onboarding.welcome')).toBeVisible();
});

test('a saved reminder appears among the scheduled notifications', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1100, height: 900 });
  const app = await openApp(page, { scenario: 'empty' });
  await app.openTab('reminders');
  await app.pressButton('reminders.add');
  await app.pressRow(/^Time:/);
  await app.fillPicker('08:00');
  await app.pressButton('reminders.save');

  await expect(page.getByRole('complementary')).toContainText(
    '2027-01-11 08:00 daily',
  );
});
