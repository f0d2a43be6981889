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

export const GATE_COUNT = 4;
