import { createRange } from '../../engine/arrays';
import type { Point } from '../kit/geometry';
import { getPondPose, type HarborLayout } from './layout';

export interface Flock {
  duckCount: number;
  /** The size of the fleet, which also sets the size of the ducks. */
  capacity: number;
  /** Indices of the boarded ducks, in seat order. */
  boardedDucks: number[];
}

interface Touch {
  point: Point;
  /** The touch picks nothing unless a duck is within this distance. */
  maxDistance: number;
  groupSize: number;
}

/** Returns the indices of the `groupSize` swimming ducks that are nearest to `point`. */
export function pickDucks(
  harbor: HarborLayout,
  flock: Flock,
  { point, maxDistance, groupSize }: Touch,
): number[] {
  const getDistance = (duckIndex: number): number => {
    const { x, y } = getPondPose(harbor, flock.capacity, duckIndex);
    return Math.hypot(x - point.x, y - point.y);
  };
  const nearestDucks = createRange(flock.duckCount)
    .filter((duckIndex) => !flock.boardedDucks.includes(duckIndex))
    .sort((first, second) => getDistance(first) - getDistance(second))
    .slice(0, groupSize);
  return nearestDucks.some((duckIndex) => getDistance(duckIndex) <= maxDistance) ? nearestDucks : [];
}
