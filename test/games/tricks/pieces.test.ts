import fc from 'fast-check';
import { sumValues } from '../../../src/engine/arrays';
import { getPadX, HOP_HALF_ANGLE, HOP_RADIUS } from '../../../src/games/tricks/hop/layout';
import { formatWorking, getDistance, getPadValue } from '../../../src/games/tricks/hop/model';
import { getLanternProgress } from '../../../src/games/tricks/pondModel';
import {
  arrangeCounters,
  listTerms,
  type RaftAction,
  type RaftData,
} from '../../../src/games/tricks/rafts/model';
import { TRICK_TABLE } from '../../../src/games/tricks/trickTable';
import { dealRounds } from '../rulesSuite';
import { solveQuestion } from './spec';

async function dealItems(trickId) {
  return dealRounds(await TRICK_TABLE[trickId].loadRules(), 5).flat();
}

describe('lily pads', () => {
  test.each(['plus-9', 'plus-8', 'minus-9', 'minus-8'])("%s ends on the answer's pad", async (trickId) => {
    for (const { text, data, steps } of await dealItems(trickId))
      expect(getPadValue(data, getDistance(data.change, steps.at(-1).move.actions))).toBe(
        solveQuestion(text),
      );
  });

  test('addition hops to the right', () => {
    expect(getPadX(9, 10)).toBeGreaterThan(getPadX(9, 0));
  });

  test('subtraction hops to the left', () => {
    expect(getPadX(-9, 10)).toBeLessThan(getPadX(-9, 0));
  });

  test("the pet's arc spans exactly ten pads", () => {
    const chordLength = 2 * HOP_RADIUS * Math.sin((HOP_HALF_ANGLE * Math.PI) / 180);
    expect(chordLength).toBeCloseTo(getPadX(9, 10) - getPadX(9, 0));
  });

  test('the working for a subtraction adds the correction', () => {
    expect(formatWorking({ start: 15, change: -8 }, 8)).toBe('15 − 10 + 2');
  });
});

describe('rafts', () => {
  test.each<[RaftData['trick'], [number, number], RaftAction[], number[]]>([
    ['make-10', [8, 5], ['send-up', 'send-up'], [10, 3]],
    ['make-10', [38, 5], ['send-up', 'send-up', 'send-up'], [40, 3]],
    ['doubles', [7, 7], ['pair-up'], [10, 4]],
    ['doubles', [23, 23], ['pair-up'], [20, 20, 6]],
    ['near-doubles', [6, 7], ['set-aside'], [6, 6, 1]],
    ['near-doubles', [7, 6], ['set-aside', 'pair-up', 'bring-back'], [10, 3]],
  ])('%s on %j after %j shows %j', (trick, addends, actions, expectedTerms) => {
    const data = { trick, addends };
    expect(listTerms(data, arrangeCounters(data, actions))).toEqual(expectedTerms);
  });

  async function assertForAnyActions(predicate) {
    const items = fc.constantFrom(...(await dealItems('near-doubles')));
    const actionLists = fc.array(
      fc.constantFrom<RaftAction>('send-up', 'send-down', 'pair-up', 'set-aside', 'bring-back'),
    );
    fc.assert(
      fc.property(items, actionLists, (item, actions) =>
        predicate(item, arrangeCounters(item.data, actions)),
      ),
      { seed: 1 },
    );
  }

  test('no actions change the total', () =>
    assertForAnyActions(
      ({ data, text }, counters) => sumValues(listTerms(data, counters)) === solveQuestion(text),
    ));

  test('no actions put two counters in one slot', () =>
    assertForAnyActions(
      (_item, counters) => new Set(counters.map(({ slot }) => slot)).size === counters.length,
    ));
});

test.each([
  [3, 'right', { litCount: 3, starCount: 0 }],
  [10, 'right', { litCount: 10, starCount: 1 }],
  [10, 'asking', { litCount: 0, starCount: 1 }],
  [1004, 'asking', { litCount: 4, starCount: 100 }],
] as const)('%i solved items in the %s phase show %j', (solvedCount, phase, expectedProgress) => {
  expect(getLanternProgress(solvedCount, phase)).toEqual(expectedProgress);
});
