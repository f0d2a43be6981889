import type { TrickId } from '../../../src/data/tricks';
import { createRange } from '../../../src/engine/arrays';
import { enterNumber, parseNumbers, type GameSpec } from '../gameSpec';

type OperandCheck = (left: number, right: number) => boolean;

const SUITS_TRICK: Record<TrickId, OperandCheck> = {
  'plus-9': (left, right) => left === 9 || right === 9,
  'plus-8': (left, right) => left === 8 || right === 8,
  'minus-9': (left, right) => left > 10 && right === 9,
  'minus-8': (left, right) => left > 10 && right === 8,
  doubles: (left, right) => left === right,
  'near-doubles': (left, right) => Math.abs(left - right) === 1,
  'make-10': (left, right) => Math.min(left, right) < 10 && (left % 10) + (right % 10) > 10,
};

export function solveQuestion(question: string) {
  const [left, right] = parseNumbers(question);
  return question.includes('−') ? left - right : left + right;
}

export function createTypedMove(value: number) {
  return { actions: [], digits: String(value) };
}

export function createTrickSpec(trickId: TrickId): GameSpec {
  const isSubtraction = trickId.startsWith('minus');
  return {
    listRightMoves: ({ text }) => [createTypedMove(solveQuestion(text))],
    listWrongMoves: ({ text }) =>
      createRange(21, solveQuestion(text) - 10)
        .filter((value) => value >= 0 && value !== solveQuestion(text))
        .map(createTypedMove),
    createRandomMove: (_shown, random) => createTypedMove(random.pickInteger(1, 20)),
    isInRange: ({ text, sourceLevel }) => {
      const [left, right] = parseNumbers(text);
      const maxValue = Math.max(left, right, solveQuestion(text));
      const isInLevelRange = sourceLevel <= 2 ? maxValue <= 20 : maxValue > 20 && maxValue <= 100;
      return isInLevelRange && text.includes('−') === isSubtraction && SUITS_TRICK[trickId](left, right);
    },
    playItem: async (driver, isCorrect) => {
      const error = isSubtraction ? -2 : 2;
      await enterNumber(driver, solveQuestion(await driver.readQuestion()) + (isCorrect ? 0 : error));
    },
  };
}
