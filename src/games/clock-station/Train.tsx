import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { passengers, steam, train } from '../../assets/art/clock-station';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { Box } from '../kit/Box';
import { useSceneState } from '../kit/SceneContext';
import { ScenePet } from '../kit/ScenePet';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import { getRailTop } from './layout';

const TRAIN_SIZE = { width: 320, height: 80 };
const PLATFORM_X = 4;
/** Both are beyond the edge of the widest backdrop. */
const ARRIVAL_POSE = { x: -420 };
const DEPARTURE_X = 460;

/** The coaches have five windows each. */
function getWindowLeft(index: number): number {
  return 6 + index * 21 + Math.floor(index / 5) * 11;
}

/** The pet's train, and the round's trace: one passenger boards for each solved item. */
export function Train({ passengerCount }: { passengerCount: number }): ReactNode {
  const { phase } = useSceneState();
  const y = getRailTop(useSceneLayout().sceneHeight) - TRAIN_SIZE.height;
  const isDeparting = phase === 'right';
  return (
    <Tween
      frame={{ x: isDeparting ? DEPARTURE_X : PLATFORM_X, y, ...TRAIN_SIZE }}
      from={ARRIVAL_POSE}
      durationMs={900}
      delayMs={isDeparting ? 550 : 0}
      easing={isDeparting ? 'accelerate' : 'decelerate'}
    >
      <AnimatedView animation={phase === 'wrong' ? 'wobble' : null} style={styles.train}>
        <AnimatedView animation="bob" style={styles.steam}>
          <Picture source={steam} size={40} />
        </AnimatedView>
        <Box frame={{ x: 229, y: -12, width: 56, height: 67 }}>
          <ScenePet width={56} isStill />
        </Box>
        <Picture source={train} style={TRAIN_SIZE} />
        <View style={[styles.passengers, { width: getWindowLeft(passengerCount) - 1 }]}>
          <Picture source={passengers} style={TRAIN_SIZE} />
        </View>
      </AnimatedView>
    </Tween>
  );
}

const styles = StyleSheet.create({
  train: { ...TRAIN_SIZE, pointerEvents: 'none' },
  steam: { position: 'absolute', left: 266, top: -24 },
  passengers: { position: 'absolute', left: 0, top: 0, overflow: 'hidden' },
});
