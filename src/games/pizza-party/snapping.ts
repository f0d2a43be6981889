import { createRange } from '../../engine/arrays';
import { findMinimum } from '../kit/findMinimum';
import type { Point } from '../kit/geometry';
import {
  getCirclePoint,
  getDistance,
  getSignedDistance,
  interpolatePoint,
  isSamePoint,
  listEdges,
  type Segment,
} from '../kit/polygon';
import { getHalfHeight, getOutline, PIZZA_CENTER, type PizzaShape } from './pizza';

/** A swipe within this distance of the centre, in pizza units, counts as passing through it. */
const CENTER_RADIUS = 0.35;

/** The dots on the crust to which cuts snap. They always allow unequal shares as well as equal ones. */
export function listAnchors(shape: PizzaShape, denominator: number): Point[] {
  if (shape === 'round') return createRange(12).map((index) => getCirclePoint(index * 30));
  const countPerSide = denominator === 3 ? 6 : 4;
  return listEdges(getOutline(shape)).flatMap((edge) =>
    createRange(countPerSide).map((index) => interpolatePoint(edge, index / countPerSide)),
  );
}

export function findNearestAnchor(anchors: Point[], point: Point): Point {
  return findMinimum(anchors, (anchor) => getDistance(anchor, point));
}

/** False for a segment that runs along one side of a square or rectangular pizza. */
export function crossesInterior(shape: PizzaShape, segment: Segment): boolean {
  const { x, y } = interpolatePoint(segment, 0.5);
  return Math.abs(x) < 1 && Math.abs(y) < getHalfHeight(shape);
}

export function isSameCut(first: Segment, second: Segment): boolean {
  return [first.from, first.to].every((end) => isSamePoint(end, second.from) || isSamePoint(end, second.to));
}

function snapRoundSwipe(anchors: Point[], swipe: Segment): Segment[] {
  const { from, to } = swipe;
  const outerEnds = [from, to].filter((end) => getDistance(end, PIZZA_CENTER) > CENTER_RADIUS);
  const areEndsOpposite = outerEnds.length === 2 && from.x * to.x + from.y * to.y < 0;
  const isDiameter = areEndsOpposite && Math.abs(getSignedDistance(swipe, PIZZA_CENTER)) < CENTER_RADIUS;
  const forward = findNearestAnchor(anchors, { x: to.x - from.x, y: to.y - from.y });
  const ends = isDiameter ? [forward, { x: -forward.x, y: -forward.y }] : outerEnds;
  return ends.map((end) => ({ from: PIZZA_CENTER, to: findNearestAnchor(anchors, end) }));
}

/** The cuts that best fit a swipe. `swipe` must have a length. */
export function snapSwipe(shape: PizzaShape, anchors: Point[], swipe: Segment): Segment[] {
  if (shape === 'round') return snapRoundSwipe(anchors, swipe);
  const candidates = anchors.flatMap((from, index) => anchors.slice(index + 1).map((to) => ({ from, to })));
  const cut = findMinimum(
    candidates,
    (line) => getSignedDistance(line, swipe.from) ** 2 + getSignedDistance(line, swipe.to) ** 2,
  );
  return crossesInterior(shape, cut) ? [cut] : [];
}
