import { formatCount } from '../../../engine/words';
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

const CARTON_ACTIVITY =
  'Cut an egg carton to ten cups and put a bean in 8. Hand over 5 more beans: fill the carton, then count what is left.';

function getNextTen(value: number): number {
  return getTensValue(value) + 10;
}

/** Pairs whose ones cross a ten, and whose larger addend is the nearer to its next ten. Smallest sum first. */
function listAddends(minLarger: number, maxLarger: number, maxSmaller = 8): Addends[] {
  return listIntegers(minLarger, maxLarger)
    .flatMap((larger) => listIntegers(2, maxSmaller).map((smaller): Addends => [larger, smaller]))
    .filter(([larger, smaller]) => smaller < larger % 10 && larger + smaller > getNextTen(larger))
    .sort((a, b) => a[0] + a[1] - (b[0] + b[1]));
}

function createContent(addends: Addends, expression = addends.join(' + ')): ItemContent<RaftData, RaftMove> {
  const [larger, smaller] = addends;
  const nextTen = getNextTen(larger);
  const gap = nextTen - larger;
  const rest = smaller - gap;
  const sum = larger + smaller;
  const actions = Array<RaftAction>(gap).fill('send-up');
  return {
    ...createQuestion(expression, sum),
    hint: `Fill the top raft to make ${nextTen}. Then add what is left.`,
    steps: [
      {
        text: `The top raft has ${formatCount(gap, 'empty spot')}. So ${larger} needs ${gap} more to make ${nextTen}.`,
        move: createMove([]),
        focus: 'gap',
      },
      {
        text: `Split ${smaller} into ${gap} and ${rest}. Slide ${gap} up to make ${nextTen}.`,
        move: createMove(actions),
        focus: 'top',
      },
      {
        text: `They only changed seats!\n${expression} is the same as ${nextTen} + ${rest}.`,
        move: createMove(actions),
        focus: 'bottom',
      },
      {
        text: `${nextTen} + ${rest} = ${sum}.\nSo ${expression} = ${sum}.`,
        move: createMove(actions, sum),
        focus: 'answer',
      },
    ],
    data: { trick: 'make-10', addends },
  };
}

function createTurnaroundContent([larger, smaller]: Addends): ItemContent<RaftData, RaftMove> {
  return createContent([larger, smaller], `${smaller} + ${larger}`);
}

export const rules = createTrickRules<RaftData, RaftAction>({
  levels: [
    {
      objective: 'Make 10 from 8 or 9.',
      kinds: [createKind('small', WITHIN_20_STANDARD, listAddends(8, 9, 5), createContent)],
    },
    {
      objective: 'Make 10, then add the rest.',
      kinds: [createKind('within-20', WITHIN_20_STANDARD, listAddends(7, 9), createContent)],
    },
    {
      objective: 'Make the next ten, up to 50.',
      kinds: [createKind('within-50', WITHIN_100_STANDARD, listAddends(16, 39), createContent)],
    },
    {
      objective: 'Make the next ten, up to 100.',
      kinds: [
        createKind('within-100', WITHIN_100_STANDARD, listAddends(46, 89), createContent),
        createKind('turnaround', WITHIN_100_STANDARD, listAddends(46, 89), createTurnaroundContent),
      ],
    },
  ],
  slips: {
    'counted-twice': {
      hint: 'You counted some twice! After you fill the ten, add only what is left.',
      description: 'Making a ten without taking that part from the other number',
      activity: CARTON_ACTIVITY,
      listAnswers: ({ addends: [larger, smaller] }) => [getNextTen(larger) + smaller],
    },
    'wrong-part': {
      hint: 'You added the part that fills the ten. Add the part that is left!',
      description: 'Adding the part that filled the ten instead of the rest',
      activity: CARTON_ACTIVITY,
      listAnswers: ({ addends: [larger] }) => [getNextTen(larger) + (getNextTen(larger) - larger)],
    },
    'lost-ten': LOST_TEN_SLIP,
  },
  getAnswer: getSum,
});
