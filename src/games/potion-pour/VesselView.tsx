import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { bubbles } from '../../assets/art/potion-pour';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { formatCount } from '../../engine/words';
import { palette } from '../../styles/theme';
import { Box } from '../kit/Box';
import type { Frame } from '../kit/geometry';
import { SceneSvg } from '../kit/SceneSvg';
import { SceneText } from '../kit/SceneText';
import { Tween } from '../kit/Tween';
import { DRAIN_DELAY_MS, DRAIN_MS, getLevelOffset, listMarkAmounts } from './layout';
import { locateAmount, type CapacityData, type Vessel } from './model';
import { GLASS_COLOR, GLASS_FILL } from './potionColors';

/** Glass above the level of `capacity`. */
const HEADROOM = { jug: 16, 'plain-jug': 16, jar: 5 };
/** Room around the liquid for the rim, spout and handle. */
const GLASS_MARGIN = 26;

function describeVessel(vessel: Vessel, amount: number, unit: CapacityData['unit']): string {
  const { shape, capacity, step, labelInterval } = vessel;
  if (shape === 'plain-jug')
    return `Jug for ${formatCount(capacity, unit)}, about ${Math.round((10 * amount) / capacity) * 10} percent full`;
  const { label, spaceCount } = locateAmount(vessel, amount);
  return `Jug with ${labelInterval / step} spaces for every ${formatCount(labelInterval, unit)}. The potion is ${formatCount(spaceCount, 'space')} above ${label}.`;
}

function Glass({
  shape,
  frame: { x, y, width, height },
}: {
  shape: Vessel['shape'];
  frame: Frame;
}): ReactNode {
  const rimY = -HEADROOM[shape];
  const spout = shape === 'jar' ? `M-2 ${rimY}` : `M-11 ${rimY}l9 13`;
  const size = { width: width + 2 * GLASS_MARGIN, height: height + 2 * GLASS_MARGIN };
  return (
    <Box frame={{ x: x - GLASS_MARGIN, y: y - GLASS_MARGIN, ...size }}>
      <SceneSvg {...size} viewBox={`${-GLASS_MARGIN} ${-GLASS_MARGIN} ${size.width} ${size.height}`}>
        {shape !== 'jar' && (
          <Path
            d={`M${width} 16q20 0 20 22v${height * 0.3}q0 26-20 30`}
            fill="none"
            stroke={GLASS_COLOR}
            strokeWidth={9}
          />
        )}
        <Path
          d={`${spout}V${height + 2}H${width + 2}V${rimY}z`}
          fill={GLASS_FILL}
          stroke={GLASS_COLOR}
          strokeWidth={4}
          strokeLinejoin="round"
        />
        <Path
          d={`M-2 ${height + 4}H${width + 2}M-6 ${rimY - 1}H${width + 5}`}
          stroke={GLASS_COLOR}
          strokeWidth={8}
          strokeLinecap="round"
        />
      </SceneSvg>
    </Box>
  );
}

interface VesselViewProps {
  vessel: Vessel;
  unit: CapacityData['unit'];
  frame: Frame;
  amount: number;
  color: string;
  /** The level falls slowly, as an answer plays out. */
  isDraining: boolean;
  /** `support` also numbers the first mark, or halfway on a plain jug. */
  numbering: 'standard' | 'support' | 'all';
}

export function VesselView({
  vessel,
  unit,
  frame,
  amount,
  color,
  isDraining,
  numbering,
}: VesselViewProps): ReactNode {
  const { width, height } = frame;
  const halfwayMarks = vessel.shape === 'plain-jug' && numbering !== 'standard' ? [vessel.capacity / 2] : [];
  const marks = [...halfwayMarks, ...listMarkAmounts(vessel)].map((value, index) => {
    const isMajor = value % vessel.labelInterval === 0;
    const isNumbered = isMajor || numbering === 'all' || (numbering === 'support' && index === 0);
    return { value, isMajor, isNumbered, y: getLevelOffset(vessel, frame, value) };
  });
  return (
    <>
      <Glass shape={vessel.shape} frame={frame} />
      <Box
        frame={frame}
        label={vessel.shape === 'jar' ? undefined : describeVessel(vessel, amount, unit)}
        style={styles.clip}
      >
        <Tween
          frame={{ x: 0, y: getLevelOffset(vessel, frame, amount), width, height }}
          durationMs={isDraining ? DRAIN_MS : 320}
          delayMs={isDraining ? DRAIN_DELAY_MS : 0}
          easing="decelerate"
          style={[styles.liquid, { backgroundColor: color }]}
        >
          <AnimatedView animation="bob">
            <Picture source={bubbles} style={styles.bubbles} />
          </AnimatedView>
        </Tween>
        <View style={styles.shine} />
      </Box>
      <Box frame={{ ...frame, y: frame.y - 2 }}>
        <SceneSvg width={width} height={height}>
          <Path
            d={marks.map(({ y, isMajor }) => `M0 ${y + 2}h${isMajor ? 26 : 18}`).join('')}
            stroke={palette.ink}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        </SceneSvg>
      </Box>
      {marks
        .filter(({ isNumbered }) => isNumbered)
        .map(({ value, y, isMajor }) => (
          <Box
            key={value}
            frame={{ x: frame.x + 29, y: frame.y + y - 13, width, height: 24 }}
            style={styles.number}
          >
            <SceneText size={isMajor ? 17 : 13} style={isMajor && numbering !== 'all' && styles.plate}>
              {value}
            </SceneText>
          </Box>
        ))}
      {vessel.shape !== 'jar' && (
        <Box frame={{ x: frame.x + width - 44, y: frame.y + height - 20, width: 44, height: 20 }}>
          <SceneText font="heading" size={14}>{`${unit}s`}</SceneText>
        </Box>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  liquid: {
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
    borderTopWidth: 2,
    borderColor: 'rgba(31, 41, 55, 0.35)',
  },
  bubbles: { width: 60, height: 180, marginTop: 10 },
  shine: {
    position: 'absolute',
    top: 8,
    bottom: 24,
    right: 6,
    width: 6,
    borderRadius: 3,
    backgroundColor: 'rgba(255, 255, 255, 0.6)',
  },
  plate: { paddingHorizontal: 3, borderRadius: 6, backgroundColor: GLASS_FILL },
  number: { alignItems: 'flex-start' },
});
