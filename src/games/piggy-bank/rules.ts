import { createRange, sumValues } from '../../engine/arrays';
import { COUNTING_SLIPS, findCountingSlipId } from '../kit/money/counting';
import {
  COINS,
  describePieces,
  DIME,
  DOLLAR,
  NICKEL,
  PENNY,
  pickPieces,
  QUARTER,
  type Denomination,
  type PieceRange,
} from '../kit/money/denominations';
import { defineMoneyKind, pickAmount } from '../kit/money/itemKinds';
import type { GameRules, ItemKind, ItemRequest, Verdict } from '../types';
import {
  createCountItem,
  createDifferenceItem,
  createExactCountItem,
  createSaveItem,
  createTopUpItem,
} from './items';
import type { CoinsData, CoinsMove } from './model';

type Kind = ItemKind<CoinsData, CoinsMove>;

function judgeAddedCoins(
  { goalCents, savedCoins, requiredCount }: CoinsData,
  addedCoins: Denomination[],
): Verdict {
  if (addedCoins.length === 0)
    return { outcome: 'incomplete', prompt: 'Flick some coins from the belt into the bank first.' };
  if (requiredCount !== null && addedCoins.length !== requiredCount)
    return { outcome: 'incomplete', prompt: `Use exactly ${requiredCount} coins, one in each ring.` };
  const coins = [...savedCoins, ...addedCoins];
  if (sumValues(coins) === goalCents) return { outcome: 'right' };
  const addedCents = sumValues(addedCoins);
  return {
    outcome: 'wrong',
    childAnswer: `${describePieces(addedCoins)} (${addedCents}¢)`,
    slipId: addedCents === goalCents ? 'savings-ignored' : findCountingSlipId(coins, goalCents),
  };
}

function judgeDigits({ task, goalCents, savedCoins }: CoinsData, digits: string): Verdict {
  if (digits === '') return { outcome: 'incomplete', prompt: 'Tap the number keys first.' };
  const believedSavedCents = task === 'count' ? Number(digits) : goalCents - Number(digits);
  if (believedSavedCents === sumValues(savedCoins)) return { outcome: 'right' };
  const hasIgnoredSavings = task === 'difference' && believedSavedCents === 0;
  return {
    outcome: 'wrong',
    childAnswer: `${digits}¢`,
    slipId: hasIgnoredSavings ? 'savings-ignored' : findCountingSlipId(savedCoins, believedSavedCents),
  };
}

function defineSaveKind(denominations: Denomination[], minCents: number, maxCents: number): Kind {
  return defineMoneyKind('save', (request) =>
    createSaveItem(pickAmount(request, minCents, maxCents), request.random.shuffleElements(denominations)),
  );
}

/** After a miss, the coins are already sorted. */
function defineCountKind(...ranges: PieceRange[]): Kind {
  return defineMoneyKind('count', ({ random, isEasy }) => {
    const coins = pickPieces(random, ranges);
    return createCountItem(isEasy ? coins : random.shuffleElements(coins));
  });
}

/** Worth 10¢ to 52¢. */
function pickSavedCoins({ random, isEasy }: ItemRequest): Denomination[] {
  return pickPieces(random, [
    [QUARTER, 0, 1],
    [DIME, 1, 2],
    [NICKEL, 0, 1],
    [PENNY, 0, isEasy ? 0 : 2],
  ]);
}

export const rules: GameRules<CoinsData, CoinsMove> = {
  levels: [
    {
      objective: 'Save up with pennies and nickels.',
      kinds: [defineSaveKind([NICKEL, PENNY], 4, 20), defineCountKind([NICKEL, 1, 3], [PENNY, 1, 4])],
    },
    {
      objective: 'Add dimes, and save up to 50¢.',
      kinds: [
        defineSaveKind([DIME, NICKEL, PENNY], 16, 50),
        defineCountKind([DIME, 1, 3], [NICKEL, 1, 3], [PENNY, 0, 4]),
      ],
    },
    {
      objective: 'Add quarters, and save up to $1.',
      kinds: [
        defineSaveKind(COINS, 41, 99),
        defineCountKind([QUARTER, 1, 2], [DIME, 1, 3], [NICKEL, 0, 2], [PENNY, 0, 3]),
        defineMoneyKind('save-without-pennies', ({ random, isEasy }) =>
          createSaveItem(
            NICKEL * random.pickInteger(8, isEasy ? 12 : DOLLAR / NICKEL),
            random.shuffleElements([QUARTER, DIME, NICKEL]),
          ),
        ),
      ],
    },
    {
      objective: 'Finish saving, and solve coin puzzles.',
      kinds: [
        defineMoneyKind('top-up', (request) =>
          createTopUpItem(
            pickSavedCoins(request),
            request.random.pickInteger(6, request.isEasy ? 20 : 48),
            request.random.shuffleElements(COINS),
          ),
        ),
        defineMoneyKind('exact-count', ({ random, isEasy }) => {
          const firstCoins = pickPieces(random, [
            [QUARTER, 0, isEasy ? 0 : 2],
            [DIME, 1, 1],
          ]);
          const otherCoins = createRange(2).map(() =>
            random.pickElement<Denomination>([DIME, NICKEL, PENNY]),
          );
          return createExactCountItem([...firstCoins, ...otherCoins], random.shuffleElements(COINS));
        }),
        defineMoneyKind('difference', (request) =>
          createDifferenceItem(
            pickSavedCoins(request),
            NICKEL * request.random.pickInteger(1, request.isEasy ? 4 : 9),
          ),
        ),
      ],
    },
  ],
  slips: {
    ...COUNTING_SLIPS,
    'savings-ignored': {
      hint: 'The bank was not empty! Count the coins that were already saved, then count on.',
      description: 'Forgetting the money that is already saved',
      activity:
        'Put 2 dimes in a cup and price a snack at 35¢. Have your child say “20” first, then count on while adding coins.',
    },
  },
  createInitialMove: () => ({ addedCoins: [], digits: '' }),
  judgeMove: (data, { addedCoins, digits }) =>
    data.task === 'save' ? judgeAddedCoins(data, addedCoins) : judgeDigits(data, digits),
};
