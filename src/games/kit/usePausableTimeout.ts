import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../../services/ServicesContext';

interface TimeoutOptions {
  /** Null disables the timeout. */
  delayMs: number | null;
  isPaused: boolean;
  /** A change restarts the timeout from zero. */
  resetKey: unknown;
}

/** Calls `onTimeout` once per `resetKey`, after `delayMs` of unpaused time. */
export function usePausableTimeout(
  onTimeout: () => void,
  { delayMs, isPaused, resetKey }: TimeoutOptions,
): void {
  const { clock } = useServices();
  const handleTimeout = useEffectEvent(onTimeout);
  const progressRef = useRef({ resetKey, elapsedMs: 0, hasFired: false });

  useEffect(() => {
    if (progressRef.current.resetKey !== resetKey)
      progressRef.current = { resetKey, elapsedMs: 0, hasFired: false };
    const progress = progressRef.current;
    if (delayMs === null || isPaused || progress.hasFired) return undefined;
    const startedAt = clock.getMonotonicTime();
    const timer = setTimeout(() => {
      progress.hasFired = true;
      handleTimeout();
    }, delayMs - progress.elapsedMs);
    return () => {
      clearTimeout(timer);
      progress.elapsedMs += clock.getMonotonicTime() - startedAt;
    };
  }, [clock, delayMs, isPaused, resetKey]);
}
