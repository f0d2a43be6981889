import { createRange, getElement } from '../../../engine/arrays';
import { formatCount } from '../../../engine/words';
import type { ItemContent, ItemRequest, Step } from '../../types';
import {
  formatWeight,
  INITIAL_MOVE,
  PROP_NAMES,
  TOY_IDS,
  type Prop,
  type PropId,
  type Unit,
  type Weight,
  type WeightData,
  type WeightMove,
} from './model';

type Content = ItemContent<WeightData, WeightMove>;

const BLOCK: Weight = { amount: 1, unit: 'block' };
const SINGLE_PROP_SIZE = 100;
const PAIRED_PROP_SIZE = 62;
const BENCHMARKS = 'A raisin weighs about 1 gram. A big bottle of water weighs about 1 kilogram.';

// Two props in each class of weight: a few grams, hundreds of grams, a few kilograms, hundreds of kilograms.
const TYPICAL_WEIGHTS: (Weight & { id: PropId; comparison: string })[] = [
  { id: 'paperClip', amount: 1, unit: 'gram', comparison: 'is about as light as a raisin' },
  { id: 'pencil', amount: 5, unit: 'gram', comparison: 'is as light as a few raisins' },
  {
    id: 'apple',
    amount: 200,
    unit: 'gram',
    comparison: 'weighs as much as lots of raisins, but less than the bottle',
  },
  {
    id: 'soccerBall',
    amount: 400,
    unit: 'gram',
    comparison: 'weighs as much as lots of raisins, but less than the bottle',
  },
  { id: 'cat', amount: 4, unit: 'kilogram', comparison: 'weighs as much as a few big bottles' },
  {
    id: 'pineapple',
    amount: 2,
    unit: 'kilogram',
    comparison: 'is heavier than the bottle, but you can still lift it',
  },
  { id: 'zebra', amount: 300, unit: 'kilogram', comparison: 'is much too heavy for anyone to lift' },
  { id: 'horse', amount: 500, unit: 'kilogram', comparison: 'is much too heavy for anyone to lift' },
];

function repeatWeight(weight: Weight, count: number): Weight[] {
  return createRange(count).map(() => weight);
}

function createStep(text: string, weights: Weight[], focus?: string): Step<WeightMove> {
  return { text, move: { ...INITIAL_MOVE, weights }, focus };
}

/** Returns each of `amounts` in grams, then in kilograms. */
function listMetricWeights(amounts: number[]): Weight[] {
  const units: Unit[] = ['gram', 'kilogram'];
  return units.flatMap((unit) => amounts.map((amount) => ({ amount, unit })));
}

export function createMeasureItem({ random, isEasy }: ItemRequest): Content {
  const prop: Prop = {
    id: random.pickElement(TOY_IDS),
    amount: random.pickInteger(3, isEasy ? 6 : 10),
    unit: 'block',
    size: SINGLE_PROP_SIZE,
  };
  const name = PROP_NAMES[prop.id];
  return {
    text: `Add blocks until the\n${name} balances.`,
    summary: `Balance a ${name} with blocks on a moving seesaw.`,
    hint: 'Add one block at a time, and watch. Stop when the seesaw is flat.',
    steps: [
      createStep(`The ${name} is down, so it is heavier than 1 block.`, [BLOCK]),
      createStep(
        `With ${prop.amount - 1} blocks it is still down. Keep going.`,
        repeatWeight(BLOCK, prop.amount - 1),
      ),
      createStep(
        `Now it is flat! The ${name} weighs ${formatWeight(prop)}.`,
        repeatWeight(BLOCK, prop.amount),
        'pin',
      ),
    ],
    answer: formatWeight(prop),
    mathKey: `measure ${prop.id} ${prop.amount}`,
    data: { task: 'measure', props: [prop], rack: [BLOCK] },
  };
}

export function createTwoPropsItem({ random, isEasy }: ItemRequest): Content {
  const props = random
    .shuffleElements(TOY_IDS)
    .slice(0, 2)
    .map((id): Prop => {
      const amount = random.pickInteger(2, isEasy ? 4 : 7);
      return { id, amount, unit: 'block', size: PAIRED_PROP_SIZE, tag: String(amount) };
    });
  const [first, second] = [getElement(props, 0), getElement(props, 1)];
  const total = first.amount + second.amount;
  return {
    text: `The ${PROP_NAMES[first.id]} weighs ${formatWeight(first)}. The ${PROP_NAMES[second.id]} weighs ${second.amount}. Balance both.`,
    hint: 'Both things sit on one side. Load blocks for one of them, then for the other.',
    steps: [
      createStep(
        `Load ${formatWeight(first)} for the ${PROP_NAMES[first.id]}.`,
        repeatWeight(BLOCK, first.amount),
      ),
      createStep(`Load ${second.amount} more for the ${PROP_NAMES[second.id]}.`, repeatWeight(BLOCK, total)),
      createStep(
        `${first.amount} + ${second.amount} = ${total}. It balances!`,
        repeatWeight(BLOCK, total),
        'pin',
      ),
    ],
    answer: formatCount(total, 'block'),
    mathKey: `${first.amount} + ${second.amount}`,
    data: { task: 'balance', props, rack: [BLOCK] },
  };
}

export function createDifferenceItem({ random, isEasy }: ItemRequest): Content {
  const ids = random.shuffleElements(TOY_IDS);
  const knownAmount = random.pickInteger(5, isEasy ? 7 : 9);
  const difference = random.pickInteger(1, isEasy ? 2 : 3);
  const isHeavier = random.pickBoolean();
  const prop: Prop = {
    id: getElement(ids, 0),
    amount: knownAmount + (isHeavier ? difference : -difference),
    unit: 'block',
    size: SINGLE_PROP_SIZE,
  };
  const knownName = PROP_NAMES[getElement(ids, 1)];
  const expression = `${knownAmount} ${isHeavier ? '+' : '−'} ${difference}`;
  const blocks = repeatWeight(BLOCK, prop.amount);
  return {
    text: `A ${knownName} weighs ${knownAmount} blocks. This ${PROP_NAMES[prop.id]} is ${formatCount(difference, 'block')} ${isHeavier ? 'heavier' : 'lighter'}. Balance it.`,
    hint: `Start with the weight of the ${knownName}. Does this one need more blocks, or fewer?`,
    steps: [
      createStep(
        `Start with ${knownAmount} blocks, the same as the ${knownName}.`,
        repeatWeight(BLOCK, knownAmount),
      ),
      createStep(
        isHeavier
          ? `Heavier means more blocks. Add ${difference}.`
          : `Lighter means fewer blocks. Take ${difference} off.`,
        blocks,
      ),
      createStep(`${expression} = ${prop.amount}. It balances!`, blocks, 'pin'),
    ],
    answer: formatWeight(prop),
    mathKey: expression,
    data: { task: 'balance', props: [prop], rack: [BLOCK] },
  };
}

/** The rack holds `smallAmount` and `largeAmount` in both grams and kilograms. */
export function createMetricItem(
  id: PropId,
  weight: Weight,
  [smallAmount, largeAmount]: [number, number],
): Content {
  const { amount, unit } = weight;
  const remainder = amount % largeAmount;
  const largeWeights = repeatWeight({ amount: largeAmount, unit }, Math.floor(amount / largeAmount));
  const weights = [...largeWeights, ...repeatWeight({ amount: smallAmount, unit }, remainder / smallAmount)];
  return {
    text: `The ${PROP_NAMES[id]} weighs ${formatWeight(weight)}.\nBalance it.`,
    hint: 'Do you need grams or kilograms? Load the big weights first, and count on as you go.',
    steps: [
      createStep(
        `We need ${unit}s. Load the big weights first. That makes ${amount - remainder}.`,
        largeWeights,
      ),
      createStep(`Load ${remainder} more with the small weights.`, weights),
      createStep(
        `${amount - remainder} + ${remainder} = ${formatWeight(weight)}. It balances!`,
        weights,
        'pin',
      ),
    ],
    answer: formatWeight(weight),
    mathKey: formatWeight(weight),
    data: {
      task: 'balance',
      props: [{ id, ...weight, size: SINGLE_PROP_SIZE }],
      rack: listMetricWeights([smallAmount, largeAmount]),
    },
  };
}

export function createEstimateItem({ random }: ItemRequest): Content {
  const { comparison, ...prop } = random.pickElement(TYPICAL_WEIGHTS);
  const name = PROP_NAMES[prop.id];
  const leadingDigit = prop.amount < 100 ? prop.amount : prop.amount / 100;
  const rack = random.shuffleElements(listMetricWeights([leadingDigit, 100 * leadingDigit]));
  return {
    text: `About how heavy is a real ${name}? Load one weight.`,
    hint: BENCHMARKS,
    steps: [
      createStep(BENCHMARKS, []),
      createStep(`The ${name} ${comparison}.`, []),
      createStep(
        `So the best weight to pick is ${formatWeight(prop)}.`,
        [{ amount: prop.amount, unit: prop.unit }],
        'pin',
      ),
    ],
    answer: formatWeight(prop),
    choices: rack.map(formatWeight),
    mathKey: `estimate ${prop.id}`,
    data: { task: 'estimate', props: [{ ...prop, size: SINGLE_PROP_SIZE }], rack },
  };
}
