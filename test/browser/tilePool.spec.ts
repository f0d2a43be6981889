import { expect, getButton, test } from './support/fixtures';
import { openQuestion } from './support/questionFinder';

const TOP_ROW_SWEEP = [
  { x: 0.05, y: 0.1 },
  { x: 0.95, y: 0.1 },
];

test('Tile Pool: one fast sweep tiles a whole row', async ({ page }) => {
  const driver = await openQuestion(page, 'area', 4, /^Make/);

  await driver.touchPath(/^Floor/, TOP_ROW_SWEEP);

  await expect(getButton(page, /6 tiles laid/)).toBeVisible();
});

test('Tile Pool: a swipe across the pool adds a rope', async ({ page }) => {
  const driver = await openQuestion(page, 'area', 2, /^Rope/);

  await driver.touchPath(/^Floor/, TOP_ROW_SWEEP);

  await expect(getButton(page, /Ropes make 2 rows and 1 column/)).toBeVisible();
});
