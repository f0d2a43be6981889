import { useId, type ReactNode } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';
import { createRange } from '../../engine/arrays';
import type { Point } from '../kit/geometry';
import { formatCirclesPath, formatPolygonPath, getCirclePoint, scalePoints } from '../kit/polygon';
import { SceneSvg } from '../kit/SceneSvg';
import { getHalfHeight, getOutline, type PizzaShape } from './pizza';

/** SVG units per pizza unit. */
const UNIT = 100;
/** The picture's side ÷ the pizza's radius. It leaves room for the outline. */
export const PICTURE_SIZE_RATIO = 2.08;
export const CUT_COLOR = '#6E3410';
const COLORS = {
  crust: '#E5A455',
  sauce: '#E2492F',
  cheese: '#FFDD73',
  toppedCheese: '#FFB347',
  bubble: '#FFF0B3',
  herb: '#4E9A3D',
  pepperoni: '#D2352B',
  pepperoniEdge: '#931C18',
};
const GOLDEN_ANGLE = 137.5;

function createRing(count: number, radius: number, startDegrees: number): Point[] {
  return scalePoints(
    createRange(count).map((index) => getCirclePoint(startDegrees + (360 * index) / count)),
    radius,
  );
}

function createSpiral(count: number, radius: number, startDegrees: number): Point[] {
  return createRange(count, 1).flatMap((index) =>
    createRing(1, radius * Math.sqrt(index / count), startDegrees + index * GOLDEN_ANGLE),
  );
}

function createLayerPaths(
  shape: PizzaShape,
): Record<'crust' | 'cheese' | 'bubbles' | 'herbs' | 'pepperoni', string> {
  const halfHeight = getHalfHeight(shape);
  const pepperoniCenters =
    shape === 'round'
      ? [...createRing(12, 62, 15), ...createRing(5, 28, 20)]
      : createRange(16).map((index) => ({
          x: ((index % 4) - 1.5) * 42,
          y: (Math.floor(index / 4) - 1.5) * 42 * halfHeight,
        }));
  return {
    crust: formatPolygonPath(scalePoints(getOutline(shape), UNIT)),
    cheese: formatPolygonPath(scalePoints(getOutline(shape), UNIT * 0.85)),
    bubbles: formatCirclesPath(createSpiral(13, 70 * halfHeight, 0), 7),
    herbs: formatCirclesPath(createSpiral(22, 76 * halfHeight, 70), 1.7),
    pepperoni: formatCirclesPath(pepperoniCenters, 11.5),
  };
}

const LAYER_PATHS = {
  round: createLayerPaths('round'),
  square: createLayerPaths('square'),
  rectangular: createLayerPaths('rectangular'),
};

function formatSlicesPath(slices: Point[][]): string {
  return slices.map((slice) => formatPolygonPath(scalePoints(slice, UNIT))).join('');
}

interface PizzaPictureProps {
  shape: PizzaShape;
  /** The slices to draw, each at its position in the whole pizza. */
  slices: Point[][];
  toppedSlices: Point[][];
  radius: number;
}

export function PizzaPicture({ shape, slices, toppedSlices, radius }: PizzaPictureProps): ReactNode {
  const id = useId();
  const paths = LAYER_PATHS[shape];
  const slicesPath = formatSlicesPath(slices);
  const toppedPath = formatSlicesPath(toppedSlices);
  // Android caches a ClipPath's outline after the first draw, so a changed outline needs a remount.
  const clipKey = `${slicesPath}/${toppedPath}`;
  const size = radius * PICTURE_SIZE_RATIO;
  return (
    <SceneSvg key={clipKey} width={size} height={size} viewBox="-104 -104 208 208">
      <Defs>
        <ClipPath id={`${id}slices`}>
          <Path d={slicesPath} />
        </ClipPath>
        <ClipPath id={`${id}topped`}>
          <Path d={toppedPath} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id}slices)`}>
        <Path d={paths.crust} fill={COLORS.crust} />
        <Path
          d={paths.cheese}
          fill={COLORS.cheese}
          stroke={COLORS.sauce}
          strokeWidth={6}
          strokeLinejoin="round"
        />
        <Path d={paths.bubbles} fill={COLORS.bubble} />
        <Path d={paths.herbs} fill={COLORS.herb} />
      </G>
      {toppedSlices.length > 0 && (
        <G clipPath={`url(#${id}topped)`}>
          <Path d={paths.cheese} fill={COLORS.toppedCheese} />
          <Path d={paths.pepperoni} fill={COLORS.pepperoni} stroke={COLORS.pepperoniEdge} strokeWidth={2} />
        </G>
      )}
      <Path
        d={slicesPath}
        fill="none"
        stroke={CUT_COLOR}
        strokeWidth={(2 * UNIT) / radius}
        strokeLinejoin="round"
      />
    </SceneSvg>
  );
}
