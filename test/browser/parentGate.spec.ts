import type { Page } from '@playwright/test';
import { expect, getButton, getVisibleText, openScenario, test } from './support/fixtures';
import { getGateInput, passGate, readGateProduct, submitGateInput } from './support/gate';
import { pauseClock } from './support/roundPlayer';

async function submitWrongAnswers(page: Page, count: number) {
  for (let index = 0; index < count; index++) await submitGateInput(page, '1');
}

async function reloadGate(page: Page) {
  await page.reload();
  await getButton(page, 'Grown-ups').tap();
}

function setVisibility(page: Page, visibilityState: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test.describe('parent gate', () => {
  test.beforeEach(async ({ page }) => {
    await openScenario(page, 'new-explorer');
    await getButton(page, 'Grown-ups').tap();
    await expect(getGateInput(page)).toBeVisible();
  });

  test('acceptance 8: three wrong answers lock input for 60 seconds', async ({ page }) => {
    await pauseClock(page);
    await submitWrongAnswers(page, 3);
    await expect(page.getByRole('timer')).toHaveText('Try again in 60 seconds.');

    await page.clock.fastForward(59_000);
    await expect(page.getByRole('timer')).toHaveText('Try again in 1 second.');
    await expect(getGateInput(page)).toBeHidden();

    await page.clock.fastForward(1000);
    await passGate(page);
    await expect(getVisibleText(page, 'Progress')).toBeVisible();
  });

  test('the lock survives a reload', async ({ page }) => {
    await submitWrongAnswers(page, 3);
    await reloadGate(page);
    await expect(page.getByRole('timer')).toBeVisible();
    await expect(getGateInput(page)).toBeHidden();
  });

  test('the failure count survives a reload', async ({ page }) => {
    await submitWrongAnswers(page, 2);
    await reloadGate(page);
    await submitWrongAnswers(page, 1);
    await expect(page.getByRole('timer')).toBeVisible();
  });

  test('a wrong answer replaces the question', async ({ page }) => {
    const firstProduct = await readGateProduct(page);
    await submitWrongAnswers(page, 1);
    await expect(getGateInput(page)).toBeEmpty();
    expect(await readGateProduct(page)).not.toBe(firstProduct);
  });

  test('empty input does not count as a failure', async ({ page }) => {
    for (const input of ['', ' ', '']) await submitGateInput(page, input);
    await submitWrongAnswers(page, 1);
    await expect(page.getByRole('alert')).toContainText('2 tries left');
  });

  test('a right answer resets the failure count', async ({ page }) => {
    await submitWrongAnswers(page, 2);
    await passGate(page);
    await reloadGate(page);
    await submitWrongAnswers(page, 1);
    await expect(page.getByRole('alert')).toContainText('2 tries left');
  });

  test('closes on leaving', async ({ page }) => {
    await passGate(page);
    await getButton(page, 'Back').tap();
    await getButton(page, 'Grown-ups').tap();
    await expect(getGateInput(page)).toBeVisible();
  });

  test('closes on backgrounding', async ({ page }) => {
    await passGate(page);
    await getButton(page, 'Settings').tap();
    await setVisibility(page, 'hidden');
    await setVisibility(page, 'visible');
    await expect(getGateInput(page)).toBeVisible();
    await expect(page.getByText('Timers')).not.toBeAttached();
  });
});
