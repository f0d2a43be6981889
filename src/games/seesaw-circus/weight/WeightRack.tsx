import type { ReactNode } from 'react';
import { Draggable } from '../../kit/Draggable';
import { getCenter, type Point } from '../../kit/geometry';
import { GuideHand } from '../../kit/GuideHand';
import { useSceneLayout } from '../../kit/Stage';
import { useSoundEffect } from '../../kit/useSoundEffect';
import { CommitBar } from '../CommitBar';
import { getLoadFrame, getRackFrame, getRackGuidePoint, isOverSeesaw } from '../layout';
import { formatWeight, type BalanceData, type Weight, type WeightMove } from './model';
import { SEAT_CAPACITIES, WeightPiece } from './Pieces';

interface WeightRackProps {
  data: BalanceData;
  move: WeightMove;
  onChange(move: WeightMove): void;
  onCommit(move: WeightMove): void;
}

/** An unlimited supply of each weight. Tap one or drag it to the seesaw to load the right seat. */
export function WeightRack({ data: { task, rack }, move, onChange, onCommit }: WeightRackProps): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const playEffect = useSoundEffect();

  /** Returns false when the seat is full. */
  const loadWeight = (weight: Weight): boolean => {
    const hasRoom = move.weights.length < SEAT_CAPACITIES[weight.unit];
    playEffect(hasRoom ? 'clink' : 'undo');
    if (hasRoom) onChange({ ...move, weights: task === 'estimate' ? [weight] : [...move.weights, weight] });
    return hasRoom;
  };
  const dropWeight = (weight: Weight, point: Point): boolean =>
    isOverSeesaw(point, sceneHeight) && loadWeight(weight);

  return (
    <>
      <CommitBar
        hasPin={task !== 'measure'}
        canUndo={move.weights.length > 0}
        onUndo={() => onChange({ ...move, weights: move.weights.slice(0, -1) })}
        onCommit={() => onCommit(move)}
      />
      {rack.map((weight, index) => {
        const frame = getRackFrame(index, rack.length, sceneHeight);
        return (
          <Draggable
            key={index}
            label={`Load ${formatWeight(weight)}`}
            frame={frame}
            onTap={() => loadWeight(weight)}
            onDrop={(point) => dropWeight(weight, point)}
          >
            <WeightPiece weight={weight} size={weight.unit === 'kilogram' ? frame.width : 64} />
          </Draggable>
        );
      })}
      <GuideHand
        controlId="seesaw-circus/weight"
        from={getRackGuidePoint(rack.length, sceneHeight)}
        to={getCenter(getLoadFrame('right', 0, sceneHeight))}
      />
    </>
  );
}
