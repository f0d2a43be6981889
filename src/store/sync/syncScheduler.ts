import { isAnyOf, type Middleware } from '@reduxjs/toolkit';
import type { Explorer } from '../../engine/model';
import { hasPendingUploads } from '../../engine/sync/queue';
import { explorerRemoved, explorerUpdated } from '../familySlice';
import type { AppDispatch, RootState } from '../rootReducer';
import { selectAccount } from '../selectors';
import { syncAccount } from './syncAccount';
import { syncRequested, syncResumed } from './syncSlice';

/** Coalesces a burst of changes, and keeps the work out of the transition to Results. */
export const CHANGE_DELAY_MS = 1500;
export const FIRST_RETRY_DELAY_MS = 5000;
export const MAX_RETRY_DELAY_MS = 15 * 60_000;

const isSyncRequest = isAnyOf(syncRequested, syncResumed);

/** True after a round, a purchase or a profile edit; false during a round and for play time alone. */
function shouldSyncChange(previous: Explorer | undefined, next: Explorer): boolean {
  if (next.openSession || !hasPendingUploads(next)) return false;
  return (
    next.profile !== previous?.profile ||
    next.ownership !== previous.ownership ||
    next.recentSessions !== previous.recentSessions
  );
}

/** Runs one sync at a time, and retries a failed one with exponential back-off. */
export const syncScheduler: Middleware<object, RootState, AppDispatch> = ({ getState, dispatch }) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let isRerunRequested = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    if (isRunning) isRerunRequested = true;
    else timer = setTimeout(runScheduledSync, delayMs);
  }

  async function runScheduledSync(): Promise<void> {
    isRunning = true;
    isRerunRequested = false;
    const outcome = await dispatch(syncAccount());
    isRunning = false;
    const hasFailed = outcome === 'waiting' || outcome === 'refused';
    if (isRerunRequested) scheduleSync(CHANGE_DELAY_MS);
    else if (hasFailed) scheduleSync(retryDelayMs);
    retryDelayMs = hasFailed ? Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS) : FIRST_RETRY_DELAY_MS;
  }

  return (next) => (action) => {
    const previousExplorers = getState().family.explorers;
    const result = next(action);
    if (!selectAccount(getState())) return result;
    if (isSyncRequest(action)) scheduleSync(0);
    if (explorerRemoved.match(action)) scheduleSync(CHANGE_DELAY_MS);
    if (
      explorerUpdated.match(action) &&
      shouldSyncChange(previousExplorers[action.payload.profile.id], action.payload)
    )
      scheduleSync(CHANGE_DELAY_MS);
    return result;
  };
};
