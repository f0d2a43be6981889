import { Fragment, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { createRange } from '../../engine/arrays';
import { palette } from '../../styles/theme';
import { BLOCK_COLORS } from '../kit/baseTen';
import { getCenter, type Frame, type Point } from '../kit/geometry';
import type { CargoContents, CrystalState } from './cargoModel';
import { createGemPath, createRodPath } from './crystalPaths';
import { CART_SIZE } from './layout';

/** The ten-frame that is painted on the side of a cart. */
const TEN_FRAME = { x: 15, y: 45, cellSize: 22 };
const GIVEN_COLORS = { fill: '#6FDDF5', edge: '#126E8C' };
const REMOVED_COLORS = { fill: palette.white, edge: palette.slate };
const STATES: CrystalState[] = ['given', 'added', 'removed'];

function getColors(state: CrystalState, place: keyof CargoContents): { fill: string; stroke: string } {
  const { fill, edge } = { given: GIVEN_COLORS, added: BLOCK_COLORS[place], removed: REMOVED_COLORS }[state];
  return { fill, stroke: edge };
}

function listIndices(states: CrystalState[], state: CrystalState): number[] {
  return createRange(states.length).filter((index) => states[index] === state);
}

function getRodFrame(index: number): Frame {
  return { x: 8 + index * 11, y: 1, width: 8, height: 33 };
}

function getGemCenter(index: number): Point {
  const { x, y, cellSize } = TEN_FRAME;
  if (index < 10)
    return { x: x + ((index % 5) + 0.5) * cellSize, y: y + (Math.floor(index / 5) + 0.5) * cellSize };
  return { x: 126 - Math.floor((index - 10) / 2) * 17, y: index % 2 === 0 ? 26 : 10 };
}

/** Gems in a cart's ten-frame, with rods on top. Gems that do not fit pile up, and removed crystals are crossed out. */
export function Cargo({ tens, ones }: CargoContents): ReactNode {
  const crosses = [
    ...listIndices(tens, 'removed').map(getRodFrame).map(getCenter),
    ...listIndices(ones, 'removed').map(getGemCenter),
  ].map(({ x, y }) => `M${x - 6} ${y - 7}l12 14m0-14l-12 14`);
  return (
    <Svg {...CART_SIZE}>
      {STATES.map((state) => (
        <Fragment key={state}>
          {tens.includes(state) && (
            <Path
              d={listIndices(tens, state).map(getRodFrame).map(createRodPath).join('')}
              strokeWidth={0.7}
              {...getColors(state, 'tens')}
            />
          )}
          {ones.includes(state) && (
            <Path
              d={listIndices(ones, state)
                .map((index) => createGemPath(getGemCenter(index), 9))
                .join('')}
              {...getColors(state, 'ones')}
            />
          )}
        </Fragment>
      ))}
      {crosses.length > 0 && (
        <Path d={crosses.join('')} stroke={palette.wrong} strokeWidth={2.6} strokeLinecap="round" />
      )}
    </Svg>
  );
}
