import { use, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { animations, isLoopingAnimation, type AnimationName } from './animations';
import { LoopPauseContext } from './LoopPauseContext';

export interface AnimatedViewProps extends ViewProps {
  /** Starts on mount and whenever the name changes. Skipped when Reduce Motion is on. */
  animation: AnimationName | null;
  delayMs?: number;
}

export function AnimatedView({ animation, delayMs = 0, style, ...props }: AnimatedViewProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const isPaused = animation !== null && isLoopingAnimation(animation) && use(LoopPauseContext);
  const animationStyle = animation &&
    !isMotionReduced && {
      ...animations[animation],
      animationDelay: delayMs,
      animationPlayState: isPaused ? ('paused' as const) : ('running' as const),
    };
  return <Animated.View style={[style, animationStyle]} {...props} />;
}
