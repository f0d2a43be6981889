import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { wagon } from '../../assets/art/array-garden';
import { Picture } from '../../components/Picture';
import { createRange } from '../../engine/arrays';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { createCenteredFrame, getCenter, getFrameStyle } from '../kit/geometry';
import { CRATE_WALL_WIDTH, getHarvestPose, type CrateLayout } from './crateLayout';

function formatSlotPath(crate: CrateLayout, index: number): string {
  const { x, y, size } = getHarvestPose(crate, index);
  const radius = size * 0.42;
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - crate.frame.x - radius} ${y - crate.frame.y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

/** The wagon and its crate of empty slots. */
export function Wagon({ crate }: { crate: CrateLayout }): ReactNode {
  const { width, height } = crate.frame;
  const slotPaths = createRange(crate.slotCount).map((index) => formatSlotPath(crate, index));
  return (
    <>
      <Box
        frame={createCenteredFrame(
          getCenter(crate.frame),
          width + 2 * CRATE_WALL_WIDTH,
          height + 2 * CRATE_WALL_WIDTH,
        )}
        label={`Crate for ${crate.slotCount}`}
        style={styles.crate}
      >
        <Svg width={width} height={height}>
          <Path d={slotPaths.join('')} fill="#5E3718" stroke={palette.cream} strokeWidth={1.5} />
        </Svg>
      </Box>
      <Picture source={wagon} style={getFrameStyle(crate.wagonFrame)} />
    </>
  );
}

const styles = StyleSheet.create({
  crate: { borderRadius: radii.small, borderWidth: 3, borderColor: '#8A5426', backgroundColor: '#DDA45C' },
});
