import { createCenteredFrame, getCenter, SCENE_WIDTH, type Frame, type Point } from '../kit/geometry';

export const SIDES = ['left', 'right'] as const;

export type Side = (typeof SIDES)[number];

/** From the pivot to the centre of either seat. */
export const ARM_LENGTH = 112;
/** The space above a seat that its load may fill. */
export const LOAD_SIZE = { width: 128, height: 140 };
/** From the bottom of the scene to the floor of the ring in the backdrop. */
export const FLOOR_ELEVATION = 172;
export const PIN_PULL_DURATION_MS = 220;
export const TILT_DURATION_MS = 600;

const PIVOT_ELEVATION = 238;
const SEAT_HEIGHT = 22;
const TILT_DEGREES = 12;
const RACK_WIDTH = 344;
const MAX_RACK_PITCH = 100;

export function getPivot(sceneHeight: number): Point {
  return { x: SCENE_WIDTH / 2, y: sceneHeight - PIVOT_ELEVATION };
}

/** Returns the plank's clockwise rotation. Like a real seesaw, it tips fully for any difference. */
export function getTiltDegrees(leftWeight: number, rightWeight: number): number {
  return Math.sign(rightWeight - leftWeight) * TILT_DEGREES;
}

export function getLoadFrame(side: Side, tiltDegrees: number, sceneHeight: number): Frame {
  const pivot = getPivot(sceneHeight);
  const arm = side === 'left' ? -ARM_LENGTH : ARM_LENGTH;
  const angle = (tiltDegrees * Math.PI) / 180;
  return {
    x: pivot.x + arm * Math.cos(angle) - LOAD_SIZE.width / 2,
    y: pivot.y + arm * Math.sin(angle) - SEAT_HEIGHT - LOAD_SIZE.height,
    ...LOAD_SIZE,
  };
}

/** Returns the frame of one of `count` pieces that wait on the rim of the ring. */
export function getRackFrame(index: number, count: number, sceneHeight: number): Frame {
  const pitch = Math.min(MAX_RACK_PITCH, RACK_WIDTH / count);
  return createCenteredFrame(
    { x: SCENE_WIDTH / 2 + (index - (count - 1) / 2) * pitch, y: sceneHeight - 122 },
    76,
  );
}

/** A point between the first two pieces of the rack, so that the guide hand suggests neither. */
export function getRackGuidePoint(count: number, sceneHeight: number): Point {
  return getCenter(getRackFrame(Math.min(0.5, count - 1), count, sceneHeight));
}

export function isOverSeesaw({ y }: Point, sceneHeight: number): boolean {
  return y > 0 && y < sceneHeight - FLOOR_ELEVATION;
}
