import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, expectLargeTouchTargets } from './fixtures';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

export async function expectAccessibleScreen(page: Page, screenName: string) {
  // Contrast is measured after entrance animations, not halfway through a fade.
  await page.evaluate(() =>
    document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations !== Infinity)
      .forEach((animation) => animation.finish()),
  );
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_TAGS).analyze();
  const summaries = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(summaries, screenName).toEqual([]);
  await expectLargeTouchTargets(page);
}
