import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { bell } from '../../assets/art/clock-station';
import { AnimatedView } from '../../components/AnimatedView';
import { Icon, type IconName } from '../../components/Icon';
import { Picture } from '../../components/Picture';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { createCenteredFrame, getFrameStyle } from '../kit/geometry';
import { useSceneState } from '../kit/SceneContext';
import { useSceneLayout } from '../kit/Stage';
import type { Phase } from '../types';
import { getRailTop } from './layout';

const POLE = { centerX: 341, width: 8, height: 200 };
const LAMP_SIZE = 32;
const LAMP_TRAVEL = 140;
const WAITING_LAMP = { icon: 'hourglass', color: palette.gold } as const;
const LAMPS: Partial<Record<Phase, { icon: IconName; color: string }>> = {
  right: { icon: 'checkmark-sharp', color: palette.right },
  wrong: { icon: 'close-sharp', color: palette.wrong },
};

/** The signal lamp climbs its pole with the item timer, and strikes the bell when time is up. */
export function Buzzer(): ReactNode {
  const { phase, timerProgress } = useSceneState();
  const poleTop = getRailTop(useSceneLayout().sceneHeight) - POLE.height;
  const lamp = LAMPS[phase] ?? WAITING_LAMP;
  const lampFrame = createCenteredFrame(
    { x: POLE.centerX, y: poleTop + LAMP_SIZE / 2 + LAMP_TRAVEL },
    LAMP_SIZE,
  );
  const climbStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -LAMP_TRAVEL * (timerProgress?.get() ?? 0) }],
  }));
  return (
    <>
      <Box
        frame={{
          x: POLE.centerX - POLE.width / 2,
          y: poleTop - 8,
          width: POLE.width,
          height: POLE.height - 8,
        }}
        style={styles.pole}
      />
      <Box frame={createCenteredFrame({ x: POLE.centerX, y: poleTop - 16 }, 38)}>
        <AnimatedView animation={phase === 'timed-out' ? 'jump' : null}>
          <Picture source={bell} size={38} />
        </AnimatedView>
      </Box>
      <Animated.View
        style={[styles.lamp, getFrameStyle(lampFrame), { backgroundColor: lamp.color }, climbStyle]}
      >
        <Icon name={lamp.icon} color={palette.ink} size={18} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  pole: {
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: palette.ink,
    backgroundColor: palette.white,
  },
  lamp: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: palette.ink,
    pointerEvents: 'none',
  },
});
