import { createRange, getElement } from '../../engine/arrays';
import type { Step } from '../types';
import type { Operator, StoryMove } from './model';
import { applyOperator, createEmptyMove, formatSentence, listRunningTotals } from './sentence';
import type { Story } from './situations';

function formatFact(left: number, operator: Operator, right: number): string {
  return `${left} ${operator} ${right} = ${applyOperator(left, operator, right)}`;
}

/** Explains a calculation by a mental strategy: tens and then ones, or a stop at the nearest ten. */
function describeCalculation(left: number, operator: Operator, right: number): string {
  const formatJumps = (firstJump: number): string =>
    `${formatFact(left, operator, firstJump)}. Then ${formatFact(applyOperator(left, operator, firstJump), operator, right - firstJump)}.`;
  if (right > 10 && right % 10 > 0) return `Do the tens first: ${formatJumps(right - (right % 10))}`;
  const distanceToTen = operator === '+' ? 10 - (left % 10) : left % 10;
  if (right < 10 && distanceToTen > 0 && distanceToTen < right)
    return `Split ${right} to stop at a ten: ${formatJumps(distanceToTen)}`;
  return `Count ${operator === '+' ? 'on' : 'back'}${right >= 10 ? ' by tens' : ''} from ${left}: ${formatFact(left, operator, right)}.`;
}

/** Returns two lines: how to go about it, and the calculation that reaches the answer. */
function describeMethod({ quantities, operators }: Story): [string, string] {
  const values = quantities.map(({ value }) => value);
  const [first = 0, second = 0, third = 0] = values;
  const givens = quantities.filter(({ isUnknown }) => !isUnknown).map(({ value }) => value);
  if (operators.length === 2) {
    const subtotal = getElement(listRunningTotals(values, operators), 0);
    return [
      `Do the first step: ${formatFact(first, getElement(operators, 0), second)}. We are not done yet!`,
      `Keep going from ${subtotal}: ${formatFact(subtotal, getElement(operators, 1), third)}.`,
    ];
  }
  if (givens.length === 1)
    return [
      `Choose a part that is less than ${third}. Let's take ${first}.`,
      `The other part is the rest: ${formatFact(third, '−', first)}.`,
    ];

  const [larger, smaller] = [Math.max(...givens), Math.min(...givens)];
  return larger === Math.max(...values)
    ? [
        `The mystery is one part of ${larger}. Take away the other part: ${larger} − ${smaller}.`,
        describeCalculation(larger, '−', smaller),
      ]
    : [
        `The mystery is the whole long bar. Add its two parts: ${larger} + ${smaller}.`,
        describeCalculation(larger, '+', smaller),
      ];
}

/** Draws the story, writes its sentence, calculates, and has the puppets check. */
export function listSteps(story: Story, conclusion: string): Step<StoryMove>[] {
  const emptyMove = createEmptyMove(story);
  const builtMove = { ...emptyMove, terms: createRange(story.quantities.length), operators: story.operators };
  const entries = Object.fromEntries(
    story.quantities.flatMap(({ value, isUnknown }, index) => (isUnknown ? [[index, String(value)]] : [])),
  );
  const solvedMove = { ...builtMove, entries };
  const [plan, calculation] = describeMethod(story);
  return [
    { text: story.analysis, move: emptyMove, focus: 'bar-model' },
    {
      text: `Tell the story with cards:\n${formatSentence(story, builtMove)}`,
      move: builtMove,
      focus: 'sentence',
    },
    { text: plan, move: builtMove, focus: 'bar-model' },
    { text: calculation, move: solvedMove, focus: 'sentence' },
    {
      text: `Act it out: ${formatSentence(story, solvedMove)}. ${conclusion}`,
      move: solvedMove,
      focus: 'performance',
    },
  ];
}
