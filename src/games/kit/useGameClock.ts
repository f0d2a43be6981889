import { useCallback, useEffect } from 'react';
import { useFrameCallback, useSharedValue, type FrameInfo, type SharedValue } from 'react-native-reanimated';

/**
 * Milliseconds spent running, updated on the UI thread without re-rendering React.
 * It is independent of frame rate and Reduce Motion, and restarts from 0 when `resetKey` changes.
 */
export function useGameClock(isRunning: boolean, resetKey?: unknown): SharedValue<number> {
  // React Compiler would remove the useCallback below.
  'use no memo';
  const elapsedMs = useSharedValue(0);
  // A new callback identity would re-register the callback and drop one frame's time.
  const addFrameTime = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      elapsedMs.set(elapsedMs.get() + (timeSincePreviousFrame ?? 0));
    },
    [elapsedMs],
  );
  const frameCallback = useFrameCallback(addFrameTime, false);
  useEffect(() => frameCallback.setActive(isRunning), [frameCallback, isRunning]);
  useEffect(() => elapsedMs.set(0), [elapsedMs, resetKey]);
  return elapsedMs;
}
