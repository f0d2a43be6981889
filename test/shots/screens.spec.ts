import { repeatAnswer } from '../../dev/scenarios/simulatedChild';
import { expect, getButton, openScenario, test } from '../browser/support/fixtures';
import { createRoundPlayer, openSkill } from '../browser/support/roundPlayer';
import { loadGameSpec } from '../games/gameSpec';
import { createContactSheet, VIEWPORTS } from './contactSheet';

for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test(`journey-${sizeName}-${colorScheme}`, async ({ page }) => {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      const { addScreenshot, writeSheets } = createContactSheet(page, `journey-${sizeName}-${colorScheme}`);

      await openScenario(page, 'first-launch');
      await page.getByLabel('Nickname').fill('Mo');
      await page.getByRole('radio', { name: 'Fox' }).tap();
      await addScreenshot('create-explorer');
      await getButton(page, "Let's go").tap();
      await expect(page.getByRole('heading', { name: /^Geometry/ })).toBeAttached();
      await addScreenshot('map');
      await getButton(page, /^Fact Families/).scrollIntoViewIfNeeded();
      await addScreenshot('map-locked');
      await openSkill(page, 'place-value');
      await expect(page.getByText('Build numbers to 50')).toBeVisible();
      await addScreenshot('skill-launch');
      await getButton(page, 'Show me').tap();
      await getButton(page, 'Next').tap();
      await addScreenshot('lesson');
      while (await getButton(page, 'Next').isVisible()) await getButton(page, 'Next').tap();
      await getButton(page, 'Play').tap();
      const player = await createRoundPlayer(page, loadGameSpec('place-value'));
      await player.playItems(repeatAnswer(true, 9));
      await addScreenshot('game');
      await getButton(page, 'Pause').tap();
      await page.clock.runFor(400);
      await addScreenshot('pause');
      await getButton(page, 'Keep playing').tap();
      await expect(page.getByRole('dialog')).toBeHidden();
      await player.answerItem(true);
      await expect(page.getByText('10 coins')).toBeVisible();
      await addScreenshot('results');
      await openScenario(page, 'one-month');
      await expect(page.getByRole('heading', { name: /^Geometry/ })).toBeAttached();
      await page.waitForLoadState('networkidle');
      await addScreenshot('map-one-month');
      await writeSheets();
    });
  }
}
