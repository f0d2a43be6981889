import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { star } from '../../assets/art/common';
import { goldLantern, redLantern, tealLantern } from '../../assets/art/tricks';
import { Picture } from '../../components/Picture';
import { createRange, getElement } from '../../engine/arrays';
import { formatCount } from '../../engine/words';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { Burst } from '../kit/Burst';
import { getCenter, SCENE_WIDTH } from '../kit/geometry';
import { useSceneState } from '../kit/SceneContext';
import { SceneText } from '../kit/SceneText';
import { TrophyRow } from '../kit/TrophyRow';
import { getLanternProgress, LANTERN_COUNT } from './pondModel';

/** The cord is wider than the scene, so that it reaches a tablet's edges. */
const CORD_FRAME = { x: -90, y: -18, width: 540, height: 44 };
const CORD_SAG = 40;
const STAR_FRAME = { x: 148, y: -2, width: 64, height: 28 };
const SOURCES = [redLantern, goldLantern, tealLantern];

function getCordY(x: number): number {
  const fraction = (x - CORD_FRAME.x) / CORD_FRAME.width;
  return CORD_FRAME.y + 4 * CORD_SAG * fraction * (1 - fraction);
}

const LANTERNS = createRange(LANTERN_COUNT).map((index) => {
  const centerX = 22.5 + index * 35;
  return {
    source: getElement(SOURCES, index % SOURCES.length),
    frame: { x: centerX - 24, y: getCordY(centerX), width: 48, height: 56 },
  };
});

/** The endless trace: a lantern per solved item, and a star per full string. */
export function LanternString({ y, solvedCount }: { y: number; solvedCount: number }): ReactNode {
  const { litCount, starCount } = getLanternProgress(solvedCount, useSceneState().phase);
  return (
    <Box
      label={`${formatCount(litCount, 'lantern')} lit, ${formatCount(starCount, 'star')}`}
      frame={{ x: 0, y, width: SCENE_WIDTH, height: 78 }}
    >
      <Box frame={CORD_FRAME}>
        <Svg width={CORD_FRAME.width} height={CORD_FRAME.height}>
          <Path
            d={`M0 0Q${CORD_FRAME.width / 2} ${2 * CORD_SAG} ${CORD_FRAME.width} 0`}
            fill="none"
            stroke="#4A2C63"
            strokeWidth={2}
          />
        </Svg>
      </Box>
      <TrophyRow trophies={LANTERNS} solvedCount={litCount} />
      {starCount > 0 && (
        <Box frame={STAR_FRAME} style={styles.starCount}>
          <Picture source={star} size={20} />
          <SceneText size={17}>{starCount}</SceneText>
        </Box>
      )}
      <Burst center={getCenter(STAR_FRAME)} size={300} isActive={litCount === LANTERN_COUNT} />
    </Box>
  );
}

const styles = StyleSheet.create({
  starCount: {
    flexDirection: 'row',
    gap: 3,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: palette.gold,
    backgroundColor: palette.cream,
  },
});
