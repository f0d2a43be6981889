import { sumValues } from '../../../src/engine/arrays';
import type { Weight, WeightData, WeightMove } from '../../../src/games/seesaw-circus/weight/model';
import { enterNumber, parseNumbers, type GameSpec, type SceneDriver } from '../gameSpec';

const ORDERS = ['012', '021', '102', '120', '201', '210'].map((order) => [...order].map(Number));
/** General knowledge, deliberately not the game's exact figures. */
const TYPICAL_GRAMS = {
  'paper clip': 0.8,
  pencil: 6,
  apple: 180,
  'soccer ball': 430,
  cat: 4500,
  pineapple: 1600,
  zebra: 350_000,
  horse: 450_000,
};

const getGrams = ({ amount, unit }: Weight) => amount * (unit === 'kilogram' ? 1000 : 1);

function createMove(changes: Partial<WeightMove>): WeightMove {
  return { podium: [0, 1, 2], seats: { left: 0, right: 1 }, weights: [], digits: '', ...changes };
}

function parseWeight(text: string) {
  const [, amount, unit] = text.match(/(\d+) (block|gram|kilogram)/);
  return { amount: Number(amount), unit } as Weight;
}

/** Returns the members of `rack` that balance the weight which `question` states or implies. */
function selectWeights(question: string, rack: Weight[]): Weight[] {
  if (question.startsWith('About')) {
    const typicalGrams = TYPICAL_GRAMS[question.match(/real (.+)\?/)[1]];
    return rack.filter((weight) => Math.abs(Math.log2(getGrams(weight) / typicalGrams)) < 1);
  }
  const [first, second = 0] = parseNumbers(question);
  let remaining = question.includes('lighter') ? first - second : first + second;
  return rack
    .filter(({ unit }) => unit === parseWeight(question).unit)
    .sort((a, b) => b.amount - a.amount)
    .flatMap((weight) => {
      const count = Math.floor(remaining / weight.amount);
      remaining %= weight.amount;
      return Array(count).fill(weight);
    });
}

function listMoves({ text, data }, isCorrect: boolean): WeightMove[] {
  if (data.task === 'order') {
    const isSorted = (podium) =>
      podium.slice(1).every((prop, index) => data.props[prop].amount > data.props[podium[index]].amount);
    return ORDERS.filter((podium) => isSorted(podium) === isCorrect).map((podium) => createMove({ podium }));
  }
  if (data.task === 'hidden') {
    const total = sumValues(data.rightAmounts);
    const answer = (total - sumValues(data.leftAmounts)) / data.giftCount;
    return [answer, answer - 1, answer + 1, total]
      .filter((value) => (value === answer) === isCorrect)
      .map((value) => createMove({ digits: String(value) }));
  }
  // The unpinned seesaw of a `measure` item shows the prop's weight.
  const solution =
    data.task === 'measure' ? Array(data.props[0].amount).fill(data.rack[0]) : selectWeights(text, data.rack);
  if (isCorrect) return [solution, [...solution].reverse()].map((weights) => createMove({ weights }));
  const otherUnit = data.rack.find(({ unit }) => unit !== solution[0].unit)?.unit;
  const nearMiss = otherUnit
    ? solution.map(({ amount }) => ({ amount, unit: otherUnit }))
    : solution.slice(1);
  return [nearMiss, [...solution, data.rack[0]]].map((weights) => createMove({ weights }));
}

async function readLabelValues(driver: SceneDriver, prefix: RegExp) {
  return (await driver.listLabels())
    .filter((label) => prefix.test(label))
    .map((label) => label.replace(prefix, ''));
}

async function findHeavierName(driver: SceneDriver, names: string[]) {
  for (const name of names) await driver.tapElement(`Weigh the ${name}`);
  const [lowerSide] = await readLabelValues(driver, /^The seesaw is down on the /);
  const [heavierName] = await readLabelValues(driver, new RegExp(`^On the ${lowerSide}: `));
  return heavierName;
}

/** Weighs every pair, then bubble-sorts the podium. */
async function playOrder(driver: SceneDriver, isCorrect: boolean) {
  const names = await readLabelValues(driver, /^\w+ spot: /);
  const winCounts = [0, 0, 0];
  for (const excluded of names)
    winCounts[
      names.indexOf(
        await findHeavierName(
          driver,
          names.filter((name) => name !== excluded),
        ),
      )
    ] += 1;
  for (const slot of [0, 1, 0]) {
    const isPairAscending = winCounts[slot] < winCounts[slot + 1];
    if (isPairAscending === isCorrect) continue;
    winCounts.splice(slot, 2, winCounts[slot + 1], winCounts[slot]);
    await driver.tapElement(slot === 0 ? 'Swap the first two' : 'Swap the last two');
  }
  await driver.tapElement('Ta-da!');
}

async function playMeasure(driver: SceneDriver, isCorrect: boolean) {
  do await driver.tapElement('Load 1 block');
  while (isCorrect && (await driver.listLabels()).includes('The seesaw is down on the left'));
  await driver.tapElement('Ta-da!');
}

async function playHidden(driver: SceneDriver, isCorrect: boolean) {
  const [left, right] = await readLabelValues(driver, /^On the \w+: /);
  const answer =
    (sumValues(parseNumbers(right)) - sumValues(parseNumbers(left))) / left.match(/gift/g).length;
  await enterNumber(driver, isCorrect ? answer : answer + 1);
}

export const spec: GameSpec<WeightData, WeightMove> = {
  listRightMoves: (shown) => listMoves(shown, true),
  listWrongMoves: (shown) => listMoves(shown, false),
  createRandomMove: ({ data }, random) => {
    if (data.task === 'order') return createMove({ podium: random.pickElement(ORDERS) });
    if (data.task === 'hidden') return createMove({ digits: String(random.pickInteger(2, 20)) });
    const length = data.task === 'estimate' ? 1 : random.pickInteger(2, 10);
    return createMove({ weights: Array.from({ length }, () => random.pickElement(data.rack)) });
  },
  isInRange: ({ sourceLevel, answer, data }) => {
    if (sourceLevel === 1) return data.task === 'order' && new Set(data.props.map(({ id }) => id)).size === 3;
    const { amount, unit } = parseWeight(answer);
    return sourceLevel === 2 ? unit === 'block' && amount <= 20 : unit !== 'block' && amount < 1000;
  },
  playItem: async (driver, isCorrect) => {
    const question = await driver.readQuestion();
    if (question.startsWith('Weigh them')) return playOrder(driver, isCorrect);
    if (question.startsWith('Add blocks')) return playMeasure(driver, isCorrect);
    if (question.startsWith('Make it balance')) return playHidden(driver, isCorrect);
    const names = await readLabelValues(driver, /^Load /);
    const rack = names.map(parseWeight);
    const indices = selectWeights(question, rack).map((weight) => rack.indexOf(weight));
    const extraIndices = isCorrect ? [] : [(indices[0] + 1) % rack.length];
    for (const index of [...indices, ...extraIndices]) await driver.tapElement(`Load ${names[index]}`);
    await driver.tapElement('Pull the pin!');
  },
};
