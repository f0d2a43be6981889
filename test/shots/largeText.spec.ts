import type { Page } from '@playwright/test';
import { createSiblings } from '../../dev/scenarios/siblings';
import { DAY_MS, repeatAnswer, SimulatedChild } from '../../dev/scenarios/simulatedChild';
import { MAX_EXPLORER_COUNT } from '../../src/engine/explorer';
import { openAccount, openAccountAtFirstLaunch } from '../browser/support/account';
import { expect, getButton, openScenario, openWithChildren, test } from '../browser/support/fixtures';
import { openSettings, submitGateInput } from '../browser/support/gate';
import { visitGrownUpsScreens } from '../browser/support/grownUpsTour';
import {
  emulateLargeText,
  expectIntactLayout,
  overrideReportedFontScale,
} from '../browser/support/largeText';
import { enterAirplaneMode } from '../browser/support/network';
import { createChildWithCoins, openPetHome, openSection, openTab } from '../browser/support/petHome';
import { createRoundPlayer, openSkill } from '../browser/support/roundPlayer';
import { openTrick, startPractice } from '../browser/support/tricks';
import { loadGameSpec } from '../games/gameSpec';
import { createContactSheet, VIEWPORTS } from './contactSheet';
import { storeSampleAccount } from './sampleAccount';

/** What a keyboard of 280 dp and the status bar leave of the small phone. */
const ABOVE_KEYBOARD_VIEWPORT = { width: 360, height: 336 };

function createTour(page: Page, name: string) {
  const { addScreenshot, writeSheets } = createContactSheet(page, `large-text-${name}`);

  /** Checks the layout, then captures up to `pageCount` screenfuls. */
  async function captureScreen(title: string, pageCount = 1) {
    await expectIntactLayout(page, title);
    await addScreenshot(title);
    for (let index = 1; index < pageCount && (await page.evaluate(scrollOnePage)); index++)
      await addScreenshot(title);
  }

  async function captureDialog(title: string) {
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.clock.runFor(500);
    await captureScreen(title);
  }

  async function captureAboveKeyboard(title: string) {
    await page.setViewportSize(ABOVE_KEYBOARD_VIEWPORT);
    await page.getByRole('textbox').scrollIntoViewIfNeeded();
    await page.clock.runFor(200);
    await captureScreen(`${title}-keyboard`);
    await page.setViewportSize(VIEWPORTS.small);
  }

  return { captureScreen, captureDialog, captureAboveKeyboard, writeSheets };
}

/** Runs in the page. Returns false when the screen's content is already at its end. */
function scrollOnePage() {
  const scroller = document
    .elementsFromPoint(180, 450)
    .find((element) => getComputedStyle(element).overflowY === 'auto');
  if (!scroller || scroller.scrollTop + scroller.clientHeight > scroller.scrollHeight - 24) return false;
  scroller.scrollTop += scroller.clientHeight - 16;
  return true;
}

test.use({ viewport: VIEWPORTS.small });
test.beforeEach(({ page }) => emulateLargeText(page));

test('large-text-journey', async ({ page }) => {
  const { captureScreen, captureDialog, captureAboveKeyboard, writeSheets } = createTour(page, 'journey');
  await openScenario(page, 'first-launch');
  await getButton(page, "Let's go").tap();
  await captureScreen('create-explorer', 2);
  await page.getByLabel('Nickname').fill('Mo');
  await captureAboveKeyboard('create-explorer');
  await getButton(page, "Let's go").tap();
  await expect(page.getByRole('heading', { name: /^Geometry/ })).toBeAttached();
  await captureScreen('map', 3);
  await openSkill(page, 'place-value');
  await expect(page.getByText('Build numbers to 50')).toBeVisible();
  await captureScreen('skill-launch', 2);
  await getButton(page, 'Show me').tap();
  await getButton(page, 'Next').tap();
  await captureScreen('lesson');
  while (await getButton(page, 'Next').isVisible()) await getButton(page, 'Next').tap();
  await getButton(page, 'Play').tap();
  const player = await createRoundPlayer(page, loadGameSpec('place-value'));
  await player.playItems(repeatAnswer(true, 5));
  await getButton(page, 'Hint').tap();
  await captureScreen('game');
  await page.clock.fastForward('15:10');
  await captureDialog('break-nudge');
  await getButton(page, 'Keep going').tap();
  await getButton(page, 'Pause').tap();
  await captureDialog('pause');
  await getButton(page, 'Leave').tap();
  await expect(page.getByText('5 coins')).toBeVisible();
  await captureScreen('results', 2);

  const reviewer = new SimulatedChild('Zoë', 'unicorn', Date.now() - 4 * DAY_MS);
  reviewer.masterSkill('place-value');
  await openWithChildren(page, reviewer);
  await expect(getButton(page, /^Review time/)).toBeVisible();
  await captureScreen('map-review');
  await writeSheets();
});

test('large-text-tabs', async ({ page }) => {
  const { captureScreen, writeSheets } = createTour(page, 'tabs');
  await openPetHome(page, createChildWithCoins(30));
  await getButton(page, 'Fox').tap();
  await captureScreen('hats', 2);
  await getButton(page, 'Try on Crown').tap();
  await captureScreen('unaffordable');
  await getButton(page, 'Blue Cap, 25 coins').tap();
  await getButton(page, 'Buy').tap();
  await captureScreen('bought');
  for (const sectionName of ['Outfits', 'Wallpaper', 'Furniture', 'Pets', 'Badges']) {
    await openSection(page, sectionName);
    await captureScreen(sectionName);
  }

  await openTab(page, 'Speed Tricks');
  await expect(getButton(page, /^Plus 9,/)).toBeVisible();
  await captureScreen('tricks', 3);
  await openTrick(page, 'near-doubles');
  await captureScreen('trick-lesson');
  const player = await startPractice(page, 'near-doubles');
  await captureScreen('trick-practice');
  await player.playItems(repeatAnswer(true, 10));
  await player.leaveRound();
  await expect(page.getByText('New badge!')).toBeVisible();
  await page.clock.runFor(1000);
  await captureScreen('badge-toast');
  await expect(page.getByText('New badge!')).not.toBeInViewport();
  await page.clock.runFor(1000);

  await openTab(page, 'Videos');
  await expect(getButton(page, 'Monkeys for a party')).toBeVisible();
  await captureScreen('videos', 2);
  await getButton(page, 'Monkeys for a party').tap();
  await expect(page.getByText('0:30', { exact: true })).toBeVisible();
  await captureScreen('video-player');
  await page.locator('video').dispatchEvent('error');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen('video-failure');
  await getButton(page, 'Back').tap();
  await enterAirplaneMode(page);
  await page.getByText('Videos need internet').scrollIntoViewIfNeeded();
  await captureScreen('videos-offline');
  await writeSheets();
});

test('large-text-grown-ups', async ({ page }) => {
  const { captureScreen, writeSheets } = createTour(page, 'grown-ups');
  const pageCounts = { dashboard: 12, 'skill-detail': 4, settings: 3, 'switch-explorer': 2 };
  await visitGrownUpsScreens(page, (screenName) => captureScreen(screenName, pageCounts[screenName]));
  await writeSheets();
});

test('large-text-account', async ({ page }) => {
  const { captureScreen, captureDialog, captureAboveKeyboard, writeSheets } = createTour(page, 'account');
  await openScenario(page, 'first-launch');
  await getButton(page, 'Grown-ups: sign in').tap();
  await submitGateInput(page, '1');
  await captureAboveKeyboard('gate');
  await getButton(page, 'Back').tap();
  await openAccountAtFirstLaunch(page);
  await expect(getButton(page, 'Sign in with Apple')).toBeVisible();
  await captureScreen('guest', 3);

  const nicknames = Array.from({ length: MAX_EXPLORER_COUNT }, (_, index) => `Child ${index + 1}`);
  await openWithChildren(page, ...nicknames.map((name, index) => new SimulatedChild(name, 'fox', index)));
  await openSettings(page);
  await getButton(page, /^Explorers/).tap();
  await getButton(page, 'Add an explorer').tap();
  await captureDialog('explorer-limit');
  await getButton(page, 'OK').tap();
  await getButton(page, /^Child 1,/).tap();
  await page.getByLabel('Nickname').fill('Sam');
  await captureAboveKeyboard('edit-explorer');
  await getButton(page, 'Back').tap();
  await captureDialog('unsaved-changes');

  await page.evaluate(storeSampleAccount);
  await enterAirplaneMode(page);
  await overrideReportedFontScale(page);
  await page.reload();
  await openAccount(page);
  for (const label of ['Delete Account', 'Continue']) {
    await getButton(page, label).tap();
    await page.clock.runFor(500);
    await captureDialog('delete-account');
  }
  await getButton(page, 'Delete forever').tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('signed-in-offline', 2);
  await writeSheets();
});

test('large-text-storage', async ({ page }) => {
  const { captureScreen, writeSheets } = createTour(page, 'storage');
  await openWithChildren(page, ...createSiblings());
  await expect(getButton(page, 'Grown-ups')).toBeVisible();
  await captureScreen('map-siblings');
  await openSettings(page);
  await getButton(page, /^Explorers/).tap();
  await getButton(page, 'Add an explorer').tap();
  await page.getByLabel('Nickname').fill('Sam');
  await captureScreen('add-explorer');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Storage is full');
    };
  });
  await getButton(page, 'Add explorer').tap();
  await expect(page.getByText(/^Not saved/)).toBeVisible();
  await captureScreen('save-failure');
  await page.reload();
  await page.evaluate(() => {
    localStorage[Object.keys(localStorage).find((key) => key.startsWith('numberpaw/explorer/'))] = '{';
  });
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen('storage-problem', 2);
  await writeSheets();
});
