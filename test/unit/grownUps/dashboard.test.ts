import { practiceDaily } from '../../../dev/scenarios/dailyPractice';
import { DAY_MS, repeatAnswer, SimulatedChild } from '../../../dev/scenarios/simulatedChild';
import { CHAPTERS } from '../../../src/data/chapters';
import { SKILL_IDS } from '../../../src/data/skills';
import { addDailyCounts } from '../../../src/engine/dailyPlay';
import { countMasteredInChapter, getPercentCorrect, summarizeWeek } from '../../../src/engine/progressReport';
import { createRandom } from '../../../src/engine/random';
import { listFocusAreas, listRecommendations } from '../../../src/engine/recommendations';
import { createSkillProgress } from '../../../src/engine/skillProgress';
import {
  describeNextReview,
  describeProgress,
  formatDay,
  formatMinutes,
} from '../../../src/screens/dashboard/reportText';

// The week before this date includes the start of daylight saving time.
const TODAY = '2027-03-16';
const NOW = new Date(2027, 2, 16, 12).getTime();

function createChildWithScore(correctCount: number, attemptCount: number) {
  const child = new SimulatedChild('Mo', 'fox', NOW);
  const answers = [...repeatAnswer(true, correctCount), ...repeatAnswer(false, attemptCount - correctCount)];
  for (const answer of answers) child.playRound('compare', [answer]);
  return child;
}

test.each([
  { correctCount: 7, attemptCount: 10, expected: [] },
  { correctCount: 21, attemptCount: 30, expected: [] },
  { correctCount: 0, attemptCount: 9, expected: [] },
  { correctCount: 6, attemptCount: 10, expected: ['compare'] },
  { correctCount: 16, attemptCount: 23, expected: ['compare'] },
])(
  '$correctCount of $attemptCount gives focus areas $expected',
  ({ correctCount, attemptCount, expected }) => {
    const { explorer } = createChildWithScore(correctCount, attemptCount);
    expect(listFocusAreas(explorer).map(({ skillId }) => skillId)).toEqual(expected);
  },
);

test('the summary names a focus area', () => {
  expect(describeProgress(createChildWithScore(7, 12).explorer, TODAY)).toBe(
    'Played on 1 of the last 7 days. Could use a hand with Greater, Less or Equal.',
  );
});

describe('nothing played', () => {
  const { explorer } = new SimulatedChild('Mo', 'fox', NOW);

  test('the week is empty', () => {
    expect(summarizeWeek(explorer, TODAY)).toMatchObject({
      activeDayCount: 0,
      activeSeconds: 0,
      answerCount: 0,
    });
  });

  test('the first three skills are recommended', () => {
    expect(listRecommendations(explorer, TODAY)).toEqual(
      ['place-value', 'number-line', 'compare'].map((skillId) => ({ reason: 'next', skillId })),
    );
  });

  test('the summary reports no rounds', () => {
    expect(describeProgress(explorer, TODAY)).toMatch(/^No rounds yet/);
  });
});

describe('everything mastered', () => {
  const child = new SimulatedChild('Mo', 'fox', NOW);
  for (const skillId of SKILL_IDS) child.masterSkill(skillId);

  test('every chapter is complete', () => {
    expect(CHAPTERS.map((chapter) => countMasteredInChapter(child.explorer, chapter))).toEqual([
      4, 5, 3, 7, 3,
    ]);
  });

  test('three Speed Tricks are recommended', () => {
    expect(listRecommendations(child.explorer, TODAY).map(({ reason }) => reason)).toEqual([
      'trick',
      'trick',
      'trick',
    ]);
  });

  test('the summary reports full mastery', () => {
    expect(describeProgress(child.explorer, TODAY)).toMatch(/Every skill is mastered!$/);
  });
});

describe('summarizeWeek', () => {
  const child = new SimulatedChild('Mo', 'fox', NOW - 29 * DAY_MS);
  practiceDaily(child, { dayCount: 30, roundsPerDay: 3, accuracyPercent: 75 }, createRandom(1));
  const { days, activeSeconds } = summarizeWeek(child.explorer, TODAY);

  test('covers seven consecutive dates across a daylight saving change', () => {
    expect(days.map(({ date }) => date.slice(-2))).toEqual(['10', '11', '12', '13', '14', '15', '16']);
  });

  test('daily counts equal a recount of the recorded answers', () => {
    const answers = child.history.sessions.flatMap((log) => log.answers);
    const expected = days.map(({ date }) => {
      const dayAnswers = answers.filter(({ at }) => new Date(at).toLocaleDateString('sv') === date);
      return {
        answerCount: dayAnswers.length,
        correctCount: dayAnswers.filter(({ correct }) => correct).length,
      };
    });
    expect(days).toMatchObject(expected);
  });

  test("includes another device's play time", () => {
    const explorer = addDailyCounts(child.explorer, { activeSeconds: 120 }, { now: NOW, deviceId: 'tablet' });
    expect(summarizeWeek(explorer, TODAY).activeSeconds).toBe(activeSeconds + 120);
  });
});

test.each([
  [0, 0, null],
  [7, 12, 58],
  [2, 3, 67],
  [7, 10, 70],
  [16, 23, 69],
  [299, 300, 99],
  [10, 10, 100],
])('getPercentCorrect(%i, %i) is %s', (correctCount, answerCount, expected) => {
  expect(getPercentCorrect(correctCount, answerCount)).toBe(expected);
});

test.each([
  [0, '0'],
  [45, '<1'],
  [60, '1'],
  [150, '3'],
])('formatMinutes(%i) is %s', (seconds, expected) => {
  expect(formatMinutes(seconds)).toBe(expected);
});

test.each([
  ['2027-03-16', 'Today'],
  ['2027-03-15', 'Yesterday'],
  ['2027-03-14', 'Mar 14'],
  ['2026-12-31', 'Dec 31, 2026'],
])('formatDay(%s) is %s', (date, expected) => {
  expect(formatDay(date, TODAY)).toBe(expected);
});

test.each([
  [{ mastered: false, nextReviewAt: null }, 'Two days after it is mastered'],
  [{ mastered: true, nextReviewAt: '2027-03-10' }, 'Due now'],
  [{ mastered: true, nextReviewAt: '2027-03-17' }, 'Tomorrow'],
  [{ mastered: true, nextReviewAt: null }, 'None: all three reviews passed'],
])('describeNextReview(%j) is %s', (overrides, expected) => {
  expect(describeNextReview({ ...createSkillProgress('time'), ...overrides }, TODAY)).toBe(expected);
});
