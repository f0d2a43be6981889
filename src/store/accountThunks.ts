import pTimeout from 'p-timeout';
import type { Account } from '../engine/model';
import type { Cloud } from '../services/cloud/types';
import type { SignInProvider } from '../services/signIn/types';
import { clearFamily } from '../services/storage/family';
import type { Services } from '../services/types';
import { accountChanged, deviceReset, explorerRemoved } from './familySlice';
import type { AppThunk } from './rootReducer';
import { selectAccount, selectStoredExplorers } from './selectors';
import { adoptGuestExplorers, isAccountDeleted, syncAccount } from './sync/syncAccount';
import { syncPaused, syncResumed } from './sync/syncSlice';

export const LAST_UPLOAD_TIMEOUT_MS = 10_000;

export type DeletionResult = 'deleted' | 'cancelled' | 'failed';

async function authenticateUser(provider: SignInProvider, { loadCloud }: Services): Promise<Account | null> {
  const credential = await provider.requestCredential();
  if (!credential) return null;
  const cloud = await loadCloud();
  const account = await cloud.signIn(credential);
  if (!(await isAccountDeleted(cloud, account.userId))) return account;
  // A half-deleted account must not adopt explorers. Once it is gone, the next sign-in creates a new one.
  await cloud.deleteAccount();
  await cloud.signOut();
  return null;
}

/** Returns false, with nothing changed, if the sign-in was cancelled or failed. */
export function signIn(provider: SignInProvider): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, services) => {
    const account = await authenticateUser(provider, services).catch(() => null);
    if (!account) return false;
    dispatch(accountChanged(account));
    dispatch(adoptGuestExplorers(account.userId));
    return true;
  };
}

/** The device record decides who is signed in, so a Firebase session that fails to end is only left unused. */
function endCloudSession({ loadCloud }: Services): void {
  loadCloud()
    .then((cloud) => cloud.signOut())
    .catch(() => null);
}

/** Explorers stay playable, and keep their owner and whatever the last upload left queued. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    await pTimeout(dispatch(syncAccount()), { milliseconds: LAST_UPLOAD_TIMEOUT_MS, message: false });
    dispatch(accountChanged(null));
    endCloudSession(services);
  };
}

/** Apple requires revocation, which needs a fresh code from its sheet. Returns false if the user cancels that. */
async function revokeAppleAccess(cloud: Cloud, providers: SignInProvider[]): Promise<boolean> {
  const credential = await providers.find(({ id }) => id === 'apple.com')?.requestCredential();
  if (credential?.providerId === 'apple.com') await cloud.revokeAppleToken(credential.authorizationCode);
  return credential !== null;
}

async function deleteCloudAccount(account: Account, services: Services): Promise<DeletionResult> {
  if (!(await services.network.isOnline())) return 'failed';
  const cloud = await services.loadCloud();
  if ((await cloud.getUserId()) !== account.userId) return 'failed';
  if (account.providerId === 'apple.com') {
    // A failed revocation must not keep a family from deleting its data.
    const shouldContinue = await revokeAppleAccess(cloud, services.signInProviders).catch(() => true);
    if (!shouldContinue) return 'cancelled';
  }
  await cloud.deleteAccount();
  return 'deleted';
}

function resetDevice(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    // If this fails, the actions below still remove the readable records, with retries.
    await clearFamily(services.storage, getState().family.device.id).catch(() => null);
    dispatch(accountChanged(null));
    for (const { profile } of selectStoredExplorers(getState())) dispatch(explorerRemoved(profile.id));
    dispatch(deviceReset());
    endCloudSession(services);
  };
}

/** Changes nothing on the device unless the server confirms the deletion. */
export function deleteAccount(): AppThunk<Promise<DeletionResult>> {
  return async (dispatch, getState, services) => {
    const account = selectAccount(getState());
    if (!account) return 'failed';
    dispatch(syncPaused());
    const result = await deleteCloudAccount(account, services).catch((): DeletionResult => 'failed');
    if (result === 'deleted') await dispatch(resetDevice());
    dispatch(syncResumed());
    return result;
  };
}
