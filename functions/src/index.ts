import { initializeApp } from 'firebase-admin/app';
import { getAuth, type FirebaseAuthError } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';

/** Far longer than an ID token's hour, so that a later sign-in can still finish an interrupted deletion. */
const MARKER_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

initializeApp();

async function deleteAuthUser(userId: string): Promise<void> {
  try {
    await getAuth().deleteUser(userId);
  } catch (error) {
    if ((error as FirebaseAuthError).code !== 'auth/user-not-found') throw error;
  }
}

/** Deletes the caller's documents, then their Auth user. Takes no arguments, and is safe to repeat. */
export const deleteAccount = onCall(
  { timeoutSeconds: 540, memory: '512MiB', maxInstances: 10 },
  async ({ auth }) => {
    if (!auth) throw new HttpsError('unauthenticated', 'deleteAccount requires a signed-in user');
    const firestore = getFirestore();
    // The rules refuse a marked uid, so no other device can write during or after the deletion.
    const expiresAt = Timestamp.fromMillis(Date.now() + MARKER_LIFETIME_MS);
    await firestore.collection('deletedAccounts').doc(auth.uid).set({ expiresAt });
    await firestore.recursiveDelete(firestore.collection('users').doc(auth.uid));
    await deleteAuthUser(auth.uid);
    return { ok: true };
  },
);
