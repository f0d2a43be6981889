import { expect, getButton, getVisibleText, openScenario, test } from './support/fixtures';
import { getGateInput, passGate } from './support/gate';
import { emulateLargeText, expectIntactLayout } from './support/largeText';
import { openTab } from './support/petHome';
import { openSkill } from './support/roundPlayer';

test.use({ viewport: { width: 360, height: 640 } });

// The large-text tour in test/shots makes the same check on every screen.
test('large system text leaves text whole and controls reachable', async ({ page }) => {
  const checkScreen = async (screenName: string, buttonName: string | RegExp) => {
    await expect(getButton(page, buttonName)).toBeVisible();
    await expectIntactLayout(page, screenName);
  };
  await emulateLargeText(page);
  await openScenario(page, 'first-launch');
  // Guards the emulation: AppText's label is 16 points, and scales by up to 1.6.
  await expect(getVisibleText(page, 'Nickname')).toHaveCSS('font-size', '25.6px');
  await checkScreen('Create your explorer', "Let's go");
  await page.getByLabel('Nickname').fill('Mo');
  await getButton(page, "Let's go").tap();
  await checkScreen('Map', 'Grown-ups');

  await openSkill(page, 'place-value');
  await checkScreen('Skill Launch', 'Show me');
  await getButton(page, 'Play').tap();
  await getButton(page, 'Pause').tap();
  await checkScreen('Pause', 'Leave');
  await getButton(page, 'Leave').tap();

  await openTab(page, 'Videos');
  await checkScreen('Videos', 'Monkeys for a party');
  await openTab(page, 'Pet Home');
  await checkScreen('Pet Home', 'Try on Crown');
  await openTab(page, 'Map');

  await getButton(page, 'Grown-ups').tap();
  await expect(getGateInput(page)).toBeVisible();
  await checkScreen('Parent Gate', 'Continue');
  await passGate(page);
  await checkScreen('Dashboard', /^All 22 skills/);
  await getButton(page, 'Settings').tap();
  await checkScreen('Settings', /^Account,/);
});
