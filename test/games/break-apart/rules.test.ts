import { createRange, sumValues } from '../../../src/engine/arrays';
import { computeCargo } from '../../../src/games/boulder-smash/cargoModel';
import { createPartnersItem } from '../../../src/games/boulder-smash/items';
import { findCutIndex, getBoulderLayout, getCutOffset } from '../../../src/games/boulder-smash/layout';
import { listCrystals, type BoulderData } from '../../../src/games/boulder-smash/model';
import { rules } from '../../../src/games/boulder-smash/rules';

const createSum = (cart, boulder): BoulderData => ({ task: 'add', cart, boulder, unknown: 'result' });
const createMove = (cutIndex, value) => ({ cutIndex, isSplit: true, digits: String(value) });

describe('break-apart', () => {
  test.each([2, 3])('8 + 5 is right when cut after crystal %i', (cutIndex) => {
    expect(rules.judgeMove(createSum(8, 5), createMove(cutIndex, 13))).toEqual({ outcome: 'right' });
  });

  test('38 + 25 may go by way of 60, with pieces of 22 and 3', () => {
    expect(rules.judgeMove(createSum(38, 25), createMove(4, 63))).toEqual({ outcome: 'right' });
  });

  test('40 for 38 + 7 is the piece-left-out slip', () => {
    expect(rules.judgeMove(createSum(38, 7), createMove(2, 40))).toEqual({
      outcome: 'wrong',
      childAnswer: '40',
      slipId: 'piece-left-out',
    });
  });

  test('45 for 38 + 7 = 40 + ? is the result-after-equals slip', () => {
    expect(rules.judgeMove({ ...createSum(38, 7), unknown: 'remainder' }, createMove(2, 45))).toMatchObject({
      slipId: 'result-after-equals',
    });
  });

  test('the worked solution for 6 off of 10 cuts after the sixth crystal', () => {
    expect(createPartnersItem(10, 6).steps.at(-1).move.cutIndex).toBe(6);
  });

  test('a second try keeps a split that fits', () => {
    expect(rules.createRetryMove(createSum(8, 5), createMove(2, 10))).toEqual({
      cutIndex: 2,
      isSplit: true,
      digits: '',
    });
  });

  test('a second try rejoins a split that does not fit', () => {
    expect(rules.createRetryMove(createSum(8, 5), createMove(1, 13)).isSplit).toBe(false);
  });

  test("a boulder's crystals add up to its value", () => {
    const values = createRange(98, 2);
    expect(values.map((value) => sumValues(listCrystals(value)))).toEqual(values);
  });

  test.each([
    [38, 2],
    [38, 21],
    [43, -3],
    [43, -5],
    [63, -24],
    [0, 17],
  ])('a cart of %i changed by %i shows crystals worth the result', (given, change) => {
    const { tens, ones } = computeCargo(given, change);
    const countRemaining = (states) => states.filter((state) => state !== 'removed').length;
    expect(10 * countRemaining(tens) + countRemaining(ones)).toBe(given + change);
  });

  test('a touch on a drawn gap selects that gap', () => {
    const layout = getBoulderLayout(13, 500);
    const cutIndices = createRange(12, 1);
    expect(
      cutIndices.map((cutIndex) => findCutIndex(layout, layout.frame.x + getCutOffset(layout, cutIndex))),
    ).toEqual(cutIndices);
  });

  test('a touch past either end leaves a crystal in both pieces', () => {
    expect([-50, 500].map((x) => findCutIndex(getBoulderLayout(7, 500), x))).toEqual([1, 6]);
  });
});
