import { createRange, sumValues } from '../../engine/arrays';

/** Distance between the left edges of neighbouring ten-frames, in cells. */
export const FRAME_STRIDE = 5.5;

/** An SVG path with a circle in each of `cellIndices`. Cells 10 to 19 are in a second frame to the right. */
export function createDotPath(cellIndices: number[], cellSize: number, radius: number): string {
  return cellIndices
    .map((index) => {
      const x = (Math.floor(index / 10) * FRAME_STRIDE + (index % 5) + 0.5) * cellSize;
      const y = (Math.floor((index % 10) / 5) + 0.5) * cellSize;
      return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
    })
    .join('');
}

export interface Lamps {
  /** Per addend, the cells that it lights. */
  litCells: number[][];
  /** Cells past `total`, up to the end of the second frame. */
  surplusCells: number[];
}

export function computeLamps(addends: number[], total: number): Lamps {
  return {
    litCells: addends.map((addend, index) =>
      createRange(addend, sumValues(addends.slice(0, index))).filter((cell) => cell < total),
    ),
    surplusCells: createRange(Math.min(20, sumValues(addends))).slice(total),
  };
}
