import type { ReactNode } from 'react';
import { PET_ASPECT_RATIO } from '../../../components/pet/Pet';
import { createCenteredFrame } from '../../kit/geometry';
import { ScenePet } from '../../kit/ScenePet';
import { Tween } from '../../kit/Tween';
import { getPadX, HOP_HALF_ANGLE, HOP_HEIGHT, HOP_RADIUS, PAD_Y } from './layout';
import { HOP_LENGTH } from './model';

const PET_WIDTH = 58;
const PET_HEIGHT = PET_WIDTH * PET_ASPECT_RATIO;
const HOP_MS = 520;
const PIVOT_SIZE = 2;

interface HoppingPetProps {
  change: number;
  distance: number;
  /** Delays the steps until the hop has landed, for a trick that plays out in one go. */
  isPlayingOut: boolean;
}

/** The outer Tween rotates about the centre of the hop's arc; the middle one keeps the pet upright. */
export function HoppingPet({ change, distance, isPlayingOut }: HoppingPetProps): ReactNode {
  const hasHopped = distance > 0;
  const rotation = Math.sign(change) * (hasHopped ? HOP_HALF_ANGLE : -HOP_HALF_ANGLE);
  const arcCenter = { x: getPadX(change, HOP_LENGTH / 2), y: PAD_Y - HOP_HEIGHT + HOP_RADIUS };
  const stepOffset = hasHopped ? getPadX(change, distance) - getPadX(change, HOP_LENGTH) : 0;
  return (
    <Tween frame={createCenteredFrame(arcCenter, PIVOT_SIZE)} rotation={rotation} durationMs={HOP_MS}>
      <Tween
        frame={{ x: 0, y: -HOP_RADIUS, width: PIVOT_SIZE, height: PIVOT_SIZE }}
        rotation={-rotation}
        durationMs={HOP_MS}
      >
        <Tween
          frame={{
            x: stepOffset + (PIVOT_SIZE - PET_WIDTH) / 2,
            y: 4 - PET_HEIGHT,
            width: PET_WIDTH,
            height: PET_HEIGHT,
          }}
          durationMs={240}
          delayMs={isPlayingOut ? HOP_MS : 0}
          easing="overshoot"
        >
          <ScenePet width={PET_WIDTH} isStill />
        </Tween>
      </Tween>
    </Tween>
  );
}
