import type { GameRules } from '../../types';
import {
  createDifferenceItem,
  createEstimateItem,
  createMeasureItem,
  createMetricItem,
  createTwoPropsItem,
} from './balanceItems';
import {
  createEqualGiftsItem,
  createEqualWeightsItem,
  createMissingPartItem,
  createTotalItem,
} from './hiddenItems';
import { judgeMove, SLIPS } from './judge';
import { INITIAL_MOVE, type WeightData, type WeightMove } from './model';
import { createOrderItem } from './orderItems';

const standards = ['3.MD.2'];

export const rules: GameRules<WeightData, WeightMove> = {
  levels: [
    {
      objective: 'Weigh three things and put them in order.',
      kinds: [{ id: 'order', standards, generate: createOrderItem }],
    },
    {
      objective: 'Balance the seesaw with blocks.',
      kinds: [
        { id: 'measure', standards, generate: createMeasureItem },
        { id: 'two-props', standards, generate: createTwoPropsItem },
        { id: 'heavier-or-lighter', standards, generate: createDifferenceItem },
      ],
    },
    {
      objective: 'Weigh with grams and kilograms.',
      kinds: [
        { id: 'estimate', standards, generate: createEstimateItem },
        {
          id: 'grams',
          standards,
          generate: ({ random, isEasy }) => {
            const amount =
              100 * random.pickInteger(1, isEasy ? 2 : 5) + 20 * random.pickInteger(1, isEasy ? 2 : 4);
            return createMetricItem(
              amount < 300 ? 'apple' : 'teddyBear',
              { amount, unit: 'gram' },
              [20, 100],
            );
          },
        },
        {
          id: 'kilograms',
          standards,
          generate: ({ random, isEasy }) => {
            const amount = 5 * random.pickInteger(1, isEasy ? 2 : 5) + random.pickInteger(1, isEasy ? 2 : 4);
            return createMetricItem(
              random.pickElement(['dog', 'suitcase']),
              { amount, unit: 'kilogram' },
              [1, 5],
            );
          },
        },
      ],
    },
    {
      objective: 'Work out the hidden weight.',
      kinds: [
        { id: 'missing-part', standards, generate: createMissingPartItem },
        { id: 'total', standards, generate: createTotalItem },
        { id: 'equal-weights', standards, generate: createEqualWeightsItem },
        { id: 'equal-gifts', standards, generate: createEqualGiftsItem },
      ],
    },
  ],
  slips: SLIPS,
  createInitialMove: () => INITIAL_MOVE,
  createRetryMove: (_data, { podium, seats }) => ({ ...INITIAL_MOVE, podium, seats }),
  judgeMove,
};
