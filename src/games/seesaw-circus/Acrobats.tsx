import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  hamsterAcrobat,
  frogAcrobat,
  koalaAcrobat,
  lionAcrobat,
  monkeyAcrobat,
  pigAcrobat,
} from '../../assets/art/seesaw-circus';
import { Picture } from '../../components/Picture';
import { Box } from '../kit/Box';
import { clampValue, SCENE_WIDTH } from '../kit/geometry';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';

const ACROBAT_SIZE = { width: 52, height: 58 };
const ROW_HEIGHT = 38;
const PYRAMID_SIZE = { width: 4 * ACROBAT_SIZE.width, height: ACROBAT_SIZE.height + 3 * ROW_HEIGHT };
/** From the bottom of the scene to the high wire in the backdrop. */
const WIRE_ELEVATION = 384;

// Rows from the wire upwards.
const ACROBATS = [
  [lionAcrobat, pigAcrobat, koalaAcrobat, monkeyAcrobat],
  [frogAcrobat, lionAcrobat, pigAcrobat],
  [monkeyAcrobat, frogAcrobat],
  [hamsterAcrobat],
].flatMap((sources, row) =>
  sources.map((source, column) => ({
    source,
    x: (column + row / 2) * ACROBAT_SIZE.width,
    y: (3 - row) * ROW_HEIGHT,
  })),
);

/** The round's trace: one acrobat per solved item flips into a pyramid on the high wire. */
export function Acrobats({ solvedCount }: { solvedCount: number }): ReactNode {
  const wireY = useSceneLayout().sceneHeight - WIRE_ELEVATION;
  const scale = clampValue((wireY - 6) / PYRAMID_SIZE.height, 0.6, 1.3);
  return (
    <Box
      frame={{ x: (SCENE_WIDTH - PYRAMID_SIZE.width) / 2, y: wireY - PYRAMID_SIZE.height, ...PYRAMID_SIZE }}
      style={{ transformOrigin: 'bottom', transform: [{ scale }] }}
    >
      {ACROBATS.map(({ source, x, y }, index) => (
        <Tween
          key={index}
          frame={{ x, y, ...ACROBAT_SIZE }}
          opacity={index < solvedCount ? 1 : 0.22}
          rotation={index < solvedCount ? 360 : 0}
          durationMs={800}
        >
          <Picture source={source} style={StyleSheet.absoluteFill} />
        </Tween>
      ))}
    </Box>
  );
}
