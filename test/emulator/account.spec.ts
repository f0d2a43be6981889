import type { Page } from '@playwright/test';
import { repeatAnswer, SimulatedChild } from '../../dev/scenarios/simulatedChild';
import bundledPlaylists from '../../src/data/playlists.json';
import { purchaseItem } from '../../src/engine/shop';
import {
  confirmAccountDeletion,
  openAccount,
  openAccountAtFirstLaunch,
  returnToMap,
  signInAsParent,
} from '../browser/support/account';
import {
  expect,
  getButton,
  getVisibleText,
  openScenario,
  openWithChildren,
  readStoredExplorers,
  test,
} from '../browser/support/fixtures';
import { openSettings } from '../browser/support/gate';
import { enterAirplaneMode } from '../browser/support/network';
import { startRound } from '../browser/support/roundPlayer';
import { publishCatalogue } from './support/publishCatalogue';

// Requests to the emulators are expected, as is their failure in airplane mode.
test.use({
  expectedProblems: /^Request: http:\/\/127\.0\.0\.1:(9099|8080|5001)\/|ERR_INTERNET_DISCONNECTED/,
});

let parent: string;

test.beforeEach(() => {
  parent = crypto.randomUUID().slice(0, 8);
});

/** Ends on the Account screen. Mo has 3 stars in the first skill, a hat and 5 coins. */
async function signInWithMo(page: Page) {
  const child = new SimulatedChild('Mo', 'fox', Date.now() - 3_600_000);
  child.masterSkill('place-value');
  child.playRound('compare', repeatAnswer(true, 10));
  child.applyUpdate((explorer, { now }) => purchaseItem(explorer, 'cap', now));
  await openWithChildren(page, child);
  await openAccount(page);
  await signInAsParent(page, parent);
  await expect(getVisibleText(page, 'Synced')).toBeVisible();
}

async function signInAtFirstLaunch(page: Page, providerName?: string) {
  await openScenario(page, 'first-launch');
  await openAccountAtFirstLaunch(page);
  await signInAsParent(page, parent, providerName);
}

async function returnFromBackground(page: Page) {
  for (const state of ['hidden', 'visible']) {
    await page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }
}

function getFirstLaunchHeading(page: Page) {
  return page.getByRole('heading', { name: 'Create your explorer' });
}

test('acceptance 12, delete account: first launch returns, and signing in again shows no explorer', async ({
  page,
}) => {
  await signInWithMo(page);
  await getButton(page, 'Delete Account').tap();
  await expect(page.getByText('This device will lose: Mo.')).toBeVisible();
  await getButton(page, 'Continue').tap();
  await getButton(page, 'Delete forever').tap();
  await expect(getFirstLaunchHeading(page)).toBeVisible();

  await openAccountAtFirstLaunch(page);
  await signInAsParent(page, parent);
  await expect(page.getByText('None yet.')).toBeVisible();
  expect(await readStoredExplorers(page)).toEqual([]);
});

test('deleting an Apple account that has no explorer returns to first launch', async ({ page }) => {
  await signInAtFirstLaunch(page, 'Apple');
  await expect(getVisibleText(page, 'Synced')).toBeVisible();
  await confirmAccountDeletion(page);

  await expect(getFirstLaunchHeading(page)).toBeVisible();
});

test('deleting the account while offline is blocked and changes nothing', async ({ page }) => {
  await signInWithMo(page);
  const expected = await readStoredExplorers(page);
  await enterAirplaneMode(page);
  await confirmAccountDeletion(page);

  await expect(page.getByRole('alert')).toContainText('Connect to the internet to delete your account');
  expect(await readStoredExplorers(page)).toEqual(expected);
});

test('a sign-in while offline says so and leaves a guest', async ({ page }) => {
  await openScenario(page, 'new-explorer');
  await openAccount(page);
  await enterAirplaneMode(page);
  await signInAsParent(page, parent);

  await expect(page.getByRole('alert')).toContainText("Sign-in didn't finish");
  expect(await readStoredExplorers(page)).toMatchObject([{ profile: { ownerUserId: null } }]);
});

test('a second device gets the same explorer, stars, coins and hat', async ({ page, browser }) => {
  await signInWithMo(page);
  const tablet = await (await browser.newContext()).newPage();
  await signInAtFirstLaunch(tablet);

  await expect(tablet.getByText('Hi, Mo!')).toBeVisible();
  await expect(getButton(tablet, 'Hundreds, Tens and Ones, 3 stars')).toBeAttached();
  await expect(tablet.getByRole('img', { name: '5 coins', exact: true })).toBeVisible();
  await tablet.getByRole('tab', { name: 'Pet Home' }).tap();
  await expect(getButton(tablet, 'Fox, wearing Blue Cap')).toBeVisible();
  await tablet.context().close();
});

test('a round played offline waits, and syncs on reconnecting', async ({ page }) => {
  await signInWithMo(page);
  await returnToMap(page);
  await enterAirplaneMode(page);
  const player = await startRound(page, 'place-value');
  await player.playItems([false]);
  await player.leaveRound();
  await getButton(page, 'Map').tap();
  await openSettings(page);
  await expect(getButton(page, 'Account, Waiting to sync')).toBeVisible();

  await page.context().setOffline(false);
  await expect(getButton(page, 'Account, Synced')).toBeVisible();
});

test.describe('with thumbnails', () => {
  // A signed-in device loads thumbnails. They are answered from a local file, so nothing leaves the browser.
  test.use({ expectedProblems: /^Request: (http:\/\/127\.0\.0\.1:(9099|8080)\/|https:.*\/thumbnail\/)/ });
  test.beforeEach(({ page }) =>
    page.route('**/thumbnail/*', (route) => route.fulfill({ path: 'src/assets/app/icon.png' })),
  );

  test('a newly published playlist appears after the app returns to the foreground', async ({ page }) => {
    await signInWithMo(page);
    await returnToMap(page);
    const videos = [{ ...bundledPlaylists[0].videos[0], id: 'dinosaurs-1' }];
    await publishCatalogue([
      ...bundledPlaylists,
      { id: 'dinosaurs', subject: 'Math', title: 'Counting Dinosaurs', videos },
    ]);
    await returnFromBackground(page);

    await expect(async () => {
      await page.getByRole('tab', { name: 'Map' }).tap();
      await page.getByRole('tab', { name: 'Videos' }).tap();
      await expect(page.getByRole('heading', { name: 'Counting Dinosaurs' })).toBeVisible({ timeout: 2000 });
    }).toPass();
  });
});

test('the sign-in survives a restart', async ({ page }) => {
  await signInWithMo(page);
  await page.reload();
  await openSettings(page);

  await expect(getButton(page, 'Account, Synced')).toBeVisible();
});

test('after signing out, the explorer stays playable', async ({ page }) => {
  await signInWithMo(page);
  await getButton(page, 'Sign out').tap();
  await expect(getButton(page, 'Sign in with Google')).toBeVisible();
  await page.reload();

  await expect(page.getByText('Hi, Mo!')).toBeVisible();
});
