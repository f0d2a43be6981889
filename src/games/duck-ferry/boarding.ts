import { createRange } from '../../engine/arrays';
import type { Point } from '../kit/geometry';
import { getBankPose, type RiverLayout } from './layout';

export interface Flock {
  duckCount: number;
  /** The seat count of the ferry, which also sets the size of the ducks. */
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

export function listWaitingDucks({ duckCount, boardedDucks }: Flock): number[] {
  return createRange(duckCount).filter((duckIndex) => !boardedDucks.includes(duckIndex));
}

/** Returns the indices of the `groupSize` waiting ducks that are nearest to `point`. */
export function pickDucks(
  river: RiverLayout,
  flock: Flock,
  { point, maxDistance, groupSize }: Touch,
): number[] {
  const getDistance = (duckIndex: number): number => {
    const { x, y } = getBankPose(river, flock.capacity, duckIndex);
    return Math.hypot(x - point.x, y - point.y);
  };
  const nearestDucks = listWaitingDucks(flock)
    .sort((first, second) => getDistance(first) - getDistance(second))
    .slice(0, groupSize);
  return nearestDucks.some((duckIndex) => getDistance(duckIndex) <= maxDistance) ? nearestDucks : [];
}
