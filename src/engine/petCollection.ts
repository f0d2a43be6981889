import { PET_IDS, PET_UNLOCK_THRESHOLDS, type PetId } from '../data/pets';
import { getElement } from './arrays';
import type { Explorer } from './model';
import { countMasteredSkills } from './unlocks';

export interface LockedPet {
  petId: PetId;
  /** Skills still to master before the pet joins. */
  missingSkillCount: number;
}

/** Returns the pets that have not joined, in the order in which applyUnlocks adds them. */
export function listLockedPets(explorer: Explorer): LockedPet[] {
  const lockedIds = PET_IDS.filter((petId) => !explorer.profile.petIds.includes(petId));
  const masteredCount = countMasteredSkills(explorer);
  return lockedIds.map((petId, index) => {
    // The locked pets take the last thresholds, so the index counts from the end.
    const threshold = getElement(PET_UNLOCK_THRESHOLDS, index - lockedIds.length);
    return { petId, missingSkillCount: Math.max(1, threshold - masteredCount) };
  });
}
