import { createRange } from '../../engine/arrays';
import { formatCount } from '../../engine/words';
import type { Point } from '../kit/geometry';
import { isSamePoint } from '../kit/polygon';

export const MAX_ROW_COUNT = 4;
export const MAX_COLUMN_COUNT = 6;
/** Ropes can overshoot the largest floor, so that the limit is no clue. */
export const MAX_ROPED_COUNT = 8;

/** What shows the size of a floor that is not tiled yet. */
export type Marking = 'first-tiles' | 'ticks' | 'meters' | 'feet';

/** The floor's rows are aligned on the left. `rowLengths` lists their tile counts from top to bottom. */
export type AreaData = { rowLengths: number[] } & (
  | { task: 'cover' | 'partition' }
  | { task: 'order'; marking: Marking }
  | { task: 'design'; targetArea: number; isRectangleRequired: boolean }
);

export interface AreaMove {
  /** The tiled cells. A cell's x is its column index and its y is its row index. */
  tiles: Point[];
  /** The rows and columns that the child's ropes make. */
  rowCount: number;
  columnCount: number;
  digits: string;
}

export const EMPTY_MOVE: AreaMove = { tiles: [], rowCount: 1, columnCount: 1, digits: '' };

/** In reading order. */
export function listCells(rowLengths: number[]): Point[] {
  return rowLengths.flatMap((length, y) => createRange(length).map((x) => ({ x, y })));
}

export function includesCell(cells: Point[], cell: Point): boolean {
  return cells.some((other) => isSamePoint(other, cell));
}

export function getColumnCount(rowLengths: number[]): number {
  return Math.max(...rowLengths);
}

export function createRectangle(rowCount: number, columnCount: number): number[] {
  return createRange(rowCount).map(() => columnCount);
}

/** Returns the unit in which the floor's sides are labelled, if they are. */
export function getLengthUnit(data: AreaData): 'meters' | 'feet' | null {
  return data.task === 'order' && (data.marking === 'meters' || data.marking === 'feet')
    ? data.marking
    : null;
}

/** The tiles that are on the floor before any delivery: those given, and those of `move`. */
export function listLaidTiles(data: AreaData, move: AreaMove): Point[] {
  const cells = listCells(data.rowLengths);
  if (data.task === 'partition') return move.tiles.length > 0 ? move.tiles : cells.slice(0, 1);
  if (data.task !== 'order') return move.tiles;
  const isMarked = ({ x, y }: Point): boolean => data.marking === 'first-tiles' && (x === 0 || y === 0);
  return cells.filter((cell) => isMarked(cell) || includesCell(move.tiles, cell));
}

/** Returns "2 rows of 5, then 1 row of 3". */
export function describeRows(rowLengths: number[]): string {
  return [...new Set(rowLengths)]
    .map(
      (length) => `${formatCount(rowLengths.filter((other) => other === length).length, 'row')} of ${length}`,
    )
    .join(', then ');
}
