import type { Page } from '@playwright/test';
import type { SkillId } from '../../../src/data/skills';
import { openScenario } from './fixtures';
import { startRound } from './roundPlayer';

/** Starts a round at `level`, and answers items until a question matches `pattern`. Returns the scene's driver. */
export async function openQuestion(page: Page, skillId: SkillId, level: number, pattern: RegExp) {
  await openScenario(page, 'all-open', { level });
  const { driver, answerItem } = await startRound(page, skillId);
  while (!pattern.test(await driver.readQuestion())) await answerItem(true);
  return driver;
}
