import { sumValues } from '../../../engine/arrays';
import type { SlipDefinition } from '../../types';
import {
  countPieces,
  DENOMINATION_NAMES,
  describePieces,
  DIME,
  DOLLAR,
  formatMoney,
  isCoin,
  listDenominations,
  listRunningTotals,
  NICKEL,
  PENNY,
  sortPieces,
  type Denomination,
} from './denominations';

interface CountingStep {
  text: string;
  /** The name of the denomination that the step counts. */
  focus: string;
  /** The pieces counted so far, without `precedingPieces`. */
  countedPieces: Denomination[];
}

/**
 * Counts `pieces` by descending value, one denomination a step, continuing from `precedingPieces`.
 * `action` is `add` when each step puts its pieces down, and `count` when they are already there.
 */
export function listCountingSteps(
  pieces: readonly Denomination[],
  action: 'add' | 'count',
  precedingPieces: readonly Denomination[] = [],
): CountingStep[] {
  return listDenominations(pieces).map((denomination) => {
    const name = DENOMINATION_NAMES[denomination];
    const group = pieces.filter((piece) => piece === denomination);
    const countedPieces = sortPieces(pieces).filter((piece) => piece >= denomination);
    const runningTotals = listRunningTotals(
      [...precedingPieces, ...countedPieces].filter((piece) => isCoin(piece) === isCoin(denomination)),
    );
    const previousTotal = runningTotals.at(-group.length - 1);
    const valueReminder = isCoin(denomination) ? `A ${name} is ${formatMoney(denomination)}. ` : '';
    const subject = `${action === 'add' ? 'Add' : 'We have'} ${describePieces(group)}`;
    const instruction = previousTotal === undefined ? 'Count' : `Count on from ${previousTotal}`;
    const text = `${valueReminder}${subject}. ${instruction}: ${runningTotals.slice(-group.length).join(', ')}.`;
    return { text, focus: name, countedPieces };
  });
}

/** Names an amount to count up to. One dollar is also given in cents, because coins count in cents. */
export function describeGoal(goalCents: number): string {
  return goalCents === DOLLAR ? '$1, which is 100¢' : formatMoney(goalCents);
}

export const COUNTING_SLIPS = {
  'counted-pieces': {
    hint: 'You counted how many pieces there are. Count what each one is worth instead.',
    description: 'Counting the coins or bills instead of their value',
    activity:
      'Put 4 pennies beside 1 dime. Ask which pile has more coins, then which buys more. Trade the dime for 10 pennies to check.',
  },
  'nickel-dime-confused': {
    hint: 'Nickels and dimes are tricky! The small dime is 10¢. The bigger nickel is only 5¢.',
    description: 'Mixing up nickels and dimes',
    activity:
      'Hide nickels and dimes in a mug. Your child feels for one, names it by its size and edge, and counts on by 5 or 10.',
  },
} satisfies Record<string, SlipDefinition>;

/** Explains why a child took `pieces` to be worth `believedCents`, which must differ from their value. */
export function findCountingSlipId(
  pieces: readonly Denomination[],
  believedCents: number,
): keyof typeof COUNTING_SLIPS | undefined {
  const unitCents = pieces.every(isCoin) ? PENNY : DOLLAR;
  if (believedCents === pieces.length * unitCents) return 'counted-pieces';
  const nickelError = countPieces(pieces, NICKEL) * (DIME - NICKEL);
  const dimeError = countPieces(pieces, DIME) * (NICKEL - DIME);
  const error = believedCents - sumValues(pieces);
  return [nickelError, dimeError, nickelError + dimeError].includes(error)
    ? 'nickel-dime-confused'
    : undefined;
}
