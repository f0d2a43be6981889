import { expect, getButton, openScenario, test } from '../browser/support/fixtures';
import { enterAirplaneMode } from '../browser/support/network';
import { createContactSheet, VIEWPORTS } from './contactSheet';

for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
  test(`videos-${sizeName}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    const { addScreenshot, writeSheets } = createContactSheet(page, `videos-${sizeName}`);
    await openScenario(page, 'new-explorer');
    await page.getByRole('tab', { name: 'Videos' }).tap();
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await expect(getButton(page, 'Monkeys for a party')).toBeVisible();
      await addScreenshot(`list-${colorScheme}`);
      await getButton(page, 'Monkeys for a party').tap();
      await expect(page.getByText('0:30', { exact: true })).toBeVisible();
      await addScreenshot(`player-${colorScheme}`);
      await getButton(page, 'Back').tap();
    }
    await enterAirplaneMode(page);
    await expect(page.getByText('Videos need internet')).toBeVisible();
    await addScreenshot('offline');
    await writeSheets();
  });
}
