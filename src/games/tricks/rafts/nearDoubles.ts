import type { ItemContent } from '../../types';
import {
  createKind,
  createMove,
  createQuestion,
  createTrickRules,
  listIntegers,
  WITHIN_100_STANDARD,
  WITHIN_20_STANDARD,
} from '../trickRules';
import { getSum, getTensValue, type RaftAction, type RaftData, type RaftMove } from './model';
import { LOST_TEN_SLIP } from './slips';

type Addends = RaftData['addends'];

const ROWS_ACTIVITY =
  'Line up 6 spoons beside 7 forks. Find the double, then ask what the fork without a partner does to the total.';

/** Consecutive numbers in both orders, where the smaller has one of `tensValues` and the given range of ones. */
function listAddends(tensValues: number[], minOnes: number, maxOnes: number): Addends[] {
  return tensValues
    .flatMap((tens) => listIntegers(tens + minOnes, tens + maxOnes))
    .flatMap((smaller): Addends[] => [
      [smaller, smaller + 1],
      [smaller + 1, smaller],
    ]);
}

function createContent(addends: Addends): ItemContent<RaftData, RaftMove> {
  const smaller = Math.min(...addends);
  const double = 2 * smaller;
  const sum = double + 1;
  const expression = addends.join(' + ');
  const partialSums = smaller > 10 ? ` = ${2 * getTensValue(smaller)} + ${2 * (smaller % 10)}` : '';
  return {
    ...createQuestion(expression, sum),
    hint: 'Double the smaller number, then add 1 more.',
    steps: [
      {
        text: `${smaller + 1} is just ${smaller} and 1 more. Let the extra one hop off.`,
        move: createMove(['set-aside']),
        focus: 'spare',
      },
      {
        text: `Now it is a double!\n${smaller} + ${smaller}${partialSums} = ${double}.`,
        move: createMove(['set-aside', 'pair-up']),
        focus: 'both',
      },
      {
        text: `The extra one hops back on.\n${double} + 1 = ${sum}. So ${expression} = ${sum}.`,
        move: createMove(['set-aside', 'pair-up', 'bring-back'], sum),
        focus: 'answer',
      },
    ],
    data: { trick: 'near-doubles', addends },
  };
}

const TENS_VALUES = [10, 20, 30, 40];

export const rules = createTrickRules<RaftData, RaftAction>({
  levels: [
    {
      objective: 'Find the hidden double.',
      kinds: [createKind('small', WITHIN_20_STANDARD, listAddends([0], 2, 5), createContent)],
    },
    {
      objective: 'Use near doubles up to 20.',
      kinds: [createKind('within-20', WITHIN_20_STANDARD, listAddends([0], 5, 8), createContent)],
    },
    {
      objective: 'Use near doubles with tens.',
      kinds: [createKind('two-digit', WITHIN_100_STANDARD, listAddends(TENS_VALUES, 1, 4), createContent)],
    },
    {
      objective: 'Use near doubles that make a new ten.',
      kinds: [createKind('new-ten', WITHIN_100_STANDARD, listAddends(TENS_VALUES, 5, 8), createContent)],
    },
  ],
  slips: {
    'wrong-way': {
      hint: 'You stepped the wrong way! The answer is 1 more than the smaller double.',
      description: 'Adjusting a double in the wrong direction',
      activity: ROWS_ACTIVITY,
      listAnswers: (data) => [getSum(data) - 2, getSum(data) + 2],
    },
    'no-step': {
      hint: 'You found a double! But one of these numbers has 1 more.',
      description: 'Using a double without adjusting afterward',
      activity: ROWS_ACTIVITY,
      listAnswers: (data) => [getSum(data) - 1, getSum(data) + 1],
    },
    'lost-ten': LOST_TEN_SLIP,
  },
  getAnswer: getSum,
});
