import * as v from 'valibot';
import { gateLockSchema, INITIAL_GATE_LOCK, type GateLock } from '../engine/parentGate';
import type { SecureStorage } from './secureStorage';

const GATE_LOCK_KEY = 'numberpaw.gate-lock';

/** An unreadable value counts as no lock: a broken keychain must not lock a parent out for good. */
export async function loadGateLock(secureStorage: SecureStorage): Promise<GateLock> {
  try {
    const json = await secureStorage.getItem(GATE_LOCK_KEY);
    return json === null ? INITIAL_GATE_LOCK : v.parse(gateLockSchema, JSON.parse(json));
  } catch {
    return INITIAL_GATE_LOCK;
  }
}

export async function saveGateLock(secureStorage: SecureStorage, lock: GateLock): Promise<void> {
  try {
    await secureStorage.setItem(GATE_LOCK_KEY, JSON.stringify(lock));
  } catch {
    // The gate still enforces the lock from memory while it is mounted.
  }
}
