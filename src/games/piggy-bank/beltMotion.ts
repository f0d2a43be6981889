import { SCENE_WIDTH } from '../kit/geometry';

export const BELT_SLOT_COUNT = 6;
/** One slot's length of the loop is out of sight. */
export const SLOT_WIDTH = SCENE_WIDTH / (BELT_SLOT_COUNT - 1);
const LOOP_LENGTH = BELT_SLOT_COUNT * SLOT_WIDTH;

/** The left edge of a slot after the belt has moved `distance` units to the right. */
export function getSlotLeft(slotIndex: number, distance: number): number {
  'worklet';
  return (((slotIndex + 1) * SLOT_WIDTH + distance) % LOOP_LENGTH) - SLOT_WIDTH;
}

/** In scene units per millisecond. With timers off, the belt keeps the relaxed pace. */
export function getBeltSpeed(level: number, timeScale: number | null): number {
  const unitsPerSecond = 28 + 5 * level;
  return unitsPerSecond / 1000 / (timeScale ?? 2);
}
