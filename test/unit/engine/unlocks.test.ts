import { DAY_MS, repeatAnswer } from '../../../dev/scenarios/simulatedChild';
import { SKILL_IDS } from '../../../src/data/skills';
import { createChild } from '../../support/children';

function masterSkills(...skillIds) {
  const child = createChild();
  for (const skillId of skillIds) child.masterSkill(skillId);
  return child;
}

test('a chapter stays locked while a prerequisite is unmastered', () => {
  expect(masterSkills('place-value', 'number-line', 'rounding').explorer.profile.openChapterIds).toEqual([1]);
});

test('a Grade 3 skill does not block the next chapter', () => {
  expect(masterSkills('place-value', 'number-line', 'compare').explorer.profile.openChapterIds).toEqual([
    1, 2,
  ]);
});

test('a failed review takes back no chapter and no pet', () => {
  const child = masterSkills('place-value', 'number-line', 'compare');
  child.now += 2 * DAY_MS;
  child.playRound('compare', repeatAnswer(false, 10));
  expect(child.explorer.profile).toMatchObject({ openChapterIds: [1, 2], petIds: ['fox', 'kitty', 'puppy'] });
});

test.each([
  [0, 1],
  [1, 2],
  [2, 2],
  [3, 3],
  [6, 4],
  [10, 5],
  [14, 6],
  [18, 7],
  [21, 7],
  [22, 8],
])('%i mastered skills give %i pets', (skillCount, expectedPetCount) => {
  expect(new Set(masterSkills(...SKILL_IDS.slice(0, skillCount)).explorer.profile.petIds).size).toBe(
    expectedPetCount,
  );
});
