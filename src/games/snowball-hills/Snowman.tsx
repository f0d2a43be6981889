import type { ReactNode } from 'react';
import { arms, buttons, carrot, face, hat, penguin, scarf, snowball } from '../../assets/art/snowball-hills';
import { Box } from '../kit/Box';
import { clampValue, SCENE_WIDTH } from '../kit/geometry';
import { useSceneLayout } from '../kit/Stage';
import { TrophyRow } from '../kit/TrophyRow';

const SIZE = { width: 110, height: 160 };
/** From the bottom of the scene to the snowman's knoll in the backdrop. */
const KNOLL_ELEVATION = 338;

// One part per solved item, in order.
const PARTS = [
  { source: snowball, frame: { x: 19, y: 90, width: 72, height: 72 } },
  { source: snowball, frame: { x: 27, y: 56, width: 56, height: 56 } },
  { source: snowball, frame: { x: 33, y: 22, width: 44, height: 44 } },
  { source: face, frame: { x: 39, y: 34, width: 32, height: 24 } },
  { source: carrot, frame: { x: 52, y: 41, width: 24, height: 10 } },
  { source: arms, frame: { x: 0, y: 52, width: 110, height: 36 } },
  { source: buttons, frame: { x: 50, y: 78, width: 10, height: 54 } },
  { source: scarf, frame: { x: 33, y: 57, width: 48, height: 38 } },
  { source: hat, frame: { x: 32, y: 0, width: 46, height: 33 } },
  { source: penguin, frame: { x: -8, y: 114, width: 48, height: 48 } },
];

/** The round's trace: the faint outline of a snowman that gains one part per solved item. */
export function Snowman({ solvedCount }: { solvedCount: number }): ReactNode {
  const groundY = useSceneLayout().sceneHeight - KNOLL_ELEVATION;
  const scale = clampValue((groundY - 8) / SIZE.height, 0.9, 1.3);
  return (
    <Box
      frame={{ x: SCENE_WIDTH - SIZE.width - 4, y: groundY - SIZE.height, ...SIZE }}
      style={{ transformOrigin: 'right bottom', transform: [{ scale }] }}
    >
      <TrophyRow trophies={PARTS} solvedCount={solvedCount} />
    </Box>
  );
}
