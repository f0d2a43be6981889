import { createRange, getElement } from '../../engine/arrays';
import type { Random } from '../../engine/random';
import type { ItemRequest } from '../types';
import { GATE_COUNT, type Fact } from './model';

const MAX_FACTOR = 10;
const MAX_EASY_FACTOR = 5;
/** One pick in this many skips a priority group, so the dealer can avoid a fact that it has just dealt. */
const GROUP_SKIP_ODDS = 5;

export const ALL_TABLES = createRange(MAX_FACTOR, 1);
const ALL_FACTS = ALL_TABLES.flatMap((left) => ALL_TABLES.map((right): Fact => [left, right]));

export function getFactKey([left, right]: Fact): string {
  return `${left}x${right}`;
}

/** Picks a fact with a factor in `tables`, preferring missed facts, then unseen ones. */
export function pickFact(tables: readonly number[], { random, isEasy, factResults }: ItemRequest): Fact {
  const maxFactor = isEasy ? MAX_EASY_FACTOR : MAX_FACTOR;
  const facts = ALL_FACTS.filter(
    ([left, right]) =>
      (tables.includes(left) && right <= maxFactor) || (tables.includes(right) && left <= maxFactor),
  );
  const listByLastResult = (result: boolean | undefined): Fact[] =>
    facts.filter((fact) => factResults[getFactKey(fact)]?.at(-1) === result);
  const groups = [listByLastResult(false), listByLastResult(undefined), listByLastResult(true)].filter(
    (group) => group.length > 0,
  );
  const pickedGroup = groups.find(() => random.pickInteger(1, GROUP_SKIP_ODDS) > 1);
  return random.pickElement(pickedGroup ?? getElement(groups, -1));
}

/** Products of the facts in which one factor differs by 1. */
export function listNeighborProducts([left, right]: Fact): number[] {
  return [-1, 1].flatMap((offset) => [(left + offset) * right, left * (right + offset)]);
}

/** Returns the product and three distractors. The product's position and rank are both random. */
export function pickGates(fact: Fact, random: Random): number[] {
  const [left, right] = fact;
  const product = left * right;
  const slipValues = random.shuffleElements([left + right, ...listNeighborProducts(fact)]);
  const nearbyValues = [-2, 2, -1, 1, -3, 3].map((offset) => product + offset);
  const distractors = [...new Set([...slipValues, ...nearbyValues])];
  const lowerValues = distractors
    .filter((value) => value >= 0 && value < product)
    .slice(0, random.pickInteger(0, GATE_COUNT - 1));
  const higherValues = distractors.filter((value) => value > product);
  return random.shuffleElements([...lowerValues, product, ...higherValues].slice(0, GATE_COUNT));
}
