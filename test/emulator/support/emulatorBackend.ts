import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { DEMO_PROJECT_ID } from '../../../dev/emulators/config';
import { createEmulatorCloud } from '../../../dev/emulators/emulatorCloud';
import firebaseConfig from '../../../dev/firebase.json';
import { createFirestoreDatabase } from '../../../src/services/cloud/firestoreDatabase';
import type { TestBackend } from '../../support/sync/memoryBackend';

// The SDK logs every refusal, and these tests expect many.
setLogLevel('silent');
afterAll(() => Promise.all(getApps().map(deleteApp)));

/** The token "owner" bypasses the rules; no token is an unauthenticated client. */
export function connectFirestore(mockUserToken?: 'owner' | { sub: string }) {
  const firestore = getFirestore(initializeApp({ projectId: DEMO_PROJECT_ID }, crypto.randomUUID()));
  const { host, port } = firebaseConfig.emulators.firestore;
  connectFirestoreEmulator(firestore, host, port, { mockUserToken });
  return firestore;
}

export const emulatorBackend: TestBackend = {
  createCloud: () => createEmulatorCloud(crypto.randomUUID(), inMemoryPersistence),
  adminDatabase: createFirestoreDatabase(connectFirestore('owner')),
};
