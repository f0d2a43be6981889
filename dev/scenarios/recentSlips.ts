import { formatLocalDate } from '../../src/engine/dates';
import { isSkillPlayable } from '../../src/engine/unlocks';
import { createSwappedDigitsAnswer } from './siblings';
import { repeatAnswer, type SimulatedAnswer, type SimulatedChild } from './simulatedChild';

// Columns: minuend, subtrahend, and the result of taking the smaller digit from the larger in each column.
const SUBTRACTION_ROWS = [
  [52, 27, 35],
  [81, 46, 45],
  [63, 38, 35],
  [74, 29, 55],
] as const;

const SUBTRACTION_MISSES: SimulatedAnswer[] = SUBTRACTION_ROWS.map(([minuend, subtrahend, childAnswer]) => ({
  correct: false,
  slip: {
    slipId: 'smaller-from-larger',
    question: `${minuend} − ${subtrahend} = ?`,
    childAnswer: String(childAnswer),
    correctAnswer: String(minuend - subtrahend),
  },
}));

/** Plays rounds that repeat a named slip often enough for the dashboard to report it. */
export function playRecentSlips(child: SimulatedChild): void {
  // Two misses a round still pass a review, if one is due.
  for (const targets of [
    [24, 61],
    [47, 83],
  ]) {
    child.playRound('place-value', [...targets.map(createSwappedDigitsAnswer), ...repeatAnswer(true, 8)]);
  }
  if (isSkillPlayable(child.explorer, 'regrouping', formatLocalDate(child.now))) {
    child.playRound('regrouping', [true, true, ...SUBTRACTION_MISSES.flatMap((miss) => [miss, true])]);
  }
}
