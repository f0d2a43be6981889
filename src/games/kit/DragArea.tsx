import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type TouchData } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { getFrameStyle, type Frame, type Point } from './geometry';
import { useSceneLayout } from './Stage';

interface DragAreaProps {
  label: string;
  frame: Frame;
  /** Set on the UI thread to the finger's position, and to null on release. Drive smooth motion from it. */
  pointer?: SharedValue<Point | null>;
  onPress?(point: Point): void;
  /** Called each time the finger has travelled `moveStep` units. Change state only when a snapped value changes. */
  onMove?(point: Point, start: Point): void;
  /** A tap is an `onPress` followed by an `onRelease` at the same point. */
  onRelease?(point: Point, start: Point): void;
  /** Called instead of `onRelease` when a second finger lands or the system takes the touch. */
  onCancel?(): void;
  /** Lets a screen reader step the value by +1 or −1. */
  onAdjust?(direction: 1 | -1): void;
  moveStep?: number;
  children?: ReactNode;
}

/** A surface for steering, sliding, swiping and holding. All points are in scene coordinates. */
export function DragArea({
  label,
  frame,
  pointer,
  onPress,
  onMove,
  onRelease,
  onCancel,
  onAdjust,
  moveStep = 4,
  children,
}: DragAreaProps): ReactNode {
  const { scale, originX, originY } = useSceneLayout();
  const activeTouch = useSharedValue<{ start: Point; lastReported: Point } | null>(null);

  // Stable callbacks keep a re-render from sending the gesture's worklets to the UI thread again.
  const handlePress = useLatestCallback((point: Point) => onPress?.(point));
  const handleMove = useLatestCallback((point: Point, start: Point) => onMove?.(point, start));
  const handleRelease = useLatestCallback((point: Point, start: Point) => onRelease?.(point, start));
  const handleCancel = useLatestCallback(() => onCancel?.());

  const convertToScenePoint = (touch: TouchData): Point => {
    'worklet';
    return { x: (touch.absoluteX - originX) / scale, y: (touch.absoluteY - originY) / scale };
  };
  const cancelTouch = (): void => {
    'worklet';
    if (activeTouch.get()) scheduleOnRN(handleCancel);
    activeTouch.set(null);
    pointer?.set(null);
  };

  // Unlike Pan, Manual reports the first touch and always reports a release before it finalizes.
  const gesture = Gesture.Manual()
    .onTouchesDown(({ numberOfTouches, allTouches: [touch] }) => {
      'worklet';
      if (numberOfTouches > 1 || !touch) {
        cancelTouch();
        return;
      }
      const point = convertToScenePoint(touch);
      activeTouch.set({ start: point, lastReported: point });
      pointer?.set(point);
      scheduleOnRN(handlePress, point);
    })
    .onTouchesMove(({ changedTouches: [touch] }) => {
      'worklet';
      const active = activeTouch.get();
      if (!active || !touch) return;
      const point = convertToScenePoint(touch);
      pointer?.set(point);
      if (Math.hypot(point.x - active.lastReported.x, point.y - active.lastReported.y) < moveStep) return;
      activeTouch.set({ start: active.start, lastReported: point });
      scheduleOnRN(handleMove, point, active.start);
    })
    .onTouchesUp(({ changedTouches: [touch] }, stateManager) => {
      'worklet';
      const active = activeTouch.get();
      if (active && touch) scheduleOnRN(handleRelease, convertToScenePoint(touch), active.start);
      activeTouch.set(null);
      pointer?.set(null);
      stateManager.end();
    })
    .onTouchesCancelled(cancelTouch);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={onAdjust && ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => onAdjust?.(nativeEvent.actionName === 'stepUp' ? 1 : -1)}
        style={[styles.area, getFrameStyle(frame)]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const ADJUST_ACTIONS = [
  { name: 'stepUp', label: 'More' },
  { name: 'stepDown', label: 'Less' },
];

const styles = StyleSheet.create({ area: { pointerEvents: 'box-only' } });
