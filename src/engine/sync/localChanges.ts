import type { Explorer } from '../model';
import { timestampChoices } from './equipment';
import { mergeRecentSessions } from './merge';
import { compactQueue, enqueueDifferences, updateSyncMarks } from './queue';

const EARLIEST_MONTH = '0000-01';

/** Gives a guest's explorer to `ownerUserId` and queues all of it. */
export function adoptExplorer(explorer: Explorer, ownerUserId: string): Explorer {
  const { profile, skillProgress, ownership } = explorer;
  const adopted = {
    ...explorer,
    profile: { ...profile, ownerUserId },
    ownership: timestampChoices({}, ownership),
  };
  return updateSyncMarks(adopted, {
    queue: {
      profile: [profile.id],
      skillProgress: Object.keys(skillProgress),
      ownership: Object.keys(ownership),
      dailyPlay: [],
      sessions: [],
    },
    backlogMonth: EARLIEST_MONTH,
  });
}

/** Returns `next` with its changes queued, and ordered as other devices will order them. Guests keep no queue. */
export function trackLocalChanges(previous: Explorer, next: Explorer): Explorer {
  if (next.profile.ownerUserId === null) return next;
  const ownership = timestampChoices(previous.ownership, next.ownership);
  const queued = enqueueDifferences(previous, { ...next, ownership });
  const hasClosedSession = next.recentSessions !== previous.recentSessions;
  if (!hasClosedSession) return queued;
  const recentSessions = mergeRecentSessions(previous.recentSessions, next.recentSessions);
  return compactQueue({ ...queued, recentSessions });
}
