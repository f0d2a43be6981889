import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  type DerivedValue,
} from 'react-native-reanimated';
import { gear } from '../../assets/art/coin-dash';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { Draggable } from '../kit/Draggable';
import { createCenteredFrame, getFrameStyle, type Point } from '../kit/geometry';
import { useSceneState } from '../kit/SceneContext';
import { useGameClock } from '../kit/useGameClock';
import { BELT_COIN_SIZE, getBeltPoint, type BeltLayout } from './layout';
import { NumberCoin } from './NumberCoin';

const LAP_MS = 16_000;
const UNTIMED_TIME_SCALE = 2;
const TRACK_WIDTH = 20;
const COIN_FRAME = { x: 0, y: 0, width: BELT_COIN_SIZE, height: BELT_COIN_SIZE };

interface BeltCoinProps {
  value: number;
  hasDots: boolean;
  layout: BeltLayout;
  lapCount: DerivedValue<number>;
  lapOffset: number;
  onGrab(value: number, position: Point): void;
}

function BeltCoin({ value, hasDots, layout, lapCount, lapOffset, onGrab }: BeltCoinProps): ReactNode {
  const motionStyle = useAnimatedStyle(() => {
    const laps = lapCount.get() + lapOffset;
    const { x, y } = getBeltPoint(layout, laps);
    return {
      transform: [{ translateX: x - BELT_COIN_SIZE / 2 }, { translateY: y - BELT_COIN_SIZE / 2 }],
    };
  });
  // A finger that follows a moving coin travels too far for a tap, so every release grabs.
  const handleRelease = (): boolean => {
    onGrab(value, getBeltPoint(layout, lapCount.get() + lapOffset));
    return true;
  };
  return (
    <Animated.View style={[getFrameStyle(COIN_FRAME), motionStyle]}>
      <Draggable label={`Grab coin ${value}`} frame={COIN_FRAME} onTap={handleRelease} onDrop={handleRelease}>
        {/* Coins sway instead of spinning, so that a 6 never reads as a 9. */}
        <AnimatedView animation="sway" style={styles.coin}>
          <NumberCoin value={value} size={BELT_COIN_SIZE} hasDots={hasDots} />
        </AnimatedView>
      </Draggable>
    </Animated.View>
  );
}

interface BeltProps extends Pick<BeltCoinProps, 'hasDots' | 'layout' | 'onGrab'> {
  coins: number[];
  grabbedCoins: (number | null)[];
}

/** The coins circle on a closed track inside the scene, so every coin is within reach at every moment. */
export function Belt({ coins, grabbedCoins, hasDots, layout, onGrab }: BeltProps): ReactNode {
  const { phase, isPaused, timeScale } = useSceneState();
  const isMotionReduced = useReducedMotion();
  const elapsedMs = useGameClock(phase === 'asking' && !isPaused && !isMotionReduced);
  const lapMs = LAP_MS * (timeScale ?? UNTIMED_TIME_SCALE);
  const lapCount = useDerivedValue(() => elapsedMs.get() / lapMs);
  const { center, radius, runLength } = layout;
  const trackHeight = 2 * radius + TRACK_WIDTH;
  const gearSize = Math.min(100, radius * 1.4);
  return (
    <>
      <Box frame={createCenteredFrame(center, trackHeight + runLength, trackHeight)} style={styles.track} />
      <Box
        frame={createCenteredFrame(center, 2 * radius + runLength + 6, 2 * radius + 6)}
        style={styles.chain}
      />
      {[-1, 1].map((side) => (
        <Box
          key={side}
          frame={createCenteredFrame({ x: center.x + side * gearSize * 0.44, y: center.y }, gearSize)}
          style={{ transform: [{ scaleX: side }] }}
        >
          <AnimatedView animation="spin">
            <Picture source={gear} size={gearSize} />
          </AnimatedView>
        </Box>
      ))}
      {coins.map(
        (value, index) =>
          !grabbedCoins.includes(value) && (
            <BeltCoin
              key={index}
              value={value}
              hasDots={hasDots}
              layout={layout}
              lapCount={lapCount}
              lapOffset={index / coins.length}
              onGrab={onGrab}
            />
          ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  coin: { width: BELT_COIN_SIZE, height: BELT_COIN_SIZE, alignItems: 'center', justifyContent: 'center' },
  track: {
    borderRadius: radii.pill,
    borderWidth: TRACK_WIDTH,
    borderColor: '#A8683A',
    backgroundColor: 'rgba(30, 18, 66, 0.45)',
  },
  chain: { borderRadius: radii.pill, borderWidth: 6, borderStyle: 'dashed', borderColor: '#5C3418' },
});
