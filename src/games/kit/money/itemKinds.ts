import type { ItemKind, ItemRequest } from '../../types';

export function defineMoneyKind<Data, Move>(
  id: string,
  generate: ItemKind<Data, Move>['generate'],
): ItemKind<Data, Move> {
  return { id, standards: ['2.MD.8'], generate };
}

/** Both bounds are inclusive. After a miss, the amount comes from the lower half of the range. */
export function pickAmount({ random, isEasy }: ItemRequest, min: number, max: number): number {
  return random.pickInteger(min, isEasy ? Math.round((min + max) / 2) : max);
}
