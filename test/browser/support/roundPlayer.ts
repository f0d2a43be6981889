import type { Page } from '@playwright/test';
import { getSkill, type SkillId } from '../../../src/data/skills';
import { loadGameSpec, type GameSpec } from '../../games/gameSpec';
import { createBrowserDriver } from './browserDriver';
import { expect, getButton } from './fixtures';

/** Longer than the guessing threshold, so that answers earn coins. */
const THINKING_TIME_MS = 800;

export async function openSkill(page: Page, skillId: SkillId) {
  await getButton(page, new RegExp(`^${getSkill(skillId).name},`)).tap();
}

/** Fast-forwards to the next point where the round waits for the child, or to the end of the round. */
export async function waitForInput(page: Page) {
  const isWaiting = () =>
    !document.querySelector('[aria-label="Play area"][aria-busy="true"]') ||
    Boolean(document.querySelector('[aria-label="Next"]'));
  for (let attempt = 0; !(await page.evaluate(isWaiting)); attempt++) {
    if (attempt > 60) throw new Error('The round did not open input');
    await page.clock.fastForward(400);
  }
}

/** Stops the page's clock, so that game time does not depend on how fast the test machine is. */
export async function pauseClock(page: Page) {
  await expect(async () =>
    page.clock.pauseAt((await page.evaluate(() => Date.now())) + THINKING_TIME_MS),
  ).toPass({ intervals: [0] });
}

export async function createRoundPlayer(page: Page, spec: GameSpec) {
  await expect(page.getByRole('button', { name: 'Hint' })).toBeVisible();
  const driver = await createBrowserDriver(page);
  await waitForInput(page);

  /** `onCommitted` runs while the answer is still playing out. */
  async function answerItem(isCorrect: boolean, onCommitted = async () => {}) {
    await pauseClock(page);
    await spec.playItem(driver, isCorrect);
    await expect(page.getByLabel('Play area')).toHaveAttribute('aria-busy', 'true');
    await onCommitted();
    await waitForInput(page);
    await page.clock.resume();
  }

  /** Plays one item per entry; a miss is corrected on the second try. */
  async function playItems(firstTries: boolean[]) {
    for (const isCorrect of firstTries) {
      await answerItem(isCorrect);
      if (!isCorrect) await answerItem(true);
    }
  }

  async function leaveRound() {
    await getButton(page, 'Pause').tap();
    await getButton(page, 'Leave').tap();
  }

  return { driver, answerItem, playItems, leaveRound };
}

/** Goes from the Map to the first question of `skillId`. */
export async function startRound(page: Page, skillId: SkillId) {
  await openSkill(page, skillId);
  await getButton(page, 'Play').tap();
  return createRoundPlayer(page, loadGameSpec(skillId));
}
