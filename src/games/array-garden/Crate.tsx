import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { createRange } from '../../engine/arrays';
import { palette } from '../../styles/theme';
import { Box } from '../kit/Box';
import { createCenteredFrame, getCenter } from '../kit/geometry';
import { formatCirclesPath } from '../kit/polygon';
import { SceneSvg } from '../kit/SceneSvg';
import { CRATE_WALL_WIDTH, getHarvestPose, type CrateLayout } from './crateLayout';

const COLORS = { edge: '#8A5426', wood: '#DDA45C', slot: '#5E3718' };

/** The walls follow the slots, so that a crate with too few of them does not seem to have room to spare. */
export function Crate({ crate }: { crate: CrateLayout }): ReactNode {
  const { slotCount, slotSize } = crate;
  const frame = createCenteredFrame(
    getCenter(crate.frame),
    crate.frame.width + 2 * CRATE_WALL_WIDTH,
    crate.frame.height + 2 * CRATE_WALL_WIDTH,
  );
  const centers = createRange(slotCount)
    .map((index) => getHarvestPose(crate, index))
    .map(({ x, y }) => ({ x: x - frame.x, y: y - frame.y }));
  const bodyPath = centers
    .map(({ x, y }) => `M${x - slotSize / 2} ${y - slotSize / 2}h${slotSize}v${slotSize}h${-slotSize}z`)
    .join('');
  return (
    <Box frame={frame} label={`Crate for ${slotCount}`}>
      <SceneSvg width={frame.width} height={frame.height}>
        <Path d={bodyPath} stroke={COLORS.edge} strokeWidth={2 * CRATE_WALL_WIDTH} strokeLinejoin="round" />
        <Path d={bodyPath} fill={COLORS.wood} stroke={COLORS.wood} strokeWidth={CRATE_WALL_WIDTH} />
        <Path
          d={formatCirclesPath(centers, slotSize * 0.42)}
          fill={COLORS.slot}
          stroke={palette.cream}
          strokeWidth={1.5}
        />
      </SceneSvg>
    </Box>
  );
}
