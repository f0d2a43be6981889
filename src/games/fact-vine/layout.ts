import { createCenteredFrame, getCenter, MESSAGE_CLEARANCE, type Frame, type Point } from '../kit/geometry';
import { canHoldPiece, listEmptySlots, type Leaf, type Piece, type SlotAddress, type SlotId } from './model';

export const LEAF_SIZE = { width: 306, height: 68 };
/** From the bottom of the scene to the foot of the stalk in the backdrop. */
const GROUND_HEIGHT = 150;
const MAX_LEAF_STRIDE = 124;
const SLOT_SIZE = 52;
const SLOT_CENTERS_X: Record<SlotId, number> = { first: 64, sign: 116, second: 168, result: 246 };
const MAX_DROP_DISTANCE = 56;

export function getGroundY(sceneHeight: number): number {
  return sceneHeight - GROUND_HEIGHT;
}

/** Leaf 0 is the lowest. */
export function getLeafFrame(leafIndex: number, leafCount: number, sceneHeight: number): Frame {
  const height = getGroundY(sceneHeight) - MESSAGE_CLEARANCE;
  const stride = Math.min(MAX_LEAF_STRIDE, height / leafCount);
  const centerY = MESSAGE_CLEARANCE + height / 2 + ((leafCount - 1) / 2 - leafIndex) * stride;
  return { x: 50, y: centerY - LEAF_SIZE.height / 2, ...LEAF_SIZE };
}

/** In the leaf's coordinates. */
export function getSlotFrame(slotId: SlotId): Frame {
  return createCenteredFrame({ x: SLOT_CENTERS_X[slotId], y: LEAF_SIZE.height / 2 }, SLOT_SIZE);
}

export function getSlotCenter(
  { leafIndex, slotId }: SlotAddress,
  leafCount: number,
  sceneHeight: number,
): Point {
  const leafFrame = getLeafFrame(leafIndex, leafCount, sceneHeight);
  const { x, y } = getCenter(getSlotFrame(slotId));
  return { x: leafFrame.x + x, y: leafFrame.y + y };
}

/** The slot nearest to `point` that can hold `piece` and is not filled in `givenLeaves`. */
export function findDropSlot(
  piece: Piece,
  point: Point,
  givenLeaves: Leaf[],
  sceneHeight: number,
): SlotAddress | undefined {
  const getDistance = (slot: SlotAddress): number => {
    const { x, y } = getSlotCenter(slot, givenLeaves.length, sceneHeight);
    return Math.hypot(x - point.x, y - point.y);
  };
  return listEmptySlots(givenLeaves)
    .filter((slot) => canHoldPiece(slot, piece) && getDistance(slot) <= MAX_DROP_DISTANCE)
    .sort((a, b) => getDistance(a) - getDistance(b))[0];
}
