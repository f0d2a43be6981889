import { test as baseTest, expect, type Page } from '@playwright/test';
import { storeChildren } from '../../../dev/scenarios/loadScenario';
import type { SimulatedChild } from '../../../dev/scenarios/simulatedChild';
import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import type { Explorer } from '../../../src/engine/model';

export { expect };

/** Every test runs on a controllable clock, and fails on a console error or a request to another origin. */
export const test = baseTest.extend<{ expectedProblems: RegExp | null }>({
  expectedProblems: [null, { option: true }],
  page: async ({ page, baseURL, expectedProblems }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`Page error: ${error.message} ${error.stack}`));
    page.on(
      'console',
      (message) => message.type() === 'error' && problems.push(`Console error: ${message.text()}`),
    );
    page.on('request', (request) => {
      if (request.url().startsWith('http') && !request.url().startsWith(baseURL))
        problems.push(`Request: ${request.url()}`);
    });
    await page.clock.install();
    await runTest(page);
    expect(problems.filter((problem) => !expectedProblems?.test(problem))).toEqual([]);
  },
});

/** Matches only the visible screen; covered screens stay in the DOM. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function openScenario(
  page: Page,
  scenario: string,
  query: Record<string, string | number> = {},
) {
  await page.goto(`/?${new URLSearchParams({ scenario, seed: '1', ...query })}`);
}

/** Starts the app on a device that already stores `children`. */
export async function openWithChildren(page: Page, ...children: SimulatedChild[]) {
  const entries = new Map<string, string>();
  await storeChildren(createMemoryStorage(entries), children);
  await page.goto('/metadata.json');
  await page.evaluate(
    (pairs) => pairs.forEach(([key, value]) => localStorage.setItem(key, value)),
    [...entries],
  );
  await page.goto('/?seed=1');
}

export async function readStoredExplorers(page: Page): Promise<Explorer[]> {
  const entries = await page.evaluate(() => Object.entries(localStorage));
  return entries
    .filter(([key]) => key.startsWith('numberpaw/explorer/'))
    .map(([, value]) => JSON.parse(value).data);
}

export async function expectLargeTouchTargets(page: Page) {
  const smallTargets = await page
    .getByRole('button')
    .evaluateAll((elements: HTMLElement[]) =>
      elements
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < 48)
        .map((element) => `${element.ariaLabel}: ${element.offsetWidth}×${element.offsetHeight}`),
    );
  expect.soft(smallTargets).toEqual([]);
}
