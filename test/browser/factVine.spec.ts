import { expect, getButton, openScenario, test } from './support/fixtures';
import { startRound } from './support/roundPlayer';

test('fact-families: a dragged seed lands in the slot under the finger', async ({ page }) => {
  await openScenario(page, 'all-open', { level: 2 });
  const { driver } = await startRound(page, 'fact-families');
  await driver.dragElement(/^Plant \d/, 'Leaf 4, result: empty');
  await expect(getButton(page, /^Leaf 4, result: \d+\. Take it back/)).toBeVisible();
});
