import { createSelector } from '@reduxjs/toolkit';
import { getPetAppearance } from '../engine/explorer';
import type { PetAppearance } from '../data/pets';
import type { Explorer, Settings } from '../engine/model';
import type { UnreadableReason } from '../services/storage/records';
import type { RootState } from './rootReducer';

const MASCOT: PetAppearance = { petId: 'fox' };

/** Oldest first. */
export const selectExplorers = createSelector(
  [(state: RootState) => state.family.explorers],
  (explorers): Explorer[] =>
    Object.values(explorers).sort((a, b) => a.profile.createdAt - b.profile.createdAt),
);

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
