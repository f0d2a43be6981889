import { createRange } from '../../engine/arrays';
import { formatCount } from '../../engine/words';

/** The field has this many rows and this many columns. */
export const FIELD_SIZE = 5;
export const CROPS = ['carrots', 'pumpkins', 'tomatoes', 'cabbages'] as const;

export type Crop = (typeof CROPS)[number];

export interface Bed {
  rowCount: number;
  columnCount: number;
}

export interface ArraysData {
  /**
   * `plant`: plant `bed` and key in its total. `write-sum`: plant `bed`, then write it as equal addends
   * with their total. `arrange`: plant a given total.
   */
  task: 'plant' | 'write-sum' | 'arrange';
  bed: Bed;
  crop: Crop;
  /** True when the question names rows or columns, so that the transposed bed is wrong. */
  isOrientationFixed: boolean;
  /** Shows the multiplication beside the sum. */
  showsProduct: boolean;
  /** The seed packet pictures `bed`, because the question does not describe it. */
  showsPlan?: boolean;
}

export interface ArraysMove {
  bed: Bed;
  /** True once planting is finished. */
  isGrown: boolean;
  addends: number[];
  /** True once the equals sign follows `addends`. */
  isSumClosed: boolean;
  digits: string;
}

export const EMPTY_MOVE: ArraysMove = {
  bed: { rowCount: 0, columnCount: 0 },
  isGrown: false,
  addends: [],
  isSumClosed: false,
  digits: '',
};

export function countPlants({ rowCount, columnCount }: Bed): number {
  return rowCount * columnCount;
}

export function isSameBed(first: Bed, second: Bed): boolean {
  return first.rowCount === second.rowCount && first.columnCount === second.columnCount;
}

export function listRowAddends({ rowCount, columnCount }: Bed): number[] {
  return createRange(rowCount).map(() => columnCount);
}

export function formatSum(bed: Bed): string {
  return listRowAddends(bed).join(' + ');
}

export function formatProduct({ rowCount, columnCount }: Bed): string {
  return `${rowCount} × ${columnCount}`;
}

export function formatBed({ rowCount, columnCount }: Bed): string {
  return `${formatCount(rowCount, 'row')} of ${columnCount}`;
}
