import { getElement } from '../../engine/arrays';
import type { Point } from '../kit/geometry';
import { isNearlyEqual } from '../kit/polygon';
import type { Verdict } from '../types';
import {
  describePizza,
  getToppedFraction,
  spellFraction,
  type CutData,
  type FractionsData,
  type FractionsMove,
  type Order,
  type ServeData,
} from './model';
import { getPerimeter, haveEqualAreas, listSlices, type Pizza } from './pizza';

/** Among the equal shares that the anchors allow, a different shape has a different perimeter. */
export function haveSameShapes(slices: Point[][], exampleSlices: Point[][]): boolean {
  return slices.every((slice) =>
    exampleSlices.some((example) => isNearlyEqual(getPerimeter(slice), getPerimeter(example))),
  );
}

function judgeCut(
  { shape, numerator, denominator, exampleCuts }: CutData,
  { cuts, toppedIndices }: FractionsMove,
): Verdict {
  const slices = listSlices({ shape, cuts });
  if (slices.length === 1)
    return { outcome: 'incomplete', prompt: 'Swipe across the pizza to cut it into pieces.' };
  if (numerator > 0 && toppedIndices.length === 0)
    return { outcome: 'incomplete', prompt: 'Tap the pepperoni bowl. Then tap a piece to top it.' };

  const childAnswer = describePizza({ shape, cuts, toppedIndices });
  if (slices.length !== denominator) {
    const swipeCount = shape === 'round' ? cuts.length / 2 : cuts.length;
    return { outcome: 'wrong', childAnswer, slipId: swipeCount === denominator ? 'counts-cuts' : undefined };
  }
  if (!haveEqualAreas(slices)) return { outcome: 'wrong', childAnswer, slipId: 'unequal-parts' };
  if (exampleCuts && haveSameShapes(slices, listSlices({ shape, cuts: exampleCuts })))
    return { outcome: 'wrong', childAnswer: 'the same shapes again', slipId: 'same-shape-only' };
  return toppedIndices.length === numerator ? { outcome: 'right' } : { outcome: 'wrong', childAnswer };
}

function getToppedAmount(pizza: Pizza): number {
  const { numerator, denominator } = getToppedFraction(pizza);
  return numerator / denominator;
}

export function matchesOrder(pizza: Pizza, order: Order, allPizzas: Pizza[]): boolean {
  const slices = listSlices(pizza);
  if (!haveEqualAreas(slices)) return false;
  switch (order.type) {
    case 'shares':
      return slices.length === order.denominator && pizza.toppedIndices.length === order.numerator;
    case 'whole':
      return getToppedAmount(pizza) === 1;
    case 'biggest':
      return getToppedAmount(pizza) === Math.max(...allPizzas.map(getToppedAmount));
    case 'smallest':
      return getToppedAmount(pizza) === Math.min(...allPizzas.map(getToppedAmount));
  }
}

function findServeSlip(pizza: Pizza, order: Order): string | undefined {
  if (!haveEqualAreas(listSlices(pizza))) return 'unequal-parts';
  return order.type === 'biggest' || order.type === 'smallest' ? 'more-parts-bigger' : undefined;
}

function judgeServe({ pizzas, orders, isBoxed }: ServeData, { servedIndices }: FractionsMove): Verdict {
  const servings = servedIndices.flatMap((pizzaIndex, orderIndex) =>
    pizzaIndex === null
      ? []
      : [{ pizza: getElement(pizzas, pizzaIndex), order: getElement(orders, orderIndex) }],
  );
  if (servings.length < orders.length)
    return { outcome: 'incomplete', prompt: 'Someone is still hungry! Fill every plate first.' };
  const mismatch = servings.find(({ pizza, order }) => !matchesOrder(pizza, order, pizzas));
  if (!mismatch) return { outcome: 'right' };
  const { pizza, order } = mismatch;
  return {
    outcome: 'wrong',
    childAnswer: `${isBoxed ? spellFraction(getToppedFraction(pizza)) : describePizza(pizza)} for "${order.label}"`,
    slipId: findServeSlip(pizza, order),
  };
}

export function judgeMove(data: FractionsData, move: FractionsMove): Verdict {
  return data.task === 'cut' ? judgeCut(data, move) : judgeServe(data, move);
}
