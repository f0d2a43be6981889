import { expect, test } from './support/fixtures';
import { openQuestion } from './support/questionFinder';
import { pauseClock } from './support/roundPlayer';

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('Critter Count: a dragged critter lands in the column, and the others roam on', async ({ page }) => {
  const driver = await openQuestion(page, 'graphs', 1, /^Catch/);
  await pauseClock(page);

  await driver.dragElement(/^Roaming/, /^Column/);

  await expect(page.getByLabel(/^Column/).first()).toHaveAccessibleName(/1 picture$/);
  const critter = page.getByLabel(/^Roaming/).first();
  const start = await getCenter(critter);
  await driver.advanceTime(1000);
  expect(await getCenter(critter)).not.toEqual(start);
});

test('Critter Count: a bar dragged level with the 6 on the scale reads 6', async ({ page }) => {
  const driver = await openQuestion(page, 'graphs', 2, /tally chart/);
  const bar = page.getByLabel(/^Bar for/).first();
  const { y, height } = await bar.boundingBox();
  const scaleNumber = await getCenter(page.getByLabel('Play area').getByText('6', { exact: true }));

  await driver.touchPath(/^Bar for/, [
    { x: 0.5, y: 0.9 },
    { x: 0.8, y: (scaleNumber.y - y) / height },
  ]);

  await expect(bar).toHaveAccessibleName(/: 6 on a scale/);
});

test("Critter Count: a worm's nose is drawn on the ruler's mark for its length", async ({ page }) => {
  const driver = await openQuestion(page, 'graphs', 4, /^Tap a worm/);
  await pauseClock(page);

  await driver.tapElement(/^Roaming/);

  const worm = page.getByLabel(/^The worm ends/);
  const inches = (await worm.getAttribute('aria-label')).split(' ').at(-1);
  const mark = await getCenter(page.getByLabel(/^Ruler/).getByText(inches, { exact: true }));
  const { x, width } = await worm.boundingBox();
  expect(x + width).toBeCloseTo(mark.x, 0);
});

test('Critter Count: a bunch dragged to the catapult loads five, and a tap puts one back', async ({
  page,
}) => {
  const driver = await openQuestion(page, 'graphs', 2, /^How many/);
  await pauseClock(page);

  await driver.dragElement('Catch 5 berries', /^Berries loaded/);
  await driver.tapElement(/^Berries loaded: 5/);

  await expect(page.getByLabel(/^Berries loaded: 4/)).toBeVisible();
});
