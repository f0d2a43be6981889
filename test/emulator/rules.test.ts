import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore/lite';
import { createExplorer } from '../../src/engine/explorer';
import { createSkillProgress } from '../../src/engine/skillProgress';
import { connectFirestore } from './support/emulatorBackend';

const PROFILE_ID = 'mo';
const DELETION_MARKER = { deleted: true, formatVersion: 1, syncedAt: serverTimestamp() };

const VALID_RECORDS = {
  profiles: [PROFILE_ID, createExplorer({ id: PROFILE_ID, nickname: 'Mo', petId: 'fox' }, 1000).profile],
  skillProgress: ['time', createSkillProgress('time')],
  ownership: [
    'cap',
    {
      itemId: 'cap',
      category: 'hat',
      currency: 'coin',
      pricePaid: 25,
      equipped: true,
      acquiredAt: 1,
      updatedAt: 1,
    },
  ],
  dailyPlay: [
    '2026-03-10',
    { date: '2026-03-10', nudge15Shown: false, nudge30Shown: false, countsByDevice: {} },
  ],
  sessions: [
    'first',
    {
      id: 'first',
      mode: 'game',
      skillId: 'time',
      trickId: null,
      startedAt: 1,
      endedAt: 2,
      activeSeconds: 9,
      itemCount: 1,
      correctCount: 1,
      coinsEarned: 1,
      gemsEarned: 0,
    },
  ],
  answers: ['first', { sessionId: 'first', answers: [{ correct: true, responseMs: 900, level: 1, at: 2 }] }],
} as const;

const COLLECTION_NAMES = Object.keys(VALID_RECORDS);
const SUBCOLLECTION_NAMES = COLLECTION_NAMES.filter((name) => name !== 'profiles');

const admin = connectFirestore('owner');
const clients = {
  owner: null,
  'another user': connectFirestore({ sub: 'another-user' }),
  nobody: connectFirestore(),
};
let userId: string;

beforeEach(() => {
  userId = crypto.randomUUID();
  clients.owner = connectFirestore({ sub: userId });
});

function createDocument(collectionName: string, changes = {}) {
  const [id, record] = VALID_RECORDS[collectionName];
  const isProfile = collectionName === 'profiles';
  return {
    path: `users/${userId}/${isProfile ? '' : `profiles/${PROFILE_ID}/`}${collectionName}/${id}`,
    fields: {
      ...record,
      ...(isProfile && { ownerUserId: userId }),
      formatVersion: 1,
      syncedAt: serverTimestamp(),
      ...changes,
    },
  };
}

const createMarker = () => ({ ...createDocument('profiles'), fields: DELETION_MARKER });
const writeDocument = (client, { path, fields }) => setDoc(doc(client, path), fields);

async function isAllowed(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

/** Tries every operation on a document that does not exist yet. */
async function listAllowedOperations(client, document) {
  const reference = doc(client, document.path);
  const create = await isAllowed(writeDocument(client, document));
  await writeDocument(admin, document);
  const results = {
    create,
    get: await isAllowed(getDoc(reference)),
    list: await isAllowed(getDocs(collection(client, reference.parent.path))),
    update: await isAllowed(writeDocument(client, document)),
    delete: await isAllowed(deleteDoc(reference)),
  };
  await deleteDoc(doc(admin, document.path));
  return Object.keys(results).filter((operation) => results[operation]);
}

describe.each(COLLECTION_NAMES)('%s', (name) => {
  test.each([
    ['owner', ['create', 'get', 'list', 'update']],
    ['another user', []],
    ['nobody', []],
  ])('%s is allowed %j', async (clientName, expected) => {
    expect(await listAllowedOperations(clients[clientName], createDocument(name))).toEqual(expected);
  });

  test('the owner of a deleted account is allowed nothing', async () => {
    await writeDocument(admin, { path: `deletedAccounts/${userId}`, fields: {} });
    expect(await listAllowedOperations(clients.owner, createDocument(name))).toEqual([]);
  });

  test('refuses a query across accounts', () => assertFails(getDocs(collectionGroup(clients.owner, name))));

  test.each([
    { role: 'admin' },
    { isPremium: true },
    { unknownField: 1 },
    { formatVersion: 2 },
    { syncedAt: new Date(0) },
  ])('refuses %j', (changes) => assertFails(writeDocument(clients.owner, createDocument(name, changes))));

  test('refuses an update that adds a role', async () => {
    const document = createDocument(name);
    await assertSucceeds(writeDocument(clients.owner, document));
    await assertFails(
      updateDoc(doc(clients.owner, document.path), { role: 'admin', syncedAt: serverTimestamp() }),
    );
  });

  const fieldNames = Object.keys(VALID_RECORDS[name][1]);

  test.each(fieldNames)('refuses %s of the wrong type', (field) =>
    assertFails(writeDocument(clients.owner, createDocument(name, { [field]: 0.5 }))),
  );

  test.each(fieldNames)('refuses a document without %s', (field) => {
    const document = createDocument(name);
    delete document.fields[field];
    return assertFails(writeDocument(clients.owner, document));
  });
});

test.each([
  ['profiles', 'coins', -1],
  ['profiles', 'gems', -1],
  ['profiles', 'ownerUserId', 'another-user'],
  ['profiles', 'id', 'another-profile'],
  ['profiles', 'nickname', ''],
  ['profiles', 'nickname', 'a'.repeat(41)],
  ['profiles', 'petId', 'lion'],
  ['profiles', 'openChapterIds', [6]],
  ['profiles', 'deleted', true],
  ['skillProgress', 'level', 0],
  ['skillProgress', 'level', 6],
  ['skillProgress', 'reviewStage', 4],
  ['skillProgress', 'correct', 1],
  ['ownership', 'pricePaid', -25],
  ['ownership', 'currency', 'dollar'],
  ['dailyPlay', 'date', '2026-03-11'],
  ['sessions', 'coinsEarned', 2],
  ['sessions', 'mode', 'exam'],
  ['answers', 'answers', Array(101).fill({})],
])('%s refuses an out-of-range %s (case %#)', (name, field, value) =>
  assertFails(writeDocument(clients.owner, createDocument(name, { [field]: value }))),
);

describe.each(Object.keys(clients))('outside the profiles, %s', (clientName) => {
  const listOperations = (path: string) =>
    listAllowedOperations(clients[clientName], { path, fields: { role: 'admin' } });

  test.each([
    'users/UID',
    'users/UID/entitlements/premium',
    'users/UID/profiles/mo/roles/admin',
    'roles/UID',
  ])('is allowed nothing on %s', async (path) =>
    expect(await listOperations(path.replace('UID', userId))).toEqual([]),
  );

  test('reads playlists only when signed in, and never writes them', async () => {
    expect(await listOperations(`playlists/${userId}`)).toEqual(
      clientName === 'nobody' ? [] : ['get', 'list'],
    );
  });

  test('reads only their own account marker, and never writes one', async () => {
    expect(await listOperations(`deletedAccounts/${userId}`)).toEqual(clientName === 'owner' ? ['get'] : []);
  });
});

describe("an explorer's deletion marker", () => {
  test.each(['another user', 'nobody'])('cannot be written by %s', (clientName) =>
    assertFails(writeDocument(clients[clientName], createMarker())),
  );

  test('cannot be replaced with a profile', async () => {
    await writeDocument(clients.owner, createMarker());
    await assertFails(writeDocument(clients.owner, createDocument('profiles')));
  });

  test('cannot be deleted', async () => {
    await writeDocument(clients.owner, createMarker());
    await assertFails(deleteDoc(doc(clients.owner, createMarker().path)));
  });

  test.each(SUBCOLLECTION_NAMES)('lets the owner only read and delete %s under it', async (name) => {
    await writeDocument(clients.owner, createMarker());
    expect(await listAllowedOperations(clients.owner, createDocument(name))).toEqual([
      'get',
      'list',
      'delete',
    ]);
  });

  test('allows another user nothing under it', async () => {
    await writeDocument(clients.owner, createMarker());
    expect(await listAllowedOperations(clients['another user'], createDocument('sessions'))).toEqual([]);
  });

  test('cannot share a batch with a record under it', async () => {
    const batch = writeBatch(clients.owner);
    for (const { path, fields } of [createMarker(), createDocument('sessions')])
      batch.set(doc(clients.owner, path), fields);
    await assertFails(batch.commit());
  });
});
