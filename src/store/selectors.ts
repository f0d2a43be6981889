import { createSelector } from '@reduxjs/toolkit';
import { getPetAppearance } from '../engine/explorer';
import type { PetAppearance } from '../data/pets';
import type { Account, Explorer, Settings } from '../engine/model';
import type { UnreadableReason } from '../services/storage/records';
import type { RootState } from './rootReducer';

const MASCOT: PetAppearance = { petId: 'fox' };

export function selectAccount(state: RootState): Account | null {
  return state.family.device.account;
}

/** Every explorer on the device, hidden ones included, oldest first. */
export const selectStoredExplorers = createSelector(
  [(state: RootState) => state.family.explorers],
  (explorers): Explorer[] =>
    Object.values(explorers).sort((a, b) => a.profile.createdAt - b.profile.createdAt),
);

/** Oldest first. While an account is signed in, the explorers of other accounts are hidden. */
export const selectExplorers = createSelector(
  [selectStoredExplorers, selectAccount],
  (explorers, account): Explorer[] =>
    explorers.filter(
      ({ profile: { ownerUserId } }) => !account || !ownerUserId || ownerUserId === account.userId,
    ),
);

export function selectOwnedExplorers(state: RootState, userId: string | null): Explorer[] {
  return selectStoredExplorers(state).filter(({ profile }) => profile.ownerUserId === userId);
}

export function selectPendingDeletionIds(state: RootState, userId: string): string[] {
  return state.family.device.pendingDeletions
    .filter(({ ownerUserId }) => ownerUserId === userId)
    .map(({ profileId }) => profileId);
}

export function selectActiveExplorer(state: RootState): Explorer | undefined {
  const explorers = selectExplorers(state);
  return explorers.find(({ profile }) => profile.id === state.family.device.activeProfileId) ?? explorers[0];
}

/** Returns a new object on each call; compare with shallowEqual. */
export function selectPetAppearance(state: RootState): PetAppearance {
  const explorer = selectActiveExplorer(state);
  return explorer ? getPetAppearance(explorer) : MASCOT;
}

export function selectSettings(state: RootState): Settings {
  return state.family.device.settings;
}

/** Returns why stored data did not open, unless the user has already been told. */
export function selectStorageProblem({ family }: RootState): UnreadableReason | null {
  if (family.loadStatus === 'failed') return 'read-failed';
  return (
    family.unreadableRecords.find(({ key }) => !family.device.acknowledgedKeys.includes(key))?.reason ?? null
  );
}
