import { clampValue, createCenteredFrame, getCenter, type Frame, type Point } from '../kit/geometry';
import { FIELD_SIZE, type Bed } from './model';

export const CELL_WIDTH = 52;
const FIELD_LEFT = 12;
/** Height of the sign and the keypad under the field. */
const CONTROLS_HEIGHT = 196;
/** Leaves room for the row markers on the left. */
const GROWN_BED = { centerX: 198, maxWidth: 306, maxScale: 1.8 };

/** A crop's center, size and rotation in degrees. */
export interface CropPose extends Point {
  size: number;
  rotation?: number;
}

export function getFieldFrame(sceneHeight: number): Frame {
  const height = FIELD_SIZE * clampValue(Math.floor(sceneHeight / 11.6), 43, 56);
  return { x: FIELD_LEFT, y: sceneHeight - CONTROLS_HEIGHT - height, width: FIELD_SIZE * CELL_WIDTH, height };
}

/** A bed always starts at the field's top left corner. */
export function getBedFrame(field: Frame, { rowCount, columnCount }: Bed): Frame {
  return { ...field, width: columnCount * CELL_WIDTH, height: (rowCount * field.height) / FIELD_SIZE };
}

/** A grown bed is enlarged to fill the field. */
export function getGrownBedFrame(field: Frame, bed: Bed): Frame {
  const { width, height } = getBedFrame(field, bed);
  const scale = Math.min(GROWN_BED.maxWidth / width, field.height / height, GROWN_BED.maxScale);
  return createCenteredFrame({ x: GROWN_BED.centerX, y: getCenter(field).y }, width * scale, height * scale);
}

/** `plantIndex` counts in reading order. */
export function getPlantPose(bedFrame: Frame, { rowCount, columnCount }: Bed, plantIndex: number): CropPose {
  const cellWidth = bedFrame.width / columnCount;
  const cellHeight = bedFrame.height / rowCount;
  return {
    x: bedFrame.x + ((plantIndex % columnCount) + 0.5) * cellWidth,
    y: bedFrame.y + (Math.floor(plantIndex / columnCount) + 0.36) * cellHeight,
    size: (cellWidth + cellHeight) / 2,
  };
}

/** Returns the bed whose bottom right cell is nearest to `point`. */
export function getBedAtPoint(field: Frame, point: Point): Bed {
  const countCells = (fraction: number): number =>
    clampValue(Math.ceil(fraction * FIELD_SIZE), 1, FIELD_SIZE);
  return {
    rowCount: countCells((point.y - field.y) / field.height),
    columnCount: countCells((point.x - field.x) / field.width),
  };
}
