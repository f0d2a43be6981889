import { formatLocalDate } from '../dates';
import type { DailyPlay, Explorer, Ownership, Profile, Session, SkillProgress, SyncMarks } from '../model';
import { applyUnlocks } from '../unlocks';
import { reconcileBalance } from './balance';
import { resolveSlots } from './equipment';
import {
  mergeDays,
  mergeEntries,
  mergeOwnership,
  mergeProfiles,
  mergeRecentSessions,
  mergeSkillProgress,
} from './merge';
import { enqueueDifferences, updateSyncMarks } from './queue';

export interface CloudState {
  profile: Profile;
  changedSkills: SkillProgress[];
  changedItems: Ownership[];
}

/** Merges a complete download of the profile, skills and items, and queues the corrections that follow from it. */
export function applyCloudState(explorer: Explorer, cloudState: CloudState, now: number): Explorer {
  const { profile, changedSkills, changedItems } = cloudState;
  const skillProgress = mergeEntries(
    [...Object.values(explorer.skillProgress), ...changedSkills].map((progress) => [
      progress.skillId,
      progress,
    ]),
    mergeSkillProgress,
  );
  const ownership = mergeEntries(
    [...Object.values(explorer.ownership), ...changedItems].map((item) => [item.itemId, item]),
    mergeOwnership,
  );
  const merged = { ...explorer, profile: mergeProfiles(explorer.profile, profile), skillProgress, ownership };
  const corrected = applyUnlocks(reconcileBalance({ ...merged, ownership: resolveSlots(ownership) }, now));
  return enqueueDifferences({ ...merged, profile }, corrected);
}

/** Today stays last, so that it is never archived, whatever dates other devices' clocks have produced. */
export function applyCloudDays(explorer: Explorer, cloudDays: DailyPlay[], now: number): Explorer {
  const today = formatLocalDate(now);
  const dailyPlay = mergeDays([...explorer.dailyPlay, ...cloudDays]).sort(
    (a, b) => Number(a.date === today) - Number(b.date === today) || (a.date < b.date ? -1 : 1),
  );
  return { ...explorer, dailyPlay };
}

export function applyCloudSessions(explorer: Explorer, sessions: Session[]): Explorer {
  return { ...explorer, recentSessions: mergeRecentSessions(explorer.recentSessions, sessions) };
}

export function setCursor(
  explorer: Explorer,
  name: keyof SyncMarks['cursors'],
  serverTime: number,
): Explorer {
  return updateSyncMarks(explorer, { cursors: { ...explorer.sync.cursors, [name]: serverTime } });
}
