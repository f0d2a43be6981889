import { expect, getButton, test } from '../browser/support/fixtures';
import { finishReplay, openTrick, openTricksTab, startPractice } from '../browser/support/tricks';
import { createContactSheet, VIEWPORTS } from './contactSheet';

/** Ten right answers reach two-digit numbers. */
const TOUR = [
  { trickId: 'plus-9', stepCount: 3, answerCount: 3 },
  { trickId: 'minus-8', stepCount: 4, answerCount: 11 },
  { trickId: 'doubles', stepCount: 2, answerCount: 11 },
  { trickId: 'near-doubles', stepCount: 1, answerCount: 1 },
  { trickId: 'make-10', stepCount: 2, answerCount: 16 },
] as const;

for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
  test(`tricks-${sizeName}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    const { addScreenshot, writeSheets } = createContactSheet(page, `tricks-${sizeName}`);
    await openTricksTab(page);
    await expect(getButton(page, /^Plus 9,/)).toBeVisible();
    await addScreenshot('list');
    for (const { trickId, stepCount, answerCount } of TOUR) {
      await openTrick(page, trickId);
      for (let index = 0; index < stepCount; index++) await getButton(page, 'Next').tap();
      await addScreenshot(`${trickId}-lesson`);
      const player = await startPractice(page, trickId);
      await player.answerItem(false);
      await addScreenshot(`${trickId}-miss`);
      await finishReplay(page);
      await player.playItems(Array(answerCount).fill(true));
      await addScreenshot(`${trickId}-practice`);
      await player.leaveRound();
    }
    await page.emulateMedia({ colorScheme: 'dark' });
    await getButton(page, /^Make 10,/).scrollIntoViewIfNeeded();
    await addScreenshot('list-dark');
    await writeSheets();
  });
}
