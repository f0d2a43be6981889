import { sumValues } from '../../engine/arrays';
import type { Verdict } from '../types';
import { countPlants, formatBed, isSameBed, type ArraysData, type ArraysMove, type Bed } from './model';

function transposeBed({ rowCount, columnCount }: Bed): Bed {
  return { rowCount: columnCount, columnCount: rowCount };
}

export function matchesBed({ task, bed, isOrientationFixed }: ArraysData, candidate: Bed): boolean {
  if (isOrientationFixed) return isSameBed(bed, candidate);
  if (task === 'arrange') return countPlants(bed) === countPlants(candidate);
  return isSameBed(bed, candidate) || isSameBed(transposeBed(bed), candidate);
}

function findBedSlipId({ task, bed }: ArraysData, planted: Bed): string | undefined {
  if (isSameBed(transposeBed(bed), planted)) return 'rows-columns-swapped';
  if (task === 'arrange' && planted.rowCount + planted.columnCount === countPlants(bed)) return 'adds-sides';
  return undefined;
}

function findTotalSlipId(bed: Bed, total: number): string | undefined {
  if (total === bed.rowCount + bed.columnCount) return 'adds-sides';
  if (Math.abs(total - countPlants(bed)) === bed.columnCount) return 'row-miscounted';
  return undefined;
}

function findIncompletePrompt({ task }: ArraysData, move: ArraysMove): string | undefined {
  if (countPlants(move.bed) === 0) return 'Drive the tractor across the field to plant your rows first.';
  if (task === 'write-sum' && move.addends.length === 0) return 'Tap a basket for each row first.';
  if (task !== 'arrange' && move.digits === '')
    return 'How many slots does the crate need? Tap the number keys.';
  return undefined;
}

/** A sum may add the rows or the columns. */
function matchesSum(data: ArraysData, addends: number[]): boolean {
  const unorientedData = { ...data, isOrientationFixed: false };
  return addends.every((addend) =>
    matchesBed(unorientedData, { rowCount: addends.length, columnCount: addend }),
  );
}

export function judgeMove(data: ArraysData, move: ArraysMove): Verdict {
  const { task, bed } = data;
  const prompt = findIncompletePrompt(data, move);
  if (prompt) return { outcome: 'incomplete', prompt };
  if (!matchesBed(data, move.bed))
    return { outcome: 'wrong', childAnswer: formatBed(move.bed), slipId: findBedSlipId(data, move.bed) };
  if (task === 'arrange') return { outcome: 'right' };

  const childAnswer = task === 'write-sum' ? `${move.addends.join(' + ')} = ${move.digits}` : move.digits;
  if (task === 'write-sum' && !matchesSum(data, move.addends))
    return { outcome: 'wrong', childAnswer, slipId: findTotalSlipId(bed, sumValues(move.addends)) };
  if (Number(move.digits) === countPlants(bed)) return { outcome: 'right' };
  return { outcome: 'wrong', childAnswer, slipId: findTotalSlipId(bed, Number(move.digits)) };
}
