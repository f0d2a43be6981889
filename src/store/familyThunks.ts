import type { PetId } from '../data/pets';
import { createDevice, createExplorer } from '../engine/explorer';
import type { Explorer, UpdateContext } from '../engine/model';
import { closeSession } from '../engine/sessions';
import { adoptExplorer, trackLocalChanges } from '../engine/sync/localChanges';
import { loadFamily } from '../services/storage/family';
import {
  explorerRemoved,
  explorerSelected,
  explorerUpdated,
  familyLoaded,
  familyLoadFailed,
} from './familySlice';
import type { AppThunk } from './rootReducer';
import { selectAccount, selectActiveExplorer } from './selectors';

export type ExplorerUpdate = (explorer: Explorer, context: UpdateContext) => Explorer;

/** Applies a pure engine function to one explorer: one action and one storage write, upload queue included. */
export function updateExplorer(profileId: string, update: ExplorerUpdate): AppThunk {
  return (dispatch, getState, { clock }) => {
    const { explorers, device } = getState().family;
    const explorer = explorers[profileId];
    if (!explorer) return;
    const updated = update(explorer, { now: clock.getTime(), deviceId: device.id });
    if (updated !== explorer) dispatch(explorerUpdated(trackLocalChanges(explorer, updated)));
  };
}

export function updateActiveExplorer(update: ExplorerUpdate): AppThunk {
  return (dispatch, getState) => {
    const explorer = selectActiveExplorer(getState());
    if (explorer) dispatch(updateExplorer(explorer.profile.id, update));
  };
}

/** Loads stored data and closes any session that was open when the app was killed. */
export function restoreFamily(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage, clock, createId }) => {
    const stored = await loadFamily(storage).catch(() => null);
    if (!stored) {
      dispatch(familyLoadFailed());
      return;
    }
    dispatch(
      familyLoaded({
        device: stored.device ?? createDevice(createId(), clock.getTime()),
        explorers: Object.fromEntries(stored.explorers.map((explorer) => [explorer.profile.id, explorer])),
        unreadableRecords: stored.unreadableRecords,
      }),
    );
    // Completes a removal that was interrupted after the device record was saved.
    for (const { profileId } of stored.device?.pendingDeletions ?? []) dispatch(explorerRemoved(profileId));
    for (const { profile } of stored.explorers) dispatch(updateExplorer(profile.id, closeSession));
  };
}

/** Creates an explorer and makes it the active one. `nickname` must have passed parseNickname. */
export function addExplorer(nickname: string, petId: PetId): AppThunk {
  return (dispatch, getState, { clock, createId }) => {
    const id = createId();
    const explorer = createExplorer({ id, nickname, petId }, clock.getTime());
    const account = selectAccount(getState());
    dispatch(explorerUpdated(account ? adoptExplorer(explorer, account.userId) : explorer));
    dispatch(explorerSelected(id));
  };
}
