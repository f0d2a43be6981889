import type { Page } from '@playwright/test';
import { SimulatedChild } from '../../dev/scenarios/simulatedChild';
import { addPlayTime } from '../../src/engine/sessions';
import { expect, getButton, openWithChildren, readStoredExplorers, test } from './support/fixtures';
import { startRound } from './support/roundPlayer';

const AFTERNOON = new Date(2027, 4, 3, 16).getTime();

async function openAfterPlaying(page: Page, activeSeconds: number) {
  const child = new SimulatedChild('Mo', 'fox', AFTERNOON);
  child.applyUpdate((explorer, context) => addPlayTime(explorer, activeSeconds, context));
  await page.clock.setSystemTime(AFTERNOON);
  await openWithChildren(page, child);
}

test('acceptance 6, break nudge: it appears once at 15 minutes and again at 30', async ({ page }) => {
  await openAfterPlaying(page, 14 * 60 + 50);
  await startRound(page, 'place-value');

  await page.clock.fastForward('00:15');
  await expect(page.getByText('You have played for 15 minutes')).toBeVisible();
  await getButton(page, 'Keep going').tap();
  await expect(page.getByLabel('Play area')).toHaveAttribute('aria-busy', 'false');

  await page.clock.fastForward('13:00');
  await expect(page.getByText('Time for a break?')).toBeHidden();
  await page.clock.fastForward('02:00');
  await expect(page.getByText('You have played for 30 minutes')).toBeVisible();
});

test('"Take a break" goes to Pet Home and keeps answers and coins', async ({ page }) => {
  await openAfterPlaying(page, 10 * 60);
  const player = await startRound(page, 'place-value');
  await player.playItems([true, true]);

  await page.clock.fastForward('05:00');
  await getButton(page, 'Take a break').tap();

  await expect(page.getByRole('tab', { name: 'Pet Home' })).toHaveAttribute('aria-selected', 'true');
  await expect
    .poll(() => readStoredExplorers(page))
    .toMatchObject([{ profile: { coins: 2 }, recentSessions: [{ correctCount: 2 }] }]);
});

test('a nudge pauses a video', async ({ page }) => {
  await openAfterPlaying(page, 14 * 60);
  await page.getByRole('tab', { name: 'Videos' }).tap();
  await getButton(page, 'Monkeys for a party').tap();
  await expect(page.locator('video')).toHaveJSProperty('paused', false);

  await page.clock.fastForward('01:00');

  await expect(page.getByText('Time for a break?')).toBeVisible();
  await expect(page.locator('video')).toHaveJSProperty('paused', true);
});

test('time on the Map does not count', async ({ page }) => {
  await openAfterPlaying(page, 60);
  await expect(page.getByText('Hi, Mo!')).toBeVisible();

  await page.clock.fastForward('20:00');

  const [{ dailyPlay }] = await readStoredExplorers(page);
  expect(Object.values(dailyPlay[0].countsByDevice)).toMatchObject([{ activeSeconds: 60 }]);
});
