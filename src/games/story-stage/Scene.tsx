import { Fragment, type ReactNode } from 'react';
import { backdrop } from '../../assets/art/story-stage';
import { PET_ASPECT_RATIO } from '../../components/pet/Pet';
import { Burst } from '../kit/Burst';
import { SCENE_WIDTH } from '../kit/geometry';
import { SceneKeypad } from '../kit/SceneKeypad';
import { ScenePet } from '../kit/ScenePet';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import { useKeypadDelay } from '../kit/useKeypadDelay';
import type { GameView, SceneProps } from '../types';
import { BAR_MODEL_FRAME, BarModel } from './BarModel';
import { CardTrunk } from './CardTrunk';
import { Carts } from './Carts';
import { ELEVATIONS, getPuppetFrame } from './layout';
import type { StoryData, StoryMove } from './model';
import { computeOutcome } from './outcome';
import { Puppets, Remark } from './Puppets';
import { getActiveUnknown, listPlacedUnknowns } from './sentence';
import { SentenceRail } from './SentenceRail';
import { Balcony, Scenery } from './Theater';

const BAR_MODEL_BOTTOM = BAR_MODEL_FRAME.y + BAR_MODEL_FRAME.height;
const BALCONY_SEAT = { centerY: 34, width: 53 };

/** The pet directs from centre stage, and hops to the balcony when the carts or the bar model would cover it. */
function Director({ hasCarts, hasBarModel }: { hasCarts: boolean; hasBarModel: boolean }): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const width = Math.round(getPuppetFrame('left', sceneHeight).width * 0.7);
  const height = width * PET_ASPECT_RATIO;
  const stageY = sceneHeight - ELEVATIONS.upstage - height;
  const isInBalcony = hasCarts || (hasBarModel && stageY < BAR_MODEL_BOTTOM);
  return (
    <Tween
      frame={{
        x: (SCENE_WIDTH - width) / 2,
        y: isInBalcony ? BALCONY_SEAT.centerY - height / 2 : stageY,
        width,
        height,
      }}
      scale={isInBalcony ? BALCONY_SEAT.width / width : 1}
      durationMs={450}
      easing="overshoot"
    >
      <ScenePet width={width} />
    </Tween>
  );
}

function Scene({
  item,
  itemIndex,
  move,
  phase,
  focus,
  solvedCount,
  onChange,
  onCommit,
}: SceneProps<StoryData, StoryMove>): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const { data } = item;
  const isPerforming = phase === 'right' || phase === 'wrong' || focus === 'performance';
  const outcome = isPerforming ? computeOutcome(data, move) : null;
  const isBarModelShown = !isPerforming && (item.hasSupport || move.isSecondTry || phase === 'solution');
  const activeUnknown = getActiveUnknown(data, move);
  const isKeypadOpen = useKeypadDelay(activeUnknown !== undefined);

  // With two unknowns, Enter moves on to the empty one before it commits.
  const submitEntry = (quantityIndex: number): void => {
    const emptyUnknown = listPlacedUnknowns(data, move).find((index) => !move.entries[index]);
    if (move.entries[quantityIndex] && emptyUnknown !== undefined)
      onChange({ ...move, selectedUnknown: emptyUnknown });
    else onCommit(move);
  };

  return (
    <>
      <Scenery settingId={data.settingId} />
      <Puppets data={data} move={move} outcome={outcome} />
      <Balcony solvedCount={solvedCount} />
      <Director hasCarts={move.terms.some((term) => term !== null)} hasBarModel={isBarModelShown} />
      <Fragment key={itemIndex}>
        <Carts minY={isBarModelShown ? BAR_MODEL_BOTTOM : 0} data={data} move={move} outcome={outcome} />
        <SentenceRail data={data} move={move} isFocused={focus === 'sentence'} onChange={onChange} />
      </Fragment>
      {isBarModelShown && <BarModel equation={data} isFocused={focus === 'bar-model'} />}
      {outcome && <Remark outcome={outcome} />}
      {activeUnknown === undefined || !isKeypadOpen ? (
        <CardTrunk data={data} move={move} onChange={onChange} />
      ) : (
        <SceneKeypad
          value={move.entries[activeUnknown] ?? ''}
          maxLength={3}
          onChange={(digits) => onChange({ ...move, entries: { ...move.entries, [activeUnknown]: digits } })}
          onSubmit={() => submitEntry(activeUnknown)}
        />
      )}
      <Burst
        center={{ x: SCENE_WIDTH / 2, y: sceneHeight - ELEVATIONS.scenery }}
        size={260}
        isActive={phase === 'right'}
      />
    </>
  );
}

export const view: GameView<StoryData, StoryMove> = {
  Scene,
  backdrop,
  playOutMs: 1500,
  questionHeight: 130,
  hasScratchpad: true,
};
