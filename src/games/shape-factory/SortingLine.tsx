import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { palette, radii } from '../../styles/theme';
import type { ConveyorPiece } from '../kit/Conveyor';
import { containsPoint, SCENE_WIDTH, type Point } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { useSceneLayout } from '../kit/Stage';
import { useSoundEffect } from '../kit/useSoundEffect';
import type { SceneProps } from '../types';
import { Belt } from './Belt';
import { Bin } from './Bin';
import { getBeltFrame, getBinFrame, SLOT_SIZE } from './layout';
import { describeFigure, isInCategory, type ShapesData, type ShapesMove, type SortData } from './model';
import { PiecePicture } from './PiecePicture';

const DROP_MARGIN = 4;

type Props = SceneProps<ShapesData, ShapesMove> & { data: SortData };

/** The belt and its bins. A piece is dragged to a bin, or tapped and then sent with a tap on the bin. */
export function SortingLine({ data, item, move, phase, focus, onChange }: Props): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const playEffect = useSoundEffect();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { pieces, bins } = data;
  const activeIndex = phase === 'solution' ? Number(focus) : selectedIndex;
  const focusedPiece = focus === undefined ? undefined : pieces[Number(focus)];
  const beltY = getBeltFrame(sceneHeight).y;

  const movePiece = (pieceIndex: number, binIndex: number | null): void => {
    setSelectedIndex(null);
    onChange({
      ...move,
      binIndices: move.binIndices.map((current, index) => (index === pieceIndex ? binIndex : current)),
    });
  };
  const toggleSelection = (pieceIndex: number): void => {
    playEffect('pop');
    setSelectedIndex(pieceIndex === selectedIndex ? null : pieceIndex);
  };
  const dropPiece = (pieceIndex: number, point: Point): boolean => {
    const binIndex = bins.findIndex((_, index) =>
      containsPoint(getBinFrame(sceneHeight, index, bins.length), point, DROP_MARGIN),
    );
    if (binIndex < 0) return false;
    playEffect('thud');
    movePiece(pieceIndex, binIndex);
    return true;
  };

  const beltPieces = pieces.map((piece, pieceIndex): ConveyorPiece | null => {
    if (move.binIndices[pieceIndex] !== null) return null;
    return {
      label: `Shape ${pieceIndex + 1}: ${describeFigure(piece.figure)}${pieceIndex === selectedIndex ? ', picked up' : ''}`,
      style: pieceIndex === activeIndex && styles.active,
      onTap: () => toggleSelection(pieceIndex),
      onDrop: (point) => dropPiece(pieceIndex, point),
      children: (
        <PiecePicture
          piece={piece}
          pieceIndex={pieceIndex}
          size={SLOT_SIZE - 2}
          hasCornerDots={item.hasSupport || phase === 'solution'}
        />
      ),
    };
  });
  return (
    <>
      {bins.map((category, binIndex) => (
        <Bin
          key={category.label}
          category={category}
          frame={getBinFrame(sceneHeight, binIndex, bins.length)}
          contents={pieces
            .map((piece, pieceIndex) => ({ piece, pieceIndex }))
            .filter(({ pieceIndex }) => move.binIndices[pieceIndex] === binIndex)}
          isHighlighted={focusedPiece ? isInCategory(focusedPiece.figure, category) : selectedIndex !== null}
          onPress={() => selectedIndex !== null && movePiece(selectedIndex, binIndex)}
          onPressPiece={(pieceIndex) =>
            selectedIndex === null ? movePiece(pieceIndex, null) : movePiece(selectedIndex, binIndex)
          }
        />
      ))}
      <Belt pieces={beltPieces} isStopped={selectedIndex !== null} />
      <GuideHand
        controlId="shape-factory/sort"
        from={{ x: SCENE_WIDTH / 2, y: beltY + 50 }}
        to={{ x: SCENE_WIDTH / 2, y: beltY + 170 }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  active: {
    borderRadius: radii.medium,
    backgroundColor: palette.white,
    boxShadow: `0 0 0 4px ${palette.gold}`,
  },
});
