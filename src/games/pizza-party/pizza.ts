import { createRange, getElement, sumValues } from '../../engine/arrays';
import type { Point } from '../kit/geometry';
import {
  getCirclePoint,
  getDistance,
  getPolygonArea,
  getSignedDistance,
  interpolatePoint,
  isNearlyEqual,
  listEdges,
  type Segment,
} from '../kit/polygon';

export const PIZZA_SHAPES = ['round', 'square', 'rectangular'] as const;
export type PizzaShape = (typeof PIZZA_SHAPES)[number];

/** Pizza coordinates have their origin at the centre, and x runs from −1 to 1. */
export interface Pizza {
  shape: PizzaShape;
  /** On a round pizza a cut runs from the centre to the crust. On the others it runs from crust to crust. */
  cuts: Segment[];
  /** Indices into `listSlices(pizza)`. */
  toppedIndices: number[];
}

export const PIZZA_CENTER = { x: 0, y: 0 };
/** Divides every cut angle, so that sectors of equal angle are congruent polygons. */
const ARC_STEP_DEGREES = 5;
/** Two full turns, because a sector can run past the top. */
const RIM_POINTS = createRange(720 / ARC_STEP_DEGREES).map((index) =>
  getCirclePoint(index * ARC_STEP_DEGREES),
);

export function getHalfHeight(shape: PizzaShape): number {
  return shape === 'rectangular' ? 0.75 : 1;
}

function listArcPoints(startDegrees: number, endDegrees: number): Point[] {
  return RIM_POINTS.slice(startDegrees / ARC_STEP_DEGREES, endDegrees / ARC_STEP_DEGREES + 1);
}

export function getOutline(shape: PizzaShape): Point[] {
  if (shape === 'round') return listArcPoints(0, 360 - ARC_STEP_DEGREES);
  const y = getHalfHeight(shape);
  return [
    { x: -1, y: -y },
    { x: 1, y: -y },
    { x: 1, y },
    { x: -1, y },
  ];
}

function listSectors(cuts: Segment[]): Point[][] {
  if (cuts.length < 2) return [getOutline('round')];
  const angles = cuts
    .map(({ to }) => (Math.round((Math.atan2(to.x, -to.y) * 180) / Math.PI) + 360) % 360)
    .sort((first, second) => first - second);
  return angles.map((angle, index) => [
    PIZZA_CENTER,
    ...listArcPoints(angle, angles[index + 1] ?? getElement(angles, 0) + 360),
  ]);
}

/** The part of a convex polygon on the positive side of `line`. */
function clipPolygon(polygon: Point[], line: Segment): Point[] {
  return listEdges(polygon).flatMap((edge) => {
    const fromDistance = getSignedDistance(line, edge.from);
    const toDistance = getSignedDistance(line, edge.to);
    const keptPoints = fromDistance >= 0 ? [edge.from] : [];
    if (fromDistance * toDistance >= 0) return keptPoints;
    return [...keptPoints, interpolatePoint(edge, fromDistance / (fromDistance - toDistance))];
  });
}

function splitPolygon(polygon: Point[], { from, to }: Segment): Point[][] {
  const parts = [clipPolygon(polygon, { from, to }), clipPolygon(polygon, { from: to, to: from })];
  return parts.filter((part) => !isNearlyEqual(getPolygonArea(part), 0));
}

/** The polygons that are both drawn and judged. */
export function listSlices({ shape, cuts }: Pick<Pizza, 'shape' | 'cuts'>): Point[][] {
  if (shape === 'round') return listSectors(cuts);
  return cuts.reduce(
    (slices, cut) => slices.flatMap((slice) => splitPolygon(slice, cut)),
    [getOutline(shape)],
  );
}

export function haveEqualAreas(slices: Point[][]): boolean {
  const areas = slices.map(getPolygonArea);
  return isNearlyEqual(Math.min(...areas), Math.max(...areas));
}

export function getPerimeter(slice: Point[]): number {
  return sumValues(listEdges(slice).map(({ from, to }) => getDistance(from, to)));
}

/** `slice` must run clockwise on screen, as those of `listSlices` do. */
export function getCentroid(slice: Point[]): Point {
  const getCoordinate = (axis: 'x' | 'y'): number =>
    sumValues(
      listEdges(slice).map(({ from, to }) => (from[axis] + to[axis]) * (from.x * to.y - to.x * from.y)),
    ) /
    (6 * getPolygonArea(slice));
  return { x: getCoordinate('x'), y: getCoordinate('y') };
}

/** Casts a ray to the right of `point` and counts the edges that it crosses. */
export function isInsideSlice(slice: Point[], point: Point): boolean {
  const crossedEdges = listEdges(slice).filter(({ from, to }) => {
    const spansRay = Math.min(from.y, to.y) <= point.y && point.y < Math.max(from.y, to.y);
    return spansRay && interpolatePoint({ from, to }, (point.y - from.y) / (to.y - from.y)).x > point.x;
  });
  return crossedEdges.length % 2 === 1;
}
