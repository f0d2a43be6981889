import { clampValue, MESSAGE_CLEARANCE, SCENE_WIDTH, type Point } from '../kit/geometry';

export const BELT_COIN_SIZE = 68;
/** From the bottom of the scene to the top of the rail in the backdrop. */
const RAIL_HEIGHT = 88;
/** From the rail to the top of the pet's head. */
const RIDER_HEIGHT = 150;
const BELT_HALF_WIDTH = 138;

/** A closed track: two half circles of `radius`, joined by straight runs of `runLength`. */
export interface BeltLayout {
  center: Point;
  radius: number;
  runLength: number;
}

export function getRailY(sceneHeight: number): number {
  return sceneHeight - RAIL_HEIGHT;
}

export function getBeltLayout(sceneHeight: number): BeltLayout {
  const height = getRailY(sceneHeight) - RIDER_HEIGHT - MESSAGE_CLEARANCE;
  const radius = clampValue((height - BELT_COIN_SIZE) / 2, 56, 112);
  return {
    center: { x: SCENE_WIDTH / 2, y: MESSAGE_CLEARANCE + height / 2 },
    radius,
    runLength: 2 * (BELT_HALF_WIDTH - radius),
  };
}

/** The point reached after `lapCount` clockwise laps from the left end of the top run. */
export function getBeltPoint({ center, radius, runLength }: BeltLayout, lapCount: number): Point {
  'worklet';
  // The second half of a lap is the first half rotated by 180° about the centre.
  const direction = lapCount % 1 < 0.5 ? 1 : -1;
  const distance = ((lapCount * 2) % 1) * (runLength + Math.PI * radius);
  const angle = Math.max(0, distance - runLength) / radius;
  const offsetX = Math.min(distance, runLength) - runLength / 2 + radius * Math.sin(angle);
  return { x: center.x + direction * offsetX, y: center.y - direction * radius * Math.cos(angle) };
}
