import type { Page } from '@playwright/test';
import { getButton, getVisibleText } from './fixtures';

export function getGateInput(page: Page) {
  return page.getByRole('textbox', { name: 'Answer' });
}

export async function readGateProduct(page: Page) {
  const question = await getVisibleText(page, /^\d+ × \d+ = \?$/).innerText();
  const [left, right] = question.match(/\d+/g).map(Number);
  return left * right;
}

export async function submitGateInput(page: Page, input: string) {
  await getGateInput(page).fill(input);
  await getButton(page, 'Continue').tap();
}

export async function passGate(page: Page) {
  await submitGateInput(page, String(await readGateProduct(page)));
}

/** Starts on the Map. */
export async function openDashboard(page: Page) {
  await getButton(page, 'Grown-ups').tap();
  await passGate(page);
}

/** Starts on the Map. */
export async function openSettings(page: Page) {
  await openDashboard(page);
  await getButton(page, 'Settings').tap();
}
