import {
  GoogleAuthProvider,
  OAuthProvider,
  signInWithCredential,
  signOut,
  type Auth,
  type AuthCredential,
} from 'firebase/auth';
import type { Firestore } from 'firebase/firestore/lite';
import { httpsCallable, type Functions } from 'firebase/functions';
import type { SignInCredential } from '../signIn/types';
import { createFirestoreDatabase } from './firestoreDatabase';
import type { Cloud } from './types';

/** Matches the function's `timeoutSeconds`. The SDK's default of 70 s is too short for years of history. */
const DELETE_ACCOUNT_TIMEOUT_MS = 540_000;

interface FirebaseClients extends Pick<Cloud, 'revokeAppleToken'> {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

function convertCredential(credential: SignInCredential): AuthCredential {
  if (credential.providerId === 'google.com') return GoogleAuthProvider.credential(credential.idToken);
  const { providerId, idToken, rawNonce } = credential;
  return new OAuthProvider(providerId).credential({ idToken, rawNonce });
}

export function createFirebaseCloud({
  auth,
  firestore,
  functions,
  revokeAppleToken,
}: FirebaseClients): Cloud {
  return {
    database: createFirestoreDatabase(firestore),
    signIn: async (credential) => {
      const { user } = await signInWithCredential(auth, convertCredential(credential));
      return { userId: user.uid, providerId: credential.providerId, email: user.email };
    },
    signOut: () => signOut(auth),
    getUserId: async () => {
      await auth.authStateReady();
      return auth.currentUser?.uid ?? null;
    },
    revokeAppleToken,
    deleteAccount: async () => {
      await httpsCallable(functions, 'deleteAccount', { timeout: DELETE_ACCOUNT_TIMEOUT_MS })();
    },
  };
}
