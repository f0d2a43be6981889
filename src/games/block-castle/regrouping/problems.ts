import { createRange, getElement, sumValues } from '../../../engine/arrays';
import type { ItemRequest } from '../../types';
import type { Problem } from './model';
import { computeResult, listCarriedValues, listColumnDigits } from './site';

export interface ProblemShape {
  operator: Problem['operator'];
  digitCount: 2 | 3;
  tradeCount: 0 | 1 | 2;
  /** The ones need a trade while the first operand has no tens. */
  isAcrossZero?: boolean;
}

/** Bounds for the operands and the result, by digit count. */
const RANGES = { 2: { min: 11, easyMax: 59, max: 99 }, 3: { min: 101, easyMax: 459, max: 999 } };
/** Keeps a long sum's ones clear of the column board, and its tens within their bay. */
const LONG_SUM_LIMITS = { onesCount: 25, result: 199 };

function borrowsAcrossZero(problem: Problem): boolean {
  const [topOnes = 0, bottomOnes = 0] = listColumnDigits(problem, 'ones');
  return (
    problem.operator === '−' && topOnes < bottomOnes && getElement(listColumnDigits(problem, 'tens'), 0) === 0
  );
}

function sampleUntil(createCandidate: () => Problem, isAccepted: (problem: Problem) => boolean): Problem {
  let problem = createCandidate();
  while (!isAccepted(problem)) problem = createCandidate();
  return problem;
}

export function pickProblem(
  { random, isEasy }: ItemRequest,
  { operator, digitCount, tradeCount, isAcrossZero = false }: ProblemShape,
): Problem {
  const range = RANGES[digitCount];
  const max = isEasy ? range.easyMax : range.max;
  return sampleUntil(
    () => ({ operator, operands: createRange(2).map(() => random.pickInteger(range.min, max)) }),
    (problem) => {
      const result = computeResult(problem);
      return (
        result >= range.min &&
        result <= max &&
        listCarriedValues(problem).length === tradeCount &&
        borrowsAcrossZero(problem) === isAcrossZero
      );
    },
  );
}

/** Returns a sum of `addendCount` two-digit numbers with at least one trade. */
export function pickLongSum({ random, isEasy }: ItemRequest, addendCount: number): Problem {
  return sampleUntil(
    () => ({
      operator: '+',
      operands: createRange(addendCount).map(() => random.pickInteger(11, isEasy ? 26 : 59)),
    }),
    (problem) =>
      listCarriedValues(problem).length > 0 &&
      sumValues(listColumnDigits(problem, 'ones')) <= LONG_SUM_LIMITS.onesCount &&
      computeResult(problem) <= LONG_SUM_LIMITS.result,
  );
}
