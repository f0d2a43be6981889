import { parseNumbers } from '../games/gameSpec';
import { expect, test } from './support/fixtures';
import { openQuestion } from './support/questionFinder';
import { pauseClock } from './support/roundPlayer';

/** The position of a numeral, in fractions of the dial's frame. */
function getNumeralPoint(numeral: number) {
  const radians = (numeral * Math.PI) / 6;
  return { x: 0.5 + 0.35 * Math.sin(radians), y: 0.5 - 0.35 * Math.cos(radians) };
}

test('dragging the minute hand a turn and a quarter carries the hour hand along', async ({ page }) => {
  const driver = await openQuestion(page, 'time', 1, /^The train/);
  await pauseClock(page);
  const clock = page.getByLabel(/^Clock:/);
  const [startHour] = parseNumbers(await clock.getAttribute('aria-label'));

  await driver.touchPath('Turn the hands', [12, 3, 6, 9, 12, 3].map(getNumeralPoint));

  await expect(clock).toHaveAccessibleName(
    new RegExp(`between ${(startHour % 12) + 1} and \\d+, long hand on 3$`),
  );
});

test('swiping up the minute wheel rolls it several steps', async ({ page }) => {
  const driver = await openQuestion(page, 'time', 1, /^What time/);
  await pauseClock(page);

  await driver.touchPath(/^Board minute/, [
    { x: 0.5, y: 0.85 },
    { x: 0.5, y: 0.2 },
  ]);

  await expect(page.getByLabel('Board minute: 15')).toBeVisible();
});

test('the buzzer ends an item that is left alone', async ({ page }) => {
  await openQuestion(page, 'time', 1, /^What time/);
  await pauseClock(page);

  await expect(async () => {
    await page.clock.fastForward(21_000);
    expect(await page.getByRole('alert').allTextContents()).toEqual([expect.stringContaining('Time is up')]);
  }).toPass();
});
