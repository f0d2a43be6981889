import { getElement, sumValues } from '../../engine/arrays';
import { clampValue } from '../kit/geometry';

export interface JugScale {
  capacity: number;
  /** The amount of one pour, and of the space between two marks. */
  step: number;
  /** The amount between two numbered marks. */
  labelInterval: number;
}

export interface Vessel extends JugScale {
  /** A `jar` has no scale, and a `plain-jug` only its top mark. */
  shape: 'jug' | 'plain-jug' | 'jar';
  initialAmount: number;
  /** The size of the liquid at `capacity` on the smallest screen. */
  width: number;
  height: number;
}

/** In liters. */
export const BOTTLE_SIZES = [1, 5, 10] as const;
export type BottleSize = (typeof BOTTLE_SIZES)[number];

export interface CapacityData {
  /**
   * `pour`: fill the last vessel to `target`. `bottle`: set out bottles that hold `target` in all.
   * `count`: fill the jar by the cup, then key in `target`. `choose`: pick the jar that holds `target`.
   */
  task: 'pour' | 'bottle' | 'count' | 'choose';
  unit: 'cup' | 'liter';
  vessels: Vessel[];
  target: number;
  tolerance: number;
  /** What the cauldron holds already. */
  cauldronAmount?: number;
  /** Wrong answers that reveal a named slip. */
  slipValues: { value: number; slipId: string }[];
}

export interface CapacityMove {
  amounts: number[];
  pickedIndex: number | null;
  digits: string;
  /** The bottles on the rack, from left to right. */
  bottleSizes: BottleSize[];
}

export function createData(
  fields: Pick<CapacityData, 'task' | 'vessels' | 'target'> & Partial<CapacityData>,
): CapacityData {
  return { unit: 'liter', tolerance: 0, slipValues: [], ...fields };
}

export function createMove(amounts: number[], digits = ''): CapacityMove {
  return { amounts, pickedIndex: null, digits, bottleSizes: [] };
}

/** Returns null while the child has given no answer. */
export function getAnswerValue(
  { task, vessels }: CapacityData,
  { amounts, pickedIndex, digits, bottleSizes }: CapacityMove,
): number | null {
  if (task === 'pour') return getElement(amounts, -1) || null;
  if (task === 'bottle') return sumValues(bottleSizes) || null;
  if (task === 'choose') return pickedIndex === null ? null : getElement(vessels, pickedIndex).capacity;
  return digits === '' ? null : Number(digits);
}

/** Pours one step in (1) or out (−1). Returns `move` itself when the vessel is already full or empty. */
export function pourStep(
  { vessels }: CapacityData,
  move: CapacityMove,
  vesselIndex: number,
  direction: 1 | -1,
): CapacityMove {
  const { capacity, step } = getElement(vessels, vesselIndex);
  const currentAmount = getElement(move.amounts, vesselIndex);
  const amount = clampValue(currentAmount + direction * step, 0, capacity);
  if (amount === currentAmount) return move;
  return { ...move, amounts: move.amounts.map((other, index) => (index === vesselIndex ? amount : other)) };
}

/** Returns the nearest numbered mark at or below `amount`, and the spaces from there up to `amount`. */
export function locateAmount(
  { step, labelInterval }: JugScale,
  amount: number,
): { label: number; spaceCount: number } {
  const remainder = amount % labelInterval;
  return { label: amount - remainder, spaceCount: remainder / step };
}
