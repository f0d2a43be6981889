import { expectAccessibleScreen } from './support/accessibility';
import { expect, getButton, openScenario, test } from './support/fixtures';
import { openTab } from './support/petHome';
import { openSkill, startRound } from './support/roundPlayer';
import { openTrick } from './support/tricks';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`children's screens are accessible in ${colorScheme} mode`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await openScenario(page, 'first-launch');
    await page.getByLabel('Nickname').fill('Mo');
    await expectAccessibleScreen(page, 'Create your explorer');
    await getButton(page, "Let's go").tap();
    await expectAccessibleScreen(page, 'Map');
    await openSkill(page, 'place-value');
    await expectAccessibleScreen(page, 'Skill Launch');
    await getButton(page, 'Back').tap();

    await (await startRound(page, 'place-value')).answerItem(true);
    await getButton(page, 'Pause').tap();
    await page.clock.runFor(500);
    await expectAccessibleScreen(page, 'Pause');
    await getButton(page, 'Leave').tap();
    await expect(getButton(page, 'Map')).toBeVisible();
    await expectAccessibleScreen(page, 'Results');
    await getButton(page, 'Map').tap();

    await openTab(page, 'Videos');
    await getButton(page, 'Monkeys for a party').tap();
    await expect(getButton(page, 'Pause')).toBeVisible();
    await expectAccessibleScreen(page, 'Video player');
    await getButton(page, 'Back').tap();
    await expectAccessibleScreen(page, 'Videos');
    await openTab(page, 'Speed Tricks');
    await openTrick(page, 'plus-9');
    await expectAccessibleScreen(page, 'Trick lesson');
    await getButton(page, 'Back').tap();
    await expectAccessibleScreen(page, 'Speed Tricks');
  });
}
