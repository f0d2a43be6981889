import type { Frame } from '../../kit/geometry';
import { RAFT_CAPACITY, ROW_LENGTH, SPARE_SLOT } from './model';

const CELL_SIZE = 42;
const RAFT_PADDING = 6;
const RAFT_GAP = 6;
export const RAFT_WIDTH = ROW_LENGTH * CELL_SIZE + 2 * RAFT_PADDING;
export const RAFT_HEIGHT = 2 * CELL_SIZE + 2 * RAFT_PADDING;

export function getRaftFrame(raftIndex: number): Frame {
  return { x: 69, y: raftIndex * (RAFT_HEIGHT + RAFT_GAP), width: RAFT_WIDTH, height: RAFT_HEIGHT };
}

/** Relative to the raft. */
export function getCellFrame(cellIndex: number): Frame {
  return {
    x: RAFT_PADDING + (cellIndex % ROW_LENGTH) * CELL_SIZE,
    y: RAFT_PADDING + Math.floor(cellIndex / ROW_LENGTH) * CELL_SIZE,
    width: CELL_SIZE,
    height: CELL_SIZE,
  };
}

export function getSlotFrame(slot: number): Frame {
  if (slot === SPARE_SLOT) return { x: 304, y: 26, width: CELL_SIZE, height: CELL_SIZE };
  const raft = getRaftFrame(Math.floor(slot / RAFT_CAPACITY));
  const cell = getCellFrame(slot % RAFT_CAPACITY);
  return { ...cell, x: raft.x + cell.x, y: raft.y + cell.y };
}
