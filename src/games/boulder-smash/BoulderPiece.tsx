import type { ReactNode } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';
import { createRange } from '../../engine/arrays';
import { BLOCK_COLORS } from '../kit/baseTen';
import { createCenteredFrame, type Point } from '../kit/geometry';
import { SceneSvg } from '../kit/SceneSvg';
import { createGemPath, createRodPath } from './crystalPaths';
import { getCutOffset, type BoulderLayout } from './layout';

/** Back to front. Each x,y pair is a percentage of the boulder's frame. */
const ROCK_LAYERS = [
  {
    polygons: 'M13,98 3,84 1,58 3,34 11,15 27,4 50,1 72,3 88,14 97,33 99,60 97,84 87,98z',
    fill: '#8F8AA8',
    stroke: '#3A3452',
    strokeWidth: 4,
  },
  { polygons: 'M5,35 12,17 28,6 50,3 43,15 24,21 14,34zM53,3 71,5 80,11 66,17z', fill: '#C9C5DB' },
  { polygons: 'M50,3 53,3 66,17 80,11 87,16 80,29 48,31 24,21 43,15z', fill: '#ABA6C1' },
  { polygons: 'M87,16 96,34 98,60 96,83 86,97 14,97 4,83 3,70 50,80 84,60 80,29z', fill: '#6C6688' },
  {
    polygons:
      'M5,60 8,41 18,36 27,38 38,34 50,37 62,34 73,38 83,36 92,41 95,60 93,83 82,89 70,87 58,90 44,87 31,90 18,88 7,83z',
    fill: '#35206B',
    stroke: '#C7A4FF',
    strokeWidth: 5,
  },
  {
    polygons:
      'M10,42 14,48 18,38 23,46 27,40 33,45 38,36 44,46 50,39 56,45 62,36 68,46 73,40 78,46 83,38 87,48 90,42zM9,82 15,78 19,86 25,80 31,88 38,80 44,85 51,80 58,88 64,80 70,85 76,80 82,87 86,78 91,82z',
    fill: '#5B3BA8',
  },
];
/** The crack's distance from the cut, at evenly spaced heights. It runs straight between the crystals. */
const CRACK_PROFILE = [0, 9, -8, 6, -2, 1, -1, 1, -2, 7, -4];
const CRYSTAL_ROW_FRACTION = 0.62;

interface BoulderPieceProps {
  layout: BoulderLayout;
  crystals: number[];
  /** The piece holds the crystals from `startIndex` up to, but not including, `endIndex`. */
  startIndex: number;
  endIndex: number;
}

function scalePolygons(polygons: string, { frame }: BoulderLayout): string {
  return polygons.replace(
    /(\d+),(\d+)/g,
    (_, x: string, y: string) => `${(Number(x) * frame.width) / 100},${(Number(y) * frame.height) / 100}`,
  );
}

/** The piece's edge at `cutIndex`, top to bottom. Both pieces share the points of a crack. */
function listEdgePoints(layout: BoulderLayout, cutIndex: number): Point[] {
  const { width, height } = layout.frame;
  return CRACK_PROFILE.map((offset, index) => {
    const y = (height * index) / (CRACK_PROFILE.length - 1);
    if (cutIndex === 0) return { x: 0, y };
    return { x: cutIndex === layout.crystalCount ? width : getCutOffset(layout, cutIndex) + offset, y };
  });
}

/** One piece of the geode, drawn at its position within the whole boulder's frame. */
export function BoulderPiece({ layout, crystals, startIndex, endIndex }: BoulderPieceProps): ReactNode {
  const { width, height } = layout.frame;
  const clipId = `boulder-${startIndex}-${endIndex}`;
  const clipPoints = [...listEdgePoints(layout, startIndex), ...listEdgePoints(layout, endIndex).reverse()];
  const listCenters = (value: number): Point[] =>
    createRange(endIndex - startIndex, startIndex)
      .filter((index) => crystals[index] === value)
      .map((index) => ({ x: getCutOffset(layout, index + 0.5), y: height * CRYSTAL_ROW_FRACTION }));
  const rodPaths = listCenters(10).map((center) =>
    createRodPath(createCenteredFrame(center, 14, height * 0.42)),
  );
  const gemRadius = Math.min(crystals.includes(10) ? 11 : 21, layout.stride * 0.46);
  const gemPaths = listCenters(1).map((center) => createGemPath(center, gemRadius));
  return (
    // Android caches a ClipPath's outline, so a new outline needs a new Svg.
    <SceneSvg key={clipId} width={width} height={height}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={`M${clipPoints.map(({ x, y }) => `${x} ${y}`).join('L')}z`} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        {ROCK_LAYERS.map(({ polygons, ...paint }) => (
          <Path key={paint.fill} d={scalePolygons(polygons, layout)} strokeLinejoin="round" {...paint} />
        ))}
      </G>
      {rodPaths.length > 0 && (
        <Path d={rodPaths.join('')} fill={BLOCK_COLORS.tens.fill} stroke={BLOCK_COLORS.tens.edge} />
      )}
      {gemPaths.length > 0 && (
        <Path
          d={gemPaths.join('')}
          fill={BLOCK_COLORS.ones.fill}
          stroke={BLOCK_COLORS.ones.tint}
          strokeWidth={1.3}
          strokeLinejoin="round"
        />
      )}
    </SceneSvg>
  );
}
