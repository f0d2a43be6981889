import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { bench, largeFerry, smallFerry } from '../../assets/art/duck-ferry';
import { Picture } from '../../components/Picture';
import { getElement } from '../../engine/arrays';
import { formatCount } from '../../engine/words';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { createCenteredFrame, type Frame } from '../kit/geometry';
import { useSceneState } from '../kit/SceneContext';
import { SceneText } from '../kit/SceneText';
import { Tween } from '../kit/Tween';
import type { Item } from '../types';
import type { Flock } from './boarding';
import { Captain } from './Captain';
import { Duck } from './Duck';
import { FERRY_SIZE, getBenchSeatPose, getDeckPlan, listBenchPivots } from './ferryLayout';
import { getBankPose, type RiverLayout } from './layout';
import { SMALL_CAPACITY, type OddEvenData, type OddEvenMove } from './model';

const BENCH_TILT_DEGREES = -20;

interface FerryProps {
  river: RiverLayout;
  flock: Flock;
  item: Item<OddEvenData, OddEvenMove>;
  /** A dismissed ferry is not described to screen readers. */
  isDismissed?: boolean;
}

export function getFerryFrame({ farShoreY }: RiverLayout): Frame {
  return { x: 4, y: farShoreY + 26, ...FERRY_SIZE };
}

/** The ferry and its passengers. Each bench is a seesaw, so a duck without a partner tips it over. */
export function Ferry({ river, flock, item, isDismissed }: FerryProps): ReactNode {
  const { phase } = useSceneState();
  const { capacity, boardedDucks } = flock;
  const frame = getFerryFrame(river);
  const plan = getDeckPlan(capacity);
  const pivots = listBenchPivots(plan);
  const pairCount = Math.floor(boardedDucks.length / 2);
  const hasUnpairedDuck = boardedDucks.length % 2 === 1;
  const showsTotals = !isDismissed && (phase !== 'asking' || item.level === 1);
  const label = `Ferry: ${formatCount(pairCount, 'pair')}${hasUnpairedDuck ? ' and 1 duck alone' : ''}`;
  return (
    <Box frame={frame} label={isDismissed ? undefined : label}>
      <Picture
        source={capacity === SMALL_CAPACITY ? smallFerry : largeFerry}
        style={StyleSheet.absoluteFill}
      />
      <Captain x={frame.width / 2} y={getElement(plan.decks, 0).floorY} />
      {pivots.map((pivot, benchIndex) => (
        <Tween
          key={benchIndex}
          frame={createCenteredFrame(pivot, plan.benchWidth * 0.92, plan.benchWidth / 10)}
          rotation={hasUnpairedDuck && benchIndex === pairCount ? BENCH_TILT_DEGREES : 0}
          delayMs={150}
          easing="overshoot"
        >
          <Picture source={bench} contentFit="fill" style={StyleSheet.absoluteFill} />
        </Tween>
      ))}
      {boardedDucks.map((duckIndex, seatIndex) => {
        const pose = getBenchSeatPose(plan, seatIndex);
        const bankPose = getBankPose(river, capacity, duckIndex);
        const isUnpaired = seatIndex === 2 * pairCount;
        return (
          <Duck
            key={duckIndex}
            origin={{ x: bankPose.x - frame.x, y: bankPose.y - frame.y }}
            {...pose}
            {...(isUnpaired && {
              x: pose.x - pose.size * 0.1,
              y: pose.y + pose.size * 0.08,
              size: pose.size * 1.2,
              rotation: BENCH_TILT_DEGREES,
              mood: phase === 'right' ? 'celebrating' : 'startled',
            })}
          />
        );
      })}
      {pivots.slice(0, showsTotals ? pairCount : 0).map(({ x, y }, benchIndex) => (
        <Box key={benchIndex} frame={createCenteredFrame({ x, y: y + 4 }, 28, 20)} style={styles.badge}>
          <SceneText size={15}>{2 * (benchIndex + 1)}</SceneText>
        </Box>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: palette.ink,
    backgroundColor: palette.white,
  },
});
