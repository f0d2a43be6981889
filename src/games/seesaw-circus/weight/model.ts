import { createRange, getElement, sumValues } from '../../../engine/arrays';
import { formatCount } from '../../../engine/words';
import type { Side } from '../layout';

export const PROP_NAMES = {
  gift: 'gift',
  drum: 'drum',
  teddyBear: 'teddy bear',
  suitcase: 'suitcase',
  paperClip: 'paper clip',
  pencil: 'pencil',
  apple: 'apple',
  soccerBall: 'soccer ball',
  cat: 'cat',
  pineapple: 'pineapple',
  dog: 'dog',
  zebra: 'zebra',
  horse: 'horse',
} as const;

export type PropId = keyof typeof PROP_NAMES;
export type Unit = 'block' | 'gram' | 'kilogram';

/** Props whose weights a child cannot know without weighing them. */
export const TOY_IDS: PropId[] = ['gift', 'drum', 'teddyBear', 'suitcase'];

export interface Weight {
  amount: number;
  unit: Unit;
}

/** An object to weigh. */
export interface Prop extends Weight {
  id: PropId;
  /** Drawn size in scene units. It is unrelated to the weight. */
  size: number;
  /** The text on the prop's tag. */
  tag?: string;
}

export type Piece = Weight | Prop;

/** Weigh three props in pairs, then line them up from lightest to heaviest. */
export interface OrderData {
  task: 'order';
  props: Prop[];
}

/** Balance `props` with weights from `rack`. In `measure` the seesaw is unpinned; `estimate` allows one weight. */
export interface BalanceData {
  task: 'measure' | 'balance' | 'estimate';
  props: Prop[];
  rack: Weight[];
}

/** Key in the weight of each of `giftCount` equal gifts that, with `leftAmounts`, balance `rightAmounts`. */
export interface HiddenData {
  task: 'hidden';
  unit: Unit;
  giftCount: number;
  leftAmounts: number[];
  rightAmounts: number[];
}

export type WeightData = OrderData | BalanceData | HiddenData;

export interface WeightMove {
  /** `order`: prop indices on the podium, from left to right. */
  podium: number[];
  /** `order`: the index of the prop on each seat. */
  seats: Record<Side, number | null>;
  /** The weights taken from the rack. */
  weights: Weight[];
  digits: string;
}

export const INITIAL_MOVE: WeightMove = {
  podium: [0, 1, 2],
  seats: { left: null, right: null },
  weights: [],
  digits: '',
};

export const UNIT_SYMBOLS: Record<Unit, string> = { block: '', gram: 'g', kilogram: 'kg' };

const GRAMS_PER_UNIT: Record<Unit, number> = { block: 100, gram: 1, kilogram: 1000 };

export function getTotalGrams(weights: readonly Weight[]): number {
  return sumValues(weights.map(({ amount, unit }) => amount * GRAMS_PER_UNIT[unit]));
}

/** Returns "1 block" or "5 kilograms". */
export function formatWeight({ amount, unit }: Weight): string {
  return formatCount(amount, unit);
}

/** Returns one total for each unit among `weights`, the largest unit first. */
export function sumByUnit(weights: readonly Weight[]): Weight[] {
  const units: Unit[] = ['kilogram', 'block', 'gram'];
  return units
    .map((unit) => ({
      unit,
      amount: sumValues(weights.filter((weight) => weight.unit === unit).map(({ amount }) => amount)),
    }))
    .filter(({ amount }) => amount > 0);
}

/** Returns the first two neighbours on the podium that are out of order, as seats. */
export function findMisorderedPair({ props }: OrderData, podium: number[]): WeightMove['seats'] | undefined {
  return podium
    .slice(1)
    .map((right, index) => ({ left: getElement(podium, index), right }))
    .find(({ left, right }) => getElement(props, left).amount > getElement(props, right).amount);
}

/** Returns what sits on each seat. A gift weighs whatever the child keyed in, so the seesaw tests that number. */
export function getSeatedPieces(
  data: WeightData,
  { seats, weights, digits }: WeightMove,
): Record<Side, Piece[]> {
  if (data.task === 'order') {
    const listSeated = (side: Side): Prop[] => data.props.filter((_, index) => index === seats[side]);
    return { left: listSeated('left'), right: listSeated('right') };
  }
  if (data.task !== 'hidden') return { left: data.props, right: weights };
  const { unit, giftCount, leftAmounts, rightAmounts } = data;
  const gift: Prop = {
    id: 'gift',
    amount: Number(digits),
    unit,
    size: giftCount + leftAmounts.length === 1 ? 92 : 60,
    tag: `${digits || '?'} ${UNIT_SYMBOLS[unit]}`,
  };
  return {
    left: [...createRange(giftCount).map(() => gift), ...leftAmounts.map((amount) => ({ amount, unit }))],
    right: rightAmounts.map((amount) => ({ amount, unit })),
  };
}
