import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cup, teapot } from '../../assets/art/potion-pour';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { createRange } from '../../engine/arrays';
import { formatCount } from '../../engine/words';
import { Box } from '../kit/Box';
import type { Frame } from '../kit/geometry';
import { Tween } from '../kit/Tween';
import { GLASS_FILL } from './potionColors';

const TEAPOT = { width: 84, height: 56 };
/** The cup's image is its square body plus the handle. */
const CUP_ASPECT_RATIO = 1.3;
const STREAM_WIDTH = 7;
/** As a fraction of the vessel's width; clear of the numbers on its scale. */
const STREAM_POSITION = 0.72;

interface PourerProps {
  vesselFrame: Frame;
  surfaceY: number;
  /** The side of the measuring cup. Omit to pour from the teapot. */
  cupSize?: number;
  color: string;
  isPouring: boolean;
  isHidden: boolean;
}

/** The enchanted teapot or cup that hovers over a vessel, and pivots on its spout to pour. */
export function Pourer({
  vesselFrame,
  surfaceY,
  cupSize,
  color,
  isPouring,
  isHidden,
}: PourerProps): ReactNode {
  const size = cupSize ? { width: cupSize * CUP_ASPECT_RATIO, height: cupSize } : TEAPOT;
  const spout = {
    x: vesselFrame.x + vesselFrame.width * STREAM_POSITION,
    y: vesselFrame.y - size.height - 22,
  };
  return (
    <>
      <Tween
        frame={{
          x: spout.x - STREAM_WIDTH / 2,
          y: spout.y,
          width: STREAM_WIDTH,
          height: surfaceY - spout.y + 4,
        }}
        opacity={isPouring ? 1 : 0}
        durationMs={120}
        style={[styles.stream, { backgroundColor: color }]}
      />
      <Tween
        frame={{ ...spout, ...size }}
        rotation={isPouring ? -50 : 0}
        opacity={isHidden ? 0 : 1}
        durationMs={160}
        style={styles.pivot}
      >
        <AnimatedView animation={isPouring ? null : 'bob'} style={size}>
          {cupSize !== undefined && <View style={[styles.cupInterior, { backgroundColor: color }]} />}
          <Picture source={cupSize ? cup : teapot} style={StyleSheet.absoluteFill} />
        </AnimatedView>
      </Tween>
    </>
  );
}

/** The emptied cups, stacked to the left of the vessel for counting. */
export function EmptyCups({ count, vesselFrame }: { count: number; vesselFrame: Frame }): ReactNode {
  const frame = { x: 6, y: vesselFrame.y + vesselFrame.height - 252, width: vesselFrame.x - 14, height: 260 };
  return (
    <Box frame={frame} label={formatCount(count, 'empty cup')} style={styles.cupStack}>
      {createRange(count).map((index) => (
        <AnimatedView key={index} animation="popIn">
          <View style={[styles.cupInterior, { backgroundColor: GLASS_FILL }]} />
          <Picture source={cup} style={styles.emptyCup} />
        </AnimatedView>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  stream: { borderRadius: STREAM_WIDTH / 2, pointerEvents: 'none' },
  pivot: { transformOrigin: 'left top', pointerEvents: 'none' },
  cupInterior: {
    position: 'absolute',
    left: '4%',
    top: '6%',
    width: '69%',
    height: '90%',
    borderBottomLeftRadius: 6,
    borderBottomRightRadius: 6,
  },
  cupStack: { flexDirection: 'column-reverse', justifyContent: 'flex-start', gap: 4 },
  emptyCup: { width: 26 * CUP_ASPECT_RATIO, height: 26 },
});
