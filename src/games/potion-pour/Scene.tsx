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
import { Cauldron } from './Cauldron';
import { getCauldronFrame } from './layout';
import { getAnswerValue, type CapacityData, type CapacityMove } from './model';
import { POTION_COLORS } from './potionColors';
import { PotionShelf } from './PotionShelf';
import { Workbench } from './Workbench';

function Scene({
  item,
  itemIndex,
  move,
  phase,
  focus,
  solvedCount,
  onChange,
  onCommit,
}: SceneProps<CapacityData, CapacityMove>): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const { task, target, cauldronAmount } = item.data;
  const cauldronFrame = getCauldronFrame(sceneHeight);
  const cauldronMouth = { x: getCenter(cauldronFrame).x, y: cauldronFrame.y };
  const isRight = phase === 'right';
  const hasKeypad = task === 'read' || task === 'count';
  const answerValue = getAnswerValue(item.data, move);
  const failure = (answerValue ?? 0) > target ? 'too-much' : 'too-little';
  const potionIndex = isRight ? solvedCount - 1 : solvedCount;

  return (
    <>
      <PotionShelf solvedCount={solvedCount} origin={cauldronMouth} />
      <Cauldron
        frame={cauldronFrame}
        amount={cauldronAmount && cauldronAmount + (isRight ? target : 0)}
        failure={phase === 'wrong' ? failure : null}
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
      {(hasKeypad || isRight || phase === 'wrong') && (
        <AnswerSign
          frame={{ x: 262, y: cauldronFrame.y - 148, width: 94, height: 54 }}
          text={String(answerValue ?? '')}
        />
      )}
      {hasKeypad ? (
        <SceneKeypad
          value={move.digits}
          maxLength={3}
          onChange={(digits) => onChange({ ...move, digits })}
          onSubmit={() => onCommit(move)}
        />
      ) : (
        <SceneButton
          label="Brew!"
          icon="checkmark-sharp"
          soundEffect={null}
          frame={{ x: 90, y: sceneHeight - 70, width: 180, height: 64 }}
          onPress={() => onCommit(move)}
        />
      )}
      <Burst center={cauldronMouth} isActive={isRight} delayMs={600} />
    </>
  );
}

export const view: GameView<CapacityData, CapacityMove> = { Scene, backdrop, playOutMs: 1500 };
