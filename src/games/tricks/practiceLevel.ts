import { MAX_LEVEL } from '../../data/skills';
import type { Answer } from '../../engine/model';

const RECENT_ANSWER_COUNT = 5;
const MISSES_TO_LEVEL_DOWN = 2;

/** Returns the next item's level from the latest `answers` (oldest first) since the level last changed. */
export function getPracticeLevel(answers: readonly Pick<Answer, 'correct' | 'level'>[]): number {
  const level = answers.at(-1)?.level ?? 1;
  const levelStartIndex = answers.findLastIndex((answer) => answer.level !== level) + 1;
  const recentAnswers = answers.slice(levelStartIndex).slice(-RECENT_ANSWER_COUNT);
  const hitCount = recentAnswers.filter(({ correct }) => correct).length;
  if (hitCount === RECENT_ANSWER_COUNT) return Math.min(MAX_LEVEL, level + 1);
  if (recentAnswers.length - hitCount >= MISSES_TO_LEVEL_DOWN) return Math.max(1, level - 1);
  return level;
}
