import type { Auth } from 'firebase/auth';
import pTimeout from 'p-timeout';

const REVOCATION_TIMEOUT_MS = 15_000;

/** Calls Identity Toolkit directly: the SDK's revokeAccessToken does not accept an authorization code. */
export async function revokeAppleToken(
  auth: Auth,
  bundleId: string,
  authorizationCode: string,
): Promise<void> {
  const { apiScheme, apiHost, apiKey } = auth.config;
  const idToken = await auth.currentUser?.getIdToken();
  const request = fetch(`${apiScheme}://${apiHost}/v2/accounts:revokeToken?key=${apiKey}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Ios-Bundle-Identifier': bundleId },
    body: JSON.stringify({ providerId: 'apple.com', tokenType: 'CODE', token: authorizationCode, idToken }),
  });
  const response = await pTimeout(request, { milliseconds: REVOCATION_TIMEOUT_MS });
  if (!response.ok) throw new Error(`accounts:revokeToken returned status ${response.status}`);
}
