import { formatLocalDate } from './dates';
import type { SkillProgress } from './model';

const INTERVAL_DAYS_BY_STAGE: Record<number, number> = { 1: 2, 2: 7, 3: 21 };
const MIN_CORRECT_TO_PASS = 8;
const LEVEL_AFTER_FAILURE = 4;

/** Enters `reviewStage`. Past the last stage, keeps the current stage and clears the date. */
export function scheduleReview(progress: SkillProgress, reviewStage: number, now: number): SkillProgress {
  const intervalDays = INTERVAL_DAYS_BY_STAGE[reviewStage];
  if (intervalDays === undefined) return { ...progress, nextReviewAt: null };
  return { ...progress, reviewStage, nextReviewAt: formatLocalDate(now, intervalDays) };
}

export function isReviewDue({ mastered, nextReviewAt }: SkillProgress, today: string): boolean {
  return mastered && nextReviewAt !== null && nextReviewAt <= today;
}

export function completeReview(progress: SkillProgress, correctCount: number, now: number): SkillProgress {
  if (correctCount >= MIN_CORRECT_TO_PASS) return scheduleReview(progress, progress.reviewStage + 1, now);
  return {
    ...progress,
    level: LEVEL_AFTER_FAILURE,
    mastered: false,
    masteredAt: null,
    consecutiveHits: 0,
    consecutiveMisses: 0,
    reviewStage: 0,
    nextReviewAt: null,
  };
}
