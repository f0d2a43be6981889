import { useEffect, useEffectEvent, useState } from 'react';
import {
  getLockedSeconds,
  INITIAL_GATE_LOCK,
  recordGateFailure,
  refreshGateLock,
  type GateLock,
} from '../../engine/parentGate';
import { loadGateLock, saveGateLock } from '../../services/gateLockStorage';
import { useServices } from '../../services/ServicesContext';

const COUNTDOWN_INTERVAL_MS = 250;

interface GateLockControl {
  failedCount: number;
  lockedSeconds: number;
  recordFailure(): void;
  resetLock(): void;
}

/** The persisted failure count and its countdown. Returns null until the stored value has loaded. */
export function useGateLock(): GateLockControl | null {
  const { secureStorage, clock } = useServices();
  const [lock, setLock] = useState<GateLock | null>(null);
  const [lockedSeconds, setLockedSeconds] = useState(0);

  const applyUpdate = (current: GateLock, update: (lock: GateLock, now: number) => GateLock): void => {
    const now = clock.getTime();
    const next = update(current, now);
    setLock(next);
    setLockedSeconds(getLockedSeconds(next, now));
    if (next !== current) void saveGateLock(secureStorage, next);
  };
  const refreshLock = useEffectEvent((current: GateLock) => applyUpdate(current, refreshGateLock));

  useEffect(() => {
    void loadGateLock(secureStorage).then((stored) => refreshLock(stored));
  }, [secureStorage]);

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
