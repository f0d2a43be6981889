import type { DailyPlay, Explorer, SessionLog, SyncMarks } from '../model';
import { getKeyMonth, getSessionMonth } from './months';
import { hasSameContent } from './ordering';

export const MAX_QUEUED_SESSIONS = 500;

export type RecordKind = keyof SyncMarks['queue'];

export interface QueueEntry {
  kind: RecordKind;
  key: string;
}

const RECORD_KINDS: RecordKind[] = ['profile', 'skillProgress', 'ownership', 'dailyPlay', 'sessions'];

/** Starts with the month, which locates the session in the history store. */
export function getSessionKey(log: SessionLog): string {
  return `${getSessionMonth(log)}/${log.session.id}`;
}

/** Maps queue keys to the records inside `explorer`. Archived sessions and days are absent. */
function indexRecords(explorer: Explorer): Record<RecordKind, Record<string, unknown>> {
  return {
    profile: { [explorer.profile.id]: explorer.profile },
    skillProgress: explorer.skillProgress,
    ownership: explorer.ownership,
    dailyPlay: Object.fromEntries(explorer.dailyPlay.map((day) => [day.date, day])),
    sessions: Object.fromEntries(explorer.unarchivedSessions.map((log) => [getSessionKey(log), log])),
  };
}

export function updateSyncMarks(explorer: Explorer, changes: Partial<SyncMarks>): Explorer {
  return { ...explorer, sync: { ...explorer.sync, ...changes } };
}

function setQueueKeys(explorer: Explorer, kind: RecordKind, keys: string[]): Explorer {
  return updateSyncMarks(explorer, { queue: { ...explorer.sync.queue, [kind]: keys } });
}

function enqueueKeys(explorer: Explorer, kind: RecordKind, keys: string[]): Explorer {
  if (keys.length === 0) return explorer;
  return setQueueKeys(explorer, kind, [...new Set([...explorer.sync.queue[kind], ...keys])]);
}

export function enqueueProfile(explorer: Explorer): Explorer {
  return enqueueKeys(explorer, 'profile', [explorer.profile.id]);
}

/** Returns `next` with every record queued that differs from its counterpart in `previous`. */
export function enqueueDifferences(previous: Explorer, next: Explorer): Explorer {
  const previousRecords = indexRecords(previous);
  const nextRecords = indexRecords(next);
  return RECORD_KINDS.reduce((explorer, kind) => {
    const changedKeys = Object.keys(nextRecords[kind]).filter(
      (key) =>
        !next.sync.queue[kind].includes(key) &&
        !hasSameContent(previousRecords[kind][key], nextRecords[kind][key]),
    );
    return enqueueKeys(explorer, kind, changedKeys);
  }, next);
}

/**
 * Removes `entries`, which were uploaded from `snapshot`. A record that has changed since then stays queued.
 * Other devices download only when the profile document changes, so an upload without it queues it.
 */
export function dequeueUploads(explorer: Explorer, snapshot: Explorer, entries: QueueEntry[]): Explorer {
  const uploadedRecords = indexRecords(snapshot);
  const currentRecords = indexRecords(explorer);
  const queue = { ...explorer.sync.queue };
  for (const { kind, key } of entries) {
    const current = currentRecords[kind][key];
    const hasChanged = current !== undefined && !hasSameContent(current, uploadedRecords[kind][key]);
    if (!hasChanged) queue[kind] = queue[kind].filter((queuedKey) => queuedKey !== key);
  }
  const dequeued = updateSyncMarks(explorer, { queue });
  const includesProfile = entries.some(({ kind }) => kind === 'profile' || kind === 'ownership');
  return includesProfile ? dequeued : enqueueProfile(dequeued);
}

/** Keeps the explorer record small during a long sign-out, by replacing its history keys with a backlog. */
export function compactQueue(explorer: Explorer): Explorer {
  const { queue, backlogMonth } = explorer.sync;
  if (queue.sessions.length <= MAX_QUEUED_SESSIONS) return explorer;
  const months = [...queue.sessions, ...queue.dailyPlay].map(getKeyMonth).concat(backlogMonth ?? []);
  return updateSyncMarks(explorer, {
    queue: { ...queue, sessions: [], dailyPlay: [] },
    backlogMonth: months.reduce((earliest, month) => (month < earliest ? month : earliest)),
  });
}

/** Moves one month of history from the backlog to the queue. `nextMonth` is null after the last one. */
export function enqueueBacklogMonth(
  explorer: Explorer,
  { sessions, days }: { sessions: SessionLog[]; days: DailyPlay[] },
  nextMonth: string | null,
): Explorer {
  const withSessions = enqueueKeys(explorer, 'sessions', sessions.map(getSessionKey));
  const dates = days.map(({ date }) => date);
  return updateSyncMarks(enqueueKeys(withSessions, 'dailyPlay', dates), { backlogMonth: nextMonth });
}

export function hasPendingUploads({ sync }: Explorer): boolean {
  return sync.backlogMonth !== null || RECORD_KINDS.some((kind) => sync.queue[kind].length > 0);
}
