import { SKILL_IDS } from '../../src/data/skills';
import { loadGameSpec } from '../games/gameSpec';
import { expectAccessibleScreen } from './support/accessibility';
import { expect, getButton, openScenario, test } from './support/fixtures';
import { createRoundPlayer, openSkill } from './support/roundPlayer';

test.use({ viewport: { width: 360, height: 640 } });

for (const skillId of SKILL_IDS) {
  test(`${skillId}: with Reduce Motion on, "Show me" leads into an accessible, playable level 3`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openScenario(page, 'all-open', { level: 3 });
    await openSkill(page, skillId);
    await getButton(page, 'Show me').tap();
    do await getButton(page, 'Next').tap();
    while (await getButton(page, 'Next').isVisible());
    await getButton(page, 'Play').tap();

    const player = await createRoundPlayer(page, loadGameSpec(skillId));
    await player.playItems([true, true]);

    await expect(page.getByLabel('Question 3 of 10')).toBeVisible();
    await expectAccessibleScreen(page, skillId);
  });
}
