import { createItem } from '../../../src/games/block-castle/regrouping/items';
import { rules } from '../../../src/games/block-castle/regrouping/rules';
import {
  findNeededTrade,
  findWrongPlace,
  getColumnMarks,
  transferLoad,
} from '../../../src/games/block-castle/regrouping/site';
import { BAY_CAPACITY } from '../../../src/games/block-castle/trades';
import { PLACES, splitIntoBlocks } from '../../../src/games/kit/baseTen';
import { parseNumbers } from '../gameSpec';
import { dealRounds } from '../rulesSuite';

function parseItem(expression: string) {
  return createItem({ operator: expression.includes('+') ? '+' : '−', operands: parseNumbers(expression) });
}

test.each([
  ['52 − 38', '26', 'smaller-from-larger'],
  ['403 − 158', '355', 'smaller-from-larger'],
  ['52 − 38', '24', 'borrow-lost'],
  ['47 + 38', '75', 'carry-lost'],
  ['268 + 157', '315', 'carry-lost'],
  ['47 + 38', '715', 'columns-joined'],
  ['42 + 35', '67', undefined],
])('%s answered as %s has slip %s', (expression, digits, slipId) => {
  const { data } = parseItem(expression);
  expect(rules.judgeMove(data, { ...rules.createInitialMove(data), digits })).toEqual({
    outcome: 'wrong',
    childAnswer: digits,
    slipId,
  });
});

test('taking 8 ones from 2 prompts a smash and is not a miss', () => {
  const { data } = parseItem('52 − 38');
  const move = transferLoad(data, rules.createInitialMove(data), 'ones');
  expect(rules.judgeMove(data, move)).toEqual({
    outcome: 'incomplete',
    prompt: expect.stringContaining('smash'),
  });
});

test('403 − 158 starts by smashing a hundred', () => {
  const { data } = parseItem('403 − 158');
  expect(findNeededTrade(data, rules.createInitialMove(data))).toEqual({ trade: 'smash', place: 'hundreds' });
});

test('75 for 47 + 38 is wrong in the tens', () => {
  expect(findWrongPlace(parseItem('47 + 38').data, 75)).toBe('tens');
});

test.each([
  ['42 + 35', {}],
  ['268 + 157', { hundreds: 1, tens: 1 }],
  ['19 + 28 + 17', { tens: 2 }],
  ['52 − 38', { tens: 4, ones: 12 }],
  ['403 − 158', { hundreds: 3, tens: 9, ones: 13 }],
])('the written method for %s notes %j', (expression, expectedMarks) => {
  const { data, steps } = parseItem(expression);
  expect(getColumnMarks(data, steps.at(-1).move)).toEqual(expectedMarks);
});

describe('worked solutions', () => {
  const items = dealRounds(rules, 5).flat();

  test('end with blocks that show the digits of the answer', () => {
    expect(items.map(({ steps }) => steps.at(-1).move.blocks)).toEqual(
      items.map(({ answer }) => splitIntoBlocks(Number(answer))),
    );
  });

  test('never overfill a bay', () => {
    const steps = items.flatMap((item) => item.steps);
    expect(
      steps.find(({ move }) => PLACES.some((place) => move.blocks[place] > BAY_CAPACITY[place])),
    ).toBeUndefined();
  });
});
