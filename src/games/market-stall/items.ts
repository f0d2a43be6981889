import { sumValues } from '../../engine/arrays';
import { describeGoal, listCountingSteps } from '../kit/money/counting';
import {
  BILLS,
  COINS,
  describePieces,
  DOLLAR,
  formatMoney,
  isBill,
  listDenominations,
  splitIntoPieces,
  DENOMINATION_NAMES,
  type Denomination,
} from '../kit/money/denominations';
import type { ItemContent, Step } from '../types';
import {
  EMPTY_MOVE,
  sumPrices,
  type Product,
  type ProductName,
  type ShoppingData,
  type ShoppingMove,
} from './model';

type Content = ItemContent<ShoppingData, ShoppingMove>;

function createStep(text: string, move: Partial<ShoppingMove> = {}, focus?: string): Step<ShoppingMove> {
  return { text, focus, move: { ...EMPTY_MOVE, ...move } };
}

function listPaymentSteps(totalCents: number, denominations: Denomination[]): Step<ShoppingMove>[] {
  return listCountingSteps(splitIntoPieces(totalCents, denominations), 'add').map(
    ({ text, focus, countedPieces }) =>
      createStep(text, { pieces: countedPieces, countedCount: countedPieces.length }, focus),
  );
}

function describePaymentPlan(priceCents: number): string {
  if (priceCents < DOLLAR) return 'Pay cents with coins. Start with the coins worth the most.';
  if (priceCents % DOLLAR === 0) return 'Pay dollars with bills. Start with the bills worth the most.';
  return 'Pay the dollars with bills, then the cents with coins.';
}

export function createPayItem(product: Product, denominations: Denomination[]): Content {
  const price = formatMoney(product.priceCents);
  return {
    text: `The ${product.name} costs ${price}.\nPay the exact price.`,
    hint: 'Check the tag for dollars and cents. Start with the money worth the most, and count on.',
    steps: [
      createStep(`The tag says ${price}. ${describePaymentPlan(product.priceCents)}`),
      ...listPaymentSteps(product.priceCents, denominations),
    ],
    answer: price,
    mathKey: `pay/${product.priceCents}`,
    data: { task: 'pay', products: [product], customerPieces: [], denominations },
  };
}

export function createPayForTwoItem(first: Product, second: Product, denominations: Denomination[]): Content {
  const products = [first, second];
  const totalCents = sumPrices(products);
  const [firstPrice, secondPrice] = products.map(({ priceCents }) => formatMoney(priceCents));
  const text =
    first.name === second.name
      ? `Each ${first.name} costs ${firstPrice}.\nPay for two.`
      : `A ${first.name} is ${firstPrice}. A ${second.name} is ${secondPrice}.\nPay for both.`;
  return {
    text,
    hint: 'Add the two prices first. Or pay for one thing, and then pay for the other.',
    steps: [
      createStep(`Add the prices: ${firstPrice} + ${secondPrice} = ${formatMoney(totalCents)}.`),
      ...listPaymentSteps(totalCents, denominations),
    ],
    answer: formatMoney(totalCents),
    mathKey: `pay/${totalCents}`,
    data: { task: 'pay', products, customerPieces: [], denominations },
  };
}

/** `customerPieces` must be all coins worth under $1, or all bills, so that the price has one symbol. */
export function createWriteItem(name: ProductName, customerPieces: Denomination[]): Content {
  const priceCents = sumValues(customerPieces);
  const price = formatMoney(priceCents);
  const countedCount = customerPieces.length;
  const conclusion = customerPieces.some(isBill)
    ? createStep(`Bills count dollars. The dollar sign goes in front: ${price}.`, {
        digits: String(priceCents / DOLLAR),
        symbol: '$',
        countedCount,
      })
    : createStep(`Coins count cents. The cent sign goes after: ${price}.`, {
        digits: String(priceCents),
        symbol: '¢',
        countedCount,
      });
  const countingSteps = listCountingSteps(customerPieces, 'count').map(({ text, focus, countedPieces }) =>
    createStep(text, { countedCount: countedPieces.length }, focus),
  );
  return {
    text: `This money buys the ${name}.\nWrite its price.`,
    summary: `Write the value of ${describePieces(customerPieces)} with $ or ¢.`,
    hint: 'Count the money, starting with what is worth the most. Is it dollars or cents?',
    steps: [...countingSteps, conclusion],
    answer: price,
    mathKey: `write/${priceCents}`,
    data: { task: 'write', products: [{ name, priceCents }], customerPieces, denominations: [] },
  };
}

/** Counts up from the price as a cashier does, from the smallest denomination to the largest. */
function listCountUpSteps(priceCents: number, change: Denomination[]): Step<ShoppingMove>[] {
  return listDenominations(change)
    .reverse()
    .map((denomination) => {
      const group = change.filter((piece) => piece === denomination);
      const pieces = change.filter((piece) => piece <= denomination);
      const reachedCents = priceCents + sumValues(pieces);
      const text = `Add ${describePieces(group)} to get from ${formatMoney(reachedCents - sumValues(group))} to ${formatMoney(reachedCents)}.`;
      return createStep(text, { pieces }, DENOMINATION_NAMES[denomination]);
    });
}

/** The price must be under $1 or in whole dollars, so that the change is in one unit. */
export function createChangeItem(product: Product, customerPieces: Denomination[]): Content {
  const { name, priceCents } = product;
  const denominations = priceCents < DOLLAR ? COINS : BILLS;
  const paidCents = sumValues(customerPieces);
  const change = splitIntoPieces(paidCents - priceCents, denominations);
  const answer = formatMoney(paidCents - priceCents);
  return {
    text: `The ${name} costs ${formatMoney(priceCents)}.\nYou are paid ${formatMoney(paidCents)}.\nGive the change.`,
    hint: 'Change is the extra money. Start at the price, and count up to what you were paid.',
    steps: [
      createStep(
        `Change is the extra money. Count up from ${formatMoney(priceCents)} to ${describeGoal(paidCents)}.`,
      ),
      ...listCountUpSteps(priceCents, change),
      createStep(`Now count what is on the counter. The change is ${answer}.`, {
        pieces: change,
        countedCount: change.length,
      }),
    ],
    answer,
    mathKey: `${paidCents}-${priceCents}`,
    data: { task: 'change', products: [product], customerPieces, denominations },
  };
}
