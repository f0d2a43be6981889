import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { starTile } from '../../assets/art/rocket-streak';
import { Picture } from '../../components/Picture';
import { createRange } from '../../engine/arrays';
import { Box } from '../kit/Box';
import { useSceneState } from '../kit/SceneContext';
import { useSceneLayout } from '../kit/Stage';

const TILE_SIZE = 480;
const TILE_COUNT = 3;
const SLOWEST_SCROLL_MS = 5000;

/** Stars that stream past, faster as `streakCount` grows. */
export function Starfield({ streakCount }: { streakCount: number }): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const { isPaused, phase } = useSceneState();
  const isMotionReduced = useReducedMotion();
  const isStopped = isPaused || phase === 'wrong' || phase === 'timed-out' || phase === 'solution';
  return (
    <Box frame={{ x: -60, y: -40, width: TILE_SIZE, height: sceneHeight + 40 }} style={styles.viewport}>
      <Animated.View
        style={
          !isMotionReduced && {
            animationName: scrollKeyframes,
            animationDuration: SLOWEST_SCROLL_MS / (1 + streakCount / 3),
            animationIterationCount: 'infinite',
            animationTimingFunction: 'linear',
            animationPlayState: isStopped ? 'paused' : 'running',
          }
        }
      >
        {createRange(TILE_COUNT).map((index) => (
          <Picture key={index} source={starTile} size={TILE_SIZE} />
        ))}
      </Animated.View>
    </Box>
  );
}

const scrollKeyframes = css.keyframes({
  from: { transform: [{ translateY: -TILE_SIZE }] },
  to: { transform: [{ translateY: 0 }] },
});

const styles = StyleSheet.create({ viewport: { overflow: 'hidden', justifyContent: 'flex-start' } });
