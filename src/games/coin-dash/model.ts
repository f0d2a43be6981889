import { getElement } from '../../engine/arrays';

export interface CoinDashData {
  /** The addends in the cart, then the total on the gate. Null marks a slot that the child fills. */
  terms: (number | null)[];
  /** Coin values in belt order. */
  coins: number[];
  /** The question asks for the missing addend as a difference. */
  isSubtraction?: boolean;
}

export interface CoinDashMove {
  /** Per term, the value of the coin grabbed for it. Null for an empty or a given slot. */
  grabbedCoins: (number | null)[];
}

export type CoinDashFocus = 'first-ten' | 'second-ten' | 'gate';

export function createInitialMove({ terms }: CoinDashData): CoinDashMove {
  return { grabbedCoins: terms.map(() => null) };
}

export function listTermValues({ terms }: CoinDashData, move: CoinDashMove): (number | null)[] {
  return terms.map((term, index) => term ?? getElement(move.grabbedCoins, index));
}

/** The completed fact, in the operation that the question used. */
export function formatFact(data: CoinDashData, move: CoinDashMove): string {
  const values = listTermValues(data, move);
  const addends = values.slice(0, -1);
  const total = getElement(values, -1);
  return data.isSubtraction
    ? `${total} − ${addends[0]} = ${addends[1]}`
    : `${addends.join(' + ')} = ${total}`;
}

export function setSlot(move: CoinDashMove, termIndex: number, coin: number | null): CoinDashMove {
  return { grabbedCoins: move.grabbedCoins.map((other, index) => (index === termIndex ? coin : other)) };
}

/** Puts `coin` in the first empty slot. When all are full, it replaces the coin in the last open slot. */
export function grabCoin(data: CoinDashData, move: CoinDashMove, coin: number): CoinDashMove {
  if (move.grabbedCoins.includes(coin)) return move;
  const emptyIndex = listTermValues(data, move).indexOf(null);
  return setSlot(move, emptyIndex >= 0 ? emptyIndex : data.terms.lastIndexOf(null), coin);
}
