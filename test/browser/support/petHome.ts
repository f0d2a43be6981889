import type { Page } from '@playwright/test';
import { repeatAnswer, SimulatedChild } from '../../../dev/scenarios/simulatedChild';
import { SKILL_IDS } from '../../../src/data/skills';
import { openWithChildren } from './fixtures';

/** `coinCount` must be a multiple of 10. No skill is mastered. */
export function createChildWithCoins(coinCount: number, startTime = Date.now() - 3_600_000) {
  const child = new SimulatedChild('Mo', 'fox', startTime);
  for (const skillId of SKILL_IDS.slice(0, coinCount / 10)) child.playRound(skillId, repeatAnswer(true, 10));
  return child;
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).tap();
}

export async function openPetHome(page: Page, child: SimulatedChild) {
  await openWithChildren(page, child);
  await openTab(page, 'Pet Home');
}

export async function openSection(page: Page, name: string) {
  await page.getByRole('radio', { name }).tap();
}
