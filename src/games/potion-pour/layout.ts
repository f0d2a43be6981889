import { createRange, sumValues } from '../../engine/arrays';
import type { Frame } from '../kit/geometry';
import type { BottleSize, Vessel } from './model';

/** The height of a jug's scale on the smallest screen. */
export const JUG_HEIGHT = 190;
/** From the bottom of the scene to the tabletop in the backdrop. */
const TABLE_HEIGHT = 152;
const VESSEL_AREA_WIDTH = 254;
const CAULDRON = { x: 250, width: 106, height: 86 };
const MIN_SCENE_HEIGHT = 500;
/** When a committed potion starts to leave its jug, and for how long. */
export const DRAIN_DELAY_MS = 250;
export const DRAIN_MS = 600;
/** As cylinders, their volumes are in proportion to their capacities. */
export const BOTTLE_BODIES: Record<BottleSize, { width: number; height: number }> = {
  1: { width: 19, height: 27.7 },
  5: { width: 37, height: 36.5 },
  10: { width: 48, height: 43.4 },
};

export function getRackFrame(sceneHeight: number): Frame {
  return { x: 6, y: sceneHeight - 136, width: 348, height: 64 };
}

export function getCauldronFrame(sceneHeight: number): Frame {
  return { ...CAULDRON, y: sceneHeight - TABLE_HEIGHT - CAULDRON.height + 6 };
}

/** Returns the frame that each vessel's liquid fills at capacity. Taller screens stretch all vessels alike. */
export function listVesselFrames(vessels: Vessel[], sceneHeight: number): Frame[] {
  const stretch = 1 + (0.7 * (sceneHeight - MIN_SCENE_HEIGHT)) / JUG_HEIGHT;
  const widths = vessels.map(({ width }) => width);
  const gap = (VESSEL_AREA_WIDTH - sumValues(widths)) / vessels.length;
  return vessels.map(({ width, height }, index) => ({
    x: gap * (index + 0.5) + sumValues(widths.slice(0, index)),
    y: sceneHeight - TABLE_HEIGHT - height * stretch,
    width,
    height: height * stretch,
  }));
}

/** Returns the distance from the top of the vessel's frame down to the level of `amount`. */
export function getLevelOffset({ capacity }: Vessel, frame: Frame, amount: number): number {
  return frame.height * (1 - amount / capacity);
}

export function listMarkAmounts({ shape, capacity, step }: Vessel): number[] {
  if (shape === 'jar') return [];
  return shape === 'plain-jug' ? [capacity] : createRange(capacity / step, 1).map((index) => index * step);
}

/** Returns the side of a square cup that holds one unit at the vessel's scale. */
export function getCupSize({ capacity }: Vessel, { width, height }: Frame): number {
  return Math.sqrt((width * height) / capacity);
}
