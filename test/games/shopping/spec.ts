import { sumValues } from '../../../src/engine/arrays';
import type { ShoppingData, ShoppingMove } from '../../../src/games/market-stall/model';
import { enterNumber, type GameSpec, type SceneDriver } from '../gameSpec';
import {
  getAddLabel,
  listCombinations,
  listOfferedValues,
  makeAmount,
  parseAmounts,
  parsePieceTotal,
  pickRandomPieces,
} from '../moneyOracle';

function getExpectedCents(question: string, counterCents: number) {
  const amounts = parseAmounts(question);
  if (question.includes('Write')) return counterCents;
  if (question.includes('change')) return amounts[1] - amounts[0];
  return sumValues(amounts) * (question.includes('for two') ? 2 : 1);
}

const createPayment = (pieces): ShoppingMove => ({ pieces, digits: '', symbol: null });
const createPrice = (number: number, symbol): ShoppingMove => ({
  pieces: [],
  digits: String(number),
  symbol,
});

function splitPrice(cents: number) {
  return cents < 100 ? { number: cents, symbol: '¢' } : { number: cents / 100, symbol: '$' };
}

async function readCounterCents(driver: SceneDriver) {
  return parsePieceTotal((await driver.listLabels()).find((label) => label.startsWith('Counter')));
}

export const spec: GameSpec<ShoppingData, ShoppingMove> = {
  listRightMoves: ({ text, data }) => {
    const cents = getExpectedCents(text, sumValues(data.customerPieces));
    if (data.task !== 'write') return listCombinations(cents, data.denominations, 10).map(createPayment);
    const { number, symbol } = splitPrice(cents);
    return [createPrice(number, symbol)];
  },
  listWrongMoves: ({ text, data }) => {
    const cents = getExpectedCents(text, sumValues(data.customerPieces));
    if (data.task === 'write') {
      const { number, symbol } = splitPrice(cents);
      return [
        createPrice(number, symbol === '$' ? '¢' : '$'),
        createPrice(number + 5, symbol),
        createPrice(data.customerPieces.length, symbol),
      ];
    }
    return [cents + Math.min(...data.denominations), parseAmounts(text)[0]]
      .filter((amount) => amount !== cents)
      .map((amount) => createPayment(makeAmount(amount, data.denominations)));
  },
  createRandomMove: ({ data }, random) =>
    data.task === 'write'
      ? createPrice(random.pickInteger(1, 40), random.pickElement(['$', '¢']))
      : createPayment(pickRandomPieces(random, data.denominations)),
  isInRange: ({ sourceLevel, text, data }) => {
    const cents = getExpectedCents(text, sumValues(data.customerPieces));
    const hasOneUnit = cents < 100 || cents % 100 === 0;
    if (sourceLevel === 1) return cents <= 50;
    if (sourceLevel === 4) return cents > 0 && cents < 2000 && (data.task !== 'change' || hasOneUnit);
    return hasOneUnit && cents <= 6000 && data.products.length === (sourceLevel === 3 ? 2 : 1);
  },
  playItem: async (driver, isCorrect) => {
    const question = await driver.readQuestion();
    const cents = getExpectedCents(question, await readCounterCents(driver));
    if (question.includes('Write')) {
      const { number, symbol } = splitPrice(cents);
      await driver.tapElement(symbol === '$' ? 'Dollar sign' : 'Cent sign');
      return enterNumber(driver, isCorrect ? number : number + 1);
    }
    while ((await readCounterCents(driver)) > 0) await driver.tapElement(/^Take back/);
    const values = listOfferedValues(await driver.listLabels());
    for (const value of makeAmount(isCorrect ? cents : cents + Math.min(...values), values))
      await driver.tapElement(getAddLabel(value));
    await driver.tapElement(/^(Pay|Give)!$/);
  },
};
