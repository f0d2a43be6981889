import type { Page } from '@playwright/test';
import type { SkillId } from '../../../src/data/skills';
import type { Label } from '../../games/gameSpec';
import { openScenario } from './fixtures';
import { pauseClock, startRound } from './roundPlayer';

/** Plays a level-1 round until an item has the control with `label`, then pauses the clock. */
export async function openControl(page: Page, skillId: SkillId, label: Label) {
  await openScenario(page, 'all-open', { level: 1 });
  const player = await startRound(page, skillId);
  while (!(await page.getByLabel(label).isVisible())) await player.answerItem(true);
  await pauseClock(page);
  return player.driver;
}
