import { clampValue, SCENE_WIDTH, type Frame } from '../kit/geometry';

export const WAGON_SIZE = { width: 172, height: 86 };
/** Bare rock at each end of the row of crystals. */
const BOULDER_PADDING = 20;
const MAX_ROW_WIDTH = 264;
const MAX_CRYSTAL_STRIDE = 42;
/** From the bottom of the scene to the top of the ledge in the backdrop. */
const LEDGE_HEIGHT = 274;

export interface BoulderLayout {
  frame: Frame;
  crystalCount: number;
  /** Distance between the centres of neighbouring crystals. */
  stride: number;
}

export function getLedgeY(sceneHeight: number): number {
  return sceneHeight - LEDGE_HEIGHT;
}

export function getBoulderLayout(crystalCount: number, sceneHeight: number): BoulderLayout {
  const stride = Math.min(MAX_CRYSTAL_STRIDE, MAX_ROW_WIDTH / crystalCount);
  const width = crystalCount * stride + 2 * BOULDER_PADDING;
  const height = clampValue(sceneHeight * 0.21, 114, 136);
  return {
    crystalCount,
    stride,
    frame: { x: (SCENE_WIDTH - width) / 2, y: getLedgeY(sceneHeight) - height, width, height },
  };
}

/** The x of the gap after `cutIndex` crystals, from the boulder's left edge. */
export function getCutOffset({ stride }: BoulderLayout, cutIndex: number): number {
  return BOULDER_PADDING + cutIndex * stride;
}

/** The gap between two crystals that is nearest to the scene coordinate `x`. */
export function findCutIndex({ frame, stride, crystalCount }: BoulderLayout, x: number): number {
  return clampValue(Math.round((x - frame.x - BOULDER_PADDING) / stride), 1, crystalCount - 1);
}

export function getWagonFrame(wagonIndex: number, sceneHeight: number): Frame {
  return { x: 5 + wagonIndex * (WAGON_SIZE.width + 6), y: getLedgeY(sceneHeight) - 2, ...WAGON_SIZE };
}
