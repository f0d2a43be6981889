import type { GameRules, ItemKind } from '../types';
import { createCutItem, createRecutItem, createToppingItem } from './cutItems';
import { judgeMove } from './judge';
import { EMPTY_MOVE, type FractionsData, type FractionsMove } from './model';
import {
  createCompareItem,
  createFairSharesItem,
  createMatchWordsItem,
  createUnlikeSharesItem,
  createWholesItem,
} from './serveItems';

type FractionsKind = ItemKind<FractionsData, FractionsMove>;

const EQUAL_SHARES = ['2.G.3'];
const FRACTIONS = ['2.G.3', '3.NF.1'];

function createToppingKind(notation: 'words' | 'symbol'): FractionsKind {
  return {
    id: `top-from-${notation}`,
    standards: FRACTIONS,
    generate: ({ random, isEasy }) => {
      const denominator = random.pickInteger(2, 4);
      const maxNumerator = notation === 'symbol' ? denominator : denominator - 1;
      return createToppingItem(
        random,
        { numerator: isEasy ? 1 : random.pickInteger(1, maxNumerator), denominator },
        notation,
      );
    },
  };
}

function createKind(
  id: string,
  generate: FractionsKind['generate'],
  standards = EQUAL_SHARES,
): FractionsKind {
  return { id, standards, generate };
}

export const rules: GameRules<FractionsData, FractionsMove> = {
  levels: [
    {
      objective: 'Cut and serve fair halves.',
      kinds: [
        createKind('cut-halves', ({ random }) => createCutItem(random, 2)),
        createKind('serve-halves', ({ random }) => createFairSharesItem(random, [2, 2])),
        createKind('top-a-half', ({ random }) =>
          createToppingItem(random, { numerator: 1, denominator: 2 }, 'words'),
        ),
      ],
    },
    {
      objective: 'Cut and serve thirds and fourths.',
      kinds: [
        createKind('cut-shares', ({ random, isEasy }) =>
          createCutItem(random, isEasy ? 4 : random.pickInteger(3, 4)),
        ),
        createKind('serve-shares', ({ random }) =>
          createFairSharesItem(random, random.shuffleElements([3, 4])),
        ),
        createKind('top-a-share', ({ random, isEasy }) =>
          createToppingItem(
            random,
            { numerator: 1, denominator: isEasy ? 2 : random.pickInteger(2, 4) },
            'words',
          ),
        ),
      ],
    },
    {
      objective: 'Find a half, a third and a fourth by name.',
      kinds: [
        createKind('match-a-share', (request) => createMatchWordsItem(request, 'a-share')),
        createKind('match-counted-shares', (request) => createMatchWordsItem(request, 'counted'), FRACTIONS),
        createToppingKind('words'),
      ],
    },
    {
      objective: 'Cut shares in new ways, find wholes and read fractions.',
      kinds: [
        createKind('cut-another-way', createRecutItem),
        createKind('serve-unlike-shares', createUnlikeSharesItem),
        createKind('serve-wholes', createWholesItem, FRACTIONS),
        createKind('compare-shares', createCompareItem, FRACTIONS),
        createToppingKind('symbol'),
      ],
    },
  ],
  slips: {
    'unequal-parts': {
      hint: 'Not fair! One piece is bigger than another. Fair shares are all the same size.',
      description: 'Calling pieces halves, thirds or fourths when they are not equal',
      activity:
        'Cut toast into one big and one small piece, and offer your child the small "half." Ask what is wrong. Let them cut the next slice, and stack the pieces to check.',
    },
    'more-parts-bigger': {
      hint: 'A bigger number does not mean a bigger slice. More pieces means that each piece is smaller.',
      description: 'Thinking that more parts make each part bigger',
      activity:
        'Cut one tortilla into 2 equal pieces and another into 4. Ask which piece a hungry person would pick, then lay a fourth on top of a half.',
    },
    'counts-cuts': {
      hint: 'You made too many pieces. Count the pieces, not the cuts.',
      description: 'Counting the cuts instead of the pieces',
      activity:
        'Slice a banana one cut at a time. Before each cut, ask how many pieces there will be. How many cuts make thirds?',
    },
    'same-shape-only': {
      hint: 'Those shares are fair, but they have the same shape as on the card. Try a new kind of cut.',
      description: 'Thinking that equal shares can have only one shape',
      activity:
        'Cut one sandwich into 4 squares and another into 4 triangles. Ask whether a square or a triangle is more to eat, and why they are the same.',
    },
  },
  createInitialMove: (data) =>
    data.task === 'cut' ? EMPTY_MOVE : { ...EMPTY_MOVE, servedIndices: data.orders.map(() => null) },
  judgeMove,
};
