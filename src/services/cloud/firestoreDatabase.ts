// Firestore Lite fails when offline; the full SDK would hang on writes and answer queries from an empty cache.
import {
  collection,
  doc,
  documentId,
  endAt,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  startAt,
  Timestamp,
  writeBatch,
  type DocumentSnapshot,
  type Firestore,
  type FirestoreError,
  type FirestoreErrorCode,
  type QueryConstraint,
  type Transaction,
} from 'firebase/firestore/lite';
import pTimeout from 'p-timeout';
import { RefusedError, type CloudDatabase, type CloudDocument, type CloudWrite } from './types';

const REQUEST_TIMEOUT_MS = 30_000;
const CHANGE_ORDER = [orderBy('syncedAt'), orderBy(documentId())];
const REFUSAL_CODES: FirestoreErrorCode[] = ['permission-denied', 'invalid-argument'];

async function sendRequest<T>(request: () => Promise<T>): Promise<T> {
  try {
    return await pTimeout(request(), { milliseconds: REQUEST_TIMEOUT_MS });
  } catch (error) {
    const { code, message } = error as FirestoreError;
    throw REFUSAL_CODES.includes(code) ? new RefusedError(message) : error;
  }
}

function convertSnapshot(snapshot: DocumentSnapshot): CloudDocument {
  const { syncedAt, ...fields } = snapshot.data() ?? {};
  return { id: snapshot.id, syncedAt: syncedAt instanceof Timestamp ? syncedAt.toMillis() : 0, fields };
}

export function createFirestoreDatabase(firestore: Firestore): CloudDatabase {
  async function runQuery(path: string, constraints: QueryConstraint[]): Promise<CloudDocument[]> {
    const { docs } = await sendRequest(() => getDocs(query(collection(firestore, path), ...constraints)));
    return docs.map(convertSnapshot);
  }

  async function mergeWrite(transaction: Transaction, write: CloudWrite): Promise<CloudWrite> {
    if (!write.mergeFields) return write;
    const snapshot = await transaction.get(doc(firestore, write.path));
    return snapshot.exists() ? { ...write, fields: write.mergeFields(convertSnapshot(snapshot)) } : write;
  }

  return {
    getDocument: async (path) => {
      const snapshot = await sendRequest(() => getDoc(doc(firestore, path)));
      return snapshot.exists() ? convertSnapshot(snapshot) : null;
    },
    listDocuments: (path, maxCount) => runQuery(path, maxCount ? [limit(maxCount)] : []),
    listChanges: (path, { syncedAt, id }, maxCount) => {
      const startTime = Timestamp.fromMillis(syncedAt);
      const start = id === undefined ? startAt(startTime) : startAfter(startTime, id);
      return runQuery(path, [...CHANGE_ORDER, start, limit(maxCount)]);
    },
    listRange: (path, first, last) =>
      runQuery(path, [
        ...CHANGE_ORDER,
        startAt(Timestamp.fromMillis(first.syncedAt), first.id),
        endAt(Timestamp.fromMillis(last.syncedAt), last.id),
      ]),
    writeDocuments: (writes) =>
      sendRequest(() =>
        runTransaction(firestore, async (transaction) => {
          const mergedWrites = await Promise.all(writes.map((write) => mergeWrite(transaction, write)));
          for (const { path, fields } of mergedWrites)
            transaction.set(doc(firestore, path), { ...fields, syncedAt: serverTimestamp() });
        }),
      ),
    deleteDocuments: (paths) =>
      sendRequest(() => {
        const batch = writeBatch(firestore);
        for (const path of paths) batch.delete(doc(firestore, path));
        return batch.commit();
      }),
  };
}
