import type { Page } from '@playwright/test';
import {
  expect,
  expectLargeTouchTargets,
  getButton,
  getVisibleText,
  openScenario,
  test,
} from './support/fixtures';
import { enterAirplaneMode } from './support/network';

const VIDEO_TITLE = 'Teens as sums with 10';

function readVideoState(page: Page) {
  return page
    .locator('video')
    .evaluate(({ currentTime, paused }: HTMLVideoElement) => ({ currentTime, paused }));
}

async function expectPlaybackPast(page: Page, seconds: number) {
  await expect.poll(async () => (await readVideoState(page)).currentTime).toBeGreaterThan(seconds);
}

test.beforeEach(async ({ page }) => {
  await openScenario(page, 'new-explorer');
  await page.getByRole('tab', { name: 'Videos' }).tap();
  await expect(getButton(page, VIDEO_TITLE)).toBeVisible();
});

test('acceptance 11, offline play: the Videos tab shows the offline message and cached titles', async ({
  page,
}) => {
  await enterAirplaneMode(page);

  await expect(page.getByText('Videos need internet')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Tens and Ones', exact: true })).toBeVisible();
  await expect(getButton(page, VIDEO_TITLE)).toBeDisabled();
});

test('choosing a subject lists only its playlists', async ({ page }) => {
  await page.getByRole('radio', { name: 'Space' }).tap();

  await expect(page.getByRole('heading')).toHaveText(['Videos', 'Rockets and Space']);
});

test("a video's time advances, with its publisher's credit", async ({ page }) => {
  await getButton(page, VIDEO_TITLE).tap();

  await expectPlaybackPast(page, 1);
  await expect(getVisibleText(page, 'Khan Academy')).toBeVisible();
  await expectLargeTouchTargets(page);
});

test('Pause stops the video', async ({ page }) => {
  await getButton(page, VIDEO_TITLE).tap();
  await expectPlaybackPast(page, 0);

  await getButton(page, 'Pause').tap();

  await expect.poll(() => readVideoState(page)).toMatchObject({ paused: true });
});

test('a finished video waits, and can be watched again', async ({ page }) => {
  await getButton(page, VIDEO_TITLE).tap();
  await expectPlaybackPast(page, 0);
  for (let skipCount = 0; skipCount < 3; skipCount++) await getButton(page, 'Skip 10 seconds').tap();

  await getButton(page, 'Watch again').tap();

  await expect(page.getByRole('heading')).toHaveText(VIDEO_TITLE);
  await expect.poll(() => readVideoState(page)).toMatchObject({ paused: false });
});

test.describe('with a failing connection', () => {
  test.use({ expectedProblems: /ERR_FAILED/ });

  test('a video that fails plays after a retry', async ({ page }) => {
    await page.route('**/*.mp4', (route) => route.abort());
    await getButton(page, VIDEO_TITLE).tap();
    await expect(page.getByText('This video got stuck')).toBeVisible();

    await page.unroute('**/*.mp4');
    await getButton(page, 'Try again').tap();

    await expectPlaybackPast(page, 0);
  });

  test('a video that stalls offers a retry', async ({ page }) => {
    await page.route('**/*.mp4', () => {});
    await getButton(page, VIDEO_TITLE).tap();
    await expect(page.getByLabel('Loading')).toBeVisible();

    await page.clock.fastForward(21_000);

    await expect(getButton(page, 'Try again')).toBeVisible();
  });
});
