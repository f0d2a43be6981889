import type { Page } from '@playwright/test';
import type { Point } from '../../../src/games/kit/geometry';
import { matchesLabel, type Label, type SceneDriver } from '../../games/gameSpec';

const CENTER = { x: 0.5, y: 0.5 };
const FRAME_MS = 17;
/** Chromium swallows the tap that follows a fling, so a drag rests before it lifts. */
const FLING_AVOIDANCE_MS = 100;

function listLabelledElements(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('[aria-label="Play area"] [aria-label]:not([aria-label=""])')].map(
      (element) => ({
        label: element.ariaLabel,
        bounds: element.getBoundingClientRect().toJSON(),
      }),
    ),
  );
}

/** Plays with real touch events. `advanceTime` defaults to advancing the page's installed clock. */
export async function createBrowserDriver(
  page: Page,
  advanceTime = (durationMs: number) => page.clock.runFor(durationMs),
  tapDurationMs = 0,
): Promise<SceneDriver> {
  const session = await page.context().newCDPSession(page);

  async function getWindowPoints(label: Label, fractions: Point[]) {
    const elements = await listLabelledElements(page);
    const bounds = elements.find((element) => matchesLabel(label, element.label))?.bounds;
    if (!bounds)
      throw new Error(
        `No element matches label ${label}. Found: ${elements.map((element) => element.label).join(' | ')}`,
      );
    return fractions.map(({ x, y }) => ({ x: bounds.x + x * bounds.width, y: bounds.y + y * bounds.height }));
  }

  async function performTouch([start, ...rest]: Point[], holdMs = 0) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
    for (const point of rest)
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    if (rest.length > 0) await page.waitForTimeout(FLING_AVOIDANCE_MS);
    if (holdMs > 0) await advanceTime(holdMs);
    else if (tapDurationMs > 0) await page.waitForTimeout(tapDurationMs);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await advanceTime(FRAME_MS);
  }

  return {
    readQuestion: async () => (await page.getByRole('heading').textContent()).replaceAll('\u00A0', ' '),
    listLabels: async () => (await listLabelledElements(page)).map(({ label }) => label),
    tapElement: async (label) => performTouch(await getWindowPoints(label, [CENTER])),
    dragElement: async (label, targetLabel) =>
      performTouch([
        ...(await getWindowPoints(label, [CENTER])),
        ...(await getWindowPoints(targetLabel, [CENTER])),
      ]),
    touchPath: async (label, path, holdMs) => performTouch(await getWindowPoints(label, path), holdMs),
    advanceTime,
  };
}
