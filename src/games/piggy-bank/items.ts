import { createRange, getElement, sumValues } from '../../engine/arrays';
import { describeGoal, listCountingSteps } from '../kit/money/counting';
import {
  COINS,
  describePieces,
  formatMoney,
  splitIntoPieces,
  type Denomination,
} from '../kit/money/denominations';
import type { ItemContent, Step } from '../types';
import { BELT_SLOT_COUNT } from './beltMotion';
import type { CoinsData, CoinsMove } from './model';

type Content = ItemContent<CoinsData, CoinsMove>;

function createStep(text: string, move: Partial<CoinsMove> = {}, focus?: string): Step<CoinsMove> {
  return { text, focus, move: { addedCoins: [], digits: '', ...move } };
}

function listSavedCoinSteps(savedCoins: Denomination[]): Step<CoinsMove>[] {
  return listCountingSteps(savedCoins, 'count').map(({ text, focus, countedPieces }) =>
    createStep(text, { countedCount: countedPieces.length }, focus),
  );
}

function listAddedCoinSteps(addedCoins: Denomination[], savedCoins: Denomination[] = []): Step<CoinsMove>[] {
  return listCountingSteps(addedCoins, 'add', savedCoins).map(({ text, focus, countedPieces }) =>
    createStep(
      text,
      { addedCoins: countedPieces, countedCount: savedCoins.length + countedPieces.length },
      focus,
    ),
  );
}

/** `denominations` repeat along the belt in the order given. */
export function createSaveItem(goalCents: number, denominations: Denomination[]): Content {
  const coins = splitIntoPieces(goalCents, denominations);
  const beltCoins = createRange(BELT_SLOT_COUNT).map((index) =>
    getElement(denominations, index % denominations.length),
  );
  return {
    text: `Save exactly ${formatMoney(goalCents)}\nfor the toy.`,
    summary: `Make ${formatMoney(goalCents)} with coins.`,
    hint: 'Start with the coins that are worth the most. Count on as each one drops in.',
    steps: [
      createStep(`We need ${describeGoal(goalCents)}. Pick the coins worth the most, without going over.`),
      ...listAddedCoinSteps(coins),
    ],
    answer: describePieces(coins),
    mathKey: `save/${goalCents}`,
    data: { task: 'save', goalCents, savedCoins: [], beltCoins, requiredCount: null },
  };
}

export function createTopUpItem(
  savedCoins: Denomination[],
  missingCents: number,
  denominations: Denomination[],
): Content {
  const savedCents = sumValues(savedCoins);
  const goalCents = savedCents + missingCents;
  return {
    text: `Some coins are saved. Add more to make ${formatMoney(goalCents)}.`,
    summary: `You have ${describePieces(savedCoins)}. Add coins to make ${formatMoney(goalCents)}.`,
    hint: 'First count the coins that are already in the bank. Then count on from there.',
    steps: [
      ...listSavedCoinSteps(savedCoins),
      createStep(`We have ${savedCents}¢. Now count on to ${describeGoal(goalCents)}.`, {
        countedCount: savedCoins.length,
      }),
      ...listAddedCoinSteps(splitIntoPieces(missingCents, denominations), savedCoins),
    ],
    answer: formatMoney(missingCents),
    mathKey: `${savedCents}+${missingCents}`,
    data: { ...createSaveItem(goalCents, denominations).data, savedCoins },
  };
}

/** `coins` is one solution; any other set with the same count and value is also right. */
export function createExactCountItem(coins: Denomination[], denominations: Denomination[]): Content {
  const goalCents = sumValues(coins);
  return {
    text: `Save ${formatMoney(goalCents)} with\nexactly ${coins.length} coins.`,
    hint: 'Too many coins? Trade some for one worth more. Too few? Trade one for coins worth less.',
    steps: [
      createStep(`We need ${describeGoal(goalCents)}. Each of the ${coins.length} rings gets one coin.`),
      ...listAddedCoinSteps(coins),
    ],
    answer: describePieces(coins),
    mathKey: `save/${goalCents}/${coins.length}`,
    data: { ...createSaveItem(goalCents, denominations).data, requiredCount: coins.length },
  };
}

export function createCountItem(savedCoins: Denomination[]): Content {
  const goalCents = sumValues(savedCoins);
  return {
    text: 'How many cents are in the piggy bank?',
    summary: `How much is ${describePieces(savedCoins)}?`,
    hint: 'Find the coins that are worth the most and count them first. Count the pennies last.',
    steps: [
      createStep('Line them up. The coins worth the most go first.'),
      ...listSavedCoinSteps(savedCoins),
      createStep(`The bank holds ${goalCents}¢.`, {
        digits: String(goalCents),
        countedCount: savedCoins.length,
      }),
    ],
    answer: `${goalCents}¢`,
    mathKey: `count/${goalCents}`,
    data: { task: 'count', goalCents, savedCoins, beltCoins: [], requiredCount: null },
  };
}

export function createDifferenceItem(savedCoins: Denomination[], missingCents: number): Content {
  const item = createTopUpItem(savedCoins, missingCents, COINS);
  const { goalCents } = item.data;
  const text = `The toy costs ${formatMoney(goalCents)}. How many more cents do you need?`;
  const conclusion = `The new coins make ${missingCents}¢. ${sumValues(savedCoins)}¢ + ${missingCents}¢ = ${goalCents}¢.`;
  return {
    ...item,
    text,
    summary: `You have ${describePieces(savedCoins)}. ${text}`,
    hint: 'Count the coins in the bank. Then count up to the price. How far did you go?',
    steps: [
      ...item.steps,
      createStep(conclusion, { ...getElement(item.steps, -1).move, digits: String(missingCents) }),
    ],
    data: { ...item.data, task: 'difference', beltCoins: [] },
  };
}
