import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { parachute } from '../../assets/art/sky-drop';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { Box } from '../kit/Box';
import { SCENE_WIDTH, type Point } from '../kit/geometry';
import { useSceneState } from '../kit/SceneContext';
import { ScenePet } from '../kit/ScenePet';
import { Tween } from '../kit/Tween';
import { DROP_DURATION_MS } from './layout';

const SIZE = { width: 116, height: 142 };
const PARACHUTE_FRAME = { x: 0, y: 0, width: 116, height: 118 };
const PET_FRAME = { x: 27, y: 68, width: 62, height: 74 };
/** Leaning towards the centre keeps the canopy on screen above the outermost rafts. */
const LEAN_DEGREES_PER_UNIT = 0.11;
const COLLAPSED_DEGREES = 62;

/** The pet under its parachute, with its feet at `position`. */
export function Skydiver({ position, hasLanded }: { position: Point; hasLanded: boolean }): ReactNode {
  const { phase } = useSceneState();
  const offsetToCenter = SCENE_WIDTH / 2 - position.x;
  const collapsedRotation = offsetToCenter < 0 ? -COLLAPSED_DEGREES : COLLAPSED_DEGREES;
  return (
    <Tween
      frame={{ x: position.x - SIZE.width / 2, y: position.y - SIZE.height, ...SIZE }}
      rotation={hasLanded ? 0 : offsetToCenter * LEAN_DEGREES_PER_UNIT}
      durationMs={hasLanded ? DROP_DURATION_MS : 320}
      easing={hasLanded ? 'accelerate' : 'decelerate'}
      style={styles.bottomPivot}
    >
      <AnimatedView animation={hasLanded ? null : 'bob'} style={SIZE}>
        <Tween
          frame={{ ...PARACHUTE_FRAME, y: phase === 'right' ? -120 : 0 }}
          opacity={phase === 'right' ? 0 : 1}
          rotation={phase === 'wrong' ? collapsedRotation : 0}
          scale={phase === 'wrong' ? 0.7 : 1}
          delayMs={hasLanded ? DROP_DURATION_MS : 0}
          durationMs={hasLanded ? 600 : 200}
          style={styles.bottomPivot}
        >
          <Picture source={parachute} style={StyleSheet.absoluteFill} />
        </Tween>
        <Box frame={PET_FRAME}>
          <ScenePet width={PET_FRAME.width} isStill={!hasLanded} />
        </Box>
      </AnimatedView>
    </Tween>
  );
}

const styles = StyleSheet.create({ bottomPivot: { transformOrigin: 'bottom' } });
