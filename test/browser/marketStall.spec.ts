import { expect, test } from './support/fixtures';
import { openQuestion } from './support/questionFinder';
import { pauseClock } from './support/roundPlayer';

test('a coin dragged from the drawer lands on the counter', async ({ page }) => {
  const driver = await openQuestion(page, 'shopping', 1, /Pay the exact/);
  await pauseClock(page);

  await driver.dragElement('Add a dime', /^Counter/);

  await expect(page.getByLabel('Counter: 1 dime')).toBeVisible();
});
