import { practiceDaily } from '../../dev/scenarios/dailyPractice';
import { DAY_MS, SimulatedChild } from '../../dev/scenarios/simulatedChild';
import { SHOP_ITEMS } from '../../src/data/shop';
import { createRandom } from '../../src/engine/random';
import { purchaseItem } from '../../src/engine/shop';
import { expect, getButton, openScenario, test } from '../browser/support/fixtures';
import { createChildWithCoins, openPetHome, openSection } from '../browser/support/petHome';
import { startRound } from '../browser/support/roundPlayer';
import { createContactSheet, VIEWPORTS } from './contactSheet';

for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
  test(`pet-home-${sizeName}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    const { addScreenshot, writeSheets } = createContactSheet(page, `pet-home-${sizeName}`);
    await openPetHome(page, createChildWithCoins(30));
    await expect(getButton(page, 'Fox')).toBeVisible();
    await addScreenshot('hats');
    await getButton(page, 'Try on Crown').tap();
    await addScreenshot('unaffordable');
    await getButton(page, 'Blue Cap, 25 coins').tap();
    await addScreenshot('try-on');
    await getButton(page, 'Buy').tap();
    await addScreenshot('bought');
    for (const sectionName of ['Pets', 'Badges']) {
      await openSection(page, sectionName);
      await addScreenshot(sectionName);
    }

    await openScenario(page, 'one-month');
    await startRound(page, 'place-value');
    await page.clock.fastForward('15:10');
    await getButton(page, 'Take a break').tap();
    await openSection(page, 'Outfits');
    await addScreenshot('nap');
    await getButton(page, /napping$/).tap();
    await openSection(page, 'Wallpaper');
    await addScreenshot('wallpaper');
    await page.emulateMedia({ colorScheme: 'dark' });
    await openSection(page, 'Furniture');
    await addScreenshot('furniture-dark');
    await writeSheets();
  });
}

test('pet-home-furnished', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.small);
  const { addScreenshot, writeSheets } = createContactSheet(page, 'pet-home-furnished');
  const child = new SimulatedChild('Zoë', 'unicorn', Date.now() - 40 * DAY_MS);
  practiceDaily(child, { dayCount: 40, roundsPerDay: 8, accuracyPercent: 95 }, createRandom(1));
  for (const { id } of SHOP_ITEMS) child.applyUpdate((explorer, { now }) => purchaseItem(explorer, id, now));
  await openPetHome(page, child);
  await openSection(page, 'Wallpaper');
  for (const { name } of SHOP_ITEMS.filter(({ category }) => category === 'wallpaper')) {
    await getButton(page, `${name}, owned, put on`).tap();
    await addScreenshot(name);
  }
  await writeSheets();
});
