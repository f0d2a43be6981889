import { expect, test } from './support/fixtures';
import { openQuestion } from './support/questionFinder';
import { pauseClock } from './support/roundPlayer';

test('the belt carries its coins along, and moves on after a tap', async ({ page }) => {
  const driver = await openQuestion(page, 'coins', 1, /^Save/);
  await pauseClock(page);
  const coin = page.getByLabel('Add a penny').first();
  await driver.tapElement('Add a penny');
  const initialBounds = await coin.boundingBox();

  await driver.advanceTime(1000);

  expect(Math.abs((await coin.boundingBox()).x - initialBounds.x)).toBeGreaterThan(20);
});

test('with Reduce Motion on, a coin flicked off the belt lands in the bank', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const driver = await openQuestion(page, 'coins', 1, /^Save/);
  await pauseClock(page);

  await driver.dragElement('Add a nickel', /^Piggy bank/);

  await expect(page.getByLabel('Piggy bank: 1 nickel')).toBeVisible();
});
