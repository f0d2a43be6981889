import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { pin, plank, seat, stand } from '../../assets/art/seesaw-circus';
import { Picture } from '../../components/Picture';
import { Box } from '../kit/Box';
import { createCenteredFrame, getFrameStyle } from '../kit/geometry';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import { useDelayedSoundEffect } from '../kit/useDelayedSoundEffect';
import {
  ARM_LENGTH,
  getLoadFrame,
  getPivot,
  getTiltDegrees,
  LOAD_SIZE,
  PIN_PULL_DURATION_MS,
  SIDES,
  TILT_DURATION_MS,
  type Side,
} from './layout';

export interface Load {
  weight: number;
  label: string;
  content: ReactNode;
}

interface SeesawProps extends Record<Side, Load> {
  /** The pin holds the plank level whatever the loads weigh. */
  isPinned: boolean;
}

const SEAT_FRAME = { x: 0, y: LOAD_SIZE.height - 2, width: LOAD_SIZE.width, height: 32 };

function describeTilt(tiltDegrees: number): string {
  return tiltDegrees === 0 ? 'balanced' : `down on the ${tiltDegrees < 0 ? 'left' : 'right'}`;
}

export function Seesaw({ isPinned, ...loads }: SeesawProps): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const pivot = getPivot(sceneHeight);
  const tiltDegrees = isPinned ? 0 : getTiltDegrees(loads.left.weight, loads.right.weight);
  useDelayedSoundEffect(tiltDegrees === 0 ? null : 'thud', TILT_DURATION_MS / 2);
  const motion = isPinned
    ? {}
    : ({ durationMs: TILT_DURATION_MS, delayMs: PIN_PULL_DURATION_MS / 2, easing: 'overshoot' } as const);
  return (
    <>
      <Box
        frame={{ x: pivot.x - 46, y: pivot.y - 10, width: 92, height: 82 }}
        label={`The seesaw is ${isPinned ? 'pinned' : describeTilt(tiltDegrees)}`}
      >
        <Picture source={stand} style={StyleSheet.absoluteFill} />
      </Box>
      <Tween frame={createCenteredFrame(pivot, 2 * ARM_LENGTH + 32, 22)} rotation={tiltDegrees} {...motion}>
        <Picture source={plank} style={StyleSheet.absoluteFill} />
      </Tween>
      {SIDES.map((side) => (
        <Tween key={side} frame={getLoadFrame(side, tiltDegrees, sceneHeight)} {...motion}>
          <Picture source={seat} style={getFrameStyle(SEAT_FRAME)} />
          <Box
            frame={{ x: 0, y: 0, ...LOAD_SIZE }}
            label={`On the ${side}: ${loads[side].label}`}
            style={styles.load}
          >
            {loads[side].content}
          </Box>
        </Tween>
      ))}
      <Tween
        frame={{
          x: pivot.x + (isPinned ? -10 : 26),
          y: pivot.y + (isPinned ? -10 : 22),
          width: 52,
          height: 52,
        }}
        opacity={isPinned ? 1 : 0}
        durationMs={PIN_PULL_DURATION_MS}
        easing="accelerate"
      >
        <Picture source={pin} size={52} />
      </Tween>
    </>
  );
}

const styles = StyleSheet.create({ load: { justifyContent: 'flex-end' } });
