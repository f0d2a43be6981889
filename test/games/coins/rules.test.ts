import { createRange } from '../../../src/engine/arrays';
import { COINS } from '../../../src/games/kit/money/denominations';
import { getBeltSpeed, getSlotLeft, SLOT_WIDTH } from '../../../src/games/piggy-bank/beltMotion';
import {
  createCountItem,
  createExactCountItem,
  createSaveItem,
  createTopUpItem,
} from '../../../src/games/piggy-bank/items';
import { rules } from '../../../src/games/piggy-bank/rules';

const judgeCoins = ({ data }, addedCoins) => rules.judgeMove(data, { addedCoins, digits: '' });
const judgeDigits = ({ data }, digits) => rules.judgeMove(data, { addedCoins: [], digits });

function isSlotVisible(slotIndex: number, distance: number) {
  const left = getSlotLeft(slotIndex, distance);
  return left >= 0 && left + SLOT_WIDTH <= 360;
}

test.each([[[10, 10, 10]], [[25, 5]]])('30¢ saved as %j is right', (coins) => {
  expect(judgeCoins(createSaveItem(30, COINS), coins)).toEqual({ outcome: 'right' });
});

test('an exact-count item accepts coins other than its own solution', () => {
  expect(judgeCoins(createExactCountItem([25, 5, 5, 5], COINS), [10, 10, 10, 10])).toEqual({
    outcome: 'right',
  });
});

test('the right amount with an empty ring is not yet an answer', () => {
  expect(judgeCoins(createExactCountItem([10, 10, 10], COINS), [25, 5]).outcome).toBe('incomplete');
});

test('a dime and two pennies read as 3¢ is the counted-pieces slip', () => {
  expect(judgeDigits(createCountItem([10, 1, 1]), '3')).toMatchObject({ slipId: 'counted-pieces' });
});

test('20¢ saved as two nickels is the nickel-dime-confused slip', () => {
  expect(judgeCoins(createSaveItem(20, COINS), [5, 5])).toMatchObject({ slipId: 'nickel-dime-confused' });
});

test('adding the whole goal to existing savings is the savings-ignored slip', () => {
  expect(judgeCoins(createTopUpItem([10], 15, COINS), [25])).toMatchObject({ slipId: 'savings-ignored' });
});

test('a belt that never moves shows every denomination', () => {
  const visibleCoins = createSaveItem(41, COINS).data.beltCoins.filter((_, index) => isSlotVisible(index, 0));
  expect(new Set(visibleCoins)).toEqual(new Set(COINS));
});

test('a moving belt always shows at least four whole slots', () => {
  const counts = createRange(1000).map(
    (distance) => createRange(6).filter((index) => isSlotVisible(index, distance)).length,
  );
  expect(Math.min(...counts)).toBe(4);
});

test('relaxed timers halve the speed of the belt', () => {
  expect(getBeltSpeed(3, 2)).toBe(getBeltSpeed(3, 1) / 2);
});
