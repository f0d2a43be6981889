import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { createCenteredFrame, type Point } from '../kit/geometry';
import { formatCirclesPath, formatPolygonPath } from '../kit/polygon';
import { SceneText } from '../kit/SceneText';
import { listCorners } from './band';
import { BOARD_SIZE, getPegCenter } from './layout';

const BAND_COLOR = '#FF5C7C';
const BAND_EDGE_COLOR = '#9C1F42';

interface BandPictureProps {
  /** Must not be empty. */
  pegs: Point[];
  isFilled: boolean;
  areCornersMarked: boolean;
  areCornersNumbered: boolean;
}

export function BandPicture({
  pegs,
  isFilled,
  areCornersMarked,
  areCornersNumbered,
}: BandPictureProps): ReactNode {
  const pegCenters = pegs.map(getPegCenter);
  const cornerCenters = listCorners(pegs).map(getPegCenter);
  const path = formatPolygonPath(pegCenters);
  return (
    <>
      <Svg width={BOARD_SIZE} height={BOARD_SIZE}>
        <Path
          d={path}
          fill={palette.gold}
          fillOpacity={isFilled ? 1 : 0.35}
          stroke={BAND_EDGE_COLOR}
          strokeWidth={11}
          strokeLinejoin="round"
        />
        <Path d={path} fill="none" stroke={BAND_COLOR} strokeWidth={7} strokeLinejoin="round" />
        <Path
          d={formatCirclesPath(pegCenters, 10)}
          fill={palette.white}
          stroke={BAND_EDGE_COLOR}
          strokeWidth={4}
        />
        {areCornersMarked && (
          <Path
            d={formatCirclesPath(cornerCenters, 18)}
            fill="none"
            stroke={palette.cyanEdge}
            strokeWidth={3}
          />
        )}
      </Svg>
      {areCornersNumbered &&
        cornerCenters.map((center, index) => (
          <Box key={index} frame={createCenteredFrame(center, 34)} style={styles.number}>
            <SceneText size={20}>{index + 1}</SceneText>
          </Box>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  number: {
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: BAND_EDGE_COLOR,
    backgroundColor: palette.white,
  },
});
