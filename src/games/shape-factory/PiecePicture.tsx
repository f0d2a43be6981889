import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { getElement } from '../../engine/arrays';
import { palette } from '../../styles/theme';
import type { Point } from '../kit/geometry';
import { formatCirclesPath, formatPolygonPath, scalePoints } from '../kit/polygon';
import type { Piece } from './model';
import { SOLIDS, type SolidName } from './solids';

const RADIUS = 46;
const COLORS = [
  { fill: '#FF7A93', stroke: '#9C1F42' },
  { fill: '#FFCB3D', stroke: '#8F5E00' },
  { fill: '#5FD68B', stroke: '#146B3C' },
  { fill: '#B592FF', stroke: '#53309E' },
];

/** Centres `corners` on the origin and scales them uniformly, so that they fit at any rotation. */
function fitCorners(corners: Point[]): Point[] {
  const getMidpoint = (values: number[]): number => (Math.min(...values) + Math.max(...values)) / 2;
  const centerX = getMidpoint(corners.map(({ x }) => x));
  const centerY = getMidpoint(corners.map(({ y }) => y));
  const centered = corners.map(({ x, y }) => ({ x: x - centerX, y: y - centerY }));
  return scalePoints(centered, RADIUS / Math.max(...centered.map(({ x, y }) => Math.hypot(x, y))));
}

function FlatPaths({ corners, hasCornerDots }: { corners: Point[]; hasCornerDots: boolean }): ReactNode {
  const points = fitCorners(corners);
  return (
    <>
      <Path d={formatPolygonPath(points)} strokeWidth={3.5} />
      {hasCornerDots && <Path d={formatCirclesPath(points, 4.5)} fill={palette.white} strokeWidth={2} />}
    </>
  );
}

function SolidPaths({ name }: { name: SolidName }): ReactNode {
  const { outlinePath, highlightPath, shadowPath, frontEdgesPath = '', backEdgesPath } = SOLIDS[name];
  return (
    <>
      <Path d={outlinePath} stroke="none" />
      <Path d={highlightPath} fill={palette.white} opacity={0.45} stroke="none" />
      <Path d={shadowPath} fill={palette.ink} opacity={0.16} stroke="none" />
      <Path d={backEdgesPath} fill="none" strokeWidth={1.8} strokeDasharray="2 4.5" />
      <Path d={outlinePath + frontEdgesPath} fill="none" strokeWidth={2.8} />
    </>
  );
}

interface PiecePictureProps {
  piece: Piece;
  /** Selects the colour, so that colour says nothing about the figure. */
  pieceIndex: number;
  size: number;
  hasCornerDots: boolean;
}

export function PiecePicture({ piece, pieceIndex, size, hasCornerDots }: PiecePictureProps): ReactNode {
  const { figure, rotation } = piece;
  return (
    <Svg width={size} height={size} viewBox="-52 -52 104 104">
      <G
        transform={`rotate(${rotation})`}
        strokeLinejoin="round"
        strokeLinecap="round"
        {...getElement(COLORS, pieceIndex)}
      >
        {figure.type === 'flat' ? (
          <FlatPaths corners={figure.corners} hasCornerDots={hasCornerDots} />
        ) : (
          <SolidPaths name={figure.name} />
        )}
      </G>
    </Svg>
  );
}
