import { getElement } from '../../../engine/arrays';
import { formatList } from '../../../engine/words';
import type { ItemContent, ItemRequest, Step } from '../../types';
import { INITIAL_MOVE, PROP_NAMES, TOY_IDS, type Prop, type WeightData, type WeightMove } from './model';

const SIZES = [58, 78, 100];

/** Sizes are shuffled independently of weights, so only weighing finds the order. */
export function createOrderItem({ random, isEasy }: ItemRequest): ItemContent<WeightData, WeightMove> {
  const ids = random.shuffleElements(TOY_IDS);
  const sizes = random.shuffleElements(SIZES);
  const amounts = random.shuffleElements([1, 2, 3]);
  const props = amounts.map((amount, index): Prop => ({
    id: getElement(ids, index),
    amount,
    unit: 'kilogram',
    size: isEasy ? getElement(SIZES, 1) : getElement(sizes, index),
  }));
  const [lightest, middle, heaviest] = [amounts.indexOf(1), amounts.indexOf(2), amounts.indexOf(3)];
  const podium = [lightest, middle, heaviest];
  const getName = (index: number): string => PROP_NAMES[getElement(props, index).id];
  const createWeighingStep = (
    lighter: number,
    heavier: number,
    seats: WeightMove['seats'],
  ): Step<WeightMove> => ({
    text: `The ${getName(heavier)} goes down, so it is heavier than the ${getName(lighter)}.`,
    move: { ...INITIAL_MOVE, seats },
  });
  const answer = podium.map(getName).join(', ');
  return {
    text: 'Weigh them. Line them up\nfrom light to heavy.',
    summary: `Use a seesaw to order ${formatList(props.map(({ id }) => `a ${PROP_NAMES[id]}`))} from lightest to heaviest.`,
    hint: 'Tap two things to weigh them. The heavier one goes down. Use the arrows to swap places.',
    steps: [
      createWeighingStep(lightest, middle, { left: lightest, right: middle }),
      createWeighingStep(middle, heaviest, { left: heaviest, right: middle }),
      {
        text: `So the ${getName(lightest)} is the lightest, and the ${getName(heaviest)} is the heaviest.`,
        move: { ...INITIAL_MOVE, podium, seats: { left: lightest, right: heaviest } },
      },
    ],
    answer,
    mathKey: answer,
    data: { task: 'order', props },
  };
}
