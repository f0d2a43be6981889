import { getElement, sumValues } from '../../../engine/arrays';
import { PLACES, splitIntoBlocks, type BlockCounts, type Place } from '../../kit/baseTen';
import { addBlocks, fuseBlocks, type Trade } from '../trades';
import type { Problem, RegroupingMove } from './model';

/** The order in which the written method works. */
export const PLACES_FROM_ONES: readonly Place[] = [...PLACES].reverse();

export function computeResult({ operator, operands }: Problem): number {
  return operands.reduce((total, operand) => (operator === '+' ? total + operand : total - operand));
}

/** Returns each operand's digit in `place`. */
export function listColumnDigits({ operands }: Problem, place: Place): number[] {
  return operands.map((operand) => splitIntoBlocks(operand)[place]);
}

/** Returns the value of each column's trade: 10 for a carried ten, −100 for a borrowed hundred. */
export function listCarriedValues({ operator, operands }: Problem): number[] {
  return [10, 100]
    .map((modulus) => {
      const partialResult = computeResult({
        operator,
        operands: operands.map((operand) => operand % modulus),
      });
      return Math.floor(partialResult / modulus) * modulus;
    })
    .filter((value) => value !== 0);
}

export function createInitialMove({ operands }: Problem): RegroupingMove {
  return {
    blocks: splitIntoBlocks(getElement(operands, 0)),
    pendingLoads: operands.slice(1).map(splitIntoBlocks),
    digits: '',
    isKeypadRequested: false,
  };
}

/** Returns the block counts of the wagons that are queued at `place`. */
export function listPendingCounts({ pendingLoads }: RegroupingMove, place: Place): number[] {
  return pendingLoads.map((load) => load[place]).filter((count) => count > 0);
}

/** Brings or removes the next load of `place`. Sets `blockedPlace` instead when the site has too few blocks. */
export function transferLoad({ operator }: Problem, move: RegroupingMove, place: Place): RegroupingMove {
  const nextLoad = move.pendingLoads.find((load) => load[place] > 0);
  if (!nextLoad) return move;
  const blocks = addBlocks(move.blocks, place, operator === '+' ? nextLoad[place] : -nextLoad[place]);
  if (blocks[place] < 0) return { ...move, blockedPlace: place };
  const pendingLoads = move.pendingLoads.map((load) => (load === nextLoad ? { ...load, [place]: 0 } : load));
  return { ...move, blocks, pendingLoads, blockedPlace: undefined, lastTrade: undefined };
}

/** Replaces the site's blocks with the result of a trade. Null `blocks`, an impossible trade, change nothing. */
export function applyTrade(move: RegroupingMove, blocks: BlockCounts | null): RegroupingMove {
  if (!blocks) return move;
  const source = PLACES.find((place) => blocks[place] < move.blocks[place]);
  const target = PLACES.find((place) => blocks[place] > move.blocks[place]);
  return { ...move, blocks, blockedPlace: undefined, lastTrade: source && target && { source, target } };
}

/** Returns the nearest place above `place` that has a block to smash. */
export function findSmashSource(blocks: BlockCounts, place: Place): Place | undefined {
  return PLACES_FROM_ONES.slice(PLACES_FROM_ONES.indexOf(place) + 1).find((larger) => blocks[larger] > 0);
}

/** Returns the trade that the written method would make next. */
export function findNeededTrade(
  { operator }: Problem,
  move: RegroupingMove,
): { trade: Trade; place: Place } | undefined {
  if (operator === '+') {
    const place = PLACES_FROM_ONES.find((candidate) => fuseBlocks(move.blocks, candidate));
    return place && { trade: 'fuse', place };
  }
  const shortPlace = PLACES_FROM_ONES.find(
    (candidate) => sumValues(listPendingCounts(move, candidate)) > move.blocks[candidate],
  );
  const place = shortPlace && findSmashSource(move.blocks, shortPlace);
  return place && { trade: 'smash', place };
}

/** Returns what the written method notes above each column for the trades so far: a carry, or a regrouped digit. */
export function getColumnMarks(problem: Problem, move: RegroupingMove): Partial<BlockCounts> {
  const marks: Partial<BlockCounts> = {};
  let carry = 0;
  for (const place of PLACES_FROM_ONES) {
    const [topDigit = 0, ...otherDigits] = listColumnDigits(problem, place);
    const transferredCount = sumValues(otherDigits) - sumValues(listPendingCounts(move, place));
    if (problem.operator === '+') {
      if (carry > 0) marks[place] = carry;
      carry = (carry + topDigit + transferredCount - move.blocks[place]) / 10;
    } else if (move.blocks[place] + transferredCount !== topDigit) {
      marks[place] = move.blocks[place] + transferredCount;
    }
  }
  return marks;
}

/** Returns the smallest place in which `answer` differs from the result. */
export function findWrongPlace(problem: Problem, answer: number): Place | undefined {
  const expected = splitIntoBlocks(computeResult(problem));
  const actual = splitIntoBlocks(answer);
  return PLACES_FROM_ONES.find((place) => actual[place] !== expected[place]);
}
