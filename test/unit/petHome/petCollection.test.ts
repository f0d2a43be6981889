import { SKILL_IDS } from '../../../src/data/skills';
import { listLockedPets } from '../../../src/engine/petCollection';
import { createChild } from '../../support/children';

test('each pet joins after exactly the number of skills that the collection states', () => {
  const child = createChild();
  const expectedPets = listLockedPets(child.explorer);
  const joinedPets = SKILL_IDS.flatMap((skillId, index) => {
    const previousCount = child.explorer.profile.petIds.length;
    child.masterSkill(skillId);
    return child.explorer.profile.petIds
      .slice(previousCount)
      .map((petId) => ({ petId, missingSkillCount: index + 1 }));
  });
  expect(joinedPets).toEqual(expectedPets);
});

test('the missing count excludes skills that are already mastered', () => {
  const child = createChild();
  child.masterSkill('place-value');
  expect(listLockedPets(child.explorer)[0]).toEqual({ petId: 'puppy', missingSkillCount: 2 });
});
