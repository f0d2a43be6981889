import type { Page } from '@playwright/test';
import { practiceDaily } from '../../dev/scenarios/dailyPractice';
import { createSiblings, createSwappedDigitsAnswer } from '../../dev/scenarios/siblings';
import { DAY_MS, repeatAnswer, SimulatedChild } from '../../dev/scenarios/simulatedChild';
import { createRandom } from '../../src/engine/random';
import { loadGameSpec } from '../games/gameSpec';
import { expect, getButton, getVisibleText, openScenario, openWithChildren, test } from './support/fixtures';
import { openDashboard } from './support/gate';
import { createRoundPlayer } from './support/roundPlayer';

function getSection(page: Page, name: string) {
  return page.getByRole('region', { name });
}

/** Starts and ends on the dashboard. */
async function pinSkill(page: Page, name: RegExp) {
  await getButton(page, /^Pin a/).tap();
  await getButton(page, name).tap();
  await getButton(page, 'Pin to the Map').tap();
  await getButton(page, 'Back').tap();
  await getButton(page, 'Back').tap();
}

test.describe('dashboard', () => {
  test('acceptance 9: 7 correct of 12 attempts is a focus area', async ({ page }) => {
    const child = new SimulatedChild('Mo', 'fox', Date.now() - DAY_MS);
    child.playRound('place-value', repeatAnswer(true, 7));
    child.playRound('place-value', repeatAnswer(false, 5));
    await openWithChildren(page, child);
    await openDashboard(page);
    await expect(getSection(page, 'Focus areas').getByRole('button')).toHaveAccessibleName(
      'Hundreds, Tens and Ones, 58% right (7 of 12)',
    );
  });

  test('recommends a review, a focus area and the next skill, each with its reason', async ({ page }) => {
    const child = new SimulatedChild('Mo', 'fox', Date.now() - 4 * DAY_MS);
    child.masterSkill('compare');
    child.playRound('number-line', [...repeatAnswer(true, 4), ...repeatAnswer(false, 6)]);
    await openWithChildren(page, child);
    await openDashboard(page);
    await expect(getSection(page, 'Practice next').getByRole('button')).toHaveText([
      /Greater, Less or Equal.*A review is due/,
      /Number Line Landing.*Needs practice: 40% right/,
      /Hundreds, Tens and Ones.*Next on the Map/,
    ]);
  });

  test('figures equal a recount of the recorded answers', async ({ page }) => {
    const now = new Date(2027, 0, 20, 18).getTime();
    const child = new SimulatedChild('Mo', 'fox', new Date(2026, 11, 22, 9).getTime());
    practiceDaily(child, { dayCount: 30, roundsPerDay: 4, accuracyPercent: 78 }, createRandom(5));
    await page.clock.setSystemTime(now);
    await openWithChildren(page, child);
    await openDashboard(page);

    const countCorrect = (answers) => answers.filter(({ correct }) => correct).length;
    const logs = child.history.sessions;
    const weekLogs = logs.filter(({ answers }) => answers[0].at >= new Date(2027, 0, 14).getTime());
    const weekAnswers = weekLogs.flatMap(({ answers }) => answers);
    const weekMs = weekLogs.reduce(
      (total, { session, answers }) => total + answers.at(-1).at - session.startedAt,
      0,
    );
    const expectedTiles = {
      Minutes: Math.round(weekMs / 60_000),
      Questions: weekAnswers.length,
      Accuracy: `${Math.round((100 * countCorrect(weekAnswers)) / weekAnswers.length)}%`,
    };
    for (const [label, value] of Object.entries(expectedTiles))
      await expect(page.getByLabel(`${label} in the last 7 days: ${value}`, { exact: true })).toBeVisible();

    const expectedScores = logs
      .slice(-10)
      .reverse()
      .map(({ answers }) => `${countCorrect(answers)} of ${answers.length}`);
    await expect(page.getByRole('listitem').getByText(/^\d+ of \d+$/)).toHaveText(expectedScores);

    const skillAnswers = logs
      .filter(({ session }) => session.skillId === 'place-value')
      .flatMap(({ answers }) => answers);
    await getButton(page, /^All 22 skills/).tap();
    await getButton(page, /^Hundreds, Tens and Ones/).tap();
    await expect(getSection(page, 'How Mo is doing')).toContainText(
      `(${countCorrect(skillAnswers)} of ${skillAnswers.length})`,
    );
  });

  test('a session shows its skill, date, minutes and score', async ({ page }) => {
    const child = new SimulatedChild('Mo', 'fox', new Date(2027, 0, 5, 9).getTime());
    child.playRound('compare', [...repeatAnswer(true, 6), false]);
    await page.clock.setSystemTime(new Date(2027, 0, 8, 9));
    await openWithChildren(page, child);
    await openDashboard(page);
    await expect(page.getByRole('listitem')).toHaveText(/Greater, Less or Equal.*Jan 5 · 1 min.*6 of 7/);
  });

  test('a repeated slip shows its description, example and activity', async ({ page }) => {
    const child = new SimulatedChild('Mo', 'fox', Date.now() - DAY_MS);
    child.playRound('place-value', [24, 61, 47].map(createSwappedDigitsAnswer));
    await openWithChildren(page, child);
    await openDashboard(page);
    await expect(getSection(page, 'What we noticed')).toHaveText(
      /Swapping the digits.*3 times lately.*Build 47.*Answered 74.*Should be 47.*spaghetti/,
    );
  });

  test('the times-table grid counts known, shaky and unseen facts', async ({ page }) => {
    const child = new SimulatedChild('Mo', 'fox', Date.now() - DAY_MS);
    child.playRound('times-tables', [
      { correct: true, factKey: '2x3' },
      { correct: true, factKey: '10x4' },
      { correct: false, factKey: '6x7' },
    ]);
    await openWithChildren(page, child);
    await openDashboard(page);
    await expect(getSection(page, 'Times-table facts')).toHaveText(
      /2 known.*1 shaky.*97 not met yet.*Worth practicing: 6\s×\s7\./,
    );
  });

  test("viewing a sibling's report does not change the active explorer", async ({ page }) => {
    await openWithChildren(page, ...createSiblings());
    await openDashboard(page);
    await page.getByRole('tab', { name: 'Mo', exact: true }).tap();
    await expect(getVisibleText(page, '0 of 22 skills mastered')).toBeVisible();
    await getButton(page, 'Back').tap();
    await expect(getVisibleText(page, 'Hi, Zoë!')).toBeVisible();
  });
});

test.describe('pinned skill', () => {
  test.beforeEach(async ({ page }) => {
    await openScenario(page, 'new-explorer');
    await openDashboard(page);
    await pinSkill(page, /^Telling Time/);
  });

  test('is playable from the banner on a locked island', async ({ page }) => {
    await getButton(page, 'Back').tap();
    await expect(page.getByLabel('Measurement & Data, locked')).toBeAttached();
    await getButton(page, 'From school: Telling Time').tap();
    await getButton(page, 'Play').tap();
    const player = await createRoundPlayer(page, loadGameSpec('time'));
    await player.answerItem(true);
    await expect(page.getByLabel('Question 2 of 10')).toBeVisible();
  });

  test('is replaced by pinning another', async ({ page }) => {
    await pinSkill(page, /^Fair Shares/);
    await getButton(page, 'Back').tap();
    await expect(getButton(page, /^From school/)).toHaveAccessibleName('From school: Fair Shares');
  });

  test('leaves the banner when unpinned', async ({ page }) => {
    await getButton(page, /^Telling Time, Pinned/).tap();
    await getButton(page, 'Unpin').tap();
    await page.reload();
    await expect(getButton(page, /^Play next/)).toBeVisible();
    await expect(getButton(page, /^From school/)).toBeHidden();
  });
});
