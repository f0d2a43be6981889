import { getCenter } from '../../../src/games/kit/geometry';
import { getPolygonArea } from '../../../src/games/kit/polygon';
import { describeMismatch, planDelivery } from '../../../src/games/tile-pool/delivery';
import { formatRopesPath, formatTicksPath } from '../../../src/games/tile-pool/floorPaths';
import {
  CARGO_FRAME,
  getCellAtPoint,
  getCellFrame,
  getFloorLayout,
  getFloorOutline,
  listCargoFrames,
} from '../../../src/games/tile-pool/layout';
import { EMPTY_MOVE, type AreaData } from '../../../src/games/tile-pool/model';
import { rules } from '../../../src/games/tile-pool/rules';
import { createMove } from './spec';

const order: AreaData = { task: 'order', marking: 'ticks', rowLengths: [5, 5, 5] };
const design: AreaData = {
  task: 'design',
  targetArea: 12,
  isRectangleRequired: true,
  rowLengths: [6, 6, 6, 6],
};

describe('area judge', () => {
  test.each([[[4, 4, 4]], [[3, 3, 3, 3]], [[6, 6]]])('accepts rows of %j as a rectangle of 12', (rows) => {
    expect(rules.judgeMove(design, createMove(rows)).outcome).toBe('right');
  });

  test('does not take two separate pools for one', () => {
    expect(rules.judgeMove(design, createMove([6, 0, 6])).outcome).toBe('incomplete');
  });

  test.each(['16', '12'])('names %s for a 3 by 5 floor as counting the edge', (digits) => {
    expect(rules.judgeMove(order, { ...EMPTY_MOVE, digits })).toMatchObject({ slipId: 'counts-edge' });
  });

  test('does not take a count while the floor has a gap', () => {
    expect(rules.judgeMove({ task: 'cover', rowLengths: [3, 3] }, createMove([3, 2], 6)).outcome).toBe(
      'incomplete',
    );
  });
});

describe('area picture', () => {
  test("an L shape's outline encloses its tile count", () => {
    expect(getPolygonArea(getFloorOutline([2, 2, 5]))).toBe(9);
  });

  test("a floor's sides are in the ratio of its tile counts", () => {
    const { width, height } = getFloorLayout(500, { ...order, rowLengths: [7, 7, 7] });
    expect(width / height).toBeCloseTo(7 / 3);
  });

  test('a touch on a drawn cell selects that cell', () => {
    const layout = getFloorLayout(640, design);
    expect(getCellAtPoint(layout, getCenter(getCellFrame(layout, { x: 5, y: 2 })))).toEqual({ x: 5, y: 2 });
  });

  test('a side of n tiles has n − 1 ticks', () => {
    expect(formatTicksPath([5, 5, 5], 10).match(/M/g)).toHaveLength(4 + 2 + 4 + 2);
  });

  test('ropes are evenly spaced', () => {
    expect(formatRopesPath({ width: 90, height: 60 }, 2, 3)).toBe('M0 30h90M30 0v60M60 0v60');
  });

  test.each([1, 7, 35, 60])('the truck shows each of %i pieces inside its bed', (count) => {
    const insideFrames = listCargoFrames(count).filter(
      ({ x, y, width }) => y > -0.01 && x + width < CARGO_FRAME.width + 0.01,
    );
    expect(insideFrames).toHaveLength(count);
  });
});

describe('area delivery', () => {
  test('an order of 8 for 15 cells leaves 7 bare', () => {
    expect(planDelivery(order, { ...EMPTY_MOVE, digits: '8' }).unservedCells).toHaveLength(7);
  });

  test('an order of 18 for 15 cells leaves 3 on the truck', () => {
    expect(planDelivery(order, { ...EMPTY_MOVE, digits: '18' }).spareCount).toBe(3);
  });

  test('given tiles count towards the order', () => {
    const started: AreaData = { ...order, marking: 'first-tiles' };
    expect(planDelivery(started, { ...EMPTY_MOVE, digits: '14' }).unservedCells).toEqual([{ x: 4, y: 2 }]);
  });

  test.each([
    [[5, 5], 'Pool too small!'],
    [[6, 6], null],
    [[5, 5, 5], 'Pool too big!'],
  ])('rows of %j for an area of 12 are described as %s', (rows, expected) => {
    expect(describeMismatch(design, planDelivery(design, createMove(rows)))).toBe(expected);
  });
});
