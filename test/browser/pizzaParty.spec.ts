import { expect, getButton, test } from './support/fixtures';
import { openQuestion } from './support/questionFinder';

test('Pizza Party: a swipe cuts the pizza', async ({ page }) => {
  const driver = await openQuestion(page, 'fractions', 1, /^Cut/);

  await driver.touchPath(/pizza: in one piece/, [
    { x: 0.1, y: 0.47 },
    { x: 0.9, y: 0.54 },
  ]);

  await expect(getButton(page, /pizza: 2 equal pieces/)).toBeVisible();
});

test('Pizza Party: a pizza is dragged to the second plate', async ({ page }) => {
  const driver = await openQuestion(page, 'fractions', 1, /^Serve/);

  await driver.dragElement(/^Pizza 1/, /^Order 2/);

  await expect(getButton(page, /^Pizza 1.*on plate 2/)).toBeVisible();
});
