import { TRICK_IDS } from '../../../src/data/tricks';
import { sumValues } from '../../../src/engine/arrays';
import { TRICK_TABLE } from '../../../src/games/tricks/trickTable';
import { dealRounds, defineRulesSuite } from '../rulesSuite';
import { createTrickSpec, createTypedMove } from './spec';

const EQUATION = /\d+(?: [+−] \d+)*(?: = \d+(?: [+−] \d+)*)+/g;

function evaluateExpression(expression: string) {
  return sumValues(expression.replaceAll('− ', '-').match(/-?\d+/g).map(Number));
}

describe.each(TRICK_IDS)('%s', (trickId) => {
  defineRulesSuite(TRICK_TABLE[trickId].loadRules, createTrickSpec(trickId));

  test('slip hints fit the message bubble beside its Next button', async () => {
    const { slips } = await TRICK_TABLE[trickId].loadRules();
    expect(Object.values(slips).filter(({ hint }) => hint.length > 75)).toEqual([]);
  });

  test('every equation in the explanation is true', async () => {
    const items = dealRounds(await TRICK_TABLE[trickId].loadRules(), 5).flat();
    const equations = items.flatMap(({ steps }) => steps.flatMap(({ text }) => text.match(EQUATION) ?? []));
    expect(equations.length).toBeGreaterThanOrEqual(items.length);
    expect(
      equations.filter((equation) => new Set(equation.split(' = ').map(evaluateExpression)).size > 1),
    ).toEqual([]);
  });
});

test.each([
  ['plus-9', { start: 7, change: 9 }, 18, 'wrong-way'],
  ['plus-9', { start: 7, change: 9 }, 17, 'no-step'],
  ['plus-8', { start: 35, change: 8 }, 47, 'wrong-way'],
  ['plus-8', { start: 35, change: 8 }, 44, 'wrong-step-count'],
  ['minus-9', { start: 15, change: -9 }, 4, 'wrong-way'],
  ['minus-8', { start: 43, change: -8 }, 31, 'wrong-way'],
  ['doubles', { addends: [7, 7] }, 15, 'odd-double'],
  ['doubles', { addends: [23, 23] }, 43, 'half-doubled'],
  ['doubles', { addends: [27, 27] }, 44, 'lost-ten'],
  ['near-doubles', { addends: [6, 7] }, 11, 'wrong-way'],
  ['near-doubles', { addends: [6, 7] }, 12, 'no-step'],
  ['make-10', { addends: [8, 5] }, 15, 'counted-twice'],
  ['make-10', { addends: [8, 5] }, 12, 'wrong-part'],
])('%s on %j answered %i is the slip %s', async (trickId, data, value, slipId) => {
  const rules = await TRICK_TABLE[trickId].loadRules();
  expect(rules.judgeMove(data, createTypedMove(value))).toMatchObject({ outcome: 'wrong', slipId });
});
