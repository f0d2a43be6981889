import { getElement } from '../../engine/arrays';
import type { DailyPlay, Session, SessionLog } from '../../engine/model';
import { applyCloudDays, applyCloudSessions, setCursor } from '../../engine/sync/cloudChanges';
import {
  decodeDocuments,
  getProfilePath,
  SUBCOLLECTIONS,
  type Collection,
} from '../../services/cloud/format';
import { appendHistory } from '../../services/storage/history';
import { readChangePages, type ChangePage } from './changePages';
import { applySyncUpdate, attemptStep, getExplorer, type SyncRun } from './syncRun';

interface HistoryPart<T> {
  cursorName: 'dailyPlay' | 'sessions';
  collection: Collection<T>;
  storePage(run: SyncRun, profileId: string, page: ChangePage<T>): Promise<void> | void;
}

function storeDays(run: SyncRun, profileId: string, { records }: ChangePage<DailyPlay>): void {
  applySyncUpdate(run, profileId, (explorer) => applyCloudDays(explorer, records, run.clock.getTime()));
}

/**
 * A session and its answers are written together under one id, so both collections have the same order.
 * A session that was written again between the two reads is omitted here, and arrives at its new position.
 */
async function readSessionLogs(
  run: SyncRun,
  profileId: string,
  { documents, records }: ChangePage<Session>,
): Promise<SessionLog[]> {
  const path = `${getProfilePath(run.userId, profileId)}/${SUBCOLLECTIONS.answers.name}`;
  const answerDocuments = await run.database.listRange(
    path,
    getElement(documents, 0),
    getElement(documents, -1),
  );
  const answerLists = decodeDocuments(SUBCOLLECTIONS.answers, answerDocuments);
  return records.flatMap((session) => {
    const answers = answerLists.find(({ sessionId }) => sessionId === session.id)?.answers;
    return answers ? [{ session, answers }] : [];
  });
}

async function storeSessions(run: SyncRun, profileId: string, page: ChangePage<Session>): Promise<void> {
  const storedIds = getExplorer(run, profileId).recentSessions.map(({ id }) => id);
  if (page.records.every(({ id }) => storedIds.includes(id))) return;
  const logs = await readSessionLogs(run, profileId, page);
  // getExplorer throws if the explorer was removed during the request, so no history outlives it.
  await appendHistory(run.storage, getExplorer(run, profileId).profile.id, { sessions: logs, days: [] });
  const sessions = logs.map(({ session }) => session);
  applySyncUpdate(run, profileId, (explorer) => applyCloudSessions(explorer, sessions));
}

const DAYS: HistoryPart<DailyPlay> = {
  cursorName: 'dailyPlay',
  collection: SUBCOLLECTIONS.dailyPlay,
  storePage: storeDays,
};
const SESSIONS: HistoryPart<Session> = {
  cursorName: 'sessions',
  collection: SUBCOLLECTIONS.sessions,
  storePage: storeSessions,
};

/** A part is complete when its cursor equals the state's. The cursor advances by page, so a restart resumes. */
async function downloadPart<T>(run: SyncRun, profileId: string, part: HistoryPart<T>): Promise<void> {
  const { cursorName, collection, storePage } = part;
  const { state: targetTime, [cursorName]: cursor } = getExplorer(run, profileId).sync.cursors;
  if (cursor === targetTime) return;
  await readChangePages(run, { profileId, collection, cursor }, async (page) => {
    await storePage(run, profileId, page);
    const nextCursor = page.resumeTime === null ? targetTime : Math.min(page.resumeTime, targetTime - 1);
    applySyncUpdate(run, profileId, (explorer) => setCursor(explorer, cursorName, nextCursor));
  });
}

export async function downloadHistory(run: SyncRun, profileIds: string[]): Promise<void> {
  // Days come first for everyone, because they hold today's coin cap and break nudges.
  for (const profileId of profileIds) await attemptStep(run, () => downloadPart(run, profileId, DAYS));
  for (const profileId of profileIds) await attemptStep(run, () => downloadPart(run, profileId, SESSIONS));
}
