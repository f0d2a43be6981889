import type { Page } from '@playwright/test';
import { createSiblings } from '../../../dev/scenarios/siblings';
import { expect, getButton, getVisibleText, openWithChildren } from './fixtures';
import { getGateInput, passGate, submitGateInput } from './gate';

/** Visits every grown-ups' screen and the explorer switcher, calling `onScreen` on each. */
export async function visitGrownUpsScreens(page: Page, onScreen: (name: string) => Promise<void>) {
  const tapButton = (name: string | RegExp) => getButton(page, name).first().tap();

  await openWithChildren(page, ...createSiblings());
  await tapButton(/switch explorer$/);
  await expect(getVisibleText(page, 'Who is playing?')).toBeVisible();
  await onScreen('switch-explorer');
  await tapButton('Back');

  await tapButton('Grown-ups');
  await submitGateInput(page, '1');
  await onScreen('gate');
  await passGate(page);
  await expect(getVisibleText(page, 'Two minutes tonight')).toBeVisible();
  await onScreen('dashboard');
  await tapButton(/^All 22 skills/);
  await onScreen('skill-list');
  await tapButton(/^Hundreds, Tens and Ones/);
  await onScreen('skill-detail');
  await tapButton('Back');
  await tapButton('Back');
  await page.getByRole('tab', { name: /^Maximiliana/ }).tap();
  await onScreen('dashboard-empty');

  await tapButton('Settings');
  await onScreen('settings');
  for (const title of ['Privacy', 'Credits']) {
    await tapButton(new RegExp(`^${title}`));
    await onScreen(title.toLowerCase());
    await tapButton('Back');
  }
  await tapButton(/^Explorers/);
  await onScreen('profiles');
  await tapButton(/^Maximiliana/);
  await onScreen('edit-explorer');
  await tapButton(/^Delete explorer/);
  await page.clock.runFor(400);
  await onScreen('delete-explorer');

  await page.reload();
  await tapButton('Grown-ups');
  for (const input of ['1', '2', '3']) await submitGateInput(page, input);
  await expect(getGateInput(page)).toBeHidden();
  await onScreen('gate-locked');
}
