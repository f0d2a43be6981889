import { createRange } from './arrays';
import type { FactResults } from './model';

export const FACT_FACTORS = createRange(10, 1);
/** A missed fact is known again after this many right answers in a row. */
const RECOVERY_RESULT_COUNT = 2;

export type FactStatus = 'known' | 'shaky' | 'unseen';

export interface Fact {
  left: number;
  right: number;
  status: FactStatus;
}

function getFactStatus(results: boolean[]): FactStatus {
  if (results.length === 0) return 'unseen';
  return results.slice(-RECOVERY_RESULT_COUNT).every(Boolean) ? 'known' : 'shaky';
}

/** One row for each left factor. 6 × 7 and 7 × 6 are separate facts. */
export function createFactGrid(factResults: FactResults): Fact[][] {
  return FACT_FACTORS.map((left) =>
    FACT_FACTORS.map((right) => ({
      left,
      right,
      status: getFactStatus(factResults[`${left}x${right}`] ?? []),
    })),
  );
}
