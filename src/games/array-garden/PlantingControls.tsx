import type { ReactNode } from 'react';
import { DragArea } from '../kit/DragArea';
import { clampValue, type Point } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { SceneButton } from '../kit/SceneButton';
import { useSceneLayout } from '../kit/Stage';
import { useSoundEffect } from '../kit/useSoundEffect';
import type { SceneProps } from '../types';
import { describeGarden } from './display';
import { getBedAtPoint, getFieldFrame } from './layout';
import { countPlants, FIELD_SIZE, isSameBed, type ArraysData, type ArraysMove, type Bed } from './model';

/** Steps the bed's corner through the cells in reading order, for screen readers. */
function stepBed({ rowCount, columnCount }: Bed, direction: number): Bed {
  const cornerIndex = (rowCount - 1) * FIELD_SIZE + columnCount - 1;
  const index = clampValue(cornerIndex + direction, 0, FIELD_SIZE ** 2 - 1);
  return { rowCount: Math.floor(index / FIELD_SIZE) + 1, columnCount: (index % FIELD_SIZE) + 1 };
}

/** The surface on which the child drags out a bed, and the button that finishes planting. */
export function PlantingControls({
  item,
  move,
  onChange,
  onCommit,
}: SceneProps<ArraysData, ArraysMove>): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const playEffect = useSoundEffect();
  const field = getFieldFrame(sceneHeight);
  const isTotalGiven = item.data.task === 'arrange';

  const plantBed = (bed: Bed): void => {
    if (isSameBed(bed, move.bed)) return;
    playEffect('pop');
    onChange({ ...move, bed });
  };
  const plantToPoint = (point: Point): void => plantBed(getBedAtPoint(field, point));
  const finishPlanting = (): void => {
    // Committing an empty bed makes the round say what to do first.
    if (countPlants(move.bed) === 0) onCommit(move);
    else if (isTotalGiven) onCommit({ ...move, isGrown: true });
    else onChange({ ...move, isGrown: true });
  };
  return (
    <>
      <DragArea
        label={describeGarden(move.bed)}
        frame={field}
        onPress={plantToPoint}
        onMove={plantToPoint}
        onAdjust={(direction) => plantBed(stepBed(move.bed, direction))}
      />
      <SceneButton
        label={isTotalGiven ? 'Harvest!' : 'Grow!'}
        icon={isTotalGiven ? 'checkmark' : 'water'}
        variant={isTotalGiven ? 'accent' : 'primary'}
        soundEffect={isTotalGiven ? 'whoosh' : 'splash'}
        frame={{ x: 160, y: sceneHeight - 106, width: 184, height: 76 }}
        onPress={finishPlanting}
      />
      <GuideHand
        controlId="array-garden/plant"
        from={{ x: field.x + 24, y: field.y + 22 }}
        to={{ x: field.x + field.width * 0.8, y: field.y + field.height * 0.8 }}
      />
    </>
  );
}
