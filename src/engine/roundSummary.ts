import type { PetId } from '../data/pets';
import type { ChapterId, SkillId } from '../data/skills';
import type { Explorer, RewardLimit, Session } from './model';
import { ROUND_ITEM_COUNT } from './sessions';
import { getSkillProgress } from './skillProgress';

export interface RoundSummary {
  skillId: SkillId;
  session: Session;
  levelBefore: number;
  levelAfter: number;
  becameMastered: boolean;
  reviewResult: 'passed' | 'failed' | null;
  rewardLimit: RewardLimit | null;
  newPetIds: PetId[];
  newChapterIds: ChapterId[];
}

/** Compares `explorer` with its open session's baseline. Returns null for a trick or an unanswered round. */
export function summarizeRound(explorer: Explorer): RoundSummary | null {
  if (!explorer.openSession) return null;
  const { session, baseline, rewardLimit } = explorer.openSession;
  if (!session.skillId || session.itemCount === 0) return null;
  const { level, mastered } = getSkillProgress(explorer, session.skillId);
  const isCompletedReview = session.mode === 'review' && session.itemCount === ROUND_ITEM_COUNT;
  const reviewResult = mastered ? 'passed' : 'failed';
  return {
    skillId: session.skillId,
    session,
    levelBefore: baseline.level,
    levelAfter: level,
    becameMastered: mastered && !baseline.mastered,
    reviewResult: isCompletedReview ? reviewResult : null,
    rewardLimit,
    newPetIds: explorer.profile.petIds.slice(baseline.petCount),
    newChapterIds: explorer.profile.openChapterIds.slice(baseline.chapterCount),
  };
}
