import { getElement } from '../../engine/arrays';
import type { Verdict } from '../types';
import { formatSorting } from './items';
import {
  findMissortedIndex,
  getParity,
  type FlocksData,
  type LoadData,
  type NumeralsData,
  type OddEvenData,
  type OddEvenMove,
  type Parity,
  type SplitData,
} from './model';

const SORTING_PROMPTS = {
  flocks: 'Tap the ducks, or sweep over them, until they are all on the ferry.',
  numerals: 'Swipe the front duck toward a dock, or tap the dock.',
};

function findSortingSlipId({ task, values }: FlocksData | NumeralsData, docks: Parity[]): string | undefined {
  const tensDigits = values.map((value) => Math.floor(value / 10));
  if (task === 'numerals' && findMissortedIndex(tensDigits, docks) < 0) return 'reads-tens-digit';
  if (values.every((value, index) => getParity(value) !== docks[index])) return 'names-swapped';
  return undefined;
}

function judgeSorting(data: FlocksData | NumeralsData, { docks }: OddEvenMove): Verdict {
  const { task, values } = data;
  if (docks.length < values.length) return { outcome: 'incomplete', prompt: SORTING_PROMPTS[task] };
  if (findMissortedIndex(values, docks) < 0) return { outcome: 'right' };
  return {
    outcome: 'wrong',
    childAnswer: formatSorting(values, docks),
    slipId: findSortingSlipId(data, docks),
  };
}

function judgeLoad({ parity, lowerBound, upperBound }: LoadData, { boardedDucks }: OddEvenMove): Verdict {
  const count = getElement(boardedDucks, 0).length;
  if (count === 0) return { outcome: 'incomplete', prompt: 'Tap some ducks to load them first.' };
  const childAnswer = String(count);
  if (count < lowerBound || count > upperBound) return { outcome: 'wrong', childAnswer };
  return getParity(count) === parity
    ? { outcome: 'right' }
    : { outcome: 'wrong', childAnswer, slipId: 'names-swapped' };
}

function judgeSplit({ duckCount }: SplitData, { seatCounts: [upper, lower] }: OddEvenMove): Verdict {
  if (upper === 0 || lower === 0)
    return { outcome: 'incomplete', prompt: 'Slide across both rafts to give them seats first.' };
  const childAnswer = `${upper} + ${lower}`;
  if (upper !== lower) return { outcome: 'wrong', childAnswer, slipId: 'unequal-addends' };
  if (upper + lower === duckCount) return { outcome: 'right' };
  return { outcome: 'wrong', childAnswer, slipId: upper === duckCount ? 'doubles-total' : undefined };
}

export function judgeMove(data: OddEvenData, move: OddEvenMove): Verdict {
  if (data.task === 'load') return judgeLoad(data, move);
  if (data.task === 'split') return judgeSplit(data, move);
  return judgeSorting(data, move);
}
