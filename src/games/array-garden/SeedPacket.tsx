import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { seedPacket } from '../../assets/art/array-garden';
import { Picture } from '../../components/Picture';
import { createRange } from '../../engine/arrays';
import { Box } from '../kit/Box';
import { useSceneLayout } from '../kit/Stage';
import { CROP_IMAGES } from './cropImages';
import { formatBed, type ArraysData, type Bed } from './model';

const SEED_SPACING = 20;

function formatSeedsPath({ rowCount, columnCount }: Bed): string {
  return createRange(rowCount)
    .flatMap((row) =>
      createRange(columnCount).map(
        (column) =>
          `M${(column + 0.5) * SEED_SPACING} ${row * SEED_SPACING + 2}q6 5 6 9a6 6 0 0 1-12 0q0-4 6-9z`,
      ),
    )
    .join('');
}

/** Pictures the bed to copy as seeds, or the crop when the question describes the bed. */
export function SeedPacket({ data: { bed, crop, showsPlan } }: { data: ArraysData }): ReactNode {
  const { sceneHeight } = useSceneLayout();
  return (
    <Box
      frame={{ x: 18, y: sceneHeight - 136, width: 124, height: 132 }}
      label={`Seed packet: ${showsPlan ? formatBed(bed) : crop}`}
    >
      <Picture source={seedPacket} style={StyleSheet.absoluteFill} />
      <Box frame={{ x: 8, y: 20, width: 108, height: 105 }}>
        {showsPlan ? (
          <Svg width={bed.columnCount * SEED_SPACING} height={bed.rowCount * SEED_SPACING}>
            <Path d={formatSeedsPath(bed)} fill="#8A5426" />
          </Svg>
        ) : (
          <Picture source={CROP_IMAGES[crop]} size={90} />
        )}
      </Box>
    </Box>
  );
}
