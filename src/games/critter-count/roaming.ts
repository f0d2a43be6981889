import type { Frame, Point } from '../kit/geometry';

export const CRITTER_SIZE = 56;
const LANE_PADDING = 10;

export interface Route {
  /** The range of the critter's top left corner. */
  bounds: Frame;
  /** Relative to `bounds`. */
  start: Point;
  /** Scene units per second. */
  velocity: Point;
}

/** Critters start on a grid without overlap, which is where they stay when Reduce Motion is on. */
export function createRoute(index: number, critterCount: number, meadow: Frame): Route {
  const bounds = { ...meadow, width: meadow.width - CRITTER_SIZE, height: meadow.height - CRITTER_SIZE };
  const columnFraction = index / Math.max(1, critterCount - 1);
  const rowFraction = index % 2 === 0 ? 0.1 : 0.9;
  return {
    bounds,
    start: { x: bounds.width * columnFraction, y: bounds.height * rowFraction },
    // The multipliers are coprime to the moduli, so no two critters share a velocity.
    velocity: {
      x: (index % 4 < 2 ? 1 : -1) * (12 + ((index * 7) % 13)),
      y: (index % 3 === 0 ? 1 : -1) * (4 + ((index * 5) % 7)),
    },
  };
}

/** Returns the centre of a critter at the start of its route. */
export function getStartCenter({ bounds, start }: Route): Point {
  return { x: bounds.x + start.x + CRITTER_SIZE / 2, y: bounds.y + start.y + CRITTER_SIZE / 2 };
}

/** A route to and fro within one of `laneCount` side-by-side parts of `frame`, so that no two pieces meet. */
export function createLaneRoute(laneIndex: number, laneCount: number, frame: Frame): Route {
  const laneWidth = frame.width / laneCount;
  const bounds = {
    x: frame.x + laneIndex * laneWidth + LANE_PADDING,
    y: frame.y,
    width: laneWidth - CRITTER_SIZE - 2 * LANE_PADDING,
    height: frame.height - CRITTER_SIZE,
  };
  return { bounds, start: { x: bounds.width / 2, y: 0 }, velocity: { x: 9 + 2 * laneIndex, y: 3 } };
}

function wrapValue(value: number, period: number): number {
  'worklet';
  return ((value % period) + period) % period;
}

/** Folds an unbounded coordinate into 0 to `range`, as if it bounced off both ends. */
function reflectValue(value: number, range: number): number {
  'worklet';
  return range - Math.abs(wrapValue(value, 2 * range) - range);
}

export function getRoutePose(
  { bounds, start, velocity }: Route,
  seconds: number,
): Point & { isFacingRight: boolean } {
  'worklet';
  const unfoldedX = start.x + velocity.x * seconds;
  return {
    x: bounds.x + reflectValue(unfoldedX, bounds.width),
    y: bounds.y + reflectValue(start.y + velocity.y * seconds, bounds.height),
    isFacingRight: wrapValue(unfoldedX, 2 * bounds.width) < bounds.width === velocity.x > 0,
  };
}
