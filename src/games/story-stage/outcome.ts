import { getElement } from '../../engine/arrays';
import type { Equation, StoryMove } from './model';
import { fitsStory, isSentenceTrue, listEnteredValues, listRunningTotals } from './sentence';

/** What happens when the puppets act out the left side of the child's sentence. */
export interface Outcome {
  /** What ends up on the first cart. Null when the sentence takes away more than there is. */
  finalAmount: number | null;
  /** What the hero says. It names no number except the child's own. */
  remark: string;
  isSuccess: boolean;
}

/** `move` must be a complete sentence with every unknown keyed in. */
export function computeOutcome(equation: Equation, move: StoryMove): Outcome {
  const values = listEnteredValues(equation, move);
  const totals = listRunningTotals(values, move.operators);
  if (totals.some((total) => total < 0))
    return { finalAmount: null, remark: 'Not enough!', isSuccess: false };
  const finalAmount = getElement(totals, -1);
  if (!isSentenceTrue(equation, move))
    return { finalAmount, remark: `That is not ${values.at(-1)}!`, isSuccess: false };
  const isSuccess = fitsStory(equation, move);
  return { finalAmount, remark: isSuccess ? 'That is our story!' : 'Not our story!', isSuccess };
}
