import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { createFirebaseCloud } from '../../src/services/cloud/firebaseCloud';
import type { Cloud } from '../../src/services/cloud/types';
import firebaseConfig from '../firebase.json';
import { DEMO_PROJECT_ID } from './config';

/** Each `appName` is a separate client with its own signed-in user. */
export function createEmulatorCloud(appName: string, persistence: Persistence): Cloud {
  const { emulators } = firebaseConfig;
  const app = initializeApp({ apiKey: 'demo-key', projectId: DEMO_PROJECT_ID }, appName);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${emulators.auth.host}:${emulators.auth.port}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, emulators.firestore.host, emulators.firestore.port);
  connectFunctionsEmulator(functions, emulators.functions.host, emulators.functions.port);
  // The Auth emulator has no revocation endpoint.
  return createFirebaseCloud({ auth, firestore, functions, revokeAppleToken: async () => {} });
}
