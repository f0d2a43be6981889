import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { drum } from '../../assets/art/clock-station';
import { Picture } from '../../components/Picture';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { DragArea } from '../kit/DragArea';
import { getCenter, type Frame, type Point } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { SceneButton } from '../kit/SceneButton';
import { SceneText } from '../kit/SceneText';
import { useSceneLayout } from '../kit/Stage';
import { HANDS, stepMinuteWithinHour, type Hand } from './dial';
import { getConsoleFrame } from './layout';
import { formatMinute, MINUTES_PER_HOUR, readTime, type Period } from './time';

/** Finger travel that rolls a wheel by one step. */
const STEP_DISTANCE = 24;
const COLON_WIDTH = 16;
const PERIOD_BUTTON = { width: 62, height: 55, gap: 4 };
const PERIODS: Period[] = ['a.m.', 'p.m.'];

interface WheelProps {
  hand: Hand;
  frame: Frame;
  time: number;
  isFocused: boolean;
  onChange(time: number): void;
}

/** Swipe up or down to roll it, or tap its upper or lower half for one step. The wheels do not carry. */
function Wheel({ hand, frame, time, isFocused, onChange }: WheelProps): ReactNode {
  const swipeRef = useRef({ startTime: time, stepCount: 0, hasRolled: false });
  const { hour, minute } = readTime(time);
  const digits = hand === 'hour' ? String(hour) : formatMinute(minute);
  const stepTime = (startTime: number, stepCount: number): void =>
    onChange(
      hand === 'hour' ? startTime + stepCount * MINUTES_PER_HOUR : stepMinuteWithinHour(startTime, stepCount),
    );
  const handlePress = (): void => {
    swipeRef.current = { startTime: time, stepCount: 0, hasRolled: false };
  };
  const handleMove = (point: Point, start: Point): void => {
    const stepCount = Math.round((start.y - point.y) / STEP_DISTANCE);
    if (stepCount === swipeRef.current.stepCount) return;
    swipeRef.current = { ...swipeRef.current, stepCount, hasRolled: true };
    stepTime(swipeRef.current.startTime, stepCount);
  };
  const handleRelease = (point: Point): void => {
    if (!swipeRef.current.hasRolled) stepTime(time, point.y < getCenter(frame).y ? 1 : -1);
  };
  return (
    <DragArea
      label={`Board ${hand}: ${digits}`}
      frame={frame}
      onPress={handlePress}
      onMove={handleMove}
      onRelease={handleRelease}
      onAdjust={(direction) => stepTime(time, direction)}
    >
      <View style={[styles.wheel, isFocused && styles.focused]}>
        <Picture source={drum} contentFit="fill" style={StyleSheet.absoluteFill} />
        <SceneText size={42} color={HANDS[hand].color}>
          {digits}
        </SceneText>
      </View>
    </DragArea>
  );
}

interface DigitalBoardProps {
  time: number;
  period: Period | null;
  hasPeriodButtons: boolean;
  focus?: string;
  onChangeTime(time: number): void;
  onChangePeriod(period: Period): void;
}

/** The departure board: a wheel for the hour, a wheel for the minutes, and optionally a.m. and p.m. */
export function DigitalBoard({
  time,
  period,
  hasPeriodButtons,
  focus,
  onChangeTime,
  onChangePeriod,
}: DigitalBoardProps): ReactNode {
  const frame = getConsoleFrame(useSceneLayout().sceneHeight);
  const { gap, ...buttonSize } = PERIOD_BUTTON;
  const wheelWidth = (frame.width - COLON_WIDTH - (hasPeriodButtons ? buttonSize.width + gap : 0)) / 2;
  const hourFrame = { ...frame, width: wheelWidth };
  const minuteFrame = { ...hourFrame, x: frame.x + wheelWidth + COLON_WIDTH };
  const guideX = getCenter(hourFrame).x;
  return (
    <>
      <Wheel hand="hour" frame={hourFrame} time={time} isFocused={focus === 'hour'} onChange={onChangeTime} />
      <Box frame={{ ...frame, x: frame.x + wheelWidth, width: COLON_WIDTH }}>
        <SceneText aria-hidden size={36} color={palette.cream}>
          :
        </SceneText>
      </Box>
      <Wheel
        hand="minute"
        frame={minuteFrame}
        time={time}
        isFocused={focus === 'minute'}
        onChange={onChangeTime}
      />
      {hasPeriodButtons &&
        PERIODS.map((option, index) => (
          <SceneButton
            key={option}
            label={option}
            isLabelHidden
            role="radio"
            aria-checked={option === period}
            variant={option === period ? 'primary' : 'neutral'}
            soundEffect="pop"
            frame={{
              x: frame.x + frame.width - buttonSize.width,
              y: frame.y + index * (buttonSize.height + gap),
              ...buttonSize,
            }}
            style={option === period && [styles.selectedPeriod, focus === 'period' && styles.focused]}
            onPress={() => onChangePeriod(option)}
          >
            <SceneText size={20}>{option}</SceneText>
          </SceneButton>
        ))}
      <GuideHand
        controlId="clock-station/wheel"
        from={{ x: guideX, y: frame.y + 70 }}
        to={{ x: guideX, y: frame.y }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  wheel: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.medium },
  focused: { boxShadow: `0 0 0 4px ${palette.white}` },
  selectedPeriod: { borderWidth: 4, borderColor: palette.gold },
});
