import { createRange } from '../../../src/engine/arrays';
import { createRandom } from '../../../src/engine/random';
import { createDealer } from '../../../src/games/round/dealer';
import { createEchoRules } from '../../support/echoRules';

function setUpDealer() {
  const dealer = createDealer(createEchoRules(), createRandom(1));
  const dealItems = (count, level, isReview = false) =>
    createRange(count).map(() => dealer.dealItem({ level, isReview, factResults: {} }));
  return { dealer, dealItems };
}

test('every kind of a level is dealt before one repeats', () => {
  expect(
    setUpDealer()
      .dealItems(3, 2)
      .map(({ kind }) => kind)
      .sort(),
  ).toEqual(['2a', '2b', '2c']);
});

test('level 5 mixes the kinds of every level', () => {
  expect(
    new Set(
      setUpDealer()
        .dealItems(12, 5)
        .map(({ kind }) => kind),
    ).size,
  ).toBe(12);
});

test('only the item after a miss has its support on', () => {
  const { dealer, dealItems } = setUpDealer();
  dealItems(1, 3);
  dealer.recordMiss();
  expect(dealItems(2, 3).map(({ hasSupport }) => hasSupport)).toEqual([true, false]);
});

test('a review gives no support after a miss', () => {
  const { dealer, dealItems } = setUpDealer();
  dealItems(1, 5, true);
  dealer.recordMiss();
  expect(dealItems(1, 5, true)[0].hasSupport).toBe(false);
});

test('a missed kind returns within three items', () => {
  const { dealer, dealItems } = setUpDealer();
  const [missed] = dealItems(1, 5);
  dealer.recordMiss();
  expect(dealItems(3, 5).map(({ kind }) => kind)).toContain(missed.kind);
});
