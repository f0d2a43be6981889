import { createRange } from '../../src/engine/arrays';
import type { Random } from '../../src/engine/random';

const PIECE_NAMES = {
  1: 'penny',
  5: 'nickel',
  10: 'dime',
  25: 'quarter',
  100: 'one-dollar bill',
  500: 'five-dollar bill',
  1000: 'ten-dollar bill',
  2000: 'twenty-dollar bill',
};

export function getAddLabel(valueCents: number) {
  return `Add a ${PIECE_NAMES[valueCents]}`;
}

/** The values of the pieces that the controls in `labels` offer. */
export function listOfferedValues(labels: string[]) {
  return Object.keys(PIECE_NAMES)
    .map(Number)
    .filter((value) => labels.includes(getAddLabel(value)));
}

/** Reads each "$2", "35¢" or "$2 and 35¢" in `text` as cents. */
export function parseAmounts(text: string) {
  return [...text.matchAll(/\$(\d+)(?: and (\d+)¢)?|(\d+)¢/g)].map(
    ([, dollars = 0, extraCents = 0, cents = 0]) =>
      100 * Number(dollars) + Number(extraCents) + Number(cents),
  );
}

/** Reads "2 dimes and 1 penny" as cents. */
export function parsePieceTotal(label: string) {
  const singularLabel = label.replace('pennies', 'penny');
  return Object.entries(PIECE_NAMES).reduce((total, [value, name]) => {
    const [, count = 0] = singularLabel.match(new RegExp(`(\\d+) ${name}`)) ?? [];
    return total + Number(value) * Number(count);
  }, 0);
}

/** Makes `totalCents` from `values`, largest first. */
export function makeAmount(totalCents: number, values: number[]) {
  const pieces = [];
  let remainingCents = totalCents;
  for (const value of [...values].sort((a, b) => b - a)) {
    for (; remainingCents >= value; remainingCents -= value) pieces.push(value);
  }
  return pieces;
}

/** Every way to make `totalCents` from at most `maxCount` pieces. */
export function listCombinations(totalCents: number, values: number[], maxCount: number) {
  if (totalCents === 0) return [[]];
  const [largest, ...smaller] = [...new Set(values)].sort((a, b) => b - a);
  if (largest === undefined || totalCents < 0 || totalCents > largest * maxCount) return [];
  return [
    ...listCombinations(totalCents - largest, values, maxCount - 1).map((rest) => [largest, ...rest]),
    ...listCombinations(totalCents, smaller, maxCount),
  ];
}

export function pickRandomPieces<Piece>(random: Random, values: Piece[], count = random.pickInteger(1, 6)) {
  return createRange(count).map(() => random.pickElement(values));
}
