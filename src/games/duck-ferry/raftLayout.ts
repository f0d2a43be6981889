import { createRange } from '../../engine/arrays';
import { clampValue, type Frame, type Point } from '../kit/geometry';
import type { DuckPose, RiverLayout } from './layout';
import { MAX_RAFT_SEATS } from './model';

/** A raft is a ten frame: two rows of five seats. */
export const SEATS_PER_ROW = 5;
export const RAFT_ROW_COUNT = MAX_RAFT_SEATS / SEATS_PER_ROW;
export const SEAT_SIZE = { width: 48, height: 45 };

export function getRaftFrame({ farShoreY }: RiverLayout, raftIndex: number): Frame {
  return {
    x: 4,
    y: farShoreY + 8 + raftIndex * 99,
    width: SEATS_PER_ROW * SEAT_SIZE.width,
    height: RAFT_ROW_COUNT * SEAT_SIZE.height,
  };
}

/** The seat nearest to `point` becomes the raft's last seat. */
export function getSeatCountAtPoint(raft: Frame, { x, y }: Point): number {
  const row = clampValue(Math.floor((y - raft.y) / SEAT_SIZE.height), 0, RAFT_ROW_COUNT - 1);
  return row * SEATS_PER_ROW + clampValue(Math.ceil((x - raft.x) / SEAT_SIZE.width), 1, SEATS_PER_ROW);
}

function getRaftSeatPose(raft: Frame, seatIndex: number): DuckPose {
  return {
    x: raft.x + ((seatIndex % SEATS_PER_ROW) + 0.5) * SEAT_SIZE.width,
    y: raft.y + (Math.floor(seatIndex / SEATS_PER_ROW) + 0.28) * SEAT_SIZE.height,
    size: 44,
  };
}

/** The seats of both rafts in boarding order, which alternates between the rafts. */
export function listRaftSeatPoses(river: RiverLayout, seatCounts: readonly number[]): DuckPose[] {
  return createRange(MAX_RAFT_SEATS).flatMap((seatIndex) =>
    seatCounts.flatMap((seatCount, raftIndex) =>
      seatIndex < seatCount ? [getRaftSeatPose(getRaftFrame(river, raftIndex), seatIndex)] : [],
    ),
  );
}
