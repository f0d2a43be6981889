import type { ReactNode } from 'react';
import { backdrop } from '../../../assets/art/seesaw-circus';
import { AnswerSign } from '../../kit/AnswerSign';
import { SceneKeypad } from '../../kit/SceneKeypad';
import { useSceneLayout } from '../../kit/Stage';
import type { GameView, SceneProps } from '../../types';
import { Acrobats } from '../Acrobats';
import { Ringmaster } from '../Ringmaster';
import { Seesaw, type Load } from '../Seesaw';
import {
  findMisorderedPair,
  formatWeight,
  getSeatedPieces,
  getTotalGrams,
  PROP_NAMES,
  sumByUnit,
  UNIT_SYMBOLS,
  type Piece,
  type WeightData,
  type WeightMove,
} from './model';
import { PieceStack } from './Pieces';
import { Podium } from './Podium';
import { SupportCard } from './SupportCard';
import { WeightRack } from './WeightRack';

function describePiece(piece: Piece): string {
  if (!('id' in piece)) return formatWeight(piece);
  return piece.tag === undefined ? PROP_NAMES[piece.id] : `${PROP_NAMES[piece.id]} marked ${piece.tag}`;
}

function createLoad(pieces: Piece[]): Load {
  const areAllBlocks = pieces.every((piece) => !('id' in piece) && piece.unit === 'block');
  return {
    weight: getTotalGrams(pieces),
    label: (areAllBlocks ? sumByUnit(pieces) : pieces).map(describePiece).join(', ') || 'nothing',
    content: <PieceStack pieces={pieces} />,
  };
}

function formatAnswer(data: WeightData, { weights, digits }: WeightMove): string {
  if (data.task === 'hidden') return digits && `${digits} ${UNIT_SYMBOLS[data.unit]}`;
  return sumByUnit(weights)
    .map(({ amount, unit }) => `${amount} ${UNIT_SYMBOLS[unit]}`.trim())
    .join('\n');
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
}: SceneProps<WeightData, WeightMove>): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const { data } = item;
  const isRevealed = phase === 'right' || phase === 'wrong' || focus === 'pin';
  const hasPin = data.task !== 'order' && data.task !== 'measure';
  // A wrong order plays out as a weighing of two props that contradict it.
  const misorderedPair =
    data.task === 'order' && phase === 'wrong' ? findMisorderedPair(data, move.podium) : undefined;
  const { left, right } = getSeatedPieces(data, { ...move, seats: misorderedPair ?? move.seats });
  const answer = formatAnswer(data, move);
  const controlProps = { move, onChange, onCommit };

  return (
    <>
      <Acrobats solvedCount={solvedCount} weightDifference={getTotalGrams(left) - getTotalGrams(right)} />
      <Seesaw left={createLoad(left)} right={createLoad(right)} isPinned={hasPin && !isRevealed} />
      {item.hasSupport && phase !== 'right' && <SupportCard data={data} />}
      <Ringmaster perchHeight={8} />
      {(data.task === 'hidden' || (isRevealed && data.task !== 'order')) && (
        <AnswerSign
          frame={{ x: 8, y: sceneHeight - 200, width: 124, height: 44 }}
          text={answer}
          fontSize={answer.includes('\n') ? 14 : 22}
        />
      )}
      {data.task === 'order' && <Podium key={itemIndex} data={data} {...controlProps} />}
      {'rack' in data && <WeightRack data={data} {...controlProps} />}
      {data.task === 'hidden' && (
        <SceneKeypad
          value={move.digits}
          maxLength={3}
          onChange={(digits) => onChange({ ...move, digits })}
          onSubmit={() => onCommit(move)}
        />
      )}
    </>
  );
}

export const view: GameView<WeightData, WeightMove> = { Scene, backdrop, playOutMs: 1500 };
