import { createRange, sumValues } from '../../../engine/arrays';
import type { Random } from '../../../engine/random';
import { formatCount, formatList } from '../../../engine/words';

/** A coin or a bill, identified by its value in cents. A "piece" is one coin or bill. */
export type Denomination = 1 | 5 | 10 | 25 | 100 | 500 | 1000 | 2000;

export const PENNY = 1;
export const NICKEL = 5;
export const DIME = 10;
export const QUARTER = 25;
export const DOLLAR = 100;
export const FIVE_DOLLARS = 500;
export const TEN_DOLLARS = 1000;
export const TWENTY_DOLLARS = 2000;

export const COINS: Denomination[] = [QUARTER, DIME, NICKEL, PENNY];
export const BILLS: Denomination[] = [TWENTY_DOLLARS, TEN_DOLLARS, FIVE_DOLLARS, DOLLAR];

export const DENOMINATION_NAMES: Record<Denomination, string> = {
  [PENNY]: 'penny',
  [NICKEL]: 'nickel',
  [DIME]: 'dime',
  [QUARTER]: 'quarter',
  [DOLLAR]: 'one-dollar bill',
  [FIVE_DOLLARS]: 'five-dollar bill',
  [TEN_DOLLARS]: 'ten-dollar bill',
  [TWENTY_DOLLARS]: 'twenty-dollar bill',
};

export function isBill(denomination: Denomination): boolean {
  return denomination >= DOLLAR;
}

export function isCoin(denomination: Denomination): boolean {
  return denomination < DOLLAR;
}

/** Returns "35¢", "$2" or "$2 and 35¢". Grade 2 does not use decimals. */
export function formatMoney(totalCents: number): string {
  const dollars = Math.floor(totalCents / DOLLAR);
  const cents = totalCents % DOLLAR;
  if (dollars === 0) return `${cents}¢`;
  return cents === 0 ? `$${dollars}` : `$${dollars} and ${cents}¢`;
}

/** Sorts by descending value. */
export function sortPieces(pieces: readonly Denomination[]): Denomination[] {
  return [...pieces].sort((first, second) => second - first);
}

export function countPieces(pieces: readonly Denomination[], denomination: Denomination): number {
  return pieces.filter((piece) => piece === denomination).length;
}

/** Returns the distinct denominations of `pieces` by descending value. */
export function listDenominations(pieces: readonly Denomination[]): Denomination[] {
  return [...new Set(sortPieces(pieces))];
}

/** Returns "2 dimes and 1 penny", or "empty". */
export function describePieces(pieces: readonly Denomination[]): string {
  const phrases = listDenominations(pieces).map((denomination) =>
    formatCount(
      countPieces(pieces, denomination),
      DENOMINATION_NAMES[denomination],
      denomination === PENNY ? 'pennies' : undefined,
    ),
  );
  return formatList(phrases) || 'empty';
}

/** Makes `totalCents` greedily, by descending value. */
export function splitIntoPieces(totalCents: number, denominations: readonly Denomination[]): Denomination[] {
  if (totalCents === 0) return [];
  const largest = sortPieces(denominations).find((denomination) => denomination <= totalCents);
  if (!largest)
    throw new RangeError(`totalCents ${totalCents} cannot be made from denominations ${denominations}`);
  return [largest, ...splitIntoPieces(totalCents - largest, denominations)];
}

export type PieceRange = [denomination: Denomination, minCount: number, maxCount: number];

export function pickPieces(random: Random, ranges: readonly PieceRange[]): Denomination[] {
  return ranges.flatMap(([denomination, minCount, maxCount]) =>
    createRange(random.pickInteger(minCount, maxCount)).map(() => denomination),
  );
}

/** The amount said at each piece when counting aloud. Dollars and cents are counted separately. */
export function listRunningTotals(pieces: readonly Denomination[]): string[] {
  return pieces.map((piece, index) => {
    const counted = pieces.slice(0, index + 1);
    return isBill(piece)
      ? formatMoney(sumValues(counted.filter(isBill)))
      : `${sumValues(counted.filter(isCoin))}¢`;
  });
}

/** React keys that stay the same when pieces of other denominations are added, removed or reordered. */
export function listPieceKeys(pieces: readonly Denomination[]): string[] {
  return pieces.map((piece, index) => `${piece}/${countPieces(pieces.slice(0, index), piece)}`);
}
