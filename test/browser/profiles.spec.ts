import type { Page } from '@playwright/test';
import { DAY_MS, repeatAnswer, SimulatedChild } from '../../dev/scenarios/simulatedChild';
import { PET_IDS } from '../../src/data/pets';
import {
  expect,
  getButton,
  getVisibleText,
  openWithChildren,
  readStoredExplorers,
  test,
} from './support/fixtures';
import { openDashboard, openSettings } from './support/gate';
import { startRound } from './support/roundPlayer';

/** The first child is the active one. */
function createChildren(...nicknames: string[]) {
  return nicknames.map(
    (nickname, index) => new SimulatedChild(nickname, PET_IDS[index], Date.now() - DAY_MS + index),
  );
}

async function openProfiles(page: Page, children: SimulatedChild[]) {
  await openWithChildren(page, ...children);
  await openSettings(page);
  await getButton(page, /^Explorers/).tap();
}

async function addExplorer(page: Page, nickname: string) {
  await getButton(page, 'Add an explorer').tap();
  await page.getByLabel('Nickname').fill(nickname);
  await getButton(page, 'Add explorer').tap();
}

async function openDeleteDialog(page: Page, name: RegExp) {
  await getButton(page, name).tap();
  await getButton(page, /^Delete explorer/).tap();
}

async function readStoredNicknames(page: Page) {
  return (await readStoredExplorers(page)).map(({ profile }) => profile.nickname).sort();
}

test.describe('profiles', () => {
  test('two children playing in turn keep separate coins and sessions', async ({ page }) => {
    await openWithChildren(page, ...createChildren('Mo', 'Zoë'));
    const switchExplorer = async (nickname: string) => {
      await getButton(page, /switch explorer$/).tap();
      await getButton(page, new RegExp(`^${nickname}, (Kitty|Puppy)`)).tap();
    };
    const answerCounts = Object.entries({ Mo: 3, Zoë: 2 });
    for (const [nickname, answerCount] of answerCounts) {
      await switchExplorer(nickname);
      await expect(page.getByRole('img', { name: '0 coins' })).toBeVisible();
      const player = await startRound(page, 'place-value');
      await player.playItems(repeatAnswer(true, answerCount));
      await player.leaveRound();
      await getButton(page, 'Map').tap();
    }

    for (const [nickname, answerCount] of answerCounts) {
      await switchExplorer(nickname);
      await expect(page.getByRole('img', { name: `${answerCount} coins` })).toBeVisible();
      await openDashboard(page);
      await expect(page.getByRole('listitem')).toContainText(`${answerCount} of ${answerCount}`);
      await getButton(page, 'Back').tap();
    }
  });

  test('nicknames in any script, with emoji or markup, are shown as typed', async ({ page }) => {
    const nicknames = ['Zoë', '李明', '🦖', '<b>Mo</b>'];
    await openProfiles(page, createChildren('Kai'));
    for (const nickname of nicknames) await addExplorer(page, nickname);
    await expect(getButton(page, /mastered$/)).toHaveCount(5);
    await page.reload();
    await expect(getVisibleText(page, 'Hi, <b>Mo</b>!')).toBeVisible();
    await openDashboard(page);
    await expect(page.getByRole('tab')).toHaveText(['Kai', ...nicknames]);
  });

  test('an eighth explorer is accepted and a ninth is refused', async ({ page }) => {
    await openProfiles(page, createChildren(...'ABCDEFG'));
    await addExplorer(page, 'H');
    await getButton(page, 'Add an explorer').tap();
    await expect(page.getByText('Numberpaw holds up to 8 explorers.')).toBeVisible();
    expect(await readStoredNicknames(page)).toEqual([...'ABCDEFGH']);
  });

  test.describe('renaming', () => {
    test.beforeEach(async ({ page }) => {
      await openProfiles(page, createChildren('Mo'));
      await getButton(page, /^Mo,/).tap();
    });

    test('stores the trimmed nickname', async ({ page }) => {
      await page.getByLabel('Nickname').fill(' Momo ');
      await getButton(page, 'Save').tap();
      await expect(getButton(page, /^Momo,/)).toBeVisible();
      expect(await readStoredNicknames(page)).toEqual(['Momo']);
    });

    test('rejects an oversized nickname and keeps the input', async ({ page }) => {
      await page.getByLabel('Nickname').fill('x'.repeat(21));
      await getButton(page, 'Save').tap();
      await expect(page.getByRole('alert')).toContainText('20 letters or fewer');
      await expect(page.getByLabel('Nickname')).toHaveValue('x'.repeat(21));
    });

    test('asks before discarding an unsaved nickname', async ({ page }) => {
      await page.getByLabel('Nickname').fill('Momo');
      await getButton(page, 'Back').tap();
      await getButton(page, 'Leave').tap();
      await expect(getButton(page, /^Mo,/)).toBeVisible();
    });
  });

  test('cancelling a deletion keeps the explorer', async ({ page }) => {
    await openProfiles(page, createChildren('Mo', 'Zoë'));
    await openDeleteDialog(page, /^Zoë,/);
    await getButton(page, 'Cancel').tap();
    await expect(page.getByRole('dialog')).toBeHidden();
    expect(await readStoredNicknames(page)).toEqual(['Mo', 'Zoë']);
  });

  test('a confirmed deletion removes all records of the named explorer only', async ({ page }) => {
    const [deletedChild, sibling] = createChildren('Mo', 'Zoë');
    deletedChild.masterSkill('place-value');
    await openProfiles(page, [deletedChild, sibling]);
    await openDeleteDialog(page, /^Mo,/);
    await expect(page.getByRole('heading', { name: 'Delete Mo?' })).toBeVisible();
    await getButton(page, 'Delete for good').tap();
    await expect(getButton(page, /mastered$/)).toHaveAccessibleName(/^Zoë,/);
    await expect.poll(() => readStoredNicknames(page)).toEqual(['Zoë']);
    expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain(
      deletedChild.explorer.profile.id,
    );
  });

  test('deleting the last explorer returns to first launch', async ({ page }) => {
    await openProfiles(page, createChildren('Mo'));
    await openDeleteDialog(page, /^Mo,/);
    await getButton(page, 'Delete for good').tap();
    await expect(getVisibleText(page, 'Create your explorer')).toBeVisible();
    await expect(page.getByText('Timers')).not.toBeAttached();
  });
});
