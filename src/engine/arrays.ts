/** Returns `[start, start + 1, …]` with `length` elements. */
export function createRange(length: number, start = 0): number[] {
  return Array.from({ length }, (_, index) => start + index);
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Like `values.at(index)`, but throws instead of returning undefined. */
export function getElement<T>(values: readonly T[], index: number): T {
  const value = values.at(index);
  if (value === undefined)
    throw new RangeError(`index ${index} is out of bounds for length ${values.length}`);
  return value;
}
