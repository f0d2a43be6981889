import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { PRESSED_SCALE, usePressHandler, type ControlProps } from '../../components/Touchable';
import { getButtonAccessibility } from './buttonAccessibility';

/** Gesture Handler's default of 500 ms would reject a slow child's press. */
const MAX_PRESS_DURATION_MS = 60_000;
/** A finger may slide this far, in dp, even off the control's edge. */
const MAX_SLIDE_DISTANCE = 48;

export type SceneTouchableProps = ControlProps & Pick<ViewProps, 'role' | 'aria-checked'>;

/** A Touchable for scenes. It squashes on the UI thread, so a press costs no render and never waits for one. */
export function SceneTouchable({
  label,
  onPress,
  soundEffect,
  disabled = false,
  style,
  ...props
}: SceneTouchableProps): ReactNode {
  const handlePress = usePressHandler(onPress, soundEffect);
  const isPressed = useSharedValue(false);

  const gesture = Gesture.Tap()
    .enabled(!disabled)
    .maxDuration(MAX_PRESS_DURATION_MS)
    .maxDistance(MAX_SLIDE_DISTANCE)
    .shouldCancelWhenOutside(false)
    .onBegin(() => {
      'worklet';
      isPressed.set(true);
    })
    .onFinalize((_event, isSuccess) => {
      'worklet';
      isPressed.set(false);
      if (isSuccess) scheduleOnRN(handlePress);
    });

  const pressStyle = useAnimatedStyle(() => ({
    transform: [
      { scaleX: isPressed.get() ? PRESSED_SCALE.x : 1 },
      { scaleY: isPressed.get() ? PRESSED_SCALE.y : 1 },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        {...getButtonAccessibility(label, disabled, handlePress)}
        style={[style, pressStyle]}
        {...props}
      />
    </GestureDetector>
  );
}
