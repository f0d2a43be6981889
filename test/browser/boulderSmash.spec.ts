import { parseNumbers } from '../games/gameSpec';
import { expect, getButton, openScenario, test } from './support/fixtures';
import { startRound } from './support/roundPlayer';

test('break-apart: the chisel follows a slide and stops before the last crystal', async ({ page }) => {
  await openScenario(page, 'all-open', { level: 1 });
  const { driver } = await startRound(page, 'break-apart');
  const [, crystalCount] = parseNumbers(await driver.readQuestion());
  await driver.touchPath(/^Boulder:/, [
    { x: 0.2, y: 0.5 },
    { x: 0.95, y: 0.5 },
  ]);
  await expect(getButton(page, new RegExp(`left of the chisel: ${crystalCount - 1}$`))).toBeVisible();
});

test('break-apart: a downward swipe smashes the boulder, which can be undone before committing', async ({
  page,
}) => {
  await openScenario(page, 'all-open', { level: 3 });
  const { driver } = await startRound(page, 'break-apart');
  await driver.touchPath(/^Boulder:/, [
    { x: 0.1, y: 0.2 },
    { x: 0.1, y: 0.9 },
  ]);
  await getButton(page, 'Put the boulder back together').tap();
  await expect(getButton(page, /left of the chisel: 1$/)).toBeVisible();
});
