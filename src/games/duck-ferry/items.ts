import { createRange } from '../../engine/arrays';
import { formatCount, formatList } from '../../engine/words';
import { formatMultiples } from '../kit/multiples';
import type { ItemContent, Step } from '../types';
import { EMPTY_MOVE, getParity, type OddEvenData, type OddEvenMove, type Parity } from './model';

type Content = ItemContent<OddEvenData, OddEvenMove>;

/** The bounds of a `load` item are this far apart, which leaves two right answers. */
export const LOAD_RANGE = 4;
const PARITY_REASONS: Record<Parity, string> = {
  odd: 'One duck has no partner',
  even: 'Every duck has a partner',
};

/** `valueIndex` becomes the step's `focus`: the flock or numbered duck that the step is about. */
function createStep(text: string, move: Partial<OddEvenMove>, valueIndex?: number): Step<OddEvenMove> {
  return { text, move: { ...EMPTY_MOVE, ...move }, focus: valueIndex?.toString() };
}

function explainParity(value: number): string {
  return `${PARITY_REASONS[getParity(value)]}, so ${value} is ${getParity(value)}.`;
}

export function formatSorting(values: readonly number[], docks: readonly Parity[]): string {
  return values.map((value, index) => `${value} ${docks[index]}`).join(', ');
}

export function createFlocksItem(values: number[], capacity: number): Content {
  const docks = values.map(getParity);
  const steps = values.flatMap((value, index) => {
    const pairCount = Math.floor(value / 2);
    const boardDucks = (count: number): number[][] =>
      values.map((size, flockIndex) => createRange(flockIndex === index ? count : size));
    return [
      createStep(
        `Pair up the ${index === 0 ? 'first' : 'next'} flock. Count by twos: ${formatMultiples(2, pairCount)}.`,
        { boardedDucks: boardDucks(2 * pairCount), docks: docks.slice(0, index) },
        index,
      ),
      createStep(
        explainParity(value),
        { boardedDucks: boardDucks(value), docks: docks.slice(0, index + 1) },
        index,
      ),
    ];
  });
  return {
    text: 'Pair up each flock.\nIs it odd or even?',
    summary: `Are groups of ${formatList(values.map(String))} odd or even?`,
    hint: 'Put the ducks in twos. Even means they all have partners. Odd means one is left over.',
    steps,
    answer: formatSorting(values, docks),
    mathKey: `flocks ${Math.min(...values)} ${Math.max(...values)}`,
    data: { task: 'flocks', values, capacity },
  };
}

export function createLoadItem(lowerBound: number, capacity: number): Content {
  const upperBound = lowerBound + LOAD_RANGE;
  const count = lowerBound + 1;
  const parity = getParity(count);
  return {
    text: `Load an ${parity} number\nbetween ${lowerBound} and ${upperBound}.`,
    spoken: `Load an ${parity} number of ducks, between ${lowerBound} and ${upperBound}.`,
    summary: `Make an ${parity} number between ${lowerBound} and ${upperBound}.`,
    hint: `Load more than ${formatCount(lowerBound, 'duck')} and fewer than ${upperBound}. In an ${parity} number, ${PARITY_REASONS[parity].toLowerCase()}.`,
    steps: [
      createStep(`Start with ${formatCount(lowerBound, 'duck')}. ${explainParity(lowerBound)}`, {
        boardedDucks: [createRange(lowerBound)],
      }),
      createStep(`Load one more. ${explainParity(count)}`, { boardedDucks: [createRange(count)] }),
      createStep(
        `Load two more. ${count + 2} is ${parity} too! Both are between ${lowerBound} and ${upperBound}.`,
        {
          boardedDucks: [createRange(count + 2)],
        },
      ),
    ],
    answer: `${count} or ${count + 2}`,
    mathKey: `load ${lowerBound}`,
    data: { task: 'load', parity, lowerBound, upperBound, capacity },
  };
}

export function createSplitItem(duckCount: number, isCountGiven: boolean): Content {
  const half = duckCount / 2;
  const equation = `${duckCount} = ${half} + ${half}`;
  return {
    text: isCountGiven
      ? `Share ${duckCount} ducks\nequally on two rafts.`
      : 'Count the ducks. Share\nthem equally on two rafts.',
    summary: `Write ${duckCount} as a sum of two equal numbers.`,
    hint: 'Think of your doubles. Which number plus itself gives every duck one seat?',
    steps: [
      createStep('Share fairly. Send one duck to each raft.', { seatCounts: [1, 1] }),
      createStep(`Keep going until no ducks are left. Each raft gets ${half}.`, {
        seatCounts: [half, half],
      }),
      createStep(`${equation}. An even number always splits into two equal parts.`, {
        seatCounts: [half, half],
      }),
    ],
    answer: equation,
    mathKey: `split ${duckCount}`,
    data: { task: 'split', duckCount, isCountGiven },
  };
}

function explainNumeral(value: number): string {
  const ones = value % 10;
  return ones === 0
    ? `${value} has 0 in the ones place. No duck is left over, so ${value} is even.`
    : `${value} has ${ones} in the ones place. ${explainParity(value)}`;
}

export function createNumeralsItem(values: number[]): Content {
  const docks = values.map(getParity);
  return {
    text: 'Odd or even? Send\neach duck to its dock.',
    summary: `Sort ${formatList(values.map(String))} into odd and even.`,
    hint: 'Tens always pair up. Look at the ones digit. Can that many ducks all find partners?',
    steps: [
      createStep('Every ten makes 5 pairs, with none left over. So only the ones digit matters.', {}),
      ...values.map((value, index) =>
        createStep(explainNumeral(value), { docks: docks.slice(0, index + 1) }, index),
      ),
    ],
    answer: formatSorting(values, docks),
    mathKey: `numerals ${[...values].sort().join()}`,
    timeLimitSeconds: 24,
    data: { task: 'numerals', values },
  };
}
