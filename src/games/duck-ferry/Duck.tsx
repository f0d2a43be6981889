import type { ReactNode } from 'react';
import { duck, partyDuck, startledDuck } from '../../assets/art/duck-ferry';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { createCenteredFrame, type Point } from '../kit/geometry';
import { Tween } from '../kit/Tween';
import type { DuckPose } from './layout';

const IMAGE_SIZE = 56;
const DUCK_IMAGES = { calm: duck, startled: startledDuck, celebrating: partyDuck };

export type DuckMood = keyof typeof DUCK_IMAGES;

interface DuckProps extends DuckPose {
  mood?: DuckMood;
  rotation?: number;
  /** The center from which the duck hops on mount. */
  origin?: Point;
}

export function Duck({ x, y, size, mood = 'calm', rotation, origin }: DuckProps): ReactNode {
  const image = <Picture source={DUCK_IMAGES[mood]} size={IMAGE_SIZE} />;
  return (
    <Tween
      frame={createCenteredFrame({ x, y }, IMAGE_SIZE)}
      from={origin && createCenteredFrame(origin, IMAGE_SIZE)}
      scale={size / IMAGE_SIZE}
      rotation={rotation}
      durationMs={420}
      easing="overshoot"
    >
      {mood === 'startled' ? <AnimatedView animation="bob">{image}</AnimatedView> : image}
    </Tween>
  );
}
