import type { Page } from '@playwright/test';
import { SKILL_IDS } from '../../src/data/skills';
import { createRandom } from '../../src/engine/random';
import { expect, getButton, openScenario, test } from './support/fixtures';
import { openSettings } from './support/gate';
import { openTab } from './support/petHome';
import { startRound } from './support/roundPlayer';

const GAME_GESTURE_COUNT = 70;
const SCREEN_GESTURE_COUNT = 120;
const EXIT_LABELS = /^(Leave|Cancel|Keep going|Back|Pause|Map)$/;

// A browser rejects play() when the element is paused or removed first; a phone's player has no such promise.
test.use({ expectedProblems: /play\(\) request was interrupted/, viewport: { width: 360, height: 640 } });

/** Half of the gestures start on a control and half anywhere. One in five is a drag. */
async function performRandomGestures(page: Page, seed: number, gestureCount: number) {
  // Otherwise Chromium treats a horizontal drag as its own back gesture.
  await page.addStyleTag({ content: 'html, body { overscroll-behavior: none }' });
  const random = createRandom(seed);
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const pickPoint = () => ({ x: random.pickInteger(0, 359), y: random.pickInteger(0, 639) });
  const headings = new Set<string>();

  for (let count = 0; count < gestureCount; count += 5) {
    const { centers, titles } = await page.evaluate(() => ({
      titles: [...document.querySelectorAll('[role="heading"]')].map(({ textContent }) => textContent),
      centers: [...document.querySelectorAll('[role="button"]')]
        .map((element) => element.getBoundingClientRect())
        .map(({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 }))
        .filter(({ x, y }) => x > 0 && x < 360 && y > 60 && y < 640),
    }));
    titles.forEach((title) => headings.add(title));
    for (const isDrag of [false, false, false, false, true]) {
      const start = centers.length > 0 && random.pickBoolean() ? random.pickElement(centers) : pickPoint();
      await Promise.all([
        sendTouch('touchStart', start),
        isDrag && sendTouch('touchMove', pickPoint()),
        sendTouch('touchEnd'),
      ]);
    }
    await page.clock.fastForward(1500);
  }
  return [...headings];
}

async function expectExitToTabs(page: Page) {
  await expect(async () => {
    const dialog = page.getByRole('dialog');
    const scope = (await dialog.count()) > 0 ? dialog.last() : page;
    const exitButton = scope.getByRole('button', { name: EXIT_LABELS }).first();
    if (await exitButton.isVisible()) await exitButton.tap({ timeout: 2000 });
    expect(await page.getByRole('tab', { name: 'Map' }).or(getButton(page, "Let's go")).isVisible()).toBe(
      true,
    );
  }).toPass({ intervals: [200], timeout: 40_000 });
}

SKILL_IDS.forEach((skillId, seed) => {
  test(`${skillId}: random input causes no error and no dead end`, async ({ page }) => {
    await openScenario(page, 'all-open', { level: 5 });
    await startRound(page, skillId);
    await performRandomGestures(page, seed, GAME_GESTURE_COUNT);
    await expectExitToTabs(page);
  });
});

['Map', 'Speed Tricks', 'Videos', 'Pet Home'].forEach((tabName, seed) => {
  test(`random input from ${tabName} causes no error and no dead end`, async ({ page }) => {
    await openScenario(page, 'one-month');
    await openTab(page, tabName);
    await performRandomGestures(page, seed, SCREEN_GESTURE_COUNT);
    await expectExitToTabs(page);
  });
});

test('random input behind the gate causes no error and no dead end', async ({ page }) => {
  await openScenario(page, 'one-month');
  await openSettings(page);
  await performRandomGestures(page, 1, SCREEN_GESTURE_COUNT);
  await expectExitToTabs(page);
});

test('random input does not get past the gate', async ({ page }) => {
  await openScenario(page, 'one-month');
  await getButton(page, 'Grown-ups').tap();
  await expect(getButton(page, 'Continue')).toBeVisible();

  const headings = await performRandomGestures(page, 1, SCREEN_GESTURE_COUNT);

  expect(headings).toContain('For grown-ups');
  expect(headings).not.toContain('Progress');
});
