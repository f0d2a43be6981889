import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedView } from '../../components/AnimatedView';
import { getElement, sumValues } from '../../engine/arrays';
import { radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { createCenteredFrame, getCenter, type Frame } from '../kit/geometry';
import { useSceneState } from '../kit/SceneContext';
import { useSceneLayout } from '../kit/Stage';
import { useDelayedFlag } from '../kit/useDelayedFlag';
import { useDelayedSoundEffect } from '../kit/useDelayedSoundEffect';
import { Bottle } from './Bottle';
import { distributeAmount } from './bottling';
import { BOTTLE_BODIES, DRAIN_DELAY_MS, DRAIN_MS, getRackFrame } from './layout';
import type { BottleSize } from './model';
import { GLASS_COLOR, GLASS_FILL } from './potionColors';

const PIPE_WIDTH = 8;
const BOTTLE_GAP = 4;
const RACK_PADDING = 8;

interface BottleRackProps {
  bottleSizes: BottleSize[];
  /** The liters that run into the bottles once the answer is committed. */
  potionAmount: number;
  jugFrames: Frame[];
  color: string;
}

/** The child's bottles, under a pipe from the jugs. */
export function BottleRack({ bottleSizes, potionAmount, jugFrames, color }: BottleRackProps): ReactNode {
  const { phase } = useSceneState();
  const rack = getRackFrame(useSceneLayout().sceneHeight);
  const isJudged = phase === 'right' || phase === 'wrong';
  const hasDrained = useDelayedFlag(isJudged, DRAIN_DELAY_MS + DRAIN_MS);
  const isFlowing = isJudged && !hasDrained;
  const isCorked = phase === 'right' && hasDrained;
  const amounts = distributeAmount(bottleSizes, isJudged ? potionAmount : 0);
  const rowWidth = sumValues(bottleSizes.map((size) => BOTTLE_BODIES[size].width + BOTTLE_GAP));
  // A long row shrinks to fit. It is laid out taller, so that its streams still reach the pipe.
  const scale = Math.min(1, (rack.width - 2 * RACK_PADDING) / rowWidth);
  const pipeStyle = [styles.pipe, { backgroundColor: isFlowing ? color : GLASS_FILL }];
  useDelayedSoundEffect(isJudged ? 'splash' : null, DRAIN_DELAY_MS);
  useDelayedSoundEffect(isCorked ? 'pop' : null, 0);
  return (
    <>
      <Box
        frame={rack}
        label={`Bottles, in liters: ${bottleSizes.join(', ') || 'none'}`}
        style={styles.rack}
      />
      {jugFrames.map((jug) => (
        <Box
          key={jug.x}
          frame={{
            x: getCenter(jug).x - PIPE_WIDTH / 2,
            y: jug.y + jug.height,
            width: PIPE_WIDTH,
            height: rack.y - jug.y - jug.height,
          }}
          style={pipeStyle}
        />
      ))}
      <Box frame={{ ...rack, y: rack.y - PIPE_WIDTH / 2, height: PIPE_WIDTH }} style={pipeStyle} />
      <Box
        frame={createCenteredFrame(getCenter(rack), rowWidth, (rack.height - PIPE_WIDTH) / scale)}
        style={[styles.row, { transform: [{ scale }] }]}
      >
        {bottleSizes.map((size, index) => {
          const amount = getElement(amounts, index);
          return (
            <AnimatedView key={index} animation="popIn" style={styles.column}>
              {isFlowing && amount > 0 && <View style={[styles.stream, { backgroundColor: color }]} />}
              <Bottle size={size} amount={amount} color={color} isCorked={isCorked} />
            </AnimatedView>
          );
        })}
      </Box>
    </>
  );
}

const styles = StyleSheet.create({
  rack: {
    borderRadius: radii.small,
    borderBottomWidth: 4,
    borderColor: '#E3A65B',
    backgroundColor: '#34246E',
  },
  pipe: { borderRadius: PIPE_WIDTH / 2, borderWidth: 1.5, borderColor: GLASS_COLOR },
  row: { flexDirection: 'row', alignItems: 'stretch', gap: BOTTLE_GAP },
  column: { alignItems: 'center', justifyContent: 'flex-end' },
  stream: { flex: 1, width: 4 },
});
