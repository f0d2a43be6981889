import { adoptExplorer } from '../../engine/sync/localChanges';
import { hasPendingUploads } from '../../engine/sync/queue';
import { getAccountMarkerPath } from '../../services/cloud/format';
import type { Cloud } from '../../services/cloud/types';
import { accountChanged, deletionUploaded, explorerRemoved, explorerUpdated } from '../familySlice';
import type { AppThunk } from '../rootReducer';
import { selectAccount, selectOwnedExplorers, selectPendingDeletionIds } from '../selectors';
import { downloadHistory } from './downloadHistory';
import { downloadState } from './downloadState';
import { assertRunActive, attemptStep, canSync, type SyncRun } from './syncRun';
import { syncStatusChanged, type SyncOutcome } from './syncSlice';
import { uploadExplorer } from './upload';
import { uploadDeletions } from './uploadDeletions';

export function adoptGuestExplorers(userId: string): AppThunk {
  return (dispatch, getState) => {
    for (const explorer of selectOwnedExplorers(getState(), null))
      dispatch(explorerUpdated(adoptExplorer(explorer, userId)));
  };
}

export async function isAccountDeleted({ database }: Cloud, userId: string): Promise<boolean> {
  return (await database.getDocument(getAccountMarkerPath(userId))) !== null;
}

async function removeDeletedAccount(run: SyncRun, cloud: Cloud): Promise<void> {
  const { dispatch, getState, userId } = run;
  // The deletion may have stopped halfway, and this may be the last device able to finish it.
  await cloud.deleteAccount();
  assertRunActive(run);
  for (const { profile } of selectOwnedExplorers(getState(), userId)) dispatch(explorerRemoved(profile.id));
  for (const profileId of selectPendingDeletionIds(getState(), userId)) dispatch(deletionUploaded(profileId));
  dispatch(accountChanged(null));
  await cloud.signOut();
}

async function exchangeChanges(run: SyncRun): Promise<void> {
  const { getState, userId } = run;
  await downloadState(run);
  await uploadDeletions(run);
  const changedExplorers = selectOwnedExplorers(getState(), userId).filter(hasPendingUploads);
  for (const { profile } of changedExplorers) await uploadExplorer(run, profile.id);
  // Fetches what the upload's transactions merged, and moves the cursors past this device's own writes.
  if (changedExplorers.length > 0) await downloadState(run);
  const profileIds = selectOwnedExplorers(getState(), userId).map(({ profile }) => profile.id);
  await downloadHistory(run, profileIds);
}

function runSync(userId: string): AppThunk<Promise<SyncOutcome>> {
  return async (dispatch, getState, { network, loadCloud, storage, clock }) => {
    if (!(await network.isOnline())) return 'waiting';
    const cloud = await loadCloud();
    if ((await cloud.getUserId()) !== userId) return 'sign-in-required';

    const run: SyncRun = {
      userId,
      database: cloud.database,
      storage,
      clock,
      dispatch,
      getState,
      notices: new Set(),
    };
    await attemptStep(run, async () => {
      if (await isAccountDeleted(cloud, userId)) await removeDeletedAccount(run, cloud);
      else await exchangeChanges(run);
    });
    if (run.notices.has('update-required')) return 'update-required';
    return run.notices.has('refused') ? 'refused' : 'synced';
  };
}

/** Syncs once and never rejects. Returns null when there is no account to sync. */
export function syncAccount(): AppThunk<Promise<SyncOutcome | null>> {
  return async (dispatch, getState) => {
    const userId = selectAccount(getState())?.userId;
    if (!userId || !canSync(getState(), userId)) return null;
    dispatch(syncStatusChanged('syncing'));
    // Completes a sign-in that was interrupted before every explorer was saved with its owner.
    dispatch(adoptGuestExplorers(userId));
    // Every step can be repeated, so any failure only means trying again later.
    const outcome = await dispatch(runSync(userId)).catch((): SyncOutcome => 'waiting');
    if (canSync(getState(), userId)) dispatch(syncStatusChanged(outcome));
    return outcome;
  };
}
