import { expectAccessibleScreen } from './support/accessibility';
import { test } from './support/fixtures';
import { visitGrownUpsScreens } from './support/grownUpsTour';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`grown-ups' screens are accessible in ${colorScheme} mode`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await visitGrownUpsScreens(page, (screenName) => expectAccessibleScreen(page, screenName));
  });
}
