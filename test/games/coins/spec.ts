import { sumValues } from '../../../src/engine/arrays';
import type { CoinsData, CoinsMove } from '../../../src/games/piggy-bank/model';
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

const BANK_CAPACITY = 15;
const LEVEL_LIMITS = [
  { maxCents: 20, maxCoin: 5 },
  { maxCents: 50, maxCoin: 10 },
  { maxCents: 100, maxCoin: 25 },
  { maxCents: 100, maxCoin: 25 },
];

function getExpectedCents(question: string, savedCents: number) {
  const [goalCents] = parseAmounts(question);
  return goalCents === undefined ? savedCents : goalCents - savedCents;
}

const createCoinMove = (addedCoins): CoinsMove => ({ addedCoins, digits: '' });
const createKeypadMove = (cents: number): CoinsMove => ({ addedCoins: [], digits: String(cents) });

async function readBankCents(driver: SceneDriver) {
  return parsePieceTotal((await driver.listLabels()).find((label) => label.startsWith('Piggy bank')));
}

/** The coin may be in the hidden part of the belt, so this waits for it to come round. */
async function takeCoin(driver: SceneDriver, value: number) {
  const initialCents = await readBankCents(driver);
  for (let attempt = 0; attempt < 8; attempt++) {
    await driver.tapElement(getAddLabel(value));
    if ((await readBankCents(driver)) !== initialCents) return;
    await driver.advanceTime(700);
  }
  throw new Error(`A coin of value ${value} never came within reach`);
}

function chooseCoins(question: string, cents: number, values: number[], isCorrect: boolean) {
  const [, requiredCount] = (question.match(/exactly (\d+) coins/) ?? []).map(Number);
  if (requiredCount === undefined) return makeAmount(isCorrect ? cents : cents + 5, values);
  if (!isCorrect) return Array(requiredCount).fill(25);
  return listCombinations(cents, values, requiredCount).find((coins) => coins.length === requiredCount);
}

export const spec: GameSpec<CoinsData, CoinsMove> = {
  listRightMoves: ({ text, data }) => {
    const cents = getExpectedCents(text, sumValues(data.savedCoins));
    if (data.task !== 'save') return [createKeypadMove(cents)];
    return listCombinations(cents, data.beltCoins, BANK_CAPACITY - data.savedCoins.length)
      .filter((coins) => data.requiredCount === null || coins.length === data.requiredCount)
      .map(createCoinMove);
  },
  listWrongMoves: ({ text, data }) => {
    if (data.requiredCount !== null) return [createCoinMove(Array(data.requiredCount).fill(25))];
    const cents = getExpectedCents(text, sumValues(data.savedCoins));
    const amounts = [cents + 5, cents + 10, data.goalCents, data.savedCoins.length].filter(
      (amount) => amount > 0 && amount !== cents,
    );
    return amounts.map((amount) =>
      data.task === 'save' ? createCoinMove(makeAmount(amount, data.beltCoins)) : createKeypadMove(amount),
    );
  },
  createRandomMove: ({ data }, random) =>
    data.task === 'save'
      ? createCoinMove(pickRandomPieces(random, data.beltCoins, data.requiredCount ?? undefined))
      : createKeypadMove(random.pickInteger(1, 30)),
  isInRange: ({ sourceLevel, data }) => {
    const { maxCents, maxCoin } = LEVEL_LIMITS[sourceLevel - 1];
    return data.goalCents <= maxCents && Math.max(...data.savedCoins, ...data.beltCoins) <= maxCoin;
  },
  playItem: async (driver, isCorrect) => {
    const question = await driver.readQuestion();
    const cents = getExpectedCents(question, await readBankCents(driver));
    if (question.includes('How many')) return enterNumber(driver, isCorrect ? cents : cents + 5);
    const values = listOfferedValues(await driver.listLabels());
    for (const value of chooseCoins(question, cents, values, isCorrect)) await takeCoin(driver, value);
    await driver.tapElement('Save!');
  },
};
