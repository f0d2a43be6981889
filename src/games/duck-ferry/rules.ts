import { createRange } from '../../engine/arrays';
import type { GameRules, ItemKind, ItemRequest } from '../types';
import { createFlocksItem, createLoadItem, createNumeralsItem, createSplitItem, LOAD_RANGE } from './items';
import { judgeMove } from './judge';
import {
  EMPTY_MOVE,
  getParity,
  LARGE_CAPACITY,
  MAX_RAFT_SEATS,
  SMALL_CAPACITY,
  type OddEvenData,
  type OddEvenMove,
} from './model';

type Kind = ItemKind<OddEvenData, OddEvenMove>;

const STANDARDS = ['2.OA.3'];
/** An easy item stays this far below the level's largest flock. */
const EASY_REDUCTION = 2;

function listFlockKinds(minSize: number, capacity: number): Kind[] {
  const getMaxSize = (isEasy: boolean): number => (isEasy ? capacity - EASY_REDUCTION : capacity);
  return [
    {
      id: 'pair-flocks',
      standards: STANDARDS,
      generate: ({ random, isEasy }) => {
        const sizes = createRange(getMaxSize(isEasy) - minSize + 1, minSize);
        return createFlocksItem(random.shuffleElements(sizes).slice(0, 2), capacity);
      },
    },
    {
      id: 'load-ferry',
      standards: STANDARDS,
      generate: ({ random, isEasy }) =>
        createLoadItem(random.pickInteger(minSize - 2, getMaxSize(isEasy) - LOAD_RANGE), capacity),
    },
  ];
}

function createSplitKind(id: string, isCountGiven: boolean): Kind {
  return {
    id,
    standards: STANDARDS,
    generate: ({ random, isEasy }) =>
      createSplitItem(2 * random.pickInteger(2, isEasy ? 5 : MAX_RAFT_SEATS), isCountGiven),
  };
}

/** Picks four numerals. In two of them the tens digit has the other parity, which exposes reading the wrong digit. */
function pickNumerals({ random, isEasy }: ItemRequest): number[] {
  const candidates = random.shuffleElements(createRange(isEasy ? 30 : 91, 10));
  const isMisleading = (value: number): boolean => getParity(Math.floor(value / 10)) !== getParity(value);
  return random.shuffleElements([
    ...candidates.filter(isMisleading).slice(0, 2),
    ...candidates.filter((value) => !isMisleading(value)).slice(0, 2),
  ]);
}

export const rules: GameRules<OddEvenData, OddEvenMove> = {
  levels: [
    { objective: 'Pair up small flocks to find odd and even.', kinds: listFlockKinds(3, SMALL_CAPACITY) },
    { objective: 'Pair up big flocks of up to 20 ducks.', kinds: listFlockKinds(11, LARGE_CAPACITY) },
    {
      objective: 'Split even numbers into two equal parts.',
      kinds: [createSplitKind('split-number', true), createSplitKind('split-flock', false)],
    },
    {
      objective: 'Sort numbers to 100 into odd and even.',
      kinds: [
        {
          id: 'sort-numerals',
          standards: STANDARDS,
          generate: (request) => createNumeralsItem(pickNumerals(request)),
        },
      ],
    },
  ],
  slips: {
    'reads-tens-digit': {
      hint: 'You looked at the tens digit. Tens always pair up, so check the last digit: the ones.',
      description: 'Deciding odd or even from the tens digit',
      activity:
        'Count out 14 beans as a pile of ten and 4 more. Pair up the ten: none is left. Try 23. Which pile decides whether a bean is left over?',
    },
    'names-swapped': {
      hint: 'Odd and even got mixed up. Even means every duck has a partner. Odd has one odd duck out.',
      description: 'Mixing up odd and even',
      activity:
        'Grab a handful of spoons and pair them up. If one is left, call out "odd one out!" If not, call "even!" Add one spoon and play again.',
    },
    'unequal-addends': {
      hint: 'One raft has more seats than the other. Equal rafts have the same number.',
      description: 'Splitting an even number into unequal parts',
      activity:
        'Deal 12 crackers onto two plates, one and one. Count each plate and write 12 = 6 + 6. Then let your child predict 14 and 16 before dealing.',
    },
    'doubles-total': {
      hint: 'Each of your rafts could hold the whole flock! Share the ducks, so each raft takes half.',
      description: 'Doubling a number instead of splitting it in half',
      activity:
        'Put out 8 grapes and two bowls. Ask: can both bowls have 8? Share them fairly, then say it together: 8 is 4 plus 4.',
    },
  },
  createInitialMove: () => EMPTY_MOVE,
  createRetryMove: (_data, wrongMove) => ({ ...wrongMove, docks: [] }),
  judgeMove,
};
