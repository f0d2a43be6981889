import type { Page } from '@playwright/test';
import { expect, getButton, openScenario, test } from './support/fixtures';
import { pauseClock, startRound } from './support/roundPlayer';

async function startLevel(page: Page, level: number) {
  // Without entrance animations, every piece is at its final position from the first frame.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openScenario(page, 'all-open', { level });
  const { driver } = await startRound(page, 'odd-even');
  await pauseClock(page);
  return driver;
}

test.describe('Duck Ferry', () => {
  test('one sweep across the bank boards several ducks', async ({ page }) => {
    const driver = await startLevel(page, 2);

    await driver.touchPath(
      /^Bank/,
      [0.1, 0.25, 0.4, 0.55, 0.7, 0.85].map((x) => ({ x, y: 0.5 })),
    );

    await expect(page.getByLabel(/^Ferry: [2-9] pairs/)).toBeVisible();
  });

  test('dragging lays out seats on a raft', async ({ page }) => {
    const driver = await startLevel(page, 3);

    await driver.touchPath(
      /^Top raft/,
      [0.1, 0.5].map((x) => ({ x, y: 0.5 })),
    );

    await expect(getButton(page, 'Top raft: 3 seats')).toBeVisible();
  });

  test('a swipe sends the front duck to a dock', async ({ page }) => {
    const driver = await startLevel(page, 4);

    await driver.dragElement(/in front$/, 'Even dock');

    await expect(getButton(page, /at the even dock$/)).toBeVisible();
  });
});
