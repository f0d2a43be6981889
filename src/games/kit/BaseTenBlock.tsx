import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { createRange } from '../../engine/arrays';
import { BLOCK_COLORS, type Place } from './baseTen';
import { SceneSvg } from './SceneSvg';

const GRID_SIZES: Record<Place, { columnCount: number; rowCount: number }> = {
  hundreds: { columnCount: 10, rowCount: 10 },
  tens: { columnCount: 1, rowCount: 10 },
  ones: { columnCount: 1, rowCount: 1 },
};

export function getBlockSize(place: Place, unitSize: number): { width: number; height: number } {
  return { width: GRID_SIZES[place].columnCount * unitSize, height: GRID_SIZES[place].rowCount * unitSize };
}

/** A hundred flat, ten rod or one cube, made of squares of `unitSize`. */
export function BaseTenBlock({ place, unitSize }: { place: Place; unitSize: number }): ReactNode {
  const { columnCount, rowCount } = GRID_SIZES[place];
  const { fill, edge } = BLOCK_COLORS[place];
  const { width, height } = getBlockSize(place, unitSize);
  const gridLines = [
    ...createRange(columnCount - 1, 1).map((column) => `M${column * unitSize} 0V${height}`),
    ...createRange(rowCount - 1, 1).map((row) => `M0 ${row * unitSize}H${width}`),
  ];
  return (
    <SceneSvg width={width} height={height}>
      <Rect
        x={0.6}
        y={0.6}
        width={width - 1.2}
        height={height - 1.2}
        rx={1.5}
        fill={fill}
        stroke={edge}
        strokeWidth={1.2}
      />
      {gridLines.length > 0 && <Path d={gridLines.join('')} stroke={edge} strokeWidth={0.6} opacity={0.6} />}
    </SceneSvg>
  );
}
