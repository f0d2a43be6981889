import {
  findMisorderedPair,
  getSeatedPieces,
  getTotalGrams,
  INITIAL_MOVE,
  type BalanceData,
  type HiddenData,
  type OrderData,
} from '../../../src/games/seesaw-circus/weight/model';
import { rules } from '../../../src/games/seesaw-circus/weight/rules';

const ORDER_DATA: OrderData = {
  task: 'order',
  props: [
    { id: 'gift', amount: 1, unit: 'kilogram', size: 100 },
    { id: 'drum', amount: 2, unit: 'kilogram', size: 58 },
    { id: 'suitcase', amount: 3, unit: 'kilogram', size: 78 },
  ],
};
const DOG_DATA: BalanceData = {
  task: 'balance',
  props: [{ id: 'dog', amount: 6, unit: 'kilogram', size: 100 }],
  rack: [],
};
const THREE_GIFTS_DATA: HiddenData = {
  task: 'hidden',
  unit: 'kilogram',
  giftCount: 3,
  leftAmounts: [],
  rightAmounts: [15],
};

function judgePodium(podium) {
  return rules.judgeMove(ORDER_DATA, { ...INITIAL_MOVE, podium, seats: { left: 0, right: 1 } });
}

function judgeDogWeights(amounts, unit) {
  return rules.judgeMove(DOG_DATA, { ...INITIAL_MOVE, weights: amounts.map((amount) => ({ amount, unit })) });
}

test('a podium that starts in order is no answer until something is weighed', () => {
  expect(rules.judgeMove(ORDER_DATA, INITIAL_MOVE).outcome).toBe('incomplete');
});

test('ordering by size is the bigger-is-heavier slip', () => {
  expect(judgePodium([1, 2, 0])).toEqual({
    outcome: 'wrong',
    childAnswer: 'drum, suitcase, gift',
    slipId: 'bigger-is-heavier',
  });
});

test('the reverse order is the higher-is-heavier slip', () => {
  expect(judgePodium([2, 1, 0])).toMatchObject({ slipId: 'higher-is-heavier' });
});

test('a wrong order is refuted by two neighbours with the heavier on the left', () => {
  expect(findMisorderedPair(ORDER_DATA, [0, 2, 1])).toEqual({ left: 2, right: 1 });
});

test.each([[[5, 1]], [[1, 1, 1, 1, 1, 1]]])('kilogram weights %j balance 6 kilograms', (amounts) => {
  expect(judgeDogWeights(amounts, 'kilogram')).toEqual({ outcome: 'right' });
});

test('6 grams for 6 kilograms is the wrong-unit slip', () => {
  expect(judgeDogWeights([5, 1], 'gram')).toEqual({
    outcome: 'wrong',
    childAnswer: '6 grams',
    slipId: 'wrong-unit',
  });
});

test('each gift on the seesaw weighs what the child keyed in', () => {
  expect(getTotalGrams(getSeatedPieces(THREE_GIFTS_DATA, { ...INITIAL_MOVE, digits: '4' }).left)).toBe(
    12_000,
  );
});

test('the whole side given for one of three gifts is the copies-the-total slip', () => {
  expect(rules.judgeMove(THREE_GIFTS_DATA, { ...INITIAL_MOVE, digits: '15' })).toMatchObject({
    slipId: 'copies-the-total',
  });
});
