import { hasPendingUploads } from '../../engine/sync/queue';
import type { RootState } from '../rootReducer';
import { selectAccount, selectOwnedExplorers, selectPendingDeletionIds } from '../selectors';
import type { SyncStatus } from './syncSlice';

/** Never reports 'synced' while anything is queued. */
export function selectSyncStatus(state: RootState): SyncStatus | 'guest' {
  const account = selectAccount(state);
  if (!account) return 'guest';
  const hasQueuedChanges =
    selectOwnedExplorers(state, account.userId).some(hasPendingUploads) ||
    selectPendingDeletionIds(state, account.userId).length > 0;
  return state.sync.status === 'synced' && hasQueuedChanges ? 'waiting' : state.sync.status;
}
