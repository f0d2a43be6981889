import { getElement } from '../../engine/arrays';
import type { Point } from '../kit/geometry';
import type { DuckPose } from './layout';
import { SMALL_CAPACITY } from './model';

export const FERRY_SIZE = { width: 352, height: 216 };

/** In the ferry's own coordinates. The ferry's art is drawn from it too. */
export interface DeckPlan {
  benchWidth: number;
  /** From the top deck, whose middle is the captain's, to the bottom one. */
  decks: { floorY: number; benchXs: number[] }[];
}

const SMALL_PLAN: DeckPlan = {
  benchWidth: 106,
  decks: [
    { floorY: 92, benchXs: [74, 278] },
    { floorY: 168, benchXs: [66, 176, 286] },
  ],
};
const LARGE_PLAN: DeckPlan = {
  benchWidth: 76,
  decks: [
    { floorY: 66, benchXs: [82, 270] },
    { floorY: 117, benchXs: [50, 134, 218, 302] },
    { floorY: 168, benchXs: [50, 134, 218, 302] },
  ],
};

export function getDeckPlan(capacity: number): DeckPlan {
  return capacity === SMALL_CAPACITY ? SMALL_PLAN : LARGE_PLAN;
}

/** The point on which each two-seat bench balances, in boarding order. */
export function listBenchPivots({ benchWidth, decks }: DeckPlan): Point[] {
  return decks.flatMap(({ floorY, benchXs }) => benchXs.map((x) => ({ x, y: floorY - benchWidth / 10 })));
}

export function getBenchSeatPose(plan: DeckPlan, seatIndex: number): DuckPose {
  const pivot = getElement(listBenchPivots(plan), Math.floor(seatIndex / 2));
  const size = plan.benchWidth * 0.52;
  return { x: pivot.x + (seatIndex % 2 === 0 ? -0.45 : 0.45) * size, y: pivot.y - size * 0.47, size };
}
