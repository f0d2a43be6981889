import { createRange } from '../../../src/engine/arrays';
import { BELT_COIN_SIZE, getBeltLayout, getBeltPoint } from '../../../src/games/coin-dash/layout';
import { formatFact, grabCoin } from '../../../src/games/coin-dash/model';
import { rules } from '../../../src/games/coin-dash/rules';
import { computeLamps } from '../../../src/games/coin-dash/tenFrames';
import { MESSAGE_CLEARANCE, SCENE_WIDTH } from '../../../src/games/kit/geometry';
import { dealRounds } from '../rulesSuite';

const coins = createRange(8, 2);
const missingAddend = { terms: [8, null, 13], coins };

describe('add-facts', () => {
  test('a subtraction item shows its fact as a subtraction', () => {
    const subtraction = { ...missingAddend, isSubtraction: true };
    expect(formatFact(subtraction, { grabbedCoins: [null, 5, null] })).toBe('13 − 8 = 5');
  });

  test.each([
    [6, 'off-by-one'],
    [2, 'stopped-at-ten'],
  ])('8 + %i for 13 is the %s slip', (coin, slipId) => {
    expect(rules.judgeMove(missingAddend, { grabbedCoins: [null, coin, null] })).toEqual({
      outcome: 'wrong',
      childAnswer: String(coin),
      slipId,
    });
  });

  test('a grab with every slot full replaces the grabbed coin', () => {
    expect(grabCoin(missingAddend, { grabbedCoins: [null, 4, null] }, 5)).toEqual({
      grabbedCoins: [null, 5, null],
    });
  });

  test('one coin cannot fill two slots', () => {
    const move = { grabbedCoins: [6, null, null] };
    expect(grabCoin({ terms: [null, null, 12], coins }, move, 6)).toEqual(move);
  });

  test('worked solutions use distinct coins from the belt', () => {
    const isPlayable = ({ data, steps }) => {
      const grabbed = steps.at(-1).move.grabbedCoins.filter(Boolean);
      return data.coins.filter((coin) => grabbed.includes(coin)).length === grabbed.length;
    };
    expect(
      dealRounds(rules, 5)
        .flat()
        .find((item) => !isPlayable(item)),
    ).toBeUndefined();
  });

  test('2 + 3 at a gate of 4 lights four lamps and leaves one over', () => {
    expect(computeLamps([2, 3], 4)).toEqual({
      litCells: [
        [0, 1],
        [2, 3],
      ],
      surplusCells: [4],
    });
  });

  describe.each([500, 640, 700])('the belt at scene height %i', (sceneHeight) => {
    const layout = getBeltLayout(sceneHeight);
    const lapCounts = createRange(400).map((index) => index / 200);

    test('keeps every coin inside the scene and below the hint', () => {
      const points = lapCounts.map((lapCount) => getBeltPoint(layout, lapCount));
      const margins = points.flatMap(({ x, y }) => [x, SCENE_WIDTH - x, y - MESSAGE_CLEARANCE]);
      expect(Math.min(...margins)).toBeGreaterThanOrEqual(BELT_COIN_SIZE / 2);
    });

    test('never overlaps neighbouring coins', () => {
      const distances = lapCounts.map((lapCount) => {
        const point = getBeltPoint(layout, lapCount);
        const next = getBeltPoint(layout, lapCount + 1 / coins.length);
        return Math.hypot(point.x - next.x, point.y - next.y);
      });
      expect(Math.min(...distances)).toBeGreaterThan(BELT_COIN_SIZE);
    });
  });
});
