import { clampValue, SCENE_WIDTH, type Frame } from '../kit/geometry';

export const CART_SIZE = { width: 140, height: 122 };
export const ENGINE_SIZE = { width: 78, height: 122 };
/** From the start of the hammer's swing to its impact. */
export const SWING_MS = 200;
/** How long a piece takes to roll into its cart. */
export const ROLL_MS = 380;
/** Bare rock at each end of the row of crystals. */
const BOULDER_PADDING = 28;
const MAX_ROW_WIDTH = 256;
const MAX_CRYSTAL_STRIDE = 52;
/** Distances from the bottom of the scene. */
const LEDGE_HEIGHT = 184;
const RAIL_HEIGHT = 80;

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
  const height = clampValue(sceneHeight * 0.34, 170, 220);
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

/** The approximate depth of the boulder's domed top below its frame, at `offset` from its left edge. */
export function getSurfaceDepth({ frame }: BoulderLayout, offset: number): number {
  return frame.height * (0.02 + 0.33 * Math.abs((2 * offset) / frame.width - 1) ** 3);
}

/** The gap between two crystals that is nearest to the scene coordinate `x`. */
export function findCutIndex({ frame, stride, crystalCount }: BoulderLayout, x: number): number {
  return clampValue(Math.round((x - frame.x - BOULDER_PADDING) / stride), 1, crystalCount - 1);
}

export function getCartFrame(cartIndex: number, sceneHeight: number): Frame {
  return {
    x: 1 + cartIndex * CART_SIZE.width,
    y: sceneHeight - RAIL_HEIGHT - CART_SIZE.height,
    ...CART_SIZE,
  };
}
