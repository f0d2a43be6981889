import type { ViewStyle } from 'react-native';
import { useAnimatedReaction, useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useSceneState } from '../kit/SceneContext';

/** The timer progress at which an obstacle reaches the rocket: at least 450 ms before the item times out. */
const ARRIVAL_PROGRESS = 0.97;
/** How long an obstacle takes to cover the remaining distance after a commit. */
export const RUSH_DURATION_MS = 240;

/** Moves an obstacle down by `distance` as the item timer runs, or at once while `isRushing`. */
export function useApproachStyle(
  distance: number,
  isRushing: boolean,
): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  const { timerProgress } = useSceneState();
  const rushProgress = useDerivedValue(() => (isRushing ? withTiming(1, { duration: RUSH_DURATION_MS }) : 0));
  return useAnimatedStyle<ViewStyle>(() => {
    const timedProgress = Math.min(1, (timerProgress?.get() ?? 0) / ARRIVAL_PROGRESS);
    const progress = Math.max(timedProgress, rushProgress.get());
    return { transform: [{ translateY: progress * distance }, { scale: 0.9 + 0.1 * progress }] };
  });
}

/** Calls `onArrival` once the obstacle has reached the rocket and `isEnabled` is true. */
export function useArrival(isEnabled: boolean, onArrival: () => void): void {
  const { timerProgress } = useSceneState();
  useAnimatedReaction(
    () => isEnabled && (timerProgress?.get() ?? 0) >= ARRIVAL_PROGRESS,
    (hasArrived, hadArrived) => {
      if (hasArrived && !hadArrived) scheduleOnRN(onArrival);
    },
  );
}
