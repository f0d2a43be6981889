import fc from 'fast-check';
import { sumValues } from '../../../src/engine/arrays';
import { createRandom } from '../../../src/engine/random';
import { getPolygonArea } from '../../../src/games/kit/polygon';
import { createToppingItem } from '../../../src/games/pizza-party/cutItems';
import { listEqualPatterns, listUnequalPatterns } from '../../../src/games/pizza-party/cutPatterns';
import { getOutline, listSlices, PIZZA_SHAPES } from '../../../src/games/pizza-party/pizza';
import { rules } from '../../../src/games/pizza-party/rules';
import { listAnchors, snapSwipe } from '../../../src/games/pizza-party/snapping';
import { createCutMove, createCuts } from './spec';

const SHAPES_AND_COUNTS = PIZZA_SHAPES.flatMap((shape) => [2, 3, 4].map((count) => [shape, count] as const));

const createSegment = (fromX, fromY, toX, toY) => ({ from: { x: fromX, y: fromY }, to: { x: toX, y: toY } });
const listShares = (shape, cuts) =>
  listSlices({ shape, cuts }).map((slice) => getPolygonArea(slice) / getPolygonArea(getOutline(shape)));
const judgeCuts = (shape, denominator, cuts) =>
  rules.judgeMove({ task: 'cut', shape, numerator: 0, denominator }, createCutMove(cuts));

describe('fractions picture', () => {
  test.each(SHAPES_AND_COUNTS)('a %s pizza in %i equal shares has slices of equal area', (shape, count) => {
    for (const cuts of listEqualPatterns(shape, count))
      expect(listShares(shape, cuts)).toEqual(Array(count).fill(expect.closeTo(1 / count, 6)));
  });

  test.each(SHAPES_AND_COUNTS)(
    'an unfair %s pizza of %i has a slice nearly twice the size of another',
    (shape, count) => {
      for (const cuts of listUnequalPatterns(shape, count)) {
        const shares = listShares(shape, cuts);
        expect(Math.max(...shares) / Math.min(...shares)).toBeGreaterThan(1.9);
      }
    },
  );

  test('the slices of any swipes add up to the whole pizza', () => {
    const coordinate = fc.integer({ min: -12, max: 12 }).map((value) => value / 10);
    const swipe = fc
      .tuple(coordinate, coordinate, coordinate, coordinate)
      .filter(([fromX, , toX]) => fromX !== toX);
    fc.assert(
      fc.property(fc.array(swipe, { maxLength: 4 }), (swipes) => {
        const cuts = swipes.flatMap((ends) =>
          snapSwipe('rectangular', listAnchors('rectangular', 3), createSegment(...ends)),
        );
        expect(sumValues(listShares('rectangular', cuts))).toBeCloseTo(1, 5);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe('fractions snapping', () => {
  test.each(PIZZA_SHAPES)('a slightly crooked swipe halves a %s pizza', (shape) => {
    const cuts = snapSwipe(shape, listAnchors(shape, 2), createSegment(0.18, -1.1, -0.05, 0.7));
    expect(judgeCuts(shape, 2, cuts).outcome).toBe('right');
  });

  test.each(PIZZA_SHAPES)('a swipe far from the middle of a %s pizza makes unequal parts', (shape) => {
    const cuts = snapSwipe(shape, listAnchors(shape, 2), createSegment(0.5, -0.9, 0.5, 0.9));
    expect(judgeCuts(shape, 2, cuts)).toMatchObject({ slipId: 'unequal-parts' });
  });

  test('a swipe along the crust cuts nothing', () => {
    expect(snapSwipe('square', listAnchors('square', 2), createSegment(-1, -1, 1, -1))).toEqual([]);
  });
});

describe('fractions judge', () => {
  test('accepts slanted halves', () => {
    expect(judgeCuts('square', 2, [createSegment(-0.5, -1, 0.5, 1)]).outcome).toBe('right');
  });

  test('accepts fourths of equal area and unlike shape', () => {
    const diagonals = [createSegment(-1, -0.75, 1, 0.75), createSegment(1, -0.75, -1, 0.75)];
    expect(judgeCuts('rectangular', 4, diagonals).outcome).toBe('right');
  });

  test('refuses fair shares with too many topped', () => {
    const move = createCutMove(createCuts('round', [1 / 3, 2 / 3]), 2);
    expect(rules.judgeMove({ task: 'cut', shape: 'round', numerator: 1, denominator: 3 }, move).outcome).toBe(
      'wrong',
    );
  });
});

test('fractions speech says "one fourth" for 1/4', () => {
  expect(createToppingItem(createRandom(1), { numerator: 1, denominator: 4 }, 'symbol')).toMatchObject({
    text: expect.stringContaining('1/4'),
    spoken: 'Cut into fourths. Put pepperoni on one fourth of the pizza.',
  });
});
