import type { SceneProps } from '../types';

/** Two factors, in the order asked. */
export type Fact = [number, number];

export interface TimesTablesData {
  fact: Fact;
  /** The number on each gate, from left to right. Empty when the product can only be keyed in. */
  gates: number[];
  /** The array that pictures the fact, oriented to suit its strategy. */
  chart: { rowCount: number; columnCount: number };
}

export interface TimesTablesMove {
  /** The number on the chosen gate, or the keyed digits. Empty until the child acts. */
  digits: string;
}

/** The props of both ways to answer: steering through gates, and firing at an asteroid. */
export interface RunProps extends SceneProps<TimesTablesData, TimesTablesMove> {
  /** The y of the rocket's nose at rest. */
  noseY: number;
  /** Consecutive items answered correctly on the first try. */
  streakCount: number;
}

export const GATE_COUNT = 4;
