import { CHAPTERS } from '../data/chapters';
import { PET_IDS, PET_UNLOCK_THRESHOLDS } from '../data/pets';
import { getSkill, type SkillId } from '../data/skills';
import type { Explorer } from './model';
import { isReviewDue } from './reviews';
import { getSkillProgress } from './skillProgress';

export function countMasteredSkills(explorer: Explorer): number {
  return Object.values(explorer.skillProgress).filter((progress) => progress.mastered).length;
}

/** Appends the chapters and pets that current mastery has earned. Never removes one. */
export function applyUnlocks(explorer: Explorer): Explorer {
  const { profile, skillProgress } = explorer;
  const newChapterIds = CHAPTERS.filter(
    ({ id, prerequisiteSkillIds }) =>
      !profile.openChapterIds.includes(id) &&
      prerequisiteSkillIds.every((skillId) => skillProgress[skillId]?.mastered),
  ).map(({ id }) => id);

  const masteredCount = countMasteredSkills(explorer);
  const earnedPetCount = 1 + PET_UNLOCK_THRESHOLDS.filter((threshold) => masteredCount >= threshold).length;
  const missingPetCount = Math.max(0, earnedPetCount - profile.petIds.length);
  const newPetIds = PET_IDS.filter((petId) => !profile.petIds.includes(petId)).slice(0, missingPetCount);

  if (newChapterIds.length === 0 && newPetIds.length === 0) return explorer;
  return {
    ...explorer,
    profile: {
      ...profile,
      openChapterIds: [...profile.openChapterIds, ...newChapterIds],
      petIds: [...profile.petIds, ...newPetIds],
    },
  };
}

/** A skill on a locked island is playable while it is pinned or its review is due. */
export function isSkillPlayable(explorer: Explorer, skillId: SkillId, today: string): boolean {
  const { openChapterIds, pinnedSkillId } = explorer.profile;
  return (
    openChapterIds.includes(getSkill(skillId).chapterId) ||
    pinnedSkillId === skillId ||
    isReviewDue(getSkillProgress(explorer, skillId), today)
  );
}
