import { readJugs } from '../games/capacity/spec';
import { expect, test } from './support/fixtures';
import { openQuestion } from './support/questionFinder';
import { pauseClock } from './support/roundPlayer';

test('Potion Pour: a hold keeps pouring until the finger lifts', async ({ page }) => {
  const driver = await openQuestion(page, 'capacity', 2, /^Pour/);
  await pauseClock(page);

  await driver.touchPath('Pour in', [{ x: 0.5, y: 0.5 }], 1400);
  await driver.advanceTime(2000);

  expect(await readJugs(driver)).toEqual([{ step: 1, amount: 3 }]);
});

test('Potion Pour: a bottle can be dragged onto the rack', async ({ page }) => {
  const driver = await openQuestion(page, 'capacity', 2, /bottles/);

  await driver.dragElement('Bottle for 5 liters', /^Bottles/);

  await expect(page.getByLabel('Bottles, in liters: 5')).toBeVisible();
});
