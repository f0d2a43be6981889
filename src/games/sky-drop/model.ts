import { createRange, sumValues } from '../../engine/arrays';

export interface NumberLine {
  min: number;
  max: number;
  /** The difference between neighbouring ticks. */
  step: number;
  labelledValues: number[];
}

export interface SkyDropData {
  /**
   * `land`: steer the parachute to `target`.
   * `hop`: hop from `origin` to `target`, and key in `target`.
   * `distance`: hop from `origin` to `target`, and key in the distance between them.
   */
  task: 'land' | 'hop' | 'distance';
  line: NumberLine;
  /** The value that counting starts from. */
  origin: number;
  target: number;
  /** Values that the question names and the scene marks with a flag. */
  flaggedValues: number[];
}

export interface SkyDropMove {
  /** The value under the parachute; null until the child steers. */
  aimedValue: number | null;
  /** Signed hop sizes, starting at `origin`. In a `land` task only worked steps set them. */
  hops: number[];
  digits: string;
}

export const EMPTY_MOVE: SkyDropMove = { aimedValue: null, hops: [], digits: '' };

export function listTickValues({ min, max, step }: NumberLine): number[] {
  return createRange((max - min) / step + 1).map((index) => min + index * step);
}

export function getHopEnd(origin: number, hops: readonly number[]): number {
  return origin + sumValues(hops);
}

export function repeatHop(size: number, count: number): number[] {
  return createRange(count).map(() => size);
}

/** Returns the value after each hop, as "48, 58, 59". */
export function formatHopEnds(origin: number, hops: readonly number[]): string {
  return hops.map((_, index) => getHopEnd(origin, hops.slice(0, index + 1))).join(', ');
}

/** Returns "+10" or "−1". */
export function formatHop(size: number): string {
  return size > 0 ? `+${size}` : `−${-size}`;
}
