import { decodeDocuments, getProfilePath, type Collection } from '../../services/cloud/format';
import type { PageStart } from '../../services/cloud/types';
import type { SyncRun } from './syncRun';

export const PAGE_SIZE = 200;
/** A write can become visible shortly after its server timestamp, so a download starts this much before its cursor. */
const CURSOR_OVERLAP_MS = 5000;

export interface ChangeQuery<T> {
  profileId: string;
  collection: Collection<T>;
  cursor: number;
}

/** Calls `handlePage` for each page written since `cursor`. `resumeTime` is null on the last page. */
export async function readChangePages<T>(
  { database, userId }: SyncRun,
  { profileId, collection, cursor }: ChangeQuery<T>,
  handlePage: (records: T[], resumeTime: number | null) => Promise<void> | void,
): Promise<void> {
  const path = `${getProfilePath(userId, profileId)}/${collection.name}`;
  let start: PageStart | undefined = { syncedAt: Math.max(0, cursor - CURSOR_OVERLAP_MS) };
  while (start) {
    const documents = await database.listChanges(path, start, PAGE_SIZE);
    start = documents[PAGE_SIZE - 1];
    await handlePage(decodeDocuments(collection, documents), start?.syncedAt ?? null);
  }
}

export async function readAllChanges<T>(run: SyncRun, query: ChangeQuery<T>): Promise<T[]> {
  const changes: T[] = [];
  await readChangePages(run, query, (records) => void changes.push(...records));
  return changes;
}
