import type { Explorer } from '../../engine/model';
import { mergeDays } from '../../engine/sync/merge';
import { getKeyMonth, getSessionMonth, listMonths } from '../../engine/sync/months';
import { dequeueUploads, enqueueBacklogMonth, getSessionKey, type QueueEntry } from '../../engine/sync/queue';
import { splitIntoBatches } from '../../services/cloud/batches';
import {
  createWrite,
  getProfilePath,
  getUserPath,
  PROFILES,
  SUBCOLLECTIONS,
} from '../../services/cloud/format';
import type { CloudWrite } from '../../services/cloud/types';
import { listHistoryMonths, readHistory, type HistoryEntries } from '../../services/storage/history';
import { applySyncUpdate, attemptStep, getExplorer, type SyncRun } from './syncRun';

/** A session is two writes, so a batch has at most 200. */
const MAX_BATCH_UPLOADS = 100;
/** With this many refused sessions in the queue, the backlog waits instead of adding to them. */
const MAX_REFUSED_SESSIONS = 50;

/** A queue entry and the writes that must succeed together for it. */
interface Upload extends QueueEntry {
  writes: CloudWrite[];
}

async function sendBatch(run: SyncRun, snapshot: Explorer, uploads: Upload[]): Promise<void> {
  const writes = [...new Set(uploads.flatMap((upload) => upload.writes))];
  const isAccepted = await attemptStep(run, () => run.database.writeDocuments(writes));
  if (isAccepted) {
    applySyncUpdate(run, snapshot.profile.id, (explorer) => dequeueUploads(explorer, snapshot, uploads));
  } else if (uploads.length > 1) {
    // One refused write fails its whole batch, so send each upload alone.
    for (const upload of uploads) await sendBatch(run, snapshot, [upload]);
  }
}

/** Sends those of `candidates` that are queued in `snapshot`, the state that they were built from. */
async function sendQueued(run: SyncRun, snapshot: Explorer, candidates: Upload[]): Promise<void> {
  const uploads = candidates.filter(({ kind, key }) => snapshot.sync.queue[kind].includes(key));
  for (const batch of splitIntoBatches(uploads, MAX_BATCH_UPLOADS)) await sendBatch(run, snapshot, batch);
}

/** Entries move from the explorer record to the history store, so reading the store after `snapshot` misses none. */
async function readMonth(run: SyncRun, snapshot: Explorer, month: string): Promise<HistoryEntries> {
  const archived = await readHistory(run.storage, snapshot.profile.id, month);
  const logs = [
    ...archived.sessions,
    ...snapshot.unarchivedSessions.filter((log) => getSessionMonth(log) === month),
  ];
  return {
    sessions: [...new Map(logs.map((log) => [log.session.id, log])).values()],
    days: mergeDays([...archived.days, ...snapshot.dailyPlay.filter(({ date }) => date.startsWith(month))]),
  };
}

async function uploadMonth(run: SyncRun, profileId: string, month: string): Promise<void> {
  const snapshot = getExplorer(run, profileId);
  const path = getProfilePath(run.userId, profileId);
  const { sessions, days } = await readMonth(run, snapshot, month);
  const writesByKey = new Map<string, CloudWrite[]>();
  for (const day of days) writesByKey.set(day.date, [createWrite(path, SUBCOLLECTIONS.dailyPlay, day)]);
  for (const log of sessions) {
    writesByKey.set(getSessionKey(log), [
      createWrite(path, SUBCOLLECTIONS.sessions, log.session),
      createWrite(path, SUBCOLLECTIONS.answers, { sessionId: log.session.id, answers: log.answers }),
    ]);
  }
  // An entry on a corrupt history page has no writes, and leaves the queue with its batch.
  const uploads = (['sessions', 'dailyPlay'] as const).flatMap((kind) =>
    snapshot.sync.queue[kind]
      .filter((key) => getKeyMonth(key) === month)
      .map((key) => ({ kind, key, writes: writesByKey.get(key) ?? [] })),
  );
  await sendQueued(run, snapshot, uploads);
}

async function enqueueMonth(run: SyncRun, snapshot: Explorer, month: string): Promise<void> {
  const { profile, unarchivedSessions, dailyPlay, sync } = snapshot;
  const months = [
    ...listMonths(unarchivedSessions, dailyPlay),
    ...(await listHistoryMonths(run.storage, profile.id)),
  ];
  const nextMonth = months.sort().find((candidate) => candidate > month) ?? null;
  const entries = await readMonth(run, snapshot, month);
  // Play during the reads may have added to the backlog; the caller's loop then reads the month again.
  applySyncUpdate(run, profile.id, (explorer) =>
    explorer.sync === sync ? enqueueBacklogMonth(explorer, entries, nextMonth) : explorer,
  );
}

async function uploadHistory(run: SyncRun, profileId: string): Promise<void> {
  const { sessions, dailyPlay } = getExplorer(run, profileId).sync.queue;
  for (const month of new Set([...sessions, ...dailyPlay].map(getKeyMonth)))
    await uploadMonth(run, profileId, month);

  let explorer = getExplorer(run, profileId);
  while (explorer.sync.backlogMonth !== null && explorer.sync.queue.sessions.length < MAX_REFUSED_SESSIONS) {
    await enqueueMonth(run, explorer, explorer.sync.backlogMonth);
    await uploadMonth(run, profileId, explorer.sync.backlogMonth);
    explorer = getExplorer(run, profileId);
  }
}

function uploadSkills(run: SyncRun, profileId: string): Promise<void> {
  const snapshot = getExplorer(run, profileId);
  const path = getProfilePath(run.userId, profileId);
  const uploads = Object.values(snapshot.skillProgress).map((progress): Upload => ({
    kind: 'skillProgress',
    key: progress.skillId,
    writes: [createWrite(path, SUBCOLLECTIONS.skillProgress, progress)],
  }));
  return sendQueued(run, snapshot, uploads);
}

function uploadProfileAndItems(run: SyncRun, profileId: string): Promise<void> {
  const snapshot = getExplorer(run, profileId);
  const path = getProfilePath(run.userId, profileId);
  const profileWrite = createWrite(getUserPath(run.userId), PROFILES, snapshot.profile);
  // Each item includes the profile, so a purchase is never in the cloud without the earnings that paid for it.
  const itemUploads = Object.values(snapshot.ownership).map((item): Upload => ({
    kind: 'ownership',
    key: item.itemId,
    writes: [createWrite(path, SUBCOLLECTIONS.ownership, item), profileWrite],
  }));
  return sendQueued(run, snapshot, [
    ...itemUploads,
    { kind: 'profile', key: profileId, writes: [profileWrite] },
  ]);
}

/** The profile goes last, because its `syncedAt` tells other devices that there is something to download. */
export async function uploadExplorer(run: SyncRun, profileId: string): Promise<void> {
  await uploadHistory(run, profileId);
  await uploadSkills(run, profileId);
  await uploadProfileAndItems(run, profileId);
}
