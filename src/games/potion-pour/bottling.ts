import { createRange, sumValues } from '../../engine/arrays';
import { clampValue } from '../kit/geometry';
import type { BottleSize, CapacityData } from './model';

/** Enough to bottle any amount up to 20 liters a liter at a time. */
export const MAX_BOTTLE_COUNT = 20;

/** Returns the fewest bottles that hold exactly `amount` liters, largest first. */
export function listFewestBottles(amount: number): BottleSize[] {
  const repeatSize = (size: BottleSize, count: number): BottleSize[] => createRange(count).map(() => size);
  return [
    ...repeatSize(10, Math.floor(amount / 10)),
    ...repeatSize(5, Math.floor((amount % 10) / 5)),
    ...repeatSize(1, amount % 5),
  ];
}

/** Returns the liters in each container after `amount` has filled them in order. */
export function distributeAmount(capacities: readonly number[], amount: number): number[] {
  return capacities.map((capacity, index) =>
    clampValue(amount - sumValues(capacities.slice(0, index)), 0, capacity),
  );
}

/** Returns the liters that stay in each jug because `bottleSizes` have no room for them. */
export function listUnbottledAmounts({ vessels, target }: CapacityData, bottleSizes: BottleSize[]): number[] {
  return distributeAmount(
    vessels.map(({ initialAmount }) => initialAmount),
    target - sumValues(bottleSizes),
  );
}
