import { sumValues } from '../../engine/arrays';
import { DOLLAR, PENNY, type Denomination } from '../kit/money/denominations';

export const PRODUCE = ['banana', 'pear', 'carrot'] as const;
export const TREATS = ['pineapple', 'watermelon', 'cupcake'] as const;
export const GIFTS = ['teapot', 'hat', 'plant', 'scarf'] as const;

export type ProductName = (typeof PRODUCE | typeof TREATS | typeof GIFTS)[number];
export type MoneySymbol = '$' | '¢';

export interface Product {
  name: ProductName;
  priceCents: number;
}

export interface ShoppingData {
  /**
   * `pay`: put the total price on the counter. `change`: put down what `customerPieces` exceed it by.
   * `write`: key in the value of `customerPieces` and choose its symbol.
   */
  task: 'pay' | 'change' | 'write';
  products: Product[];
  customerPieces: Denomination[];
  /** What the cash drawer offers, in unlimited supply. */
  denominations: Denomination[];
}

export interface ShoppingMove {
  /** What the child has put on the counter, by descending value. */
  pieces: Denomination[];
  digits: string;
  symbol: MoneySymbol | null;
  /** Set by worked steps: how many pieces on the counter show their running total. */
  countedCount?: number;
}

export const EMPTY_MOVE: ShoppingMove = { pieces: [], digits: '', symbol: null };

export function formatWrittenPrice({ digits, symbol }: ShoppingMove): string {
  return symbol === '$' ? `$${digits}` : `${digits}${symbol ?? ''}`;
}

export function sumPrices(products: readonly Product[]): number {
  return sumValues(products.map(({ priceCents }) => priceCents));
}

/** The amount that the child has written, or put on the counter. */
export function getAnsweredCents({ task }: ShoppingData, { pieces, digits, symbol }: ShoppingMove): number {
  return task === 'write' ? Number(digits) * (symbol === '$' ? DOLLAR : PENNY) : sumValues(pieces);
}

/** The amount that answers the item. */
export function getExpectedCents({ task, products, customerPieces }: ShoppingData): number {
  return task === 'change' ? sumValues(customerPieces) - sumPrices(products) : sumPrices(products);
}
