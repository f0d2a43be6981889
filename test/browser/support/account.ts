import type { Page } from '@playwright/test';
import { expect, getButton } from './fixtures';
import { openSettings, passGate } from './gate';

/** Starts on the Map. */
export async function openAccount(page: Page) {
  await openSettings(page);
  await getButton(page, /^Account,/).tap();
}

export async function openAccountAtFirstLaunch(page: Page) {
  await getButton(page, 'Grown-ups: sign in').tap();
  await passGate(page);
}

/** Starts on the Account screen. */
export async function signInAsParent(page: Page, parent: string, providerName = 'Google') {
  await page.evaluate((name) => history.replaceState(null, '', `?seed=1&parent=${name}`), parent);
  await getButton(page, `Sign in with ${providerName}`).tap();
  await getButton(page, `${parent}@example.com`).tap();
}

/** Starts on the Account screen, which is three screens above the Map. */
export async function returnToMap(page: Page) {
  for (const nextButton of [/^Account,/, 'Settings', 'Grown-ups']) {
    await getButton(page, 'Back').tap();
    await expect(getButton(page, nextButton)).toBeVisible();
  }
}

export async function confirmAccountDeletion(page: Page) {
  for (const label of ['Delete Account', 'Continue', 'Delete forever']) await getButton(page, label).tap();
}
