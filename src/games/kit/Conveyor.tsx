import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  type DerivedValue,
} from 'react-native-reanimated';
import { Picture } from '../../components/Picture';
import { Draggable, type DraggableProps } from './Draggable';
import { getFrameStyle, type Frame } from './geometry';
import { useSceneState } from './SceneContext';
import { useGameClock } from './useGameClock';

export type ConveyorPiece = Omit<DraggableProps, 'frame' | 'onHoldChange'>;

interface ConveyorProps {
  frame: Frame;
  /** One per slot. Null leaves the slot empty. */
  pieces: (ConveyorPiece | null)[];
  slotSize: { width: number; height: number };
  /** Must be a worklet, because it runs on the UI thread. */
  getSlotLeft(slotIndex: number, distance: number): number;
  unitsPerMs: number;
  /** The belt's image, whose pattern repeats every `period` units. */
  tread: { source: number; period: number };
  isStopped?: boolean;
  /** A change returns the slots to their initial positions. */
  resetKey?: unknown;
  /** Drawn over the pieces, in the conveyor's coordinates. */
  children: ReactNode;
}

interface SlotProps extends Pick<ConveyorProps, 'getSlotLeft' | 'children'> {
  slotIndex: number;
  frame: Frame;
  distance: DerivedValue<number>;
}

function Slot({ slotIndex, frame, distance, getSlotLeft, children }: SlotProps): ReactNode {
  const motionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getSlotLeft(slotIndex, distance.get()) }],
  }));
  return <Animated.View style={[getFrameStyle(frame), motionStyle]}>{children}</Animated.View>;
}

/** Carries draggable pieces around a loop. It stops while a piece is held, so that the piece does not drift. */
export function Conveyor({
  frame,
  pieces,
  slotSize,
  getSlotLeft,
  unitsPerMs,
  tread: { source, period },
  isStopped = false,
  resetKey,
  children,
}: ConveyorProps): ReactNode {
  const { phase, isPaused } = useSceneState();
  const isMotionReduced = useReducedMotion();
  // Set by the gesture, because onTouchEnd does not bubble from a piece that its drop has unmounted.
  const [heldIndex, setHeldIndex] = useState<number | null>(null);
  const isHeld = heldIndex !== null && pieces[heldIndex] !== null;
  const isRunning = phase === 'asking' && !isPaused && !isMotionReduced && !isStopped && !isHeld;
  const elapsedMs = useGameClock(isRunning, resetKey);
  const distance = useDerivedValue(() => elapsedMs.get() * unitsPerMs);
  const treadStyle = useAnimatedStyle(() => ({ transform: [{ translateX: distance.get() % period }] }));
  const treadFrame = { x: -period, y: 0, width: frame.width + period, height: frame.height };
  const slotFrame = { x: 0, y: 0, ...slotSize };
  return (
    <View style={[styles.conveyor, getFrameStyle(frame)]}>
      <Animated.View style={[getFrameStyle(treadFrame), treadStyle]}>
        <Picture source={source} contentFit="fill" style={StyleSheet.absoluteFill} />
      </Animated.View>
      {pieces.map((piece, index) => (
        <Slot key={index} slotIndex={index} frame={slotFrame} distance={distance} getSlotLeft={getSlotLeft}>
          {piece && (
            <Draggable
              {...piece}
              frame={slotFrame}
              onHoldChange={(isPieceHeld) => setHeldIndex(isPieceHeld ? index : null)}
            />
          )}
        </Slot>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ conveyor: { zIndex: 3 } });
