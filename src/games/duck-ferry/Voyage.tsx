import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { useSceneState } from '../kit/SceneContext';

/** Clears the window on a tablet too. */
const OFFSCREEN_DISTANCE = 460;

/** A scene-sized layer that sails in from the left on mount, and off to the right after a right answer. */
export function Voyage({ children }: { children: ReactNode }): ReactNode {
  const { phase } = useSceneState();
  const isMotionReduced = useReducedMotion();
  const animation = phase === 'right' ? animations.depart : animations.arrive;
  return <Animated.View style={[styles.layer, !isMotionReduced && animation]}>{children}</Animated.View>;
}

const animations = css.create({
  arrive: {
    animationName: css.keyframes({
      from: { transform: [{ translateX: -OFFSCREEN_DISTANCE }] },
      to: { transform: [{ translateX: 0 }] },
    }),
    animationDuration: 550,
    animationTimingFunction: 'ease-out',
  },
  // The layer fades back in because a lesson, unlike a round, stays on its right answer.
  depart: {
    animationName: css.keyframes({
      from: { opacity: 1, transform: [{ translateX: 0 }] },
      '45%': { opacity: 1, transform: [{ translateX: OFFSCREEN_DISTANCE }] },
      '50%': { opacity: 0, transform: [{ translateX: OFFSCREEN_DISTANCE }] },
      '75%': { opacity: 0, transform: [{ translateX: 0 }] },
      to: { opacity: 1, transform: [{ translateX: 0 }] },
    }),
    animationDelay: 750,
    animationDuration: 1800,
    animationTimingFunction: 'ease-in',
  },
});

const styles = StyleSheet.create({ layer: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
