import { createRange, getElement } from '../../../engine/arrays';
import { formatBlockCount, formatExpandedForm, PLACES, splitIntoBlocks, type Place } from '../../kit/baseTen';

export const SIGN_NAMES = { '<': 'less than', '=': 'equal to', '>': 'greater than' } as const;
export const BLANK = '?';

export type Sign = keyof typeof SIGN_NAMES;
/** 47 is "47", "40 + 7" or "4 tens, 7 ones". */
export type NumberForm = 'numeral' | 'expanded' | 'units';

export interface CompareData {
  /** A statement with one BLANK for each ball to place: "47 ? 52", "? > 47" or "3?? < 32?". */
  template: string;
  leftForm: NumberForm;
  rightForm: NumberForm;
  /** The sign, digit or number on each ball, in screen order. */
  balls: string[];
}

export interface CompareMove {
  /** For each BLANK, the index of the ball in it. */
  ballIndices: (number | null)[];
}

export interface Statement {
  left: string;
  sign: string;
  right: string;
}

export function splitStatement(text: string): Statement {
  const terms = text.split(' ');
  return { left: getElement(terms, 0), sign: getElement(terms, 1), right: getElement(terms, 2) };
}

export function countBlanks(text: string): number {
  return text.split(BLANK).length - 1;
}

export function createEmptyMove({ template }: CompareData): CompareMove {
  return { ballIndices: createRange(countBlanks(template)).map(() => null) };
}

/** A blank without a ball stays BLANK. */
export function fillTemplate({ template, balls }: CompareData, { ballIndices }: CompareMove): string {
  const fillings = ballIndices.map((ballIndex) =>
    ballIndex === null ? BLANK : getElement(balls, ballIndex),
  );
  return template
    .split(BLANK)
    .map((segment, index) => segment + (fillings[index] ?? ''))
    .join('');
}

export function getTrueSign(left: number, right: number): Sign {
  if (left === right) return '=';
  return left < right ? '<' : '>';
}

export function isStatementTrue(text: string): boolean {
  const { left, sign, right } = splitStatement(text);
  return sign === getTrueSign(Number(left), Number(right));
}

/** Returns the largest place in which the numbers differ. */
export function findDecidingPlace(left: number, right: number): Place | undefined {
  return PLACES.find((place) => splitIntoBlocks(left)[place] !== splitIntoBlocks(right)[place]);
}

export function formatNumber(numeral: string, form: NumberForm): string {
  if (form === 'numeral') return numeral;
  const blocks = splitIntoBlocks(Number(numeral));
  if (form === 'expanded') return formatExpandedForm(blocks);
  return PLACES.filter((place) => blocks[place] > 0)
    .map((place) => formatBlockCount(blocks[place], place))
    .join(', ');
}

export function isSign(text: string): text is Sign {
  return text in SIGN_NAMES;
}
