import { expect, getButton, openScenario, test } from './support/fixtures';
import { pauseClock, startRound } from './support/roundPlayer';

test('Array Garden: dragging across the field plants a bed', async ({ page }) => {
  await openScenario(page, 'all-open', { level: 1 });
  const { driver } = await startRound(page, 'arrays');
  await pauseClock(page);

  await driver.touchPath('Garden: empty', [
    { x: 0.1, y: 0.1 },
    { x: 0.7, y: 0.5 },
  ]);

  await expect(getButton(page, 'Garden: 3 rows of 4')).toBeVisible();
});
