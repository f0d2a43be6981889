import { SKILL_IDS } from '../../src/data/skills';
import { repeatAnswer } from '../../dev/scenarios/simulatedChild';
import { expect, expectLargeTouchTargets, openScenario, test } from './support/fixtures';
import { startRound } from './support/roundPlayer';

for (const skillId of SKILL_IDS) {
  test(`${skillId}: a round with one miss, its hint and a second try scores 9 of 10`, async ({ page }) => {
    await openScenario(page, 'all-open');
    const player = await startRound(page, skillId);
    await expectLargeTouchTargets(page);

    await player.answerItem(false);
    await expect(page.getByRole('alert')).toBeVisible();
    await expect(page.getByLabel('Question 1 of 10')).toBeVisible();
    await player.answerItem(true);
    await player.playItems(repeatAnswer(true, 9));

    await expect(page.getByLabel('9 out of 10 right')).toBeVisible();
    await expect(page.getByLabel('You earned 9 coins and 0 gems')).toBeVisible();
  });
}
