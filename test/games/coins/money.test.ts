import { listCountingSteps } from '../../../src/games/kit/money/counting';
import {
  describePieces,
  DIME,
  DOLLAR,
  formatMoney,
  listRunningTotals,
  NICKEL,
  PENNY,
  splitIntoPieces,
} from '../../../src/games/kit/money/denominations';
import { getPieceSize } from '../../../src/games/kit/money/pieceSizes';

test.each([
  [35, '35¢'],
  [100, '$1'],
  [235, '$2 and 35¢'],
])('%i cents is written %s', (cents, expected) => {
  expect(formatMoney(cents)).toBe(expected);
});

// The US Mint's diameters, in thousandths of an inch; a quarter is 955.
test.each([
  [DIME, 705],
  [PENNY, 750],
  [NICKEL, 835],
] as const)('the %i¢ coin is drawn to scale with a quarter', (coin, expectedDiameter) => {
  expect(getPieceSize(coin, 955).width).toBeCloseTo(expectedDiameter, 0);
});

test('a bill has the proportions of 6.14 by 2.61 inches', () => {
  const { width, height } = getPieceSize(DOLLAR, 48);
  expect(width / height).toBeCloseTo(6.14 / 2.61);
});

test('pieces are described by descending value with right plurals', () => {
  expect(describePieces([1, 10, 1, 500])).toBe('1 five-dollar bill, 1 dime and 2 pennies');
});

test('running totals count dollars and cents separately', () => {
  expect(listRunningTotals([500, 100, 25, 10])).toEqual(['$5', '$6', '25¢', '35¢']);
});

test('counting steps continue from the preceding pieces', () => {
  expect(listCountingSteps([10, 10], 'add', [25])[0].text).toBe(
    'A dime is 10¢. Add 2 dimes. Count on from 25¢: 35¢, 45¢.',
  );
});

test('an amount that the denominations cannot make throws', () => {
  expect(() => splitIntoPieces(12, [DIME, NICKEL])).toThrow(RangeError);
});
