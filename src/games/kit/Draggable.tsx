import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { getButtonAccessibility } from './buttonAccessibility';
import { getFrameStyle, type Frame, type Point } from './geometry';
import { useSceneLayout } from './Stage';

/** A touch that ends within this many scene units of its start is a tap. */
const TAP_DISTANCE = 12;
const RETURN_SPRING = { duration: 300, dampingRatio: 0.7 };

export interface DraggableProps {
  label: string;
  frame: Frame;
  /** The tap alternative to the drag. Screen readers activate it too. */
  onTap(): void;
  /** Receives the release point in scene coordinates. Return false to spring back to `frame`. */
  onDrop(point: Point): boolean;
  /** Called with true when a finger lands, and with false when the touch ends or is cancelled. */
  onHoldChange?(isHeld: boolean): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A piece that follows one finger on the UI thread. A second finger cancels the drag. */
export function Draggable({
  label,
  frame,
  onTap,
  onDrop,
  onHoldChange,
  disabled = false,
  style,
  children,
}: DraggableProps): ReactNode {
  const { scale, originX, originY } = useSceneLayout();
  const touchStart = useSharedValue<Point | null>(null);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  // Stable callbacks keep a re-render from sending the gesture's worklets to the UI thread again.
  const startHold = useLatestCallback(() => onHoldChange?.(true));
  const handleTap = useLatestCallback(onTap);
  const finishDrag = useLatestCallback((point: Point | null): void => {
    onHoldChange?.(false);
    const isAccepted = point !== null && onDrop(point);
    offsetX.set(isAccepted ? 0 : withSpring(0, RETURN_SPRING));
    offsetY.set(isAccepted ? 0 : withSpring(0, RETURN_SPRING));
  });

  // Unlike Pan, Manual reports the first touch and always reports a release before it finalizes.
  const gesture = Gesture.Manual()
    .enabled(!disabled)
    .onTouchesDown(({ numberOfTouches, allTouches: [touch] }) => {
      'worklet';
      touchStart.set(numberOfTouches === 1 && touch ? { x: touch.absoluteX, y: touch.absoluteY } : null);
      if (numberOfTouches > 1) scheduleOnRN(finishDrag, null);
      else scheduleOnRN(startHold);
    })
    .onTouchesMove(({ changedTouches: [touch] }) => {
      'worklet';
      const start = touchStart.get();
      if (!start || !touch) return;
      offsetX.set((touch.absoluteX - start.x) / scale);
      offsetY.set((touch.absoluteY - start.y) / scale);
    })
    .onTouchesUp(({ changedTouches: [touch] }, stateManager) => {
      'worklet';
      const start = touchStart.get();
      touchStart.set(null);
      stateManager.end();
      if (!start || !touch) return;
      const isTap = Math.hypot(touch.absoluteX - start.x, touch.absoluteY - start.y) / scale < TAP_DISTANCE;
      const point = { x: (touch.absoluteX - originX) / scale, y: (touch.absoluteY - originY) / scale };
      scheduleOnRN(finishDrag, isTap ? null : point);
      if (isTap) scheduleOnRN(handleTap);
    })
    .onTouchesCancelled(() => {
      'worklet';
      if (touchStart.get()) scheduleOnRN(finishDrag, null);
      touchStart.set(null);
    });

  const dragStyle = useAnimatedStyle(() => ({
    zIndex: touchStart.get() ? 100 : 1,
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: touchStart.get() ? 1.15 : 1 },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        {...getButtonAccessibility(label, disabled, handleTap)}
        style={[styles.piece, getFrameStyle(frame), style, dragStyle]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  piece: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-only' },
});
