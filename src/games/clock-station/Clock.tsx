import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { dial } from '../../assets/art/clock-station';
import { Picture } from '../../components/Picture';
import { createRange } from '../../engine/arrays';
import { palette } from '../../styles/theme';
import { Box } from '../kit/Box';
import { createCenteredFrame, getCenter, getFrameStyle } from '../kit/geometry';
import { SceneText } from '../kit/SceneText';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import { DIAL_SIZE, getDialPoint, getHandAngle, HANDS, type Hand } from './dial';
import { getClockFrame } from './layout';
import { describeHourHand, formatMinute, getMinuteNumeral, MINUTES_PER_NUMERAL } from './time';

const HAND_FRAME = createCenteredFrame(getDialPoint(0, 0), 32, 200);
const MAX_BLADE_LENGTH = 72;
const LABEL_RINGS = {
  hour: { radius: 76, size: 23, color: palette.ink, formatLabel: getMinuteNumeral },
  minute: { radius: 109, size: 13, color: '#0A3573', formatLabel: formatMinute },
};

/** The twelve labels that `hand` reads: numerals on the face, or minutes on the rim. */
function LabelRing({ hand }: { hand: Hand }): ReactNode {
  const { radius, size, color, formatLabel } = LABEL_RINGS[hand];
  return createRange(12).map((index) => {
    const minute = index * MINUTES_PER_NUMERAL;
    const center = getDialPoint(getHandAngle('minute', minute), radius);
    return (
      <SceneText
        key={index}
        size={size}
        color={color}
        style={getFrameStyle(createCenteredFrame(center, 36, size * 1.25))}
      >
        {formatLabel(minute)}
      </SceneText>
    );
  });
}

interface ClockHandProps {
  hand: Hand;
  time: number;
  isFocused: boolean;
  durationMs: number;
}

function ClockHand({ hand, time, isFocused, durationMs }: ClockHandProps): ReactNode {
  const { length, width, color } = HANDS[hand];
  // The blade ends inside the ring of numerals; only a needle crosses it, so that they stay legible.
  const bladeLength = Math.min(length, MAX_BLADE_LENGTH);
  const outline = `M-3 0L${-width / 2} ${-bladeLength * 0.6}L0 ${-bladeLength}V${-length}V${-bladeLength}L${width / 2} ${-bladeLength * 0.6}L3 0z`;
  return (
    <Tween frame={HAND_FRAME} rotation={getHandAngle(hand, time)} durationMs={durationMs} easing="decelerate">
      <Svg
        width={HAND_FRAME.width}
        height={HAND_FRAME.height}
        viewBox="-16 -100 32 200"
        strokeLinejoin="round"
      >
        {isFocused && <Path d={outline} stroke={palette.gold} strokeWidth={12} />}
        <Path d={outline} fill={color} stroke={color} strokeWidth={2.5} />
        <Circle r={6} fill={palette.gold} stroke={color} strokeWidth={4} />
      </Svg>
    </Tween>
  );
}

interface ClockProps {
  time: number;
  areMinutesShown: boolean;
  /** How long the hands take to reach a new time. */
  durationMs: number;
  focus?: string;
}

export function Clock({ time, areMinutesShown, durationMs, focus }: ClockProps): ReactNode {
  const frame = getClockFrame(useSceneLayout().sceneHeight);
  return (
    <Box
      frame={createCenteredFrame(getCenter(frame), DIAL_SIZE)}
      label={`Clock: short hand ${describeHourHand(time)}, long hand on ${getMinuteNumeral(time)}`}
      style={{ transform: [{ scale: frame.width / DIAL_SIZE }] }}
    >
      <Picture source={dial} style={StyleSheet.absoluteFill} />
      {areMinutesShown && <LabelRing hand="minute" />}
      <ClockHand hand="minute" time={time} isFocused={focus === 'minute'} durationMs={durationMs} />
      <ClockHand hand="hour" time={time} isFocused={focus === 'hour'} durationMs={durationMs} />
      <LabelRing hand="hour" />
    </Box>
  );
}
