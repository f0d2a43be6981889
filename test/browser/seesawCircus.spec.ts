import { listBallLabels } from '../games/compare/spec';
import { expect, openScenario, test } from './support/fixtures';
import { startRound } from './support/roundPlayer';

test('Seesaw Circus: dragging the right ball to the seesaw answers the item', async ({ page }) => {
  await openScenario(page, 'all-open', { level: 1 });
  const { driver } = await startRound(page, 'compare');

  const [ballLabel] = await listBallLabels(driver, true);
  await driver.dragElement(ballLabel, /^In the hoop/);
  await driver.tapElement('Pull the pin!');

  await expect(page.getByLabel('Question 2 of 10')).toBeVisible();
});

test('Seesaw Circus: dragging a prop onto the right seat tips that side down', async ({ page }) => {
  await openScenario(page, 'all-open', { level: 1 });
  const { driver } = await startRound(page, 'weight');

  await driver.dragElement(/^Weigh the/, /^On the right/);

  await expect(page.getByLabel('The seesaw is down on the right')).toBeVisible();
});
