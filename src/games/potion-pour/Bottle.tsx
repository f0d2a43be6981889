import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedView } from '../../components/AnimatedView';
import { SceneText } from '../kit/SceneText';
import { Tween } from '../kit/Tween';
import { BOTTLE_BODIES, DRAIN_DELAY_MS, DRAIN_MS } from './layout';
import type { BottleSize } from './model';
import { GLASS_COLOR, GLASS_FILL } from './potionColors';

const FONT_SIZES: Record<BottleSize, number> = { 1: 20, 5: 24, 10: 26 };

interface BottleProps {
  size: BottleSize;
  /** In liters. */
  amount?: number;
  color?: string;
  isCorked?: boolean;
}

/** A bottle with its capacity in liters written on it. */
export function Bottle({ size, amount = 0, color, isCorked }: BottleProps): ReactNode {
  const body = BOTTLE_BODIES[size];
  const neckWidth = body.width * 0.3 + 3;
  return (
    <View style={styles.bottle}>
      <View style={[styles.neck, { width: neckWidth }]} />
      <View style={[styles.body, body, { borderRadius: body.width * 0.26 }]}>
        <Tween
          frame={{ x: 0, y: body.height * (1 - amount / size), ...body }}
          delayMs={DRAIN_DELAY_MS}
          durationMs={DRAIN_MS}
          easing="decelerate"
          style={{ backgroundColor: color }}
        />
        <SceneText size={FONT_SIZES[size]}>{size}</SceneText>
      </View>
      {isCorked && <AnimatedView animation="popIn" style={[styles.cork, { width: neckWidth }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bottle: { alignItems: 'center' },
  neck: { height: 8, borderTopWidth: 3, borderColor: GLASS_COLOR, backgroundColor: GLASS_FILL },
  body: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: GLASS_FILL },
  cork: { position: 'absolute', top: -3, height: 7, borderRadius: 2, backgroundColor: '#E8AE6C' },
});
