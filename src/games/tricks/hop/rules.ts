import type { GameRules, ItemContent, ItemKind, Step } from '../../types';
import {
  createKind,
  createMove,
  createQuestion,
  createTrickRules,
  listIntegers,
  WITHIN_100_STANDARD,
  WITHIN_20_STANDARD,
  type TrickMove,
  type TrickSlip,
} from '../trickRules';
import {
  formatChange,
  getAnswer,
  getOvershoot,
  getPadValue,
  HOP_LENGTH,
  type HopAction,
  type HopData,
} from './model';

type HopMove = TrickMove<HopAction>;
type Range = [min: number, max: number];

/** The starting numbers of levels 1 to 4. */
const START_RANGES: Record<'addition' | 'subtraction', [Range, Range, Range, Range]> = {
  addition: [
    [2, 7],
    [4, 9],
    [12, 39],
    [42, 89],
  ],
  subtraction: [
    [11, 15],
    [12, 18],
    [21, 48],
    [51, 98],
  ],
};

function createSteps(data: HopData, expression: string): Step<HopMove>[] {
  const { start, change } = data;
  const amount = Math.abs(change);
  const overshoot = getOvershoot(change);
  const landing = getPadValue(data, HOP_LENGTH);
  const answer = getAnswer(data);
  const phrases =
    change > 0
      ? {
          hop: `Hop up 10.\n${start} + 10`,
          verb: 'added',
          correction: `Step back ${overshoot}.\n${landing} − ${overshoot}`,
        }
      : {
          hop: `Hop down 10.\n${start} − 10`,
          verb: 'took away',
          correction: `Give ${overshoot} back.\n${landing} + ${overshoot}`,
        };
  const corrections = Array<HopAction>(overshoot).fill(change > 0 ? 'subtract-one' : 'add-one');
  return [
    {
      text: `Start at ${start}. Tens are easy, and ${amount} is just ${overshoot} less than 10.`,
      move: createMove([]),
      focus: 'strip',
    },
    { text: `${phrases.hop} = ${landing}.`, move: createMove(['hop']), focus: 'hop' },
    {
      text: `We ${phrases.verb} 10, not ${amount}. That is ${overshoot} too many!`,
      move: createMove(['hop']),
      focus: 'overshoot',
    },
    {
      text: `${phrases.correction} = ${answer}, so ${expression} = ${answer}.`,
      move: createMove(['hop', ...corrections], answer),
      focus: 'answer',
    },
  ];
}

function createContent(data: HopData, expression: string): ItemContent<HopData, HopMove> {
  const overshoot = getOvershoot(data.change);
  return {
    ...createQuestion(expression, getAnswer(data)),
    hint:
      data.change > 0
        ? `Add 10 instead, then step back ${overshoot}.`
        : `Take away 10 instead, then give ${overshoot} back.`,
    steps: createSteps(data, expression),
    data,
  };
}

function createSlips(change: number): Record<string, TrickSlip<HopData>> {
  const amount = Math.abs(change);
  const overshoot = getOvershoot(change);
  const correction =
    change > 0
      ? `Adding 10 adds too many, so take ${overshoot} away.`
      : `Taking 10 takes too many, so give ${overshoot} back.`;
  const activity = `${change > 0 ? 'Add 10 beans to' : 'Take 10 beans from'} a pile, then say "Oops, I meant ${amount}!" Let your child fix the pile and explain why.`;
  return {
    'wrong-way': {
      hint: `You stepped the wrong way! ${correction}`,
      description: 'Adjusting in the wrong direction after the ten',
      activity,
      listAnswers: (data) => [getPadValue(data, HOP_LENGTH + overshoot)],
    },
    'no-step': {
      hint: `You hopped 10 and stopped. ${correction}`,
      description: 'Using ten without adjusting afterward',
      activity,
      listAnswers: (data) => [getPadValue(data, HOP_LENGTH)],
    },
    'wrong-step-count': {
      hint: `Right way! Now check your steps: ${amount} is ${overshoot} away from 10.`,
      description: 'Mixing up the adjustments for 8 and 9',
      activity,
      listAnswers: (data) => [getPadValue(data, amount === 9 ? 8 : 9)],
    },
  };
}

/** The rules for adding `change` (9, 8, −9 or −8) by a hop of ten and a correction. */
export function createHopRules(change: number): GameRules<HopData, HopMove> {
  const [first, second, third, fourth] = START_RANGES[change > 0 ? 'addition' : 'subtraction'];

  // The trick saves work only when the ones cross a ten.
  const crossesTen = (start: number): boolean => {
    const ones = start % 10;
    return ones !== 0 && (ones + change > 10 || ones + change < 0);
  };
  const listStarts = (range: Range): number[] => listIntegers(...range).filter(crossesTen);
  const createHopKind = (id: string, standard: string, range: Range): ItemKind<HopData, HopMove> =>
    createKind(id, standard, listStarts(range), (start) =>
      createContent({ start, change }, `${start} ${formatChange(change)}`),
    );
  const turnaroundKind = createKind('turnaround', WITHIN_100_STANDARD, listStarts(fourth), (start) =>
    createContent({ start, change }, `${change} + ${start}`),
  );

  return createTrickRules({
    levels: [
      { objective: 'Hop 10, then fix it.', kinds: [createHopKind('small', WITHIN_20_STANDARD, first)] },
      {
        objective: 'Use the trick up to 20.',
        kinds: [createHopKind('within-20', WITHIN_20_STANDARD, second)],
      },
      {
        objective: 'Use the trick up to 50.',
        kinds: [createHopKind('within-50', WITHIN_100_STANDARD, third)],
      },
      {
        objective: 'Use the trick up to 100.',
        kinds: [
          createHopKind('within-100', WITHIN_100_STANDARD, fourth),
          ...(change > 0 ? [turnaroundKind] : []),
        ],
      },
    ],
    slips: createSlips(change),
    getAnswer,
  });
}
