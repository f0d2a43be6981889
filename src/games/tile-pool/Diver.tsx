import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { divingBoard, splash, swimRing } from '../../assets/art/tile-pool';
import { Picture } from '../../components/Picture';
import { createCenteredFrame, getFrameStyle, type Point } from '../kit/geometry';
import { ScenePet } from '../kit/ScenePet';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import { useDelayedSoundEffect } from '../kit/useDelayedSoundEffect';
import { getSiteY } from './layout';
import { DIVE_DELAY_MS, DIVE_MS, SPLASH_DELAY_MS, SPLASH_MS } from './timeline';

const PET_SIZE = { width: 56, height: 67 };
const SPLASH_SIZE = { width: 168, height: 120 };
/** Relative to the top of the site. */
const BOARD_Y = 52;

/** The pet waits on the diving board, and somersaults to `swimPoint` once there is one. */
export function Diver({ swimPoint }: { swimPoint: Point | null }): ReactNode {
  const boardY = getSiteY(useSceneLayout().sceneHeight) + BOARD_Y;
  const isAnimated = !useReducedMotion() && swimPoint !== null;
  const center = swimPoint ?? { x: 27, y: boardY - PET_SIZE.height / 2 + 5 };
  useDelayedSoundEffect(swimPoint ? 'splash' : null, SPLASH_DELAY_MS);
  return (
    <>
      <Picture source={divingBoard} style={getFrameStyle({ x: 0, y: boardY, width: 58, height: 76 })} />
      <Animated.View
        style={[
          getFrameStyle(
            createCenteredFrame({ x: center.x, y: center.y - 22 }, SPLASH_SIZE.width, SPLASH_SIZE.height),
          ),
          styles.splash,
          isAnimated && animations.splash,
        ]}
      >
        <Picture source={splash} style={SPLASH_SIZE} />
      </Animated.View>
      <Tween
        frame={createCenteredFrame(center, PET_SIZE.width, PET_SIZE.height)}
        scale={swimPoint ? 1.2 : 1}
        delayMs={DIVE_DELAY_MS}
        durationMs={DIVE_MS}
        easing="linear"
        style={styles.inert}
      >
        <Animated.View style={[PET_SIZE, isAnimated && animations.somersault]}>
          <ScenePet width={PET_SIZE.width} isStill={swimPoint !== null} />
          <Picture source={swimRing} style={styles.swimRing} />
        </Animated.View>
      </Tween>
    </>
  );
}

const animations = css.create({
  somersault: {
    animationName: css.keyframes({
      from: { transform: [{ translateY: 0 }, { rotate: '0deg' }] },
      '25%': { transform: [{ translateY: -54 }, { rotate: '90deg' }] },
      '50%': { transform: [{ translateY: -72 }, { rotate: '180deg' }] },
      '75%': { transform: [{ translateY: -54 }, { rotate: '270deg' }] },
      to: { transform: [{ translateY: 0 }, { rotate: '360deg' }] },
    }),
    animationDelay: DIVE_DELAY_MS,
    animationDuration: DIVE_MS,
    animationTimingFunction: 'linear',
  },
  splash: {
    animationName: css.keyframes({
      from: { opacity: 1, transform: [{ scale: 0.2 }] },
      '50%': { opacity: 1, transform: [{ scale: 1 }] },
      to: { opacity: 0, transform: [{ scale: 1.15 }] },
    }),
    animationDelay: SPLASH_DELAY_MS,
    animationDuration: SPLASH_MS,
    animationTimingFunction: 'ease-out',
  },
});

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  splash: { opacity: 0, transformOrigin: 'bottom', pointerEvents: 'none' },
  swimRing: getFrameStyle({ x: 4, y: 44, width: 48, height: 20 }),
});
