import { expect, openScenario, test } from './support/fixtures';
import { startRound } from './support/roundPlayer';

test('stories: a dragged card lands in the slot that it is dropped on', async ({ page }) => {
  await openScenario(page, 'all-open');
  const { driver } = await startRound(page, 'stories');

  await driver.dragElement('Mystery card', 'Empty number space 2');

  await expect(page.getByLabel('Your sentence: blank blank ? = blank')).toBeVisible();
});
