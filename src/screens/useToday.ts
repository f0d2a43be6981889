import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { formatLocalDate } from '../engine/dates';
import { useServices } from '../services/ServicesContext';

const POLL_INTERVAL_MS = 30_000;

function subscribeToDateChanges(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** The local date as yyyy-MM-dd. Re-renders when it changes. */
export function useToday(): string {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToDateChanges, () => formatLocalDate(clock.getTime()));
}
