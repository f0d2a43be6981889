import type { Middleware } from '@reduxjs/toolkit';
import type { Explorer } from '../engine/model';
import { removeExplorer, saveDevice, saveExplorer } from '../services/storage/family';
import { appendHistory } from '../services/storage/history';
import type { KeyValueStorage } from '../services/storage/records';
import { explorerRemoved, explorerUpdated, familyLoaded, saveSettled } from './familySlice';
import type { RootState } from './rootReducer';

export const SAVE_RETRY_DELAY_MS = 3000;
export const MAX_RECENT_DAYS = 21;

/** Writes each changed record, one write at a time, and retries failed writes until they succeed. */
export function createPersistenceMiddleware(storage: KeyValueStorage): Middleware<object, RootState> {
  return ({ getState, dispatch }) => {
    // Keyed by record id. A write reads the latest state when it runs, so queued changes coalesce.
    const pendingWrites = new Map<string, () => Promise<void>>();
    let isFlushing = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    const getExplorer = (profileId: string): Explorer | undefined => getState().family.explorers[profileId];

    // Entries leave the explorer record only after the history write, so an interruption loses nothing.
    async function archiveHistory({
      profile,
      unarchivedSessions: sessions,
      dailyPlay,
    }: Explorer): Promise<void> {
      const days = dailyPlay.slice(0, -MAX_RECENT_DAYS);
      if (sessions.length === 0 && days.length === 0) return;
      await appendHistory(storage, profile.id, { sessions, days });
      const latest = getExplorer(profile.id);
      if (!latest) return;
      dispatch(
        explorerUpdated({
          ...latest,
          unarchivedSessions: latest.unarchivedSessions.filter((log) => !sessions.includes(log)),
          dailyPlay: latest.dailyPlay.filter((day) => !days.includes(day)),
        }),
      );
    }

    async function writeExplorer(profileId: string): Promise<void> {
      const explorer = getExplorer(profileId);
      if (!explorer) return removeExplorer(storage, profileId);
      await saveExplorer(storage, explorer);
      await archiveHistory(explorer);
    }

    async function flushWrites(): Promise<void> {
      if (isFlushing) return;
      isFlushing = true;
      clearTimeout(retryTimer);
      const failedWrites: typeof pendingWrites = new Map();
      // A Map iterator also visits entries that are added during the loop.
      for (const [recordId, write] of pendingWrites) {
        pendingWrites.delete(recordId);
        failedWrites.delete(recordId);
        await write().catch(() => failedWrites.set(recordId, write));
      }
      failedWrites.forEach((write, recordId) => pendingWrites.set(recordId, write));
      isFlushing = false;

      const hasFailed = failedWrites.size > 0;
      if (hasFailed) retryTimer = setTimeout(flushWrites, SAVE_RETRY_DELAY_MS);
      if (hasFailed !== getState().family.hasSaveFailed) dispatch(saveSettled({ hasFailed }));
    }

    function enqueueWrite(recordId: string, write: () => Promise<void>): void {
      pendingWrites.set(recordId, write);
      void flushWrites();
    }

    return (next) => (action) => {
      const previousDevice = getState().family.device;
      const result = next(action);
      // The device goes first: it holds the pending deletion that must outlive a removed explorer.
      if (getState().family.device !== previousDevice && !familyLoaded.match(action)) {
        enqueueWrite('device', () => saveDevice(storage, getState().family.device));
      }
      if (explorerUpdated.match(action)) {
        const { id } = action.payload.profile;
        enqueueWrite(id, () => writeExplorer(id));
      }
      if (explorerRemoved.match(action)) enqueueWrite(action.payload, () => writeExplorer(action.payload));
      if (familyLoaded.match(action)) {
        // Resumes archiving that was interrupted by a kill.
        for (const [id, { unarchivedSessions }] of Object.entries(action.payload.explorers))
          if (unarchivedSessions.length > 0) enqueueWrite(id, () => writeExplorer(id));
      }
      return result;
    };
  };
}
