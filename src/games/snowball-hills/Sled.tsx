import type { ReactNode } from 'react';
import { sled } from '../../assets/art/snowball-hills';
import { Picture } from '../../components/Picture';
import { getFrameStyle, type Point } from '../kit/geometry';
import { GlidingDraggable } from '../kit/GlidingDraggable';
import { ScenePet } from '../kit/ScenePet';
import { Tween } from '../kit/Tween';
import { FALL_DURATION_MS, ROLL_DURATION_MS } from './layout';

const SIZE = { width: 72, height: 76 };
const PET_SIZE = { width: 54, height: 65 };
const CATCH_HEIGHT = 38;

interface SledProps {
  /** The centre of the runners. */
  position: Point;
  /** The pet jumps on top of the arriving snowball. */
  isCatching: boolean;
  onTap(): void;
  onDrop(point: Point): void;
}

export function Sled({ position, isCatching, onTap, onDrop }: SledProps): ReactNode {
  return (
    <GlidingDraggable
      label="Sled"
      frame={{ x: position.x - SIZE.width / 2, y: position.y - SIZE.height, ...SIZE }}
      onTap={onTap}
      onDrop={onDrop}
    >
      <Picture
        source={sled}
        style={getFrameStyle({ x: 0, y: SIZE.height - 28, width: SIZE.width, height: 28 })}
      />
      <Tween
        frame={{ x: 9, y: isCatching ? -CATCH_HEIGHT : 0, ...PET_SIZE }}
        delayMs={isCatching ? FALL_DURATION_MS / 2 : 0}
        durationMs={ROLL_DURATION_MS}
        easing="overshoot"
      >
        <ScenePet width={PET_SIZE.width} isStill />
      </Tween>
    </GlidingDraggable>
  );
}
