import { getElement } from '../../engine/arrays';
import { getCenter, SCENE_WIDTH, type Frame, type Point } from '../kit/geometry';
import { SMALL_CAPACITY, type Parity } from './model';

/** A duck's center and size. */
export interface DuckPose extends Point {
  size: number;
}

/** Measured from the scene's bottom edge, as the backdrop is. */
export interface RiverLayout {
  farShoreY: number;
  /** The part of the near bank on which ducks wait. */
  bank: Frame;
  sign: Frame;
  undoButton: Frame;
  sailButton: Frame;
}

const DOCK_SIZE = { width: 132, height: 66 };

// `stride` is coprime with the slot count, so the ducks scatter over distinct slots and form no visible pairs.
const SMALL_GRID = { rowCount: 3, columnCount: 4, stride: 5, duckSize: 54 };
const LARGE_GRID = { rowCount: 4, columnCount: 5, stride: 7, duckSize: 44 };

export function getRiverLayout(sceneHeight: number): RiverLayout {
  return {
    farShoreY: sceneHeight - 396,
    bank: { x: 4, y: sceneHeight - 152, width: 266, height: 148 },
    sign: { x: 58, y: sceneHeight - 197, width: 244, height: 44 },
    undoButton: { x: 284, y: sceneHeight - 146, width: 62, height: 52 },
    sailButton: { x: 274, y: sceneHeight - 88, width: 82, height: 84 },
  };
}

export function getBankPose({ bank }: RiverLayout, capacity: number, duckIndex: number): DuckPose {
  const { rowCount, columnCount, stride, duckSize } = capacity === SMALL_CAPACITY ? SMALL_GRID : LARGE_GRID;
  const slot = ((duckIndex + 1) * stride) % (columnCount * rowCount);
  const row = Math.floor(slot / columnCount);
  const column = (slot % columnCount) + (row % 2) * 0.5;
  return {
    x: bank.x + ((column + 0.5) * bank.width) / (columnCount + 0.5),
    y: bank.y + ((row + 0.5) * bank.height) / rowCount,
    size: duckSize,
  };
}

/** Lines the flock up in two equal groups, one above the other, as a support for halving it. */
export function getLineUpPose({ bank }: RiverLayout, duckIndex: number): DuckPose {
  const indexInGroup = Math.floor(duckIndex / 2);
  const row = Math.floor(indexInGroup / 5);
  return {
    x: bank.x + 26 + (indexInGroup % 5) * 48 + row * 22,
    y: bank.y + 22 + (duckIndex % 2) * 80 + row * 25,
    size: 42,
  };
}

export function getDockFrame({ farShoreY }: RiverLayout, parity: Parity): Frame {
  return { x: parity === 'odd' ? 4 : SCENE_WIDTH - DOCK_SIZE.width - 4, y: farShoreY - 22, ...DOCK_SIZE };
}

/** The center of a vessel that has crossed to the dock for `parity`, or to the middle pier without one. */
export function getLandingPoint(river: RiverLayout, parity?: Parity): Point {
  if (!parity) return { x: SCENE_WIDTH / 2, y: river.farShoreY + 48 };
  const inwardOffset = parity === 'odd' ? 26 : -26;
  return { x: getCenter(getDockFrame(river, parity)).x + inwardOffset, y: river.farShoreY + 92 };
}

/** Where the value at `valueIndex` floats: in a line that starts at the outer edge of its dock. */
export function getMooringPose(river: RiverLayout, docks: readonly Parity[], valueIndex: number): DuckPose {
  const parity = getElement(docks, valueIndex);
  const precedingCount = docks.slice(0, valueIndex).filter((other) => other === parity).length;
  const edgeDistance = 36 + precedingCount * 32;
  return {
    x: parity === 'odd' ? edgeDistance : SCENE_WIDTH - edgeDistance,
    y: river.farShoreY + 70 + (precedingCount % 2) * 47,
    size: 64,
  };
}
