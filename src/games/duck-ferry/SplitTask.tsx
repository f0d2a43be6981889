import type { ReactNode } from 'react';
import { createRange } from '../../engine/arrays';
import { AnswerSign } from '../kit/AnswerSign';
import { Box } from '../kit/Box';
import { SCENE_WIDTH } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { Duck } from './Duck';
import { getBankPose, getLandingPoint, getLineUpPose } from './layout';
import { LARGE_CAPACITY, SMALL_CAPACITY, type SplitData, type TaskProps } from './model';
import { Raft, RaftSlider } from './Raft';
import { getRaftFrame, listRaftSeatPoses } from './raftLayout';
import { SailButton } from './SailButton';
import { Tug } from './Tug';
import { useRiverLayout } from './useRiverLayout';
import { Voyage } from './Voyage';

/** The child lays out seats on two rafts, as the addends. The ducks board only after the commit. */
export function SplitTask({ item, data, move, phase, onChange, onCommit }: TaskProps<SplitData>): ReactNode {
  const river = useRiverLayout();
  const { duckCount, isCountGiven } = data;
  const [upperCount, lowerCount] = move.seatCounts;
  const isSolved = phase === 'right' || phase === 'solution';
  const seatPoses = isSolved || phase === 'wrong' ? listRaftSeatPoses(river, move.seatCounts) : [];
  const capacity = duckCount > SMALL_CAPACITY ? LARGE_CAPACITY : SMALL_CAPACITY;
  const guideY = getRaftFrame(river, 0).y + 22;
  return (
    <>
      <Voyage
        frame={{ x: 0, y: river.farShoreY, width: SCENE_WIDTH, height: 200 }}
        destination={getLandingPoint(river)}
      >
        <Tug x={312} y={river.farShoreY + 116} />
        {move.seatCounts.map((seatCount, raftIndex) => (
          <Raft key={raftIndex} river={river} raftIndex={raftIndex} seatCount={seatCount} />
        ))}
        {createRange(duckCount).map((duckIndex) => {
          const seatPose = seatPoses[duckIndex];
          const bankPose = item.hasSupport
            ? getLineUpPose(river, duckIndex)
            : getBankPose(river, capacity, duckIndex);
          const isLeftBehind = phase === 'wrong' && !seatPose;
          return (
            <Duck key={duckIndex} mood={isLeftBehind ? 'startled' : 'calm'} {...(seatPose ?? bankPose)} />
          );
        })}
      </Voyage>
      <Box frame={river.bank} label={`Flock: ${duckCount} ducks`} />
      <RaftSlider
        river={river}
        raftIndex={0}
        seatCount={upperCount}
        onResize={(seatCount) => onChange({ ...move, seatCounts: [seatCount, lowerCount] })}
      />
      <RaftSlider
        river={river}
        raftIndex={1}
        seatCount={lowerCount}
        onResize={(seatCount) => onChange({ ...move, seatCounts: [upperCount, seatCount] })}
      />
      <AnswerSign
        frame={river.sign}
        text={`${isCountGiven || isSolved ? duckCount : '?'} = ${upperCount || '?'} + ${lowerCount || '?'}`}
        fontSize={28}
      />
      <SailButton river={river} onPress={() => onCommit(move)} />
      <GuideHand controlId="duck-ferry/raft" from={{ x: 28, y: guideY }} to={{ x: 196, y: guideY }} />
    </>
  );
}
