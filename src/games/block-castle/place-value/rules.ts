import { getBlockValue, NO_BLOCKS, PLACES, splitIntoBlocks } from '../../kit/baseTen';
import type { GameRules, ItemRequest, Verdict } from '../../types';
import {
  createExpandedFormItem,
  createHundredsShortItem,
  createNumberNameItem,
  createNumeralItem,
  createOnesShortItem,
  createReadItem,
  createTenTensItem,
} from './items';
import type { PlaceValueData, PlaceValueMove } from './model';

function pickWithoutZeros({ random, isEasy }: ItemRequest, maxDigit = 9): number {
  const pickDigit = (): number => random.pickInteger(1, isEasy ? 4 : maxDigit);
  return getBlockValue({ hundreds: pickDigit(), tens: pickDigit(), ones: pickDigit() });
}

function pickWithZero(request: ItemRequest): number {
  const emptyPlace = request.random.pickElement(['tens', 'tens', 'ones']);
  return getBlockValue({ ...splitIntoBlocks(pickWithoutZeros(request)), [emptyPlace]: 0 });
}

function pickThreeDigits(request: ItemRequest): number {
  return request.random.pickBoolean() ? pickWithZero(request) : pickWithoutZeros(request);
}

function findSlipId(target: number, value: number): string | undefined {
  const sortDigits = (number: number): string => [...String(number)].sort().join('');
  if (
    String(target).replace('0', '') === String(value) ||
    String(target).replaceAll('0', '') === String(value)
  )
    return 'zero-dropped';
  if (sortDigits(target) === sortDigits(value)) return 'digits-swapped';
  return undefined;
}

function judgeMove(
  { task, target, requiresFusing }: PlaceValueData,
  { blocks, digits }: PlaceValueMove,
): Verdict {
  const value = task === 'read' ? Number(digits) : getBlockValue(blocks);
  if (task === 'read' && digits === '')
    return { outcome: 'incomplete', prompt: 'Tap the number keys first.' };
  if (task === 'build' && value === 0)
    return { outcome: 'incomplete', prompt: 'Bring some blocks to the building site first.' };
  if (requiresFusing && blocks.tens >= 10) return { outcome: 'incomplete', prompt: 'Fuse your tens first.' };
  if (value === target) return { outcome: 'right' };
  return { outcome: 'wrong', childAnswer: String(value), slipId: findSlipId(target, value) };
}

const BUILDING = ['2.NBT.1'];
const READING = ['2.NBT.1', '2.NBT.3'];

export const rules: GameRules<PlaceValueData, PlaceValueMove> = {
  levels: [
    {
      objective: 'Build numbers to 50 from tens and ones.',
      kinds: [
        {
          id: 'build',
          standards: BUILDING,
          generate: ({ random, isEasy }) => createNumeralItem(random.pickInteger(11, isEasy ? 25 : 50)),
        },
        {
          id: 'read',
          standards: READING,
          generate: ({ random, isEasy }) => createReadItem(random.pickInteger(11, isEasy ? 25 : 50)),
        },
      ],
    },
    {
      objective: 'Build numbers to 99, and make hundreds.',
      kinds: [
        {
          id: 'build',
          standards: BUILDING,
          generate: ({ random, isEasy }) => createNumeralItem(random.pickInteger(51, isEasy ? 65 : 99)),
        },
        {
          id: 'read',
          standards: READING,
          generate: ({ random, isEasy }) => createReadItem(random.pickInteger(51, isEasy ? 65 : 99)),
        },
        {
          id: 'ten-tens',
          standards: BUILDING,
          generate: ({ random, isEasy }) => createTenTensItem(10 * random.pickInteger(10, isEasy ? 13 : 15)),
        },
        {
          id: 'whole-hundreds',
          standards: BUILDING,
          generate: ({ random, isEasy }) => createNumeralItem(100 * random.pickInteger(2, isEasy ? 5 : 9)),
        },
      ],
    },
    {
      objective: 'Build numbers with three digits.',
      kinds: [
        {
          id: 'build',
          standards: BUILDING,
          generate: (request) => createNumeralItem(pickWithoutZeros(request)),
        },
        {
          id: 'build-with-zero',
          standards: BUILDING,
          generate: (request) => createNumeralItem(pickWithZero(request)),
        },
        { id: 'read', standards: READING, generate: (request) => createReadItem(pickThreeDigits(request)) },
      ],
    },
    {
      objective: 'Build from words and sums, even when blocks run out.',
      kinds: [
        {
          id: 'number-name',
          standards: READING,
          generate: (request) => createNumberNameItem(pickThreeDigits(request)),
        },
        {
          id: 'expanded-form',
          standards: READING,
          generate: (request) =>
            createExpandedFormItem(
              pickThreeDigits(request),
              request.isEasy ? PLACES : request.random.shuffleElements(PLACES),
            ),
        },
        {
          id: 'hundreds-short',
          standards: BUILDING,
          generate: (request) => createHundredsShortItem(pickWithoutZeros(request, 5)),
        },
        {
          id: 'ones-short',
          standards: BUILDING,
          generate: ({ random, isEasy }) =>
            createOnesShortItem(10 * random.pickInteger(10, isEasy ? 14 : 35) + random.pickInteger(4, 9)),
        },
      ],
    },
  ],
  slips: {
    'digits-swapped': {
      hint: 'Your digits traded places! The digit on the left counts the biggest blocks.',
      description: 'Swapping the digits of a number',
      activity:
        'Bundle dry spaghetti or straws into tens. Ask for 24, then 42. Which pile is bigger, and which digit tells you?',
    },
    'zero-dropped': {
      hint: 'A zero went missing! Zero holds an empty place, so the other digits stay in theirs.',
      description: 'Leaving out a zero that holds a place',
      activity:
        'Label three bowls hundreds, tens and ones. Put beans in only two. Have your child write one digit for every bowl, the empty one too.',
    },
  },
  createInitialMove: ({ task, target, supplyLimits }) => ({
    blocks: task === 'read' ? splitIntoBlocks(target) : NO_BLOCKS,
    supply: supplyLimits,
    digits: '',
  }),
  createRetryMove: (_data, wrongMove) => ({ ...wrongMove, digits: '' }),
  judgeMove,
};
