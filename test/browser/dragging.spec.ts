import type { Page } from '@playwright/test';
import { expect, openScenario, test } from './support/fixtures';
import { startRound } from './support/roundPlayer';

async function openBuildItem(page: Page) {
  await openScenario(page, 'new-explorer');
  const player = await startRound(page, 'place-value');
  while (!(await player.driver.readQuestion()).includes('Build')) await player.answerItem(true);
  const block = page.getByLabel('Add a ten');
  return { driver: player.driver, block, restingBounds: await block.boundingBox() };
}

test('a block dragged onto the site is added', async ({ page }) => {
  const { driver } = await openBuildItem(page);

  await driver.dragElement('Add a ten', 'Site: 0 tens');

  await expect(page.getByLabel('Site: 1 ten')).toBeVisible();
});

test('a block dragged to the edge of the screen springs back', async ({ page }) => {
  const { driver, block, restingBounds } = await openBuildItem(page);

  await driver.touchPath('Add a ten', [
    { x: 0.5, y: 0.5 },
    { x: 0, y: 2 },
  ]);

  await expect.poll(() => block.boundingBox()).toEqual(restingBounds);
  await expect(page.getByLabel('Site: 0 tens')).toBeVisible();
});

test('a second finger cancels a drag, and the block springs back', async ({ page }) => {
  const { block, restingBounds } = await openBuildItem(page);
  const session = await page.context().newCDPSession(page);
  const start = { id: 0, x: restingBounds.x + 40, y: restingBounds.y + 30 };
  const overSite = { ...start, y: start.y - 120 };

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (const point of [{ ...start, y: start.y - 60 }, overSite]) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await expect.poll(async () => (await block.boundingBox()).y).toBeLessThan(restingBounds.y - 100);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [overSite, { ...overSite, id: 1, x: overSite.x + 30 }],
  });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(() => block.boundingBox()).toEqual(restingBounds);
  await expect(page.getByLabel('Site: 0 tens')).toBeVisible();
});
