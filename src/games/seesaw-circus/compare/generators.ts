import { createRange, getElement } from '../../../engine/arrays';
import type { Random } from '../../../engine/random';
import { PLACE_VALUES, type Place } from '../../kit/baseTen';
import type { ItemRequest } from '../../types';
import { BLANK, SIGN_NAMES, type CompareData, type NumberForm } from './model';

/** Returns `count` distinct numbers in ascending order. */
export type NumberPicker = (request: ItemRequest, count: number) => number[];

export interface SignOptions {
  /** The form of one of the two numbers. */
  form?: NumberForm;
  canBeEqual?: boolean;
}

type Inequality = '<' | '>';

const INEQUALITIES: Inequality[] = ['<', '>'];
const NUMERALS = { leftForm: 'numeral', rightForm: 'numeral' } as const;

/** Returns `count` distinct digits from 1 to 9, in ascending order. */
function pickDigits(random: Random, count: number): number[] {
  return random
    .shuffleElements(createRange(9, 1))
    .slice(0, count)
    .sort((a, b) => a - b);
}

/** The numbers share every place above one of `decidingPlaces`, and differ in it. Easy ones differ nowhere else. */
export function createPlacePicker(digitCount: 2 | 3, decidingPlaces: Place[]): NumberPicker {
  return ({ random, isEasy }, count) => {
    const placeValue = PLACE_VALUES[random.pickElement(decidingPlaces)];
    const base = random.pickInteger(10 ** (digitCount - 1), 10 ** digitCount - 1);
    const higherPlaces = base - (base % (10 * placeValue));
    return pickDigits(random, count).map(
      (digit) =>
        higherPlaces +
        digit * placeValue +
        (isEasy ? base % placeValue : random.pickInteger(0, placeValue - 1)),
    );
  };
}

/** The two-digit number starts with a greater digit than the three-digit numbers do. */
export const pickMixedLengths: NumberPicker = ({ random }, count) => [
  random.pickInteger(61, 99),
  ...random
    .shuffleElements(createRange(400, 100))
    .slice(0, count - 1)
    .sort((a, b) => a - b),
];

/** With `canBeEqual`, each of the three signs is the answer equally often. */
export function pickSignData(
  request: ItemRequest,
  pickNumbers: NumberPicker,
  { form = 'numeral', canBeEqual = true }: SignOptions,
): CompareData {
  const { random } = request;
  const [left, otherNumber] = random.shuffleElements(pickNumbers(request, 2));
  const right = canBeEqual && random.pickInteger(1, 3) === 1 ? left : otherNumber;
  return {
    ...NUMERALS,
    [random.pickElement(['leftForm', 'rightForm'])]: form,
    template: `${left} ${BLANK} ${right}`,
    balls: random.shuffleElements(Object.keys(SIGN_NAMES)),
  };
}

/** Orders `ascending` so that `first sign second` is true of every pair. */
function orderForSign(ascending: number[], sign: Inequality): number[] {
  return sign === '<' ? ascending : [...ascending].reverse();
}

function createBallData(random: Random, template: string, values: number[]): CompareData {
  return { ...NUMERALS, template, balls: random.shuffleElements(values.map(String)) };
}

/** Half of the time, returns the equivalent statement with its sides swapped. */
function pickOrientation(random: Random, left: string, sign: Inequality, right: string): string {
  return random.pickBoolean() ? `${left} ${sign} ${right}` : `${right} ${sign === '<' ? '>' : '<'} ${left}`;
}

/** Exactly one of four numbers makes the statement true. */
export function pickLoadData(
  request: ItemRequest,
  pickNumbers: NumberPicker,
  isBlankAlwaysLeft: boolean,
): CompareData {
  const { random } = request;
  const sign = random.pickElement(INEQUALITIES);
  const numbers = orderForSign(pickNumbers(request, 5), sign);
  const given = getElement(numbers, 1);
  const template =
    isBlankAlwaysLeft || request.isEasy
      ? `${BLANK} ${sign} ${given}`
      : pickOrientation(random, BLANK, sign, String(given));
  return createBallData(
    random,
    template,
    numbers.filter((value) => value !== given),
  );
}

/** One of four tens digits works. When it is the one that ties the tens, the ones decide. */
export function pickMissingDigitData({ random, isEasy }: ItemRequest): CompareData {
  const sign = random.pickElement(INEQUALITIES);
  const hundreds = random.pickInteger(1, 9);
  const tens = orderForSign(pickDigits(random, 4), sign);
  const [firstOnes, secondOnes] = orderForSign(pickDigits(random, 2), sign);
  const template =
    !isEasy && random.pickBoolean()
      ? pickOrientation(random, `${hundreds}${BLANK}${firstOnes}`, sign, `${hundreds}${tens[0]}${secondOnes}`)
      : pickOrientation(
          random,
          `${hundreds}${BLANK}${secondOnes}`,
          sign,
          `${hundreds}${tens[1]}${firstOnes}`,
        );
  return createBallData(random, template, tens);
}

/** One or two of the six orders of three digits beat the given number. */
export function pickThreeDigitsData({ random, isEasy }: ItemRequest): CompareData {
  const sign = random.pickElement(INEQUALITIES);
  const digits = orderForSign(pickDigits(random, 4), sign);
  const isDecidedByTens = !isEasy && random.pickBoolean();
  const boundaryDigit = getElement(digits, isDecidedByTens ? 2 : 1);
  const leadingDigits = isDecidedByTens
    ? `${digits[0]}${boundaryDigit}`
    : `${boundaryDigit}${random.pickInteger(0, 9)}`;
  const template = pickOrientation(
    random,
    BLANK.repeat(3),
    sign,
    `${leadingDigits}${random.pickInteger(0, 9)}`,
  );
  return createBallData(
    random,
    template,
    digits.filter((digit) => digit !== boundaryDigit),
  );
}
