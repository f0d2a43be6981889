import { createRange, sumValues } from '../../engine/arrays';
import { COUNTING_SLIPS, findCountingSlipId } from '../kit/money/counting';
import {
  BILLS,
  COINS,
  DIME,
  DOLLAR,
  FIVE_DOLLARS,
  formatMoney,
  NICKEL,
  PENNY,
  pickPieces,
  QUARTER,
  TEN_DOLLARS,
  TWENTY_DOLLARS,
  type Denomination,
} from '../kit/money/denominations';
import { defineMoneyKind, pickAmount } from '../kit/money/itemKinds';
import type { GameRules, ItemRequest, Verdict } from '../types';
import { createChangeItem, createPayForTwoItem, createPayItem, createWriteItem } from './items';
import {
  EMPTY_MOVE,
  formatWrittenPrice,
  getAnsweredCents,
  getExpectedCents,
  GIFTS,
  PRODUCE,
  TREATS,
  type Product,
  type ProductName,
  type ShoppingData,
  type ShoppingMove,
} from './model';

const BILLS_AND_COINS: Denomination[] = [FIVE_DOLLARS, DOLLAR, ...COINS];

function findSlipId(data: ShoppingData, move: ShoppingMove, actualCents: number): string | undefined {
  const expectedCents = getExpectedCents(data);
  if (actualCents === expectedCents * DOLLAR || actualCents * DOLLAR === expectedCents)
    return 'units-swapped';
  if (data.task === 'write') return findCountingSlipId(data.customerPieces, actualCents);
  if (data.products.some(({ priceCents }) => priceCents === actualCents))
    return data.task === 'change' ? 'price-as-change' : 'one-price-only';
  return findCountingSlipId(move.pieces, expectedCents);
}

function findMissingInput({ task }: ShoppingData, { pieces, digits, symbol }: ShoppingMove): string | null {
  if (task !== 'write') return pieces.length === 0 ? 'Put some money on the counter first.' : null;
  if (digits === '') return 'Tap the number keys first.';
  return symbol === null ? 'A price needs a sign. Tap the dollar sign or the cent sign.' : null;
}

function judgeMove(data: ShoppingData, move: ShoppingMove): Verdict {
  const prompt = findMissingInput(data, move);
  if (prompt !== null) return { outcome: 'incomplete', prompt };
  const actualCents = getAnsweredCents(data, move);
  if (actualCents === getExpectedCents(data)) return { outcome: 'right' };
  return {
    outcome: 'wrong',
    childAnswer: data.task === 'write' ? formatWrittenPrice(move) : formatMoney(actualCents),
    slipId: findSlipId(data, move, actualCents),
  };
}

function pickProduce(
  request: ItemRequest,
  minCents: number,
  maxCents: number,
  excludedName?: ProductName,
): Product {
  const name = request.random.pickElement(PRODUCE.filter((candidate) => candidate !== excludedName));
  return { name, priceCents: pickAmount(request, minCents, maxCents) };
}

function pickGift(
  request: ItemRequest,
  minDollars: number,
  maxDollars: number,
  excludedName?: ProductName,
): Product {
  const name = request.random.pickElement(GIFTS.filter((candidate) => candidate !== excludedName));
  return { name, priceCents: DOLLAR * pickAmount(request, minDollars, maxDollars) };
}

export const rules: GameRules<ShoppingData, ShoppingMove> = {
  levels: [
    {
      objective: 'Pay with coins.',
      kinds: [
        defineMoneyKind('pay-coins', (request) => createPayItem(pickProduce(request, 6, 45), COINS)),
        defineMoneyKind('write-cents', ({ random, isEasy }) =>
          createWriteItem(
            random.pickElement(PRODUCE),
            pickPieces(random, [
              [DIME, 1, isEasy ? 2 : 3],
              [NICKEL, 0, 1],
              [PENNY, 1, 3],
            ]),
          ),
        ),
      ],
    },
    {
      objective: 'Pay with bills, and tell dollars from cents.',
      kinds: [
        defineMoneyKind('pay-bills', (request) => createPayItem(pickGift(request, 11, 48), BILLS)),
        defineMoneyKind('dollars-or-cents', (request) => {
          const priceCents = pickAmount(request, 2, 9) * request.random.pickElement([PENNY, DOLLAR]);
          return createPayItem({ name: request.random.pickElement(TREATS), priceCents }, BILLS_AND_COINS);
        }),
        defineMoneyKind('write-dollars', ({ random, isEasy }) =>
          createWriteItem(
            random.pickElement(GIFTS),
            pickPieces(random, [
              [TWENTY_DOLLARS, 0, isEasy ? 0 : 1],
              [TEN_DOLLARS, 0, 1],
              [FIVE_DOLLARS, 1, 2],
              [DOLLAR, 1, 2],
            ]),
          ),
        ),
      ],
    },
    {
      objective: 'Pay for two things at once.',
      kinds: [
        defineMoneyKind('two-in-cents', (request) => {
          const first = pickProduce(request, 12, 55);
          return createPayForTwoItem(first, pickProduce(request, 5, 40, first.name), COINS);
        }),
        defineMoneyKind('two-in-dollars', (request) => {
          const first = pickGift(request, 8, 35);
          return createPayForTwoItem(first, pickGift(request, 4, 25, first.name), BILLS);
        }),
        defineMoneyKind('two-alike', (request) => {
          const product = pickProduce(request, 8, 45);
          return createPayForTwoItem(product, product, COINS);
        }),
      ],
    },
    {
      objective: 'Use bills with coins, and give change.',
      kinds: [
        defineMoneyKind('bills-and-coins', (request) => {
          const priceCents = DOLLAR * pickAmount(request, 1, 8) + NICKEL * pickAmount(request, 2, 19);
          return createPayItem({ name: request.random.pickElement(TREATS), priceCents }, BILLS_AND_COINS);
        }),
        defineMoneyKind('change-in-cents', ({ random, isEasy }) => {
          const payment = random.pickElement<Denomination[]>([
            [QUARTER, QUARTER],
            [QUARTER, QUARTER, QUARTER],
            [DOLLAR],
          ]);
          // Change of a quarter or more would mean that the customer handed over a needless coin.
          const maxChangeCents = payment.includes(DOLLAR) ? 45 : QUARTER - 1;
          const priceCents = sumValues(payment) - random.pickInteger(3, isEasy ? 10 : maxChangeCents);
          return createChangeItem({ name: random.pickElement(PRODUCE), priceCents }, payment);
        }),
        defineMoneyKind('change-in-dollars', ({ random, isEasy }) => {
          const bill = isEasy ? TEN_DOLLARS : TWENTY_DOLLARS;
          // At half the bill, giving back the price would be right by accident.
          const prices = createRange(bill / DOLLAR - 3, 3)
            .map((dollars) => dollars * DOLLAR)
            .filter((priceCents) => priceCents !== bill / 2);
          return createChangeItem(
            { name: random.pickElement(GIFTS), priceCents: random.pickElement(prices) },
            [bill],
          );
        }),
      ],
    },
  ],
  slips: {
    ...COUNTING_SLIPS,
    'units-swapped': {
      hint: 'Dollars and cents got mixed up! Bills go with the dollar sign. Coins go with the cent sign.',
      description: 'Mixing up dollars and cents',
      activity:
        'Write $3 on one scrap of paper and 3¢ on another. Have your child put the matching money on each. Which would buy a carton of milk?',
    },
    'price-as-change': {
      hint: 'That is the price, and the stall keeps it. Give back only the extra money.',
      description: 'Giving the price back as the change',
      activity:
        'Price an apple at 18¢ and pay with a quarter. Your child says “18” and counts pennies into your hand up to 25.',
    },
    'one-price-only': {
      hint: 'That pays for only one thing. There are two things to buy!',
      description: 'Paying for only one of two things',
      activity:
        'Price two snacks. Have your child put the coins for each beside it, then slide the piles together and count the total.',
    },
  },
  createInitialMove: () => EMPTY_MOVE,
  createRetryMove: (_data, { pieces }) => ({ ...EMPTY_MOVE, pieces }),
  judgeMove,
};
