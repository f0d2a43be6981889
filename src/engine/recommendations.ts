import { SKILL_IDS, SKILLS, type SkillId } from '../data/skills';
import { TRICK_IDS, type TrickId } from '../data/tricks';
import type { Explorer, SkillProgress } from './model';
import { isReviewDue } from './reviews';
import { getSkillProgress } from './skillProgress';
import { isSkillPlayable } from './unlocks';

const FOCUS_MIN_ATTEMPTS = 10;
const FOCUS_ACCURACY_PERCENT = 70;
const RECOMMENDATION_COUNT = 3;

export type Recommendation =
  { reason: 'review' | 'focus' | 'next'; skillId: SkillId } | { reason: 'trick'; trickId: TrickId };

function listProgress(explorer: Explorer): SkillProgress[] {
  return SKILL_IDS.map((skillId) => getSkillProgress(explorer, skillId));
}

function removeRepeatedSkills<T extends { skillId: SkillId }>(entries: T[]): T[] {
  return entries.filter(
    ({ skillId }, index) => entries.findIndex((other) => other.skillId === skillId) === index,
  );
}

/** Longest overdue first. */
export function listDueReviews(explorer: Explorer, today: string): SkillProgress[] {
  return listProgress(explorer)
    .filter((progress) => isReviewDue(progress, today))
    .sort((a, b) => Date.parse(a.nextReviewAt ?? today) - Date.parse(b.nextReviewAt ?? today));
}

/** Lowest accuracy first. */
export function listFocusAreas(explorer: Explorer): SkillProgress[] {
  return listProgress(explorer)
    .filter(
      ({ attempts, correct }) =>
        attempts >= FOCUS_MIN_ATTEMPTS && correct * 100 < attempts * FOCUS_ACCURACY_PERCENT,
    )
    .sort((a, b) => a.correct / a.attempts - b.correct / b.attempts);
}

/** Unmastered skills of open chapters: Grade 2 before Grade 3, then in Map order. */
export function listNextSkillIds(explorer: Explorer): SkillId[] {
  return SKILLS.filter(
    ({ id, chapterId }) =>
      explorer.profile.openChapterIds.includes(chapterId) && !explorer.skillProgress[id]?.mastered,
  )
    .sort((a, b) => a.gradeLevel - b.gradeLevel)
    .map(({ id }) => id);
}

export function listRecommendations(explorer: Explorer, today: string): Recommendation[] {
  const candidates = [
    ...listDueReviews(explorer, today).map(({ skillId }) => ({ reason: 'review' as const, skillId })),
    ...listFocusAreas(explorer).map(({ skillId }) => ({ reason: 'focus' as const, skillId })),
    ...listNextSkillIds(explorer).map((skillId) => ({ reason: 'next' as const, skillId })),
  ];
  const skills = removeRepeatedSkills(candidates).filter(({ skillId }) =>
    isSkillPlayable(explorer, skillId, today),
  );
  const tricks = TRICK_IDS.map((trickId) => ({ reason: 'trick' as const, trickId }));
  return [...skills, ...tricks].slice(0, RECOMMENDATION_COUNT);
}

export interface Suggestion {
  reason: 'review' | 'pinned' | 'next';
  skillId: SkillId;
}

/** What the Map's banner offers: due reviews, the pinned skill, then the next skill. */
export function listSuggestions(explorer: Explorer, today: string): Suggestion[] {
  const { pinnedSkillId } = explorer.profile;
  const [nextSkillId] = listNextSkillIds(explorer);
  const suggestions = listDueReviews(explorer, today).map(({ skillId }): Suggestion => ({
    reason: 'review',
    skillId,
  }));
  if (pinnedSkillId) suggestions.push({ reason: 'pinned', skillId: pinnedSkillId });
  if (nextSkillId) suggestions.push({ reason: 'next', skillId: nextSkillId });
  return removeRepeatedSkills(suggestions);
}
