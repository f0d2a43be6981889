import { SKILL_IDS } from '../../src/data/skills';
import { execFileSync } from 'node:child_process';
import { installAudioDoubles } from '../browser/support/audioDoubles';
import { expect, expectLargeTouchTargets, getButton, openScenario, test } from '../browser/support/fixtures';
import { startRound, waitForInput } from '../browser/support/roundPlayer';
import { createContactSheet, VIEWPORTS } from './contactSheet';

/** Returns the number of kinds at each of levels 1 to 4. */
function countKinds(skillId: string) {
  const output = execFileSync(
    'node',
    ['--import', 'tsx', 'scripts/printItems.ts', '--skill', skillId, '--count', '5'],
    { encoding: 'utf8' },
  );
  const items = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  return [1, 2, 3, 4].map(
    (level) => new Set(items.filter((item) => item.level === level).map(({ kind }) => kind)).size,
  );
}

for (const skillId of SKILL_IDS) {
  for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
    test(`${skillId}-${sizeName}`, async ({ page }) => {
      await page.setViewportSize(viewport);
      // With a voice, the speaker button narrows the question as it does on a phone.
      await installAudioDoubles(page);
      const { addScreenshot, writeSheets } = createContactSheet(page, `${skillId}-${sizeName}`);
      // The small phone shows every kind, the tall phone every miss, and the tablet every level.
      const itemCounts = sizeName === 'small' ? [...countKinds(skillId), 1] : [1, 1, 1, 1, 1];

      for (const [levelIndex, itemCount] of itemCounts.entries()) {
        const level = levelIndex + 1;
        await openScenario(page, 'all-open', { level, seed: process.env.SEED ?? 1 });
        const player = await startRound(page, skillId);
        if (sizeName === 'phone' && level < 5) {
          await player.answerItem(false, () => addScreenshot(`level-${level}-wrong`));
          await player.answerItem(false);
          await getButton(page, 'Next').tap();
          await addScreenshot(`level-${level}-solution`);
          while (await getButton(page, 'Next').isVisible()) await getButton(page, 'Next').tap();
          await waitForInput(page);
        }
        for (let index = 0; index < itemCount; index++) {
          await addScreenshot(`level-${level}-asking`);
          await expectLargeTouchTargets(page);
          await player.answerItem(true, async () => {
            await addScreenshot(`level-${level}-right`);
            await expect(page.getByRole('alert')).toBeHidden();
          });
        }
      }
      await writeSheets();
    });
  }
}
