import { createRange, getElement } from '../../engine/arrays';
import { clampValue, MESSAGE_CLEARANCE, SCENE_WIDTH, type Frame, type Point } from '../kit/geometry';
import { MAX_RAFT_SEATS, SMALL_CAPACITY, type Parity } from './model';

/** A duck's center and size. */
export interface DuckPose extends Point {
  size: number;
}

/** The scene's bands from top to bottom: boats or rafts, open water, then controls. */
export interface HarborLayout {
  fleetTop: number;
  pond: Frame;
  controlsTop: number;
}

const FLEET_HEIGHT = 138;
const CONTROLS_HEIGHT = 134;
const BOAT_ASPECT_RATIO = 56 / 108;
const DOCK_WIDTH = 140;
const MAX_MOORED_SIZE = 64;
const RAFT_LEFT = 44;
const RAFT_ROW_HEIGHT = 64;
const RAFT_SEAT_WIDTH = 30;

// `stride` is coprime with the slot count, so the ducks scatter over distinct slots and form no visible pairs.
const SMALL_GRID = { boatsPerRow: 3, boatWidth: 108, pondColumnCount: 4, stride: 5, duckSize: 56 };
const LARGE_GRID = { boatsPerRow: 5, boatWidth: 68, pondColumnCount: 7, stride: 8, duckSize: 46 };
const POND_ROW_COUNT = 3;

function getGrid(capacity: number): typeof SMALL_GRID {
  return capacity === SMALL_CAPACITY ? SMALL_GRID : LARGE_GRID;
}

export function getHarborLayout(sceneHeight: number): HarborLayout {
  const fleetTop = MESSAGE_CLEARANCE + 2 + Math.max(0, sceneHeight - 500) * 0.68;
  const controlsTop = sceneHeight - CONTROLS_HEIGHT;
  const pondTop = fleetTop + FLEET_HEIGHT;
  return { fleetTop, controlsTop, pond: { x: 8, y: pondTop, width: 344, height: controlsTop - pondTop } };
}

export function getBoatFrame({ fleetTop }: HarborLayout, capacity: number, boatIndex: number): Frame {
  const { boatsPerRow, boatWidth } = getGrid(capacity);
  const row = Math.floor(boatIndex / boatsPerRow);
  const rowLength = Math.min(boatsPerRow, capacity / 2 - row * boatsPerRow);
  const centerX = SCENE_WIDTH / 2 + ((boatIndex % boatsPerRow) - (rowLength - 1) / 2) * boatWidth * 1.05;
  const height = boatWidth * BOAT_ASPECT_RATIO;
  return { x: centerX - boatWidth / 2, y: fleetTop + 40 + row * 67 - height / 2, width: boatWidth, height };
}

export function getBoatSeatPose(harbor: HarborLayout, capacity: number, seatIndex: number): DuckPose {
  const { x, y, width } = getBoatFrame(harbor, capacity, Math.floor(seatIndex / 2));
  return { x: x + width * (seatIndex % 2 === 0 ? 0.3 : 0.7), y: y + width * 0.09, size: width * 0.46 };
}

export function getPondPose({ pond }: HarborLayout, capacity: number, duckIndex: number): DuckPose {
  const { pondColumnCount, stride, duckSize } = getGrid(capacity);
  const slot = ((duckIndex + 1) * stride) % (pondColumnCount * POND_ROW_COUNT);
  const row = Math.floor(slot / pondColumnCount);
  const column = (slot % pondColumnCount) + (row % 2) * 0.4;
  return {
    x: pond.x + ((column + 0.5) * pond.width) / (pondColumnCount + 0.4),
    y: pond.y + ((row + 0.5) * pond.height) / POND_ROW_COUNT + ((slot % pondColumnCount) % 2) * 8 - 6,
    size: duckSize,
  };
}

/** Lines the flock up in two rows, as a support for halving it. */
export function getLineUpPose({ pond }: HarborLayout, duckCount: number, duckIndex: number): DuckPose {
  const column = Math.floor(duckIndex / 2) - (duckCount / 2 - 1) / 2;
  return {
    x: SCENE_WIDTH / 2 + column * 34,
    y: pond.y + pond.height / 2 + (duckIndex % 2 === 0 ? -22 : 22),
    size: 38,
  };
}

export function getRaftRowFrame({ fleetTop }: HarborLayout, raftIndex: number): Frame {
  return { x: 0, y: fleetTop + 4 + raftIndex * RAFT_ROW_HEIGHT, width: SCENE_WIDTH, height: RAFT_ROW_HEIGHT };
}

export function getRaftFrame(harbor: HarborLayout, raftIndex: number, seatCount: number): Frame {
  return {
    x: RAFT_LEFT,
    y: getRaftRowFrame(harbor, raftIndex).y + 10,
    width: seatCount * RAFT_SEAT_WIDTH,
    height: 48,
  };
}

export function getSeatCountAtPoint({ x }: Point): number {
  return clampValue(Math.ceil((x - RAFT_LEFT) / RAFT_SEAT_WIDTH), 0, MAX_RAFT_SEATS);
}

/** The seats of both rafts in boarding order, which alternates between the rafts. */
export function listRaftSeatPoses(harbor: HarborLayout, seatCounts: readonly number[]): DuckPose[] {
  return createRange(MAX_RAFT_SEATS).flatMap((column) =>
    seatCounts.flatMap((seatCount, raftIndex) => {
      const { x, y } = getRaftFrame(harbor, raftIndex, seatCount);
      return column < seatCount ? [{ x: x + (column + 0.5) * RAFT_SEAT_WIDTH, y: y + 14, size: 35 }] : [];
    }),
  );
}

export function getDockFrame({ controlsTop }: HarborLayout, parity: Parity): Frame {
  return {
    x: parity === 'odd' ? 6 : SCENE_WIDTH - DOCK_WIDTH - 6,
    y: controlsTop + 46,
    width: DOCK_WIDTH,
    height: 82,
  };
}

/** Where the value at `valueIndex` waits, centered with the others at its dock. */
export function getMooringPose(harbor: HarborLayout, docks: readonly Parity[], valueIndex: number): DuckPose {
  const parity = getElement(docks, valueIndex);
  const countAtDock = (parities: readonly Parity[]): number =>
    parities.filter((other) => other === parity).length;
  const { x, y, width } = getDockFrame(harbor, parity);
  const spacing = width / countAtDock(docks);
  const size = Math.min(MAX_MOORED_SIZE, spacing * 1.28);
  return { x: x + (countAtDock(docks.slice(0, valueIndex)) + 0.5) * spacing, y: y - size * 0.36, size };
}
