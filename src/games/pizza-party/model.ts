import { formatCount, formatList, spellNumber } from '../../engine/words';
import type { Segment } from '../kit/polygon';
import type { ItemContent } from '../types';
import { haveEqualAreas, listSlices, type Pizza, type PizzaShape } from './pizza';

export interface Fraction {
  numerator: number;
  denominator: number;
}

/** Cut `denominator` equal shares and top `numerator` of them, which may be 0. */
export interface CutData extends Fraction {
  task: 'cut';
  shape: PizzaShape;
  /** When set, the child's shares must differ in shape from the ones that these cuts make. */
  exampleCuts?: Segment[];
}

/** A `shares` order with a numerator of 0 asks only for equal shares, such as "thirds". */
export type Order = { label: string } & (
  ({ type: 'shares' } & Fraction) | { type: 'whole' | 'biggest' | 'smallest' }
);

export interface ServeData {
  task: 'serve';
  pizzas: Pizza[];
  orders: Order[];
  /** Boxed pizzas show only their fraction's name until they are served. */
  isBoxed: boolean;
}

export type FractionsData = CutData | ServeData;

export interface FractionsMove extends Pick<Pizza, 'cuts' | 'toppedIndices'> {
  /** For each order, the index of the pizza on its plate, or null. */
  servedIndices: (number | null)[];
}

export type FractionsContent = ItemContent<FractionsData, FractionsMove>;

export const EMPTY_MOVE: FractionsMove = { cuts: [], toppedIndices: [], servedIndices: [] };

const SHARE_NAMES: Record<number, string> = { 2: 'half', 3: 'third', 4: 'fourth', 6: 'sixth', 8: 'eighth' };

function getShareName(denominator: number): string {
  const name = SHARE_NAMES[denominator];
  if (!name) throw new RangeError(`denominator ${denominator} has no share name`);
  return name;
}

export function getPluralShareName(denominator: number): string {
  return denominator === 2 ? 'halves' : `${getShareName(denominator)}s`;
}

/** Returns "one fourth" or "two halves". */
export function spellFraction({ numerator, denominator }: Fraction): string {
  return `${spellNumber(numerator)} ${numerator === 1 ? getShareName(denominator) : getPluralShareName(denominator)}`;
}

/** Meaningful only for a pizza with equal slices. */
export function getToppedFraction(pizza: Pizza): Fraction {
  return { numerator: pizza.toppedIndices.length, denominator: listSlices(pizza).length };
}

export function describePizza(pizza: Pizza): string {
  const slices = listSlices(pizza);
  if (slices.length === 1) return 'in one piece';
  const pieces = formatCount(slices.length, haveEqualAreas(slices) ? 'equal piece' : 'unequal piece');
  return pizza.toppedIndices.length === 0
    ? pieces
    : `${pieces}, ${pizza.toppedIndices.length} with pepperoni`;
}

export function describeCutDirections(cuts: Segment[]): string {
  const directions = cuts.map(({ from, to }) => {
    if (from.x === to.x) return 'down';
    return from.y === to.y ? 'across' : 'corner to corner';
  });
  return `cut ${formatList([...new Set(directions)])}`;
}
