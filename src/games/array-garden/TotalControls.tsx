import type { ReactNode } from 'react';
import { SceneButton } from '../kit/SceneButton';
import { SceneKeypad } from '../kit/SceneKeypad';
import { useSceneLayout } from '../kit/Stage';
import { useKeypadDelay } from '../kit/useKeypadDelay';
import type { SceneProps } from '../types';
import { Baskets } from './Baskets';
import { EMPTY_MOVE, type ArraysData, type ArraysMove } from './model';

/** The controls for a grown bed: baskets for its sum where one is asked for, then the keypad for its total. */
export function TotalControls({
  item,
  move,
  phase,
  onChange,
  onCommit,
}: SceneProps<ArraysData, ArraysMove>): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const isWritingSum = item.data.task === 'write-sum' && !move.isSumClosed;
  const showsBaskets = useKeypadDelay(isWritingSum);
  const showsKeypad = useKeypadDelay(!isWritingSum && phase === 'asking');

  const changeDigits = (digits: string): void => {
    const isErasingEqualsSign = digits === '' && move.digits === '';
    onChange({ ...move, digits, isSumClosed: move.isSumClosed && !isErasingEqualsSign });
  };
  return (
    <>
      <SceneButton
        label="Plant again"
        icon="arrow-undo"
        variant="neutral"
        isLabelHidden
        soundEffect="undo"
        frame={{ x: 8, y: sceneHeight - 189, width: 52, height: 48 }}
        onPress={() => onChange({ ...EMPTY_MOVE, bed: move.bed })}
      />
      {showsBaskets && <Baskets move={move} onChange={onChange} />}
      {showsKeypad && (
        <SceneKeypad
          value={move.digits}
          maxLength={2}
          onChange={changeDigits}
          onSubmit={() => onCommit(move)}
        />
      )}
    </>
  );
}
