import type { SkillId } from '../data/skills';
import { getElement } from './arrays';
import { formatLocalDate } from './dates';
import type { Explorer, SkillProgress, Slip } from './model';

const MIN_OCCURRENCE_COUNT = 3;
const WINDOW_ANSWER_COUNT = 30;
const WINDOW_DAY_COUNT = 30;
/** A pattern ends after this many answers without its slip. */
const RECOVERY_ANSWER_COUNT = 20;

/** A slip that a child keeps making in one skill. */
export interface SlipPattern {
  skillId: SkillId;
  occurrenceCount: number;
  latestSlip: Slip;
}

export function listSkillSlipPatterns(progress: SkillProgress, today: string): SlipPattern[] {
  const { skillId, attempts, recentSlips } = progress;
  const slips = recentSlips.filter(
    ({ attemptNumber, at }) =>
      attempts - attemptNumber < WINDOW_ANSWER_COUNT && today < formatLocalDate(at, WINDOW_DAY_COUNT),
  );
  return [...new Set(slips.map(({ slipId }) => slipId))]
    .map((slipId) => slips.filter((slip) => slip.slipId === slipId))
    .map((group) => ({ skillId, occurrenceCount: group.length, latestSlip: getElement(group, -1) }))
    .filter(
      ({ occurrenceCount, latestSlip }) =>
        occurrenceCount >= MIN_OCCURRENCE_COUNT &&
        attempts - latestSlip.attemptNumber < RECOVERY_ANSWER_COUNT,
    );
}

/** Most frequent first, then most recent. */
export function listSlipPatterns(explorer: Explorer, today: string): SlipPattern[] {
  return Object.values(explorer.skillProgress)
    .flatMap((progress) => listSkillSlipPatterns(progress, today))
    .sort((a, b) => b.occurrenceCount - a.occurrenceCount || b.latestSlip.at - a.latestSlip.at);
}
