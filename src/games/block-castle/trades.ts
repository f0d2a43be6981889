import type { BlockCounts, Place } from '../kit/baseTen';

export type Trade = 'fuse' | 'smash';

/** The most blocks that one bay of the building site can show. */
export const BAY_CAPACITY: BlockCounts = { hundreds: 9, tens: 20, ones: 30 };

const LARGER_PLACE: Partial<Record<Place, Place>> = { ones: 'tens', tens: 'hundreds' };
const SMALLER_PLACE: Partial<Record<Place, Place>> = { hundreds: 'tens', tens: 'ones' };

export function addBlocks(blocks: BlockCounts, place: Place, count: number): BlockCounts {
  return { ...blocks, [place]: blocks[place] + count };
}

/** Trades ten blocks of `place` for one larger block. Returns null when the trade is impossible. */
export function fuseBlocks(blocks: BlockCounts, place: Place): BlockCounts | null {
  const target = LARGER_PLACE[place];
  if (!target || blocks[place] < 10 || blocks[target] >= BAY_CAPACITY[target]) return null;
  return addBlocks(addBlocks(blocks, place, -10), target, 1);
}

/** Trades one block of `place` for ten smaller blocks. Returns null when the trade is impossible. */
export function smashBlock(blocks: BlockCounts, place: Place): BlockCounts | null {
  const target = SMALLER_PLACE[place];
  if (!target || blocks[place] === 0 || blocks[target] + 10 > BAY_CAPACITY[target]) return null;
  return addBlocks(addBlocks(blocks, place, -1), target, 10);
}
