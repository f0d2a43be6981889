import { createRange } from '../../engine/arrays';
import { splitIntoBlocks } from '../kit/baseTen';

export type CrystalState = 'given' | 'added' | 'removed';

export interface CargoContents {
  tens: CrystalState[];
  /** Those after the tenth overflow the ten-frame. */
  ones: CrystalState[];
}

function listStates(givenCount: number, changeCount: number): CrystalState[] {
  return changeCount >= 0
    ? createRange(givenCount + changeCount).map((index) => (index < givenCount ? 'given' : 'added'))
    : createRange(givenCount).map((index) => (index < givenCount + changeCount ? 'given' : 'removed'));
}

/** A cart that held `given`, after a signed `change`. A ten is opened when more ones are taken than it holds. */
export function computeCargo(given: number, change: number): CargoContents {
  const { tens, ones } = splitIntoBlocks(given);
  const openedCount = ones + (change % 10) < 0 ? 1 : 0;
  return {
    tens: listStates(tens - openedCount, Math.trunc(change / 10)),
    ones: listStates(ones + 10 * openedCount, change % 10),
  };
}
