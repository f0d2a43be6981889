import { MAX_LEVEL, type SkillId } from '../data/skills';
import type { AnswerReport, Explorer, SkillProgress } from './model';
import { scheduleReview } from './reviews';

const HITS_TO_LEVEL_UP = 5;
const MISSES_TO_LEVEL_DOWN = 3;
const MASTERY_WINDOW = 20;
const MASTERY_MIN_CORRECT = 16;
const MAX_RECENT_SLIPS = 8;
const MAX_FACT_RESULTS = 3;

export function createSkillProgress(skillId: SkillId): SkillProgress {
  return {
    skillId,
    level: 1,
    consecutiveMisses: 0,
    consecutiveHits: 0,
    attempts: 0,
    correct: 0,
    mastered: false,
    masteredAt: null,
    reviewStage: 0,
    nextReviewAt: null,
    updatedAt: 0,
    recentResults: [],
    recentSlips: [],
    factResults: {},
  };
}

export function getSkillProgress(explorer: Explorer, skillId: SkillId): SkillProgress {
  return explorer.skillProgress[skillId] ?? createSkillProgress(skillId);
}

/** Adds `report` to the counters and bounded summaries, leaving level and mastery unchanged. */
export function countAnswer(progress: SkillProgress, report: AnswerReport, now: number): SkillProgress {
  const { correct, slip, factKey } = report;
  const attempts = progress.attempts + 1;
  return {
    ...progress,
    attempts,
    correct: progress.correct + Number(correct),
    updatedAt: now,
    recentResults: [...progress.recentResults, correct].slice(-MASTERY_WINDOW),
    recentSlips: slip
      ? [...progress.recentSlips, { ...slip, attemptNumber: attempts, at: now }].slice(-MAX_RECENT_SLIPS)
      : progress.recentSlips,
    factResults: factKey
      ? {
          ...progress.factResults,
          [factKey]: [...(progress.factResults[factKey] ?? []), correct].slice(-MAX_FACT_RESULTS),
        }
      : progress.factResults,
  };
}

function adjustLevel(progress: SkillProgress, isCorrect: boolean): SkillProgress {
  const consecutiveHits = isCorrect ? progress.consecutiveHits + 1 : 0;
  const consecutiveMisses = isCorrect ? 0 : progress.consecutiveMisses + 1;
  const withoutStreaks = { ...progress, consecutiveHits: 0, consecutiveMisses: 0 };
  if (consecutiveHits >= HITS_TO_LEVEL_UP)
    return { ...withoutStreaks, level: Math.min(MAX_LEVEL, progress.level + 1) };
  if (consecutiveMisses >= MISSES_TO_LEVEL_DOWN)
    return { ...withoutStreaks, level: Math.max(1, progress.level - 1) };
  return { ...progress, consecutiveHits, consecutiveMisses };
}

function meetsMasteryRule({ level, recentResults }: SkillProgress): boolean {
  return (
    level === MAX_LEVEL &&
    recentResults.length >= MASTERY_WINDOW &&
    recentResults.filter(Boolean).length >= MASTERY_MIN_CORRECT
  );
}

/** Applies an answer given outside a review: counters, then level, then mastery. */
export function applyAnswer(progress: SkillProgress, report: AnswerReport, now: number): SkillProgress {
  const next = adjustLevel(countAnswer(progress, report, now), report.correct);
  if (next.mastered || !meetsMasteryRule(next)) return next;
  return scheduleReview({ ...next, mastered: true, masteredAt: now }, 1, now);
}

export function countStars({ mastered, level }: SkillProgress): number {
  if (mastered) return 3;
  if (level >= 4) return 2;
  return level >= 2 ? 1 : 0;
}
