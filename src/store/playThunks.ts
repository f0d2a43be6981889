import { MAX_LEVEL, type SkillId } from '../data/skills';
import { getDueNudge, markNudgeShown } from '../engine/dailyPlay';
import { formatLocalDate } from '../engine/dates';
import type { AnswerReport } from '../engine/model';
import { isReviewDue } from '../engine/reviews';
import { summarizeRound, type RoundSummary } from '../engine/roundSummary';
import {
  addPlayTime,
  closeSession,
  recordAnswer,
  shouldSplitSession,
  splitSession,
  startSession,
  type Activity,
} from '../engine/sessions';
import { createSkillProgress } from '../engine/skillProgress';
import type { Difficulty } from '../games/round/dealer';
import { updateActiveExplorer } from './familyThunks';
import type { AppThunk } from './rootReducer';
import { selectActiveExplorer } from './selectors';

export function beginSession(activity: Activity): AppThunk {
  return (dispatch, _getState, { createId }) =>
    dispatch(updateActiveExplorer((explorer, { now }) => startSession(explorer, createId(), activity, now)));
}

export function readSkillDifficulty(skillId: SkillId): AppThunk<Difficulty> {
  return (_dispatch, getState, { clock }) => {
    const explorer = selectActiveExplorer(getState());
    const progress = explorer?.skillProgress[skillId] ?? createSkillProgress(skillId);
    const mode = explorer?.openSession?.session.mode;
    // A round deals its first item before its session opens.
    const isReview = mode ? mode === 'review' : isReviewDue(progress, formatLocalDate(clock.getTime()));
    return { level: isReview ? MAX_LEVEL : progress.level, isReview, factResults: progress.factResults };
  };
}

export function submitAnswer(report: AnswerReport): AppThunk {
  return (dispatch, _getState, { createId }) =>
    dispatch(
      updateActiveExplorer((explorer, context) => {
        // If another device deletes the player mid-round, the remaining answers must not go to a sibling.
        if (!explorer.openSession) return explorer;
        return recordAnswer(
          shouldSplitSession(explorer) ? splitSession(explorer, createId(), context.now) : explorer,
          report,
          context,
        );
      }),
    );
}

/** Closes the open session and returns what the Results screen shows, if anything. */
export function endSession(): AppThunk<RoundSummary | null> {
  return (dispatch, getState) => {
    const explorer = selectActiveExplorer(getState());
    dispatch(updateActiveExplorer(closeSession));
    return explorer ? summarizeRound(explorer) : null;
  };
}

export function countPlayTime(seconds: number): AppThunk {
  return updateActiveExplorer((explorer, context) => addPlayTime(explorer, seconds, context));
}

/** Returns the minute mark of a due break nudge and marks it as shown. */
export function claimDueNudge(): AppThunk<number | null> {
  return (dispatch, getState, { clock }) => {
    const explorer = selectActiveExplorer(getState());
    const today = formatLocalDate(clock.getTime());
    dispatch(updateActiveExplorer((current) => markNudgeShown(current, today)));
    return explorer ? getDueNudge(explorer, today) : null;
  };
}

export function markControlSeen(controlId: string): AppThunk {
  return updateActiveExplorer((explorer) =>
    explorer.seenControlIds.includes(controlId)
      ? explorer
      : { ...explorer, seenControlIds: [...explorer.seenControlIds, controlId] },
  );
}
