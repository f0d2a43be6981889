export interface HopData {
  start: number;
  /** 9, 8, −9 or −8. */
  change: number;
}

export type HopAction = 'hop' | 'subtract-one' | 'add-one';

export const HOP_LENGTH = 10;
/** The pet can step this far either way from where the hop lands. */
export const MAX_STEP_COUNT = 2;

export function getAnswer({ start, change }: HopData): number {
  return start + change;
}

/** The number on the pad that is `distance` pads from the start. */
export function getPadValue({ start, change }: HopData, distance: number): number {
  return start + Math.sign(change) * distance;
}

/** How far a hop of ten goes past the answer: 1 or 2. */
export function getOvershoot(change: number): number {
  return HOP_LENGTH - Math.abs(change);
}

/** The pet's distance from the start after `actions`, in pads. */
export function getDistance(change: number, actions: readonly HopAction[]): number {
  const distances = { hop: HOP_LENGTH, 'add-one': Math.sign(change), 'subtract-one': -Math.sign(change) };
  return actions.reduce((total, action) => total + distances[action], 0);
}

export function isReachable(distance: number): boolean {
  return Math.abs(distance - HOP_LENGTH) <= MAX_STEP_COUNT;
}

/** Returns "+ 9" or "− 9". */
export function formatChange(change: number): string {
  return `${change > 0 ? '+' : '−'} ${Math.abs(change)}`;
}

/** Returns the hop and the steps that reach `distance`, as "7 + 10 − 1". */
export function formatWorking({ start, change }: HopData, distance: number): string {
  const terms = [HOP_LENGTH, distance - HOP_LENGTH]
    .filter((length) => length !== 0)
    .map((length) => formatChange(Math.sign(change) * length));
  return [start, ...terms].join(' ');
}
