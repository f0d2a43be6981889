import type { RegroupingData, RegroupingMove } from '../../../src/games/block-castle/regrouping/model';
import { enterNumber, parseNumbers, type GameSpec, type SceneDriver } from '../gameSpec';
import { countSiteBlocks, readSiteValue } from '../place-value/spec';
import { waitForKeypad } from '../waitForKeypad';

function solveQuestion(text: string) {
  return parseNumbers(text).reduce((a, b) => (text.includes('+') ? a + b : a - b));
}

/** Returns the operands' digits by column, hundreds first. */
function listColumns(text: string) {
  return [100, 10, 1].map((unit) => parseNumbers(text).map((operand) => Math.floor(operand / unit) % 10));
}

/** Each trade changes the digit sum by 9. */
function countTrades(text: string) {
  const sumDigits = (value: number) => [...String(value)].reduce((total, digit) => total + Number(digit), 0);
  const digitSumQuestion = text.replace(/\d+/g, (operand) => String(sumDigits(Number(operand))));
  return Math.abs(solveQuestion(digitSumQuestion) - sumDigits(solveQuestion(text))) / 9;
}

function createMove(answer: number): RegroupingMove {
  return {
    blocks: { hundreds: 0, tens: 0, ones: 0 },
    pendingLoads: [],
    digits: String(answer),
    isKeypadRequested: true,
  };
}

async function findLabel(driver: SceneDriver, pattern: RegExp) {
  return (await driver.listLabels()).find((label) => pattern.test(label));
}

async function tapWhilePresent(driver: SceneDriver, pattern: RegExp) {
  while (await findLabel(driver, pattern)) await driver.tapElement(pattern);
}

async function takeAwayBlocks(driver: SceneDriver, blockName: string) {
  const wagonLabel = await findLabel(driver, new RegExp(`^Take away \\d ${blockName}`));
  if (!wagonLabel) return;
  if ((await countSiteBlocks(driver, blockName)) < parseNumbers(wagonLabel)[0]) {
    if (blockName === 'ten' || (await countSiteBlocks(driver, 'ten')) === 0)
      await driver.tapElement('Smash a hundred');
    if (blockName === 'one') await driver.tapElement('Smash a ten');
  }
  await driver.tapElement(wagonLabel);
}

export const spec: GameSpec<RegroupingData, RegroupingMove> = {
  listRightMoves: ({ text }) => [createMove(solveQuestion(text))],
  listWrongMoves: ({ text }) => {
    const result = solveQuestion(text);
    const columnResults = listColumns(text).map((digits) =>
      digits.reduce((a, b) => (text.includes('+') ? a + b : Math.abs(a - b))),
    );
    return [result + 1, result + 10, result - 10, Number(columnResults.join(''))]
      .filter((answer) => answer !== result)
      .map(createMove);
  },
  createRandomMove: ({ data }, random) => createMove(random.pickInteger(10, 10 ** data.places.length - 1)),
  isInRange: ({ sourceLevel, text }) => {
    const operands = parseNumbers(text);
    const largest = Math.max(solveQuestion(text), ...operands);
    if (sourceLevel === 3)
      return [3, 4].includes(operands.length) && operands.every((operand) => operand >= 10 && operand <= 99);
    if (sourceLevel === 4) return largest >= 100 && largest <= 1000 && [1, 2].includes(countTrades(text));
    return largest <= 99 && countTrades(text) === sourceLevel - 1;
  },
  // The answer is read off the blocks, so a wrong transfer or trade fails the round.
  playItem: async (driver, isCorrect) => {
    await tapWhilePresent(driver, /^Add \d/);
    for (const blockName of ['one', 'ten', 'hundred']) await takeAwayBlocks(driver, blockName);
    await tapWhilePresent(driver, /^Fuse/);
    await waitForKeypad(driver);
    await enterNumber(driver, (await readSiteValue(driver)) - (isCorrect ? 0 : 10));
  },
};
