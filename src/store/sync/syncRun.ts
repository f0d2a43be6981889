import type { Explorer } from '../../engine/model';
import { NewerFormatError } from '../../services/cloud/format';
import { RefusedError, type CloudDatabase } from '../../services/cloud/types';
import type { Services } from '../../services/types';
import { explorerUpdated } from '../familySlice';
import type { AppDispatch, RootState } from '../rootReducer';
import { selectAccount } from '../selectors';

/** What the steps of one sync share. */
export interface SyncRun extends Pick<Services, 'storage' | 'clock'> {
  userId: string;
  database: CloudDatabase;
  dispatch: AppDispatch;
  getState(): RootState;
  /** Why steps were skipped. */
  notices: Set<'refused' | 'update-required'>;
}

export function canSync(state: RootState, userId: string): boolean {
  return selectAccount(state)?.userId === userId && !state.sync.isPaused;
}

/** Throws, ending the run, once its account has signed out or is being deleted. */
export function assertRunActive({ getState, userId }: SyncRun): void {
  if (!canSync(getState(), userId)) throw new Error(`Sync was cancelled for user ${userId}`);
}

/** Returns the latest state of an explorer. Throws, ending the run, if it was removed meanwhile. */
export function getExplorer(run: SyncRun, profileId: string): Explorer {
  assertRunActive(run);
  const explorer = run.getState().family.explorers[profileId];
  if (!explorer) throw new Error(`Profile ${profileId} was removed during sync`);
  return explorer;
}

/** Unlike updateExplorer, queues nothing. `update` gets the latest state, so concurrent play is kept. */
export function applySyncUpdate(
  run: SyncRun,
  profileId: string,
  update: (explorer: Explorer) => Explorer,
): void {
  run.dispatch(explorerUpdated(update(getExplorer(run, profileId))));
}

/** Returns whether `step` completed. A refusal or a newer format adds a notice; other errors end the run. */
export async function attemptStep(run: SyncRun, step: () => Promise<void>): Promise<boolean> {
  assertRunActive(run);
  try {
    await step();
    return true;
  } catch (error) {
    if (error instanceof RefusedError) run.notices.add('refused');
    else if (error instanceof NewerFormatError) run.notices.add('update-required');
    else throw error;
    return false;
  }
}
