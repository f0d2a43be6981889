import { expect, openScenario, test } from './support/fixtures';
import { startRound } from './support/roundPlayer';

test('regrouping: dragging a wagon to the site transfers its load', async ({ page }) => {
  await openScenario(page, 'all-open');
  const { driver } = await startRound(page, 'regrouping');
  const wagonLabel = /^(Add|Take away) \d ten/;

  await driver.dragElement(wagonLabel, /^Site: \d+ ten/);

  await expect(page.getByLabel(wagonLabel)).toBeHidden();
});
