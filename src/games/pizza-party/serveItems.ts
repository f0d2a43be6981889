import { createRange, getElement } from '../../engine/arrays';
import type { Random } from '../../engine/random';
import { formatList } from '../../engine/words';
import type { ItemRequest } from '../types';
import { listEqualPatterns, listUnequalPatterns } from './cutPatterns';
import {
  describePizza,
  EMPTY_MOVE,
  getPluralShareName,
  getToppedFraction,
  spellFraction,
  type Fraction,
  type FractionsContent,
  type Order,
} from './model';
import { PIZZA_SHAPES, type Pizza, type PizzaShape } from './pizza';

interface Serving {
  order: Order;
  pizza: Pizza;
  /** The worked step that serves `pizza`. */
  explanation: string;
}

interface ServeOptions extends Pick<FractionsContent, 'text' | 'hint'> {
  /** The first worked step. */
  introduction: string;
  servings: Serving[];
  distractors: Pizza[];
  isBoxed?: boolean;
}

const DENOMINATORS = [2, 3, 4];
const EQUAL_SHARES_HINT = 'Count the pieces. Then check that they are all the same size.';

function createServeItem(
  random: Random,
  { text, hint, introduction, servings, distractors, isBoxed = false }: ServeOptions,
): FractionsContent {
  const pizzas = random.shuffleElements([...servings.map(({ pizza }) => pizza), ...distractors]);
  const orders = servings.map(({ order }) => order);
  const describeChoice = (pizza: Pizza): string =>
    isBoxed ? spellFraction(getToppedFraction(pizza)) : describePizza(pizza);
  const steps = [introduction, ...servings.map(({ explanation }) => explanation)].map(
    (stepText, servedCount) => ({
      text: stepText,
      move: {
        ...EMPTY_MOVE,
        servedIndices: servings.map(({ pizza }, index) =>
          index < servedCount ? pizzas.indexOf(pizza) : null,
        ),
      },
    }),
  );
  return {
    text,
    summary: `${text} The choices: ${pizzas.map(describeChoice).join('; ')}.`,
    hint,
    steps,
    answer: servings.map(({ pizza }) => describeChoice(pizza)).join('; '),
    data: { task: 'serve', pizzas, orders, isBoxed },
    mathKey: `${text} ${pizzas.map((pizza) => `${pizza.shape} ${describeChoice(pizza)}`).join()}`,
  };
}

function createEqualPizza(random: Random, shape: PizzaShape, { numerator, denominator }: Fraction): Pizza {
  return {
    shape,
    cuts: random.pickElement(listEqualPatterns(shape, denominator)),
    toppedIndices: createRange(numerator),
  };
}

function createUnequalPizza(random: Random, shape: PizzaShape, { numerator, denominator }: Fraction): Pizza {
  return {
    shape,
    cuts: random.pickElement(listUnequalPatterns(shape, denominator)),
    toppedIndices: createRange(numerator),
  };
}

function createSharesServing(pizza: Pizza, label: string): Serving {
  return {
    order: { type: 'shares', label, ...getToppedFraction(pizza) },
    pizza,
    explanation: `This pizza has ${describePizza(pizza)}. It shows ${label}.`,
  };
}

/** One guest, one fair pizza and one unfair pizza for each of `denominators`. */
export function createFairSharesItem(random: Random, denominators: number[]): FractionsContent {
  const shapes = random.shuffleElements(PIZZA_SHAPES);
  const fractions = denominators.map((denominator) => ({ numerator: 0, denominator }));
  const shareNames = [...new Set(denominators)].map(getPluralShareName);
  return createServeItem(random, {
    text: `Serve the pizzas that are cut into ${shareNames.join(' or ')}.`,
    hint: EQUAL_SHARES_HINT,
    introduction: 'Fair shares are all the same size. Skip any pizza with big and small pieces.',
    servings: fractions.map((fraction, index) =>
      createSharesServing(
        createEqualPizza(random, getElement(shapes, index), fraction),
        getPluralShareName(fraction.denominator),
      ),
    ),
    distractors: fractions.map((fraction) =>
      createUnequalPizza(random, random.pickElement(PIZZA_SHAPES), fraction),
    ),
  });
}

export function createMatchWordsItem(
  { random, isEasy }: ItemRequest,
  wording: 'a-share' | 'counted',
): FractionsContent {
  const fractions = random
    .shuffleElements(DENOMINATORS)
    .slice(0, isEasy ? 2 : 3)
    .map((denominator) => ({
      // Two fourths is left out, because it would also fill an order for one half.
      numerator: wording === 'a-share' ? 1 : random.pickElement([1, denominator - 1]),
      denominator,
    }));
  const fourthName = random.pickElement(['fourth', 'quarter']);
  const formatLabel = (fraction: Fraction): string =>
    wording === 'counted'
      ? spellFraction(fraction)
      : `a ${getElement(['half', 'third', fourthName], fraction.denominator - 2)}`;
  return createServeItem(random, {
    text: `Match the pepperoni to the orders: ${formatList(fractions.map(formatLabel))}.`,
    hint: 'Count all the equal pieces to name the share. Then count the pieces with pepperoni.',
    introduction:
      'Count all the equal pieces. 2 make halves, 3 make thirds, and 4 make fourths, or quarters.',
    servings: fractions.map((fraction) =>
      createSharesServing(
        createEqualPizza(random, random.pickElement(PIZZA_SHAPES), fraction),
        formatLabel(fraction),
      ),
    ),
    // An unequal pizza is no distractor here: its topped slice could be exactly a third or a fourth by area.
    distractors: [createEqualPizza(random, 'round', { numerator: 1, denominator: 6 })],
  });
}

export function createUnlikeSharesItem({ random, isEasy }: ItemRequest): FractionsContent {
  const denominator = isEasy ? 2 : random.pickElement([2, 4, 4]);
  const shareName = getPluralShareName(denominator);
  const patterns = listEqualPatterns('square', denominator);
  const stripsAndOther = [random.pickElement(patterns.slice(0, 2)), random.pickElement(patterns.slice(2))];
  const unequalPatterns = random.shuffleElements(listUnequalPatterns('square', denominator)).slice(0, 2);
  const createPizza = (cuts: Pizza['cuts']): Pizza => ({ shape: 'square', cuts, toppedIndices: [] });
  return createServeItem(random, {
    text: `Serve two pizzas that show ${shareName} in different ways.`,
    hint: EQUAL_SHARES_HINT,
    introduction: `The same pizza can be cut into ${shareName} of different shapes. Only the size matters.`,
    servings: stripsAndOther.map((cuts) => createSharesServing(createPizza(cuts), shareName)),
    distractors: unequalPatterns.map(createPizza),
  });
}

export function createWholesItem({ random }: ItemRequest): FractionsContent {
  const pickDenominators = (): number[] => random.shuffleElements(DENOMINATORS).slice(0, 2);
  return createServeItem(random, {
    text: 'Serve the boxes that hold one whole pizza.',
    hint: 'Picture the pizza in each box. Are all of its pieces there?',
    introduction: 'A pizza is whole when every one of its equal pieces is there.',
    servings: pickDenominators().map((denominator) => {
      const fraction = { numerator: denominator, denominator };
      return {
        order: { type: 'whole', label: 'one whole' },
        pizza: createEqualPizza(random, 'round', fraction),
        explanation: `A pizza cut into ${getPluralShareName(denominator)} has ${denominator} pieces. So ${spellFraction(fraction)} make one whole.`,
      };
    }),
    distractors: pickDenominators().map((denominator) =>
      createEqualPizza(random, 'round', { numerator: random.pickInteger(1, denominator - 1), denominator }),
    ),
    isBoxed: true,
  });
}

export function createCompareItem({ random, isEasy }: ItemRequest): FractionsContent {
  const fractions = random
    .shuffleElements(isEasy ? DENOMINATORS : [...DENOMINATORS, 6, 8])
    .slice(0, 3)
    .sort((first, second) => first - second)
    .map((denominator) => ({ numerator: 1, denominator }));
  const createServing = (type: 'biggest' | 'smallest', fraction: Fraction): Serving => ({
    order: { type, label: `${type} slice` },
    pizza: createEqualPizza(random, 'round', fraction),
    explanation: `This pizza was cut into the ${type === 'biggest' ? 'fewest' : 'most'} pieces: ${fraction.denominator}. So ${spellFraction(fraction)} is the ${type} slice.`,
  });
  const servings = random.shuffleElements([
    createServing('biggest', getElement(fractions, 0)),
    createServing('smallest', getElement(fractions, 2)),
  ]);
  return createServeItem(random, {
    text: `The pizzas were the same size. Serve the ${servings.map(({ order }) => order.type).join(' and the ')} slice.`,
    hint: 'Think of sharing one pizza with more and more friends. What happens to your slice?',
    introduction: 'The more pieces we cut from one pizza, the smaller each piece gets.',
    servings,
    distractors: [createEqualPizza(random, 'round', getElement(fractions, 1))],
    isBoxed: true,
  });
}
