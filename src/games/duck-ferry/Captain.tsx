import type { ReactNode } from 'react';
import { helm } from '../../assets/art/duck-ferry';
import { Picture } from '../../components/Picture';
import { Box } from '../kit/Box';
import { getFrameStyle, type Point } from '../kit/geometry';
import { ScenePet } from '../kit/ScenePet';

/** The pet at the helm, standing on the point (`x`, `y`). */
export function Captain({ x, y }: Point): ReactNode {
  return (
    <Box frame={{ x: x - 40, y: y - 94, width: 80, height: 96 }}>
      <ScenePet width={80} isStill />
      <Picture source={helm} style={getFrameStyle({ x: 19, y: 61, width: 42, height: 42 })} />
    </Box>
  );
}
