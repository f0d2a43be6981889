import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { debris, ledge } from '../../assets/art/boulder-smash';
import { Picture } from '../../components/Picture';
import { createCenteredFrame, getFrameStyle, SCENE_WIDTH, type Point } from '../kit/geometry';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import { useDelayedSoundEffect } from '../kit/useDelayedSoundEffect';
import { getLedgeY, SWING_MS } from './layout';

/** How much taller the keypad is than the chisel controls. */
const KEYPAD_LIFT = 62;
const DEBRIS_SIZE = 240;

interface QuarryProps {
  impactPoint: Point;
  hasStruck: boolean;
  /** Moves everything up to make room for the keypad. */
  isLifted: boolean;
  children: ReactNode;
}

/** The ledge, the track and all that stands on them. The hammer's impact shakes it and throws up debris. */
export function Quarry({ impactPoint, hasStruck, isLifted, children }: QuarryProps): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const isAnimated = !useReducedMotion() && hasStruck;
  useDelayedSoundEffect(hasStruck ? 'smash' : null, SWING_MS);
  return (
    <Tween
      frame={{ x: 0, y: isLifted ? -KEYPAD_LIFT : 0, width: SCENE_WIDTH, height: sceneHeight }}
      durationMs={220}
      style={styles.quarry}
    >
      <Animated.View style={[StyleSheet.absoluteFill, isAnimated && animations.shake]}>
        <Picture
          source={ledge}
          style={getFrameStyle({ x: -90, y: getLedgeY(sceneHeight) - 28, width: 540, height: 330 })}
        />
        {children}
        <Animated.View
          style={[
            getFrameStyle(createCenteredFrame(impactPoint, DEBRIS_SIZE)),
            styles.debris,
            isAnimated && animations.scatter,
          ]}
        >
          <Picture source={debris} size={DEBRIS_SIZE} />
        </Animated.View>
      </Animated.View>
    </Tween>
  );
}

const animations = css.create({
  shake: {
    animationName: css.keyframes({
      '15%': { transform: [{ translateY: 10 }] },
      '45%': { transform: [{ translateY: -6 }] },
      '75%': { transform: [{ translateY: 3 }] },
    }),
    animationDuration: 280,
    animationDelay: SWING_MS,
  },
  scatter: {
    animationName: css.keyframes({
      from: { opacity: 1, transform: [{ translateY: 0 }, { scale: 0.2 }] },
      '55%': { opacity: 1, transform: [{ translateY: -10 }, { scale: 1 }] },
      to: { opacity: 0, transform: [{ translateY: 50 }, { scale: 1.2 }] },
    }),
    animationDuration: 600,
    animationDelay: SWING_MS,
  },
});

const styles = StyleSheet.create({ quarry: { pointerEvents: 'none' }, debris: { opacity: 0 } });
