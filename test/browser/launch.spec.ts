import { repeatAnswer } from '../../dev/scenarios/simulatedChild';
import { expect, getButton, openScenario, readStoredExplorers, test } from './support/fixtures';
import { enterAirplaneMode } from './support/network';
import { openSkill, startRound } from './support/roundPlayer';

test('acceptance 1, fresh install: Chapter 1 is open, the others are locked, and there are 0 coins', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByLabel('Nickname').fill('Mo');
  await page.getByRole('radio', { name: 'Fox' }).tap();
  await getButton(page, "Let's go").tap();

  await expect(page.getByLabel('Place Value & Number Sense, open')).toBeVisible();
  await expect(page.getByRole('heading', { name: /, locked$/ })).toHaveCount(4);
  await expect(page.getByLabel('0 coins')).toBeVisible();
  expect(await readStoredExplorers(page)).toMatchObject([
    { profile: { nickname: 'Mo', petId: 'fox', ownerUserId: null } },
  ]);
});

for (const [description, nickname, message] of [
  ['blank', '   ', 'Type a name first'],
  ['too long', 'M'.repeat(21), 'a bit long'],
]) {
  test(`a ${description} nickname gets a message and stays in the field`, async ({ page }) => {
    await page.goto('/');
    await page.getByLabel('Nickname').fill(nickname);
    await getButton(page, "Let's go").tap();

    await expect(page.getByRole('alert')).toContainText(message);
    await expect(page.getByLabel('Nickname')).toHaveValue(nickname);
  });
}

test('a returning child is at a question two taps after launch', async ({ page }) => {
  await openScenario(page, 'new-explorer');
  await getButton(page, /^Play next/).tap();
  await getButton(page, 'Play').tap();

  await expect(page.getByLabel('Question 1 of 10')).toBeVisible();
});

test('"Show me" steps through a worked item and leads into the game', async ({ page }) => {
  await openScenario(page, 'new-explorer');
  await openSkill(page, 'place-value');
  await getButton(page, 'Show me').tap();
  await getButton(page, 'Next').tap();
  await expect(page.getByRole('alert')).toContainText('tens place');
  while (await getButton(page, 'Next').isVisible()) await getButton(page, 'Next').tap();
  await getButton(page, 'Play').tap();

  await expect(page.getByLabel('Question 1 of 10')).toBeVisible();
});

test('acceptance 11, offline play: a round in airplane mode is saved', async ({ page }) => {
  await openScenario(page, 'new-explorer');
  await expect(page.getByLabel('0 coins')).toBeVisible();
  await enterAirplaneMode(page);

  const player = await startRound(page, 'place-value');
  await player.playItems(repeatAnswer(true, 10));
  await page.reload();

  await expect(page.getByLabel('10 coins')).toBeVisible();
  await expect(getButton(page, 'Hundreds, Tens and Ones, 1 star')).toBeVisible();
});

test('closing the app during a round keeps its answers and closes its session', async ({ page }) => {
  await openScenario(page, 'new-explorer');
  const player = await startRound(page, 'place-value');
  await player.playItems([true, false, true]);

  await page.reload();

  await expect(page.getByLabel('2 coins')).toBeVisible();
  await expect
    .poll(() => readStoredExplorers(page))
    .toMatchObject([{ openSession: null, recentSessions: [{ itemCount: 3, correctCount: 2 }] }]);
});

test('an unreadable explorer is reported and kept, and the other explorer opens', async ({ page }) => {
  const [key, truncatedRecord] = ['numberpaw/explorer/damaged', '{"version":1,"data":{"prof'];
  await openScenario(page, 'new-explorer');
  await expect(page.getByText('Hi, Mo!')).toBeVisible();
  await page.evaluate((entry) => localStorage.setItem(entry[0], entry[1]), [key, truncatedRecord]);

  await page.reload();
  await expect(page.getByText('Some saved progress on this device is damaged.')).toBeVisible();
  await getButton(page, 'Go on without it').tap();

  await expect(page.getByText('Hi, Mo!')).toBeVisible();
  expect(await page.evaluate((storedKey) => localStorage.getItem(storedKey), key)).toBe(truncatedRecord);
});
