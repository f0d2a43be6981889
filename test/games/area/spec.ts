import { createRange, sumValues } from '../../../src/engine/arrays';
import type { AreaData, AreaMove } from '../../../src/games/tile-pool/model';
import { enterNumber, parseNumbers, type GameSpec, type SceneDriver } from '../gameSpec';

const SITE_ROWS = [6, 6, 6, 6];

export function createMove(rowLengths: number[], count = sumValues(rowLengths)): AreaMove {
  return {
    tiles: rowLengths.flatMap((length, y) => createRange(length).map((x) => ({ x, y }))),
    rowCount: rowLengths.length,
    columnCount: Math.max(...rowLengths),
    digits: String(count),
  };
}

function wrapIntoRows(tileCount: number, width: number) {
  return createRange(Math.ceil(tileCount / width)).map((row) => Math.min(width, tileCount - row * width));
}

/** The pools, as row lengths, that fit the site and answer a "Make …" question. */
function listDesigns(question: string) {
  const [area] = parseNumbers(question);
  const widths = createRange(6, 1).filter((width) => !question.includes('rectangle') || area % width === 0);
  return widths.map((width) => wrapIntoRows(area, width)).filter(({ length }) => length <= SITE_ROWS.length);
}

async function readFloorRows(driver: SceneDriver) {
  const label = (await driver.listLabels()).find((text) => text.startsWith('Floor'));
  return [...label.matchAll(/(\d+) rows? of (\d+)/g)].flatMap(([, rowCount, length]) =>
    Array(Number(rowCount)).fill(Number(length)),
  );
}

async function layTiles(driver: SceneDriver, rowLengths: number[], floorRows: number[]) {
  const width = Math.max(...floorRows);
  for (const [row, length] of rowLengths.entries()) {
    const y = (row + 0.5) / floorRows.length;
    for (let column = 0; column < length; column++)
      await driver.touchPath(/^Floor/, [{ x: (column + 0.5) / width, y }]);
  }
}

export const spec: GameSpec<AreaData, AreaMove> = {
  listRightMoves: ({ text, data }) =>
    (data.task === 'design' ? listDesigns(text) : [data.rowLengths]).map((rows) => createMove(rows)),
  listWrongMoves: ({ text, data: { task, rowLengths } }) => {
    if (task === 'design') {
      const [area] = parseNumbers(text);
      const unevenPools = text.includes('rectangle') ? [wrapIntoRows(area, area % 6 === 0 ? 5 : 6)] : [];
      return [wrapIntoRows(area - 1, 6), wrapIntoRows(area + 1, 6), ...unevenPools].map((rows) =>
        createMove(rows),
      );
    }
    const area = sumValues(rowLengths);
    const [height, width] = [rowLengths.length, Math.max(...rowLengths)];
    const wrongCounts = [area + 1, height + width, 2 * (height + width), height * width].filter(
      (count) => count !== area,
    );
    const wrongRopes = task === 'partition' ? [{ ...createMove(rowLengths), columnCount: width + 1 }] : [];
    return [...wrongCounts.map((count) => createMove(rowLengths, count)), ...wrongRopes];
  },
  createRandomMove: ({ data }, random) => {
    const count = random.pickInteger(4, 24);
    return createMove(data.task === 'design' ? wrapIntoRows(count, 6) : data.rowLengths, count);
  },
  isInRange: ({ sourceLevel, data: { rowLengths } }) => {
    const isRectangle = new Set(rowLengths).size === 1;
    return (
      sumValues(rowLengths) <= [15, 25, 35, 30][sourceLevel - 1] &&
      (isRectangle || [1, 4].includes(sourceLevel))
    );
  },
  playItem: async (driver, isCorrect) => {
    const question = await driver.readQuestion();
    const floorRows = await readFloorRows(driver);
    if (question.startsWith('Make')) {
      await driver.tapElement('Take the tiles out');
      await layTiles(driver, isCorrect ? listDesigns(question)[0] : [3, 2], floorRows);
      await driver.tapElement('Fill it!');
      return;
    }
    if (question.startsWith('Cover')) await layTiles(driver, floorRows, floorRows);
    if (question.startsWith('Rope')) {
      await driver.tapElement('Take the ropes out');
      for (let row = 1; row < floorRows.length; row++) await driver.tapElement('Add a rope across');
      for (let column = 1; column < floorRows[0]; column++) await driver.tapElement('Add a rope down');
    }
    await enterNumber(driver, sumValues(floorRows) + (isCorrect ? 0 : 3));
  },
};
