import { findValleyLabel } from '../games/rounding/spec';
import { expect, openScenario, test } from './support/fixtures';
import { startRound } from './support/roundPlayer';

test('Snowball Hills: dragging the sled to the right valley answers the item', async ({ page }) => {
  await openScenario(page, 'all-open', { level: 4 });
  const { driver } = await startRound(page, 'rounding');

  await driver.dragElement('Sled', await findValleyLabel(driver, true));
  await driver.tapElement('Let it roll!');

  await expect(page.getByLabel('Question 2 of 10')).toBeVisible();
});
