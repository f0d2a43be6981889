import * as v from 'valibot';
import { dailyPlaySchema, type DailyPlay, type SessionLog } from '../../engine/model';
import { mergeDays } from '../../engine/sync/merge';
import { getKeyMonth, getSessionMonth, listMonths } from '../../engine/sync/months';
import { packedSessionSchema, packSession, unpackSession } from './packedSession';
import { readRecord, removeRecords, writeRecord, type KeyValueStorage } from './records';

/** Keeps a page of full-length trick sessions under 500 KB. */
const MAX_PAGE_SESSIONS = 400;

const pageSchema = v.object({ sessions: v.array(packedSessionSchema), days: v.array(dailyPlaySchema) });

type HistoryPage = v.InferOutput<typeof pageSchema>;

export interface HistoryEntries {
  sessions: SessionLog[];
  days: DailyPlay[];
}

function getKeyPrefix(profileId: string): string {
  return `numberpaw/history/${profileId}/`;
}

function getPageKey(profileId: string, month: string, pageIndex: number): string {
  return `${getKeyPrefix(profileId)}${month}/${pageIndex}`;
}

const lastWriteByStorage = new WeakMap<KeyValueStorage, Promise<void>>();

/** Archiving and sync both read, modify and write pages, so their writes run one at a time. */
function serializeWrite(storage: KeyValueStorage, write: () => Promise<void>): Promise<void> {
  const result = (lastWriteByStorage.get(storage) ?? Promise.resolve()).then(write, write);
  lastWriteByStorage.set(storage, result);
  return result;
}

/** An unreadable page is returned as null: it keeps its index and is never overwritten. */
async function readPages(
  storage: KeyValueStorage,
  profileId: string,
  month: string,
): Promise<(HistoryPage | null)[]> {
  const pages: (HistoryPage | null)[] = [];
  for (;;) {
    const key = getPageKey(profileId, month, pages.length);
    const result = await readRecord(storage, key, pageSchema);
    if (result.status === 'missing') return pages;
    if (result.status === 'read-failed') throw new Error(`Storage read failed for key ${key}`);
    pages.push(result.status === 'ok' ? result.data : null);
  }
}

async function appendToMonth(
  storage: KeyValueStorage,
  profileId: string,
  month: string,
  entries: HistoryEntries,
): Promise<void> {
  const pages = await readPages(storage, profileId, month);
  const storedIds = new Set(pages.flatMap((page) => page?.sessions.map(([sessionId]) => sessionId) ?? []));
  const lastPage = pages.at(-1);
  const sessions = [
    ...(lastPage?.sessions ?? []),
    ...entries.sessions.filter(({ session }) => !storedIds.has(session.id)).map(packSession),
  ];

  let days = mergeDays([...(lastPage?.days ?? []), ...entries.days]);
  let pageIndex = lastPage ? pages.length - 1 : pages.length;
  do {
    const page: HistoryPage = { sessions: sessions.splice(0, MAX_PAGE_SESSIONS), days };
    await writeRecord(storage, getPageKey(profileId, month, pageIndex), page);
    days = [];
    pageIndex++;
  } while (sessions.length > 0);
}

/** Idempotent: a session whose id is already stored is skipped. */
export function appendHistory(
  storage: KeyValueStorage,
  profileId: string,
  { sessions, days }: HistoryEntries,
): Promise<void> {
  return serializeWrite(storage, async () => {
    for (const month of listMonths(sessions, days)) {
      await appendToMonth(storage, profileId, month, {
        sessions: sessions.filter((log) => getSessionMonth(log) === month),
        days: days.filter(({ date }) => date.startsWith(month)),
      });
    }
  });
}

export async function readHistory(
  storage: KeyValueStorage,
  profileId: string,
  month: string,
): Promise<HistoryEntries> {
  const pages = (await readPages(storage, profileId, month)).filter((page) => page !== null);
  return {
    sessions: pages.flatMap((page) => page.sessions.map(unpackSession)),
    days: pages.flatMap((page) => page.days),
  };
}

export async function listHistoryMonths(storage: KeyValueStorage, profileId: string): Promise<string[]> {
  const prefix = getKeyPrefix(profileId);
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  return [...new Set(keys.map((key) => getKeyMonth(key.slice(prefix.length))))];
}

export function removeHistory(storage: KeyValueStorage, profileId: string): Promise<void> {
  return serializeWrite(storage, () => removeRecords(storage, getKeyPrefix(profileId)));
}
