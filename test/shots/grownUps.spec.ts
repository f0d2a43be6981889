import { test } from '../browser/support/fixtures';
import { visitGrownUpsScreens } from '../browser/support/grownUpsTour';
import { createContactSheet, VIEWPORTS } from './contactSheet';

// Sections below the first screenful that get a screenshot of their own.
const SECTIONS_BY_SCREEN = {
  dashboard: ['Practice next', 'Working on this at school', 'Times-table facts'],
  'dashboard-empty': ['Mastery by chapter', 'Recent sessions'],
  'skill-detail': ['What we noticed'],
  settings: ['About'],
};

for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
  for (const colorScheme of ['light', 'dark'] as const) {
    const sheetName = `grown-ups-${sizeName}-${colorScheme}`;
    test.describe(() => {
      test.use({ viewport, colorScheme });
      test(sheetName, async ({ page }) => {
        const { addScreenshot, writeSheets } = createContactSheet(page, sheetName);
        await visitGrownUpsScreens(page, async (screenName) => {
          await addScreenshot(screenName);
          for (const name of SECTIONS_BY_SCREEN[screenName] ?? []) {
            await page.getByRole('region', { name }).evaluate((section) => section.scrollIntoView());
            await addScreenshot(screenName);
          }
        });
        await writeSheets();
      });
    });
  }
}
