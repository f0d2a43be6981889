import { sumValues } from '../../../engine/arrays';
import type { GameRules, ItemKind, Verdict } from '../../types';
import { createItem } from './items';
import type { RegroupingData, RegroupingMove } from './model';
import { pickLongSum, pickProblem, type ProblemShape } from './problems';
import {
  computeResult,
  createInitialMove,
  findSmashSource,
  listCarriedValues,
  listColumnDigits,
} from './site';

type Kind = ItemKind<RegroupingData, RegroupingMove>;

function findSlipId(data: RegroupingData, answer: number): string | undefined {
  const joinColumns = (combineDigits: (digits: number[]) => number): number =>
    Number(data.places.map((place) => combineDigits(listColumnDigits(data, place))).join(''));
  const carriedValues = listCarriedValues(data);
  const isTradeUnrecorded = [...carriedValues, sumValues(carriedValues)].includes(
    computeResult(data) - answer,
  );
  if (data.operator === '+') {
    if (answer === joinColumns(sumValues)) return 'columns-joined';
    return isTradeUnrecorded ? 'carry-lost' : undefined;
  }
  if (answer === joinColumns((digits) => Math.max(...digits) - Math.min(...digits)))
    return 'smaller-from-larger';
  return isTradeUnrecorded ? 'borrow-lost' : undefined;
}

function getPrompt({ blocks, blockedPlace }: RegroupingMove): string {
  if (!blockedPlace) return 'Tap the number keys to give your answer.';
  const remedy = findSmashSource(blocks, blockedPlace)
    ? 'smash a bigger block with the hammer'
    : 'fuse smaller blocks with the magnet';
  return `When there are not enough ${blockedPlace}, ${remedy}.`;
}

/** The blocks are a tool: a right number counts however far the child took them. */
function judgeMove(data: RegroupingData, move: RegroupingMove): Verdict {
  if (move.digits === '') return { outcome: 'incomplete', prompt: getPrompt(move) };
  const answer = Number(move.digits);
  if (answer === computeResult(data)) return { outcome: 'right' };
  return { outcome: 'wrong', childAnswer: move.digits, slipId: findSlipId(data, answer) };
}

function defineKind(id: string, shape: ProblemShape): Kind {
  const standards = [shape.digitCount === 2 ? '2.NBT.5' : '2.NBT.7'];
  return { id, standards, generate: (request) => createItem(pickProblem(request, shape)) };
}

function defineLongSumKind(id: string, addendCount: number): Kind {
  return { id, standards: ['2.NBT.6'], generate: (request) => createItem(pickLongSum(request, addendCount)) };
}

export const rules: GameRules<RegroupingData, RegroupingMove> = {
  levels: [
    {
      objective: 'Add and take away tens and ones.',
      kinds: [
        defineKind('add', { operator: '+', digitCount: 2, tradeCount: 0 }),
        defineKind('subtract', { operator: '−', digitCount: 2, tradeCount: 0 }),
      ],
    },
    {
      objective: 'Fuse ten ones, or smash a ten.',
      kinds: [
        defineKind('add-one-trade', { operator: '+', digitCount: 2, tradeCount: 1 }),
        defineKind('subtract-one-trade', { operator: '−', digitCount: 2, tradeCount: 1 }),
      ],
    },
    {
      objective: 'Add three or four numbers.',
      kinds: [defineLongSumKind('three-addends', 3), defineLongSumKind('four-addends', 4)],
    },
    {
      objective: 'Add and subtract with hundreds.',
      kinds: [
        defineKind('add-one-trade', { operator: '+', digitCount: 3, tradeCount: 1 }),
        defineKind('add-two-trades', { operator: '+', digitCount: 3, tradeCount: 2 }),
        defineKind('subtract-one-trade', { operator: '−', digitCount: 3, tradeCount: 1 }),
        defineKind('subtract-two-trades', { operator: '−', digitCount: 3, tradeCount: 2 }),
        defineKind('subtract-across-zero', {
          operator: '−',
          digitCount: 3,
          tradeCount: 2,
          isAcrossZero: true,
        }),
      ],
    },
  ],
  slips: {
    'smaller-from-larger': {
      hint: 'You flipped two digits to subtract. When there are not enough to take away, smash a bigger block!',
      description: 'Taking the smaller digit from the larger instead of regrouping',
      activity:
        'Lay out 4 bundles of ten straws and 2 loose ones. Ask your child to hand you 17. Let them find that a bundle has to be opened.',
    },
    'borrow-lost': {
      hint: 'A smashed block is gone from its old place. Count that place again after you trade.',
      description: 'Regrouping a ten or a hundred but still counting it',
      activity:
        'Make 53 from dimes and pennies. Trade one dime for ten pennies. Ask how many dimes are left, and whether it is still 53 cents.',
    },
    'carry-lost': {
      hint: 'A block got lost! Ten small blocks fuse into a bigger one. Count that new block too.',
      description: 'Losing the carried ten or hundred',
      activity:
        'Make 28 and 15 with cups of ten beans and loose beans. Push them together, fill a new cup from the loose ones, and count the cups.',
    },
    'columns-joined': {
      hint: 'Each place holds just one digit. When a place has ten or more blocks, fuse them first!',
      description: 'Writing a two-digit column total in one place, as in 47 + 38 = 715',
      activity:
        'Put 3 bundles of ten straws on one plate and 14 loose straws on another. Is that 314? Bundle ten more, then count to check.',
    },
  },
  createInitialMove,
  createRetryMove: (_data, wrongMove) => ({ ...wrongMove, digits: '', isKeypadRequested: false }),
  judgeMove,
};
