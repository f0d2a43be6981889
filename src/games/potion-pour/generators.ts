import { createRange, getElement } from '../../engine/arrays';
import type { ItemContent, ItemRequest } from '../types';
import { createCompareJarsItem, createCountCupsItem, createPourCupsItem } from './cupItems';
import { createEstimateItem, createFillItem, createReadItem } from './literItems';
import {
  createBatchesItem,
  createCombineItem,
  createPourDifferenceItem,
  createTakeAwayItem,
  createTopUpItem,
  createTotalItem,
} from './storyItems';
import type { CapacityData, CapacityMove, JugScale } from './model';

/** Keyed by kind id. */
export type Generators = Record<string, (request: ItemRequest) => ItemContent<CapacityData, CapacityMove>>;

const COMPARED_JAR_WIDTHS = [38, 62, 90];
const SINGLE_JAR_WIDTHS = [80, 95, 110];
const TEN_LITER_SCALE: JugScale = { capacity: 10, step: 1, labelInterval: 5 };
const TWELVE_LITER_SCALE: JugScale = { capacity: 12, step: 1, labelInterval: 2 };
const FIFTEEN_LITER_SCALE: JugScale = { capacity: 15, step: 1, labelInterval: 5 };
const UNIT_SCALES = [TEN_LITER_SCALE, TWELVE_LITER_SCALE, FIFTEEN_LITER_SCALE];
const SKIP_SCALES: JugScale[] = [
  { capacity: 20, step: 2, labelInterval: 4 },
  { capacity: 50, step: 5, labelInterval: 10 },
  { capacity: 100, step: 10, labelInterval: 20 },
  { capacity: 20, step: 2, labelInterval: 10 },
  { capacity: 50, step: 5, labelInterval: 25 },
  { capacity: 100, step: 10, labelInterval: 50 },
];

/** An easy scale numbers every second mark. */
function pickScale({ random, isEasy }: ItemRequest, scales: JugScale[]): JugScale {
  return random.pickElement(
    scales.filter(({ step, labelInterval }) => !isEasy || labelInterval === 2 * step),
  );
}

function pickUnnumberedMark(request: ItemRequest, scales: JugScale[]): [JugScale, number] {
  const scale = pickScale(request, scales);
  const amounts = createRange(scale.capacity / scale.step - 2, 2).map((index) => index * scale.step);
  return [scale, request.random.pickElement(amounts.filter((amount) => amount % scale.labelInterval !== 0))];
}

function pickOperand({ random, isEasy }: ItemRequest): number {
  return random.pickInteger(2, isEasy ? 5 : 9);
}

export const CUP_GENERATORS: Generators = {
  'pour-cups': ({ random, isEasy }) => createPourCupsItem(random.pickInteger(3, isEasy ? 5 : 8)),
  'count-cups': ({ random, isEasy }) =>
    createCountCupsItem({
      capacity: random.pickInteger(3, isEasy ? 5 : 8),
      width: random.pickElement(SINGLE_JAR_WIDTHS),
    }),
  'compare-jars': ({ random, isEasy }) => {
    const capacities = random.shuffleElements(createRange(3, isEasy ? 2 : random.pickInteger(3, 4)));
    const sizes = random
      .shuffleElements(COMPARED_JAR_WIDTHS)
      .map((width, index) => ({ width, capacity: getElement(capacities, index) }));
    return createCompareJarsItem(sizes, isEasy ? 'most' : random.pickElement(['most', 'most', 'least']));
  },
};

export const LITER_GENERATORS: Generators = {
  'pour-liters': (request) => createFillItem(...pickUnnumberedMark(request, UNIT_SCALES)),
  'read-liters': (request) => createReadItem(...pickUnnumberedMark(request, UNIT_SCALES)),
  'estimate-liters': ({ random, isEasy }) => {
    const capacity = isEasy ? 10 : random.pickElement([10, 12]);
    return createEstimateItem(capacity, random.pickInteger(2, capacity - 2));
  },
};

export const STORY_GENERATORS: Generators = {
  'top-up': (request) => createTopUpItem(FIFTEEN_LITER_SCALE, pickOperand(request), pickOperand(request)),
  'take-away': (request) => {
    const usedAmount = pickOperand(request);
    return createTakeAwayItem(
      FIFTEEN_LITER_SCALE,
      request.random.pickInteger(usedAmount + 1, request.isEasy ? 10 : 15),
      usedAmount,
    );
  },
  'add-jugs': (request) => createTotalItem(TEN_LITER_SCALE, pickOperand(request), pickOperand(request)),
  'more-or-less': ({ random, isEasy }) => {
    const firstAmount = random.pickInteger(5, 8);
    const difference = random.pickInteger(isEasy ? 1 : 2, isEasy ? 2 : 4);
    return createPourDifferenceItem(
      TWELVE_LITER_SCALE,
      firstAmount,
      firstAmount + random.pickElement([-1, 1]) * difference,
    );
  },
};

export const SKIP_SCALE_GENERATORS: Generators = {
  'pour-scaled': (request) => createFillItem(...pickUnnumberedMark(request, SKIP_SCALES)),
  'read-scaled': (request) => createReadItem(...pickUnnumberedMark(request, SKIP_SCALES)),
  'combine-jugs': (request) => {
    const scale = pickScale(request, SKIP_SCALES);
    return createCombineItem(scale, scale.step * pickOperand(request), scale.step * pickOperand(request));
  },
  'equal-spells': (request) => {
    const scale = pickScale(request, SKIP_SCALES);
    const spacesPerSpell = request.isEasy ? 1 : request.random.pickInteger(1, 2);
    return createBatchesItem(scale, request.random.pickInteger(2, 5), spacesPerSpell * scale.step);
  },
};
