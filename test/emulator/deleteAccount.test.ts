import { getApp } from 'firebase/app';
import { getAuth, inMemoryPersistence } from 'firebase/auth';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { createEmulatorCloud } from '../../dev/emulators/emulatorCloud';
import { createSampleCredential } from '../../dev/standIns/sampleCredential';
import { emulatorBackend } from './support/emulatorBackend';

const { adminDatabase } = emulatorBackend;

function createClient() {
  const appName = crypto.randomUUID();
  const cloud = createEmulatorCloud(appName, inMemoryPersistence);
  const app = getApp(appName);
  return { cloud, auth: getAuth(app), callFunction: httpsCallable(getFunctions(app), 'deleteAccount') };
}

/** The user's one document has no profile above it, as during a first upload. */
async function createUser() {
  const client = createClient();
  const { userId } = await client.cloud.signIn(
    createSampleCredential('apple.com', `${crypto.randomUUID()}@example.com`),
  );
  const documentPath = `users/${userId}/profiles/mo/sessions/first`;
  await adminDatabase.writeDocuments([{ path: documentPath, fields: {} }]);
  return { ...client, userId, documentPath };
}

test('refuses a caller who is not signed in', async () => {
  await expect(createClient().callFunction()).rejects.toMatchObject({ code: 'functions/unauthenticated' });
});

test('deletes documents under a profile that does not exist', async () => {
  const { callFunction, documentPath } = await createUser();
  await callFunction();
  expect(await adminDatabase.getDocument(documentPath)).toBeNull();
});

test('deletes the Auth user', async () => {
  const { callFunction, auth } = await createUser();
  await callFunction();
  await expect(auth.currentUser.reload()).rejects.toMatchObject({ code: 'auth/user-token-expired' });
});

test("ignores another user's uid in its arguments", async () => {
  const [caller, otherUser] = [await createUser(), await createUser()];
  await caller.callFunction({ uid: otherUser.userId, userId: otherUser.userId });
  expect(await adminDatabase.getDocument(otherUser.documentPath)).not.toBeNull();
});

test('leaves a marker that holds only its expiry', async () => {
  const { callFunction, userId } = await createUser();
  await callFunction();
  expect(Object.keys((await adminDatabase.getDocument(`deletedAccounts/${userId}`)).fields)).toEqual([
    'expiresAt',
  ]);
});

test('succeeds when repeated', async () => {
  const { callFunction } = await createUser();
  await callFunction();
  expect((await callFunction()).data).toEqual({ ok: true });
});
