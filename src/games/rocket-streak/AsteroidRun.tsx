import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { star } from '../../assets/art/common';
import { asteroidLeft, asteroidRight } from '../../assets/art/rocket-streak';
import { Picture } from '../../components/Picture';
import { palette, radii } from '../../styles/theme';
import { AnswerSign } from '../kit/AnswerSign';
import { Box } from '../kit/Box';
import { Burst } from '../kit/Burst';
import {
  createCenteredFrame,
  getCenter,
  getFrameStyle,
  MESSAGE_CLEARANCE,
  SCENE_WIDTH,
} from '../kit/geometry';
import { SceneKeypad } from '../kit/SceneKeypad';
import { SceneText } from '../kit/SceneText';
import { Tween } from '../kit/Tween';
import { useSoundEffect } from '../kit/useSoundEffect';
import type { RunProps } from './model';
import { Rocket } from './Rocket';
import { StarChart } from './StarChart';
import { RUSH_DURATION_MS, useApproachStyle } from './useApproach';

const CENTER_X = SCENE_WIDTH / 2;
const ASTEROID_BOUNDS = { x: 0, y: 0, width: 144, height: 100 };
const ASTEROID_FRAME = {
  ...ASTEROID_BOUNDS,
  x: CENTER_X - ASTEROID_BOUNDS.width / 2,
  y: MESSAGE_CLEARANCE - 12,
};
const ASTEROID_HALVES = [
  { source: asteroidLeft, direction: -1 },
  { source: asteroidRight, direction: 1 },
];

function Asteroid({ text, isBroken }: { text: string; isBroken: boolean }): ReactNode {
  return (
    <>
      <Tween frame={ASTEROID_BOUNDS} scale={isBroken ? 1 : 0.3} delayMs={RUSH_DURATION_MS} easing="overshoot">
        <Picture source={star} size={88} />
      </Tween>
      {ASTEROID_HALVES.map(({ source, direction }) => (
        <Tween
          key={direction}
          frame={{ ...ASTEROID_BOUNDS, x: isBroken ? direction * 70 : 0 }}
          rotation={isBroken ? direction * 28 : 0}
          delayMs={RUSH_DURATION_MS}
          easing="decelerate"
        >
          <Picture source={source} style={StyleSheet.absoluteFill} />
        </Tween>
      ))}
      <Box frame={ASTEROID_BOUNDS} style={isBroken && styles.hidden}>
        <SceneText size={32} color={palette.white}>
          {text}
        </SceneText>
      </Box>
      <Burst center={getCenter(ASTEROID_BOUNDS)} size={240} isActive={isBroken} delayMs={RUSH_DURATION_MS} />
    </>
  );
}

/** An asteroid closes in on the rocket, and the child keys in the product to fire at it. */
export function AsteroidRun({
  item,
  itemIndex,
  move,
  phase,
  noseY,
  streakCount,
  onChange,
  onCommit,
}: RunProps): ReactNode {
  const playEffect = useSoundEffect();
  const hasFired = phase === 'right' || phase === 'wrong';
  const approachStyle = useApproachStyle(
    noseY - ASTEROID_FRAME.y - ASTEROID_FRAME.height + 14,
    phase === 'wrong',
  );
  const shotY = hasFired ? getCenter(ASTEROID_FRAME).y : noseY + 50;

  const fireShot = (): void => {
    if (move.digits !== '') playEffect('smash');
    onCommit(move);
  };

  return (
    <>
      <Tween
        frame={createCenteredFrame({ x: CENTER_X, y: shotY }, 16, 64)}
        opacity={hasFired ? 0 : 1}
        durationMs={hasFired ? RUSH_DURATION_MS * 1.5 : 0}
        easing="accelerate"
        style={phase !== 'timed-out' && styles.shot}
      />
      <Animated.View key={itemIndex} style={[styles.asteroid, getFrameStyle(ASTEROID_FRAME), approachStyle]}>
        <Asteroid text={item.data.fact.join(' × ')} isBroken={phase === 'right'} />
      </Animated.View>
      <Rocket nose={{ x: CENTER_X, y: noseY }} streakCount={streakCount} />
      {item.hasSupport && (
        <StarChart frame={{ x: 8, y: noseY + 20, width: 120, height: 104 }} {...item.data.chart} />
      )}
      <AnswerSign
        frame={{ x: 238, y: noseY + 56, width: 114, height: 64 }}
        text={move.digits}
        fontSize={36}
      />
      <SceneKeypad
        value={move.digits}
        maxLength={3}
        onChange={(digits) => onChange({ digits })}
        onSubmit={fireShot}
      />
    </>
  );
}

const styles = StyleSheet.create({
  asteroid: { pointerEvents: 'none' },
  hidden: { opacity: 0 },
  shot: {
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: palette.gold,
    backgroundColor: palette.white,
  },
});
