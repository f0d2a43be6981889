import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { blueSeed, pinkSeed, signFlower, yellowSeed } from '../../assets/art/fact-vine';
import { Picture } from '../../components/Picture';
import { getElement } from '../../engine/arrays';
import { convertToSpeech } from '../../engine/words';
import { SceneText } from '../kit/SceneText';
import { formatPiece, type FactVineData, type Piece } from './model';

const SEED_SOURCES = [yellowSeed, pinkSeed, blueSeed];

/** For accessibility labels: "7", "plus" or "mystery seed". */
export function describePiece(piece: Piece, { hiddenSeed }: FactVineData): string {
  if (piece === hiddenSeed) return 'mystery seed';
  return typeof piece === 'number' ? String(piece) : convertToSpeech(piece);
}

interface PieceFaceProps {
  piece: Piece;
  data: FactVineData;
  digits: string;
  size: number;
}

/** Fills a parent of `size` that centres its children. A seed keeps its colour on every leaf. */
export function PieceFace({ piece, data, digits, size }: PieceFaceProps): ReactNode {
  const source = typeof piece === 'number' ? getElement(SEED_SOURCES, data.seeds.indexOf(piece)) : signFlower;
  const text = formatPiece(piece, data.hiddenSeed, digits);
  const seedFontRatio = text.length > 2 ? 0.42 : 0.54;
  return (
    <>
      <Picture source={source} style={StyleSheet.absoluteFill} />
      <SceneText size={size * (typeof piece === 'number' ? seedFontRatio : 0.72)}>{text}</SceneText>
    </>
  );
}
