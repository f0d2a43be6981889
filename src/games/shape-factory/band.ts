import { getElement } from '../../engine/arrays';
import type { Point } from '../kit/geometry';
import { getDistance, getSignedDistance, isNearlyEqual, listEdges, type Segment } from '../kit/polygon';

export const PEGS_PER_SIDE = 5;

function isOnSegment({ from, to }: Segment, point: Point): boolean {
  return isNearlyEqual(getDistance(from, point) + getDistance(point, to), getDistance(from, to));
}

function straddlesLine({ from, to }: Segment, line: Segment): boolean {
  return getSignedDistance(line, from) * getSignedDistance(line, to) < 0;
}

/** The pegs at which the band turns. A peg on a straight stretch is not a corner. */
export function listCorners(pegs: Point[]): Point[] {
  return listEdges(pegs)
    .filter(({ from, to }, index) => !isOnSegment({ from: getElement(pegs, index - 1), to }, from))
    .map(({ from }) => from);
}

/** True when the band crosses, touches or doubles back on itself. */
export function isSelfIntersecting(pegs: Point[]): boolean {
  const edges = listEdges(pegs);
  const touchesOtherPeg = (edge: Segment): boolean =>
    pegs.some((peg) => peg !== edge.from && peg !== edge.to && isOnSegment(edge, peg));
  const crossesOtherEdge = (edge: Segment): boolean =>
    edges.some((other) => straddlesLine(edge, other) && straddlesLine(other, edge));
  return edges.some((edge) => touchesOtherPeg(edge) || crossesOtherEdge(edge));
}
