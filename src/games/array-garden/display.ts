import type { SceneProps } from '../types';
import { matchesBed } from './judge';
import {
  countPlants,
  formatBed,
  formatProduct,
  formatSum,
  type ArraysData,
  type ArraysMove,
  type Bed,
} from './model';

export type DisplayState = Pick<SceneProps<ArraysData, ArraysMove>, 'item' | 'move' | 'phase' | 'focus'>;

/** A bed that differs from the one asked for stays in the ground, since filling the crate would look right. */
export function isHarvested({ item: { data }, move, phase, focus }: DisplayState): boolean {
  if (phase === 'wrong') return data.task === 'arrange' || matchesBed(data, move.bed);
  return phase === 'right' || focus === 'totals';
}

/** The crate has as many slots as the child keyed in, or as the question gave. */
export function countCrateSlots({ item: { data }, move }: DisplayState): number {
  return data.task === 'arrange' ? countPlants(data.bed) : Number(move.digits);
}

/** The number on the marker beside a row: its running total, its length, or null for no marker. */
export function getRowMarker({ item, move, phase, focus }: DisplayState, rowIndex: number): number | null {
  const { columnCount } = move.bed;
  if (!move.isGrown) return null;
  if (phase === 'right' || focus === 'totals') return (rowIndex + 1) * columnCount;
  return item.hasSupport || phase === 'wrong' || phase === 'solution' ? columnCount : null;
}

export function formatSignText({ item, move, phase, focus }: DisplayState): string {
  const { task, showsProduct } = item.data;
  const { bed, addends, isSumClosed, digits } = move;
  // A wrong bed can still have a true equation, which must not appear beside the sign's cross.
  if (!move.isGrown || (phase === 'wrong' && !matchesBed(item.data, bed))) return formatBed(bed);
  if (task === 'write-sum') return `${addends.join(' + ')}${isSumClosed ? ` = ${digits || '?'}` : ''}`;

  const showsSum =
    showsProduct || item.hasSupport || phase === 'right' || focus === 'rows' || focus === 'totals';
  return [
    ...(showsProduct ? [formatProduct(bed)] : []),
    ...(showsSum && bed.rowCount > 1 ? [formatSum(bed)] : []),
    task === 'arrange' ? countPlants(bed) : digits || '?',
  ].join(' = ');
}

export function describeGarden(bed: Bed): string {
  return `Garden: ${bed.rowCount === 0 ? 'empty' : formatBed(bed)}`;
}
