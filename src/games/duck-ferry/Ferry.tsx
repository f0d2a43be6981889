import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { bench, largeFerry, smallFerry } from '../../assets/art/duck-ferry';
import { Picture } from '../../components/Picture';
import { getElement } from '../../engine/arrays';
import { formatCount } from '../../engine/words';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { createCenteredFrame, type Frame, type Point } from '../kit/geometry';
import { useSceneState } from '../kit/SceneContext';
import { SceneText } from '../kit/SceneText';
import { Tween } from '../kit/Tween';
import type { Item } from '../types';
import type { Flock } from './boarding';
import { Captain } from './Captain';
import { Duck, type DuckMood } from './Duck';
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

function Bench({ x, y, width, isTilted }: Point & { width: number; isTilted: boolean }): ReactNode {
  return (
    <Tween
      frame={createCenteredFrame({ x, y }, width * 0.92, width / 10)}
      rotation={isTilted ? BENCH_TILT_DEGREES : 0}
      delayMs={150}
      easing="overshoot"
    >
      <Picture source={bench} contentFit="fill" style={StyleSheet.absoluteFill} />
    </Tween>
  );
}

interface PassengerProps {
  river: RiverLayout;
  capacity: number;
  duckIndex: number;
  seatIndex: number;
  /** Set only for the duck that has no partner. */
  unpairedMood?: DuckMood;
}

function Passenger({ river, capacity, duckIndex, seatIndex, unpairedMood }: PassengerProps): ReactNode {
  const ferryFrame = getFerryFrame(river);
  const pose = getBenchSeatPose(getDeckPlan(capacity), seatIndex);
  const bankPose = getBankPose(river, capacity, duckIndex);
  return (
    <Duck
      origin={{ x: bankPose.x - ferryFrame.x, y: bankPose.y - ferryFrame.y }}
      {...pose}
      {...(unpairedMood && {
        x: pose.x - pose.size * 0.1,
        y: pose.y + pose.size * 0.08,
        size: pose.size * 1.2,
        rotation: BENCH_TILT_DEGREES,
        mood: unpairedMood,
      })}
    />
  );
}

function RunningTotal({ x, y, total }: Point & { total: number }): ReactNode {
  return (
    <Box frame={createCenteredFrame({ x, y: y + 4 }, 28, 21)} style={styles.badge}>
      <SceneText size={15}>{total}</SceneText>
    </Box>
  );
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
  const unpairedMood = phase === 'right' ? 'celebrating' : 'startled';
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
        <Bench
          key={benchIndex}
          {...pivot}
          width={plan.benchWidth}
          isTilted={hasUnpairedDuck && benchIndex === pairCount}
        />
      ))}
      {boardedDucks.map((duckIndex, seatIndex) => (
        <Passenger
          key={duckIndex}
          river={river}
          capacity={capacity}
          duckIndex={duckIndex}
          seatIndex={seatIndex}
          unpairedMood={seatIndex === 2 * pairCount ? unpairedMood : undefined}
        />
      ))}
      {pivots.slice(0, showsTotals ? pairCount : 0).map((pivot, benchIndex) => (
        <RunningTotal key={benchIndex} {...pivot} total={2 * (benchIndex + 1)} />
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
