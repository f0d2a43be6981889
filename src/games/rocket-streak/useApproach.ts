import type { ViewStyle } from 'react-native';
import { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { useSceneState } from '../kit/SceneContext';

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
    const timedProgress = timerProgress?.get() ?? 0;
    const progress = Math.max(timedProgress, rushProgress.get());
    return { transform: [{ translateY: progress * distance }, { scale: 0.9 + 0.1 * progress }] };
  });
}
