import { createRange } from '../../engine/arrays';
import { getCirclePoint, type Segment } from '../kit/polygon';
import { getHalfHeight, PIZZA_CENTER, type PizzaShape } from './pizza';

/** By slice count. Each is unequal enough to see on a small pizza. */
const UNEQUAL_ANGLES: Record<number, number[][]> = {
  2: [
    [0, 120],
    [60, 300],
    [90, 210],
    [180, 270],
  ],
  3: [
    [0, 90, 180],
    [0, 60, 210],
    [90, 150, 270],
  ],
  4: [
    [0, 45, 180, 225],
    [0, 60, 120, 180],
    [30, 90, 240, 330],
  ],
};
const UNEQUAL_OFFSETS: Record<number, number[][]> = {
  2: [[-0.5], [0.45]],
  3: [
    [-0.5, 0],
    [-0.6, 0.6],
  ],
  4: [
    [-0.65, -0.3, 0.05],
    [-0.7, 0, 0.7],
  ],
};

function createRadialCuts(angles: number[]): Segment[] {
  return angles.map((angle) => ({ from: PIZZA_CENTER, to: getCirclePoint(angle) }));
}

function createDownwardCut(shape: PizzaShape, topX: number, bottomX = topX): Segment {
  const y = getHalfHeight(shape);
  return { from: { x: topX, y: -y }, to: { x: bottomX, y } };
}

function createHorizontalCut(shape: PizzaShape, offset: number): Segment {
  const y = offset * getHalfHeight(shape);
  return { from: { x: -1, y }, to: { x: 1, y } };
}

/** Vertical strips, then horizontal strips. `offsets` run from −1 to 1. */
function listStripPatterns(shape: PizzaShape, offsets: number[]): Segment[][] {
  return [
    offsets.map((offset) => createDownwardCut(shape, offset)),
    offsets.map((offset) => createHorizontalCut(shape, offset)),
  ];
}

/** Ways to cut `sliceCount` equal shares. */
export function listEqualPatterns(shape: PizzaShape, sliceCount: number): Segment[][] {
  if (shape === 'round') {
    return [0, 30, 60].map((start) =>
      createRadialCuts(createRange(sliceCount).map((index) => start + (360 * index) / sliceCount)),
    );
  }
  const strips = listStripPatterns(
    shape,
    createRange(sliceCount - 1, 1).map((index) => (2 * index) / sliceCount - 1),
  );
  const diagonals = [createDownwardCut(shape, -1, 1), createDownwardCut(shape, 1, -1)];
  if (sliceCount === 2) return [...strips, ...diagonals.map((diagonal) => [diagonal])];
  if (sliceCount !== 4) return strips;
  const grid = [createDownwardCut(shape, 0), createHorizontalCut(shape, 0)];
  // A long rectangle's diagonals also make fourths, but a child cannot see that they are equal.
  return shape === 'square' ? [...strips, grid, diagonals] : [...strips, grid];
}

/** Ways to cut 2, 3 or 4 slices of visibly different sizes. */
export function listUnequalPatterns(shape: PizzaShape, sliceCount: number): Segment[][] {
  const patterns = (shape === 'round' ? UNEQUAL_ANGLES : UNEQUAL_OFFSETS)[sliceCount];
  if (!patterns) throw new RangeError(`sliceCount ${sliceCount} has no unequal pattern`);
  return shape === 'round'
    ? patterns.map(createRadialCuts)
    : patterns.flatMap((offsets) => listStripPatterns(shape, offsets));
}
