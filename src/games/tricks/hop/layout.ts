import { SCENE_WIDTH } from '../../kit/geometry';
import { HOP_LENGTH, MAX_STEP_COUNT } from './model';

export const PAD_COUNT = HOP_LENGTH + MAX_STEP_COUNT + 1;
export const PAD_SPACING = 25.5;
export const PAD_ROW_HEIGHT = 28;
/** The centre line of the pads. */
export const PAD_Y = 100;

const HALF_HOP_WIDTH = (HOP_LENGTH * PAD_SPACING) / 2;
export const HOP_HEIGHT = 76;
/** The hop is an arc of a circle, from −HOP_HALF_ANGLE to +HOP_HALF_ANGLE degrees off vertical. */
export const HOP_RADIUS = (HALF_HOP_WIDTH ** 2 + HOP_HEIGHT ** 2) / (2 * HOP_HEIGHT);
export const HOP_HALF_ANGLE = (Math.asin(HALF_HOP_WIDTH / HOP_RADIUS) * 180) / Math.PI;

export function getColumnX(column: number): number {
  return SCENE_WIDTH / 2 + (column - (PAD_COUNT - 1) / 2) * PAD_SPACING;
}

/** Numbers grow to the right, so a subtraction starts on the last pad. */
export function getPadX(change: number, distance: number): number {
  return getColumnX(change > 0 ? distance : PAD_COUNT - 1 - distance);
}
