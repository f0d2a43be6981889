import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { lifeRing, raft } from '../../assets/art/duck-ferry';
import { Icon } from '../../components/Icon';
import { Picture } from '../../components/Picture';
import { createRange } from '../../engine/arrays';
import { formatCount } from '../../engine/words';
import { palette, radii } from '../../styles/theme';
import { AnswerSign } from '../kit/AnswerSign';
import { Box } from '../kit/Box';
import { DragArea } from '../kit/DragArea';
import { clampValue, getFrameStyle, type Point } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { useSceneState } from '../kit/SceneContext';
import { SceneText } from '../kit/SceneText';
import { useSceneLayout } from '../kit/Stage';
import { useSoundEffect } from '../kit/useSoundEffect';
import { Duck } from './Duck';
import {
  getHarborLayout,
  getLineUpPose,
  getPondPose,
  getRaftFrame,
  getRaftRowFrame,
  getSeatCountAtPoint,
  listRaftSeatPoses,
  type HarborLayout,
} from './layout';
import { LARGE_CAPACITY, MAX_RAFT_SEATS, SMALL_CAPACITY, type SplitData, type TaskProps } from './model';
import { SailButton } from './SailButton';
import { Voyage } from './Voyage';

interface RaftProps {
  harbor: HarborLayout;
  raftIndex: number;
  seatCount: number;
}

function Raft({ harbor, raftIndex, seatCount }: RaftProps): ReactNode {
  const { phase } = useSceneState();
  const frame = getRaftFrame(harbor, raftIndex, seatCount);
  const fullFrame = getRaftFrame(harbor, raftIndex, MAX_RAFT_SEATS);
  return (
    <>
      <Picture source={raft} style={[getFrameStyle(fullFrame), { opacity: phase === 'right' ? 0 : 0.28 }]} />
      <Box frame={frame} style={styles.builtSeats}>
        <Picture source={raft} style={{ width: fullFrame.width, height: fullFrame.height }} />
      </Box>
      <Box frame={{ ...frame, x: frame.x + frame.width, width: 16, height: 44 }} style={styles.handle}>
        <Icon name="caret-forward" color={palette.ink} size={14} />
      </Box>
      <Box frame={{ x: 1, y: frame.y, width: 44, height: 44 }}>
        <Picture source={lifeRing} style={StyleSheet.absoluteFill} />
        <SceneText size={21}>{seatCount}</SceneText>
      </Box>
    </>
  );
}

function RaftSlider({
  harbor,
  raftIndex,
  seatCount,
  onResize,
}: RaftProps & { onResize(seatCount: number): void }): ReactNode {
  const playEffect = useSoundEffect();
  const resizeRaft = (nextCount: number): void => {
    if (nextCount === seatCount) return;
    playEffect(nextCount > seatCount ? 'pop' : 'undo');
    onResize(nextCount);
  };
  const resizeToPoint = (point: Point): void => resizeRaft(getSeatCountAtPoint(point));
  return (
    <DragArea
      label={`${raftIndex === 0 ? 'Top' : 'Bottom'} raft: ${formatCount(seatCount, 'seat')}`}
      frame={getRaftRowFrame(harbor, raftIndex)}
      onPress={resizeToPoint}
      onMove={resizeToPoint}
      onAdjust={(direction) => resizeRaft(clampValue(seatCount + direction, 0, MAX_RAFT_SEATS))}
    />
  );
}

/** The child pulls out two rafts, whose seats are the addends. The ducks board only after the commit. */
export function SplitTask({ item, data, move, phase, onChange, onCommit }: TaskProps<SplitData>): ReactNode {
  const harbor = getHarborLayout(useSceneLayout().sceneHeight);
  const { isPaused } = useSceneState();
  const { duckCount, isCountGiven } = data;
  const [upperCount, lowerCount] = move.seatCounts;
  const isSolved = phase === 'right' || phase === 'solution';
  const seatPoses = isSolved || phase === 'wrong' ? listRaftSeatPoses(harbor, move.seatCounts) : [];
  const capacity = duckCount > SMALL_CAPACITY ? LARGE_CAPACITY : SMALL_CAPACITY;
  const guideY = harbor.fleetTop + 36;
  return (
    <>
      <Voyage>
        {move.seatCounts.map((seatCount, raftIndex) => (
          <Raft key={raftIndex} harbor={harbor} raftIndex={raftIndex} seatCount={seatCount} />
        ))}
        {createRange(duckCount).map((duckIndex) => {
          const seatPose = seatPoses[duckIndex];
          const pondPose = item.hasSupport
            ? getLineUpPose(harbor, duckCount, duckIndex)
            : getPondPose(harbor, capacity, duckIndex);
          return (
            <Duck
              key={duckIndex}
              duckIndex={duckIndex}
              isPaddling={!seatPose && !isPaused}
              {...(seatPose ?? pondPose)}
            />
          );
        })}
      </Voyage>
      <Box frame={harbor.pond} label={`Flock: ${duckCount} ducks`} />
      <RaftSlider
        harbor={harbor}
        raftIndex={0}
        seatCount={upperCount}
        onResize={(seatCount) => onChange({ ...move, seatCounts: [seatCount, lowerCount] })}
      />
      <RaftSlider
        harbor={harbor}
        raftIndex={1}
        seatCount={lowerCount}
        onResize={(seatCount) => onChange({ ...move, seatCounts: [upperCount, seatCount] })}
      />
      <AnswerSign
        frame={{ x: 62, y: harbor.controlsTop + 4, width: 236, height: 48 }}
        text={`${isCountGiven || isSolved ? duckCount : '?'} = ${upperCount || '?'} + ${lowerCount || '?'}`}
        fontSize={28}
      />
      <SailButton harbor={harbor} onPress={() => onCommit(move)} />
      <GuideHand controlId="duck-ferry/raft" from={{ x: 52, y: guideY }} to={{ x: 194, y: guideY }} />
    </>
  );
}

const styles = StyleSheet.create({
  builtSeats: { overflow: 'hidden', alignItems: 'flex-start' },
  handle: {
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: palette.goldEdge,
    backgroundColor: palette.gold,
  },
});
