import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { cloud } from '../../assets/art/sky-drop';
import { Icon } from '../../components/Icon';
import { Picture } from '../../components/Picture';
import { sumValues } from '../../engine/arrays';
import { formatCount } from '../../engine/words';
import { palette, radii } from '../../styles/theme';
import { AnswerSign } from '../kit/AnswerSign';
import { Box } from '../kit/Box';
import { getCenter, MESSAGE_CLEARANCE, SCENE_WIDTH, type Frame } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { SceneButton } from '../kit/SceneButton';
import { SceneKeypad } from '../kit/SceneKeypad';
import { ScenePet } from '../kit/ScenePet';
import { SceneText } from '../kit/SceneText';
import { useSceneLayout } from '../kit/Stage';
import { TapTarget } from '../kit/TapTarget';
import { Tween } from '../kit/Tween';
import type { SceneProps } from '../types';
import { HopArcs } from './HopArcs';
import { getLineY, getValueX } from './layout';
import { formatHop, getHopEnd, type SkyDropData, type SkyDropMove } from './model';

const HOP_SIZES = [-10, -1, 1, 10];
const MAX_HOP_COUNT = 60;
const HOP_DURATION_MS = 300;
const PET = { width: 52, height: 62 };

function HoppingPet({ x, lineY, hopCount }: { x: number; lineY: number; hopCount: number }): ReactNode {
  const offsetY = useSharedValue(0);
  useEffect(() => {
    const duration = HOP_DURATION_MS / 2;
    offsetY.set(
      withSequence(
        withTiming(-22, { duration, easing: Easing.out(Easing.quad) }),
        withTiming(0, { duration, easing: Easing.in(Easing.quad) }),
      ),
    );
  }, [offsetY, hopCount]);
  const hopStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  // The pet rides a pogo stick, so that it hides neither its tick nor the small arcs.
  return (
    <Tween
      frame={{ x: x - PET.width / 2, y: lineY - PET.height - 20, ...PET }}
      durationMs={HOP_DURATION_MS}
      easing="linear"
    >
      <Animated.View style={hopStyle}>
        <Box
          frame={{ x: PET.width / 2 - 2, y: PET.height - 6, width: 4, height: 26 }}
          style={styles.pogoStick}
        />
        <Box frame={{ x: 9, y: PET.height - 4, width: PET.width - 18, height: 5 }} style={styles.pogoStick} />
        <ScenePet width={PET.width} isStill />
      </Animated.View>
    </Tween>
  );
}

/** Returns the net number of hops of each size, as "2 big hops" and "3 small hops" on two lines. */
function formatHopTally(hops: number[]): string {
  const countHops = (size: number): number =>
    Math.abs(sumValues(hops.filter((hop) => Math.abs(hop) === size))) / size;
  return `${formatCount(countHops(10), 'big hop')}\n${formatCount(countHops(1), 'small hop')}`;
}

export function HoppingTask({
  item,
  move,
  focus,
  onChange,
  onCommit,
}: SceneProps<SkyDropData, SkyDropMove>): ReactNode {
  const lineY = getLineY(useSceneLayout().sceneHeight);
  const { line, origin, target } = item.data;
  const { hops } = move;
  const hopEnd = getHopEnd(origin, hops);
  const signTop = Math.max(MESSAGE_CLEARANCE, lineY - 270);
  const getCloudFrame = (index: number): Frame => ({
    x: 4 + index * 88,
    y: (2 * signTop + lineY) / 3 - 17,
    width: 88,
    height: 66,
  });
  const canHop = (size: number): boolean =>
    hops.length < MAX_HOP_COUNT && hopEnd + size >= line.min && hopEnd + size <= line.max;

  return (
    <>
      <HoppingPet x={getValueX(line, hopEnd)} lineY={lineY} hopCount={hops.length} />
      <HopArcs line={line} origin={origin} hops={hops} y={lineY} />
      <Box
        frame={{ x: 8, y: signTop + 2, width: 108, height: 48 }}
        label={`Hops: ${hops.map(formatHop).join(', ') || 'none'}`}
        style={styles.tally}
      >
        <SceneText size={14}>{formatHopTally(hops)}</SceneText>
      </Box>
      <AnswerSign frame={{ x: 124, y: signTop, width: 112, height: 52 }} text={move.digits} />
      <SceneButton
        label="Undo"
        icon="arrow-undo"
        variant="neutral"
        soundEffect="undo"
        disabled={hops.length === 0}
        frame={{ x: 244, y: signTop + 1, width: 108, height: 50 }}
        onPress={() => onChange({ ...move, hops: hops.slice(0, -1) })}
      />
      {HOP_SIZES.map((size, index) => (
        <TapTarget
          key={size}
          label={`Hop ${size > 0 ? 'forward' : 'back'} ${Math.abs(size)}`}
          frame={getCloudFrame(index)}
          soundEffect={Math.abs(size) === 10 ? 'whoosh' : 'pop'}
          disabled={!canHop(size)}
          style={[styles.cloud, !canHop(size) && styles.faded, focus === String(size) && styles.focused]}
          onPress={() => onChange({ ...move, hops: [...hops, size] })}
        >
          <Picture source={cloud} style={StyleSheet.absoluteFill} />
          {size < 0 && <Icon name="caret-back" color={palette.cyanEdge} size={16} />}
          <SceneText size={24}>{formatHop(size)}</SceneText>
          {size > 0 && <Icon name="caret-forward" color={palette.cyanEdge} size={16} />}
        </TapTarget>
      ))}
      <SceneKeypad
        value={move.digits}
        maxLength={3}
        onChange={(digits) => onChange({ ...move, digits })}
        onSubmit={() => onCommit(move)}
      />
      {item.hasSupport && hops.length === 0 && (
        <Box frame={{ x: 0, y: 0, width: SCENE_WIDTH, height: lineY }} style={styles.faded}>
          <HopArcs line={line} origin={origin} hops={[10 * Math.sign(target - origin)]} y={lineY} />
        </Box>
      )}
      <GuideHand controlId="sky-drop/hop" from={getCenter(getCloudFrame(2))} />
    </>
  );
}

const styles = StyleSheet.create({
  cloud: { flexDirection: 'row', paddingTop: 8, borderRadius: radii.large },
  faded: { opacity: 0.5 },
  focused: { backgroundColor: palette.gold },
  tally: { borderRadius: radii.medium, backgroundColor: palette.cream },
  pogoStick: { borderRadius: radii.pill, backgroundColor: '#5B35B5' },
});
