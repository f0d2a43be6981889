import { DAY_MS } from '../../../dev/scenarios/simulatedChild';
import { isReviewDue } from '../../../src/engine/reviews';
import { createChild, parseAnswers } from '../../support/children';

const PASS = '00111 11111';
const FAIL = '01010 11111';

/** Masters a skill on 3 May, then plays each `[daysLater, pattern]` round. */
function playReviews(...rounds: [number, string][]) {
  const child = createChild();
  child.masterSkill('compare');
  for (const [daysLater, pattern] of rounds) {
    child.now += daysLater * DAY_MS;
    child.playRound('compare', parseAnswers(pattern));
  }
  return child.explorer.skillProgress.compare;
}

test.each([
  ['2027-05-04', false],
  ['2027-05-05', true],
  ['2027-06-01', true],
])('on %s the first review is due: %s', (today, expected) => {
  expect(isReviewDue(playReviews(), today)).toBe(expected);
});

test('passing with 8 of 10 schedules the next review 7 days after the pass', () => {
  expect(playReviews([3, PASS])).toMatchObject({ reviewStage: 2, nextReviewAt: '2027-05-13' });
});

test('the third review comes 21 days after the second', () => {
  expect(playReviews([2, PASS], [7, PASS])).toMatchObject({ reviewStage: 3, nextReviewAt: '2027-06-02' });
});

test('no review follows the third', () => {
  expect(playReviews([2, PASS], [7, PASS], [21, PASS])).toMatchObject({
    mastered: true,
    reviewStage: 3,
    nextReviewAt: null,
  });
});

test('failing with 7 of 10 clears mastery, streaks, stage and date, and sets level 4', () => {
  expect(playReviews([2, FAIL])).toMatchObject({
    level: 4,
    mastered: false,
    consecutiveHits: 0,
    reviewStage: 0,
    nextReviewAt: null,
  });
});

test('an abandoned review stays due', () => {
  expect(playReviews([2, '0000'])).toMatchObject({
    level: 5,
    mastered: true,
    reviewStage: 1,
    nextReviewAt: '2027-05-05',
  });
});

test('a round before the due date is not a review', () => {
  expect(playReviews([1, PASS])).toMatchObject({ reviewStage: 1, nextReviewAt: '2027-05-05' });
});

test('review dates count calendar days across a daylight-saving change', () => {
  const child = createChild(new Date(2027, 2, 12, 23, 30).getTime());
  child.masterSkill('compare');
  expect(child.explorer.skillProgress.compare.nextReviewAt).toBe('2027-03-14');
});
