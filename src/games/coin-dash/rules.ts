import { createRange, getElement, sumValues } from '../../engine/arrays';
import type { GameRules, ItemContent, ItemKind, ItemRequest, Verdict } from '../types';
import {
  createDoubleItem,
  createMissingAddendItem,
  createMissingTeenItem,
  createSubtractionItem,
  createThreeAddendTotalItem,
  createThreeCoinItem,
  createTotalItem,
  createTwoCoinItem,
} from './items';
import { createInitialMove, listTermValues, type CoinDashData, type CoinDashMove } from './model';

const BELT_COIN_COUNT = 8;

type Kind = ItemKind<CoinDashData, CoinDashMove>;

/**
 * A kind's belt always holds the same consecutive values from `lowestCoin`, shuffled.
 * They include every answer of the kind, so the coins on offer reveal nothing about the item.
 */
function defineKind(
  id: string,
  lowestCoin: number,
  createItem: (request: ItemRequest, coins: number[]) => ItemContent<CoinDashData, CoinDashMove>,
): Kind {
  return {
    id,
    standards: ['2.OA.2'],
    generate: (request) =>
      createItem(request, request.random.shuffleElements(createRange(BELT_COIN_COUNT, lowestCoin))),
  };
}

/** The given coin is 10 or more, so the sum stays in the second ten. */
function defineTeenKind(id: string, createItem: typeof createMissingAddendItem): Kind {
  return defineKind(id, 1, ({ random, isEasy }, coins) => {
    const missing = random.pickElement(coins);
    return createItem(random.pickInteger(10, isEasy ? 11 : 20 - missing), missing, coins);
  });
}

function defineCrossingKind(id: string, createItem: typeof createMissingAddendItem): Kind {
  return defineKind(id, 2, ({ random, isEasy }, coins) => {
    const missing = random.pickElement(coins);
    return createItem(isEasy ? 9 : random.pickInteger(11 - missing, 9), missing, coins);
  });
}

const totalToTen = defineKind('total', 3, ({ random, isEasy }, coins) => {
  const total = random.pickElement(coins);
  const second = random.pickInteger(1, isEasy ? 2 : total - 1);
  return createTotalItem(total - second, second, coins);
});

const twoCoinsToTen = defineKind('two-coins', 1, ({ random, isEasy }, coins) => {
  const total = random.pickInteger(4, isEasy ? 6 : 10);
  const larger = random.pickInteger(Math.floor(total / 2) + 1, Math.min(8, total - 1));
  return createTwoCoinItem(larger, total - larger, coins);
});

const missingTeen = defineKind('missing-teen', 10, ({ random, isEasy }, coins) => {
  const missing = random.pickElement(coins);
  return createMissingTeenItem(random.pickInteger(1, isEasy ? 2 : 19 - missing), missing, coins);
});

const double = defineKind('double', 3, ({ random, isEasy }, coins) =>
  createDoubleItem(random.pickElement(isEasy ? [3, 4, 5, 6, 10] : coins), coins),
);

const subtractWithinTen = defineKind('subtract-within-ten', 1, ({ random, isEasy }, coins) => {
  const difference = random.pickElement(coins);
  return createSubtractionItem(random.pickInteger(1, isEasy ? 2 : 10 - difference), difference, coins);
});

const totalAcrossTen = defineKind('total', 11, ({ random, isEasy }, coins) => {
  const total = random.pickElement(coins);
  const first = isEasy ? 9 : random.pickInteger(total - 9, 9);
  return createTotalItem(first, total - first, coins);
});

const twoCoinsAcrossTen = defineKind('two-coins', 2, ({ random, isEasy }, coins) => {
  const total = random.pickInteger(11, isEasy ? 13 : 17);
  const larger = random.pickInteger(Math.floor(total / 2) + 1, 9);
  return createTwoCoinItem(larger, total - larger, coins);
});

const threeCoins = defineKind('three-coins', 2, ({ random, isEasy }, coins) => {
  const first = random.pickInteger(6, 8);
  const extras = coins.filter((coin) => coin !== first && coin !== 10 - first && (!isEasy || coin <= 5));
  return createThreeCoinItem(first, random.pickElement(extras), coins);
});

const totalOfThree = defineKind('total-of-three', 12, ({ random, isEasy }, coins) =>
  createThreeAddendTotalItem(isEasy ? 5 : random.pickInteger(1, 9), random.pickElement(coins) - 10, coins),
);

function findSlipId({ terms }: CoinDashData, cartTotal: number, gateTotal: number): string | undefined {
  if (Math.abs(cartTotal - gateTotal) === 1) return 'off-by-one';
  if (terms.at(-1) !== null && cartTotal === 10 && gateTotal > 10) return 'stopped-at-ten';
  return undefined;
}

function judgeMove(data: CoinDashData, move: CoinDashMove): Verdict {
  const values = listTermValues(data, move).filter((value) => value !== null);
  if (values.length < data.terms.length)
    return { outcome: 'incomplete', prompt: 'Tap a coin for each empty spot first.' };
  const cartTotal = sumValues(values.slice(0, -1));
  const gateTotal = getElement(values, -1);
  if (cartTotal === gateTotal) return { outcome: 'right' };
  return {
    outcome: 'wrong',
    childAnswer: move.grabbedCoins.filter((coin) => coin !== null).join(' + '),
    slipId: findSlipId(data, cartTotal, gateTotal),
  };
}

export const rules: GameRules<CoinDashData, CoinDashMove> = {
  levels: [
    { objective: 'Grab coins to add up to 10.', kinds: [twoCoinsToTen, totalToTen] },
    {
      objective: 'Find the missing coin, up to 20.',
      kinds: [
        defineTeenKind('missing-addend', createMissingAddendItem),
        missingTeen,
        double,
        subtractWithinTen,
      ],
    },
    {
      objective: 'Fill a ten to add past it.',
      kinds: [
        totalAcrossTen,
        defineCrossingKind('missing-addend', createMissingAddendItem),
        twoCoinsAcrossTen,
      ],
    },
    {
      objective: 'Subtract, and add three coins.',
      kinds: [
        defineCrossingKind('subtract-across-ten', createSubtractionItem),
        defineTeenKind('subtract-teen', createSubtractionItem),
        threeCoins,
        totalOfThree,
      ],
    },
  ],
  slips: {
    'off-by-one': {
      hint: 'So close! When you count on, do not count the number you start on. Begin with the next one.',
      description: 'Landing one away when counting on',
      activity:
        'Hide 8 beans under a cup and say "eight". Slide 5 more over one at a time while your child counts on: nine, ten… Lift the cup and check.',
    },
    'stopped-at-ten': {
      hint: 'You filled a ten, and that is a good start! The gate needs more than ten. How many more?',
      description: 'Stopping at ten when the total is past ten',
      activity:
        'Cut an egg carton down to ten cups and put a bean in 8 of them. Ask for 13 in all. How many went in the carton, how many beside it, and how many together?',
    },
  },
  createInitialMove,
  judgeMove,
};
