import { expect, test } from '@playwright/test';
import openApp from './openApp';

const DRAG_STEP_COUNT = 10;

test.use({ hasTouch: true });

async function dragFinger(page, from, to) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await sendTouch('touchStart', [from]);
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    const fraction = step / DRAG_STEP_COUNT;
    await sendTouch('touchMove', [
      {
        x: from.x + (to.x - from.x) * fraction,
        y: from.y + (to.y - from.y) * fraction,
      },
    ]);
  }
  await sendTouch('touchEnd', []);
}

async function openChart(page) {
  await page.setViewportSize({ width: 390, height: 600 });
  const app = await openApp(page, { scenario: 'typical' });
  await app.openTab('trends');
  const chart = page.getByRole('img', { name: /^Chart for/ });
  return { chart, box: await chart.boundingBox() };
}

test('dragging sideways on the chart selects the result under the finger', async ({
  page,
}) => {
  const { box } = await openChart(page);
  const y = box.y + 60;

  await dragFinger(page, { x: box.x + 300, y }, { x: box.x + 96, y });

  await expect(page.getByText('INR 3.4')).toBeVisible();
});

test('dragging upwards on the chart scrolls the page', async ({ page }) => {
  const { chart, box } = await openChart(page);
  const x = box.x + 150;

  await dragFinger(page, { x, y: box.y + 200 }, { x, y: box.y + 20 });

  await expect
    .poll(async () => (await chart.boundingBox()).y)
    .toBeLessThan(box.y - 100);
});

test('a double tap on yesterday’s button leaves today’s dose unlogged', async ({
  page,
}) => {
  const app = await openApp(page, {
    scenario: 'yesterdayNotLogged',
    now: '2027-01-10T00:20:00Z',
  });
  const box = await app
    .findControl('button', 'home.markYesterdayAsTaken')
    .boundingBox();
  const tapButton = () =>
    page.touchscreen.tap(box.x + box.width - 20, box.y + box.height - 4);

  await tapButton();
  await expect(app.findText('common.undo')).toBeVisible();
  await tapButton();
  await page.reload();

  await expect(
    page.getByRole('button', { name: 'Today: Not logged' }),
  ).toBeVisible();
});

test('the focused field and Save stay in view when a keyboard takes the lower half', async ({
  page,
}) => {
  const app = await openApp(page, { scenario: 'typical' });
  await app.pressButton('inr.log');
  const noteField = app.findControl('textbox', 'common.note');
  await noteField.click();

  await page.setViewportSize({ width: 390, height: 420 });

  await expect(noteField).toBeInViewport({ ratio: 1 });
  await expect(app.findControl('button', 'inr.save')).toBeInViewport({
    ratio: 1,
  });
});
