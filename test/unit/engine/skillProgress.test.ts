import { applyAnswer, countStars, createSkillProgress } from '../../../src/engine/skillProgress';
import { parseAnswers, START_TIME } from '../../support/children';

function applyAnswers(pattern: string, initial = {}, details = {}) {
  return parseAnswers(pattern).reduce(
    (progress, correct) =>
      applyAnswer(progress, { correct, responseMs: 2000, level: progress.level, ...details }, START_TIME),
    { ...createSkillProgress('compare'), ...initial },
  );
}

test.each([
  ['five right answers raise the level', 2, '11111', 3],
  ['four right answers do not', 2, '1111', 2],
  ['a level-up resets the hit counter', 1, '11111 1111', 2],
  ['a miss resets the hit counter', 2, '1111 0 1111', 2],
  ['three misses lower the level', 3, '000', 2],
  ['a fourth miss does not lower it again', 3, '0000', 2],
  ['a right answer resets the miss counter', 3, '00 1 00', 3],
  ['the level stops at 1', 1, '000', 1],
  ['the level stops at 5', 5, '11111', 5],
])('%s', (_title, level, pattern, expectedLevel) => {
  expect(applyAnswers(pattern, { level }).level).toBe(expectedLevel);
});

test.each([
  ['16 of the last 20 at level 5 is mastery', 5, '01111 01111 01111 01111', true],
  ['15 of the last 20 is not', 5, '00111 01111 01111 01111', false],
  ['19 answers are too few', 5, '11111 11111 11111 1111', false],
  ['level 4 is too low', 4, '01111 01111 01111 01111', false],
  ['misses outside a review do not clear mastery', 5, '11111 11111 11111 11111 000000', true],
])('%s', (_title, level, pattern, expectedMastered) => {
  expect(applyAnswers(pattern, { level }).mastered).toBe(expectedMastered);
});

test('mastery schedules the first review two days later', () => {
  expect(applyAnswers('1'.repeat(20))).toMatchObject({
    masteredAt: START_TIME,
    reviewStage: 1,
    nextReviewAt: '2027-05-05',
  });
});

test.each([
  [1, false, 0],
  [2, false, 1],
  [3, false, 1],
  [4, false, 2],
  [5, false, 2],
  [5, true, 3],
])('level %i with mastered=%s has %i stars', (level, mastered, expectedStars) => {
  expect(countStars({ ...createSkillProgress('compare'), level, mastered })).toBe(expectedStars);
});

test('only the latest eight slips are kept', () => {
  const slip = { slipId: 'sign-reversed', question: '3 ? 5', childAnswer: '>', correctAnswer: '<' };
  const { recentSlips } = applyAnswers('0'.repeat(10), {}, { slip });
  expect(recentSlips.map(({ attemptNumber }) => attemptNumber)).toEqual([3, 4, 5, 6, 7, 8, 9, 10]);
});

test('only the latest three results of a fact are kept', () => {
  expect(applyAnswers('11011', {}, { factKey: '6x7' }).factResults).toEqual({ '6x7': [false, true, true] });
});
