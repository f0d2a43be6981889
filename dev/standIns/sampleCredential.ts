import type { SignInCredential } from '../../src/services/signIn/types';

/** The Auth emulator accepts plain JSON claims in place of a signed ID token. */
export function createSampleCredential(
  providerId: SignInCredential['providerId'],
  email: string,
): SignInCredential {
  const idToken = JSON.stringify({ sub: email, email, email_verified: true });
  if (providerId === 'google.com') return { providerId, idToken };
  return { providerId, idToken, rawNonce: 'sample-nonce', authorizationCode: 'sample-code' };
}
