import type { Page } from '@playwright/test';
import { findGateLabel } from '../games/times-tables/spec';
import { expect, getButton, openScenario, test } from './support/fixtures';
import { pauseClock, startRound } from './support/roundPlayer';

const MAX_WAIT_MS = 40_000;
const CLOCK_STEP_MS = 500;

async function startFlight(page: Page) {
  await openScenario(page, 'all-open', { level: 3 });
  const player = await startRound(page, 'times-tables');
  await pauseClock(page);
  return player;
}

async function waitForGates(page: Page) {
  const playArea = page.getByLabel('Play area');
  for (let elapsedMs = 0; (await playArea.getAttribute('aria-busy')) !== 'true'; elapsedMs += CLOCK_STEP_MS) {
    if (elapsedMs > MAX_WAIT_MS) throw new Error(`Input was still open after ${MAX_WAIT_MS} ms`);
    await page.clock.runFor(CLOCK_STEP_MS);
  }
}

test.describe('Rocket Streak', () => {
  test('dragging steers the rocket into a lane', async ({ page }) => {
    const { driver } = await startFlight(page);
    const firstGate = (await driver.listLabels()).find((label) => label.startsWith('Gate '));

    await driver.touchPath(/^Rocket/, [
      { x: 0.5, y: 0.5 },
      { x: 0.1, y: 0.5 },
    ]);

    await expect(getButton(page, firstGate.replace('Gate', 'Rocket, heading for'))).toBeVisible();
  });

  test('a steered rocket answers with its gate when the gates arrive', async ({ page }) => {
    const { driver } = await startFlight(page);
    await driver.tapElement(await findGateLabel(driver, true));

    await waitForGates(page);

    await expect(page.getByLabel('Streak: 1')).toBeVisible();
  });

  test('a rocket that was never steered times out', async ({ page }) => {
    await startFlight(page);

    await waitForGates(page);

    await expect(page.getByRole('alert')).toContainText('Time is up');
  });

  test('steering after a timeout does not commit', async ({ page }) => {
    const { driver } = await startFlight(page);
    await waitForGates(page);
    await getButton(page, 'Next').tap();

    await driver.tapElement(await findGateLabel(driver, false));
    await driver.advanceTime(CLOCK_STEP_MS);

    await expect(page.getByLabel('Play area')).toHaveAttribute('aria-busy', 'false');
  });

  test('a miss resets the streak', async ({ page }) => {
    const player = await startFlight(page);

    await player.playItems([true, true, false, true]);

    await expect(page.getByLabel('Streak: 1')).toBeVisible();
  });
});
