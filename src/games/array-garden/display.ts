import type { SceneProps } from '../types';
import { matchesBed } from './judge';
import { countPlants, formatBed, formatProduct, formatSum, type ArraysData, type ArraysMove } from './model';

export type DisplayState = Pick<SceneProps<ArraysData, ArraysMove>, 'item' | 'move' | 'phase' | 'focus'>;

function isHarvested({ phase, focus }: DisplayState): boolean {
  return phase === 'right' || phase === 'wrong' || focus === 'totals';
}

/** Only as many plants ripen as the child counted, so a total that is too low leaves sprouts behind. */
export function countRipePlants(state: DisplayState): number {
  if (!isHarvested(state)) return 0;
  const plantCount = countPlants(state.move.bed);
  return state.item.data.task === 'arrange' ? plantCount : Math.min(plantCount, Number(state.move.digits));
}

/** The number on the marker beside a row: its running total, its length, or null for no marker. */
export function getRowMarker({ item, move, phase, focus }: DisplayState, rowIndex: number): number | null {
  const { rowCount, columnCount } = move.bed;
  if (rowIndex >= rowCount) return null;
  if (phase === 'right' || focus === 'totals') return (rowIndex + 1) * columnCount;
  return item.hasSupport || phase === 'wrong' || phase === 'solution' ? columnCount : null;
}

export function formatSignText(state: DisplayState): string {
  const { item, move, phase, focus } = state;
  const { task, showsProduct } = item.data;
  const { bed, addends, isSumClosed, digits } = move;
  if (task === 'write-sum') return `${addends.join(' + ')}${isSumClosed ? ` = ${digits || '?'}` : ''}`;
  if (countPlants(bed) === 0) return digits;
  // A wrong bed can still have a true equation, which must not appear beside the sign's cross.
  if (phase === 'wrong' && !matchesBed(item.data, bed)) return formatBed(bed);
  if (phase === 'wrong' && Number(digits) > countPlants(bed)) return `${digits} ${item.data.crop}: too many`;
  if (task === 'arrange' && !isHarvested(state)) return formatBed(bed);

  const showsSum =
    showsProduct || item.hasSupport || phase === 'right' || focus === 'rows' || focus === 'totals';
  return [
    ...(showsProduct ? [formatProduct(bed)] : []),
    ...(showsSum && bed.rowCount > 1 ? [formatSum(bed)] : []),
    task === 'arrange' ? countPlants(bed) : digits || '?',
  ].join(' = ');
}
