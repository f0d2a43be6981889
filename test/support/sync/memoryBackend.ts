import {
  RefusedError,
  type Cloud,
  type CloudDatabase,
  type DocumentPosition,
} from '../../../src/services/cloud/types';

export interface TestBackend {
  /** Each call returns a client with its own sign-in. */
  createCloud(): Cloud;
  /** Bypasses the security rules. */
  adminDatabase: CloudDatabase;
}

const WRITE_INTERVAL_MS = 2000;

function splitPath(path: string) {
  const index = path.lastIndexOf('/');
  return { collectionPath: path.slice(0, index), id: path.slice(index + 1) };
}

function comparePositions(a: DocumentPosition, b: DocumentPosition) {
  return a.syncedAt - b.syncedAt || Number(a.id > b.id) - Number(a.id < b.id);
}

/** An in-memory cloud with the access rules of firestore.rules, but not its field checks. */
export function createMemoryBackend(): TestBackend {
  const collections = new Map<string, Map<string, { syncedAt: number; json: string }>>();
  const userIdsByEmail = new Map<string, string>();
  let serverTime = Date.UTC(2026, 0);

  function getCollection(path: string) {
    if (!collections.has(path)) collections.set(path, new Map());
    return collections.get(path);
  }

  function readDocument(path: string) {
    const { collectionPath, id } = splitPath(path);
    const stored = getCollection(collectionPath).get(id);
    return stored ? { id, syncedAt: stored.syncedAt, fields: JSON.parse(stored.json) } : null;
  }

  function listOrderedIds(path: string, isIncluded: (position: DocumentPosition) => boolean) {
    const positions = [...getCollection(path)].map(([id, { syncedAt }]) => ({ id, syncedAt }));
    return positions
      .filter(isIncluded)
      .sort(comparePositions)
      .map(({ id }) => id);
  }

  function createDatabase(assertAllowed: (path: string, fields?: object) => void): CloudDatabase {
    const getDocuments = async (path: string, ids: string[]) => {
      assertAllowed(path);
      return ids.map((id) => readDocument(`${path}/${id}`)).filter(Boolean);
    };
    return {
      getDocument: async (path) => {
        assertAllowed(path);
        return readDocument(path);
      },
      listDocuments: (path, maxCount) =>
        getDocuments(path, [...getCollection(path).keys()].sort().slice(0, maxCount)),
      listChanges: (path, { syncedAt, id = '' }, maxCount) => {
        const ids = listOrderedIds(path, (position) => comparePositions(position, { syncedAt, id }) > 0);
        return getDocuments(path, ids.slice(0, maxCount));
      },
      listRange: (path, first, last) => {
        const isInRange = (position) =>
          comparePositions(position, first) >= 0 && comparePositions(position, last) <= 0;
        return getDocuments(path, listOrderedIds(path, isInRange));
      },
      writeDocuments: async (writes) => {
        const mergedWrites = writes.map(({ path, fields, mergeFields }) => {
          assertAllowed(path, fields);
          const stored = mergeFields && readDocument(path);
          return { ...splitPath(path), json: JSON.stringify(stored ? mergeFields(stored) : fields) };
        });
        serverTime += WRITE_INTERVAL_MS;
        for (const { collectionPath, id, json } of mergedWrites)
          getCollection(collectionPath).set(id, { syncedAt: serverTime, json });
      },
      deleteDocuments: async (paths) => {
        paths.forEach((path) => assertAllowed(path));
        for (const { collectionPath, id } of paths.map(splitPath)) getCollection(collectionPath).delete(id);
      },
    };
  }

  function isAllowed(userId: string | null, path: string, fields?: object) {
    if (userId === null) return false;
    if (path === 'playlists' || path === `deletedAccounts/${userId}`) return !fields;
    if (!path.startsWith(`users/${userId}/`) || readDocument(`deletedAccounts/${userId}`)) return false;
    if (!fields || 'deleted' in fields) return true;
    return !readDocument(path.split('/', 4).join('/'))?.fields.deleted;
  }

  const adminDatabase = createDatabase(() => {});

  function createCloud(): Cloud {
    let user: { userId: string; email: string } | null = null;
    return {
      database: createDatabase((path, fields) => {
        if (!isAllowed(user?.userId ?? null, path, fields)) throw new RefusedError(`Denied ${path}`);
      }),
      signIn: async ({ providerId, idToken }) => {
        const { email } = JSON.parse(idToken);
        if (!userIdsByEmail.has(email)) userIdsByEmail.set(email, crypto.randomUUID());
        user = { userId: userIdsByEmail.get(email), email };
        return { ...user, providerId };
      },
      signOut: async () => {
        user = null;
      },
      getUserId: async () => user?.userId ?? null,
      revokeAppleToken: async () => {},
      deleteAccount: async () => {
        const { userId, email } = user;
        await adminDatabase.writeDocuments([{ path: `deletedAccounts/${userId}`, fields: {} }]);
        for (const path of collections.keys())
          if (path.startsWith(`users/${userId}/`)) collections.delete(path);
        if (userIdsByEmail.get(email) === userId) userIdsByEmail.delete(email);
      },
    };
  }

  return { createCloud, adminDatabase };
}
