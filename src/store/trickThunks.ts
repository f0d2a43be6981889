import type { Difficulty } from '../games/round/dealer';
import { getPracticeLevel } from '../games/tricks/practiceLevel';
import type { AppThunk } from './rootReducer';
import { selectActiveExplorer } from './selectors';

/** A session splits before an answer is recorded, so the open one always holds the latest level. */
export function readTrickDifficulty(): AppThunk<Difficulty> {
  return (_dispatch, getState) => {
    const answers = selectActiveExplorer(getState())?.openSession?.answers ?? [];
    return { level: getPracticeLevel(answers), isReview: false, factResults: {} };
  };
}
