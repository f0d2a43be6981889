import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { gateDoor, gateFrame, treasureRoom } from '../../assets/art/coin-dash';
import { Icon } from '../../components/Icon';
import { Picture } from '../../components/Picture';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { createCenteredFrame, type Frame } from '../kit/geometry';
import { useSceneState } from '../kit/SceneContext';
import { SceneText } from '../kit/SceneText';
import { Tween } from '../kit/Tween';

const GATE_SIZE = { width: 100, height: 132 };
/** In the gate's coordinates, level with the cart's slots. */
export const GATE_SLOT_CENTER = { x: 52, y: 77 };
const LOCK_LIFT = 76;

export function getGateFrame(railY: number): Frame {
  return { x: 258, y: railY - GATE_SIZE.height, ...GATE_SIZE };
}

/** The doorway behind the cart. Its door rises on a right answer. */
export function Gate({ frame }: { frame: Frame }): ReactNode {
  const isOpen = useSceneState().phase === 'right';
  return (
    <Box frame={frame} style={styles.doorway}>
      <Picture source={treasureRoom} style={StyleSheet.absoluteFill} />
      <Tween frame={{ x: 0, y: isOpen ? -108 : 0, ...GATE_SIZE }}>
        <Picture source={gateDoor} style={GATE_SIZE} />
      </Tween>
      <Picture source={gateFrame} style={GATE_SIZE} />
    </Box>
  );
}

interface GateLockProps {
  frame: Frame;
  isFocused: boolean;
  children: ReactNode;
}

/** The equals sign and the slot for the total, in front of the cart. The slot rises with the door. */
export function GateLock({ frame, isFocused, children }: GateLockProps): ReactNode {
  const { phase } = useSceneState();
  return (
    <Tween frame={{ ...frame, y: frame.y - (phase === 'right' ? LOCK_LIFT : 0) }}>
      {isFocused && <Box frame={createCenteredFrame(GATE_SLOT_CENTER, 78)} style={styles.halo} />}
      {phase !== 'right' && (
        <Box frame={createCenteredFrame({ x: 0, y: GATE_SLOT_CENTER.y }, 36)} style={styles.equalsSign}>
          {phase === 'wrong' ? (
            <Icon name="close-circle" color={palette.wrong} size={30} />
          ) : (
            <SceneText size={26}>=</SceneText>
          )}
        </Box>
      )}
      {children}
    </Tween>
  );
}

const styles = StyleSheet.create({
  doorway: { overflow: 'hidden' },
  halo: { borderRadius: radii.pill, backgroundColor: palette.white },
  equalsSign: {
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: '#5C3418',
    backgroundColor: palette.cream,
  },
});
