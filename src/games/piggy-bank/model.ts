import { COINS, sortPieces, splitIntoPieces, type Denomination } from '../kit/money/denominations';
import type { Phase } from '../types';

export const BANK_CAPACITY = 15;

export interface CoinsData {
  /**
   * `save`: add coins from the belt until the bank holds `goalCents`. `count`: key in the value of
   * `savedCoins`. `difference`: key in how much they fall short of `goalCents`.
   */
  task: 'save' | 'count' | 'difference';
  goalCents: number;
  /** In the bank from the start; the child cannot take them out. */
  savedCoins: Denomination[];
  /** One per belt slot. A slot refills as soon as its coin is taken. */
  beltCoins: Denomination[];
  /** How many coins the child must use, or null for any number. */
  requiredCount: number | null;
}

export interface CoinsMove {
  addedCoins: Denomination[];
  digits: string;
  /** Set by worked steps: how many of the bank's coins show their running total. */
  countedCount?: number;
}

/** The coins to draw. A committed difference drops into the bank as coins, to show how far it reaches. */
export function listBankCoins(
  { task, savedCoins }: CoinsData,
  move: CoinsMove,
  phase: Phase,
): Denomination[] {
  const isSorted = phase === 'right' || phase === 'solution';
  const isDifferenceShown = task === 'difference' && (phase === 'right' || phase === 'wrong');
  const addedCoins = isDifferenceShown ? splitIntoPieces(Number(move.digits), COINS) : move.addedCoins;
  return [...(isSorted ? sortPieces(savedCoins) : savedCoins), ...addedCoins].slice(0, BANK_CAPACITY);
}
