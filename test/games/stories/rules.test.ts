import { createRange, sumValues } from '../../../src/engine/arrays';
import { listBarRows, listPileCells } from '../../../src/games/story-stage/layout';
import type { StoryData } from '../../../src/games/story-stage/model';
import { computeOutcome } from '../../../src/games/story-stage/outcome';
import { rules } from '../../../src/games/story-stage/rules';
import { formatSentence } from '../../../src/games/story-stage/sentence';
import { dealRounds } from '../rulesSuite';
import { parseMove } from './spec';

/** Builds a story's data from its sentence. An unknown is written as "?" and its value. */
function parseStory(sentence: string, hasMisleadingKeyword = false) {
  const quantities = [...sentence.matchAll(/(\??)(\d+)/g)].map(([, unknownMark, digits]) => ({
    value: Number(digits),
    isUnknown: unknownMark === '?',
    caption: '',
  }));
  return { quantities, operators: [...sentence.match(/[+−]/g)], hasMisleadingKeyword } as StoryData;
}

const CHANGE_STORY = parseStory('4 + ?5 = 9', true);
const TWO_STEP_STORY = parseStory('12 + 6 − 4 = ?14');
const OPEN_STORY = parseStory('?3 + ?5 = 8');

function judgeSentence(data: StoryData, sentence: string) {
  return rules.judgeMove(data, parseMove(data, sentence));
}

describe('judging', () => {
  test.each(['4 + ?5 = 9', '?5 + 4 = 9', '9 − 4 = ?5', '9 − ?5 = 4'])('%s fits 4 + ? = 9', (sentence) => {
    expect(judgeSentence(CHANGE_STORY, sentence)).toEqual({ outcome: 'right' });
  });

  test.each(['12 − 4 + 6 = ?14', '6 + 12 − 4 = ?14', '?14 + 4 − 6 = 12'])(
    '%s fits 12 + 6 − 4 = ?',
    (sentence) => {
      expect(judgeSentence(TWO_STEP_STORY, sentence)).toEqual({ outcome: 'right' });
    },
  );

  test.each(['?1 + ?7 = 8', '?4 + ?4 = 8', '8 − ?6 = ?2'])('%s fits 8 = ? + ?', (sentence) => {
    expect(judgeSentence(OPEN_STORY, sentence)).toEqual({ outcome: 'right' });
  });

  test('a part of zero is not a miss when both parts are unknown', () => {
    expect(judgeSentence(OPEN_STORY, '?0 + ?8 = 8').outcome).toBe('incomplete');
  });

  test.each([
    ['4 + 9 = ?13', 'follows-keyword', CHANGE_STORY],
    ['4 − 9 = ?5', 'sentence-mismatch', CHANGE_STORY],
    ['4 + ?6 = 9', 'miscalculated', CHANGE_STORY],
    ['12 + 6 − 4 = ?18', 'stops-after-one-step', TWO_STEP_STORY],
  ])('%s is the %s slip', (sentence, slipId, data) => {
    expect(judgeSentence(data, sentence)).toMatchObject({ outcome: 'wrong', slipId });
  });

  test.each([
    ['9 − 4 = ?6', '9 − 4 = ?'],
    ['9 + 4 = ?13', 'blank blank blank = blank'],
  ])('the second try after %s starts from %s', (sentence, expected) => {
    const retryMove = rules.createRetryMove(CHANGE_STORY, parseMove(CHANGE_STORY, sentence));
    expect(formatSentence(CHANGE_STORY, retryMove)).toBe(expected);
  });
});

describe('the stage', () => {
  test.each([
    ['9 − 4 = ?5', 5, 'That is our story!'],
    ['9 + 4 = ?13', 13, 'Not our story!'],
    ['4 + ?6 = 9', 10, 'That is not 9!'],
    ['4 − 9 = ?5', null, 'Not enough!'],
  ])('acts out %s as the child built it', (sentence, finalAmount, remark) => {
    expect(computeOutcome(CHANGE_STORY, parseMove(CHANGE_STORY, sentence))).toMatchObject({
      finalAmount,
      remark,
    });
  });

  test('draws every amount to 100 as a pile of that value', () => {
    const amounts = createRange(101);
    expect(
      amounts.map((amount) => sumValues(listPileCells(amount, amount > 20).map(({ value }) => value))),
    ).toEqual(amounts);
  });

  test('draws bar models whose two rows have equal totals', () => {
    const rowTotals = dealRounds(rules, 5)
      .flat()
      .map(({ data }) => listBarRows(data).map((row) => sumValues(row.map(({ value }) => value))));
    expect(rowTotals.filter(([top, bottom]) => top !== bottom)).toEqual([]);
  });
});
