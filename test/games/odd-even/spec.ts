import { createRange } from '../../../src/engine/arrays';
import type { OddEvenData, OddEvenMove, Parity } from '../../../src/games/duck-ferry/model';
import { parseNumbers, type GameSpec, type SceneDriver } from '../gameSpec';

const getDock = (value: number): Parity => (/[02468]$/.test(String(value)) ? 'even' : 'odd');

function createMove(changes: Partial<OddEvenMove>): OddEvenMove {
  return { boardedDucks: [[], []], docks: [], seatCounts: [0, 0], ...changes };
}

const createLoadMove = (count: number) => createMove({ boardedDucks: [createRange(count)] });
const createSplitMove = (upper: number, lower: number) => createMove({ seatCounts: [upper, lower] });

function listValidLoads(question: string) {
  const [lowerBound, upperBound] = parseNumbers(question);
  return createRange(20, 1).filter(
    (count) => count > lowerBound && count < upperBound && question.includes(getDock(count)),
  );
}

async function readLabelNumbers(driver: SceneDriver, pattern: RegExp) {
  return parseNumbers((await driver.listLabels()).filter((label) => pattern.test(label)).join());
}

async function tapDock(driver: SceneDriver, value: number) {
  await driver.tapElement(new RegExp(`^${getDock(value)} dock`, 'i'));
}

// In each of these, an `error` of 1 makes the answer wrong.
async function playFlocks(driver: SceneDriver, error: number) {
  for (let flockIndex = 0; flockIndex < 2; flockIndex++) {
    const [waitingCount] = await readLabelNumbers(driver, /^Bank/);
    for (let count = 0; count < waitingCount; count += 2) await driver.tapElement(/^Bank/);
    const [, unpairedCount = 0] = await readLabelNumbers(driver, /^Ferry/);
    await tapDock(driver, unpairedCount + error);
  }
}

async function playLoad(driver: SceneDriver, error: number) {
  const [pairCount, unpairedCount = 0] = await readLabelNumbers(driver, /^Ferry/);
  const difference = listValidLoads(await driver.readQuestion())[0] + error - 2 * pairCount - unpairedCount;
  for (let count = 0; count < Math.abs(difference); count++)
    await driver.tapElement(difference > 0 ? /^Bank/ : 'Send a duck back');
  await driver.tapElement('Sail!');
}

async function playSplit(driver: SceneDriver, error: number) {
  const [duckCount] = await readLabelNumbers(driver, /^Flock/);
  // A raft has two rows of five seats.
  const getSeatPoint = (seatCount: number) => ({
    x: (((seatCount - 1) % 5) + 0.5) / 5,
    y: seatCount > 5 ? 0.75 : 0.25,
  });
  await driver.touchPath(/^Top raft/, [getSeatPoint(duckCount / 2)]);
  await driver.touchPath(/^Bottom raft/, [getSeatPoint(duckCount / 2 - error)]);
  await driver.tapElement('Sail!');
}

async function playNumerals(driver: SceneDriver, error: number) {
  for (const value of await readLabelNumbers(driver, /^Duck/)) await tapDock(driver, value + error);
}

const PLAYERS_BY_FIRST_WORD = {
  Pair: playFlocks,
  Load: playLoad,
  Share: playSplit,
  Count: playSplit,
  Odd: playNumerals,
};

export const spec: GameSpec<OddEvenData, OddEvenMove> = {
  listRightMoves: ({ text, data }) => {
    if (data.task === 'load') return listValidLoads(text).map(createLoadMove);
    if (data.task === 'split') return [createSplitMove(data.duckCount / 2, data.duckCount / 2)];
    return [createMove({ docks: data.values.map(getDock) })];
  },
  listWrongMoves: ({ text, data }) => {
    if (data.task === 'load')
      return createRange(data.capacity, 1)
        .filter((count) => !listValidLoads(text).includes(count))
        .map(createLoadMove);
    if (data.task === 'split') {
      const half = data.duckCount / 2;
      return [
        createSplitMove(half + 1, half - 1),
        createSplitMove(half - 1, half - 1),
        createSplitMove(2 * half, 2 * half),
      ];
    }
    const wrongReadings = [
      data.values.map((value) => value + 1),
      data.values.map((value, index) => value + Number(index === 1)),
      ...(data.task === 'numerals' ? [data.values.map((value) => Math.floor(value / 10))] : []),
    ];
    return wrongReadings.map((values) => createMove({ docks: values.map(getDock) }));
  },
  createRandomMove: ({ data }, random) => {
    if (data.task === 'load') return createLoadMove(random.pickInteger(1, data.capacity));
    if (data.task === 'split') {
      const seatCount = random.pickInteger(1, 10);
      return createSplitMove(seatCount, seatCount);
    }
    return createMove({ docks: data.values.map(() => getDock(random.pickInteger(0, 1))) });
  },
  isInRange: ({ sourceLevel, data }) => {
    const maxValue = { 1: 10, 2: 20, 3: 20, 4: 100 }[sourceLevel];
    if (data.task === 'load') return data.lowerBound >= 1 && data.upperBound <= maxValue;
    if (data.task === 'split') return getDock(data.duckCount) === 'even' && data.duckCount <= maxValue;
    return data.values.length >= 2 && data.values.every((value) => value >= 1 && value <= maxValue);
  },
  playItem: async (driver, isCorrect) => {
    const [firstWord] = (await driver.readQuestion()).split(' ');
    await PLAYERS_BY_FIRST_WORD[firstWord](driver, isCorrect ? 0 : 1);
  },
};
