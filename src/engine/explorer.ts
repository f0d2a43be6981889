import type { PetAppearance } from '../data/pets';
import type { Device, Explorer, Ownership, Profile } from './model';

export const MAX_EXPLORER_COUNT = 8;

export function createExplorer(identity: Pick<Profile, 'id' | 'nickname' | 'petId'>, now: number): Explorer {
  return {
    profile: {
      ...identity,
      createdAt: now,
      ownerUserId: null,
      coins: 0,
      gems: 0,
      updatedAt: now,
      balanceUpdatedAt: now,
      earningsByDevice: {},
      forgivenCoins: 0,
      forgivenGems: 0,
      pinnedSkillId: null,
      petIds: [identity.petId],
      badgeIds: [],
      openChapterIds: [1],
    },
    skillProgress: {},
    ownership: {},
    dailyPlay: [],
    recentSessions: [],
    openSession: null,
    unarchivedSessions: [],
    seenControlIds: [],
    sync: {
      queue: { profile: [], skillProgress: [], ownership: [], dailyPlay: [], sessions: [] },
      backlogMonth: null,
      cursors: { state: 0, dailyPlay: 0, sessions: 0 },
    },
  };
}

export function createDevice(id: string, now: number): Device {
  return {
    id,
    createdAt: now,
    activeProfileId: null,
    settings: { voice: true, sound: true, music: true, timers: 'standard' },
    acknowledgedKeys: [],
    account: null,
    pendingDeletions: [],
  };
}

export type ProfileChanges = Partial<Pick<Profile, 'nickname' | 'petId' | 'pinnedSkillId'>>;

export function updateProfile(explorer: Explorer, changes: ProfileChanges, now: number): Explorer {
  const updatedAt = advanceTimestamp(explorer.profile.updatedAt, now);
  return { ...explorer, profile: { ...explorer.profile, ...changes, updatedAt } };
}

/** Returns a timestamp later than `previous`, so that an edit wins last-write-wins even on a slow clock. */
export function advanceTimestamp(previous: number, now: number): number {
  return Math.max(previous + 1, now);
}

export function getPetAppearance(explorer: Explorer): PetAppearance {
  const findEquippedId = (category: Ownership['category']): string | undefined =>
    Object.values(explorer.ownership).find((owned) => owned.equipped && owned.category === category)?.itemId;
  return { petId: explorer.profile.petId, hatId: findEquippedId('hat'), outfitId: findEquippedId('outfit') };
}
