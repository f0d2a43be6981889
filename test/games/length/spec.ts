import type { LengthData, LengthMove } from '../../../src/games/bridge-builder/model';
import { parseNumbers, type GameSpec, type SceneDriver } from '../gameSpec';

const MILLIMETERS = { inch: 25.4, foot: 304.8, yard: 914.4, centimeter: 10, meter: 1000 };
const SHORT_UNIT_BUTTON = /^Use (feet|centimeters)/;
const LONG_UNIT_BUTTON = /^Use (yards|inches)/;
/** General knowledge, independent of the game's table. */
const KNOWN_LENGTHS = {
  crayon: { inches: 4, centimeters: 9 },
  pencil: { inches: 7 },
  spoon: { inches: 6 },
  'paper clip': { centimeters: 3 },
  key: { centimeters: 5 },
  guitar: { feet: 3 },
  skateboard: { feet: 3 },
  bed: { feet: 7, meters: 2 },
  car: { feet: 15, meters: 5 },
  canoe: { meters: 5 },
  bus: { meters: 12 },
};

function measureWith(data: LengthData, toolIndex: number) {
  return Math.round((data.length * MILLIMETERS[data.unit]) / MILLIMETERS[data.tools[toolIndex].unit]);
}

function createMove(data: LengthData, toolIndex: number, length: number, rulerOffset = 0): LengthMove {
  return {
    toolIndex,
    rulerOffset,
    cutLengths: data.tools.map((_, index) => (index === toolIndex ? length : 0)),
  };
}

function solveItem({ text, data }): LengthMove {
  const readings = data.tools.map((_, index) => measureWith(data, index));
  if (data.task === 'measure-twice') return { toolIndex: 0, rulerOffset: 0, cutLengths: readings };
  if (data.task === 'choose-unit') {
    const reading = text.includes('more') ? Math.max(...readings) : Math.min(...readings);
    return createMove(data, readings.indexOf(reading), reading);
  }
  const toolIndex = data.tools.findIndex(
    ({ unit, step, intervalCount }) => unit === data.unit && step * intervalCount >= data.length,
  );
  return createMove(data, toolIndex, data.length - (data.oldPlank?.length ?? 0));
}

async function readSpan(driver: SceneDriver, name: string) {
  const match = (await driver.listLabels())
    .join()
    .match(new RegExp(`The ${name} goes from mark (\\d+) to mark (\\d+)`));
  return match ? Number(match[2]) - Number(match[1]) : 0;
}

export async function readSaw(driver: SceneDriver) {
  return parseNumbers((await driver.listLabels()).find((label) => label.startsWith('Saw at')))[0];
}

async function setSaw(driver: SceneDriver, length: number) {
  for (let tapCount = 0; tapCount < 20; tapCount++) {
    const current = await readSaw(driver);
    if (current === length) return;
    await driver.tapElement(current < length ? 'Longer' : 'Shorter');
  }
  throw new Error(`The saw cannot reach length ${length}`);
}

async function measureAndSetSaw(driver: SceneDriver) {
  await driver.tapElement(/The gap/);
  if ((await readSpan(driver, 'gap')) === 0) await driver.tapElement(/The gap/);
  await setSaw(driver, (await readSpan(driver, 'gap')) - (await readSpan(driver, 'old plank')));
}

async function setRightAnswer(driver: SceneDriver) {
  const question = await driver.readQuestion();
  const options = (await driver.listLabels()).flatMap((label) => label.match(/^Use ([^,]+)/)?.[1] ?? []);
  const selectOption = (option: string) => driver.tapElement(new RegExp(`^Use ${option}`));
  if (question.startsWith('About')) {
    const lengths = KNOWN_LENGTHS[question.match(/real (.+)\?/)[1]];
    const unitName = options.find((option) => option in lengths);
    await selectOption(unitName);
    return setSaw(driver, lengths[unitName]);
  }
  if (question.includes('Pick a tool')) {
    for (const option of options) {
      await selectOption(option);
      if ((await readSpan(driver, 'gap')) > 0) break;
    }
  }
  if (question.includes('twice')) {
    await driver.tapElement(LONG_UNIT_BUTTON);
    await measureAndSetSaw(driver);
  }
  if (/twice|take more/.test(question)) await driver.tapElement(SHORT_UNIT_BUTTON);
  if (question.includes('take fewer')) await driver.tapElement(LONG_UNIT_BUTTON);
  await measureAndSetSaw(driver);
}

export const spec: GameSpec<LengthData, LengthMove> = {
  listRightMoves: (shown) => [0, -1, 2].map((rulerOffset) => ({ ...solveItem(shown), rulerOffset })),
  listWrongMoves: (shown) => {
    const { data } = shown;
    const solution = solveItem(shown);
    const { toolIndex, cutLengths } = solution;
    const length = cutLengths[toolIndex];
    if (data.task === 'measure-twice')
      return [
        [length, length],
        [length, cutLengths[1] + 1],
      ].map((lengths) => ({ ...solution, cutLengths: lengths }));
    const otherUnitMoves = data.tools.flatMap(({ unit }, index) =>
      unit === data.tools[toolIndex].unit ? [] : createMove(data, index, length),
    );
    const wrongLengths =
      data.task === 'estimate'
        ? [2 * length]
        : [length + 1, length + data.firstMark, measureWith(data, toolIndex)];
    return [
      ...otherUnitMoves,
      ...wrongLengths.filter((other) => other !== length).map((other) => createMove(data, toolIndex, other)),
    ];
  },
  createRandomMove: ({ data }, random) => ({
    toolIndex: random.pickInteger(0, data.tools.length - 1),
    rulerOffset: 0,
    cutLengths: data.tools.map(({ step }) => step * random.pickInteger(1, 10)),
  }),
  isInRange: ({ sourceLevel, data }) => {
    if (sourceLevel === 2) return data.length <= 100 && data.objectName !== undefined;
    if (sourceLevel === 4) return data.tools.length === 2 && measureWith(data, 1) <= 13;
    return (
      ['inch', 'centimeter'].includes(data.unit) &&
      data.firstMark + data.length <= data.tools[0].intervalCount
    );
  },
  playItem: async (driver, isCorrect) => {
    await setRightAnswer(driver);
    if (!isCorrect) {
      if ((await driver.readQuestion()).startsWith('About')) await driver.tapElement(/^Use \w+$/);
      await driver.tapElement('Longer');
    }
    await driver.tapElement('Cut!');
  },
};
