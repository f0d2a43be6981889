import { sumValues } from '../../../src/engine/arrays';
import { layOutBlocks, PILE_SIZE } from '../../../src/games/seesaw-circus/compare/blockPaths';
import { rules } from '../../../src/games/seesaw-circus/compare/rules';
import { getLoadFrame, getTiltDegrees } from '../../../src/games/seesaw-circus/layout';

const NUMERALS = { leftForm: 'numeral', rightForm: 'numeral' } as const;

function judgeBalls(template, balls, changes = {}) {
  return rules.judgeMove({ template, balls, ...NUMERALS, ...changes }, { ballIndices: [...balls.keys()] });
}

/** Returns how far the left seat is drawn below the right one. */
function getLeftSeatDrop(leftWeight, rightWeight) {
  const tiltDegrees = getTiltDegrees(leftWeight, rightWeight);
  return getLoadFrame('left', tiltDegrees, 500).y - getLoadFrame('right', tiltDegrees, 500).y;
}

test.each(['824', '842'])('%s makes ??? > 663 true', (digits) => {
  expect(judgeBalls('??? > 663', [...digits])).toEqual({ outcome: 'right' });
});

test('a statement with a blank left is not yet an answer', () => {
  const data = { template: '??? > 663', balls: ['8', '2', '4'], ...NUMERALS };
  expect(rules.judgeMove(data, { ballIndices: [0, 1, null] }).outcome).toBe('incomplete');
});

test('89 > 123 is the first-digit-only slip', () => {
  expect(judgeBalls('89 ? 123', ['>'])).toEqual({
    outcome: 'wrong',
    childAnswer: '89 > 123',
    slipId: 'first-digit-only',
  });
});

test('47 > 52 is the sign-reversed slip', () => {
  expect(judgeBalls('47 ? 52', ['>'])).toMatchObject({ slipId: 'sign-reversed' });
});

test('300 + 40 + 7 > 347 is the form-over-value slip', () => {
  expect(judgeBalls('347 ? 347', ['>'], { leftForm: 'expanded' })).toMatchObject({
    slipId: 'form-over-value',
  });
});

describe('the drawn seesaw', () => {
  test('the left seat is clearly lower when it is heavier by 1', () => {
    expect(getLeftSeatDrop(999, 998)).toBeGreaterThan(40);
  });

  test('the right seat is clearly lower when it is heavier by 1', () => {
    expect(getLeftSeatDrop(998, 999)).toBeLessThan(-40);
  });

  test('equal loads are level', () => {
    expect(getLeftSeatDrop(347, 347)).toBe(0);
  });
});

describe('the drawn blocks', () => {
  test.each([47, 305, 999])('the blocks of %i have that area in unit squares', (value) => {
    const blocks = Object.values(layOutBlocks(value, 2)).flat();
    expect(sumValues(blocks.map(({ width, height }) => (width * height) / 4))).toBe(value);
  });

  test('the blocks of 999 fit on a drum', () => {
    const blocks = Object.values(layOutBlocks(999, 3.5)).flat();
    expect(blocks.filter(({ x, y, width }) => x < 0 || y < 0 || x + width > PILE_SIZE.width)).toEqual([]);
  });
});
