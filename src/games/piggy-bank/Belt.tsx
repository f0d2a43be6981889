import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  type DerivedValue,
} from 'react-native-reanimated';
import { hood, tread } from '../../assets/art/piggy-bank';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { getFrameStyle, SCENE_WIDTH, type Point } from '../kit/geometry';
import { Draggable } from '../kit/Draggable';
import { DENOMINATION_NAMES, type Denomination } from '../kit/money/denominations';
import { MoneyPiece } from '../kit/money/MoneyPiece';
import { useSceneState } from '../kit/SceneContext';
import { useSceneLayout } from '../kit/Stage';
import { useGameClock } from '../kit/useGameClock';
import { getBeltSpeed, getSlotLeft, SLOT_WIDTH } from './beltMotion';
import { getBeltFrame } from './layout';

const TREAD_PERIOD = 24;
const HOOD = { y: -8, width: 96, height: 88 };
const HOOD_OVERLAP = 8;

interface BeltCoinProps {
  coin: Denomination;
  slotIndex: number;
  distance: DerivedValue<number>;
  isValueShown: boolean;
  /** Returns false when the bank has no room. */
  onTake(coin: Denomination): boolean;
}

function BeltCoin({ coin, slotIndex, distance, isValueShown, onTake }: BeltCoinProps): ReactNode {
  const beltFrame = getBeltFrame(useSceneLayout().sceneHeight);
  const [refillCount, setRefillCount] = useState(0);
  const slotFrame = { x: 0, y: 0, width: SLOT_WIDTH, height: beltFrame.height };
  const slotStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getSlotLeft(slotIndex, distance.get()) }],
  }));
  const takeCoin = (): boolean => {
    const isAccepted = onTake(coin);
    if (isAccepted) setRefillCount(refillCount + 1);
    return isAccepted;
  };
  const handleDrop = ({ y }: Point): boolean => y > 0 && y < beltFrame.y && takeCoin();
  return (
    <Animated.View style={[getFrameStyle(slotFrame), slotStyle]}>
      <Draggable
        label={`Add a ${DENOMINATION_NAMES[coin]}`}
        frame={slotFrame}
        onTap={takeCoin}
        onDrop={handleDrop}
      >
        <AnimatedView key={refillCount} style={styles.coin} animation={refillCount > 0 ? 'popIn' : null}>
          <MoneyPiece denomination={coin} quarterDiameter={64} isValueShown={isValueShown} />
        </AnimatedView>
      </Draggable>
    </Animated.View>
  );
}

interface BeltProps extends Pick<BeltCoinProps, 'isValueShown' | 'onTake'> {
  coins: Denomination[];
  level: number;
}

/** A looping conveyor of coins. It stops under a finger, so that a held coin does not drift away. */
export function Belt({ coins, level, isValueShown, onTake }: BeltProps): ReactNode {
  const frame = getBeltFrame(useSceneLayout().sceneHeight);
  const { phase, isPaused, timeScale } = useSceneState();
  const isMotionReduced = useReducedMotion();
  const [isHeld, setIsHeld] = useState(false);
  const elapsedMs = useGameClock(phase === 'asking' && !isPaused && !isHeld && !isMotionReduced);
  const speed = getBeltSpeed(level, timeScale);
  const distance = useDerivedValue(() => elapsedMs.get() * speed);
  const treadStyle = useAnimatedStyle(() => ({ transform: [{ translateX: distance.get() % TREAD_PERIOD }] }));
  return (
    <View
      style={getFrameStyle(frame)}
      onTouchStart={() => setIsHeld(true)}
      onTouchEnd={() => setIsHeld(false)}
      onTouchCancel={() => setIsHeld(false)}
    >
      <Animated.View style={[styles.tread, treadStyle]}>
        <Picture source={tread} contentFit="fill" style={StyleSheet.absoluteFill} />
      </Animated.View>
      {coins.map((coin, slotIndex) => (
        <BeltCoin
          key={slotIndex}
          coin={coin}
          slotIndex={slotIndex}
          distance={distance}
          isValueShown={isValueShown}
          onTake={onTake}
        />
      ))}
      {[HOOD_OVERLAP - HOOD.width, SCENE_WIDTH - HOOD_OVERLAP].map((x) => (
        <Picture key={x} source={hood} contentFit="fill" style={getFrameStyle({ x, ...HOOD })} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // A refill remounts the coin. If it were the touch target, the belt would never get onTouchEnd.
  coin: { pointerEvents: 'none' },
  tread: { position: 'absolute', top: 0, bottom: 0, left: -TREAD_PERIOD, right: 0, pointerEvents: 'none' },
});
