import { TRICK_IDS } from '../../src/data/tricks';
import { parseNumbers } from '../games/gameSpec';
import { solveQuestion } from '../games/tricks/spec';
import { expect, expectLargeTouchTargets, getButton, readStoredExplorers, test } from './support/fixtures';
import { openTrick, openTricksTab, readSteps, startPractice } from './support/tricks';

test.beforeEach(({ page }) => openTricksTab(page));

for (const trickId of TRICK_IDS) {
  test(`${trickId} goes from its explanation into recorded practice`, async ({ page }) => {
    await openTrick(page, trickId);
    const player = await startPractice(page, trickId);
    await expectLargeTouchTargets(page);
    await player.answerItem(true);
    await player.leaveRound();

    await expect
      .poll(async () => (await readStoredExplorers(page))[0].recentSessions)
      .toMatchObject([{ mode: 'trick', trickId, correctCount: 1, coinsEarned: 1 }]);
  });
}

test('an explanation replays with new numbers', async ({ page }) => {
  await openTrick(page, 'doubles');
  const firstQuestion = await page.getByRole('heading').textContent();
  await getButton(page, 'New numbers').tap();
  await expect(page.getByRole('heading')).not.toHaveText(firstQuestion);
});

test('a first miss names the slip, then replays the trick on the same numbers', async ({ page }) => {
  await openTrick(page, 'minus-9');
  const player = await startPractice(page, 'minus-9');
  const question = await player.driver.readQuestion();
  await player.answerItem(false);

  const messages = await readSteps(page);
  expect(messages[0]).toContain('You stepped the wrong way');
  expect(parseNumbers(messages.at(-1)).slice(-3)).toEqual([
    ...parseNumbers(question),
    solveQuestion(question),
  ]);
});

test('a counter is dragged from one raft to the other', async ({ page }) => {
  await openTrick(page, 'make-10');
  const { driver } = await startPractice(page, 'make-10');
  const [topCount] = parseNumbers(await driver.readQuestion());
  await driver.dragElement(/^Bottom raft/, /^Top raft/);
  await expect(getButton(page, `Top raft: ${topCount + 1} of 10`)).toBeVisible();
});

test('a recently practiced trick can skip its explanation', async ({ page }) => {
  await openTrick(page, 'plus-8');
  const player = await startPractice(page, 'plus-8');
  await player.answerItem(true);
  await player.leaveRound();
  await getButton(page, 'Practice Plus 8').tap();
  await expect(getButton(page, 'Hint')).toBeVisible();
});
