import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { backdrop, wateringCan } from '../../assets/art/array-garden';
import { Picture } from '../../components/Picture';
import { AnswerSign } from '../kit/AnswerSign';
import { Box } from '../kit/Box';
import { Burst } from '../kit/Burst';
import { DragArea } from '../kit/DragArea';
import { clampValue, getCenter, type Frame, type Point } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { SceneButton } from '../kit/SceneButton';
import { SceneKeypad } from '../kit/SceneKeypad';
import { ScenePet } from '../kit/ScenePet';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import { useSoundEffect } from '../kit/useSoundEffect';
import type { GameView, SceneProps } from '../types';
import { Baskets } from './Baskets';
import { countRipePlants, formatSignText } from './display';
import { Field, ROW_DELAY_MS } from './Field';
import { FlowerFence } from './FlowerFence';
import { getBedAtPoint, getBedFrame, getFieldFrame } from './layout';
import {
  FIELD_SIZE,
  formatBed,
  isPlantedByChild,
  isSameBed,
  type ArraysData,
  type ArraysMove,
  type Bed,
} from './model';

type Props = SceneProps<ArraysData, ArraysMove>;

const LONG_SIGN_LENGTH = 22;

function describeGarden(bed: Bed): string {
  return `Garden: ${bed.rowCount === 0 ? 'empty' : formatBed(bed)}`;
}

/** Steps the bed's corner through the cells in reading order, for screen readers. */
function stepBed({ rowCount, columnCount }: Bed, direction: number): Bed {
  const cornerIndex = (rowCount - 1) * FIELD_SIZE + columnCount - 1;
  const index = clampValue(cornerIndex + direction, 0, FIELD_SIZE ** 2 - 1);
  return { rowCount: Math.floor(index / FIELD_SIZE) + 1, columnCount: (index % FIELD_SIZE) + 1 };
}

function PlantingArea({
  frame,
  move,
  onChange,
}: Pick<Props, 'move' | 'onChange'> & { frame: Frame }): ReactNode {
  const playEffect = useSoundEffect();
  const plantBed = (bed: Bed): void => {
    if (isSameBed(bed, move.bed)) return;
    playEffect('pop');
    onChange({ ...move, bed });
  };
  const plantToPoint = (point: Point): void => plantBed(getBedAtPoint(frame, point));
  return (
    <>
      <DragArea
        label={describeGarden(move.bed)}
        frame={frame}
        onPress={plantToPoint}
        onMove={plantToPoint}
        onAdjust={(direction) => plantBed(stepBed(move.bed, direction))}
      />
      <GuideHand
        controlId="array-garden/plant"
        from={{ x: frame.x + 24, y: frame.y + 22 }}
        to={{ x: frame.x + frame.width * 0.8, y: frame.y + frame.height * 0.8 }}
      />
    </>
  );
}

function AnswerControls({ item, move, onChange, onCommit }: Props): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const { task } = item.data;
  if (task === 'arrange') {
    return (
      <SceneButton
        label="Grow!"
        icon="water"
        soundEffect="splash"
        frame={{ x: 90, y: sceneHeight - 108, width: 180, height: 76 }}
        onPress={() => onCommit(move)}
      />
    );
  }
  if (task === 'write-sum' && !move.isSumClosed) return <Baskets move={move} onChange={onChange} />;

  const changeDigits = (digits: string): void => {
    const isErasingEqualsSign = digits === '' && move.digits === '';
    onChange({ ...move, digits, isSumClosed: move.isSumClosed && !isErasingEqualsSign });
  };
  return (
    <SceneKeypad value={move.digits} maxLength={2} onChange={changeDigits} onSubmit={() => onCommit(move)} />
  );
}

function Scene(props: Props): ReactNode {
  const { item, move, phase, solvedCount, onChange } = props;
  const { sceneHeight } = useSceneLayout();
  const field = getFieldFrame(sceneHeight);
  const bedFrame = getBedFrame(field, move.bed);
  const isWatering = countRipePlants(props) > 0;
  const signText = formatSignText(props);
  return (
    <>
      <FlowerFence solvedCount={solvedCount} groundY={field.y - 4} />
      <Field frame={field} state={props} />
      <Tween
        frame={{
          x: -2,
          y: isWatering ? field.y + bedFrame.height - 72 : field.y - 12,
          width: 58,
          height: 70,
        }}
        durationMs={(move.bed.rowCount + 1) * ROW_DELAY_MS}
        style={styles.pet}
      >
        <ScenePet width={58} />
        <Tween frame={{ x: 24, y: 40, width: 42, height: 32 }} rotation={isWatering ? 30 : 0}>
          <Picture source={wateringCan} style={StyleSheet.absoluteFill} />
        </Tween>
      </Tween>
      {isPlantedByChild(item.data) ? (
        <PlantingArea frame={field} move={move} onChange={onChange} />
      ) : (
        <Box frame={field} label={describeGarden(move.bed)} />
      )}
      <AnswerSign
        frame={{ x: 8, y: field.y + field.height + 11, width: 344, height: 44 }}
        text={signText}
        fontSize={signText.length > LONG_SIGN_LENGTH ? 20 : 26}
      />
      <AnswerControls {...props} />
      <Burst center={getCenter(bedFrame)} size={240} isActive={phase === 'right'} />
    </>
  );
}

const styles = StyleSheet.create({ pet: { pointerEvents: 'none' } });

export const view: GameView<ArraysData, ArraysMove> = { Scene, backdrop, playOutMs: 1700 };
