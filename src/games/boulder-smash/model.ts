import { createRange, sumValues } from '../../engine/arrays';
import { formatBlockCount, splitIntoBlocks } from '../kit/baseTen';

export interface BoulderData {
  /** `partners`: break off a piece equal to `cart`. `add` and `subtract`: break off a piece that takes `cart` to a ten. */
  task: 'partners' | 'add' | 'subtract';
  boulder: number;
  /** The number on the first cart. */
  cart: number;
  /** What the child keys in: the piece that is left over, or the result of the calculation. */
  unknown: 'remainder' | 'result';
}

export interface BoulderMove {
  /** The number of crystals to the left of the chisel. */
  cutIndex: number;
  isSplit: boolean;
  digits: string;
}

export type BoulderFocus = 'first-cart' | 'second-cart';

export const INITIAL_MOVE: BoulderMove = { cutIndex: 0, isSplit: false, digits: '' };

/** The value of each crystal, left to right: tens, then ones. A boulder of 10 is ten ones, so that it can be split. */
export function listCrystals(boulder: number): number[] {
  const { tens, ones } = boulder === 10 ? { tens: 0, ones: 10 } : splitIntoBlocks(boulder);
  return createRange(tens + ones).map((index) => (index < tens ? 10 : 1));
}

/** Returns "4 tens and 7 ones", leaving out an empty place. */
export function describeCrystals(value: number): string {
  const blocks = splitIntoBlocks(value);
  return (['tens', 'ones'] as const)
    .filter((place) => blocks[place] > 0)
    .map((place) => formatBlockCount(blocks[place], place))
    .join(' and ');
}

export function getOperator({ task }: BoulderData): '+' | '−' {
  return task === 'subtract' ? '−' : '+';
}

export function applyToCart({ task, cart }: BoulderData, amount: number): number {
  return task === 'subtract' ? cart - amount : cart + amount;
}

/** The smallest piece that fits the first cart. */
export function getNeededPiece({ task, cart }: BoulderData): number {
  if (task === 'partners') return cart;
  return task === 'add' ? 10 - (cart % 10) : cart % 10;
}

export function getAnswer(data: BoulderData): number {
  return data.unknown === 'result' ? applyToCart(data, data.boulder) : data.boulder - getNeededPiece(data);
}

export function formatExpression(data: BoulderData): string {
  return `${data.cart} ${getOperator(data)} ${data.boulder}`;
}

/** The item's number sentence, with `unknownText` in place of the unknown. */
export function formatSentence(data: BoulderData, unknownText: string): string {
  if (data.task === 'partners') return `${data.boulder} = ${data.cart} + ${unknownText}`;
  if (data.unknown === 'result') return `${formatExpression(data)} = ${unknownText}`;
  return `${formatExpression(data)} = ${applyToCart(data, getNeededPiece(data))} ${getOperator(data)} ${unknownText}`;
}

export interface Split {
  /** The piece that rolls to the first cart: the smaller one that fits, or else the left one. */
  loadedSide: 'left' | 'right';
  loaded: number;
  remainder: number;
  doesFit: boolean;
}

export function splitBoulder(data: BoulderData, cutIndex: number): Split {
  const fitsCart = (piece: number): boolean =>
    data.task === 'partners' ? piece === data.cart : applyToCart(data, piece) % 10 === 0;
  const left = sumValues(listCrystals(data.boulder).slice(0, cutIndex));
  const right = data.boulder - left;
  return fitsCart(right) && (right < left || !fitsCart(left))
    ? { loadedSide: 'right', loaded: right, remainder: left, doesFit: true }
    : { loadedSide: 'left', loaded: left, remainder: right, doesFit: fitsCart(left) };
}
