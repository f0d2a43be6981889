import { expect, getButton, openScenario, test } from './support/fixtures';
import { pauseClock, startRound } from './support/roundPlayer';

async function startPausedRound(page) {
  await openScenario(page, 'all-open', { level: 2 });
  const { driver } = await startRound(page, 'add-facts');
  await pauseClock(page);
  return driver;
}

async function measureCoinTravel(page) {
  const driver = await startPausedRound(page);
  const coin = getButton(page, /^Grab coin/).first();
  const start = await coin.boundingBox();
  await driver.advanceTime(1000);
  const end = await coin.boundingBox();
  return Math.hypot(end.x - start.x, end.y - start.y);
}

test('add-facts: coins travel along the belt', async ({ page }) => {
  expect(await measureCoinTravel(page)).toBeGreaterThan(20);
});

test('add-facts: coins stand still with Reduce Motion on', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  expect(await measureCoinTravel(page)).toBe(0);
});

test('add-facts: a coin dragged to the cart fills its empty slot', async ({ page }) => {
  const driver = await startPausedRound(page);
  await driver.dragElement(/^Grab coin/, 'Cart: empty spot');
  await expect(getButton(page, /^Put back coin/)).toBeVisible();
});
