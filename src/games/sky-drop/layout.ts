import { clampValue, SCENE_WIDTH } from '../kit/geometry';
import type { NumberLine } from './model';

const LINE_MARGIN = 26;
const LINE_WIDTH = SCENE_WIDTH - 2 * LINE_MARGIN;
/** From the bottom of the scene to the number line. */
const LINE_ELEVATION = 208;

/** How long the parachute takes to reach the line. */
export const DROP_DURATION_MS = 550;

export function getLineY(sceneHeight: number): number {
  return sceneHeight - LINE_ELEVATION;
}

export function getValueX({ min, max }: NumberLine, value: number): number {
  return LINE_MARGIN + ((value - min) / (max - min)) * LINE_WIDTH;
}

export function getTickSpacing(line: NumberLine): number {
  return getValueX(line, line.min + line.step) - LINE_MARGIN;
}

export function findNearestTickValue(line: NumberLine, x: number): number {
  const tickIndex = Math.round((x - LINE_MARGIN) / getTickSpacing(line));
  return clampValue(line.min + tickIndex * line.step, line.min, line.max);
}
