import type { FactVineData, FactVineMove, Leaf } from '../../../src/games/fact-vine/model';
import { enterNumber, type GameSpec, type SceneDriver } from '../gameSpec';

const SLOT_IDS = ['first', 'sign', 'second', 'result'];
const HIDDEN_SEED_NAME = 'mystery seed';
const SIGN_NAMES = { '+': 'plus', '−': 'minus' };

const isFull = (leaf: Leaf) => SLOT_IDS.every((slotId) => leaf[slotId] !== null);
const matchesLeaf = (fact: Leaf, leaf: Leaf) =>
  SLOT_IDS.every((slotId) => leaf[slotId] === null || leaf[slotId] === fact[slotId]);

function listFacts(seeds: number[]): Leaf[] {
  const [smaller, larger, whole] = [...seeds].sort((a, b) => a - b);
  return [...new Set([smaller, larger])].flatMap((part): Leaf[] => [
    { first: part, sign: '+', second: whole - part, result: whole },
    { first: whole, sign: '−', second: part, result: whole - part },
  ]);
}

function solveVine({ seeds, hiddenSeed, leaves }: FactVineData, facts = listFacts(seeds)): FactVineMove {
  const unusedFacts = facts.filter((fact) => !leaves.some((leaf) => isFull(leaf) && matchesLeaf(fact, leaf)));
  const takeFact = (leaf) =>
    unusedFacts.splice(
      unusedFacts.findIndex((fact) => matchesLeaf(fact, leaf)),
      1,
    )[0];
  return {
    leaves: leaves.map((leaf) => (isFull(leaf) ? leaf : takeFact(leaf))),
    digits: String(hiddenSeed ?? ''),
  };
}

function listWrongMoves(data: FactVineData): FactVineMove[] {
  const move = solveVine(data);
  const topLeaf = move.leaves.at(-1);
  const wrongLeaves = [
    { ...topLeaf, first: topLeaf.result, result: topLeaf.first },
    { ...topLeaf, result: topLeaf.first },
    move.leaves.at(-2),
  ];
  const [seedA, seedB] = data.seeds.filter((seed) => seed !== data.hiddenSeed);
  const wrongValues =
    data.hiddenSeed === null
      ? []
      : [seedA + seedB, Math.abs(seedA - seedB)].filter((value) => value !== data.hiddenSeed);
  return [
    ...wrongLeaves.map((leaf) => ({ ...move, leaves: [...move.leaves.slice(0, -1), leaf] })),
    ...wrongValues.map((value) => ({ ...move, digits: String(value) })),
  ];
}

/** Reads the vine from its labels, and works out a hidden seed from the bottom leaf. */
async function readScene(driver: SceneDriver): Promise<FactVineData> {
  const labels = await driver.listLabels();
  const readNames = (pattern) => labels.flatMap((label) => label.match(pattern)?.[1] ?? []);
  const slotNames = readNames(/^Leaf \d, \w+: ([^.]+)/);
  const [first, , second, result] = slotNames;
  let hiddenSeed = null;
  if (first === HIDDEN_SEED_NAME) hiddenSeed = Number(second) + Number(result);
  if (second === HIDDEN_SEED_NAME) hiddenSeed = Number(result) - Number(first);
  const namedPieces = { empty: null, plus: '+', minus: '−', [HIDDEN_SEED_NAME]: hiddenSeed };
  const parsePiece = (name) => (name in namedPieces ? namedPieces[name] : Number(name));
  const leaves = [];
  while (slotNames.length > 0)
    leaves.push(Object.fromEntries(SLOT_IDS.map((slotId) => [slotId, parsePiece(slotNames.shift())])));
  return { seeds: readNames(/^Plant (\d+|mystery seed)$/).map(parsePiece), hiddenSeed, leaves };
}

export const spec: GameSpec<FactVineData, FactVineMove> = {
  listRightMoves: ({ data }) => [solveVine(data), solveVine(data, listFacts(data.seeds).reverse())],
  listWrongMoves: ({ data }) => listWrongMoves(data),
  createRandomMove: ({ data }, random) => ({
    leaves: data.leaves.map((leaf) => {
      const [first, second, result] = random.shuffleElements(data.seeds);
      return isFull(leaf)
        ? leaf
        : { first, sign: leaf.sign ?? random.pickElement(['+', '−'] as const), second, result };
    }),
    digits: String(random.pickInteger(1, 20)),
  }),
  isInRange: ({ sourceLevel, data }) => {
    const [smaller, larger, whole] = [...data.seeds].sort((a, b) => a - b);
    return smaller >= 1 && smaller + larger === whole && whole <= [10, 10, 20, 100][sourceLevel - 1];
  },
  playItem: async (driver, isCorrect) => {
    const scene = await readScene(driver);
    const move = isCorrect ? solveVine(scene) : listWrongMoves(scene)[0];
    const pieces = move.leaves.flatMap((leaf, index) =>
      SLOT_IDS.filter((slotId) => scene.leaves[index][slotId] === null).map((slotId) => leaf[slotId]),
    );
    for (const piece of pieces)
      await driver.tapElement(
        `Plant ${piece === scene.hiddenSeed ? HIDDEN_SEED_NAME : (SIGN_NAMES[piece] ?? piece)}`,
      );
    if (scene.hiddenSeed === null) return driver.tapElement('Grow!');
    await driver.tapElement('Solve!');
    await enterNumber(driver, scene.hiddenSeed);
  },
};
