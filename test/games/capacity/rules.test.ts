import { distributeAmount, listUnbottledAmounts } from '../../../src/games/potion-pour/bottling';
import { createCompareJarsItem } from '../../../src/games/potion-pour/cupItems';
import {
  createEstimateItem,
  createFillItem,
  createReadItem,
} from '../../../src/games/potion-pour/literItems';
import {
  createTakeAwayItem,
  createTopUpItem,
  createTotalItem,
} from '../../../src/games/potion-pour/storyItems';
import { createMove, pourStep } from '../../../src/games/potion-pour/model';
import { rules } from '../../../src/games/potion-pour/rules';

const SCALE_BY_TWO = { capacity: 20, step: 2, labelInterval: 10 };
const judgeChanges = ({ data }, changes) =>
  rules.judgeMove(data, { ...rules.createInitialMove(data), ...changes });

test('picking a tall jar of 4 cups over a wide one of 5 is the judges-by-height slip', () => {
  const item = createCompareJarsItem(
    [
      { capacity: 4, width: 38 },
      { capacity: 3, width: 62 },
      { capacity: 5, width: 90 },
    ],
    'most',
  );
  expect(judgeChanges(item, { pickedIndex: 0 })).toEqual({
    outcome: 'wrong',
    childAnswer: '4 cups',
    slipId: 'judges-by-height',
  });
});

test('reading 14 as 12 on a scale by 2 is the mark-as-one slip', () => {
  expect(judgeChanges(createReadItem(SCALE_BY_TWO, 14), { bottleSizes: [10, 1, 1] })).toMatchObject({
    slipId: 'mark-as-one',
  });
});

test('pouring 4 marks past 10 for 14 is the mark-as-one slip', () => {
  expect(judgeChanges(createFillItem(SCALE_BY_TWO, 14), { amounts: [18] })).toMatchObject({
    slipId: 'mark-as-one',
  });
});

test('pouring the whole recipe into a pot that has some is the total-for-part slip', () => {
  expect(judgeChanges(createTopUpItem(SCALE_BY_TWO, 4, 6), { amounts: [10] })).toMatchObject({
    slipId: 'total-for-part',
  });
});

test.each([
  [[5], 'wrong'],
  [[5, 1], 'right'],
  [[5, 1, 1, 1], 'right'],
  [[5, 1, 1, 1, 1], 'wrong'],
])('bottles of %j as an estimate of 7 liters are %s', (bottleSizes, expected) => {
  expect(judgeChanges(createEstimateItem(10, 7), { bottleSizes }).outcome).toBe(expected);
});

test.each([[[10, 1, 1]], [[1, 5, 1, 5]], [Array(12).fill(1)]])(
  'bottles of %j hold 12 liters',
  (bottleSizes) => {
    expect(judgeChanges(createReadItem(SCALE_BY_TWO, 12), { bottleSizes }).outcome).toBe('right');
  },
);

test('7 liters leave the last bottles part full and empty', () => {
  expect(distributeAmount([5, 5, 1], 7)).toEqual([5, 2, 0]);
});

test('too few bottles leave the difference in the jugs', () => {
  expect(listUnbottledAmounts(createTotalItem(SCALE_BY_TWO, 4, 8).data, [5])).toEqual([4, 3]);
});

test("a spell's share does not stay in the jug", () => {
  expect(listUnbottledAmounts(createTakeAwayItem(SCALE_BY_TWO, 14, 4).data, [10])).toEqual([0]);
});

test.each([
  ['adds one mark', 6, 1, 8],
  ['takes one mark back', 6, -1, 4],
  ['stops at a full jug', 20, 1, 20],
  ['stops at an empty jug', 0, -1, 0],
] as const)('a pour %s', (_title, amount, direction, expected) => {
  expect(pourStep(createFillItem(SCALE_BY_TWO, 14).data, createMove([amount]), 0, direction).amounts).toEqual(
    [expected],
  );
});
