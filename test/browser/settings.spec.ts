import type { Page } from '@playwright/test';
import { installAudioDoubles, readAudioLog } from './support/audioDoubles';
import { expect, getButton, openScenario, test } from './support/fixtures';
import { openSettings } from './support/gate';
import { openSkill, pauseClock, startRound } from './support/roundPlayer';

const MAX_TIMER_SECONDS = 90;
const TIMER_STEP_SECONDS = 2;

function getSwitch(page: Page, name: string) {
  return page.getByRole('switch', { name });
}

async function closeSettings(page: Page) {
  await getButton(page, 'Back').tap();
  await getButton(page, 'Back').tap();
}

/** Returns the simulated seconds until the first item times out, or null after MAX_TIMER_SECONDS. */
async function measureTimeLimit(page: Page, timerOption: string) {
  await openScenario(page, 'all-open');
  await openSettings(page);
  await page.getByRole('radio', { name: timerOption }).tap();
  await closeSettings(page);
  await openSkill(page, 'time');
  await pauseClock(page);
  await getButton(page, 'Play').tap();
  while (!(await getButton(page, 'Hint').isVisible())) await page.clock.fastForward(50);
  for (let seconds = 0; seconds <= MAX_TIMER_SECONDS; seconds += TIMER_STEP_SECONDS) {
    await page.clock.fastForward(TIMER_STEP_SECONDS * 1000);
    if (await getButton(page, 'Next').isVisible()) return seconds;
  }
  return null;
}

test.describe('settings', () => {
  test.beforeEach(async ({ page }) => {
    await installAudioDoubles(page);
    await openScenario(page, 'new-explorer');
    await openSettings(page);
  });

  test('with voice on, a question is spoken', async ({ page }) => {
    await closeSettings(page);
    await startRound(page, 'place-value');
    await expect(getButton(page, 'Hear it again')).toBeVisible();
    expect((await readAudioLog(page)).spokenTexts).not.toEqual([]);
  });

  test('with voice off, nothing is spoken and the speaker button is hidden', async ({ page }) => {
    await getSwitch(page, 'Voice').tap();
    const { spokenTexts } = await readAudioLog(page);
    await closeSettings(page);
    await startRound(page, 'place-value');
    await expect(getButton(page, 'Hear it again')).toBeHidden();
    expect(await readAudioLog(page)).toMatchObject({ spokenTexts });
  });

  test('turning sound off silences the next effect', async ({ page }) => {
    await getSwitch(page, 'Sound').tap();
    const { effectCount } = await readAudioLog(page);
    expect(effectCount).toBeGreaterThan(0);
    await closeSettings(page);
    expect(await readAudioLog(page)).toMatchObject({ effectCount, isMusicPlaying: true });
  });

  test('music follows its switch immediately', async ({ page }) => {
    for (const isMusicPlaying of [false, true]) {
      await getSwitch(page, 'Music').tap();
      await expect.poll(() => readAudioLog(page)).toMatchObject({ isMusicPlaying });
    }
  });

  test("tapping a row's title toggles its switch", async ({ page }) => {
    await page.getByText('Music', { exact: true }).tap();
    await expect(getSwitch(page, 'Music')).not.toBeChecked();
  });

  test('every setting survives a reload', async ({ page }) => {
    const switchNames = ['Voice', 'Sound', 'Music'];
    for (const name of switchNames) await getSwitch(page, name).tap();
    await page.getByRole('radio', { name: 'Relaxed' }).tap();
    await page.reload();
    await openSettings(page);
    for (const name of switchNames) await expect(getSwitch(page, name)).not.toBeChecked();
    await expect(page.getByRole('radio', { name: 'Relaxed' })).toBeChecked();
  });

  test('privacy and credits are readable offline', async ({ page, context }) => {
    // The preview fetches each sound effect on first use, which would fail offline.
    await getSwitch(page, 'Sound').tap();
    await page.waitForLoadState('networkidle');
    await context.setOffline(true);
    await getButton(page, /^Privacy/).tap();
    await expect(page.getByText('no ads, no purchases and no tracking')).toBeVisible();
    await getButton(page, 'Back').tap();
    await getButton(page, /^Credits/).tap();
    await expect(page.getByText('Fluent Emoji')).toBeVisible();
  });
});

test.describe('timer setting', () => {
  test('relaxed doubles the time limit', async ({ page }) => {
    const standardSeconds = await measureTimeLimit(page, 'Standard');
    await page.clock.resume();
    const relaxedSeconds = await measureTimeLimit(page, 'Relaxed');
    expect(relaxedSeconds / standardSeconds).toBeGreaterThan(1.75);
    expect(relaxedSeconds / standardSeconds).toBeLessThan(2.25);
  });

  test('off removes the time limit', async ({ page }) => {
    expect(await measureTimeLimit(page, 'Off')).toBeNull();
  });
});
