import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { boat } from '../../assets/art/duck-ferry';
import { Picture } from '../../components/Picture';
import { createRange } from '../../engine/arrays';
import { formatCount } from '../../engine/words';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { createCenteredFrame, getFrameStyle } from '../kit/geometry';
import { useSceneState } from '../kit/SceneContext';
import { SceneText } from '../kit/SceneText';
import type { Item } from '../types';
import type { Flock } from './boarding';
import { Duck } from './Duck';
import { getBoatFrame, getBoatSeatPose, getPondPose, type HarborLayout } from './layout';
import type { OddEvenData, OddEvenMove } from './model';

interface FleetProps {
  harbor: HarborLayout;
  flock: Flock;
  item: Item<OddEvenData, OddEvenMove>;
}

/** Two-seat boats and a flock, whose ducks are either in the pond or in their seats. */
export function Fleet({ harbor, flock, item }: FleetProps): ReactNode {
  const { isPaused, phase } = useSceneState();
  const showsTotals = phase !== 'asking' || item.level === 1;
  const marksEmptySeat = phase !== 'asking' || item.hasSupport;
  const { duckCount, capacity, boardedDucks } = flock;
  const pairCount = Math.floor(boardedDucks.length / 2);
  const hasUnpairedDuck = boardedDucks.length % 2 === 1;
  const emptySeat = getBoatSeatPose(harbor, capacity, boardedDucks.length);
  return (
    <>
      <Box
        frame={{ ...harbor.pond, y: harbor.fleetTop, height: harbor.pond.y - harbor.fleetTop }}
        label={`Boats: ${formatCount(pairCount, 'pair')}${hasUnpairedDuck ? ' and 1 duck alone' : ''}`}
      />
      {createRange(capacity / 2).map((boatIndex) => (
        <Picture
          key={boatIndex}
          source={boat}
          style={getFrameStyle(getBoatFrame(harbor, capacity, boatIndex))}
        />
      ))}
      {createRange(duckCount).map((duckIndex) => {
        const seatIndex = boardedDucks.indexOf(duckIndex);
        const pose =
          seatIndex < 0
            ? getPondPose(harbor, capacity, duckIndex)
            : getBoatSeatPose(harbor, capacity, seatIndex);
        return (
          <Duck key={duckIndex} duckIndex={duckIndex} isPaddling={seatIndex < 0 && !isPaused} {...pose} />
        );
      })}
      {createRange(showsTotals ? pairCount : 0).map((boatIndex) => {
        const { x, y, width, height } = getBoatFrame(harbor, capacity, boatIndex);
        return (
          <Box
            key={boatIndex}
            frame={createCenteredFrame({ x: x + width / 2, y: y + height / 2 + 14 }, 28, 21)}
            style={styles.badge}
          >
            <SceneText size={16}>{2 * (boatIndex + 1)}</SceneText>
          </Box>
        );
      })}
      {marksEmptySeat && hasUnpairedDuck && (
        <Box
          frame={createCenteredFrame(emptySeat, emptySeat.size * 0.85)}
          style={[styles.badge, styles.emptySeat]}
        >
          <SceneText size={emptySeat.size * 0.5}>?</SceneText>
        </Box>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.pill, backgroundColor: palette.white },
  emptySeat: { borderWidth: 2, borderStyle: 'dashed', borderColor: palette.accentEdge },
});
