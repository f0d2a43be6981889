import { createRange } from '../../../src/engine/arrays';
import type { ArraysData, ArraysMove } from '../../../src/games/array-garden/model';
import { enterNumber, parseNumbers, type GameSpec, type SceneDriver } from '../gameSpec';

const KEYPAD_WAIT_MS = 500;
/** Every bed that fits the field, as [rowCount, columnCount]. */
const ALL_SIZES = createRange(5, 1).flatMap((rowCount) =>
  createRange(5, 1).map((columnCount) => [rowCount, columnCount]),
);

/** Returns the beds that a "Plant …" question allows. */
function listValidSizes(question: string) {
  const numbers = parseNumbers(question);
  const [first, second] = numbers;
  if (question.includes('in equal rows'))
    return ALL_SIZES.filter(([rows, columns]) => rows * columns === first);
  if (question.includes('equal rows')) return [[second, first / second]];
  if (question.includes('rows of')) return [[first, second]];
  if (question.includes('columns of')) return [[second, first]];
  const size = question.includes('×') ? numbers : [numbers.length, first];
  return [size, [...size].reverse()];
}

function createMove([rowCount, columnCount]: number[], total = rowCount * columnCount): ArraysMove {
  const addends = Array(rowCount).fill(columnCount);
  return { bed: { rowCount, columnCount }, isGrown: true, addends, isSumClosed: true, digits: String(total) };
}

function listRightMoves({ text, data: { bed } }) {
  if (text.startsWith('Plant')) return listValidSizes(text).map((size) => createMove(size));
  const move = createMove([bed.rowCount, bed.columnCount]);
  return [move, { ...move, addends: Array(bed.columnCount).fill(bed.rowCount) }];
}

/** Reads the seed packet, or on a second try the garden that has already grown. */
async function readPicturedSize(driver: SceneDriver) {
  return parseNumbers((await driver.listLabels()).findLast((label) => /^(Garden|Seed packet)/.test(label)));
}

async function plantBed(driver: SceneDriver, rowCount: number, columnCount: number) {
  await driver.touchPath(/^Garden/, [{ x: (columnCount - 0.5) / 5, y: (rowCount - 0.5) / 5 }]);
}

export const spec: GameSpec<ArraysData, ArraysMove> = {
  listRightMoves,
  listWrongMoves: (shown) => {
    const rightSizes = listRightMoves(shown).map(({ bed }) => [bed.rowCount, bed.columnCount]);
    const [rowCount, columnCount] = rightSizes[0];
    const total = rowCount * columnCount;
    const wrongBeds = ALL_SIZES.filter((size) => !rightSizes.map(String).includes(String(size))).map((size) =>
      createMove(size, total),
    );
    const wrongTotals = [rowCount + columnCount, total - columnCount, total + 1]
      .filter((value) => value !== total)
      .map((value) => createMove(rightSizes[0], value));
    return {
      plant: [...wrongBeds, ...wrongTotals],
      arrange: wrongBeds,
      'write-sum': [...wrongBeds, ...wrongTotals, { ...createMove(rightSizes[0]), addends: [2, 3] }],
    }[shown.data.task];
  },
  createRandomMove: (_shown, random) => createMove(random.pickElement(ALL_SIZES), random.pickInteger(4, 25)),
  isInRange: ({ sourceLevel, data: { bed } }) => {
    const [maxRowCount, maxColumnCount] = sourceLevel === 1 ? [3, 4] : [5, 5];
    return (
      Math.min(bed.rowCount, bed.columnCount) >= 2 &&
      bed.rowCount <= maxRowCount &&
      bed.columnCount <= maxColumnCount
    );
  },
  playItem: async (driver, isCorrect) => {
    const question = await driver.readQuestion();
    const isBedDescribed = question.startsWith('Plant');
    const [rowCount, columnCount] = isBedDescribed
      ? listValidSizes(question)[0]
      : await readPicturedSize(driver);
    const error = isCorrect ? 0 : 1;
    if (question.includes('equal rows')) {
      await plantBed(driver, rowCount, columnCount - error);
      await driver.tapElement('Harvest!');
      return;
    }
    if ((await driver.listLabels()).includes('Grow!')) {
      await plantBed(driver, rowCount, columnCount);
      await driver.tapElement('Grow!');
      await driver.advanceTime(KEYPAD_WAIT_MS);
    }
    if (question.includes('basket')) {
      for (let row = 0; row < rowCount; row++) await driver.tapElement(`Basket of ${columnCount}`);
      await driver.tapElement('Add them up');
      await driver.advanceTime(KEYPAD_WAIT_MS);
    }
    await enterNumber(driver, rowCount * columnCount - error);
  },
};
