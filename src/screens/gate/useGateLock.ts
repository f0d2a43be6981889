import { useEffect, useEffectEvent, useState } from 'react';
import {
  getLockedSeconds,
  INITIAL_GATE_LOCK,
  recordGateFailure,
  refreshGateLock,
  shiftGateLock,
  type GateLock,
} from '../../engine/parentGate';
import type { Clock } from '../../services/clock';
import { loadGateLock, saveGateLock } from '../../services/gateLockStorage';
import type { SecureStorage } from '../../services/secureStorage';
import { useServices } from '../../services/ServicesContext';

const COUNTDOWN_INTERVAL_MS = 250;

/** Locks on the monotonic clock. They outlive the screen, so that reopening it does not reread the wall clock. */
const runningLocks = new WeakMap<SecureStorage, GateLock>();

/** Whole milliseconds, because a rounding error in `now + 60000 - now` would display as 61 seconds. */
function readMonotonicTime(clock: Clock): number {
  return Math.floor(clock.getMonotonicTime());
}

async function loadRunningLock(secureStorage: SecureStorage, clock: Clock): Promise<GateLock> {
  return (
    runningLocks.get(secureStorage) ??
    shiftGateLock(await loadGateLock(secureStorage), readMonotonicTime(clock) - clock.getTime())
  );
}

interface GateLockControl {
  failedCount: number;
  lockedSeconds: number;
  recordFailure(): void;
  resetLock(): void;
}

/**
 * The persisted failure count and its countdown. Returns null until the stored value has loaded.
 * The lock runs on the monotonic clock, and is stored on the wall clock to survive a restart.
 */
export function useGateLock(): GateLockControl | null {
  const { secureStorage, clock } = useServices();
  const [lock, setLock] = useState<GateLock | null>(null);
  const [lockedSeconds, setLockedSeconds] = useState(0);

  const applyUpdate = (current: GateLock, update: (lock: GateLock, now: number) => GateLock): void => {
    const now = readMonotonicTime(clock);
    const next = update(current, now);
    runningLocks.set(secureStorage, next);
    setLock(next);
    setLockedSeconds(getLockedSeconds(next, now));
    if (next !== current) void saveGateLock(secureStorage, shiftGateLock(next, clock.getTime() - now));
  };
  const refreshLock = useEffectEvent((current: GateLock) => applyUpdate(current, refreshGateLock));

  useEffect(() => {
    void loadRunningLock(secureStorage, clock).then((loaded) => refreshLock(loaded));
  }, [secureStorage, clock]);

  useEffect(() => {
    if (!lock?.lockedUntil) return undefined;
    const interval = setInterval(() => refreshLock(lock), COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [lock]);

  if (!lock) return null;
  return {
    failedCount: lock.failedCount,
    lockedSeconds,
    recordFailure: () => applyUpdate(lock, recordGateFailure),
    resetLock: () => applyUpdate(lock, () => INITIAL_GATE_LOCK),
  };
}
