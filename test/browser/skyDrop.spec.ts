import { findRaftPoint } from '../games/number-line/spec';
import { expect, openScenario, test } from './support/fixtures';
import { startRound } from './support/roundPlayer';

test('Sky Drop: dragging the parachute over the right raft answers the item', async ({ page }) => {
  await openScenario(page, 'all-open');
  const { driver } = await startRound(page, 'number-line');

  await driver.touchPath('Steer the parachute', [{ x: 0.02, y: 0.3 }, await findRaftPoint(driver, true)]);
  await driver.tapElement('Drop!');

  await expect(page.getByLabel('Question 2 of 10')).toBeVisible();
});
