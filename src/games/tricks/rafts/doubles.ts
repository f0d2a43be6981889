import type { ItemContent, Step } from '../../types';
import {
  createKind,
  createMove,
  createQuestion,
  createTrickRules,
  listIntegers,
  WITHIN_100_STANDARD,
  WITHIN_20_STANDARD,
} from '../trickRules';
import { getSum, getTensValue, ROW_LENGTH, type RaftAction, type RaftData, type RaftMove } from './model';
import { LOST_TEN_SLIP } from './slips';

const UNTOUCHED: RaftMove = createMove([]);
const PAIRED: RaftMove = createMove(['pair-up']);

function createOnesSteps(ones: number): Step<RaftMove>[] {
  if (ones <= ROW_LENGTH) {
    const evenNumbers = listIntegers(1, ones).map((pairCount) => 2 * pairCount);
    return [
      {
        text: `Each raft has ${ones}, so every frog has a ladybug partner.`,
        move: UNTOUCHED,
        focus: 'first-rows',
      },
      { text: `Pair them up and count by twos: ${evenNumbers.join(', ')}.`, move: PAIRED, focus: 'top' },
    ];
  }
  const rest = ones - ROW_LENGTH;
  return [
    { text: `Each ${ones} is a row of 5 and ${rest} more.`, move: UNTOUCHED, focus: 'first-rows' },
    { text: 'Pair up the fives. They fill a raft!\n5 + 5 = 10.', move: PAIRED, focus: 'top' },
    {
      text: `A small double is left: ${rest} + ${rest} = ${2 * rest}. And 10 + ${2 * rest} = ${2 * ones}.`,
      move: PAIRED,
      focus: 'bottom',
    },
  ];
}

function getHint(addend: number): string {
  if (addend > 10) return 'Double the tens. Double the ones. Then put them together.';
  return addend > ROW_LENGTH
    ? 'Two fives make a ten. Then double what is left.'
    : 'Pair them up and count by twos.';
}

function createContent(addend: number): ItemContent<RaftData, RaftMove> {
  const tens = getTensValue(addend);
  const ones = addend % 10;
  const sum = 2 * addend;
  const tensStep = {
    text: `Double the tens first.\n${tens} + ${tens} = ${2 * tens}.`,
    move: UNTOUCHED,
    focus: 'tens',
  };
  const total = tens > 0 ? `${2 * tens} + ${2 * ones} = ${sum}.` : `Double ${addend} is ${sum}.`;
  return {
    ...createQuestion(`${addend} + ${addend}`, sum),
    hint: getHint(addend),
    steps: [
      ...(tens > 0 ? [tensStep] : []),
      ...createOnesSteps(ones),
      {
        text: `${total}\nSo ${addend} + ${addend} = ${sum}.`,
        move: createMove(PAIRED.actions, sum),
        focus: 'answer',
      },
    ],
    data: { trick: 'doubles', addends: [addend, addend] },
  };
}

const WITHOUT_NEW_TEN = listIntegers(11, 44).filter((addend) => addend % 10 >= 1 && addend % 10 <= 4);
const WITH_NEW_TEN = listIntegers(15, 49).filter((addend) => addend % 10 >= 5);

export const rules = createTrickRules<RaftData, RaftAction>({
  levels: [
    {
      objective: 'Double small numbers.',
      kinds: [createKind('small', WITHIN_20_STANDARD, listIntegers(2, 6), createContent)],
    },
    {
      objective: 'Double with two fives.',
      kinds: [createKind('within-20', WITHIN_20_STANDARD, listIntegers(6, 9), createContent)],
    },
    {
      objective: 'Double tens and ones.',
      kinds: [createKind('two-digit', WITHIN_100_STANDARD, WITHOUT_NEW_TEN, createContent)],
    },
    {
      objective: 'Double and make a new ten.',
      kinds: [createKind('new-ten', WITHIN_100_STANDARD, WITH_NEW_TEN, createContent)],
    },
  ],
  slips: {
    'half-doubled': {
      hint: 'You doubled only part of the number. Double the tens and the ones!',
      description: 'Doubling only the tens or only the ones',
      activity: 'Lay out 2 dimes and 3 pennies. Have your child match every coin, then count them all.',
      listAnswers: ({ addends: [addend] }) =>
        addend > 10 ? [addend + (addend % 10), addend + getTensValue(addend)] : [],
    },
    'lost-ten': LOST_TEN_SLIP,
    'odd-double': {
      hint: 'So close! In a double everyone has a partner, so the answer is always even.',
      description: 'Miscounting a double by one',
      activity: 'Make two matching rows of spoons, and count the pairs by twos.',
      listAnswers: (data) => [getSum(data) - 1, getSum(data) + 1],
    },
  },
  getAnswer: getSum,
});
