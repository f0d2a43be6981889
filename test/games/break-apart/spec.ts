import { createRange } from '../../../src/engine/arrays';
import type { BoulderData, BoulderMove } from '../../../src/games/boulder-smash/model';
import { enterNumber, parseNumbers, type GameSpec } from '../gameSpec';

/** Solves an item from its text alone: an instruction, and a number sentence on the next line. */
function solveQuestion(text: string) {
  const sentence = text.split('\n')[1];
  const [first, second, ten] = parseNumbers(sentence);
  const isPartners = /^\d+ =/.test(sentence);
  const sign = sentence.includes('−') ? -1 : 1;
  const boulder = isPartners ? first : second;
  const result = isPartners ? first - second : first + sign * second;
  const tenCount = boulder > 10 ? Math.floor(boulder / 10) : 0;
  const fitsCart = (piece) => (isPartners ? piece === second : (first + sign * piece) % 10 === 0);
  const cutIndices = createRange(boulder - 9 * tenCount - 1, 1);
  const rightCutIndices = cutIndices.filter((cutIndex) => {
    const left = cutIndex + 9 * Math.min(cutIndex, tenCount);
    return fitsCart(left) || fitsCart(boulder - left);
  });
  return { answer: ten === undefined ? result : Math.abs(result - ten), cutIndices, rightCutIndices };
}

function createMove(cutIndex: number, value: number): BoulderMove {
  return { cutIndex, isSplit: true, digits: String(value) };
}

export const spec: GameSpec<BoulderData, BoulderMove> = {
  listRightMoves: ({ text }) => {
    const { answer, rightCutIndices } = solveQuestion(text);
    return rightCutIndices.map((cutIndex) => createMove(cutIndex, answer));
  },
  listWrongMoves: ({ text }) => {
    const { answer, cutIndices, rightCutIndices } = solveQuestion(text);
    return [
      ...cutIndices
        .filter((cutIndex) => !rightCutIndices.includes(cutIndex))
        .map((cutIndex) => createMove(cutIndex, answer)),
      ...createRange(100)
        .filter((value) => value !== answer)
        .map((value) => createMove(rightCutIndices[0], value)),
    ];
  },
  createRandomMove: ({ text }, random) =>
    createMove(random.pickElement(solveQuestion(text).cutIndices), random.pickInteger(1, 9)),
  isInRange: ({ sourceLevel, text }) =>
    [...parseNumbers(text), solveQuestion(text).answer].every(
      (value) => value >= 1 && value <= [10, 99, 20, 99][sourceLevel - 1],
    ),
  playItem: async (driver, isCorrect) => {
    const { answer, cutIndices, rightCutIndices } = solveQuestion(await driver.readQuestion());
    const wrongCutIndex = cutIndices.findLast((cutIndex) => !rightCutIndices.includes(cutIndex)) ?? 1;
    // A second try keeps a split that fits, and then there is no boulder to aim at.
    const boulderLabel = (await driver.listLabels()).find((label) => label.startsWith('Boulder:'));
    if (boulderLabel) {
      const distance = (isCorrect ? rightCutIndices[0] : wrongCutIndex) - parseNumbers(boulderLabel).at(-1);
      for (let index = 0; index < Math.abs(distance); index++)
        await driver.tapElement(`Move the chisel ${distance > 0 ? 'right' : 'left'}`);
      await driver.tapElement('Smash!');
      await driver.advanceTime(500);
    }
    await enterNumber(driver, isCorrect ? answer : answer - 1);
  },
};
