import { expectAccessibleScreen } from './support/accessibility';
import { repeatAnswer } from '../../dev/scenarios/simulatedChild';
import { purchaseItem } from '../../src/engine/shop';
import {
  expect,
  getButton,
  getVisibleText,
  openWithChildren,
  readStoredExplorers,
  test,
} from './support/fixtures';
import { createChildWithCoins, openPetHome, openSection, openTab } from './support/petHome';
import { startRound } from './support/roundPlayer';

function createChildWithCap() {
  const child = createChildWithCoins(30);
  child.applyUpdate((explorer, { now }) => purchaseItem(explorer, 'cap', now));
  return child;
}

test('acceptance 10, shop: a 25-coin hat leaves 5 of 30 coins and is equipped, and a 40-coin item is disabled', async ({
  page,
}) => {
  await openPetHome(page, createChildWithCoins(30));

  await getButton(page, 'Blue Cap, 25 coins').tap();
  await getButton(page, 'Buy').tap();

  await expect(page.getByRole('img', { name: '5 coins', exact: true })).toBeVisible();
  await expect(getButton(page, 'Fox, wearing Blue Cap')).toBeVisible();
  await expect(getButton(page, /^Blue Cap/)).toContainText('Owned');
  await expect(getButton(page, /^Top Hat, 40 coins/)).toBeDisabled();
  await expect(getButton(page, /^Top Hat, 40 coins/)).toContainText('Need 35 more');
});

test('a double tap buys once', async ({ page }) => {
  await openPetHome(page, createChildWithCoins(60));

  await getButton(page, 'Blue Cap, 25 coins').tap();
  await getButton(page, 'Buy').dblclick();

  await expect(page.getByRole('radio', { name: 'Hats' })).toBeChecked();
  expect(await readStoredExplorers(page)).toMatchObject([
    { profile: { coins: 35 }, ownership: { cap: { equipped: true } } },
  ]);
});

test('a try-on costs nothing and ends on leaving the tab', async ({ page }) => {
  await openPetHome(page, createChildWithCoins(30));
  await getButton(page, 'Blue Cap, 25 coins').tap();
  await expect(getButton(page, 'Fox, wearing Blue Cap')).toBeVisible();

  await openTab(page, 'Map');
  await openTab(page, 'Pet Home');

  await expect(getButton(page, 'Fox')).toBeVisible();
  const [{ profile, ownership }] = await readStoredExplorers(page);
  expect([profile.coins, ownership]).toEqual([30, {}]);
});

test('an unaffordable item can be tried on but not bought', async ({ page }) => {
  await openPetHome(page, createChildWithCoins(30));

  await getButton(page, 'Try on Top Hat').tap();

  await expect(getButton(page, 'Fox, wearing Top Hat')).toBeVisible();
  await expect(getButton(page, 'Buy')).toBeDisabled();
});

test('an owned hat can be taken off and put on', async ({ page }) => {
  await openPetHome(page, createChildWithCap());

  await getButton(page, 'Blue Cap, owned, take off').tap();
  await expect(getButton(page, 'Fox')).toBeVisible();
  await getButton(page, 'Blue Cap, owned, put on').tap();
  await expect(getButton(page, 'Fox, wearing Blue Cap')).toBeVisible();
});

test('the pet wears its hat on the Map, in a game and on Results', async ({ page }) => {
  const hat = page.locator('img[src*="hats/cap"]').filter({ visible: true }).first();
  await openWithChildren(page, createChildWithCap());
  await expect(hat).toBeVisible();

  const player = await startRound(page, 'place-value');
  await expect(hat).toBeVisible();

  await player.playItems([true]);
  await player.leaveRound();
  await expect(getButton(page, 'Play again')).toBeVisible();
  await expect(hat).toBeVisible();
});

test('a tap on a pet that has joined changes the companion', async ({ page }) => {
  const child = createChildWithCap();
  child.masterSkill('place-value');
  await openPetHome(page, child);
  await openSection(page, 'Pets');

  await getButton(page, 'Kitty, Pick me!').tap();
  await getButton(page, 'Puppy, locked. Win 3 stars in 2 more skills').tap();

  await expect(getButton(page, 'Kitty, wearing Blue Cap')).toBeVisible();
});

test('the pet naps after each "Take a break", until a tap or a change of tab', async ({ page }) => {
  const afternoon = new Date(2027, 4, 3, 16).getTime();
  const takeBreak = async () => {
    await startRound(page, 'place-value');
    await page.clock.fastForward('15:10');
    await getButton(page, 'Take a break').tap();
    await expect(getButton(page, 'Fox, napping')).toBeVisible();
  };
  await page.clock.setSystemTime(afternoon);
  await openWithChildren(page, createChildWithCoins(0, afternoon));

  await takeBreak();
  await getButton(page, 'Fox, napping').tap();
  await expect(getButton(page, 'Fox')).toBeVisible();

  await openTab(page, 'Map');
  await takeBreak();
  await openTab(page, 'Map');
  await openTab(page, 'Pet Home');
  await expect(getButton(page, 'Fox')).toBeVisible();
});

test('a badge is announced when the round ends, not during it', async ({ page }) => {
  const child = createChildWithCoins(0);
  child.playRound('compare', repeatAnswer(false, 9));
  await openWithChildren(page, child);
  const player = await startRound(page, 'place-value');

  await player.playItems([true]);
  expect(await readStoredExplorers(page)).toMatchObject([{ profile: { badgeIds: [] } }]);
  await player.leaveRound();

  await expect(getVisibleText(page, 'First Steps')).toBeVisible();
  await expect
    .poll(() => readStoredExplorers(page))
    .toMatchObject([{ profile: { badgeIds: ['firstSteps'] } }]);
});

test('Pet Home is accessible on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openPetHome(page, createChildWithCap());
  for (const sectionName of ['Hats', 'Pets', 'Badges']) {
    await openSection(page, sectionName);
    await expectAccessibleScreen(page, sectionName);
  }
});
