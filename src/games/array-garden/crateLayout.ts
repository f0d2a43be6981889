import { createRange } from '../../engine/arrays';
import type { Frame } from '../kit/geometry';
import type { CropPose } from './layout';

const CRATE_BOUNDS = { centerX: 131, width: 236, height: 90 };
const MAX_SLOT_SIZE = 56;
/** Enough for any two-digit slot count. */
const MAX_ROW_COUNT = 6;
const SPILLED_PER_LAYER = 9;
export const CRATE_WALL_WIDTH = 6;

export interface CrateLayout {
  /** The area that the slots cover, without the walls. */
  frame: Frame;
  wagonFrame: Frame;
  slotCount: number;
  slotSize: number;
  columnCount: number;
}

export function getWagonFrame(sceneHeight: number): Frame {
  return { x: 4, y: sceneHeight - 40, width: 270, height: 36 };
}

/** Lays `slotCount` slots out as large as the wagon allows. */
export function getCrateLayout(sceneHeight: number, slotCount: number): CrateLayout {
  const cellCount = Math.max(slotCount, 1);
  const slotSizes = createRange(MAX_ROW_COUNT, 1).map((count) =>
    Math.min(MAX_SLOT_SIZE, CRATE_BOUNDS.height / count, CRATE_BOUNDS.width / Math.ceil(cellCount / count)),
  );
  const slotSize = Math.max(...slotSizes);
  const rowCount = slotSizes.indexOf(slotSize) + 1;
  const columnCount = Math.ceil(cellCount / rowCount);
  const width = columnCount * slotSize;
  const height = rowCount * slotSize;
  const wagonFrame = getWagonFrame(sceneHeight);
  const frame = { x: CRATE_BOUNDS.centerX - width / 2, y: wagonFrame.y - height, width, height };
  return { frame, wagonFrame, slotCount, slotSize, columnCount };
}

/** Where the crop at `index` lands: in its slot, counting from the bottom row, or on the road when the slots have run out. */
export function getHarvestPose(crate: CrateLayout, index: number): CropPose {
  const { frame, wagonFrame, slotCount, slotSize, columnCount } = crate;
  if (index < slotCount) {
    return {
      x: frame.x + ((index % columnCount) + 0.5) * slotSize,
      y: frame.y + frame.height - (Math.floor(index / columnCount) + 0.5) * slotSize,
      size: slotSize,
    };
  }
  const spillIndex = index - slotCount;
  const layerIndex = Math.floor(spillIndex / SPILLED_PER_LAYER);
  // A stride of 4 is coprime with SPILLED_PER_LAYER, so the crops scatter over distinct positions.
  const positionIndex = (3 + spillIndex * 4) % SPILLED_PER_LAYER;
  return {
    x: 22 + positionIndex * 31 + layerIndex * 12,
    y: wagonFrame.y + 21 - layerIndex * 6,
    size: 38,
    rotation: spillIndex % 2 === 0 ? 470 : -430,
  };
}
