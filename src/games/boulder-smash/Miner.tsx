import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { chisel, hammer } from '../../assets/art/boulder-smash';
import { Picture } from '../../components/Picture';
import { Box } from '../kit/Box';
import { getFrameStyle, SCENE_WIDTH, type Point } from '../kit/geometry';
import { ScenePet } from '../kit/ScenePet';
import { Tween } from '../kit/Tween';
import { SWING_MS } from './layout';

export const MINER_HEIGHT = 100;
const CHISEL_SIZE = { width: 32, height: 64 };
const HAMMER_FRAME = { x: 0, y: 36, width: 84, height: 48 };
const PET_FRAME = { x: 50, y: -4, width: 84, height: MINER_HEIGHT };

interface MinerProps {
  chiselTip: Point;
  /** How much higher the rock is under the pet than under the chisel. */
  petElevation: number;
  hasStruck: boolean;
}

/** The pet with its chisel and sledgehammer. It stands on the side of the chisel that has more rock. */
export function Miner({ chiselTip, petElevation, hasStruck }: MinerProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const size = { width: CHISEL_SIZE.width, height: MINER_HEIGHT };
  return (
    <Tween
      frame={{ x: chiselTip.x - size.width / 2, y: chiselTip.y - size.height, ...size }}
      durationMs={160}
    >
      <Box frame={{ x: 0, y: 0, ...size }} style={chiselTip.x > SCENE_WIDTH / 2 && styles.mirrored}>
        <Tween
          frame={{ x: 0, y: hasStruck ? 66 : 40, ...CHISEL_SIZE }}
          durationMs={70}
          delayMs={hasStruck ? SWING_MS : 0}
        >
          <Picture source={chisel} style={CHISEL_SIZE} />
        </Tween>
        <Animated.View
          style={[
            getFrameStyle(HAMMER_FRAME),
            styles.hammer,
            hasStruck && !isMotionReduced && animations.swing,
          ]}
        >
          <Picture source={hammer} style={StyleSheet.absoluteFill} />
        </Animated.View>
        <Box frame={{ ...PET_FRAME, y: PET_FRAME.y - petElevation }}>
          <ScenePet width={PET_FRAME.width} />
        </Box>
      </Box>
    </Tween>
  );
}

const animations = css.create({
  // Winds up, and lands at the halfway point.
  swing: {
    animationName: css.keyframes({
      '28%': { transform: [{ rotate: '120deg' }] },
      '50%': { transform: [{ rotate: '12deg' }] },
      '75%': { transform: [{ rotate: '12deg' }] },
    }),
    animationDuration: 2 * SWING_MS,
  },
});

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  hammer: { transformOrigin: 'right', transform: [{ rotate: '44deg' }] },
});
