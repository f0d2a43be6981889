import { createRange } from '../../../src/engine/arrays';
import { getCrateLayout, getHarvestPose } from '../../../src/games/array-garden/crateLayout';
import {
  countCrateSlots,
  formatSignText,
  getRowMarker,
  isHarvested,
} from '../../../src/games/array-garden/display';
import {
  createFromSumItem,
  createFromTotalItem,
  createRowsItem,
  createWriteSumItem,
} from '../../../src/games/array-garden/items';
import { judgeMove } from '../../../src/games/array-garden/judge';
import { getBedAtPoint, getBedFrame, getFieldFrame } from '../../../src/games/array-garden/layout';
import { EMPTY_MOVE } from '../../../src/games/array-garden/model';
import { containsPoint } from '../../../src/games/kit/geometry';

const THREE_BY_FOUR = { rowCount: 3, columnCount: 4 };
const FOUR_BY_THREE = { rowCount: 4, columnCount: 3 };

function createState(createItem, moveChanges, phase = 'asking'): any {
  const move = { ...EMPTY_MOVE, bed: THREE_BY_FOUR, isGrown: true, digits: '12', ...moveChanges };
  return { item: createItem(THREE_BY_FOUR, 'carrots'), move, phase };
}

function judgeItem(createItem, moveChanges) {
  const { item, move } = createState(createItem, moveChanges);
  return judgeMove(item.data, move);
}

describe('judging', () => {
  test.each([THREE_BY_FOUR, FOUR_BY_THREE])('12 plants in unnamed rows can be %o', (bed) => {
    expect(judgeItem(createFromTotalItem, { bed })).toEqual({ outcome: 'right' });
  });

  test('4 + 4 + 4 can be planted as columns', () => {
    expect(judgeItem(createFromSumItem, { bed: FOUR_BY_THREE })).toEqual({ outcome: 'right' });
  });

  test('4 rows of 3 for "3 rows of 4" is the rows-columns-swapped slip', () => {
    expect(judgeItem(createRowsItem, { bed: FOUR_BY_THREE })).toMatchObject({
      slipId: 'rows-columns-swapped',
    });
  });

  test('7 for 3 rows of 4 is the adds-sides slip', () => {
    expect(judgeItem(createRowsItem, { digits: '7' })).toMatchObject({ slipId: 'adds-sides' });
  });

  test('a sum can add the columns', () => {
    expect(judgeItem(createWriteSumItem, { addends: [3, 3, 3, 3] })).toEqual({ outcome: 'right' });
  });

  test('unequal addends with the right total are wrong', () => {
    expect(judgeItem(createWriteSumItem, { addends: [3, 4, 5] }).outcome).toBe('wrong');
  });
});

describe('display', () => {
  test('the entered total is the slot count of the crate', () => {
    expect(countCrateSlots(createState(createRowsItem, { digits: '7' }, 'wrong'))).toBe(7);
  });

  test.each([
    [0, 0],
    [7, 7],
    [12, 12],
    [99, 12],
  ])('a crate of %i slots holds %i of 12 crops', (slotCount, expectedCount) => {
    const crate = getCrateLayout(500, slotCount);
    const poses = createRange(12).map((index) => getHarvestPose(crate, index));
    expect(poses.filter((pose) => containsPoint(crate.frame, pose))).toHaveLength(expectedCount);
  });

  test('a wrong bed is not harvested', () => {
    expect(isHarvested(createState(createRowsItem, { bed: FOUR_BY_THREE }, 'wrong'))).toBe(false);
  });

  test('a wrong answer shows row lengths rather than running totals', () => {
    expect(getRowMarker(createState(createRowsItem, { digits: '7' }, 'wrong'), 2)).toBe(4);
  });

  test('a wrong bed is described instead of written as an equation', () => {
    const state = createState(createFromTotalItem, { bed: { rowCount: 3, columnCount: 3 } }, 'wrong');
    expect(formatSignText(state)).toBe('3 rows of 3');
  });

  test('an arranged bed hides its total until it is committed', () => {
    expect(formatSignText(createState(createFromTotalItem, { isGrown: false }))).toBe('3 rows of 4');
  });

  test('a committed arrangement shows the product beside the sum', () => {
    expect(formatSignText(createState(createFromTotalItem, {}, 'right'))).toBe('3 × 4 = 4 + 4 + 4 = 12');
  });
});

describe.each([500, 640])('layout at scene height %i', (sceneHeight) => {
  const field = getFieldFrame(sceneHeight);

  test("a touch inside a bed's last cell selects that bed", () => {
    const { x, y, width, height } = getBedFrame(field, THREE_BY_FOUR);
    expect(getBedAtPoint(field, { x: x + width - 1, y: y + height - 1 })).toEqual(THREE_BY_FOUR);
  });

  test('a drag outside the field is clamped to it', () => {
    expect(getBedAtPoint(field, { x: 999, y: -999 })).toEqual({ rowCount: 1, columnCount: 5 });
  });
});
