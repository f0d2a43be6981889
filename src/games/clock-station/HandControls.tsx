import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { DragArea } from '../kit/DragArea';
import { getCenter, type Frame, type Point } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { SceneButton } from '../kit/SceneButton';
import { SceneText } from '../kit/SceneText';
import { useSceneLayout } from '../kit/Stage';
import {
  DIAL_SIZE,
  getDialPoint,
  getHandAngle,
  getOffsetAngle,
  HANDS,
  HUB_RADIUS,
  pressDial,
  turnHand,
  type Hand,
} from './dial';
import { getClockFrame, getConsoleFrame } from './layout';

const STEPPER_HEIGHT = 54;
const BUTTON_WIDTH = 62;
const HAND_TITLES: Record<Hand, string> = { hour: 'Hour', minute: 'Minutes' };

interface HandStepperProps {
  hand: Hand;
  frame: Frame;
  onTurn(minutes: number): void;
}

function HandStepper({ hand, frame, onTurn }: HandStepperProps): ReactNode {
  const { length, width, color, stepMinutes } = HANDS[hand];
  const buttonProps = { variant: 'primary', isLabelHidden: true, soundEffect: null } as const;
  return (
    <>
      <Box frame={frame} style={styles.stepper}>
        <View
          style={[styles.handSample, { width: length * 0.8, height: width * 0.8, backgroundColor: color }]}
        />
        <SceneText font="heading" size={18} color={color}>
          {HAND_TITLES[hand]}
        </SceneText>
      </Box>
      <SceneButton
        {...buttonProps}
        label={`Turn the ${hand} hand back`}
        icon="arrow-undo"
        frame={{ ...frame, width: BUTTON_WIDTH }}
        onPress={() => onTurn(-stepMinutes)}
      />
      <SceneButton
        {...buttonProps}
        label={`Turn the ${hand} hand forward`}
        icon="arrow-redo"
        frame={{ ...frame, x: frame.x + frame.width - BUTTON_WIDTH, width: BUTTON_WIDTH }}
        onPress={() => onTurn(stepMinutes)}
      />
    </>
  );
}

/** Turns the hands: by dragging or tapping on the dial, or a step at a time from the console. */
export function HandControls({ time, onChange }: { time: number; onChange(time: number): void }): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const clockFrame = getClockFrame(sceneHeight);
  const consoleFrame = getConsoleFrame(sceneHeight);
  const dialScale = clockFrame.width / DIAL_SIZE;
  // Touch events can arrive faster than renders, so a drag keeps its own copy of the time.
  const dragRef = useRef<{ hand: Hand; time: number } | null>(null);

  const followTouch = (point: Point): void => {
    const center = getCenter(clockFrame);
    const offset = { x: (point.x - center.x) / dialScale, y: (point.y - center.y) / dialScale };
    if (Math.hypot(offset.x, offset.y) < HUB_RADIUS) return;
    const previous = dragRef.current;
    const next = previous
      ? { hand: previous.hand, time: turnHand(previous.hand, previous.time, getOffsetAngle(offset)) }
      : pressDial(time, offset);
    dragRef.current = next;
    if (next.time !== (previous?.time ?? time)) onChange(next.time);
  };
  const startDrag = (point: Point): void => {
    dragRef.current = null;
    followTouch(point);
  };
  const getGuidePoint = (turnAngle: number): Point => {
    const { x, y } = getDialPoint(getHandAngle('hour', time) + turnAngle, HANDS.hour.length);
    return { x: clockFrame.x + x * dialScale, y: clockFrame.y + y * dialScale };
  };

  return (
    <>
      <DragArea label="Turn the hands" frame={clockFrame} onPress={startDrag} onMove={followTouch} />
      {(['hour', 'minute'] as const).map((hand, index) => (
        <HandStepper
          key={hand}
          hand={hand}
          frame={{
            ...consoleFrame,
            y: consoleFrame.y + index * (consoleFrame.height - STEPPER_HEIGHT),
            height: STEPPER_HEIGHT,
          }}
          onTurn={(minutes) => onChange(time + minutes)}
        />
      ))}
      <GuideHand controlId="clock-station/hands" from={getGuidePoint(0)} to={getGuidePoint(75)} />
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: 3, paddingTop: 4, borderRadius: radii.large, backgroundColor: palette.cream },
  handSample: { borderRadius: radii.pill },
});
