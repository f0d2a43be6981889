import { createRange } from '../../../src/engine/arrays';
import {
  getSnowballCenter,
  getSurfaceHeight,
  getValueX,
  HILL_HEIGHT,
} from '../../../src/games/snowball-hills/layout';
import { rules } from '../../../src/games/snowball-hills/rules';

const TENS = { unit: 10, min: 380 } as const;
const HUNDREDS = { unit: 100, min: 200 } as const;

function judgeRoundingToTens(value, valley) {
  return rules.judgeMove({ value, range: TENS, distractorRange: HUNDREDS }, { valley });
}

test('a halfway number rounds up', () => {
  expect(judgeRoundingToTens(385, { unit: 10, value: 390 })).toEqual({ outcome: 'right' });
});

test('398 to the nearest ten is also right in the 400 valley of the hundreds', () => {
  expect(judgeRoundingToTens(398, { unit: 100, value: 400 })).toEqual({ outcome: 'right' });
});

test.each([
  [388, 380, 'always-down', 10],
  [382, 390, 'always-up', 10],
  [385, 380, 'halfway-down', 10],
  [388, 400, 'wrong-place', 100],
])('%i to the nearest ten given as %i is the %s slip', (value, valleyValue, slipId, unit) => {
  expect(judgeRoundingToTens(value, { unit, value: valleyValue })).toMatchObject({
    outcome: 'wrong',
    slipId,
  });
});

describe('the drawn hills', () => {
  test.each([200, 300, 400, 500])('%i is at the bottom of a valley', (value) => {
    expect(getSurfaceHeight(getValueX(HUNDREDS, value))).toBeCloseTo(0);
  });

  test.each([250, 350, 450])('%i is on a crest', (value) => {
    expect(getSurfaceHeight(getValueX(HUNDREDS, value))).toBeCloseTo(HILL_HEIGHT);
  });

  test.each(createRange(9, 381))('a snowball at %i descends towards the ten that it rounds to', (value) => {
    const getSnowballY = (position) => getSnowballCenter(getValueX(TENS, position), 0).y;
    expect(getSnowballY(value + (value < 385 ? -1 : 1))).toBeGreaterThan(getSnowballY(value));
  });
});
