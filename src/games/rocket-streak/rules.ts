import { MAX_LEVEL } from '../../data/skills';
import type { GameRules, ItemContent, ItemKind, Verdict } from '../types';
import { ALL_TABLES, getFactKey, listNeighborProducts, pickFact, pickGates } from './facts';
import type { Fact, TimesTablesData, TimesTablesMove } from './model';
import { describeChart, selectStrategy } from './strategies';

type Kind = ItemKind<TimesTablesData, TimesTablesMove>;

const STANDARDS = ['3.OA.7'];
const EMPTY_MOVE: TimesTablesMove = { digits: '' };
const KEYED_TIME_LIMIT_SECONDS = 15;

/** A step's `focus` is the number of lit rows in the star chart. */
function createItem(
  fact: Fact,
  gates: number[],
  timeLimitSeconds: number,
): ItemContent<TimesTablesData, TimesTablesMove> {
  const [left, right] = fact;
  const answer = String(left * right);
  const { hint, chart, steps } = selectStrategy(fact);
  return {
    text: `${left} × ${right} = ?`,
    spoken: `What is ${left} × ${right}?`,
    hint,
    steps: [
      { text: describeChart(fact, chart), focus: '0', move: EMPTY_MOVE },
      ...steps.map(({ text, litRowCount }) => ({ text, focus: String(litRowCount), move: EMPTY_MOVE })),
      { text: `So ${left} × ${right} = ${answer}. Full speed ahead!`, move: { digits: answer } },
    ],
    answer,
    data: { fact, gates, chart },
    mathKey: getFactKey([Math.min(left, right), Math.max(left, right)]),
    factKey: getFactKey(fact),
    timeLimitSeconds,
  };
}

function createGateKind(table: number, timeLimitSeconds: number): Kind {
  return {
    id: `times-${table}`,
    standards: STANDARDS,
    generate: (request) => {
      const fact = pickFact([table], request);
      if (request.level === MAX_LEVEL) return createItem(fact, [], KEYED_TIME_LIMIT_SECONDS);
      const gates = pickGates(fact, request.random);
      return { ...createItem(fact, gates, timeLimitSeconds), choices: gates.map(String) };
    },
  };
}

function createKeyedKind(id: string, tables: readonly number[]): Kind {
  return {
    id,
    standards: STANDARDS,
    generate: (request) => createItem(pickFact(tables, request), [], KEYED_TIME_LIMIT_SECONDS),
  };
}

function findSlipId(fact: Fact, value: number): string | undefined {
  if (value === fact[0] + fact[1]) return 'adds-factors';
  if (listNeighborProducts(fact).includes(value)) return 'neighboring-fact';
  return undefined;
}

function judgeMove({ fact }: TimesTablesData, { digits }: TimesTablesMove): Verdict {
  if (digits === '')
    return { outcome: 'incomplete', prompt: 'The rocket needs your answer. Tap a number first.' };
  if (Number(digits) === fact[0] * fact[1]) return { outcome: 'right' };
  return { outcome: 'wrong', childAnswer: digits, slipId: findSlipId(fact, Number(digits)) };
}

export const rules: GameRules<TimesTablesData, TimesTablesMove> = {
  levels: [
    {
      objective: 'Steer through the gates with times 1, 2 and 10.',
      kinds: [1, 2, 10].map((table) => createGateKind(table, 20)),
    },
    {
      objective: 'Steer through the gates with times 5 and 3.',
      kinds: [5, 3].map((table) => createGateKind(table, 17)),
    },
    {
      objective: 'Steer through the gates with times 4 and 9.',
      kinds: [4, 9].map((table) => createGateKind(table, 15)),
    },
    {
      objective: 'Blast space rocks with times 6, 7, 8 and all the rest.',
      kinds: [
        ...[6, 7, 8].map((table) => createKeyedKind(`times-${table}`, [table])),
        createKeyedKind('any-fact', ALL_TABLES),
      ],
    },
  ],
  slips: {
    'adds-factors': {
      hint: 'You added the two numbers. Times means equal rows: one number counts the rows, and one fills each row.',
      description: 'Adding the two numbers instead of multiplying',
      activity:
        'Put 4 crackers on each of 3 plates. Beside them, lay out 3 crackers and 4 more. Ask which shows 3 × 4, which shows 3 + 4, and why one is bigger.',
    },
    'neighboring-fact': {
      hint: 'So close! That is the fact next door. You have one row too many or one too few.',
      description: 'Giving the answer to a neighboring fact, such as 6 × 6 for 6 × 7',
      activity:
        'Lay out 5 rows of 6 raisins and say the fact together. Add a row, or eat one, and ask for the new fact. How much did the total change?',
    },
  },
  commitsOnTimeout: true,
  createInitialMove: () => EMPTY_MOVE,
  judgeMove,
};
