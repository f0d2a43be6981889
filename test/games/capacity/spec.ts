import { createRange, sumValues } from '../../../src/engine/arrays';
import type { BottleSize, CapacityData, CapacityMove } from '../../../src/games/potion-pour/model';
import { enterNumber, parseNumbers, type GameSpec, type SceneDriver } from '../gameSpec';

/** `readings` are the amounts that the jugs show, or the cups that fill each jar. */
function answerQuestion(question: string, readings: number[]) {
  const [first, second] = parseNumbers(question);
  if (question.includes('the most')) return Math.max(...readings);
  if (question.includes('the least')) return Math.min(...readings);
  if (question.includes('missing')) return second - first;
  if (question.includes('Each spell')) return first * second;
  if (question.includes('more than')) return readings[0] + first;
  if (/less than|the rest/.test(question)) return readings[0] - first;
  if (question.includes('Pour until')) return first - readings[0];
  return /how many/i.test(question) ? sumValues(readings) : first;
}

function solveItem({ text, data }) {
  return answerQuestion(
    text,
    data.vessels.map(({ shape, capacity, initialAmount }) => (shape === 'jar' ? capacity : initialAmount)),
  );
}

function listBottleSizes(liters: number): BottleSize[] {
  const size = ([10, 5, 1] as const).find((candidate) => candidate <= liters);
  return size === undefined ? [] : [size, ...listBottleSizes(liters - size)];
}

function createMove({ task, vessels }: CapacityData, value: number): CapacityMove {
  const amounts = vessels.map(({ initialAmount }) => initialAmount);
  const initialMove = { amounts, pickedIndex: null, digits: '', bottleSizes: [] };
  if (task === 'pour') return { ...initialMove, amounts: amounts.with(-1, value) };
  if (task === 'bottle') return { ...initialMove, bottleSizes: listBottleSizes(value) };
  if (task === 'choose')
    return { ...initialMove, pickedIndex: vessels.findIndex(({ capacity }) => capacity === value) };
  return { ...initialMove, digits: String(value) };
}

function listPossibleValues({ task, vessels }: CapacityData) {
  const [{ capacity, step }] = vessels;
  if (task === 'choose') return vessels.map((vessel) => vessel.capacity);
  if (task === 'pour') return createRange(capacity / step, 1).map((index) => index * step);
  return createRange(Math.max(10, capacity * vessels.length), 1);
}

function isAcceptable(shown, value: number) {
  return Math.abs(value - solveItem(shown)) <= (shown.text.includes('About') ? 1 : 0);
}

export async function readJugs(driver: SceneDriver) {
  return (await driver.listLabels())
    .filter((label) => label.startsWith('Jug'))
    .map((label) => {
      if (label.includes('percent')) {
        const [capacity, percent] = parseNumbers(label);
        return { step: 1, amount: Math.round((capacity * percent) / 100) };
      }
      const [spacesPerLabel, labelInterval, spaceCount, labelValue] = parseNumbers(label);
      const step = labelInterval / spacesPerLabel;
      return { step, amount: labelValue + spaceCount * step };
    });
}

async function fillJars(driver: SceneDriver) {
  while ((await driver.listLabels()).some((label) => label.endsWith('not full')))
    await driver.tapElement(/not full$/);
  return (await driver.listLabels())
    .filter((label) => /^Pick|empty cup/.test(label))
    .map((label) => parseNumbers(label).at(-1));
}

async function playJarItem(driver: SceneDriver, question: string, isCorrect: boolean) {
  const capacities = await fillJars(driver);
  const answer = answerQuestion(question, capacities);
  if (capacities.length === 1) return enterNumber(driver, isCorrect ? answer : answer + 1);
  const jarIndex = capacities.findIndex((capacity) => (capacity === answer) === isCorrect);
  await driver.tapElement(new RegExp(`^Pick jar ${jarIndex + 1}`));
  await driver.tapElement('Brew!');
}

async function playJugItem(driver: SceneDriver, question: string, isCorrect: boolean) {
  const jugs = await readJugs(driver);
  const answer = answerQuestion(
    question,
    jugs.map(({ amount }) => amount),
  );
  if (question.includes('bottles')) {
    const wrongAnswer = answer > 5 ? answer - 3 : answer + 3;
    for (const size of listBottleSizes(isCorrect ? answer : wrongAnswer))
      await driver.tapElement(new RegExp(`^Bottle for ${size} `));
    return driver.tapElement('Fill!');
  }
  const { amount, step } = jugs.at(-1);
  const stepCount = (answer - amount) / step + (isCorrect ? 0 : answer === step ? 1 : -1);
  for (let index = 0; index < Math.abs(stepCount); index++)
    await driver.tapElement(stepCount > 0 ? 'Pour in' : 'Pour out');
  await driver.tapElement('Brew!');
}

export const spec: GameSpec<CapacityData, CapacityMove> = {
  listRightMoves: (shown) =>
    listPossibleValues(shown.data)
      .filter((value) => isAcceptable(shown, value))
      .map((value) => createMove(shown.data, value)),
  listWrongMoves: (shown) =>
    listPossibleValues(shown.data)
      .filter((value) => !isAcceptable(shown, value))
      .map((value) => createMove(shown.data, value)),
  createRandomMove: ({ data }, random) => createMove(data, random.pickElement(listPossibleValues(data))),
  isInRange: ({ sourceLevel, data: { unit, vessels, target } }) =>
    unit === (sourceLevel === 1 ? 'cup' : 'liter') &&
    target >= 1 &&
    target <= (sourceLevel === 4 ? 100 : 20) &&
    vessels.every(
      ({ step, capacity, initialAmount }) =>
        (sourceLevel === 4 ? [2, 5, 10] : [1]).includes(step) && initialAmount <= capacity,
    ),
  playItem: async (driver, isCorrect) => {
    const question = await driver.readQuestion();
    await (question.includes('jar') ? playJarItem : playJugItem)(driver, question, isCorrect);
  },
};
