import { createRange, sumValues } from '../../../src/engine/arrays';
import type { GraphData, GraphMove } from '../../../src/games/critter-count/model';
import { parseNumbers, type GameSpec, type SceneDriver } from '../gameSpec';

/** Keyed by species, or by inches on a line plot. */
type Counts = Record<string, number>;

const listSpecies = (text: string): string[] => text.match(/\b(ladybug|bee|snail|ant|turtle)/g) ?? [];

function answerQuestion(question: string, counts: Counts) {
  const [first, second] = listSpecies(question).map((species) => counts[species]);
  const [stated] = parseNumbers(question);
  const sumLengths = (predicate) =>
    sumValues(
      Object.keys(counts)
        .map(Number)
        .filter(predicate)
        .map((inches) => counts[inches]),
    );
  if (question.includes('longer')) return sumLengths((inches) => inches > stated);
  if (question.includes('shorter')) return sumLengths((inches) => inches < stated);
  if (question.includes('worms')) return counts[stated];
  if (question.startsWith('We saw')) return question.includes('more') ? second + stated : second - stated;
  if (question.includes('more')) return first - second;
  if (question.includes('fewer')) return second - first;
  if (question.includes('in all')) return first + second;
  return question.includes('asleep') ? first - stated : first;
}

function solveItem({ text, data }: { text: string; data: GraphData }): GraphMove {
  const counts = Object.fromEntries(
    data.columns.map(({ species, inches, count }) => [inches ?? species, count]),
  );
  const caughtCritters = data.columns.map((column, columnIndex) =>
    data.critters.flatMap((critter, index) =>
      (critter.inches ? Math.abs(critter.inches - column.inches) < 0.5 : critter.columnIndex === columnIndex)
        ? index
        : [],
    ),
  );
  const barHeights = data.columns.map(({ count }, index) => {
    if (index === data.missingColumnIndex) return answerQuestion(text, counts);
    return data.critters.length > 0 ? caughtCritters[index].length : count;
  });
  return {
    caughtCritters,
    heldCritterIndex: null,
    barHeights,
    berryCount: data.task === 'read' ? answerQuestion(text, counts) : 0,
  };
}

async function findLabel(driver: SceneDriver, pattern: RegExp) {
  return (await driver.listLabels()).find((label) => pattern.test(label));
}

async function readCounts(driver: SceneDriver, prefix: string): Promise<Counts> {
  const matches = (await driver.listLabels()).map((label) =>
    label.match(new RegExp(`^(?:${prefix}) for (\\d+|[a-z]+(?=s:)).*?: (\\d+)`)),
  );
  return Object.fromEntries(matches.filter(Boolean).map(([, name, count]) => [name, Number(count)]));
}

async function sortCritters(driver: SceneDriver, isCorrect: boolean) {
  while (await findLabel(driver, /^Roaming/)) {
    await driver.tapElement(/^Roaming/);
    const caughtLabel = await findLabel(driver, /^(Caught|The worm ends)/);
    // A moving critter can evade a tap.
    if (!caughtLabel) continue;
    const rightColumn = caughtLabel.split(' ').at(-1);
    const counts = await readCounts(driver, 'Column');
    const isMisplaced = !isCorrect && !(await findLabel(driver, /^Roaming/));
    const column = isMisplaced
      ? Object.keys(counts).find((name) => name !== rightColumn && counts[name] < 4)
      : rightColumn;
    await driver.tapElement(new RegExp(`^Column for ${column}`));
  }
}

async function readBarTargets(driver: SceneDriver, question: string): Promise<Counts> {
  if (question.startsWith('We saw'))
    return { [listSpecies(question)[0]]: answerQuestion(question, await readCounts(driver, 'Bar')) };
  const chart = await findLabel(driver, /^Tally chart/);
  if (chart)
    return Object.fromEntries(
      listSpecies(chart).map((species, index) => [species, parseNumbers(chart)[index]]),
    );
  while (await findLabel(driver, /^Roaming/)) await driver.tapElement(/^Roaming/);
  return readCounts(driver, 'Tally');
}

async function pullBars(driver: SceneDriver, question: string, isCorrect: boolean) {
  const targets = Object.entries(await readBarTargets(driver, question));
  if (!isCorrect) targets[0][1] = targets[0][1] === 1 ? 2 : targets[0][1] - 1;
  for (const [species, height] of targets) {
    const label = await findLabel(driver, new RegExp(`^Bar for ${species}`));
    const [, rowCount] = parseNumbers(label);
    await driver.touchPath(label, [{ x: 0.5, y: (rowCount - height + 0.5) / (rowCount + 1) }]);
  }
}

async function flingBerries(driver: SceneDriver, berryCount: number) {
  for (let index = 0; index < Math.floor(berryCount / 5); index++) await driver.tapElement('Catch 5 berries');
  for (let index = 0; index < berryCount % 5; index++) await driver.tapElement('Catch 1 berry');
  await driver.tapElement('Fling!');
}

export const spec: GameSpec<GraphData, GraphMove> = {
  listRightMoves: (shown) => {
    const move = solveItem(shown);
    // Catching is optional in a bar graph, and the order of catching never matters.
    const caughtCritters = move.caughtCritters.map((indices) =>
      shown.data.task === 'sort' ? [...indices].reverse() : [],
    );
    return [move, { ...move, caughtCritters }];
  },
  listWrongMoves: (shown) => {
    const move = solveItem(shown);
    const { task, missingColumnIndex = 0, rowCount } = shown.data;
    if (task === 'sort')
      return [{ ...move, caughtCritters: [...move.caughtCritters.slice(1), move.caughtCritters[0]] }];
    if (task === 'read')
      return createRange(20, 1)
        .filter((berryCount) => berryCount !== move.berryCount)
        .map((berryCount) => ({ ...move, berryCount }));
    return createRange(rowCount, 1)
      .filter((height) => height !== move.barHeights[missingColumnIndex])
      .map((height) => ({ ...move, barHeights: move.barHeights.with(missingColumnIndex, height) }));
  },
  createRandomMove: ({ data: { columns, critters, rowCount, missingColumnIndex } }, random) => {
    const berryCount = random.pickInteger(1, 10);
    const columnIndices = critters.map(() => random.pickInteger(0, columns.length - 1));
    return {
      caughtCritters: columns.map((_, columnIndex) =>
        createRange(critters.length).filter((index) => columnIndices[index] === columnIndex),
      ),
      heldCritterIndex: null,
      barHeights: columns.map(({ count }, index) =>
        (missingColumnIndex ?? index) === index ? random.pickInteger(1, rowCount) : count,
      ),
      berryCount,
    };
  },
  isInRange: ({ sourceLevel, data: { graphType, columns, critters, rowCount } }) =>
    graphType === ['picture', 'bar', 'bar', 'line-plot'][sourceLevel - 1] &&
    (graphType === 'line-plot' || columns.length <= 4) &&
    critters.length <= 10 &&
    columns.every(({ count }) => count <= rowCount),
  playItem: async (driver, isCorrect) => {
    const question = await driver.readQuestion();
    if (question.includes('How many'))
      return flingBerries(
        driver,
        answerQuestion(question, await readCounts(driver, 'Bar|Column')) + (isCorrect ? 0 : 1),
      );
    if (question.includes('bar')) await pullBars(driver, question, isCorrect);
    else await sortCritters(driver, isCorrect);
    await driver.tapElement('Done!');
  },
};
