import { decodeDocuments, getProfilePath, type Collection } from '../../services/cloud/format';
import type { CloudDocument, PageStart } from '../../services/cloud/types';
import type { SyncRun } from './syncRun';

export const PAGE_SIZE = 200;
/** A write can become visible shortly after its server timestamp, so a download starts this much before its cursor. */
const CURSOR_OVERLAP_MS = 5000;

export interface ChangeQuery<T> {
  profileId: string;
  collection: Collection<T>;
  cursor: number;
}

export interface ChangePage<T> {
  documents: CloudDocument[];
  /** The well-formed ones among `documents`, decoded. */
  records: T[];
  /** The cursor from which to resume, or null on the last page. */
  resumeTime: number | null;
}

/** Calls `handlePage` for each page of documents written since `cursor`. */
export async function readChangePages<T>(
  { database, userId }: SyncRun,
  { profileId, collection, cursor }: ChangeQuery<T>,
  handlePage: (page: ChangePage<T>) => Promise<void> | void,
): Promise<void> {
  const path = `${getProfilePath(userId, profileId)}/${collection.name}`;
  let start: PageStart | undefined = { syncedAt: Math.max(0, cursor - CURSOR_OVERLAP_MS) };
  while (start) {
    const documents = await database.listChanges(path, start, PAGE_SIZE);
    start = documents[PAGE_SIZE - 1];
    const records = decodeDocuments(collection, documents);
    await handlePage({ documents, records, resumeTime: start?.syncedAt ?? null });
  }
}

export async function readAllChanges<T>(run: SyncRun, query: ChangeQuery<T>): Promise<T[]> {
  const changes: T[] = [];
  await readChangePages(run, query, ({ records }) => void changes.push(...records));
  return changes;
}
