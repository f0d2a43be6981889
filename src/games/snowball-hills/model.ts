import { createRange } from '../../engine/arrays';

export type RoundingUnit = 10 | 100;

export const VALLEY_COUNT = 4;
export const UNIT_NAMES: Record<RoundingUnit, string> = { 10: 'ten', 100: 'hundred' };

/** A number line whose valleys are VALLEY_COUNT consecutive multiples of `unit`, starting at `min`. */
export interface HillRange {
  unit: RoundingUnit;
  min: number;
}

export interface RoundingData {
  value: number;
  /** The range of the unit that the question asks for. */
  range: HillRange;
  /** A range of the other unit, where the child also has to choose the place to round to. */
  distractorRange: HillRange | null;
}

export interface Valley {
  unit: RoundingUnit;
  value: number;
}

export interface RoundingMove {
  /** Where the sled waits; null until the child moves it. */
  valley: Valley | null;
}

export function listValleys({ unit, min }: HillRange): Valley[] {
  return createRange(VALLEY_COUNT).map((index) => ({ unit, value: min + index * unit }));
}

/** Returns the ranges from the back of the scene to the front: hundreds, then tens. */
export function listRanges({ range, distractorRange }: RoundingData): HillRange[] {
  return distractorRange ? [range, distractorRange].sort((a, b) => b.unit - a.unit) : [range];
}

/** Halfway rounds up. */
export function roundToUnit(value: number, unit: RoundingUnit): number {
  return Math.round(value / unit) * unit;
}

export function isHalfway(value: number, unit: RoundingUnit): boolean {
  return value % unit === unit / 2;
}
