import type { ReactNode } from 'react';
import { arm, hips, jaw, leg, neck, ribs, skull, tail, tailTip } from '../../assets/art/boulder-smash';
import { Box } from '../kit/Box';
import { clampValue, SCENE_WIDTH } from '../kit/geometry';
import { TrophyRow } from '../kit/TrophyRow';

const FOSSIL_SIZE = { width: 300, height: 130 };
const BONES = [
  { source: leg, frame: { x: 128, y: 58, width: 48, height: 70 } },
  { source: leg, frame: { x: 102, y: 60, width: 48, height: 70 } },
  { source: hips, frame: { x: 106, y: 36, width: 48, height: 44 } },
  { source: ribs, frame: { x: 148, y: 32, width: 60, height: 56 } },
  { source: tail, frame: { x: 54, y: 38, width: 58, height: 34 } },
  { source: tailTip, frame: { x: 2, y: 36, width: 58, height: 34 } },
  { source: arm, frame: { x: 196, y: 60, width: 34, height: 28 } },
  { source: neck, frame: { x: 200, y: 16, width: 36, height: 40 } },
  { source: jaw, frame: { x: 228, y: 34, width: 64, height: 30 } },
  { source: skull, frame: { x: 222, y: 0, width: 76, height: 46 } },
];

/** The round's trace: a dinosaur in the cliff above `bottomY`, with one bone dug out per solved item. */
export function Fossil({ bottomY, solvedCount }: { bottomY: number; solvedCount: number }): ReactNode {
  const scale = clampValue(bottomY / FOSSIL_SIZE.height, 0.72, 1.12);
  return (
    <Box
      frame={{ x: (SCENE_WIDTH - FOSSIL_SIZE.width) / 2, y: 10, ...FOSSIL_SIZE }}
      style={{ transformOrigin: 'top', transform: [{ scale }] }}
    >
      <TrophyRow trophies={BONES} solvedCount={solvedCount} />
    </Box>
  );
}
