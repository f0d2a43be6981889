import { DAY_MS, repeatAnswer } from '../../../dev/scenarios/simulatedChild';
import { BADGES } from '../../../src/data/badges';
import { SKILL_IDS } from '../../../src/data/skills';
import { awardBadges } from '../../../src/engine/badges';
import { startSession } from '../../../src/engine/sessions';
import { createChild, parseAnswers } from '../../support/children';

const playPattern = (pattern) => (child) => child.playRound('compare', parseAnswers(pattern));
const playTrick = (count) => (child) =>
  child.playSession({ skillId: null, trickId: 'doubles' }, repeatAnswer(true, count));
const masterSkills = (count) => (child) =>
  SKILL_IDS.slice(0, count).forEach((skillId) => child.masterSkill(skillId));

function playReview(child, isPassed = true) {
  child.now += 3 * DAY_MS;
  child.playRound('place-value', repeatAnswer(isPassed, 10));
}

function listEarnedIds(child) {
  child.applyUpdate(awardBadges);
  return child.explorer.profile.badgeIds;
}

/** For each badge: play that stops just short of it, then play that earns it. */
const BOUNDARY_CASES = {
  firstSteps: [playPattern('0'.repeat(9)), playPattern('0')],
  bullseye: [playPattern('11111 11110'), playPattern('11111 11111')],
  bounceBack: [playPattern('0111 0011'), playPattern('1')],
  risingStar: [playPattern('1'.repeat(19)), playPattern('1')],
  mathMagician: [playTrick(9), playTrick(10)],
  slowAndSteady: [playPattern('0'.repeat(49)), playPattern('0')],
  hundredClub: [playPattern('10'.repeat(99)), playPattern('1')],
  greatMemory: [masterSkills(1), playReview],
  islandHopper: [masterSkills(2), masterSkills(3)],
  mountainClimber: [playPattern('0'.repeat(10) + '1'.repeat(19)), playPattern('1')],
  brainPower: [masterSkills(9), masterSkills(10)],
  champion: [masterSkills(21), masterSkills(22)],
};

test.each(BADGES)('$name is earned exactly at its goal', ({ id }) => {
  const [approachGoal, reachGoal] = BOUNDARY_CASES[id];
  const child = createChild();
  approachGoal(child);
  expect(listEarnedIds(child)).not.toContain(id);
  reachGoal(child);
  expect(listEarnedIds(child)).toContain(id);
});

test('a badge is kept after a failed review', () => {
  const child = createChild();
  child.masterSkill('place-value');
  child.applyUpdate(awardBadges);
  playReview(child, false);
  expect(listEarnedIds(child)).toContain('risingStar');
});

test('a badge is awarded once', () => {
  const child = createChild();
  child.masterSkill('place-value');
  child.applyUpdate(awardBadges);
  expect(awardBadges(child.explorer)).toBe(child.explorer);
});

test('badges pay nothing', () => {
  const child = createChild();
  child.masterSkill('place-value');
  expect(awardBadges(child.explorer).profile).toEqual({
    ...child.explorer.profile,
    badgeIds: ['firstSteps', 'bullseye', 'risingStar'],
  });
});

test('no badge is awarded while a session is open', () => {
  const child = createChild();
  child.masterSkill('place-value');
  child.applyUpdate((explorer, { now }) =>
    startSession(explorer, 'open', { skillId: 'compare', trickId: null }, now),
  );
  expect(listEarnedIds(child)).toEqual([]);
});
