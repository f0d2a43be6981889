import { readSaw } from '../games/length/spec';
import { expect, test } from './support/fixtures';
import { openQuestion } from './support/questionFinder';

/** As a fraction of the scene's width. */
const INCH = 28 / 360;

test('Bridge Builder: dragging the ruler 1 inch left puts its 1 at the start of the gap', async ({
  page,
}) => {
  const driver = await openQuestion(page, 'length', 1, /inches/);
  await driver.tapElement(/^Ruler/);
  await expect(page.getByLabel('The gap goes from mark 0')).toBeVisible();

  await driver.touchPath(/^Ruler/, [
    { x: 0.6, y: 0.5 },
    { x: 0.6 - 1.3 * INCH, y: 0.7 },
  ]);

  await expect(page.getByLabel('The gap goes from mark 1')).toBeVisible();
});

test('Bridge Builder: a dragged saw snaps to the nearest inch', async ({ page }) => {
  const driver = await openQuestion(page, 'length', 1, /inches/);
  const boardStart = 26 / 360;

  await driver.touchPath(/^Saw/, [
    { x: boardStart, y: 0.5 },
    { x: boardStart + 4.6 * INCH, y: 0.2 },
  ]);

  await expect.poll(() => readSaw(driver)).toBe(5);
});
