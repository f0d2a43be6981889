import { DAY_MS, repeatAnswer, SimulatedChild } from '../../dev/scenarios/simulatedChild';
import { formatLocalDate } from '../../src/engine/dates';
import {
  expect,
  getButton,
  getVisibleText,
  openWithChildren,
  readStoredExplorers,
  test,
} from './support/fixtures';
import { startRound } from './support/roundPlayer';

function createChild() {
  return new SimulatedChild('Mo', 'fox', Date.now() - 3_600_000);
}

test('acceptance 2, level up: five right answers at level 2 show level 3 on Results', async ({ page }) => {
  const child = createChild();
  child.reachLevel('place-value', 2);
  await openWithChildren(page, child);

  const player = await startRound(page, 'place-value');
  await player.playItems(repeatAnswer(true, 5));
  await player.leaveRound();

  await expect(getVisibleText(page, 'Level 3')).toBeVisible();
  await expect(page.getByText('Level up!')).toBeVisible();
});

test('acceptance 3, level down: three misses at level 3 make the level 2', async ({ page }) => {
  const child = createChild();
  child.reachLevel('place-value', 3);
  await openWithChildren(page, child);

  const player = await startRound(page, 'place-value');
  await player.playItems(repeatAnswer(false, 3));
  await player.leaveRound();

  await expect(getVisibleText(page, 'Level 2')).toBeVisible();
});

test('acceptance 4, review timing: a review is due after 2 days, and the next 7 days after passing', async ({
  page,
}) => {
  const masteryTime = new Date(2027, 4, 3, 10).getTime();
  const child = new SimulatedChild('Mo', 'fox', masteryTime);
  child.masterSkill('place-value');
  await page.clock.setSystemTime(masteryTime + DAY_MS);
  await openWithChildren(page, child);
  await expect(getButton(page, 'Hundreds, Tens and Ones, 3 stars')).toBeVisible();

  await page.clock.fastForward(DAY_MS);
  await expect(getVisibleText(page, 'Review')).toBeVisible();
  const player = await startRound(page, 'place-value');
  await player.playItems(repeatAnswer(true, 10));

  await expect(page.getByText('Review passed!')).toBeVisible();
  const [{ skillProgress }] = await readStoredExplorers(page);
  expect(skillProgress['place-value'].nextReviewAt).toBe(formatLocalDate(masteryTime, 2 + 7));
});

test('acceptance 5, chapter unlock: mastering the last prerequisite opens Chapter 2', async ({ page }) => {
  const child = createChild();
  child.masterSkill('number-line');
  child.masterSkill('compare');
  child.playRound('place-value', repeatAnswer(true, 10));
  child.playRound('place-value', repeatAnswer(true, 9));
  await openWithChildren(page, child);
  await expect(page.getByLabel('Addition & Subtraction, locked')).toBeAttached();

  const player = await startRound(page, 'place-value');
  await player.answerItem(true);
  await player.leaveRound();
  await expect(page.getByText('A new island is open!')).toBeVisible();
  await getButton(page, 'Map').tap();

  await expect(page.getByLabel('Addition & Subtraction, open')).toBeInViewport();
});

test('acceptance 7, anti-grind: a perfect replay of a mastered skill earns 0 coins', async ({ page }) => {
  const child = createChild();
  child.masterSkill('place-value');
  await openWithChildren(page, child);

  const player = await startRound(page, 'place-value');
  await player.playItems(repeatAnswer(true, 10));

  await expect(page.getByLabel('10 out of 10 right')).toBeVisible();
  await expect(page.getByLabel('You earned 0 coins and 0 gems')).toBeVisible();
  await expect(page.getByText('You already know this one!')).toBeVisible();
});
