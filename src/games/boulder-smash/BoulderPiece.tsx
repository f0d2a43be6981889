import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { createRange, getElement } from '../../engine/arrays';
import { BLOCK_COLORS } from '../kit/BaseTenBlock';
import { createCenteredFrame, type Point } from '../kit/geometry';
import { createGemPath, createRodPath } from './crystalPaths';
import { getCutOffset, type BoulderLayout } from './layout';

interface Outline {
  insetX: number;
  insetY: number;
  /** Scales END_PROFILE. */
  roundness: number;
}

const HOLLOW_INSET_Y = 26;
/** From the outside in: the rind, its highlight, and the hollow that holds the crystals. */
const LAYERS = [
  { outline: { insetX: 2, insetY: 2, roundness: 1 }, fill: '#85809B', stroke: '#433D5C', strokeWidth: 3 },
  { outline: { insetX: 7, insetY: 8, roundness: 1 }, fill: '#B9B5CA' },
  {
    outline: { insetX: 15, insetY: HOLLOW_INSET_Y, roundness: 0.25 },
    fill: '#3B2470',
    stroke: '#D9BFFF',
    strokeWidth: 3,
  },
];
/** Distances from a natural end of the boulder, at evenly spaced heights. */
const END_PROFILE = [26, 10, 3, 0, 0, 5, 20];
const CRACK_PROFILE = [0, 2.5, -2, 1, -2, 2.5, 0];
const BUMP_DEPTHS = [5, 0, 4, 0, 3];

interface BoulderPieceProps {
  layout: BoulderLayout;
  crystals: number[];
  /** The piece holds the crystals from `startIndex` up to, but not including, `endIndex`. */
  startIndex: number;
  endIndex: number;
}

/** The piece's edge at `cutIndex`, top to bottom. Both pieces share the points of a crack. */
function listEdgePoints(
  layout: BoulderLayout,
  cutIndex: number,
  { insetX, insetY, roundness }: Outline,
): Point[] {
  const { width, height } = layout.frame;
  const endOffsets = END_PROFILE.map((offset) => insetX + offset * roundness);
  let xValues = CRACK_PROFILE.map((offset) => getCutOffset(layout, cutIndex) + offset);
  if (cutIndex === 0) xValues = endOffsets;
  if (cutIndex === layout.crystalCount) xValues = endOffsets.map((offset) => width - offset);
  const top = insetY + getElement(BUMP_DEPTHS, cutIndex % BUMP_DEPTHS.length);
  return xValues.map((x, index) => ({
    x,
    y: top + ((height - insetY - top) * index) / (xValues.length - 1),
  }));
}

function createOutlinePath({ layout, startIndex, endIndex }: BoulderPieceProps, outline: Outline): string {
  const edges = createRange(endIndex - startIndex + 1, startIndex).map((cutIndex) =>
    listEdgePoints(layout, cutIndex, outline),
  );
  const topPoints = edges.map((edge) => getElement(edge, 0));
  const points = [...getElement(edges, 0).reverse(), ...topPoints, ...getElement(edges, -1)];
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}z`;
}

/** Chips and specks on the lower rind, one per crystal. */
function createTexturePath({ layout, startIndex, endIndex }: BoulderPieceProps): string {
  const marks = ['m0 8l3-7l-5-5', 'm-4-2h1m6 4h1', 'm-5 2l5-4l6 2'];
  return createRange(endIndex - startIndex, startIndex)
    .map(
      (index) =>
        `M${getCutOffset(layout, index + 0.5)} ${layout.frame.height - 15}${marks[index % marks.length]}`,
    )
    .join('');
}

/** One piece of the geode, drawn at its position within the whole boulder's frame. */
export function BoulderPiece(props: BoulderPieceProps): ReactNode {
  const { layout, crystals, startIndex, endIndex } = props;
  const { width, height } = layout.frame;
  const listCenters = (value: number): Point[] =>
    createRange(endIndex - startIndex, startIndex)
      .filter((index) => crystals[index] === value)
      .map((index) => ({ x: getCutOffset(layout, index + 0.5), y: height / 2 + 2 }));
  const rodPaths = listCenters(10).map((center) =>
    createRodPath(createCenteredFrame(center, 12, height - 2 * HOLLOW_INSET_Y - 12)),
  );
  const gemRadius = crystals.includes(10) ? Math.min(9, layout.stride * 0.34) : layout.stride * 0.38;
  const gemPaths = listCenters(1).map((center) => createGemPath(center, gemRadius));
  return (
    <Svg width={width} height={height}>
      {LAYERS.map(({ outline, ...paint }) => (
        <Path key={paint.fill} d={createOutlinePath(props, outline)} strokeLinejoin="round" {...paint} />
      ))}
      <Path d={createTexturePath(props)} fill="none" stroke="#6E6988" strokeWidth={2} strokeLinecap="round" />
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
    </Svg>
  );
}
