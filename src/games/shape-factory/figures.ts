import { createRange } from '../../engine/arrays';
import type { Point } from '../kit/geometry';
import { getCirclePoint } from '../kit/polygon';
import { SIDE_COUNTS, type Figure } from './model';
import type { SolidName } from './solids';

type Coordinates = [x: number, y: number][];

function createPoints(coordinates: Coordinates): Point[] {
  return coordinates.map(([x, y]) => ({ x, y }));
}

function createPolygon(coordinates: Coordinates): Figure {
  return { type: 'flat', corners: createPoints(coordinates) };
}

/** The polygon rests on a horizontal side. */
function createRegularPolygon(sideCount: number): Figure {
  const corners = createRange(sideCount).map((index) =>
    getCirclePoint(180 + (360 * (index + 0.5)) / sideCount),
  );
  return { type: 'flat', corners };
}

export function createSolids(...names: SolidName[]): Figure[] {
  return names.map((name) => ({ type: 'solid', name }));
}

// prettier-ignore
export const FAMILIAR_POLYGONS = [
  ...SIDE_COUNTS.map(createRegularPolygon),
  createPolygon([[0, 0], [4, 4], [0, 4]]),
  createPolygon([[2, 0], [4, 5], [0, 5]]),
  createPolygon([[0, 0], [7, 0], [7, 4], [0, 4]]),
  createPolygon([[2, 0], [5, 0], [7, 4], [0, 4]]),
  createPolygon([[2, 0], [4, 2], [4, 5], [0, 5], [0, 2]]),
  createPolygon([[2, 0], [4, 2], [4, 5], [2, 7], [0, 5], [0, 2]]),
];

// prettier-ignore
export const ALL_POLYGONS = [
  ...FAMILIAR_POLYGONS,
  createPolygon([[0, 0], [7, 4], [2, 4]]),
  createPolygon([[0, 0], [8, 3], [0, 3]]),
  createPolygon([[0, 0], [3, 0], [3, 8], [0, 8]]),
  createPolygon([[3, 0], [8, 0], [5, 3], [0, 3]]),
  createPolygon([[2, 0], [4, 4], [2, 8], [0, 4]]),
  createPolygon([[3, 0], [6, 2], [3, 8], [0, 2]]),
  createPolygon([[3, 0], [6, 6], [3, 4], [0, 6]]),
  createPolygon([[0, 0], [6, 0], [4, 2], [6, 4], [0, 4]]),
  createPolygon([[0, 0], [3, 0], [6, 3], [6, 5], [0, 5]]),
  createPolygon([[0, 0], [2, 0], [2, 3], [5, 3], [5, 5], [0, 5]]),
  createPolygon([[0, 0], [4, 0], [6, 2], [4, 4], [0, 4], [2, 2]]),
];

/** Bands that fit the pegboard, by side count. Every build target matches at least one. */
// prettier-ignore
export const EXAMPLE_BANDS = [
  createPoints([[2, 0], [4, 3], [0, 3]]),
  createPoints([[1, 1], [3, 1], [4, 3], [0, 3]]),
  createPoints([[0, 1], [4, 1], [4, 3], [0, 3]]),
  createPoints([[1, 1], [3, 1], [3, 3], [1, 3]]),
  createPoints([[2, 0], [4, 2], [3, 4], [1, 4], [0, 2]]),
  createPoints([[1, 0], [3, 0], [4, 2], [3, 4], [1, 4], [0, 2]]),
];
