import type { SceneProps } from '../types';

export const PARITIES = ['odd', 'even'] as const;
/** Ducks that the small and the large ferry can carry. */
export const SMALL_CAPACITY = 10;
export const LARGE_CAPACITY = 20;
export const MAX_RAFT_SEATS = LARGE_CAPACITY / 2;

export type Parity = (typeof PARITIES)[number];

/** Pair up each flock, and send it to a dock. `values` are the flocks' sizes. */
export interface FlocksData {
  task: 'flocks';
  values: number[];
  capacity: number;
}

/** Send each numbered duck to a dock. */
export interface NumeralsData {
  task: 'numerals';
  values: number[];
}

/** Board a number of ducks that has `parity`. Both bounds have the other parity, so neither can be an answer. */
export interface LoadData {
  task: 'load';
  parity: Parity;
  lowerBound: number;
  upperBound: number;
  capacity: number;
}

/** Build two equal rafts that seat the whole flock. */
export interface SplitData {
  task: 'split';
  duckCount: number;
  isCountGiven: boolean;
}

export type OddEvenData = FlocksData | NumeralsData | LoadData | SplitData;

export interface OddEvenMove {
  /** For each flock, the indices of its boarded ducks in seat order. */
  boardedDucks: number[][];
  /** The dock chosen for each of the item's `values` so far. */
  docks: Parity[];
  /** Seats on the upper and the lower raft. */
  seatCounts: [number, number];
}

/** The props of one task's part of the scene; `data` is `item.data`, narrowed. */
export type TaskProps<Data> = SceneProps<OddEvenData, OddEvenMove> & { data: Data };

export const EMPTY_MOVE: OddEvenMove = { boardedDucks: [[], []], docks: [], seatCounts: [0, 0] };

export function getParity(value: number): Parity {
  return value % 2 === 0 ? 'even' : 'odd';
}

/** Returns the index of the first value at the wrong dock, or −1. */
export function findMissortedIndex(values: readonly number[], docks: readonly Parity[]): number {
  return values.findIndex((value, index) => getParity(value) !== docks[index]);
}
