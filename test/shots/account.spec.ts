import { SimulatedChild } from '../../dev/scenarios/simulatedChild';
import { openAccount, openAccountAtFirstLaunch } from '../browser/support/account';
import { expect, getButton, openScenario, openWithChildren, test } from '../browser/support/fixtures';
import { enterAirplaneMode } from '../browser/support/network';
import { createContactSheet, VIEWPORTS } from './contactSheet';
import { storeSampleAccount } from './sampleAccount';

for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test(`account-${sizeName}-${colorScheme}`, async ({ page }) => {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      const { addScreenshot, writeSheets } = createContactSheet(page, `account-${sizeName}-${colorScheme}`);

      await openScenario(page, 'first-launch');
      await expect(getButton(page, 'Grown-ups: sign in')).toBeVisible();
      await addScreenshot('first-launch');
      await openAccountAtFirstLaunch(page);
      await expect(getButton(page, 'Sign in with Apple')).toBeVisible();
      await addScreenshot('guest');

      await openWithChildren(
        page,
        new SimulatedChild('Mo', 'fox', 1),
        new SimulatedChild('Zoë', 'unicorn', 2),
      );
      await page.evaluate(storeSampleAccount);
      await enterAirplaneMode(page);
      await page.reload();
      await openAccount(page);
      for (const label of ['Delete Account', 'Continue']) {
        await getButton(page, label).tap();
        await page.clock.runFor(1000);
        await addScreenshot('confirmation');
      }
      await getButton(page, 'Delete forever').tap();
      await expect(page.getByRole('alert')).toBeVisible();
      await addScreenshot('signed-in-offline');
      await writeSheets();
    });
  }
}
