import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { frog, ladybug, lilyPad, raft } from '../../../assets/art/tricks';
import { AnimatedView } from '../../../components/AnimatedView';
import { PET_ASPECT_RATIO } from '../../../components/pet/Pet';
import { Picture } from '../../../components/Picture';
import { palette } from '../../../styles/theme';
import { Box } from '../../kit/Box';
import { Draggable } from '../../kit/Draggable';
import { containsPoint, getFrameStyle, type Point } from '../../kit/geometry';
import { ScenePet } from '../../kit/ScenePet';
import { Tween } from '../../kit/Tween';
import { useSoundEffect } from '../../kit/useSoundEffect';
import type { GameView } from '../../types';
import { getShownActions, type TrickSceneProps } from '../pondModel';
import { POND_VIEW, PondScene, useBoardFrame, type TrickControl } from '../PondScene';
import { getRaftFrame, getSlotFrame } from './layout';
import {
  arrangeCounters,
  canApplyAction,
  findSpareCounter,
  listFreeSlots,
  listRaftCounters,
  listTerms,
  RAFT_INDICES,
  ROW_LENGTH,
  SPARE_SLOT,
  type Counter,
  type RaftAction,
  type RaftData,
  type RaftIndex,
  type RaftMove,
} from './model';
import { TensStack } from './TensStack';

const PET_FRAME = { x: 293, y: 102, width: 64, height: 64 * PET_ASPECT_RATIO };
const PET_PAD_FRAME = { x: 291, y: 159, width: 68, height: 36 };
const SPARE_PAD_FRAME = { ...PET_PAD_FRAME, y: 44 };

const RAFTS = [
  { name: 'Top raft', counterSource: frog, sendAction: 'send-down' },
  { name: 'Bottom raft', counterSource: ladybug, sendAction: 'send-up' },
] as const;

type RaftControl = TrickControl<RaftAction>;

const SEND_CONTROLS: RaftControl[] = [
  { action: 'send-up', label: 'Slide 1 up', caption: '1', icon: 'arrow-up', soundEffect: 'pop' },
  { action: 'send-down', label: 'Slide 1 down', caption: '1', icon: 'arrow-down', soundEffect: 'pop' },
];
const PAIR_UP: RaftControl = {
  action: 'pair-up',
  label: 'Pair up',
  caption: 'Pair up',
  soundEffect: 'whoosh',
};
const SET_ASIDE: RaftControl = {
  action: 'set-aside',
  label: 'Set 1 aside',
  caption: '1',
  icon: 'arrow-forward',
  soundEffect: 'pop',
};
const BRING_BACK: RaftControl = {
  ...SET_ASIDE,
  action: 'bring-back',
  label: 'Bring 1 back',
  icon: 'arrow-back',
};

function listControls({ trick }: RaftData, counters: Counter[]): RaftControl[] {
  if (trick === 'make-10') return SEND_CONTROLS;
  if (trick === 'doubles') return [{ ...PAIR_UP, icon: 'people' }];
  return [findSpareCounter(counters) ? BRING_BACK : SET_ASIDE, PAIR_UP];
}

function listFocusedSlots(counters: Counter[], focus: string | undefined): number[] {
  const listOccupiedSlots = (raftIndex: RaftIndex): number[] =>
    listRaftCounters(counters, raftIndex).map(({ slot }) => slot);
  switch (focus) {
    case 'gap':
      return listFreeSlots(counters, 0);
    case 'top':
      return listOccupiedSlots(0);
    case 'bottom':
      return listOccupiedSlots(1);
    case 'both':
      return RAFT_INDICES.flatMap(listOccupiedSlots);
    case 'first-rows':
      return counters.filter(({ index }) => index < ROW_LENGTH).map(({ slot }) => slot);
    case 'spare':
      return [SPARE_SLOT];
    default:
      return [];
  }
}

function Scene(props: TrickSceneProps<RaftData, RaftAction>): ReactNode {
  const { item, move, phase, focus, onChange } = props;
  const { data } = item;
  const board = useBoardFrame();
  const playEffect = useSoundEffect();
  const actions = getShownActions(props);
  const counters = arrangeCounters(data, actions);
  const terms = listTerms(data, counters);
  // A single term would be the answer.
  const isWorkingShown = terms.length > 1 && (actions.length > 0 || focus !== undefined);

  const sendCounter = (raftIndex: RaftIndex): void => {
    const { sendAction } = RAFTS[raftIndex];
    const canSend = canApplyAction(counters, sendAction);
    playEffect(canSend ? 'pop' : 'thud');
    if (canSend) onChange({ ...move, actions: [...move.actions, sendAction] });
  };
  const handleDrop = (raftIndex: RaftIndex, { x, y }: Point): boolean => {
    if (containsPoint(getRaftFrame(1 - raftIndex), { x, y: y - board.y })) sendCounter(raftIndex);
    return true;
  };

  return (
    <PondScene
      {...props}
      guideId={`tricks/${data.trick}`}
      controls={listControls(data, counters)}
      canApplyAction={(action) => canApplyAction(counters, action)}
      expression={isWorkingShown ? terms.join(' + ') : null}
    >
      <Picture source={lilyPad} style={getFrameStyle(SPARE_PAD_FRAME)} />
      <Picture source={lilyPad} style={getFrameStyle(PET_PAD_FRAME)} />
      <Box frame={PET_FRAME}>
        <ScenePet width={PET_FRAME.width} />
      </Box>
      {data.addends.map((addend, raftIndex) => (
        <TensStack
          key={raftIndex}
          raftIndex={raftIndex}
          count={Math.floor(addend / 10)}
          isFocused={focus === 'tens' || focus === 'both'}
        />
      ))}
      <AnimatedView animation={phase === 'wrong' ? 'wobble' : null} style={StyleSheet.absoluteFill}>
        {RAFT_INDICES.map((raftIndex) => (
          <Picture key={raftIndex} source={raft} style={getFrameStyle(getRaftFrame(raftIndex))} />
        ))}
        {listFocusedSlots(counters, focus).map((slot) => (
          <Box key={slot} frame={getSlotFrame(slot)} style={styles.focusedSlot} />
        ))}
        {counters.map(({ origin, index, slot }) => (
          <Tween
            key={`${origin}/${index}`}
            frame={getSlotFrame(slot)}
            durationMs={phase === 'solution' ? 800 : 350}
          >
            <Picture source={RAFTS[origin].counterSource} size={36} />
          </Tween>
        ))}
      </AnimatedView>
      {RAFT_INDICES.map((raftIndex) => (
        <Draggable
          key={raftIndex}
          label={`${RAFTS[raftIndex].name}: ${listRaftCounters(counters, raftIndex).length} of 10`}
          frame={getRaftFrame(raftIndex)}
          onTap={() => sendCounter(raftIndex)}
          onDrop={(point) => handleDrop(raftIndex, point)}
        >
          {null}
        </Draggable>
      ))}
    </PondScene>
  );
}

export const view: GameView<RaftData, RaftMove> = { ...POND_VIEW, Scene };

const styles = StyleSheet.create({
  focusedSlot: {
    borderRadius: 10,
    borderWidth: 3,
    borderColor: palette.white,
    backgroundColor: palette.gold,
  },
});
