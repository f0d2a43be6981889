import type { ReactNode } from 'react';
import { backdrop } from '../../assets/art/potion-pour';
import { getElement } from '../../engine/arrays';
import { AnswerSign } from '../kit/AnswerSign';
import { Burst } from '../kit/Burst';
import { getCenter } from '../kit/geometry';
import { SceneButton } from '../kit/SceneButton';
import { SceneKeypad } from '../kit/SceneKeypad';
import { useSceneLayout } from '../kit/Stage';
import type { GameView, SceneProps } from '../types';
import { BottleControls } from './BottleControls';
import { Cauldron } from './Cauldron';
import { getCauldronFrame, getRackFrame } from './layout';
import { getAnswerValue, type CapacityData, type CapacityMove } from './model';
import { POTION_COLORS } from './potionColors';
import { PotionShelf } from './PotionShelf';
import { Workbench } from './Workbench';

type Props = SceneProps<CapacityData, CapacityMove>;

function AnswerControls({ item, move, onChange, onCommit }: Props): ReactNode {
  const { sceneHeight } = useSceneLayout();
  if (item.data.task === 'bottle') {
    return (
      <BottleControls
        bottleSizes={move.bottleSizes}
        onChange={(bottleSizes) => onChange({ ...move, bottleSizes })}
        onCommit={() => onCommit(move)}
      />
    );
  }
  if (item.data.task === 'count') {
    return (
      <SceneKeypad
        value={move.digits}
        maxLength={2}
        onChange={(digits) => onChange({ ...move, digits })}
        onSubmit={() => onCommit(move)}
      />
    );
  }
  return (
    <SceneButton
      label="Brew!"
      icon="checkmark-sharp"
      soundEffect={null}
      frame={{ x: 90, y: sceneHeight - 70, width: 180, height: 64 }}
      onPress={() => onCommit(move)}
    />
  );
}

function Scene(props: Props): ReactNode {
  const { item, itemIndex, move, phase, focus, solvedCount, onChange } = props;
  const { sceneHeight } = useSceneLayout();
  const { task, target, cauldronAmount } = item.data;
  const cauldronFrame = getCauldronFrame(sceneHeight);
  const cauldronMouth = { x: getCenter(cauldronFrame).x, y: cauldronFrame.y };
  const isRight = phase === 'right';
  const isBottling = task === 'bottle';
  const potionOrigin = isBottling ? getCenter(getRackFrame(sceneHeight)) : cauldronMouth;
  // The sign would let a child pour to a number without reading the scale, so there it waits for the commit.
  const showsAnswer = isBottling || task === 'count' || isRight || phase === 'wrong';
  const answerValue = getAnswerValue(item.data, move);
  const failure = (answerValue ?? 0) > target ? 'too-much' : 'too-little';
  const potionIndex = isRight ? solvedCount - 1 : solvedCount;

  return (
    <>
      <PotionShelf solvedCount={solvedCount} origin={potionOrigin} />
      <Cauldron
        frame={cauldronFrame}
        amount={cauldronAmount && cauldronAmount + (isRight ? target : 0)}
        failure={phase === 'wrong' && !isBottling ? failure : null}
      />
      <Workbench
        key={itemIndex}
        item={item}
        move={move}
        phase={phase}
        focus={focus}
        color={getElement(POTION_COLORS, potionIndex % POTION_COLORS.length)}
        onChange={onChange}
      />
      {showsAnswer && (
        <AnswerSign
          frame={{ x: 262, y: cauldronFrame.y - 148, width: 94, height: 54 }}
          text={String(answerValue ?? '')}
        />
      )}
      <AnswerControls {...props} />
      <Burst center={potionOrigin} isActive={isRight} delayMs={600} />
    </>
  );
}

export const view: GameView<CapacityData, CapacityMove> = { Scene, backdrop, playOutMs: 1500 };
