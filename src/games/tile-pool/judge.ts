import { sumValues } from '../../engine/arrays';
import { formatCount } from '../../engine/words';
import type { Point } from '../kit/geometry';
import { getDistance } from '../kit/polygon';
import type { Verdict } from '../types';
import { getColumnCount, type AreaData, type AreaMove } from './model';

/** True when every tile can be reached from the first through shared sides. */
function areConnected(tiles: Point[]): boolean {
  const reachedTiles = new Set(tiles.slice(0, 1));
  // A Set's forEach also visits the elements that are added while it runs.
  reachedTiles.forEach((reached) => {
    for (const tile of tiles) if (getDistance(tile, reached) === 1) reachedTiles.add(tile);
  });
  return reachedTiles.size === tiles.length;
}

function judgeDesign(
  { targetArea, isRectangleRequired }: Extract<AreaData, { task: 'design' }>,
  tiles: Point[],
): Verdict {
  if (tiles.length === 0)
    return { outcome: 'incomplete', prompt: 'Sweep your finger over the sand to lay tiles.' };
  if (!areConnected(tiles))
    return { outcome: 'incomplete', prompt: 'Join all the tiles side to side, to make one pool.' };
  const rowCount = new Set(tiles.map(({ y }) => y)).size;
  const columnCount = new Set(tiles.map(({ x }) => x)).size;
  const isRectangle = rowCount * columnCount === tiles.length;
  const childAnswer = formatCount(tiles.length, 'tile');
  if (tiles.length !== targetArea) return { outcome: 'wrong', childAnswer };
  if (isRectangleRequired && !isRectangle)
    return { outcome: 'wrong', childAnswer: `${childAnswer} in uneven rows`, slipId: 'uneven-rows' };
  return { outcome: 'right' };
}

function findCountSlip({ task, rowLengths }: AreaData, count: number): string | undefined {
  const rowCount = rowLengths.length;
  const columnCount = getColumnCount(rowLengths);
  const perimeter = 2 * (rowCount + columnCount);
  const isRectangle = sumValues(rowLengths) === rowCount * columnCount;
  if (count === rowCount * columnCount) return 'counts-missing-corner';
  if (count === perimeter || (isRectangle && count === perimeter - 4)) return 'counts-edge';
  return task !== 'cover' && count === rowCount + columnCount ? 'adds-sides' : undefined;
}

export function judgeMove(data: AreaData, move: AreaMove): Verdict {
  if (data.task === 'design') return judgeDesign(data, move.tiles);
  const { task, rowLengths } = data;
  const { tiles, rowCount, columnCount, digits } = move;
  const area = sumValues(rowLengths);
  if (task === 'cover' && tiles.length < area)
    return { outcome: 'incomplete', prompt: 'Sweep tiles over the whole floor first. Leave no gaps!' };
  if (task === 'partition' && rowCount * columnCount === 1)
    return { outcome: 'incomplete', prompt: 'Swipe across and down the pool to add ropes first.' };
  if (digits === '')
    return {
      outcome: 'incomplete',
      prompt: `How many ${task === 'partition' ? 'squares' : 'tiles'} in all? Tap the number.`,
    };
  if (task === 'partition' && (rowCount !== rowLengths.length || columnCount !== getColumnCount(rowLengths)))
    return {
      outcome: 'wrong',
      childAnswer: `${formatCount(rowCount, 'row')} of ${columnCount}`,
      slipId: 'not-unit-squares',
    };
  if (Number(digits) === area) return { outcome: 'right' };
  return { outcome: 'wrong', childAnswer: digits, slipId: findCountSlip(data, Number(digits)) };
}
