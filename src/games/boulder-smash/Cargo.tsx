import { Fragment, type ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { createRange } from '../../engine/arrays';
import { palette } from '../../styles/theme';
import { BLOCK_COLORS } from '../kit/BaseTenBlock';
import { getCenter, type Frame, type Point } from '../kit/geometry';
import type { CargoContents, CrystalState } from './cargoModel';
import { createGemPath, createRodPath } from './crystalPaths';

export const CARGO_SIZE = { width: 164, height: 54 };
const CELL_SIZE = 18;
const FRAME_TOP = CARGO_SIZE.height - 2 * CELL_SIZE - 1;
const ROD_STRIDE = 7.8;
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

/** Rods beside a ten-frame of gems. Gems that do not fit pile up on top, and removed crystals are crossed out. */
export function Cargo({ tens, ones }: CargoContents): ReactNode {
  const left = (CARGO_SIZE.width - tens.length * ROD_STRIDE - 5 * CELL_SIZE) / 2;
  const frameLeft = left + tens.length * ROD_STRIDE;
  const getRodFrame = (index: number): Frame => ({
    x: left + index * ROD_STRIDE,
    y: FRAME_TOP,
    width: 5.6,
    height: 2 * CELL_SIZE,
  });
  const getGemCenter = (index: number): Point =>
    index < 10
      ? {
          x: frameLeft + ((index % 5) + 0.5) * CELL_SIZE,
          y: FRAME_TOP + (Math.floor(index / 5) + 0.5) * CELL_SIZE,
        }
      : { x: frameLeft + 5 * CELL_SIZE - (index - 9.5) * 14, y: FRAME_TOP - 8 };
  const columnLines = createRange(4, 1).map(
    (column) => `M${frameLeft + column * CELL_SIZE} ${FRAME_TOP}v${2 * CELL_SIZE}`,
  );
  const crosses = [
    ...listIndices(tens, 'removed').map(getRodFrame).map(getCenter),
    ...listIndices(ones, 'removed').map(getGemCenter),
  ].map(({ x, y }) => `M${x - 5} ${y - 6}l10 12m0-12l-10 12`);
  return (
    <Svg {...CARGO_SIZE}>
      <Rect
        x={frameLeft}
        y={FRAME_TOP}
        width={5 * CELL_SIZE}
        height={2 * CELL_SIZE}
        rx={3}
        fill={palette.cream}
        stroke="#5C3418"
        strokeWidth={2}
      />
      <Path
        d={`M${frameLeft} ${FRAME_TOP + CELL_SIZE}h${5 * CELL_SIZE}${columnLines.join('')}`}
        stroke="#B98A5A"
      />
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
                .map((index) => createGemPath(getGemCenter(index), 7))
                .join('')}
              {...getColors(state, 'ones')}
            />
          )}
        </Fragment>
      ))}
      {crosses.length > 0 && (
        <Path d={crosses.join('')} stroke={palette.danger} strokeWidth={2.2} strokeLinecap="round" />
      )}
    </Svg>
  );
}
