import type { CompareData, CompareMove } from '../../../src/games/seesaw-circus/compare/model';
import { parseNumbers, type GameSpec, type SceneDriver } from '../gameSpec';

const SIGNS = { 'less than': '<', 'equal to': '=', 'greater than': '>' };
const UNIT_VALUES = { hundred: 100, ten: 10, one: 1 };

type Puzzle = Pick<CompareData, 'template' | 'balls'>;

function fillBlanks({ template, balls }: Puzzle, ballIndices: number[]) {
  return ballIndices.reduce((text, index) => text.replace('?', balls[index]), template);
}

function isTrue(statement: string) {
  const [left, right] = parseNumbers(statement);
  return statement.includes(['<', '=', '>'][Math.sign(left - right) + 1]);
}

function listPlacements({ template, balls }: Puzzle) {
  let placements: number[][] = [[]];
  for (let count = 0; count < template.match(/\?/g).length; count++) {
    placements = placements.flatMap((placed) =>
      [...balls.keys()].filter((index) => !placed.includes(index)).map((index) => [...placed, index]),
    );
  }
  return placements;
}

function listMoves(puzzle: Puzzle, isCorrect: boolean) {
  return listPlacements(puzzle)
    .filter((ballIndices) => isTrue(fillBlanks(puzzle, ballIndices)) === isCorrect)
    .map((ballIndices) => ({ ballIndices }));
}

/** Converts a spoken term to its symbols: "4 tens, 7 ones" is "47", and "3 blank 5" is "3?5". */
function parseTerm(text: string): string {
  if (text in SIGNS) return SIGNS[text];
  if (text.includes('blank')) return text.replaceAll('blank', '?').replaceAll(' ', '');
  const parts = [...text.matchAll(/(\d+)(?: (hundred|ten|one))?/g)];
  return String(
    parts.reduce((total, [, count, unit = 'one']) => total + Number(count) * UNIT_VALUES[unit], 0),
  );
}

/** Returns the labels of the balls to place, in order. */
export async function listBallLabels(driver: SceneDriver, isCorrect: boolean) {
  const labels = await driver.listLabels();
  const readTerm = (label: string) => parseTerm(label.split(': ')[1]);
  const ballLabels = labels.filter((label) => label.startsWith('Ball: '));
  const template = ['On the left', 'In the hoop', 'On the right']
    .map((prefix) => readTerm(labels.find((label) => label.startsWith(prefix))))
    .join(' ');
  const [{ ballIndices }] = listMoves({ template, balls: ballLabels.map(readTerm) }, isCorrect);
  return ballIndices.map((index) => ballLabels[index]);
}

export const spec: GameSpec<CompareData, CompareMove> = {
  listRightMoves: ({ data }) => listMoves(data, true),
  listWrongMoves: ({ data }) => listMoves(data, false),
  // A sign is picked by its symbol, so that a fixed seed models a child with a favourite sign.
  createRandomMove: ({ data }, random) => ({
    ballIndices: data.balls.includes('=')
      ? [data.balls.indexOf(random.pickElement(Object.values(SIGNS)))]
      : random.pickElement(listPlacements(data)),
  }),
  isInRange: ({ sourceLevel, data }) =>
    listPlacements(data).every((ballIndices) => {
      const [low, high] = parseNumbers(fillBlanks(data, ballIndices)).sort((a, b) => a - b);
      if (sourceLevel === 1) return low >= 10 && high <= 99;
      if (sourceLevel === 2) return low >= 10 && high >= 100 && high <= 999;
      return (
        low >= 100 && high <= 999 && (sourceLevel === 4 || Math.floor(low / 100) === Math.floor(high / 100))
      );
    }),
  playItem: async (driver, isCorrect) => {
    for (const label of await listBallLabels(driver, isCorrect)) await driver.tapElement(label);
    await driver.tapElement('Pull the pin!');
  },
};
