/** The first element with the lowest cost. `values` must not be empty. */
export function findMinimum<T>(values: readonly T[], getCost: (value: T) => number): T {
  return values.reduce((best, value) => (getCost(value) < getCost(best) ? value : best));
}
