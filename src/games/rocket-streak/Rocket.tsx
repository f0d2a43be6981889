import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { flame, rocket } from '../../assets/art/rocket-streak';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { getFrameStyle, type Point } from '../kit/geometry';
import { useSceneState } from '../kit/SceneContext';
import { ScenePet } from '../kit/ScenePet';
import { Tween } from '../kit/Tween';
import { RUSH_DURATION_MS } from './useApproach';

const HULL_SIZE = { width: 92, height: 116 };
/** From the nose to the tip of the smallest flame. */
export const ROCKET_HEIGHT = 136;
const SIDE_BOOSTER_STREAK = 3;
const SIDE_BOOSTER_LEFTS = [1, 71];

interface RocketProps {
  nose: Point;
  streakCount: number;
}

/** The pet's rocket. Its main flame grows with `streakCount`, which also lights the side boosters. */
export function Rocket({ nose, streakCount }: RocketProps): ReactNode {
  const { phase, isPaused } = useSceneState();
  const isStalled = phase === 'wrong' || phase === 'timed-out';
  const flameHeight = 34 + 5 * Math.min(streakCount, 8);
  return (
    <Tween
      frame={{ x: nose.x - HULL_SIZE.width / 2, y: nose.y + (isStalled ? 14 : 0), ...HULL_SIZE }}
      rotation={isStalled ? -16 : 0}
      durationMs={phase === 'right' ? 800 : 320}
      delayMs={isStalled ? RUSH_DURATION_MS : 0}
      easing="overshoot"
      style={styles.rocket}
    >
      <AnimatedView animation={isPaused ? null : 'pulse'} style={[styles.flames, isStalled && styles.hidden]}>
        <Picture
          source={flame}
          contentFit="fill"
          style={getFrameStyle({ x: 30, y: 106, width: 32, height: flameHeight })}
        />
        {SIDE_BOOSTER_LEFTS.map((x) => (
          <Picture
            key={x}
            source={flame}
            contentFit="fill"
            style={[
              getFrameStyle({ x, y: 106, width: 20, height: flameHeight * 0.7 }),
              streakCount < SIDE_BOOSTER_STREAK && styles.hidden,
            ]}
          />
        ))}
      </AnimatedView>
      <Picture source={rocket} style={HULL_SIZE} />
      <Box frame={{ x: 23, y: 33, width: 46, height: 46 }} style={styles.porthole}>
        <Box frame={{ x: -5, y: -5, width: 56, height: 67 }}>
          <ScenePet width={56} isStill />
        </Box>
      </Box>
    </Tween>
  );
}

const styles = StyleSheet.create({
  rocket: { pointerEvents: 'none' },
  flames: { position: 'absolute', inset: 0, transformOrigin: 'top' },
  hidden: { opacity: 0 },
  porthole: { overflow: 'hidden', borderRadius: radii.pill },
});
