import { createRange } from '../../../src/engine/arrays';
import { createRandom } from '../../../src/engine/random';
import { ALL_TABLES, getFactKey, pickFact, pickGates } from '../../../src/games/rocket-streak/facts';
import type { Fact } from '../../../src/games/rocket-streak/model';
import { rules } from '../../../src/games/rocket-streak/rules';
import { selectStrategy } from '../../../src/games/rocket-streak/strategies';
import { createDealer } from '../../../src/games/round/dealer';
import { parseNumbers } from '../gameSpec';

const FACTS = createRange(10, 1).flatMap((left) => createRange(10, 1).map((right): Fact => [left, right]));
const ALL_KNOWN = Object.fromEntries(FACTS.map((fact) => [fact.join('x'), [true]]));

function dealItems(level: number, count: number, factResults = {}) {
  const dealer = createDealer(rules, createRandom(1));
  return createRange(count).map(() => dealer.dealItem({ level, isReview: false, factResults }));
}

function measurePickRate(factKey: string, factResults) {
  const request = { random: createRandom(1), isEasy: false, factResults };
  return createRange(200).filter(() => getFactKey(pickFact(ALL_TABLES, request)) === factKey).length / 200;
}

function judgeDigits(fact: Fact, digits: string) {
  return rules.judgeMove({ fact, gates: [], chart: selectStrategy(fact).chart }, { digits });
}

test('factKey has the factors in the order asked', () => {
  const items = dealItems(5, 100);
  expect(items.map(({ factKey }) => factKey)).toEqual(items.map(({ text }) => parseNumbers(text).join('x')));
});

test('level 4 reaches all 100 facts for a child who answers every one', () => {
  const dealer = createDealer(rules, createRandom(1));
  const factResults = {};
  for (let index = 0; index < 400; index++) {
    factResults[dealer.dealItem({ level: 4, isReview: false, factResults }).factKey] = [true];
  }
  expect(factResults).toEqual(ALL_KNOWN);
});

test('a missed fact is preferred to 99 unseen ones', () => {
  expect(measurePickRate('6x7', { '6x7': [true, false] })).toBeGreaterThan(0.7);
});

test('an unseen fact is preferred to 99 known ones', () => {
  expect(measurePickRate('6x7', { ...ALL_KNOWN, '6x7': undefined })).toBeGreaterThan(0.7);
});

test('a missed fact loses its priority once it is answered correctly', () => {
  expect(measurePickRate('6x7', { ...ALL_KNOWN, '6x7': [false, true] })).toBeLessThan(0.05);
});

test('a single missed fact is dealt once in a round', () => {
  const items = dealItems(4, 10, { ...ALL_KNOWN, '6x7': [false] });
  expect(items.filter(({ factKey }) => factKey === '6x7')).toHaveLength(1);
});

test('every fact gets four different gates', () => {
  const random = createRandom(1);
  const gateSets = createRange(10).flatMap(() => FACTS.map((fact) => new Set(pickGates(fact, random))));
  expect(gateSets.filter(({ size }) => size !== 4)).toEqual([]);
});

test('every star chart has as many stars as the product', () => {
  const charts = FACTS.map((fact) => selectStrategy(fact).chart);
  expect(charts.map(({ rowCount, columnCount }) => rowCount * columnCount)).toEqual(
    FACTS.map(([left, right]) => left * right),
  );
});

test('no hint contains the product', () => {
  expect(FACTS.filter((fact) => parseNumbers(selectStrategy(fact).hint).includes(fact[0] * fact[1]))).toEqual(
    [],
  );
});

test('13 for 6 × 7 is the adds-factors slip', () => {
  expect(judgeDigits([6, 7], '13')).toMatchObject({ slipId: 'adds-factors' });
});

test('48 for 6 × 7 is the neighboring-fact slip', () => {
  expect(judgeDigits([6, 7], '48')).toMatchObject({ slipId: 'neighboring-fact' });
});
