import { createRange } from '../../engine/arrays';

export function splitIntoBatches<T>(values: T[], batchSize: number): T[][] {
  return createRange(Math.ceil(values.length / batchSize)).map((index) =>
    values.slice(index * batchSize, (index + 1) * batchSize),
  );
}
