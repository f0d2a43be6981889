// Evaluating this module starts Firebase, so import it dynamically and never for a guest.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { APPLE_CLIENT_ID, FIREBASE_OPTIONS } from '../environment';
import { revokeAppleToken } from './appleRevocation';
import { createFirebaseCloud } from './firebaseCloud';

const app = initializeApp(FIREBASE_OPTIONS, { automaticDataCollectionEnabled: false });
const auth = initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) });

export const deviceCloud = createFirebaseCloud({
  auth,
  firestore: getFirestore(app),
  functions: getFunctions(app),
  revokeAppleToken: (authorizationCode) => revokeAppleToken(auth, APPLE_CLIENT_ID, authorizationCode),
});
