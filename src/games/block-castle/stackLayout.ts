import { createRange } from '../../engine/arrays';
import type { Place } from '../kit/baseTen';
import { STACK_HEIGHT, WIDE_BAY_WIDTH } from './layout';

/** From the bottom left of a bay's stack. */
interface BlockOffset {
  left: number;
  bottom: number;
}

interface StackLayout {
  unitSize: number;
  offsets: BlockOffset[];
}

/** Flats and rods share this size, so a rod is as long as a flat's side. */
const SMALL_UNIT_SIZE = 5;
/** Rods and cubes share this size on a site without hundreds. */
const LARGE_UNIT_SIZE = 13;
/** Beside flats, a cube is just large enough to count, so that it still looks much smaller than a rod. */
const SMALL_CUBE_SIZE = 8;
const FLAT_SIZE = 10 * SMALL_UNIT_SIZE;
const MARGIN = 4;
const CUBE_GAP = 6;

/** Flats lie in pairs. Rows overlap only when the bay is too short for them. */
function getFlatOffset(index: number, count: number): BlockOffset {
  const rowGapCount = Math.max(1, Math.ceil(count / 2) - 1);
  const rowPitch = Math.min(FLAT_SIZE + MARGIN, (STACK_HEIGHT - FLAT_SIZE - 3 * MARGIN) / rowGapCount);
  return {
    left: MARGIN + (index % 2) * (FLAT_SIZE + MARGIN),
    bottom: MARGIN + Math.floor(index / 2) * rowPitch,
  };
}

/** Rods and cubes group in fives, which a child can subitize. */
export function computeStackLayout(place: Place, count: number, bayWidth: number): StackLayout {
  const isLarge = bayWidth === WIDE_BAY_WIDTH && (place === 'ones' || count <= 10);
  const smallSize = place === 'ones' ? SMALL_CUBE_SIZE : SMALL_UNIT_SIZE;
  const unitSize = isLarge ? LARGE_UNIT_SIZE : smallSize;
  const cubePitch = unitSize + CUBE_GAP;
  const centerX = bayWidth / 2;
  const getOffset = (index: number): BlockOffset => {
    const fiveIndex = Math.floor(index / 5);
    const tenIndex = Math.floor(index / 10);
    if (place === 'hundreds') return getFlatOffset(index, count);
    if (place === 'ones')
      return {
        left: centerX + ((index % 5) - 2) * cubePitch - unitSize / 2,
        bottom: MARGIN + fiveIndex * cubePitch + tenIndex * 8,
      };
    if (isLarge) return { left: centerX - 78 + index * 15.2 + fiveIndex * 6, bottom: MARGIN };
    if (count <= 10) return { left: centerX - 39 + (index % 5) * 18, bottom: MARGIN + fiveIndex * 60 };
    return { left: centerX - 48 + (index % 10) * 9.5 + (fiveIndex % 2) * 6, bottom: MARGIN + tenIndex * 60 };
  };
  return {
    unitSize,
    offsets: createRange(count).map(getOffset),
  };
}
