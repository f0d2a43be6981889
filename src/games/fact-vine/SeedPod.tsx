import type { ReactNode } from 'react';
import { pod } from '../../assets/art/fact-vine';
import { Picture } from '../../components/Picture';
import { Draggable } from '../kit/Draggable';
import { getFrameStyle, SCENE_WIDTH, type Frame, type Point } from '../kit/geometry';
import { useSceneLayout } from '../kit/Stage';
import { getGroundY } from './layout';
import { SIGNS, type FactVineData, type Piece } from './model';
import { describePiece, PieceFace } from './PieceFace';

const POD_SIZE = { width: 232, height: 76 };
const PIECE_SIZE = 64;

function hasOpenSigns({ leaves }: FactVineData): boolean {
  return leaves.some(({ sign }) => sign === null);
}

function getPodFrame(data: FactVineData, sceneHeight: number): Frame {
  return {
    x: hasOpenSigns(data) ? 0 : (SCENE_WIDTH - POD_SIZE.width) / 2,
    y: getGroundY(sceneHeight) + 1,
    ...POD_SIZE,
  };
}

/** The seeds lie in the pod, and the signs follow beside it. */
export function getPieceFrame(pieceIndex: number, data: FactVineData, sceneHeight: number): Frame {
  const { x, y } = getPodFrame(data, sceneHeight);
  const inset = pieceIndex < data.seeds.length ? 20 : 38;
  return { x: x + inset + pieceIndex * PIECE_SIZE, y: y + 5, width: PIECE_SIZE, height: PIECE_SIZE };
}

interface SeedPodProps {
  data: FactVineData;
  digits: string;
  onTap(piece: Piece): void;
  onDrop(piece: Piece, point: Point): boolean;
}

/** An unlimited supply of the family's three seeds, and of both signs when a leaf lacks one. */
export function SeedPod({ data, digits, onTap, onDrop }: SeedPodProps): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const pieces: Piece[] = hasOpenSigns(data) ? [...data.seeds, ...SIGNS] : data.seeds;
  return (
    <>
      <Picture source={pod} style={getFrameStyle(getPodFrame(data, sceneHeight))} />
      {pieces.map((piece, index) => (
        <Draggable
          key={index}
          label={`Plant ${describePiece(piece, data)}`}
          frame={getPieceFrame(index, data, sceneHeight)}
          onTap={() => onTap(piece)}
          onDrop={(point) => onDrop(piece, point)}
        >
          <PieceFace piece={piece} data={data} digits={digits} size={PIECE_SIZE} />
        </Draggable>
      ))}
    </>
  );
}
