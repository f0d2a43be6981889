import fc from 'fast-check';
import { DAY_MS, repeatAnswer } from '../../../dev/scenarios/simulatedChild';
import { sumValues } from '../../../src/engine/arrays';
import { createChild } from '../../support/children';

const ANSWERS = {
  s: { correct: true, responseMs: 700 },
  f: { correct: true, responseMs: 699 },
  m: { correct: false, responseMs: 100 },
};
const TRICK = { skillId: null, trickId: 'doubles' } as const;

/** In `pattern`, s is a slow right answer, f a fast right answer, and m a miss. */
function playRound(child, pattern: string, activity: any = { skillId: 'compare', trickId: null }) {
  child.playSession(
    activity,
    [...pattern].map((letter) => ANSWERS[letter]),
  );
  const [{ coinsEarned, gemsEarned }] = child.explorer.recentSessions;
  return [coinsEarned, gemsEarned];
}

test.each([
  ['a perfect round earns ten coins and a gem', 'ssssssssss', [10, 1]],
  ['a miss earns no coin and forfeits the gem', 'smssssssss', [9, 0]],
  ['an unfinished round earns no gem', 'sssss', [5, 0]],
  ['four fast answers in a row still pay', 'ffffsffffs', [10, 1]],
  ['a run of five fast answers pays nothing and forfeits the gem', 'sfffffssss', [5, 0]],
  ['a guessing run pays nothing until it breaks', 'ffffffffsf', [2, 0]],
  ['a miss breaks a fast run', 'ffffmffffm', [8, 0]],
])('%s', (_title, pattern, expectedRewards) => {
  expect(playRound(createChild(), pattern)).toEqual(expectedRewards);
});

test('a fast run ends with its round', () => {
  const child = createChild();
  playRound(child, 'ffff');
  expect(playRound(child, 'ffff')).toEqual([4, 0]);
});

test('the round that masters a skill pays in full', () => {
  const child = createChild();
  child.reachLevel('compare', 4);
  expect(playRound(child, 'ssssssssss')).toEqual([10, 1]);
});

test('replaying a mastered skill pays nothing', () => {
  const child = createChild();
  child.masterSkill('compare');
  expect(playRound(child, 'ssssssssss')).toEqual([0, 0]);
});

test('a due review pays', () => {
  const child = createChild();
  child.masterSkill('compare');
  child.now += 2 * DAY_MS;
  expect(playRound(child, 'ssssssssss')).toEqual([10, 1]);
});

test('coins stop at 200 a day, and so do gems', () => {
  const child = createChild();
  child.playSession(TRICK, repeatAnswer(true, 197));
  expect(playRound(child, 'ssssssssss')).toEqual([3, 0]);
});

test('the daily cap resets the next day', () => {
  const child = createChild();
  child.playSession(TRICK, repeatAnswer(true, 200));
  child.now += DAY_MS;
  expect(playRound(child, 'sss')).toEqual([3, 0]);
});

test('a trick earns coins but no gem', () => {
  expect(playRound(createChild(), 'ssssssssss', TRICK)).toEqual([10, 0]);
});

test('a trick changes no skill progress', () => {
  const child = createChild();
  playRound(child, 'sssss', TRICK);
  expect(child.explorer.skillProgress).toEqual({});
});

test("the balance always equals the sum of the sessions' earnings", () => {
  const patterns = fc.array(fc.stringMatching(/^[sffm]{1,10}$/), { maxLength: 30 });
  fc.assert(
    fc.property(patterns, (rounds) => {
      const child = createChild();
      for (const pattern of rounds) playRound(child, pattern);
      expect(child.explorer.profile.coins).toBe(
        sumValues(child.history.sessions.map(({ session }) => session.coinsEarned)),
      );
    }),
    { seed: 1, numRuns: 60 },
  );
});
