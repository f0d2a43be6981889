import { getElement, sumValues } from '../../../engine/arrays';
import { formatList } from '../../../engine/words';
import type { SlipDefinition, Verdict } from '../../types';
import {
  findMisorderedPair,
  formatWeight,
  getSeatedPieces,
  getTotalGrams,
  PROP_NAMES,
  sumByUnit,
  type BalanceData,
  type HiddenData,
  type OrderData,
  type Weight,
  type WeightData,
  type WeightMove,
} from './model';

export const SLIPS: Record<string, SlipDefinition> = {
  'bigger-is-heavier': {
    hint: 'Big things can be light, and small things can be heavy! Let the seesaw tell you.',
    description: 'Assuming that the bigger thing is heavier',
    activity:
      'Have your child guess which is heavier, a roll of paper towels or a can of beans, then hold one in each hand.',
  },
  'higher-is-heavier': {
    hint: 'Watch the seesaw again. The heavier thing pushes its side down, and the lighter thing goes up.',
    description: 'Reading the higher side of a balance as the heavier one',
    activity:
      'Lay a ruler across a wooden spoon. Put a grape on one end and a lemon on the other. Which goes down, and why?',
  },
  'wrong-unit': {
    hint: 'Check the unit! A gram is very light. A kilogram is as heavy as 1000 grams.',
    description: 'Mixing up grams and kilograms',
    activity:
      'Hold a raisin (about a gram) and a liter of water (a kilogram). Then hunt for g and kg on food labels, and lift each package.',
  },
  'copies-the-total': {
    hint: 'That is the weight of a whole side. This gift does not sit alone!',
    description: 'Giving the weight of a whole side for one part of it',
    activity:
      'Put 9 beans on one plate. On another, put 4 beans and hide 5 under a cup. Say that the plates match. How many are hidden?',
  },
};

function isBalanced(data: WeightData, move: WeightMove): boolean {
  const { left, right } = getSeatedPieces(data, move);
  return getTotalGrams(left) === getTotalGrams(right);
}

function isAscending(values: number[]): boolean {
  return values.slice(1).every((value, index) => value > getElement(values, index));
}

function judgeOrder(data: OrderData, { podium, seats }: WeightMove): Verdict {
  if (seats.left === null || seats.right === null)
    return { outcome: 'incomplete', prompt: 'Tap two things to weigh them first.' };
  if (!findMisorderedPair(data, podium)) return { outcome: 'right' };
  const props = podium.map((index) => getElement(data.props, index));
  const verdict = {
    outcome: 'wrong',
    childAnswer: props.map(({ id }) => PROP_NAMES[id]).join(', '),
  } as const;
  if (isAscending(props.map(({ size }) => size))) return { ...verdict, slipId: 'bigger-is-heavier' };
  return isAscending(props.map(({ amount }) => -amount))
    ? { ...verdict, slipId: 'higher-is-heavier' }
    : verdict;
}

function judgeBalance(data: BalanceData, move: WeightMove): Verdict {
  if (move.weights.length === 0) return { outcome: 'incomplete', prompt: 'Load the empty seat first.' };
  if (isBalanced(data, move)) return { outcome: 'right' };
  const sumAmounts = (weights: Weight[]): number => sumValues(weights.map(({ amount }) => amount));
  return {
    outcome: 'wrong',
    childAnswer: formatList(sumByUnit(move.weights).map(formatWeight)),
    slipId: sumAmounts(move.weights) === sumAmounts(data.props) ? 'wrong-unit' : undefined,
  };
}

function judgeHidden(data: HiddenData, move: WeightMove): Verdict {
  if (move.digits === '') return { outcome: 'incomplete', prompt: 'Tap the number keys first.' };
  if (isBalanced(data, move)) return { outcome: 'right' };
  const amount = Number(move.digits);
  return {
    outcome: 'wrong',
    childAnswer: formatWeight({ amount, unit: data.unit }),
    slipId: amount === sumValues(data.rightAmounts) ? 'copies-the-total' : undefined,
  };
}

export function judgeMove(data: WeightData, move: WeightMove): Verdict {
  if (data.task === 'order') return judgeOrder(data, move);
  return data.task === 'hidden' ? judgeHidden(data, move) : judgeBalance(data, move);
}
