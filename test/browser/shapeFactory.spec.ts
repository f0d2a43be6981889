import { expect, getButton, test } from './support/fixtures';
import { openQuestion } from './support/questionFinder';
import { pauseClock } from './support/roundPlayer';

test('Shape Factory: the belt carries a shape to the right', async ({ page }) => {
  const driver = await openQuestion(page, 'shapes', 1, /Sort/);
  await pauseClock(page);
  const getLeft = async () => (await getButton(page, /^Shape 1/).boundingBox()).x;
  const initialLeft = await getLeft();

  await driver.advanceTime(1000);

  expect(await getLeft()).toBeGreaterThan(initialLeft);
});

test('Shape Factory: a shape is dragged from the belt into a bin', async ({ page }) => {
  const driver = await openQuestion(page, 'shapes', 1, /Sort/);
  await pauseClock(page);

  await driver.dragElement(/^Shape 1/, /^Bin/);

  await expect(getButton(page, /^Take shape 1 out/)).toBeVisible();
});

test('Shape Factory: tracing over pegs stretches the band', async ({ page }) => {
  const driver = await openQuestion(page, 'shapes', 2, /^Build/);

  await driver.touchPath(/^Pegboard/, [
    { x: 0.1, y: 0.1 },
    { x: 0.5, y: 0.1 },
    { x: 0.9, y: 0.1 },
    { x: 0.5, y: 0.9 },
  ]);

  await expect(getButton(page, 'Pegboard: 3 sides and 3 angles')).toBeVisible();
});
