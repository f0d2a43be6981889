import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { cart } from '../../assets/art/coin-dash';
import { Picture } from '../../components/Picture';
import { createRange } from '../../engine/arrays';
import { palette } from '../../styles/theme';
import { Box } from '../kit/Box';
import { createCenteredFrame, type Frame, type Point } from '../kit/geometry';
import { useSceneState } from '../kit/SceneContext';
import { ScenePet } from '../kit/ScenePet';
import { SceneText } from '../kit/SceneText';
import { Tween } from '../kit/Tween';
import type { Phase } from '../types';

const CART_SIZE = { width: 236, height: 100 };
/** A right answer carries the cart out of the window; a wrong one, into the closed gate. */
const TRAVEL_BY_PHASE: Partial<Record<Phase, number>> = { right: 480, wrong: 14 };

export function getCartFrame(railY: number): Frame {
  return { x: 4, y: railY - CART_SIZE.height, ...CART_SIZE };
}

/** In the cart's coordinates. A fractional `slotIndex` gives the point between two slots. */
export function getCartSlotCenter(slotIndex: number, slotCount: number): Point {
  const stride = slotCount === 2 ? 100 : 73;
  return { x: CART_SIZE.width / 2 + (slotIndex - (slotCount - 1) / 2) * stride, y: 45 };
}

interface CartProps {
  frame: Frame;
  slotCount: number;
  children: ReactNode;
}

/** Rolls in on mount with the pet aboard. */
export function Cart({ frame, slotCount, children }: CartProps): ReactNode {
  const { phase } = useSceneState();
  const isDashing = phase === 'right';
  return (
    <Tween
      frame={{ ...frame, x: frame.x + (TRAVEL_BY_PHASE[phase] ?? 0) }}
      from={{ x: -300 }}
      rotation={phase === 'wrong' ? 3 : 0}
      durationMs={isDashing ? 650 : 380}
      delayMs={isDashing ? 350 : 0}
      style={styles.cart}
      easing={isDashing ? 'accelerate' : 'overshoot'}
    >
      <Box frame={{ x: 10, y: -62, width: 76, height: 91 }}>
        <ScenePet width={76} />
      </Box>
      <Picture source={cart} style={CART_SIZE} />
      {createRange(slotCount - 1).map((index) => (
        <Box key={index} frame={createCenteredFrame(getCartSlotCenter(index + 0.5, slotCount), 40)}>
          <SceneText size={slotCount === 2 ? 32 : 24} color={palette.white}>
            +
          </SceneText>
        </Box>
      ))}
      {children}
    </Tween>
  );
}

const styles = StyleSheet.create({ cart: { transformOrigin: '85% 100%' } });
