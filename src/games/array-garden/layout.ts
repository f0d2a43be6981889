import { clampValue, type Frame, type Point } from '../kit/geometry';
import { FIELD_SIZE, type Bed } from './model';

export const CELL_WIDTH = 52;
const FIELD_LEFT = 60;
/** Height of the sign and the keypad under the field. */
const CONTROLS_HEIGHT = 196;

export function getFieldFrame(sceneHeight: number): Frame {
  const height = FIELD_SIZE * clampValue(Math.floor(sceneHeight / 11.6), 43, 56);
  return { x: FIELD_LEFT, y: sceneHeight - CONTROLS_HEIGHT - height, width: FIELD_SIZE * CELL_WIDTH, height };
}

/** A bed always starts at the field's top left corner. */
export function getBedFrame(field: Frame, { rowCount, columnCount }: Bed): Frame {
  return { ...field, width: columnCount * CELL_WIDTH, height: (rowCount * field.height) / FIELD_SIZE };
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
