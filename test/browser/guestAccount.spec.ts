import { readFileSync } from 'node:fs';
import { openAccount } from './support/account';
import { expect, expectLargeTouchTargets, getButton, openScenario, test } from './support/fixtures';
import { getGateInput } from './support/gate';

test('a cancelled sign-in says so and leaves a guest', async ({ page }) => {
  await openScenario(page, 'new-explorer');
  await openAccount(page);
  await expectLargeTouchTargets(page);
  await getButton(page, 'Sign in with Apple').tap();
  await getButton(page, 'Cancel').tap();

  await expect(page.getByRole('alert')).toContainText("Sign-in didn't finish");
  await getButton(page, 'Back').tap();
  await expect(getButton(page, /^Account, Guest/)).toBeVisible();
});

test('a guest reads the upload notice without loading any Firebase code', async ({ page }) => {
  const scriptPaths: string[] = [];
  page.on(
    'request',
    (request) => request.resourceType() === 'script' && scriptPaths.push(new URL(request.url()).pathname),
  );
  await openScenario(page, 'new-explorer');
  await openAccount(page);
  await expect(page.getByRole('heading', { name: 'What signing in uploads' })).toBeVisible();

  expect(scriptPaths).not.toEqual([]);
  expect(
    scriptPaths.filter((path) => readFileSync(`dev/dist${path}`, 'utf8').includes('@firebase/')),
  ).toEqual([]);
});

test('signing in at first launch is behind the gate', async ({ page }) => {
  await openScenario(page, 'first-launch');
  await getButton(page, 'Grown-ups: sign in').tap();

  await expect(getGateInput(page)).toBeVisible();
  await expect(getButton(page, 'Sign in with Google')).toBeHidden();
});
