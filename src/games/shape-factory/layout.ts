import { clampValue, SCENE_WIDTH, type Frame, type Point } from '../kit/geometry';
import { PEGS_PER_SIDE } from './band';
import { PIECE_COUNT } from './model';

export const SLOT_SIZE = SCENE_WIDTH / PIECE_COUNT;
export const PEG_SPACING = 62;
export const BOARD_SIZE = PEGS_PER_SIDE * PEG_SPACING;
const BIN_GAP = 4;
const MAX_BIN_WIDTH = 160;

export function getBeltFrame(sceneHeight: number): Frame {
  return { x: 0, y: sceneHeight - 410, width: SCENE_WIDTH, height: SLOT_SIZE + 26 };
}

/** At a `distance` of 0 every piece is in view. A piece that leaves on the right re-enters on the left. */
export function getPieceLeft(pieceIndex: number, distance: number): number {
  'worklet';
  return (((pieceIndex + 1) * SLOT_SIZE + distance) % (SCENE_WIDTH + SLOT_SIZE)) - SLOT_SIZE;
}

export function getBinFrame(sceneHeight: number, binIndex: number, binCount: number): Frame {
  const pitch = Math.min(MAX_BIN_WIDTH, (SCENE_WIDTH - BIN_GAP) / binCount);
  const x = (SCENE_WIDTH - pitch * binCount + BIN_GAP) / 2 + binIndex * pitch;
  return { x, y: sceneHeight - 272, width: pitch - BIN_GAP, height: 178 };
}

export function getBoardFrame(sceneHeight: number): Frame {
  return { x: (SCENE_WIDTH - BOARD_SIZE) / 2, y: sceneHeight - 408, width: BOARD_SIZE, height: BOARD_SIZE };
}

/** Relative to the board's top left corner. */
export function getPegCenter({ x, y }: Point): Point {
  return { x: (x + 0.5) * PEG_SPACING, y: (y + 0.5) * PEG_SPACING };
}

/** `point` is relative to the board's top left corner. */
export function findNearestPeg(point: Point): Point {
  const snapOffset = (offset: number): number =>
    clampValue(Math.floor(offset / PEG_SPACING), 0, PEGS_PER_SIDE - 1);
  return { x: snapOffset(point.x), y: snapOffset(point.y) };
}
