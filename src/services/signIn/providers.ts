import { Platform } from 'react-native';
import { APPLE_CLIENT_ID, FIREBASE_OPTIONS, GOOGLE_CLIENT_IDS } from '../environment';
import { appleProvider } from './apple';
import { googleProvider } from './google';
import type { SignInProvider } from './types';

export function listSignInProviders(): SignInProvider[] {
  if (!Object.values(FIREBASE_OPTIONS).every(Boolean)) return [];
  const { webClientId, iosClientId } = GOOGLE_CLIENT_IDS;
  const isIos = Platform.OS === 'ios';
  const providers: SignInProvider[] = [];
  if (isIos && APPLE_CLIENT_ID) providers.push(appleProvider);
  if (webClientId && (iosClientId || !isIos)) providers.push(googleProvider);
  return providers;
}
