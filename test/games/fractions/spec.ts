import { createRange } from '../../../src/engine/arrays';
import type { FractionsData, FractionsMove } from '../../../src/games/pizza-party/model';
import { parseNumbers, type GameSpec, type SceneDriver } from '../gameSpec';

const DENOMINATORS = { hal: 2, third: 3, fourth: 4, quarter: 4, sixth: 6, eighth: 8 };
const NUMERATORS = { a: 1, one: 1, two: 2, three: 3, four: 4 };
const SHARE_PATTERN = Object.keys(DENOMINATORS).join('|');
const BOARD_LABEL = /^A (\w+) pizza/;

/** The numerator is 0 where `text` names only the shares, as in "thirds". */
function parseFraction(text: string) {
  const numeratorWord = text.match(new RegExp(`\\b(a|one|two|three|four) (${SHARE_PATTERN})`))?.[1];
  return {
    numerator: NUMERATORS[numeratorWord] ?? 0,
    denominator: DENOMINATORS[text.match(SHARE_PATTERN)[0]],
  };
}

const getHalfHeight = (shape: string) => (shape === 'rectangular' ? 0.75 : 1);
const getRimPoint = (turns: number, radius = 1) => ({
  x: radius * Math.sin(turns * 2 * Math.PI),
  y: -radius * Math.cos(turns * 2 * Math.PI),
});

/** Cuts at `positions`, which are fractions of a turn on a round pizza and of a side on the others. */
export function createCuts(shape: string, positions: number[], direction = 'down') {
  if (shape === 'round')
    return [0, ...positions].map((turns) => ({ from: { x: 0, y: 0 }, to: getRimPoint(turns) }));
  const y = getHalfHeight(shape);
  return positions
    .map((position) => 2 * position - 1)
    .map((offset) =>
      direction === 'down'
        ? { from: { x: offset, y: -y }, to: { x: offset, y } }
        : { from: { x: -1, y: offset * y }, to: { x: 1, y: offset * y } },
    );
}

const listEqualPositions = (count: number) => createRange(count - 1, 1).map((index) => index / count);

/** `cardDirection` is how the pizza on the card was cut, where there is a card. */
function createRightCuts(shape: string, denominator: number, cardDirection?: string) {
  const positions = listEqualPositions(denominator);
  if (shape === 'square' && ['down', 'across'].includes(cardDirection))
    return [-1, 1].slice(0, denominator / 2).map((x) => ({ from: { x, y: -1 }, to: { x: -x, y: 1 } }));
  return createCuts(shape, positions, cardDirection === 'down' ? 'across' : 'down');
}

function getStripDirection(cuts) {
  if (cuts?.every(({ from, to }) => from.x === to.x)) return 'down';
  return cuts?.every(({ from, to }) => from.y === to.y) ? 'across' : undefined;
}

/** Reads a tray pizza from the spacing of its cuts, without the game's polygons. */
function measurePizza({ shape, cuts, toppedIndices }) {
  const numerator = toppedIndices.length;
  const direction = getStripDirection(cuts);
  // Diagonals and a centred cross are the only tray patterns that are not strips.
  if (shape !== 'round' && !direction) return { numerator, denominator: 2 * cuts.length, isFair: true };
  const getPosition = ({ to }) => {
    if (shape === 'round') return Math.atan2(to.y, to.x) / Math.PI;
    return direction === 'down' ? to.x : to.y / getHalfHeight(shape);
  };
  const positions = [...(shape === 'round' ? [] : [-1]), ...cuts.map(getPosition)].sort((a, b) => a - b);
  const isFair = positions.every(
    (position, index) => Math.abs(position - positions[0] - (2 * index) / positions.length) < 0.001,
  );
  return { numerator, denominator: positions.length, isFair };
}

function parsePizzaLabel(label: string) {
  if (!label.includes('pieces')) return { ...parseFraction(label), isFair: true };
  const [, denominator, numerator = 0] = parseNumbers(label);
  return { numerator, denominator, isFair: !label.includes('unequal') };
}

/** Returns a pizza index for each order. */
function matchOrders(orderLabels: string[], pizzas) {
  const amounts = pizzas.map(({ numerator, denominator }) => numerator / denominator);
  const fillsOrder = (label: string, index: number) => {
    if (label.includes('whole')) return amounts[index] === 1;
    if (label.includes('biggest')) return amounts[index] === Math.max(...amounts);
    if (label.includes('smallest')) return amounts[index] === Math.min(...amounts);
    const { numerator, denominator } = parseFraction(label);
    return (
      pizzas[index].isFair &&
      pizzas[index].numerator === numerator &&
      pizzas[index].denominator === denominator
    );
  };
  const servedIndices = [];
  for (const label of orderLabels)
    servedIndices.push(
      pizzas.findIndex((_, index) => !servedIndices.includes(index) && fillsOrder(label, index)),
    );
  return servedIndices;
}

function listWrongServings(servedIndices: number[], pizzaCount: number) {
  return createRange(pizzaCount)
    .filter((index) => !servedIndices.includes(index))
    .map((index) => [index, ...servedIndices.slice(1)]);
}

export const createCutMove = (cuts, toppedCount = 0): FractionsMove => ({
  cuts,
  toppedIndices: createRange(toppedCount),
  servedIndices: [],
});
const createServeMove = (servedIndices): FractionsMove => ({ cuts: [], toppedIndices: [], servedIndices });
const matchShownOrders = ({ orders, pizzas }) =>
  matchOrders(
    orders.map(({ label }) => label),
    pizzas.map(measurePizza),
  );

/** The cutting area is 360 by 258 scene units, and the pizza's radius is 110. */
function tapPizza(driver: SceneDriver, { x, y }) {
  return driver.touchPath(BOARD_LABEL, [{ x: 0.5 + (x * 110) / 360, y: 0.5 + (y * 110) / 258 }]);
}

async function cutPizza(driver: SceneDriver, labels: string[], isCorrect: boolean) {
  const { numerator, denominator } = parseFraction(await driver.readQuestion());
  const [, shape] = labels.find((label) => BOARD_LABEL.test(label)).match(BOARD_LABEL);
  const cardDirection = labels.find((label) => label.startsWith('Card'))?.split('cut ')[1];
  const unequalPositions = denominator === 3 ? [1 / 6, 1 / 2] : [1 / 4];
  const cuts = isCorrect
    ? createRightCuts(shape, denominator, cardDirection)
    : createCuts(shape, unequalPositions);
  for (const { from, to } of cuts) {
    if (shape !== 'round') await tapPizza(driver, from);
    await tapPizza(driver, to);
  }
  if (numerator === 0) return;
  await driver.tapElement('Pepperoni');
  for (const index of createRange(isCorrect ? numerator : 1)) {
    const position = (index + 0.4) / denominator;
    await tapPizza(driver, shape === 'round' ? getRimPoint(position, 0.6) : { x: 2 * position - 1, y: 0 });
  }
}

async function servePizzas(driver: SceneDriver, labels: string[], isCorrect: boolean) {
  const pizzaLabels = labels.filter((label) => label.startsWith('Pizza'));
  const rightIndices = matchOrders(
    labels.filter((label) => label.startsWith('Order')),
    pizzaLabels.map(parsePizzaLabel),
  );
  for (const index of isCorrect ? rightIndices : listWrongServings(rightIndices, pizzaLabels.length)[0])
    await driver.tapElement(pizzaLabels[index]);
}

export const spec: GameSpec<FractionsData, FractionsMove> = {
  listRightMoves: ({ text, data }) => {
    if (data.task === 'serve') return [createServeMove(matchShownOrders(data))];
    const { numerator, denominator } = parseFraction(text);
    const patterns = [createRightCuts(data.shape, denominator, getStripDirection(data.exampleCuts))];
    if (!data.exampleCuts) patterns.push(createCuts(data.shape, listEqualPositions(denominator), 'across'));
    return patterns.map((cuts) => createCutMove(cuts, numerator));
  },
  listWrongMoves: ({ text, data }) => {
    if (data.task === 'serve')
      return listWrongServings(matchShownOrders(data), data.pizzas.length).map(createServeMove);
    const { numerator, denominator } = parseFraction(text);
    const unequalCuts = createCuts(data.shape, [1 / 12, ...listEqualPositions(denominator).slice(1)]);
    const extraCuts = createCuts(
      data.shape,
      listEqualPositions(data.shape === 'round' ? 2 * denominator : denominator + 1),
    );
    return [unequalCuts, extraCuts, data.exampleCuts]
      .filter(Boolean)
      .map((cuts) => createCutMove(cuts, numerator));
  },
  createRandomMove: ({ data }, random) => {
    if (data.task === 'serve')
      return createServeMove(
        random.shuffleElements(createRange(data.pizzas.length)).slice(0, data.orders.length),
      );
    const positions = random
      .shuffleElements(listEqualPositions(data.denominator === 3 ? 6 : 4))
      .slice(0, random.pickInteger(1, 3));
    return createCutMove(createCuts(data.shape, positions), Math.min(data.numerator, 1));
  },
  isInRange: ({ sourceLevel, data }) => {
    const denominators =
      data.task === 'cut' ? [data.denominator] : data.pizzas.map((pizza) => measurePizza(pizza).denominator);
    const allowedDenominators = [[2], [2, 3, 4], [2, 3, 4, 6], [2, 3, 4, 6, 8]][sourceLevel - 1];
    return denominators.every((denominator) => allowedDenominators.includes(denominator));
  },
  playItem: async (driver, isCorrect) => {
    const labels = await driver.listLabels();
    if (labels.includes('New pizza')) await cutPizza(driver, labels, isCorrect);
    else await servePizzas(driver, labels, isCorrect);
    await driver.tapElement('Serve!');
  },
};
