import { createRange } from '../../../engine/arrays';
import { splitIntoBlocks, type Place } from '../../kit/baseTen';
import type { Frame } from '../../kit/geometry';

export const PILE_SIZE = { width: 128, height: 70 };

const FLAT_OFFSET = { x: 2.6, y: 4.2 };
const ONES_PER_COLUMN = 5;

/** Lays out the blocks of `value` side by side, centred, all from squares of `unitSize`. Flats are listed back to front. */
export function layOutBlocks(value: number, unitSize: number): Record<Place, Frame[]> {
  const { hundreds, tens, ones } = splitIntoBlocks(value);
  const length = 10 * unitSize;
  const gap = unitSize / 2;
  const pitch = unitSize + gap;
  const flatsWidth = hundreds === 0 ? 0 : length + (hundreds - 1) * FLAT_OFFSET.x + 2 * gap;
  const rodsWidth = tens * pitch + gap;
  const left = (PILE_SIZE.width - flatsWidth - rodsWidth - Math.ceil(ones / ONES_PER_COLUMN) * pitch) / 2;
  const bottom = PILE_SIZE.height - 1;
  return {
    hundreds: createRange(hundreds)
      .reverse()
      .map((index) => ({
        x: left + index * FLAT_OFFSET.x,
        y: bottom - length - index * FLAT_OFFSET.y,
        width: length,
        height: length,
      })),
    tens: createRange(tens).map((index) => ({
      x: left + flatsWidth + index * pitch,
      y: bottom - length,
      width: unitSize,
      height: length,
    })),
    ones: createRange(ones).map((index) => ({
      x: left + flatsWidth + rodsWidth + Math.floor(index / ONES_PER_COLUMN) * pitch,
      y: bottom - unitSize - (index % ONES_PER_COLUMN) * pitch,
      width: unitSize,
      height: unitSize,
    })),
  };
}

export function getOutlinePath({ x, y, width, height }: Frame): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

export function getGridPath({ x, y, width, height }: Frame, unitSize: number): string {
  const listOffsets = (length: number): number[] =>
    createRange(Math.round(length / unitSize)).map((index) => index * unitSize);
  return [
    ...listOffsets(width).map((offset) => `M${x + offset} ${y}v${height}`),
    ...listOffsets(height).map((offset) => `M${x} ${y + offset}h${width}`),
  ].join('');
}
