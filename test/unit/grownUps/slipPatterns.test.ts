import { createSwappedDigitsAnswer } from '../../../dev/scenarios/siblings';
import { repeatAnswer, SimulatedChild } from '../../../dev/scenarios/simulatedChild';
import { listSlipPatterns } from '../../../src/engine/slipPatterns';

const THREE_SWAPS = [24, 61, 47].map(createSwappedDigitsAnswer);
const DROPPED_ZERO = {
  correct: false,
  slip: { slipId: 'zero-dropped', question: 'Build 305.', childAnswer: '35', correctAnswer: '305' },
};

function findPatterns(answers, today = '2027-01-01') {
  const child = new SimulatedChild('Mo', 'fox', new Date(2027, 0, 1, 12).getTime());
  for (const answer of answers) child.playRound('place-value', [answer]);
  return listSlipPatterns(child.explorer, today);
}

test('two occurrences are not a pattern', () => {
  expect(findPatterns(THREE_SWAPS.slice(1))).toEqual([]);
});

test('three occurrences are a pattern whose example is the latest', () => {
  expect(findPatterns(THREE_SWAPS)).toMatchObject([
    { skillId: 'place-value', occurrenceCount: 3, latestSlip: { childAnswer: '74', correctAnswer: '47' } },
  ]);
});

test('different slips are counted separately', () => {
  expect(findPatterns([...THREE_SWAPS.slice(1), DROPPED_ZERO])).toEqual([]);
});

test('the more frequent pattern is listed first', () => {
  const patterns = findPatterns([...Array(4).fill(DROPPED_ZERO), ...THREE_SWAPS]);
  expect(patterns.map(({ latestSlip }) => latestSlip.slipId)).toEqual(['zero-dropped', 'digits-swapped']);
});

test.each([
  [19, 1],
  [20, 0],
])('after %i answers without the slip, %i patterns remain', (answerCount, expected) => {
  expect(findPatterns([...THREE_SWAPS, ...repeatAnswer(true, answerCount)])).toHaveLength(expected);
});

test('an occurrence before the last 30 answers is not counted', () => {
  expect(findPatterns([THREE_SWAPS[0], ...repeatAnswer(true, 28), ...THREE_SWAPS.slice(1)])).toEqual([]);
});

test.each([
  ['2027-01-30', 1],
  ['2027-01-31', 0],
])('on %s, %i patterns from January 1 remain', (today, expected) => {
  expect(findPatterns(THREE_SWAPS, today)).toHaveLength(expected);
});
