import { createRange } from '../../../engine/arrays';
import type { ItemContent, ItemRequest } from '../../types';
import {
  formatWeight,
  INITIAL_MOVE,
  type HiddenData,
  type Unit,
  type WeightData,
  type WeightMove,
} from './model';

type Content = ItemContent<WeightData, WeightMove>;

interface Explanation {
  summary: string;
  hint: string;
  observation: string;
  /** Evaluates to `amount`. */
  expression: string;
  amount: number;
}

function createHiddenItem(
  loads: Omit<HiddenData, 'task'>,
  { summary, hint, observation, expression, amount }: Explanation,
): Content {
  const answer = formatWeight({ amount, unit: loads.unit });
  const subject = loads.giftCount === 1 ? 'the gift' : 'each gift';
  const solution = { ...INITIAL_MOVE, digits: String(amount) };
  return {
    text: `Make it balance! How many ${loads.unit}s must ${subject} weigh?`,
    summary,
    hint,
    steps: [
      { text: `To balance, both sides must weigh the same. ${observation}`, move: INITIAL_MOVE },
      { text: `${expression} = ${amount}.`, move: solution },
      { text: `It balances when ${subject} weighs ${answer}.`, move: solution, focus: 'pin' },
    ],
    answer,
    mathKey: expression,
    data: { task: 'hidden', ...loads },
  };
}

/** Kilograms total under 100; grams are whole tens that total under 1000. */
function pickParts({ random, isEasy }: ItemRequest): { unit: Unit; first: number; second: number } {
  const unit = isEasy || random.pickBoolean() ? 'kilogram' : 'gram';
  const multiplier = unit === 'gram' ? 10 : 1;
  return {
    unit,
    first: multiplier * 5 * random.pickInteger(1, isEasy ? 2 : 8),
    second: multiplier * random.pickInteger(3, isEasy ? 9 : 30),
  };
}

export function createMissingPartItem(request: ItemRequest): Content {
  const { unit, first, second } = pickParts(request);
  const total = first + second;
  return createHiddenItem(
    { unit, giftCount: 1, leftAmounts: [first], rightAmounts: [total] },
    {
      summary: `A gift and ${first} ${unit}s balance ${total} ${unit}s. How heavy is the gift?`,
      hint: `The gift shares its side with ${first} ${unit}s. How much more does that side need?`,
      observation: `The gift and ${first} must make ${total}.`,
      expression: `${total} − ${first}`,
      amount: second,
    },
  );
}

export function createTotalItem(request: ItemRequest): Content {
  const { unit, first, second } = pickParts(request);
  return createHiddenItem(
    { unit, giftCount: 1, leftAmounts: [], rightAmounts: [first, second] },
    {
      summary: `A gift balances ${first} ${unit}s and ${second} ${unit}s. How heavy is it?`,
      hint: 'The gift must be as heavy as both weights together.',
      observation: 'Add the two weights.',
      expression: `${first} + ${second}`,
      amount: first + second,
    },
  );
}

function pickEqualParts({ random, isEasy }: ItemRequest): { count: number; part: number } {
  return {
    count: random.pickInteger(2, isEasy ? 3 : 4),
    part: random.pickElement(isEasy ? [2, 5, 10] : [2, 3, 4, 5, 6, 10]),
  };
}

export function createEqualWeightsItem(request: ItemRequest): Content {
  const { count, part } = pickEqualParts(request);
  return createHiddenItem(
    { unit: 'kilogram', giftCount: 1, leftAmounts: [], rightAmounts: createRange(count).map(() => part) },
    {
      summary: `A gift balances ${count} weights of ${part} kilograms each. How heavy is it?`,
      hint: `The weights are all the same. Skip count by ${part}, once for each weight.`,
      observation: `There are ${count} weights of ${part} kilograms.`,
      expression: `${count} × ${part}`,
      amount: count * part,
    },
  );
}

export function createEqualGiftsItem(request: ItemRequest): Content {
  const { count, part } = pickEqualParts(request);
  const total = count * part;
  return createHiddenItem(
    { unit: 'kilogram', giftCount: count, leftAmounts: [], rightAmounts: [total] },
    {
      summary: `${count} equal gifts balance ${total} kilograms. How heavy is each?`,
      hint: `The gifts all weigh the same. Share ${total} kilograms fairly among them.`,
      observation: `Split ${total} into ${count} equal parts.`,
      expression: `${total} ÷ ${count}`,
      amount: part,
    },
  );
}
