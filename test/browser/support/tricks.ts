import type { Page } from '@playwright/test';
import { TRICK_TITLES, type TrickId } from '../../../src/data/tricks';
import { createTrickSpec } from '../../games/tricks/spec';
import { expect, getButton, openScenario } from './fixtures';
import { createRoundPlayer, waitForInput } from './roundPlayer';

export async function openTricksTab(page: Page) {
  await openScenario(page, 'new-explorer');
  await page.getByRole('tab', { name: 'Speed Tricks' }).tap();
}

export async function openTrick(page: Page, trickId: TrickId) {
  await getButton(page, new RegExp(`^${TRICK_TITLES[trickId]},`)).tap();
  await expect(getButton(page, 'Next')).toBeVisible();
}

/** Taps Next until it is gone, and returns the messages that were shown with it. */
export async function readSteps(page: Page) {
  const messages = [];
  while (await getButton(page, 'Next').isVisible()) {
    messages.push(await page.getByRole('alert').textContent());
    await getButton(page, 'Next').tap();
  }
  return messages;
}

export async function finishReplay(page: Page) {
  await readSteps(page);
  await waitForInput(page);
}

/** Goes from any step of the explanation to the first question. */
export async function startPractice(page: Page, trickId: TrickId) {
  await readSteps(page);
  await getButton(page, 'Play').tap();
  return createRoundPlayer(page, createTrickSpec(trickId));
}
