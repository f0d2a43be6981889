import type { Page } from '@playwright/test';
import { expect, expectLargeTouchTargets, getButton, openScenario, test } from './support/fixtures';
import { startRound } from './support/roundPlayer';

const STROKE_START = { x: 100, y: 380 };
const STROKE_END = { x: 220, y: 460 };

function getStrokes(page: Page) {
  return page.getByLabel('Scratchpad paper').locator('path[stroke-linecap="round"]');
}

async function drawStroke(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [STROKE_START] });
  await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [STROKE_END] });
  // Chromium swallows the tap that follows a fling.
  await page.waitForTimeout(100);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function openWithStroke(page: Page) {
  await openScenario(page, 'all-open');
  const player = await startRound(page, 'stories');
  await getButton(page, 'Scratchpad').tap();
  await getButton(page, 'Blue pen').tap();
  await drawStroke(page);
  await expect(getStrokes(page)).toHaveCount(1);
  return player;
}

test('scratchpad: a stroke is drawn under the finger', async ({ page }) => {
  await openWithStroke(page);
  await expectLargeTouchTargets(page);

  await expect(async () => {
    const { x, y, width, height } = await getStrokes(page).boundingBox();
    expect(x + width / 2).toBeCloseTo((STROKE_START.x + STROKE_END.x) / 2, 0);
    expect(y + height / 2).toBeCloseTo((STROKE_START.y + STROKE_END.y) / 2, 0);
  }).toPass({ timeout: 5000 });
});

test('scratchpad: Undo restores a cleared drawing', async ({ page }) => {
  await openWithStroke(page);

  await getButton(page, 'Clear').tap();
  await expect(getStrokes(page)).toHaveCount(0);
  await getButton(page, 'Undo').tap();

  await expect(getStrokes(page)).toHaveCount(1);
});

test('scratchpad: a drawing lasts until the next question', async ({ page }) => {
  const player = await openWithStroke(page);

  await getButton(page, 'Done').tap();
  await getButton(page, 'Scratchpad').tap();
  await expect(getStrokes(page)).toHaveCount(1);

  await getButton(page, 'Done').tap();
  await player.answerItem(true);
  await getButton(page, 'Scratchpad').tap();
  await expect(page.getByText('Draw with your finger')).toBeVisible();
});
