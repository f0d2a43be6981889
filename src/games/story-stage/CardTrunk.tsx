import type { ReactNode } from 'react';
import { trunk } from '../../assets/art/story-stage';
import { Picture } from '../../components/Picture';
import { getElement } from '../../engine/arrays';
import { Draggable } from '../kit/Draggable';
import { containsPoint, getCenter, getFrameStyle, type Frame, type Point } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { useSceneLayout } from '../kit/Stage';
import { useSoundEffect } from '../kit/useSoundEffect';
import { Card, OPERATOR_LABELS } from './Card';
import { computeSentenceLayout, ELEVATIONS, layOutRow } from './layout';
import type { Operator, StoryData, StoryMove } from './model';
import { setOperator, setTerm } from './sentence';

const OPERATORS: Operator[] = ['+', '−'];
/** A drop counts for the slot that it lands in, or else for one that it misses by up to this much. */
const DROP_MARGIN = 28;

function findSlotIndex(slotFrames: Frame[], point: Point): number {
  const hitIndex = slotFrames.findIndex((frame) => containsPoint(frame, point));
  return hitIndex >= 0 ? hitIndex : slotFrames.findIndex((frame) => containsPoint(frame, point, DROP_MARGIN));
}

interface TrunkPieceProps {
  label: string;
  frame: Frame;
  slotFrames: Frame[];
  /** The slot that a tap fills. */
  nextSlotIndex: number;
  onPlace(slotIndex: number): void;
  children: ReactNode;
}

function TrunkPiece({ slotFrames, nextSlotIndex, onPlace, ...props }: TrunkPieceProps): ReactNode {
  const playEffect = useSoundEffect();
  const placePiece = (slotIndex: number): boolean => {
    if (slotIndex < 0) return false;
    playEffect('pop');
    onPlace(slotIndex);
    return true;
  };
  return (
    <Draggable
      onTap={() => placePiece(nextSlotIndex)}
      onDrop={(point) => placePiece(findSlotIndex(slotFrames, point))}
      {...props}
    />
  );
}

interface CardTrunkProps {
  data: StoryData;
  move: StoryMove;
  onChange(move: StoryMove): void;
}

/** The cards that are not in the sentence yet. Drag one to any slot, or tap it to fill the next. */
export function CardTrunk({ data, move, onChange }: CardTrunkProps): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const top = sceneHeight - ELEVATIONS.trunk;
  const { termFrames, operatorFrames, equalsFrame } = computeSentenceLayout(
    move.operators.length,
    sceneHeight,
  );
  // Sorted by value with the unknowns last, so that the order says nothing about the sentence.
  const cards = data.quantities
    .map((quantity, quantityIndex) => ({ ...quantity, quantityIndex }))
    .sort((a, b) => Number(a.isUnknown) - Number(b.isUnknown) || a.value - b.value);
  const cardFrames = layOutRow(
    cards.map(() => 70),
    8,
    top + 9,
  );
  const signFrames = layOutRow(
    OPERATORS.map(() => 64),
    16,
    top + 69,
  );
  const guideStart = getCenter(getElement(cardFrames, 0));
  // With every sign slot full, a tap replaces the last sign.
  const nextOperatorIndex = move.operators.includes(null)
    ? move.operators.indexOf(null)
    : move.operators.length - 1;

  return (
    <>
      <Picture source={trunk} style={getFrameStyle({ x: 6, y: top, width: 348, height: 134 })} />
      {cards.map(
        ({ value, isUnknown, quantityIndex }, index) =>
          !move.terms.includes(quantityIndex) && (
            <TrunkPiece
              key={quantityIndex}
              label={isUnknown ? 'Mystery card' : `Card ${value}`}
              frame={getElement(cardFrames, index)}
              slotFrames={termFrames}
              nextSlotIndex={move.terms.indexOf(null)}
              onPlace={(slotIndex) => onChange(setTerm(move, slotIndex, quantityIndex))}
            >
              <Card variant={isUnknown ? 'unknown' : 'number'} text={isUnknown ? '?' : String(value)} />
            </TrunkPiece>
          ),
      )}
      {OPERATORS.map((operator, index) => (
        <TrunkPiece
          key={operator}
          label={OPERATOR_LABELS[operator]}
          frame={getElement(signFrames, index)}
          slotFrames={operatorFrames}
          nextSlotIndex={nextOperatorIndex}
          onPlace={(slotIndex) => onChange(setOperator(move, slotIndex, operator))}
        >
          <Card variant="operator" text={operator} />
        </TrunkPiece>
      ))}
      <GuideHand
        controlId="story-stage/card"
        from={guideStart}
        to={{ x: guideStart.x, y: equalsFrame.y + equalsFrame.height - 12 }}
      />
    </>
  );
}
