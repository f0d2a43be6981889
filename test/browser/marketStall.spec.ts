import { expect, test } from './support/fixtures';
import { openControl } from './support/openControl';

test('a coin dragged from the drawer lands on the counter', async ({ page }) => {
  const driver = await openControl(page, 'shopping', 'Pay!');

  await driver.dragElement('Add a dime', /^Counter/);

  await expect(page.getByLabel('Counter: 1 dime')).toBeVisible();
});
