import { useState, type ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { gust, snowball } from '../../assets/art/snowball-hills';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { createRange } from '../../engine/arrays';
import { Box } from '../kit/Box';
import { createCenteredFrame, type Point } from '../kit/geometry';
import { SceneText } from '../kit/SceneText';
import { Tween } from '../kit/Tween';
import { FALL_DURATION_MS, getSnowballCenter, getValueX, ROLL_DURATION_MS, SNOWBALL_RADIUS } from './layout';
import { isHalfway, type HillRange } from './model';

export type SnowballLocation = 'cloud' | 'slope' | 'valley';

const SIZE = 80;
const FRAME = { x: 0, y: 0, width: SIZE, height: SIZE };
/** Slightly larger than SNOWBALL_RADIUS, so that the ball sinks into the snow. */
const LANDED_SCALE = (2 * SNOWBALL_RADIUS + 4) / SIZE;
const ROLL_SEGMENT_COUNT = 10;

interface SnowballProps {
  value: number;
  roundedValue: number;
  location: SnowballLocation;
  cloudCenter: Point;
  range: HillRange;
  floorY: number;
}

/** Falls from its cloud to its value on the hills, then rolls along the surface. Remount it when `range` changes. */
export function Snowball({
  value,
  roundedValue,
  location,
  cloudCenter,
  range,
  floorY,
}: SnowballProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const start = getSnowballCenter(getValueX(range, value), floorY);
  const rollDistance = getValueX(range, roundedValue) - start.x;
  const getRollStyle = (timeFraction: number): Pick<ViewStyle, 'transform'> => {
    const { x, y } = getSnowballCenter(start.x + rollDistance * timeFraction ** 2, floorY);
    return { transform: [{ translateX: x - start.x }, { translateY: y - start.y }] };
  };
  const [rollAnimation] = useState(() => ({
    animationName: css.keyframes(
      Object.fromEntries(
        createRange(ROLL_SEGMENT_COUNT + 1).map((index) => [
          `${(100 * index) / ROLL_SEGMENT_COUNT}%`,
          getRollStyle(index / ROLL_SEGMENT_COUNT),
        ]),
      ),
    ),
    animationDuration: ROLL_DURATION_MS,
    animationDelay: FALL_DURATION_MS,
    animationTimingFunction: 'linear' as const,
    animationFillMode: 'backwards' as const,
  }));
  const isInCloud = location === 'cloud';
  const isRolling = location === 'valley';

  return (
    <>
      {isHalfway(value, range.unit) && (
        <Tween
          frame={createCenteredFrame({ x: start.x - (isRolling ? 26 : 130), y: start.y - 6 }, 70, 40)}
          opacity={isRolling ? 1 : 0}
          durationMs={FALL_DURATION_MS + ROLL_DURATION_MS / 2}
          style={styles.inert}
        >
          <Picture source={gust} style={StyleSheet.absoluteFill} />
        </Tween>
      )}
      <Tween
        frame={createCenteredFrame(isInCloud ? cloudCenter : start, SIZE)}
        durationMs={FALL_DURATION_MS}
        easing="accelerate"
        style={styles.inert}
      >
        <Animated.View style={[isRolling && getRollStyle(1), isRolling && !isMotionReduced && rollAnimation]}>
          <AnimatedView animation="popIn" style={styles.ball}>
            <Tween frame={FRAME} scale={isInCloud ? 1 : LANDED_SCALE} durationMs={FALL_DURATION_MS}>
              <Tween
                frame={FRAME}
                rotation={isRolling ? rollDistance * 6 : 0}
                delayMs={FALL_DURATION_MS}
                durationMs={ROLL_DURATION_MS}
                easing="accelerate"
              >
                <Picture source={snowball} size={SIZE} />
              </Tween>
              <Box frame={FRAME} label={`Snowball ${value}`}>
                <SceneText size={value < 100 ? 42 : 35}>{value}</SceneText>
              </Box>
            </Tween>
          </AnimatedView>
        </Animated.View>
      </Tween>
    </>
  );
}

const styles = StyleSheet.create({
  ball: { width: SIZE, height: SIZE },
  inert: { zIndex: 3, pointerEvents: 'none' },
});
