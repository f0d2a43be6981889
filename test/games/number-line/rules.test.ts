import { createDistanceItem, createHopItem } from '../../../src/games/sky-drop/hopItems';
import { createLine } from '../../../src/games/sky-drop/landingItems';
import { findNearestTickValue, getValueX } from '../../../src/games/sky-drop/layout';
import { listTickValues } from '../../../src/games/sky-drop/model';
import { rules } from '../../../src/games/sky-drop/rules';
import { dealRounds } from '../rulesSuite';

const LINE_BY_ONES = createLine(0, 1, [0, 10]);
const LINE_BY_FIVES = createLine(30, 5, [0, 1, 8]);

function judgeLanding(question, aimedValue) {
  return rules.judgeMove(
    { task: 'land', flaggedValues: [], ...question },
    { aimedValue, hops: [], digits: '' },
  );
}

function judgeHops({ data }, hops, digits) {
  return rules.judgeMove(data, { aimedValue: null, hops, digits });
}

describe('landing', () => {
  test('3 more than 5 given as 7 is the counts-the-start slip', () => {
    expect(judgeLanding({ line: LINE_BY_ONES, origin: 5, target: 8 }, 7)).toEqual({
      outcome: 'wrong',
      childAnswer: '7',
      slipId: 'counts-the-start',
    });
  });

  test('3 more than 5 given as 2 is the wrong-direction slip', () => {
    expect(judgeLanding({ line: LINE_BY_ONES, origin: 5, target: 8 }, 2)).toMatchObject({
      slipId: 'wrong-direction',
    });
  });

  test('looking for 40 five ticks past 35 is the tick-as-one slip', () => {
    expect(judgeLanding({ line: LINE_BY_FIVES, origin: 35, target: 40 }, 60)).toMatchObject({
      slipId: 'tick-as-one',
    });
  });

  test('the target raft never has a label', () => {
    const landings = dealRounds(rules, 5)
      .flat()
      .filter(({ data }) => data.task === 'land');
    expect(
      landings.filter(({ data }) =>
        [...data.line.labelledValues, ...data.flaggedValues].includes(data.target),
      ),
    ).toEqual([]);
  });
});

describe('hopping', () => {
  test('38 + 29 hopped as three tens forward and one back is right', () => {
    expect(judgeHops(createHopItem(38, 67), [10, 10, 10, -1], '67')).toEqual({ outcome: 'right' });
  });

  test('a distance of 21 given as its 3 hops is the tens-as-ones slip', () => {
    expect(judgeHops(createDistanceItem(14, 35), [10, 10, 1], '3')).toMatchObject({ slipId: 'tens-as-ones' });
  });

  test('the right sum with unfinished hops is not yet an answer', () => {
    expect(judgeHops(createHopItem(38, 59), [10], '59').outcome).toBe('incomplete');
  });
});

describe('the drawn line', () => {
  test('distances are proportional to differences', () => {
    const getDistance = (start, end) => getValueX(LINE_BY_FIVES, end) - getValueX(LINE_BY_FIVES, start);
    expect(getDistance(40, 70)).toBeCloseTo(6 * getDistance(30, 35));
  });

  test('a touch near a tick aims at its value', () => {
    const values = listTickValues(LINE_BY_FIVES);
    expect(
      values.map((value) => findNearestTickValue(LINE_BY_FIVES, getValueX(LINE_BY_FIVES, value) + 15)),
    ).toEqual(values);
  });

  test('a touch beyond either end aims at that end', () => {
    expect([-200, 900].map((x) => findNearestTickValue(LINE_BY_FIVES, x))).toEqual([30, 70]);
  });
});
