import { createRange } from '../../engine/arrays';

/** Returns the first `count` multiples of `step`, as "4, 8, 12". */
export function formatMultiples(step: number, count: number): string {
  return createRange(count, 1)
    .map((factor) => factor * step)
    .join(', ');
}
