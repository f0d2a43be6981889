import { createRange } from '../../engine/arrays';
import type { Random } from '../../engine/random';
import { formatCount } from '../../engine/words';
import type { Segment } from '../kit/polygon';
import type { ItemRequest, Step } from '../types';
import { listEqualPatterns } from './cutPatterns';
import { haveSameShapes } from './judge';
import {
  EMPTY_MOVE,
  getPluralShareName,
  spellFraction,
  type Fraction,
  type FractionsContent,
  type FractionsMove,
} from './model';
import { listSlices, PIZZA_SHAPES } from './pizza';

function createCutSteps(denominator: number, cuts: Segment[]): Step<FractionsMove>[] {
  return [
    {
      text: `To make ${getPluralShareName(denominator)}, we need ${denominator} pieces of the same size.`,
      move: EMPTY_MOVE,
    },
    {
      text: `Make the pieces the same size. Each piece is ${spellFraction({ numerator: 1, denominator })} of the pizza.`,
      move: { ...EMPTY_MOVE, cuts },
      focus: 'shares',
    },
  ];
}

export function createCutItem(random: Random, denominator: number): FractionsContent {
  const shape = random.pickElement(PIZZA_SHAPES);
  const cuts = random.pickElement(listEqualPatterns(shape, denominator));
  return {
    text: `Cut the pizza into ${getPluralShareName(denominator)}.`,
    hint: 'Each guest needs one piece, all the same size. Count the spaces between the dots.',
    steps: [
      ...createCutSteps(denominator, cuts),
      {
        text: `Together, ${spellFraction({ numerator: denominator, denominator })} make the whole pizza.`,
        move: { ...EMPTY_MOVE, cuts },
      },
    ],
    answer: `${denominator} equal pieces`,
    data: { task: 'cut', shape, numerator: 0, denominator },
    mathKey: `cut ${shape} ${denominator}`,
  };
}

export function createToppingItem(
  random: Random,
  fraction: Fraction,
  notation: 'words' | 'symbol',
): FractionsContent {
  const { numerator, denominator } = fraction;
  const shape = random.pickElement(PIZZA_SHAPES);
  const cuts = random.pickElement(listEqualPatterns(shape, denominator));
  const words = spellFraction(fraction);
  const formatQuestion = (amount: string): string =>
    `Cut into ${getPluralShareName(denominator)}. Put pepperoni on ${amount} of the pizza.`;
  return {
    text: formatQuestion(notation === 'symbol' ? `${numerator}/${denominator} (${words})` : words),
    spoken: formatQuestion(words),
    hint: 'First cut one equal piece for each guest. How many of those pieces get pepperoni?',
    steps: [
      ...createCutSteps(denominator, cuts),
      {
        text: `Put pepperoni on ${formatCount(numerator, 'piece')} out of ${denominator}. That is ${words} of the pizza.`,
        move: { ...EMPTY_MOVE, cuts, toppedIndices: createRange(numerator) },
      },
    ],
    answer: `${denominator} equal pieces, ${numerator} with pepperoni`,
    data: { task: 'cut', shape, ...fraction },
    mathKey: `top ${shape} ${numerator}/${denominator}`,
  };
}

export function createRecutItem({ random, isEasy }: ItemRequest): FractionsContent {
  const denominator = isEasy ? 2 : random.pickInteger(2, 4);
  const shape = denominator === 3 || random.pickBoolean() ? 'rectangular' : 'square';
  const patterns = listEqualPatterns(shape, denominator);
  const exampleCuts = random.pickElement(patterns);
  const exampleSlices = listSlices({ shape, cuts: exampleCuts });
  const cuts = random.pickElement(
    patterns.filter((pattern) => !haveSameShapes(listSlices({ shape, cuts: pattern }), exampleSlices)),
  );
  const shareName = getPluralShareName(denominator);
  return {
    text: `The card shows ${shareName}. Cut ${shareName} that have a new shape.`,
    summary: `Shown a pizza cut into ${shareName}, cut ${shareName} of another shape.`,
    hint:
      denominator === 3
        ? 'Look at the pizza on the card. Do its cuts go across or down? What else could you try?'
        : 'Look at the pizza on the card. Could you cut across, down, or corner to corner instead?',
    steps: [
      ...createCutSteps(denominator, cuts),
      {
        text: `Both pizzas show ${shareName}. The shapes are different, but the shares are the same size.`,
        move: { ...EMPTY_MOVE, cuts },
      },
    ],
    answer: `${denominator} equal pieces of a new shape`,
    data: { task: 'cut', shape, numerator: 0, denominator, exampleCuts },
    mathKey: `recut ${shape} ${denominator}`,
  };
}
