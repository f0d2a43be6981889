import type { Point } from '../kit/geometry';
import { includesCell, listCells, listLaidTiles, type AreaData, type AreaMove } from './model';

/** How a committed answer plays out: the truck unloads its cargo, one piece to a cell. */
export interface Delivery {
  /** Ducks where the child has laid the tiles already. */
  cargo: 'tiles' | 'ducks';
  /** The number that the child keyed in, or the area that a design must have. */
  cargoCount: number;
  /** The cells that the pool covers, in the order in which they are served. */
  cells: Point[];
  servedCells: Point[];
  unservedCells: Point[];
  spareCount: number;
}

export function planDelivery(data: AreaData, move: AreaMove): Delivery {
  const cargo = data.task === 'cover' || data.task === 'design' ? 'ducks' : 'tiles';
  const cargoCount = data.task === 'design' ? data.targetArea : Number(move.digits);
  const laidTiles = listLaidTiles(data, move);
  const bareCells = listCells(data.rowLengths).filter((cell) => !includesCell(laidTiles, cell));
  // The tiles that are given count towards the total, so they are served first.
  const cells = cargo === 'ducks' ? laidTiles : [...laidTiles, ...bareCells];
  return {
    cargo,
    cargoCount,
    cells,
    servedCells: cells.slice(0, cargoCount),
    unservedCells: cells
      .slice(cargoCount)
      .filter((cell) => cargo === 'ducks' || includesCell(bareCells, cell)),
    spareCount: Math.max(0, cargoCount - cells.length),
  };
}

/** Returns null when the cargo and the cells match one to one. */
export function describeMismatch({ task }: AreaData, { spareCount, unservedCells }: Delivery): string | null {
  if (spareCount > 0) return task === 'design' ? 'Pool too small!' : 'Too many!';
  if (unservedCells.length > 0) return task === 'design' ? 'Pool too big!' : 'Not enough!';
  return null;
}
