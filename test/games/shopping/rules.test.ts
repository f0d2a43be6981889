import { createRange } from '../../../src/engine/arrays';
import { containsPoint } from '../../../src/games/kit/geometry';
import { COINS } from '../../../src/games/kit/money/denominations';
import { createChangeItem, createPayItem, createWriteItem } from '../../../src/games/market-stall/items';
import { getCounterFrame, hasRoomOnCounter, listPieceFrames } from '../../../src/games/market-stall/layout';
import { EMPTY_MOVE } from '../../../src/games/market-stall/model';
import { rules } from '../../../src/games/market-stall/rules';
import { dealRounds } from '../rulesSuite';

const judgeMove = ({ data }, move) => rules.judgeMove(data, { ...EMPTY_MOVE, ...move });
const createCupcakeItem = (priceCents: number) =>
  createPayItem({ name: 'cupcake', priceCents }, [100, ...COINS]);

test('$1 and 10¢ paid with coins alone is right', () => {
  expect(judgeMove(createCupcakeItem(110), { pieces: [25, 25, 25, 25, 10] })).toEqual({ outcome: 'right' });
});

test('$3 paid with three pennies is the units-swapped slip', () => {
  expect(judgeMove(createCupcakeItem(300), { pieces: [1, 1, 1] })).toEqual({
    outcome: 'wrong',
    childAnswer: '3¢',
    slipId: 'units-swapped',
  });
});

test('giving the price back is the price-as-change slip', () => {
  const item = createChangeItem({ name: 'pear', priceCents: 35 }, [25, 25]);
  expect(judgeMove(item, { pieces: [25, 10] })).toMatchObject({ slipId: 'price-as-change' });
});

test('a written price without a symbol is not yet an answer', () => {
  expect(judgeMove(createWriteItem('pear', [10, 1]), { digits: '11' }).outcome).toBe('incomplete');
});

test('change is worked by counting up from the price', () => {
  const { steps } = createChangeItem({ name: 'pear', priceCents: 38 }, [25, 25]);
  expect(steps.slice(1, -1).map(({ text }) => text)).toEqual([
    'Add 2 pennies to get from 38¢ to 40¢.',
    'Add 1 dime to get from 40¢ to 50¢.',
  ]);
});

test('the counter has room for every worked solution', () => {
  const items = createRange(4, 1).flatMap((level) => dealRounds(rules, level).flat());
  const fitsOnCounter = ({ steps, data }) =>
    steps
      .at(-1)
      .move.pieces.every((piece, index, pieces) =>
        hasRoomOnCounter(pieces.slice(0, index), piece, data.denominations),
      );
  expect(items.find((item) => !fitsOnCounter(item))).toBeUndefined();
});

test.each([
  [0, 14],
  [12, 0],
  [6, 7],
])('%i bills and %i coins stay inside the counter', (billCount, coinCount) => {
  const counter = getCounterFrame(500);
  const frames = listPieceFrames([...Array(billCount).fill(100), ...Array(coinCount).fill(25)], counter);
  const isInside = ({ x, y, width, height }) =>
    containsPoint(counter, { x, y }) && containsPoint(counter, { x: x + width, y: y + height });
  expect(frames.filter(isInside)).toHaveLength(billCount + coinCount);
});
