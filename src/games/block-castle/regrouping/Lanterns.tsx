import type { ReactNode } from 'react';
import { lantern } from '../../../assets/art/block-castle';
import { AnimatedView } from '../../../components/AnimatedView';
import { Picture } from '../../../components/Picture';
import { createCenteredFrame, SCENE_WIDTH } from '../../kit/geometry';
import { Tween } from '../../kit/Tween';

const LANTERN_SIZE = 46;
/** In launch order. `depth` is the fraction of the sky's height that lies above the lantern. */
const LANTERNS = [
  { x: 104, depth: 0.16 },
  { x: 258, depth: 0.13 },
  { x: 26, depth: 0.3 },
  { x: 334, depth: 0.26 },
  { x: 58, depth: 0.12 },
  { x: 304, depth: 0.1 },
  { x: 146, depth: 0.09 },
  { x: 218, depth: 0.1 },
  { x: 76, depth: 0.33 },
  { x: 286, depth: 0.31 },
];

/** One sky lantern rises from the gate for each solved item. */
export function Lanterns({ solvedCount, skyHeight }: { solvedCount: number; skyHeight: number }): ReactNode {
  // The next lantern waits unseen at the gate, so that a right answer only has to move it.
  return LANTERNS.slice(0, solvedCount + 1).map(({ x, depth }, index) => {
    const isLaunched = index < solvedCount;
    const center = isLaunched
      ? { x, y: depth * skyHeight }
      : { x: SCENE_WIDTH / 2, y: skyHeight - LANTERN_SIZE };
    return (
      <Tween
        key={index}
        frame={createCenteredFrame(center, LANTERN_SIZE)}
        opacity={isLaunched ? 1 : 0}
        durationMs={1200}
        easing="decelerate"
      >
        <AnimatedView animation="bob" delayMs={index * 170}>
          <Picture source={lantern} size={LANTERN_SIZE} />
        </AnimatedView>
      </Tween>
    );
  });
}
