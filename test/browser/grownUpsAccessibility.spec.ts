import { AxeBuilder } from '@axe-core/playwright';
import { expect, expectLargeTouchTargets, test } from './support/fixtures';
import { visitGrownUpsScreens } from './support/grownUpsTour';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

for (const colorScheme of ['light', 'dark'] as const) {
  test(`grown-ups' screens are accessible in ${colorScheme} mode`, async ({ page }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await visitGrownUpsScreens(page, async (screenName) => {
      const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
      const summaries = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      expect.soft(summaries, screenName).toEqual([]);
      await expectLargeTouchTargets(page);
    });
  });
}
